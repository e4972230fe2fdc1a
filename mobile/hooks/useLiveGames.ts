import { useEffect, useRef } from "react";
import { holdsPlace } from "@/lib/events/standing";
import { watchRoom } from "@/services/rooms";
import { invalidateTags } from "@/slices/api";
import { ALL_GAME_TAGS, PERSONAL, useCalendarQuery } from "@/slices/eventEndpoints";
import { useMyGroupsQuery } from "@/slices/groupEndpoints";
import { countsHeard, ownRsvpHeard } from "@/slices/rosterNews";
import { useAppDispatch } from "@/store/hooks";
import { useMe } from "./useMe";
import { useServerEvent } from "./useServerEvent";

/** Keeps every game on every screen in step with the server. */
export function useLiveGames(): void {
  const dispatch = useAppDispatch();
  const { data: calendar } = useCalendarQuery(PERSONAL);

  useServerEvent("rsvp.updated", (update) => dispatch(countsHeard(update)));
  useServerEvent("rsvp.mine", (update) => {
    dispatch(ownRsvpHeard(update));
    // An answer may put a game on the personal calendar or take it off. Other changes need no fetch.
    const listed = calendar?.items.some(({ id }) => id === update.eventId);
    if (!listed || !holdsPlace(update)) dispatch(invalidateTags(["Calendar"]));
  });
  useServerEvent("events.changed", ({ eventIds }) =>
    dispatch(invalidateTags(["Calendar", ...eventIds.map((id) => ({ type: "Event", id }))])),
  );

  const groupIds = (useMyGroupsQuery(undefined).data?.items ?? [])
    .map(({ id }) => id)
    .sort()
    .join();
  useEffect(() => {
    const fetchCalendars = (): void => void dispatch(invalidateTags(["Calendar"]));
    const stops = groupIds
      .split(",")
      .filter(Boolean)
      .map((groupId) => watchRoom({ groupId }, { onJoined: fetchCalendars }));
    return () => stops.forEach((stop) => stop());
  }, [dispatch, groupIds]);

  // Which games the user may see and join follows from their groups and their rating.
  useServerEvent("group.membership", () => dispatch(invalidateTags(ALL_GAME_TAGS)));
  const dupr = useMe()?.dupr;
  const lastDupr = useRef(dupr);
  useEffect(() => {
    if (lastDupr.current !== dupr) dispatch(invalidateTags(ALL_GAME_TAGS));
    lastDupr.current = dupr;
  }, [dispatch, dupr]);
}
