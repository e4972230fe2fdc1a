export interface GroupsTables {
  groups: { id: string; name: string; ownerId: string; chatChannelId: string };
  memberships: {
    groupId: string;
    userId: string;
    role: "admin" | "member";
    state: "requested" | "active";
    joinedAt: number;
  };
}
