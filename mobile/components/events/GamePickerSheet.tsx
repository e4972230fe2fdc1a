import type { EventSummary } from "@paddlerack/core/events/event";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BlankState, Button, QueryState, Sheet, Skeleton } from "@/components/ui";
import { useUpcomingGames } from "@/hooks/useUpcomingGames";
import { PERSONAL } from "@/slices/eventEndpoints";
import { GameRow } from "./GameRow";

interface Props {
  groupId: string;
  open: boolean;
  onClose: () => void;
  /** Called after the sheet has asked to close. */
  onPick: (game: EventSummary) => void;
}

/** Chooses a game to post in a group's chat. */
export function GamePickerSheet(props: Props): ReactNode {
  return (
    <Sheet open={props.open} onClose={props.onClose} title="Share a game">
      <Choices {...props} />
    </Sheet>
  );
}

function Choices({ groupId, onClose, onPick }: Props): ReactNode {
  const query = useUpcomingGames({ groupId });
  const linkGames =
    useUpcomingGames(PERSONAL).currentData?.filter((game) => game.visibility === "link") ?? [];
  const create = (): void => {
    onClose();
    router.push({ pathname: "/events/new", params: { groupId } });
  };

  return (
    <>
      <QueryState query={query} skeleton={<Skeleton height={52} />}>
        {(groupGames) => {
          const games = [...groupGames, ...linkGames].sort((a, b) =>
            a.startAt.localeCompare(b.startAt),
          );
          if (games.length === 0)
            return <BlankState compact icon="calendar-outline" title="No upcoming games" />;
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
            </View>
          );
        }}
      </QueryState>
      <Button label="Create a game" icon="add" variant="tonal" onPress={create} />
    </>
  );
}
