import type { MembershipChange } from "@paddlerack/core/groups/socket";
import type { Unit } from "../platform/transaction";
import { activeMemberIds, type GroupRow } from "./access";

export function announceToMembers(unit: Unit, { id: groupId, version }: GroupRow): void {
  unit.afterCommit(({ realtime }) => {
    realtime.emit({ groupId }, "group.updated", { groupId, version });
  });
}

/** For requests, removals and the invite, of which other members hear nothing. */
export async function announceToAdmins(unit: Unit, group: GroupRow): Promise<void> {
  const adminIds = await activeMemberIds(unit.db, group.id, "admin");
  const admins = adminIds.map((userId) => ({ userId }));
  unit.afterCommit(({ realtime }) => {
    realtime.emit(admins, "group.updated", { groupId: group.id, version: group.version });
  });
}

export function announceMembership(
  unit: Unit,
  groupId: string,
  userIds: string[],
  change: MembershipChange,
): void {
  const players = userIds.map((userId) => ({ userId }));
  unit.afterCommit(({ realtime }) => {
    realtime.emit(players, "group.membership", { groupId, change });
  });
}

/** Takes one user, or everybody, out of the group's rooms. Games close their own. */
export function closeRooms(unit: Unit, group: GroupRow, userId?: string): void {
  unit.afterCommit(({ realtime }) => {
    realtime.evict({ groupId: group.id }, userId);
    realtime.evict({ channelId: group.chatChannelId }, userId);
  });
}
