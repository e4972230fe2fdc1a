import { MAX_PINS, type ReactInput } from "@paddlerack/core/chat/inputs";
import { isSystemLine, withReaction, type ChatMessage } from "@paddlerack/core/chat/message";
import type { Updateable } from "kysely";
import { retract } from "../notifications";
import type { MessagesTable } from "../platform/database/tables/chat";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { lockChannel, mentionsEveryone, requireSeat, type Seat } from "./access";
import { broadcast } from "./broadcast";
import { loadPins } from "./history";
import { loadMessages, messagesOf, requireMessage, searchable, topicOf } from "./messages";

/** A member, and the message that they act on. */
export interface Target {
  userId: string;
  channelId: string;
  seq: number;
}

const ERASED = {
  deleted: true,
  text: "",
  searchText: "",
  eventId: null,
  replyToSeq: null,
  reactions: null,
  edited: false,
  pinned: false,
};

export async function editMessage(unit: Unit, target: Target, text: string): Promise<ChatMessage> {
  const { seat, message } = await lockMessage(unit, target);
  if (message.userId !== seat.userId) throw new Refusal("forbidden");
  requireStanding(message);
  if (mentionsEveryone(text) && !seat.moderates) throw new Refusal("everyone_needs_admin");
  if (text === message.text) return message;
  return revise(unit, message, { text, searchText: searchable(text), edited: true });
}

export async function deleteMessage(unit: Unit, target: Target): Promise<ChatMessage> {
  const { seat, message } = await lockMessage(unit, target);
  const isOwn = message.userId === seat.userId && !isSystemLine(message);
  if (!isOwn && !seat.moderates) throw new Refusal("forbidden");
  return erase(unit, message);
}

/** The caller holds the channel's lock. */
export async function erase(unit: Unit, message: ChatMessage): Promise<ChatMessage> {
  if (message.deleted) return message;
  await retract(unit, topicOf(message));
  return revise(unit, message, ERASED);
}

export async function react(unit: Unit, target: Target, input: ReactInput): Promise<ChatMessage> {
  const { message } = await lockMessage(unit, target);
  requireStanding(message);
  const before = message.reactions ?? [];
  const after = withReaction(before, target.userId, input);
  if (after === before) return message;
  return revise(unit, message, { reactions: after.length > 0 ? JSON.stringify(after) : null });
}

export async function setPinned(unit: Unit, target: Target, pinned: boolean): Promise<ChatMessage> {
  const { seat, message } = await lockMessage(unit, target);
  if (!seat.moderates) throw new Refusal("forbidden");
  if (pinned === Boolean(message.pinned)) return message;
  requireStanding(message);
  if (pinned && (await loadPins(unit.db, seat.channelId)).length >= MAX_PINS) {
    throw new Refusal("too_many_pins");
  }
  return revise(unit, message, { pinned });
}

async function lockMessage(
  unit: Unit,
  { userId, channelId, seq }: Target,
): Promise<{ seat: Seat; message: ChatMessage }> {
  await lockChannel(unit, channelId);
  const seat = await requireSeat(unit.db, userId, channelId);
  return { seat, message: await requireMessage(unit.db, channelId, seq) };
}

/** Refuses what is deleted, or was written by nobody. */
export function requireStanding(message: ChatMessage): void {
  if (message.deleted) throw new Refusal("message_deleted");
  if (isSystemLine(message)) throw new Refusal("forbidden", "That is a notice, not a message.");
}

/** Gives the message the next revision and, if its text changed, each reply one after that. */
async function revise(
  unit: Unit,
  { channelId, seq }: ChatMessage,
  changes: Updateable<MessagesTable>,
): Promise<ChatMessage> {
  const { db } = unit;
  const rev = await advanceRev(unit, channelId, 1);
  await db
    .updateTable("messages")
    .set({ ...changes, rev })
    .where("channelId", "=", channelId)
    .where("seq", "=", seq)
    .execute();
  if (changes.text !== undefined) await restampReplies(unit, channelId, seq, rev);

  const changed = await loadMessages(
    messagesOf(db, channelId).where("messages.rev", ">=", rev).orderBy("messages.rev"),
  );
  unit.afterCommit(({ realtime }) => broadcast(realtime, channelId, "chat.updated", changed));
  return changed[0] as ChatMessage;
}

async function restampReplies(
  unit: Unit,
  channelId: string,
  quotedSeq: number,
  afterRev: number,
): Promise<void> {
  const replies = messagesOf(unit.db, channelId)
    .where("replyToSeq", "=", quotedSeq)
    .select(({ fn }) => [
      "seq",
      fn
        .agg<number>("row_number")
        .over((all) => all.orderBy("seq"))
        .as("place"),
    ]);
  const { numUpdatedRows } = await unit.db
    .updateTable("messages")
    .from(replies.as("replies"))
    .set((eb) => ({ rev: eb("replies.place", "+", afterRev) }))
    .where("messages.channelId", "=", channelId)
    .where("messages.replyToSeq", "=", quotedSeq)
    .whereRef("messages.seq", "=", "replies.seq")
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) await advanceRev(unit, channelId, Number(numUpdatedRows));
}

async function advanceRev({ db }: Unit, channelId: string, steps: number): Promise<number> {
  const { rev } = await db
    .updateTable("channels")
    .set((eb) => ({ rev: eb("rev", "+", steps) }))
    .where("id", "=", channelId)
    .returning("rev")
    .executeTakeFirstOrThrow();
  return rev;
}
