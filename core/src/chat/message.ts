import * as z from "zod";
import { mentionedIds, EVERYONE } from "./mentions";

export const REACTIONS = ["👍", "❤️", "😂", "😮", "😢", "🔥"] as const;
export type ReactionEmoji = (typeof REACTIONS)[number];

const reactionSchema = z.object({ emoji: z.enum(REACTIONS), userIds: z.array(z.string()) });
export type Reaction = z.infer<typeof reactionSchema>;

/** `game` is a card. The others are system lines, whose wording is the client's. */
const messageKindSchema = z.enum(["game", "joined", "gameChanged", "gameCancelled"]);
export type MessageKind = z.infer<typeof messageKindSchema>;

/** The start of the message that a reply answers, as it now reads. */
const quoteSchema = z.object({
  seq: z.number(),
  userId: z.string(),
  text: z.string(),
  kind: messageKindSchema.optional(),
  deleted: z.literal(true).optional(),
});
export type Quote = z.infer<typeof quoteSchema>;

/** The same for every viewer. Optional fields are left out when empty, to keep broadcasts small. */
export const messageSchema = z.object({
  channelId: z.string(),
  id: z.string(),
  /** The author. On a system line, who joined or who changed the game. */
  userId: z.string(),
  /** Empty on a system line, a bare card and a deleted message. Mentions read `<@userId>`. */
  text: z.string(),
  at: z.string(),
  /** Its place in the channel: 1, 2, 3, with no holes. Routes name a message by it. */
  seq: z.number(),
  /** The channel's revision at its last change. Of two copies, the higher one is right. */
  rev: z.number(),
  clientId: z.string(),
  /** Absent on plain text. */
  kind: messageKindSchema.optional(),
  eventId: z.string().optional(),
  quote: quoteSchema.optional(),
  reactions: z.array(reactionSchema).optional(),
  edited: z.literal(true).optional(),
  pinned: z.literal(true).optional(),
  deleted: z.literal(true).optional(),
});
export type ChatMessage = z.infer<typeof messageSchema>;

/** System lines can't be answered, reacted to or pinned, and never count as unread. */
export function isSystemLine({ kind }: { kind?: MessageKind | null }): boolean {
  return Boolean(kind) && kind !== "game";
}

/** Everybody whose name it takes to show the message. */
export function peopleIn({ userId, text, quote, reactions = [] }: ChatMessage): string[] {
  return [
    userId,
    ...mentionedIds(text),
    ...(quote ? [quote.userId, ...mentionedIds(quote.text)] : []),
    ...reactions.flatMap((reaction) => reaction.userIds),
  ].filter((id) => id !== EVERYONE);
}

/** Returns the same list when nothing changes. Reactions stay in the order of their first use. */
export function withReaction(
  reactions: Reaction[],
  userId: string,
  { emoji, on }: { emoji: ReactionEmoji; on: boolean },
): Reaction[] {
  const current = reactions.find((reaction) => reaction.emoji === emoji);
  if (Boolean(current?.userIds.includes(userId)) === on) return reactions;
  if (!current) return [...reactions, { emoji, userIds: [userId] }];
  const userIds = on ? [...current.userIds, userId] : current.userIds.filter((id) => id !== userId);
  return reactions
    .map((reaction) => (reaction === current ? { emoji, userIds } : reaction))
    .filter((reaction) => reaction.userIds.length > 0);
}
