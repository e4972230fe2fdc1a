import type { GroupRole } from "@paddlerack/core/groups/group";
import { notify } from "../notifications";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { requireMember, requireOwner, type GroupRow } from "./access";
import { announceToMembers } from "./announce";
import { lockGroup, saveGroup } from "./locks";

async function saveRole(
  unit: Unit,
  group: GroupRow,
  userId: string,
  role: GroupRole,
  news: string,
): Promise<void> {
  const groupId = group.id;
  await unit.db
    .updateTable("memberships")
    .set({ role })
    .where((eb) => eb.and({ groupId, userId }))
    .execute();
  await notify(unit, [{ userId, kind: "groupChanged", title: group.name, body: news, groupId }]);
  announceToMembers(unit, group);
}

export async function changeRole(
  unit: Unit,
  ownerId: string,
  groupId: string,
  { userId, role }: { userId: string; role: GroupRole },
): Promise<void> {
  const group = await lockGroup(unit, groupId);
  await requireOwner(unit.db, ownerId, groupId);
  const target = await requireMember(unit.db, userId, groupId);
  if (target.role === role) return;
  if (target.isOwner) throw new Refusal("forbidden", "The owner is always an admin.");
  const news = role === "admin" ? "You're now an admin." : "You're no longer an admin.";
  await saveRole(unit, group, userId, role, news);
}

/** Gives a locked group to one of its members. The last owner stays an admin. */
export async function installOwner(unit: Unit, group: GroupRow, userId: string): Promise<void> {
  await saveGroup(unit, group, { ownerId: userId });
  await saveRole(unit, group, userId, "admin", "You're now the owner of this group.");
}

export async function handOver(
  unit: Unit,
  ownerId: string,
  groupId: string,
  successorId: string,
): Promise<void> {
  const group = await lockGroup(unit, groupId);
  await requireOwner(unit.db, ownerId, groupId);
  const successor = await requireMember(unit.db, successorId, groupId);
  if (!successor.isOwner) await installOwner(unit, group, successorId);
}
