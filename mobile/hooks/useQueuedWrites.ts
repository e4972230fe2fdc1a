import { useLocalSearchParams } from "expo-router";
import { shallowEqual } from "react-redux";
import type { QueuedWrite } from "@/slices/queuedWrites";
import { useAppSelector } from "@/store/hooks";

/** Writes that the server doesn't have yet, oldest first, for showing as "Pending sync". */
export function useQueuedWrites(
  matches: (write: QueuedWrite) => boolean = () => true,
): QueuedWrite[] {
  return useAppSelector((state) => state.queuedWrites.writes.filter(matches), shallowEqual);
}

/** In a form opened from the sync screen: the refused write whose body should fill it. */
export function useWriteToMend(): QueuedWrite | undefined {
  const { mend } = useLocalSearchParams<{ mend?: string }>();
  return useQueuedWrites(({ id }) => id === mend)[0];
}
