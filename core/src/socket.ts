import * as z from "zod";
import type { User } from "./accounts/user";
import type { ChatClientEvents, ChatServerEvents } from "./chat/socket";
import type { EventServerEvents } from "./events/socket";
import { idSchema } from "./fields";
import type { GroupServerEvents } from "./groups/socket";
import type { LeagueServerEvents } from "./leagues/socket";
import type { Notification } from "./notifications/notification";
import type { RefusalBody } from "./refusals";

export const roomSchema = z.union([
  z.object({ channelId: idSchema }),
  z.object({ eventId: idSchema }),
  z.object({ groupId: idSchema }),
]);
export type Room = z.infer<typeof roomSchema>;

export function roomName(room: Room): string {
  if ("channelId" in room) return `channel:${room.channelId}`;
  if ("eventId" in room) return `event:${room.eventId}`;
  return `group:${room.groupId}`;
}

/** Event name to payload. Under load, further payloads follow as further arguments. */
export interface ServerEvents
  extends ChatServerEvents, EventServerEvents, GroupServerEvents, LeagueServerEvents {
  "me.updated": User;
  notification: Notification;
  "notifications.read": { unreadCount: number };
  /** The server took this socket out of a room that its user may no longer see. */
  "room.closed": Room;
}

/** Event name to what the client sends and what a successful acknowledgement adds. */
export interface ClientEvents extends ChatClientEvents {
  join: { payload: Room; result: object };
  leave: { payload: Room; result: object };
}

export type Acknowledgement<Result> = ({ ok: true } & Result) | ({ ok: false } & RefusalBody);
