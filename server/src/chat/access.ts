import { EVERYONE, mentionedIds } from "@paddlerack/core/chat/mentions";
import type { Database } from "../platform/database/tables";
import { notFound } from "../platform/refusal";
import type { Unit } from "../platform/transaction";

/** A member's standing in a channel, with the channel's counters as they were at the check. */
export interface Seat {
  channelId: string;
  groupId: string;
  userId: string;
  moderates: boolean;
  lastSeq: number;
  rev: number;
}

/** Those of the users who are active members of the channel's group. */
export async function findSeats(
  db: Database,
  channelId: string,
  userIds: string[],
): Promise<Seat[]> {
  const rows = await db
    .selectFrom("channels")
    .innerJoin("memberships", "memberships.groupId", "channels.groupId")
    .select(["channels.groupId", "lastSeq", "rev", "userId", "role"])
    .where("channels.id", "=", channelId)
    .where("userId", "in", userIds)
    .where("state", "=", "active")
    .execute();
  return rows.map(({ role, ...row }) => ({ ...row, channelId, moderates: role === "admin" }));
}

export async function requireSeat(db: Database, userId: string, channelId: string): Promise<Seat> {
  const [seat] = await findSeats(db, channelId, [userId]);
  if (!seat) throw notFound();
  return seat;
}

/** Every change to a channel's messages holds this, so revisions commit in their order. */
export async function lockChannel({ db }: Unit, channelId: string): Promise<void> {
  await db
    .updateTable("channels")
    .set((eb) => ({ rev: eb.ref("rev") }))
    .where("id", "=", channelId)
    .execute();
}

export function mentionsEveryone(text: string): boolean {
  return mentionedIds(text).includes(EVERYONE);
}
