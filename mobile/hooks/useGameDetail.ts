import type { EventDetail, EventSummary } from "@paddlerack/core/events/event";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { announce } from "@/lib/announce";
import { describeRosterChange } from "@/lib/events/rosterChanges";
import { gameQueries, useGameQuery } from "@/slices/eventEndpoints";
import type { RootState } from "@/store";
import { useAppSelector } from "@/store/hooks";
import { useCatchUp } from "./useCatchUp";
import { useGameRoom } from "./useGameRoom";

interface GameDetail {
  query: Parameters<typeof useCatchUp>[1] & { currentData?: EventDetail; error?: unknown };
  /** The detail or, until it comes, a list's copy: the screen opens at once, and offline. */
  copy?: EventSummary;
}

function listedCopy(state: RootState, id: string): EventSummary | undefined {
  const { endpoints, util } = gameQueries;
  const calendars = util
    .selectCachedArgsForQuery(state, "calendar")
    .map((view) => endpoints.calendar.select(view)(state).data?.items ?? []);
  return (
    calendars.flat().find((game) => game.id === id) ?? endpoints.gameSummary.select(id)(state).data
  );
}

/** One game with its roster, kept current and read out as it changes. */
export function useGameDetail(id: string): GameDetail {
  const query = useGameQuery(id);
  const detail = query.currentData;
  const copy = useAppSelector((state) => detail ?? listedCopy(state, id));
  const newest = useAppSelector((state) => state.rosterNews.byGame[id]?.counts?.version ?? 0);
  const focused = useIsFocused();

  useGameRoom(id);
  useCatchUp(focused && detail !== undefined && newest > detail.version, query);

  const roster = detail?.roster;
  const lastRoster = useRef(roster);
  useEffect(() => {
    const change = lastRoster.current && roster && describeRosterChange(lastRoster.current, roster);
    lastRoster.current = roster;
    if (change && focused) announce(change);
  }, [roster, focused]);

  return { query, copy };
}
