import type { Acknowledgement, ServerEvents } from "@paddlerack/core/socket";
import { io, type Socket } from "socket.io-client";

/** A signed-in socket that keeps all that it hears. */
export class RecordingSocket {
  private readonly heard: { event: string; payload: unknown }[] = [];

  private constructor(readonly raw: Socket) {
    raw.onAny((event: string, ...payloads: unknown[]) => {
      for (const payload of payloads) this.heard.push({ event, payload });
    });
  }

  static connect(url: string, token: string | undefined): Promise<RecordingSocket> {
    const options = { auth: { token }, forceNew: true, reconnection: false };
    const socket = new RecordingSocket(io(url, { ...options, transports: ["websocket"] }));
    return new Promise((resolve, reject) => {
      socket.raw.once("connect", () => resolve(socket)).once("connect_error", reject);
    });
  }

  request<Result>(event: string, payload: unknown): Promise<Acknowledgement<Result>> {
    return this.raw.emitWithAck(event, payload);
  }

  received<Event extends keyof ServerEvents>(event: Event): ServerEvents[Event][] {
    const matching = this.heard.filter((entry) => entry.event === event);
    return matching.map((entry) => entry.payload as ServerEvents[Event]);
  }

  /** A round trip, after which all that this process sent earlier has arrived. */
  async flush(): Promise<void> {
    await this.request("leave", { eventId: "none" });
  }
}
