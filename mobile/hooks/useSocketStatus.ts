import { useObservable } from "@/lib/observable";
import { socketStatus, type SocketStatus } from "@/services/socket";

export function useSocketStatus(): SocketStatus {
  return useObservable(socketStatus);
}
