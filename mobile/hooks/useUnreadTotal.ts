import { useMyGroupsQuery } from "@/slices/groupEndpoints";

/** For the Groups tab's badge. A muted group keeps its count to its own row. */
export function useUnreadTotal(): number {
  const groups = useMyGroupsQuery(undefined).data?.items ?? [];
  return groups.reduce((total, { muted, unreadCount }) => total + (muted ? 0 : unreadCount), 0);
}
