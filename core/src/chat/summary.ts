import * as z from "zod";
import { isSystemLine, messageSchema, type ChatMessage } from "./message";

const lastMessageSchema = messageSchema.extend({
  /** Display names by user id, for the author and the mentions. */
  names: z.record(z.string(), z.string()),
  /** The viewer has blocked the author, so the text is withheld. */
  blocked: z.literal(true).optional(),
});
export type LastMessage = z.infer<typeof lastMessageSchema>;

/** What the groups list shows of each group's chat. */
export const chatSummarySchema = z.object({
  unreadCount: z.number(),
  muted: z.boolean(),
  lastMessage: lastMessageSchema.nullable(),
});
export type ChatSummary = z.infer<typeof chatSummarySchema>;

export const EMPTY_CHAT_SUMMARY: ChatSummary = { unreadCount: 0, muted: false, lastMessage: null };

/** What the server's count becomes when the channel's next message arrives. */
export function unreadAfter(
  unreadCount: number,
  message: ChatMessage,
  viewer: { userId: string; blockedIds: readonly string[] },
): number {
  if (isSystemLine(message) || viewer.blockedIds.includes(message.userId)) return unreadCount;
  if (message.userId !== viewer.userId) return unreadCount + 1;
  // A card is also posted by sharing a game, with the chat unopened.
  return message.kind === "game" ? unreadCount : 0;
}
