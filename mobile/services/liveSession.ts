import { AppState } from "react-native";
import { api } from "@/slices/api";
import { meReceived } from "@/slices/meEndpoints";
import { signedOut } from "@/slices/session";
import { store } from "@/store";
import { online } from "./connectivity";
import { rejoinRooms } from "./rooms";
import { closeSocket, onServerEvent, openSocket, reconnectSocket, socketStatus } from "./socket";
import { replayWrites } from "./writeQueue";

/** Rooms first, then data: whatever changes after the fetch then arrives as an event. */
async function resync(): Promise<void> {
  await rejoinRooms();
  if (socketStatus.get() === "closed") return;
  store.dispatch(api.internalActions.onOnline());
  await replayWrites();
}

function wake(): void {
  if (socketStatus.get() !== "connected") reconnectSocket();
  void resync();
}

/** Keeps a signed-in app in step with the server until the returned function is called. */
export function runLiveSession(token: string): () => void {
  const foreground = AppState.addEventListener("change", (state) => state === "active" && wake());
  const stops = [
    () => foreground.remove(),
    online.subscribe((isOnline) => isOnline && wake()),
    socketStatus.subscribe((status) => status === "connected" && void resync()),
    onServerEvent("me.updated", (user) => store.dispatch(meReceived(user))),
    closeSocket,
  ];
  openSocket(token, () => store.dispatch(signedOut()));
  void replayWrites();
  return () => stops.forEach((stop) => stop());
}
