import type { GroupRole, GroupVisibility } from "@paddlerack/core/groups/group";
import type { Generated } from "kysely";

export interface GroupsTable {
  id: string;
  name: string;
  description: string;
  photoId: string | null;
  visibility: GroupVisibility;
  lat: number;
  lng: number;
  geohash: string;
  areaName: string;
  inviteCode: string;
  inviteExpiresAt: number | null;
  inviteMaxUses: number | null;
  inviteUses: Generated<number>;
  ownerId: string;
  /** Active members only. */
  memberCount: number;
  chatChannelId: string;
  version: Generated<number>;
  createdAt: number;
}

export interface MembershipsTable {
  groupId: string;
  userId: string;
  role: GroupRole;
  state: "requested" | "active";
  joinedAt: number;
  joinedWithCode: string | null;
}

export interface GroupsTables {
  groups: GroupsTable;
  memberships: MembershipsTable;
  /** Players whom an admin removed, and who stay out until an admin allows them back. */
  groupRemovals: { groupId: string; userId: string; removedAt: number };
}
