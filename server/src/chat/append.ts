import { randomUUID } from "node:crypto";
import {
  isSystemLine,
  type ChatMessage,
  type MessageKind,
  type Quote,
} from "@paddlerack/core/chat/message";
import { notFound } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { broadcast } from "./broadcast";
import { presentMessage, searchable } from "./messages";
import { NOTICE_DELAY } from "./notices";

export interface Entry {
  userId: string;
  /** Left out of what the server posts itself. */
  clientId?: string;
  text?: string;
  kind?: MessageKind;
  eventId?: string;
  quote?: Quote;
}

export interface Appended {
  messages: ChatMessage[];
  /** Every entry was new, and its author is an active member. */
  allAdmissible: boolean;
}

const UNTOUCHED = { reactions: null, edited: false, pinned: false, deleted: false };

/**
 * Numbers, stores and broadcasts entries in two statements. The first locks the channel, so the
 * second sees every removal that came before. A caller that hasn't vetted the entries must roll
 * back unless they were all admissible.
 */
export async function appendMessages(
  { db, now, afterCommit }: Unit,
  channelId: string,
  entries: Entry[],
): Promise<Appended> {
  if (entries.length === 0) return { messages: [], allAdmissible: true };
  const newLines = entries.filter(isSystemLine).length;
  const channel = await db
    .updateTable("channels")
    .set((eb) => ({
      lastSeq: eb("lastSeq", "+", entries.length),
      rev: eb("rev", "+", entries.length),
      lineCount: eb("lineCount", "+", newLines),
      noticeDueAt: eb.fn.coalesce("noticeDueAt", eb.val(now + NOTICE_DELAY)),
    }))
    .where("id", "=", channelId)
    .returning(["groupId", "lastSeq", "rev", "lineCount"])
    .executeTakeFirstOrThrow(notFound);

  let lineCount = channel.lineCount - newLines;
  const rows = entries.map((entry, index) => {
    const fromEnd = entries.length - 1 - index;
    const id = randomUUID();
    const { userId, clientId = id, text = "", kind = null, eventId = null } = entry;
    if (isSystemLine(entry)) lineCount++;
    return {
      ...{ channelId, seq: channel.lastSeq - fromEnd, rev: channel.rev - fromEnd, lineCount },
      ...{ id, userId, clientId, kind, eventId, replyToSeq: entry.quote?.seq ?? null },
      ...{ text, searchText: searchable(text), createdAt: now },
    };
  });
  const stored = await db
    .insertInto("messages")
    .values(rows)
    .onConflict((conflict) => conflict.columns(["clientId", "channelId", "userId"]).doNothing())
    .returning((eb) =>
      eb
        .selectFrom("memberships")
        .select("state")
        .where("groupId", "=", channel.groupId)
        .whereRef("memberships.userId", "=", "messages.userId")
        .as("state"),
    )
    .execute();

  const messages = rows.map((row, index) =>
    presentMessage({ ...row, ...UNTOUCHED }, entries[index]?.quote),
  );
  afterCommit(({ realtime }) => broadcast(realtime, channelId, "chat.message", messages));
  const admissible = stored.filter((row) => row.state === "active");
  return { messages, allAdmissible: admissible.length === entries.length };
}
