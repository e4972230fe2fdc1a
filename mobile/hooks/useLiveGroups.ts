import { useEffect, useMemo } from "react";
import { useServerEvent } from "@/hooks/useServerEvent";
import { watchRoom } from "@/services/rooms";
import { invalidateTags } from "@/slices/api";
import { groupEndpoints, useMyGroupsQuery } from "@/slices/groupEndpoints";
import { useAppDispatch } from "@/store/hooks";

/** When sixty people join at once, each phone fetches a few times, not sixty. */
const GATHER_MS = 250;

/** Keeps my groups, their members and their invites current on every screen. */
export function useLiveGroups(): void {
  const dispatch = useAppDispatch();
  const { groupIds } = useMyGroupsQuery(undefined, {
    selectFromResult: ({ data }) => ({ groupIds: data?.items.map(({ id }) => id).join() }),
  });

  const refresh = useMemo(() => {
    const stale = new Set<string>();
    const fetchStale = (): void => {
      dispatch(invalidateTags(["MyGroups", ...[...stale].map((id) => ({ type: "Group", id }))]));
      stale.clear();
    };
    return (groupId: string): void => {
      if (stale.size === 0) setTimeout(fetchStale, GATHER_MS);
      stale.add(groupId);
    };
  }, [dispatch]);

  useEffect(() => {
    const stops = (groupIds ? groupIds.split(",") : []).map((groupId) => {
      const catchUp = (): void => refresh(groupId);
      return watchRoom({ groupId }, { onJoined: catchUp, onClosed: catchUp });
    });
    // Released late, so that rooms which the next list also wants are never left in between.
    return () => queueMicrotask(() => stops.forEach((stop) => stop()));
  }, [groupIds, refresh]);

  useServerEvent("group.updated", ({ groupId }) => refresh(groupId));
  useServerEvent("group.membership", ({ groupId, change }) => {
    if (change !== "joined") {
      dispatch(
        groupEndpoints.util.updateQueryData("myGroups", undefined, (mine) => {
          mine.items = mine.items.filter(({ id }) => id !== groupId);
        }),
      );
    }
    dispatch(invalidateTags(["MyGroups", "NearbyGroups"]));
  });
}
