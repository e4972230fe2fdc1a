import type { Draft } from "@paddlerack/core/chat/inputs";
import { isSystemLine, type ChatMessage } from "@paddlerack/core/chat/message";
import { SECOND } from "@paddlerack/core/durations";
import { requireShareableEvent } from "../events";
import { createBatcher } from "../platform/batcher";
import { perContext, type Context } from "../platform/context";
import type { Limit } from "../platform/limits";
import { invalidInput, notFound, Refusal } from "../platform/refusal";
import { transact, type Unit } from "../platform/transaction";
import { findSeats, lockChannel, mentionsEveryone, type Seat } from "./access";
import { appendMessages, type Entry } from "./append";
import { loadMessages, messagesOf, quoteOf } from "./messages";

const SENDS: Limit = { name: "chat sends", count: 300, perMs: 30 * SECOND };

type Send = Draft & { userId: string };
type Outcome = ChatMessage | Refusal;

/** Rolls back a batch that was stored on trust and turned out to hold a repeat or an outsider. */
class NeedsVetting extends Error {}

const batcherOf = perContext((context) =>
  createBatcher<Send, ChatMessage>(async (channelId, sends) => {
    if (sends.every(isPlainText)) {
      try {
        return await transact(context, (unit) => storeOnTrust(unit, channelId, sends));
      } catch (error) {
        if (!(error instanceof NeedsVetting)) throw error;
      }
    }
    return transact(context, (unit) => vetAndStore(unit, channelId, sends));
  }),
);

/** Resolves once the message is committed. Sends to a busy channel share one commit. */
export async function sendMessage(
  context: Context,
  userId: string,
  channelId: string,
  { clientId, text, replyToSeq, eventId }: Draft,
): Promise<ChatMessage> {
  await context.limits.spend(SENDS, userId);
  return batcherOf(context)(channelId, { userId, clientId, text, replyToSeq, eventId });
}

function isPlainText({ text, replyToSeq, eventId }: Send): boolean {
  return replyToSeq === undefined && !eventId && !mentionsEveryone(text);
}

async function storeOnTrust(unit: Unit, channelId: string, sends: Send[]): Promise<Outcome[]> {
  const { messages, allAdmissible } = await appendMessages(unit, channelId, sends);
  if (!allAdmissible) throw new NeedsVetting();
  return messages;
}

function keyOf({ userId, clientId }: Pick<Send, "userId" | "clientId">): string {
  return `${userId} ${clientId}`;
}

async function vetAndStore(unit: Unit, channelId: string, sends: Send[]): Promise<Outcome[]> {
  await lockChannel(unit, channelId);
  const senderIds = sends.map((send) => send.userId);
  const clientIds = sends.map((send) => send.clientId);
  const quotedSeqs = sends.flatMap((send) => send.replyToSeq ?? []);
  const messages = messagesOf(unit.db, channelId);
  const seats = await findSeats(unit.db, channelId, senderIds);
  const earlier = await loadMessages(messages.where("messages.clientId", "in", clientIds));
  const quoted =
    quotedSeqs.length > 0
      ? await loadMessages(messages.where("messages.seq", "in", quotedSeqs))
      : [];

  const seatOf = new Map(seats.map((seat) => [seat.userId, seat]));
  const outcomes = new Map<string, Outcome>(earlier.map((message) => [keyOf(message), message]));
  const entries = new Map<string, Entry>();
  for (const send of sends) {
    const [key, seat] = [keyOf(send), seatOf.get(send.userId)];
    if (!seat) outcomes.set(key, notFound());
    else if (!outcomes.has(key) && !entries.has(key)) {
      try {
        entries.set(key, await vet(unit, seat, send, quoted));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        outcomes.set(key, error);
      }
    }
  }
  const appended = await appendMessages(unit, channelId, [...entries.values()]);
  for (const message of appended.messages) outcomes.set(keyOf(message), message);
  return sends.map((send) => outcomes.get(keyOf(send)) ?? notFound());
}

async function vet(unit: Unit, seat: Seat, send: Send, quoted: ChatMessage[]): Promise<Entry> {
  if (mentionsEveryone(send.text) && !seat.moderates) throw new Refusal("everyone_needs_admin");
  const original = quoted.find((message) => message.seq === send.replyToSeq);
  if (send.replyToSeq !== undefined && (!original || isSystemLine(original))) {
    throw invalidInput({ replyToSeq: "There is no such message to reply to" });
  }
  const entry = { ...send, quote: original && quoteOf(original) };
  if (!send.eventId) return entry;
  await requireShareableEvent(unit.db, seat.userId, send.eventId, seat.groupId);
  return { ...entry, kind: "game" };
}
