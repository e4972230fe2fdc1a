import { roomName, type Room } from "@paddlerack/core/socket";
import { isTemporary, isUnreachable } from "@/lib/failure";
import { onServerEvent, request } from "./socket";

export interface RoomWatcher {
  /** Nothing is missed from here on, so fetch now. Called again after every reconnection. */
  onJoined?: () => void;
  /** The server refused the room, or took this user out of it. */
  onClosed?: () => void;
}

interface WatchedRoom {
  room: Room;
  watchers: Set<RoomWatcher>;
}

const JOIN_RETRY_MS = 3_000;
const watched = new Map<string, WatchedRoom>();

async function join(entry: WatchedRoom, waiting: RoomWatcher[]): Promise<void> {
  const stillWaiting = (): RoomWatcher[] => waiting.filter((each) => entry.watchers.has(each));
  if (stillWaiting().length === 0) return;
  const reply = await request("join", entry.room);
  if (reply.ok) {
    for (const watcher of stillWaiting()) watcher.onJoined?.();
  } else if (!isTemporary(reply)) {
    for (const watcher of stillWaiting()) watcher.onClosed?.();
  } else if (!isUnreachable(reply)) {
    // An unreachable server needs no timer: the next connection rejoins every room.
    setTimeout(() => void join(entry, waiting), JOIN_RETRY_MS);
  }
}

/** Keeps the socket in a room until its last watcher calls the returned function. */
export function watchRoom(room: Room, callbacks: RoomWatcher = {}): () => void {
  const name = roomName(room);
  const entry = watched.get(name) ?? { room, watchers: new Set() };
  const watcher = { ...callbacks };
  watched.set(name, entry);
  entry.watchers.add(watcher);
  void join(entry, [watcher]);

  return () => {
    if (!entry.watchers.delete(watcher) || entry.watchers.size > 0) return;
    watched.delete(name);
    void request("leave", room);
  };
}

export async function rejoinRooms(): Promise<void> {
  await Promise.all([...watched.values()].map((entry) => join(entry, [...entry.watchers])));
}

onServerEvent("room.closed", (room) => {
  for (const watcher of [...(watched.get(roomName(room))?.watchers ?? [])]) watcher.onClosed?.();
});
