import type { PublicGroup } from "@paddlerack/core/groups/group";
import { lockUser } from "../accounts";
import { notify, retract } from "../notifications";
import { notFound, Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { activeMemberIds, loadStandings, requireAdmin, type GroupRow } from "./access";
import { admit, requestTopic, requireWayIn } from "./admission";
import { announceMembership, announceToAdmins } from "./announce";
import { lockGroup } from "./locks";
import { presentPublicGroup } from "./views";

const alreadyAnswered = (): Refusal =>
  new Refusal("not_found", "That request was withdrawn, or has already been answered.");

export async function askToJoin(unit: Unit, userId: string, groupId: string): Promise<PublicGroup> {
  const user = await lockUser(unit, userId);
  const group = await lockGroup(unit, groupId);
  if (group.visibility !== "public") throw notFound();
  const standing = (await loadStandings(unit.db, userId))(groupId);
  await requireWayIn(unit.db, user, groupId, standing);
  if (standing !== "none") return presentPublicGroup(group, standing);

  await unit.db
    .insertInto("memberships")
    .values({ groupId, userId, role: "member", state: "requested", joinedAt: unit.now })
    .execute();
  const adminIds = await activeMemberIds(unit.db, groupId, "admin");
  await notify(
    unit,
    adminIds.map((adminId) => ({
      userId: adminId,
      kind: "joinRequest",
      title: group.name,
      body: `${user.displayName} asked to join.`,
      groupId,
      aboutUserId: userId,
      topic: requestTopic(groupId, userId),
    })),
  );
  announceMembership(unit, groupId, [userId], "requested");
  await announceToAdmins(unit, group);
  return presentPublicGroup(group, "requested");
}

export async function approveRequest(
  unit: Unit,
  adminId: string,
  groupId: string,
  userId: string,
): Promise<void> {
  const group = await lockGroup(unit, groupId);
  await requireAdmin(unit.db, adminId, groupId);
  const standing = (await loadStandings(unit.db, userId))(groupId);
  if (standing === "active") return;
  if (standing !== "requested") throw alreadyAnswered();
  await admit(unit, group, userId, "approval");
  const body = "You're in. Say hello and find your first game.";
  await notify(unit, [{ userId, kind: "joinApproved", title: group.name, body, groupId }]);
}

/** Withdraws the caller's own request, or declines somebody else's. */
export async function endRequest(
  unit: Unit,
  callerId: string,
  groupId: string,
  userId: string,
): Promise<void> {
  const group = await lockGroup(unit, groupId);
  const isOwn = callerId === userId;
  if (!isOwn) await requireAdmin(unit.db, callerId, groupId);
  const dropped = await dropRequests(unit, group, userId);
  if (dropped.length === 0) throw isOwn ? notFound() : alreadyAnswered();
  if (isOwn) announceMembership(unit, groupId, dropped, "left");
  else await tellDeclined(unit, group, dropped);
}

/** For a group that turns private or is deleted, where a request would hold a slot for ever. */
export async function declineAllRequests(unit: Unit, group: GroupRow): Promise<void> {
  await tellDeclined(unit, group, await dropRequests(unit, group));
}

/** Drops one user's request, or everybody's, and returns whose it dropped. */
export async function dropRequests(
  unit: Unit,
  group: GroupRow,
  userId?: string,
): Promise<string[]> {
  const dropped = await unit.db
    .deleteFrom("memberships")
    .where((eb) => eb.and({ groupId: group.id, userId, state: "requested" }))
    .returning("userId")
    .execute();
  for (const row of dropped) await retract(unit, requestTopic(group.id, row.userId));
  if (dropped.length > 0) await announceToAdmins(unit, group);
  return dropped.map((row) => row.userId);
}

async function tellDeclined(unit: Unit, group: GroupRow, userIds: string[]): Promise<void> {
  const body = "Your request to join wasn't accepted.";
  await notify(
    unit,
    userIds.map((userId) => ({ userId, kind: "groupChanged", title: group.name, body })),
  );
  announceMembership(unit, group.id, userIds, "declined");
}
