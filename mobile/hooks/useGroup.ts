import type { Group } from "@paddlerack/core/groups/group";
import type { Failure } from "@/lib/failure";
import { useMyGroupsQuery } from "@/slices/groupEndpoints";

interface GroupQuery {
  currentData?: Group;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

const NOT_MINE: Failure = { code: "not_found", message: "You aren't a member of this group." };

/** One of my groups, read from my list: so it opens at once, offline too, and is as live. */
export function useGroup(groupId: string | undefined): GroupQuery {
  const { data, error, isFetching, refetch } = useMyGroupsQuery(undefined);
  const currentData = data?.items.find((group) => group.id === groupId);
  const isMissing = data !== undefined && !currentData && !isFetching;
  return { currentData, error: error ?? (isMissing ? NOT_MINE : undefined), isFetching, refetch };
}
