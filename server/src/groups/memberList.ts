import { mayRemove, type DatedPlayer, type MemberList } from "@paddlerack/core/groups/member";
import { loadPlayers } from "../accounts";
import { toInstant } from "../platform/clock";
import type { Database } from "../platform/database/tables";
import { requireMember } from "./access";

const MAX_REMOVED_LISTED = 1000;

/** Adds each row's profile, as this viewer may see it. */
export async function datePlayers<Row extends { userId: string; at: number }>(
  db: Database,
  viewerId: string,
  rows: Row[],
): Promise<(Omit<Row, "at"> & DatedPlayer)[]> {
  const userIds = rows.map((row) => row.userId);
  const players = await loadPlayers(db, viewerId, userIds);
  return rows.flatMap((row) => {
    const player = players.get(row.userId);
    return player ? [{ ...row, ...player, at: toInstant(row.at) }] : [];
  });
}

export async function readMembers(
  db: Database,
  viewerId: string,
  groupId: string,
): Promise<MemberList> {
  const seat = await requireMember(db, viewerId, groupId);
  const memberships = await db
    .selectFrom("memberships")
    .select(["userId", "role", "state", "joinedAt as at"])
    .where("groupId", "=", groupId)
    .orderBy("joinedAt")
    .execute();
  const people = await datePlayers(db, viewerId, memberships);

  const items = people
    .filter((person) => person.state === "active")
    .map((person) => {
      const member = { ...person, isOwner: person.userId === seat.group.ownerId };
      const can = { remove: mayRemove(seat, member), changeRole: seat.isOwner && !member.isOwner };
      return { ...member, joinedAt: person.at, can };
    })
    .sort(
      (a, b) =>
        Number(b.isOwner) - Number(a.isOwner) ||
        Number(b.role === "admin") - Number(a.role === "admin") ||
        a.displayName.localeCompare(b.displayName),
    );
  if (seat.role !== "admin") return { items, cursor: null, requests: [], removed: [] };

  const removals = await db
    .selectFrom("groupRemovals")
    .select(["userId", "removedAt as at"])
    .where("groupId", "=", groupId)
    .orderBy("removedAt", "desc")
    .limit(MAX_REMOVED_LISTED)
    .execute();
  const requests = people.filter((person) => person.state === "requested");
  return { items, cursor: null, requests, removed: await datePlayers(db, viewerId, removals) };
}
