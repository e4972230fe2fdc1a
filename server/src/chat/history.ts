import type { Player } from "@paddlerack/core/accounts/user";
import type { Channel, MessagePage } from "@paddlerack/core/chat/channel";
import { MAX_PAGE_SIZE, type PageQuery } from "@paddlerack/core/chat/inputs";
import { peopleIn, type ChatMessage } from "@paddlerack/core/chat/message";
import { sql } from "kysely";
import { loadPlayers } from "../accounts";
import type { Database } from "../platform/database/tables";
import type { Seat } from "./access";
import { loadMessages, messagesOf } from "./messages";
import { readStateOf } from "./reading";

type Slice = Omit<MessagePage, "people">;

export async function namePeople(
  db: Database,
  viewerId: string,
  messages: ChatMessage[],
): Promise<Player[]> {
  return [...(await loadPlayers(db, viewerId, messages.flatMap(peopleIn))).values()];
}

export function loadPins(db: Database, channelId: string): Promise<ChatMessage[]> {
  // A literal, or SQLite won't use the partial index.
  const pinned = messagesOf(db, channelId).where("messages.pinned", "=", sql.lit(true));
  return loadMessages(pinned.orderBy("messages.seq", "desc"));
}

export async function openChannel(db: Database, seat: Seat): Promise<Channel> {
  const { groupId, rev, moderates } = seat;
  const pins = await loadPins(db, seat.channelId);
  const people = await namePeople(db, seat.userId, pins);
  return { ...(await readStateOf(db, seat)), groupId, rev, moderates, pins, people };
}

/** The seat's `rev` was read before the rows, so catching up from it can miss nothing. */
export async function readPage(db: Database, seat: Seat, query: PageQuery): Promise<MessagePage> {
  const limit = Math.min(query.limit, MAX_PAGE_SIZE);
  const slice =
    query.since === undefined
      ? await sliceBySeq(db, seat, { ...query, limit })
      : await changesSince(db, seat, query.since, limit);
  return { ...slice, people: await namePeople(db, seat.userId, slice.items) };
}

/** `seq` has no holes, so a page is a range worked out in advance. */
async function sliceBySeq(
  db: Database,
  { channelId, lastSeq, rev }: Seat,
  { before, after, around, limit }: PageQuery,
): Promise<Slice> {
  let wantedLast = lastSeq;
  if (before !== undefined) wantedLast = before - 1;
  if (after !== undefined) wantedLast = after + limit;
  if (around !== undefined) wantedLast = Math.max(around + Math.floor(limit / 2), limit);
  const last = Math.min(wantedLast, lastSeq);
  const skipped = after ?? Math.max(last - limit, 0);
  const items = await loadMessages(
    messagesOf(db, channelId)
      .where("messages.seq", ">", skipped)
      .where("messages.seq", "<=", last)
      .orderBy("messages.seq"),
  );
  return { items, hasMore: after === undefined ? skipped > 0 : last < lastSeq, rev, lastSeq };
}

async function changesSince(
  db: Database,
  seat: Seat,
  since: number,
  limit: number,
): Promise<Slice> {
  const changed = await loadMessages(
    messagesOf(db, seat.channelId)
      .where("messages.rev", ">", since)
      .orderBy("messages.rev")
      .limit(limit + 1),
  );
  const items = changed.slice(0, limit);
  const hasMore = changed.length > limit;
  const reached = items.at(-1)?.rev ?? 0;
  return {
    items,
    hasMore,
    rev: hasMore ? reached : Math.max(reached, seat.rev),
    lastSeq: Math.max(seat.lastSeq, ...items.map((message) => message.seq)),
  };
}
