import { invalidateTags } from "@/slices/api";
import { useAppDispatch } from "@/store/hooks";
import { useRoom } from "./useRoom";

/** Hears one game's updates, and fetches it again whenever some may have been missed. */
export function useGameRoom(eventId: string): void {
  const dispatch = useAppDispatch();
  const fetchAgain = (): void => void dispatch(invalidateTags([{ type: "Event", id: eventId }]));
  useRoom({ eventId }, { onJoined: fetchAgain, onClosed: fetchAgain });
}
