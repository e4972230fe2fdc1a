import type { ReadState } from "@paddlerack/core/chat/channel";
import { sql } from "kysely";
import { settle } from "../notifications";
import type { Database } from "../platform/database/tables";
import { notFound } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import type { Seat } from "./access";

export type MemberReadState = ReadState & { groupId: string; userId: string };

/** Cards and text of one author that lie past the marker, found through the index on `-seq`. */
const unreadBy = (author: string): ReturnType<typeof sql<number>> => sql<number>`(
  select count(*) from messages
  where user_id = ${sql.ref(author)} and channel_id = markers.channel_id
    and -seq < -markers.read_seq and (kind is null or kind = 'game')
)`;

/**
 * One user's groups, or one group's members. A count is the distance from the marker to the end,
 * less the system lines and whatever the member or those they block wrote: no scan of the unread.
 */
export async function loadReadStates(
  db: Database,
  { userId, groupIds }: { userId?: string; groupIds: string[] },
): Promise<MemberReadState[]> {
  const seats = db
    .selectFrom("memberships")
    .innerJoin("channels", "channels.groupId", "memberships.groupId")
    .leftJoin("channelMembers as own", (join) =>
      join
        .onRef("own.channelId", "=", "channels.id")
        .onRef("own.userId", "=", "memberships.userId"),
    )
    .select(["channels.id as channelId", "channels.groupId", "memberships.userId"])
    .select(["channels.lastSeq", "channels.lineCount", "own.muted"])
    // Sending reads all before it. Looking that up here spares each send a write.
    .select(
      sql<number>`coalesce((
        select seq from messages
        where user_id = memberships.user_id and channel_id = channels.id
          and -seq < -coalesce(own.read_seq, 0) and kind is null
        order by -seq limit 1
      ), own.read_seq, 0)`.as("readSeq"),
    )
    .where("memberships.groupId", "in", groupIds)
    .where("memberships.state", "=", "active");

  const rows = await db
    .with(
      (name) => name("markers").materialized(),
      () => (userId ? seats.where("memberships.userId", "=", userId) : seats),
    )
    .selectFrom("markers")
    .select(["channelId", "groupId", "userId", "lastSeq", "readSeq", "muted"])
    .select(
      sql<number>`last_seq - read_seq - line_count
        + coalesce((
          select line_count from messages
          where channel_id = markers.channel_id and seq = markers.read_seq
        ), 0)
        - ${unreadBy("markers.userId")}
        - coalesce((
          select sum(${unreadBy("blocks.blockedId")}) from blocks where user_id = markers.user_id
        ), 0)`.as("unreadCount"),
    )
    .execute();
  return rows.map((row) => ({ ...row, muted: Boolean(row.muted) }));
}

export async function readStateOf(db: Database, { userId, groupId }: Seat): Promise<ReadState> {
  const [state] = await loadReadStates(db, { userId, groupIds: [groupId] });
  if (!state) throw notFound();
  const { channelId, readSeq, lastSeq, unreadCount, muted } = state;
  return { channelId, readSeq, lastSeq, unreadCount, muted };
}

/** The marker never moves back, so a device that is behind can't undo another's reading. */
export async function moveMarker(
  { db }: Unit,
  { channelId, userId }: Pick<Seat, "channelId" | "userId">,
  readSeq: number,
): Promise<void> {
  await db
    .insertInto("channelMembers")
    .values({ channelId, userId, readSeq })
    .onConflict((conflict) =>
      conflict
        .columns(["channelId", "userId"])
        .doUpdateSet({ readSeq })
        .where("channelMembers.readSeq", "<", readSeq),
    )
    .execute();
}

export async function readUpTo(unit: Unit, seat: Seat, seq: number): Promise<ReadState> {
  await moveMarker(unit, seat, Math.min(seq, seat.lastSeq));
  const state = await announceReadState(unit, seat);
  if (state.unreadCount === 0) {
    await settle(unit, seat.userId, { groupId: seat.groupId, kinds: ["chat", "mention"] });
  }
  return state;
}

export async function setMuted(unit: Unit, seat: Seat, muted: boolean): Promise<ReadState> {
  await unit.db
    .insertInto("channelMembers")
    .values({ channelId: seat.channelId, userId: seat.userId, muted })
    .onConflict((conflict) => conflict.columns(["channelId", "userId"]).doUpdateSet({ muted }))
    .execute();
  return announceReadState(unit, seat);
}

async function announceReadState(unit: Unit, seat: Seat): Promise<ReadState> {
  const state = await readStateOf(unit.db, seat);
  unit.afterCommit(({ realtime }) => realtime.emit({ userId: seat.userId }, "chat.read", state));
  return state;
}
