import type { EventSummary } from "@paddlerack/core/events/event";
import { standingIn, type Standing } from "@/lib/events/standing";
import { endOf } from "@/lib/events/when";
import { withNews } from "@/slices/rosterNews";
import { useAppSelector } from "@/store/hooks";
import { useServerNow } from "./useServerNow";

export interface LiveGame<Game extends EventSummary = EventSummary> {
  game: Game;
  standing: Standing;
}

/** Any copy of a game, with the newest counts and answer that the app has heard. */
export function useLiveGame<Game extends EventSummary>(copy: Game): LiveGame<Game> {
  const game = withNews(
    copy,
    useAppSelector((state) => state.rosterNews.byGame[copy.id]),
  );
  const startAt = Date.parse(game.startAt);
  const now = useServerNow([
    game.opensAt ? Date.parse(game.opensAt) : startAt,
    startAt,
    endOf(game),
  ]);
  return { game, standing: standingIn(game, now) };
}
