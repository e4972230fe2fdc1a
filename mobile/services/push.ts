import type { Notification } from "@paddlerack/core/notifications/notification";
import { newClientId } from "@/lib/clientId";
import { onServerEvent } from "./socket";

export interface Push {
  /** Gives the token by which the server addresses this device. */
  register(): Promise<string>;
  /** Returns the way to stop listening. */
  onReceive(listener: (notification: Notification) => void): () => void;
}

/** Logs, and hears from the server over the socket, so it reaches only an app that is open. */
export const push: Push = {
  async register() {
    console.info("Push: registered");
    return `local:${newClientId()}`;
  },
  onReceive(listener) {
    return onServerEvent("notification", (notification) => {
      console.info(`Push: received ${notification.kind}`);
      listener(notification);
    });
  },
};
