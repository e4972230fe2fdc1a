import type { ClientEvents } from "@paddlerack/core/socket";
import type * as z from "zod";
import type { Context } from "../context";
import { invalidInput } from "../refusal";
import type { Session } from "../session";

/** Throws a Refusal unless the user may listen to the room with this id. */
export type RoomGuard = (context: Context, userId: string, id: string) => Promise<unknown>;

export type RoomGuards = Record<"channelId" | "eventId" | "groupId", RoomGuard>;

export interface Caller {
  session: Session;
  /** True once this socket has joined the room, and until it is evicted. */
  isIn(roomName: string): boolean;
}

export interface SocketHandler {
  event: keyof ClientEvents;
  handle(context: Context, caller: Caller, payload: unknown): Promise<object>;
}

export function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const parsed = schema.safeParse(payload);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => [issue.path.join("."), issue.message]);
  throw invalidInput(Object.fromEntries(problems));
}

export function onSocket<Event extends keyof ClientEvents, Payload>(
  event: Event,
  schema: z.ZodType<Payload>,
  handle: (
    context: Context,
    caller: Caller,
    payload: Payload,
  ) => Promise<ClientEvents[Event]["result"]>,
): SocketHandler {
  return {
    event,
    handle: (context, caller, payload) => handle(context, caller, parsePayload(schema, payload)),
  };
}
