import type { EventSummary } from "@paddlerack/core/events/event";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BlankState, Button, QueryState, Sheet, Skeleton } from "@/components/ui";
import { usePastGamesInfiniteQuery, type CalendarView } from "@/slices/eventEndpoints";
import { GameRow } from "./GameRow";

interface Props {
  view: CalendarView;
  open: boolean;
  onClose: () => void;
  onPick: (game: EventSummary) => void;
}

export function PastGamesSheet(props: Props): ReactNode {
  return (
    <Sheet open={props.open} onClose={props.onClose} title="Past games">
      <PastGames {...props} />
    </Sheet>
  );
}

function PastGames({ view, onClose, onPick }: Props): ReactNode {
  const query = usePastGamesInfiniteQuery(view);
  return (
    <QueryState query={query} skeleton={<Skeleton height={52} />}>
      {({ pages }) => {
        const games = pages.flatMap((page) => page.items);
        if (games.length === 0) {
          return (
            <BlankState
              compact
              icon="time-outline"
              title="No past games"
              message="Games show here once they have started."
            />
          );
        }
        return (
          <View>
            {games.map((game) => (
              <GameRow
                key={game.id}
                game={game}
                onPress={() => {
                  onClose();
                  onPick(game);
                }}
              />
            ))}
            {query.hasNextPage && (
              <Button
                label="Show earlier games"
                variant="plain"
                busy={query.isFetching}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </View>
        );
      }}
    </QueryState>
  );
}
