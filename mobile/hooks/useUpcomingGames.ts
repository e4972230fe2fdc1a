import type { EventSummary } from "@paddlerack/core/events/event";
import { useMemo } from "react";
import { endOf } from "@/lib/events/when";
import { useCalendarQuery, type CalendarView } from "@/slices/eventEndpoints";
import { useServerNow } from "./useServerNow";

export interface UpcomingGames {
  /** Soonest first. A game stays until it ends, also in a copy saved days ago. */
  currentData?: EventSummary[];
  /** There are later games than the list holds. */
  truncated: boolean;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function useUpcomingGames(view: CalendarView): UpcomingGames {
  const { currentData: page, error, isFetching, refetch } = useCalendarQuery(view);
  const now = useServerNow(page?.items.map(endOf) ?? []);
  const currentData = useMemo(() => page?.items.filter((game) => endOf(game) > now), [page, now]);
  return { currentData, truncated: Boolean(page?.cursor), error, isFetching, refetch };
}
