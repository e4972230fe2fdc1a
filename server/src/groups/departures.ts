import { mayRemove } from "@paddlerack/core/groups/member";
import { notify } from "../notifications";
import { discardPhoto } from "../photos";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import {
  activeMemberIds,
  findSeats,
  requireAdmin,
  requireMember,
  requireOwner,
  type GroupRow,
} from "./access";
import { announceMembership, announceToAdmins, announceToMembers, closeRooms } from "./announce";
import { lockGroup, saveGroup, tryLockGroup } from "./locks";
import { declineAllRequests, dropRequests } from "./requests";
import { installOwner } from "./roles";
import { groupDeleting, memberLeft, type DepartureReason } from "./signals";

async function unseat(
  unit: Unit,
  group: GroupRow,
  userId: string,
  reason: DepartureReason,
): Promise<void> {
  const { id: groupId, chatChannelId } = group;
  await unit.db
    .deleteFrom("memberships")
    .where((eb) => eb.and({ groupId, userId }))
    .execute();
  await saveGroup(unit, group, { memberCount: group.memberCount - 1 });
  // Queued before the listeners' broadcasts, so that the leaver hears none of those.
  announceMembership(unit, groupId, [userId], reason === "removed" ? "removed" : "left");
  closeRooms(unit, group, userId);
  unit.afterCommit(({ realtime }) => realtime.recheck({ userId }));
  announceToMembers(unit, group);
  await memberLeft.raise(unit, { groupId, chatChannelId, userId, reason });
}

async function dissolve(unit: Unit, group: GroupRow): Promise<void> {
  const { id: groupId, chatChannelId } = group;
  const memberIds = await activeMemberIds(unit.db, groupId);
  await declineAllRequests(unit, group);
  announceMembership(unit, groupId, memberIds, "deleted");
  closeRooms(unit, group);
  await groupDeleting.raise(unit, { groupId, chatChannelId });
  await unit.db.deleteFrom("groups").where("id", "=", groupId).execute();
  await discardPhoto(unit, group.photoId);

  const body = "This group was deleted by its owner.";
  const others = memberIds.filter((userId) => userId !== group.ownerId);
  await notify(
    unit,
    others.map((userId) => ({ userId, kind: "groupChanged", title: group.name, body })),
  );
}

export async function deleteGroup(unit: Unit, userId: string, groupId: string): Promise<void> {
  const group = await lockGroup(unit, groupId);
  await requireOwner(unit.db, userId, groupId);
  await dissolve(unit, group);
}

/** Also withdraws a pending request. */
export async function leaveGroup(
  unit: Unit,
  userId: string,
  groupId: string,
  successorId?: string,
): Promise<void> {
  const group = await lockGroup(unit, groupId);
  const withdrawn = await dropRequests(unit, group, userId);
  if (withdrawn.length > 0) return announceMembership(unit, groupId, withdrawn, "left");

  const { isOwner } = await requireMember(unit.db, userId, groupId);
  if (group.memberCount === 1) return dissolve(unit, group);
  if (isOwner) {
    const [successor] = successorId ? await findSeats(unit.db, successorId, groupId) : [];
    if (!successor || successor.isOwner) throw new Refusal("successor_required");
    await installOwner(unit, group, successor.userId);
  }
  await unseat(unit, group, userId, "left");
}

export async function removeMember(
  unit: Unit,
  adminId: string,
  groupId: string,
  userId: string,
): Promise<void> {
  const group = await lockGroup(unit, groupId);
  const admin = await requireAdmin(unit.db, adminId, groupId);
  const target = await requireMember(unit.db, userId, groupId);
  if (!mayRemove(admin, target)) {
    const why = target.isOwner ? "The owner can't be removed." : "Only the owner removes admins.";
    throw new Refusal("forbidden", why);
  }
  await unit.db
    .insertInto("groupRemovals")
    .values({ groupId, userId, removedAt: unit.now })
    .execute();
  await unseat(unit, group, userId, "removed");
  const body = "An admin removed you from this group.";
  await notify(unit, [{ userId, kind: "groupChanged", title: group.name, body }]);
}

/** Lifts a removal. The player still has to use the code, or ask. */
export async function allowBack(
  unit: Unit,
  adminId: string,
  groupId: string,
  userId: string,
): Promise<void> {
  const group = await lockGroup(unit, groupId);
  await requireAdmin(unit.db, adminId, groupId);
  await unit.db
    .deleteFrom("groupRemovals")
    .where((eb) => eb.and({ groupId, userId }))
    .execute();
  await announceToAdmins(unit, group);
}

/** For a deleted account. A group it owned goes to the longest-standing admin, else member. */
export async function leaveEveryGroup(unit: Unit, { userId }: { userId: string }): Promise<void> {
  const memberships = await unit.db
    .selectFrom("memberships")
    .select("groupId")
    .where("userId", "=", userId)
    .orderBy("groupId")
    .execute();
  for (const { groupId } of memberships) {
    const group = await tryLockGroup(unit, groupId);
    if (!group) continue;
    await dropRequests(unit, group, userId);
    const [seat] = await findSeats(unit.db, userId, groupId);
    if (!seat) continue;

    const heirId = await findHeir(unit, groupId, userId);
    if (!heirId) await dissolve(unit, group);
    else {
      if (seat.isOwner) await installOwner(unit, group, heirId);
      await unseat(unit, group, userId, "accountDeleted");
    }
  }
  await unit.db.deleteFrom("groupRemovals").where("userId", "=", userId).execute();
}

async function findHeir(
  { db }: Unit,
  groupId: string,
  leaverId: string,
): Promise<string | undefined> {
  const heir = await db
    .selectFrom("memberships")
    .select("userId")
    .where((eb) => eb.and({ groupId, state: "active" }))
    .where("userId", "!=", leaverId)
    .orderBy((eb) => eb("role", "=", "admin"), "desc")
    .orderBy("joinedAt")
    .orderBy("userId")
    .limit(1)
    .executeTakeFirst();
  return heir?.userId;
}
