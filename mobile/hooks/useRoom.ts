import type { Room } from "@paddlerack/core/socket";
import { useEffect, useEffectEvent } from "react";
import { watchRoom, type RoomWatcher } from "@/services/rooms";

/** Watches a room while the component is mounted. Neither argument needs memoising. */
export function useRoom(room: Room | null | undefined, watcher: RoomWatcher = {}): void {
  const onJoined = useEffectEvent(() => watcher.onJoined?.());
  const onClosed = useEffectEvent(() => watcher.onClosed?.());
  const key = room ? JSON.stringify(room) : null;

  useEffect(() => {
    if (key === null) return;
    return watchRoom(JSON.parse(key), { onJoined: () => onJoined(), onClosed: () => onClosed() });
  }, [key]);
}
