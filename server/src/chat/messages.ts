import { excerpt, replaceMentions } from "@paddlerack/core/chat/mentions";
import type { ChatMessage, Quote } from "@paddlerack/core/chat/message";
import { foldText } from "@paddlerack/core/fields";
import type { Selectable, SelectQueryBuilder } from "kysely";
import { toInstant } from "../platform/clock";
import type { Database, Tables } from "../platform/database/tables";
import type { MessagesTable } from "../platform/database/tables/chat";
import { notFound } from "../platform/refusal";

const QUOTE_LENGTH = 140;

type StoredMessage = Selectable<MessagesTable>;
type ShownFields = Pick<StoredMessage, Exclude<keyof ChatMessage, "at" | "quote"> | "createdAt">;
type Quotable = Pick<ChatMessage, "seq" | "userId" | "text"> &
  Partial<Pick<StoredMessage, "kind" | "deleted">>;

export type MessageQuery = SelectQueryBuilder<Tables, "messages", object>;

export function messagesOf(db: Database, channelId: string): MessageQuery {
  return db.selectFrom("messages").where("messages.channelId", "=", channelId);
}

export function quoteOf({ seq, userId, text, kind, deleted }: Quotable): Quote {
  const quote = { seq, userId, text: excerpt(text, QUOTE_LENGTH) };
  return { ...quote, ...(kind && { kind }), ...(deleted && { deleted }) };
}

export function presentMessage(row: ShownFields, quote?: Quote): ChatMessage {
  const { channelId, id, userId, text, seq, rev, clientId } = row;
  const at = toInstant(row.createdAt);
  const message: ChatMessage = { channelId, id, userId, text, at, seq, rev, clientId };
  if (row.kind) message.kind = row.kind;
  if (row.eventId) message.eventId = row.eventId;
  if (quote) message.quote = quote;
  if (row.reactions) message.reactions = JSON.parse(row.reactions);
  if (row.edited) message.edited = true;
  if (row.pinned) message.pinned = true;
  if (row.deleted) message.deleted = true;
  return message;
}

/** A quote is read from its original each time, so no copy outlives an edit or a deletion. */
export async function loadMessages(query: MessageQuery): Promise<ChatMessage[]> {
  const rows = await query
    .leftJoin("messages as quoted", (join) =>
      join
        .onRef("quoted.channelId", "=", "messages.channelId")
        .onRef("quoted.seq", "=", "messages.replyToSeq"),
    )
    .selectAll("messages")
    .select(["quoted.userId as quotedUserId", "quoted.text as quotedText"])
    .select(["quoted.kind as quotedKind", "quoted.deleted as quotedDeleted"])
    .execute();
  return rows.map((row) => {
    const { replyToSeq: seq, quotedUserId: userId, quotedText: text, quotedKind: kind } = row;
    if (seq === null || userId === null || text === null) return presentMessage(row);
    const deleted = Boolean(row.quotedDeleted);
    return presentMessage(row, quoteOf({ seq, userId, text, kind, deleted }));
  });
}

export async function requireMessage(
  db: Database,
  channelId: string,
  seq: number,
): Promise<ChatMessage> {
  const [message] = await loadMessages(messagesOf(db, channelId).where("messages.seq", "=", seq));
  if (!message) throw notFound();
  return message;
}

/** The form in which both a message and a search for it are compared. */
export function searchable(text: string): string {
  const words = replaceMentions(text, () => " ");
  // Phones type curly apostrophes, and a final sigma depends on what follows it.
  return foldText(words).replace(/[‘’]/g, "'").replaceAll("ς", "σ").replace(/\s+/g, " ");
}

/** The handle on notifications that quote a message. */
export function topicOf(message: { id: string }): string {
  return `message:${message.id}`;
}
