import { useEffect } from "react";
import { holdsPlace } from "@/lib/events/standing";
import { gameQueries, PERSONAL, useCalendarQuery } from "@/slices/eventEndpoints";
import { useAppDispatch } from "@/store/hooks";

const GAMES_SAVED = 5;
const FRESH_SECONDS = 15 * 60;

/** Fetches the user's next games ahead of need, so that their notes and rosters open at a court with no signal. */
export function useSavedRosters(): void {
  const dispatch = useAppDispatch();
  const games = useCalendarQuery(PERSONAL).data?.items;
  useEffect(() => {
    const mine = games?.filter((game) => game.isHost || holdsPlace(game)) ?? [];
    for (const { id } of mine.slice(0, GAMES_SAVED)) {
      dispatch(gameQueries.util.prefetch("game", id, { ifOlderThan: FRESH_SECONDS }));
    }
  }, [dispatch, games]);
}
