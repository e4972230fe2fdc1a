export type MembershipChange = "joined" | "requested" | "declined" | "left" | "removed" | "deleted";

/** Both are hints to fetch again, so neither holds a code, a name or anything else private. */
export interface GroupServerEvents {
  /** To the group's room, or only to its admins when the change is theirs alone to see. */
  "group.updated": { groupId: string; version: number };
  /** To the one player whose place in the group changed. */
  "group.membership": { groupId: string; change: MembershipChange };
}
