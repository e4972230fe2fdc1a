import type { GroupRole, GroupStanding } from "@paddlerack/core/groups/group";
import type { Selectable } from "kysely";
import type { Database } from "../platform/database/tables";
import type { GroupsTable } from "../platform/database/tables/groups";
import { notFound, Refusal } from "../platform/refusal";

export type GroupRow = Selectable<GroupsTable>;

/** An active member's place in a group. */
export interface Seat {
  group: GroupRow;
  userId: string;
  role: GroupRole;
  isOwner: boolean;
}

/** The user's seats in all of their groups, or in just one. */
export async function findSeats(db: Database, userId: string, groupId?: string): Promise<Seat[]> {
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("groups", "groups.id", "memberships.groupId")
    .selectAll("groups")
    .select("memberships.role")
    .where((eb) => eb.and({ userId, groupId, state: "active" }))
    .orderBy("memberships.joinedAt", "desc")
    .execute();
  return rows.map(({ role, ...group }) => ({
    group,
    userId,
    role,
    isOwner: group.ownerId === userId,
  }));
}

/** To anyone who isn't an active member, the group doesn't exist. */
export async function requireMember(db: Database, userId: string, groupId: string): Promise<Seat> {
  const [seat] = await findSeats(db, userId, groupId);
  if (!seat) throw notFound();
  return seat;
}

export async function requireAdmin(db: Database, userId: string, groupId: string): Promise<Seat> {
  const seat = await requireMember(db, userId, groupId);
  if (seat.role !== "admin") throw new Refusal("forbidden", "Only a group admin can do that.");
  return seat;
}

export async function requireOwner(db: Database, userId: string, groupId: string): Promise<Seat> {
  const seat = await requireMember(db, userId, groupId);
  if (!seat.isOwner) throw new Refusal("forbidden", "Only the group's owner can do that.");
  return seat;
}

export async function activeMemberIds(
  db: Database,
  groupId: string,
  role?: GroupRole,
): Promise<string[]> {
  const rows = await db
    .selectFrom("memberships")
    .select("userId")
    .where((eb) => eb.and({ groupId, role, state: "active" }))
    .execute();
  return rows.map((row) => row.userId);
}

/** Returns a look-up of where the user stands with any group. */
export async function loadStandings(
  db: Database,
  userId: string,
): Promise<(groupId: string) => GroupStanding> {
  const rows = await db
    .selectFrom("memberships")
    .select((eb) => ["groupId", eb.ref("state").$castTo<GroupStanding>().as("state")])
    .where("userId", "=", userId)
    .unionAll(
      db
        .selectFrom("groupRemovals")
        .select((eb) => ["groupId", eb.val<GroupStanding>("removed").as("state")])
        .where("userId", "=", userId),
    )
    .execute();
  const standings = new Map(rows.map((row) => [row.groupId, row.state]));
  return (groupId) => standings.get(groupId) ?? "none";
}
