import * as z from "zod";
import { playerSchema } from "../accounts/user";
import { messageSchema } from "./message";

/** Where one member stands in a channel. Every device of theirs hears of a change. */
export const readStateSchema = z.object({
  channelId: z.string(),
  /** Read up to here. Sending a message also reads all before it. */
  readSeq: z.number(),
  /** The newest message that `unreadCount` takes in. */
  lastSeq: z.number(),
  unreadCount: z.number(),
  muted: z.boolean(),
});
export type ReadState = z.infer<typeof readStateSchema>;

export const channelSchema = readStateSchema.extend({
  groupId: z.string(),
  rev: z.number(),
  /** Newest message first. Later changes arrive as `pinned` on the messages. */
  pins: z.array(messageSchema),
  people: z.array(playerSchema),
  /** An admin: may pin, delete any message and mention everyone. */
  moderates: z.boolean(),
});
export type Channel = z.infer<typeof channelSchema>;

export const messagePageSchema = z.object({
  /** Oldest first; for `since`, in order of `rev`. */
  items: z.array(messageSchema),
  /** More lies in the direction asked for: older, except with `after` and `since`. */
  hasMore: z.boolean(),
  /** Ask `?since=` this to learn of every change that the page doesn't show. */
  rev: z.number(),
  /** The channel's newest message. A page that ends below it has newer ones after it. */
  lastSeq: z.number(),
  /** Everybody whom the items name, past members included. */
  people: z.array(playerSchema),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

/** Newest first. */
export const searchPageSchema = messagePageSchema.pick({
  items: true,
  hasMore: true,
  people: true,
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const playerListSchema = z.object({ items: z.array(playerSchema) });
export type PlayerList = z.infer<typeof playerListSchema>;
