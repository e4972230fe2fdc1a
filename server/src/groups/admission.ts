import type { GroupStanding } from "@paddlerack/core/groups/group";
import { isAtGroupLimit, MAX_GROUP_SIZE } from "@paddlerack/core/groups/limits";
import type { UserRow } from "../accounts";
import { retract } from "../notifications";
import type { Database } from "../platform/database/tables";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import type { GroupRow } from "./access";
import { announceMembership, announceToMembers } from "./announce";
import { saveGroup } from "./locks";
import { memberJoined } from "./signals";

export function requestTopic(groupId: string, userId: string): string {
  return `join-request:${groupId}:${userId}`;
}

async function countMemberships(
  db: Database,
  filter: { userId: string } | { groupId: string },
): Promise<number> {
  const { count } = await db
    .selectFrom("memberships")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow();
  return count;
}

/** `user` must be locked, or two calls at once could both take the last free slot. */
export async function requireFreeSlot(db: Database, user: UserRow): Promise<void> {
  const held = await countMemberships(db, { userId: user.id });
  if (isAtGroupLimit(user.isPro, held)) throw new Refusal("group_limit");
}

/** What a code and a request both need. A pending request already holds its slot. */
export async function requireWayIn(
  db: Database,
  user: UserRow,
  groupId: string,
  standing: GroupStanding,
): Promise<void> {
  if (standing === "removed") throw new Refusal("removed_from_group");
  if (standing !== "none") return;
  // Before the free limit, so that nobody buys Pro for a group that has no room.
  if ((await countMemberships(db, { groupId })) >= MAX_GROUP_SIZE) throw new Refusal("group_full");
  await requireFreeSlot(db, user);
}

/** Makes a newcomer or a requester an active member of a locked group. */
export async function admit(
  unit: Unit,
  group: GroupRow,
  userId: string,
  way: "code" | "approval",
): Promise<void> {
  const { id: groupId, chatChannelId } = group;
  const joinedWithCode = way === "code" ? group.inviteCode : null;
  const active = { role: "member", state: "active", joinedAt: unit.now, joinedWithCode } as const;
  await unit.db
    .insertInto("memberships")
    .values({ groupId, userId, ...active })
    .onConflict((conflict) => conflict.columns(["groupId", "userId"]).doUpdateSet(active))
    .execute();
  await saveGroup(unit, group, {
    memberCount: group.memberCount + 1,
    inviteUses: group.inviteUses + (joinedWithCode ? 1 : 0),
  });
  await retract(unit, requestTopic(groupId, userId));
  announceMembership(unit, groupId, [userId], "joined");
  announceToMembers(unit, group);
  await memberJoined.raise(unit, { groupId, chatChannelId, userId });
}
