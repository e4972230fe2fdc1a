import type { EventSummary } from "@paddlerack/core/events/event";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui";
import { startLine } from "@/lib/events/when";
import { placeOf } from "@/lib/events/wording";
import { DateTile } from "./DateTile";

/** A game to choose from a list. */
export function GameRow({ game, onPress }: { game: EventSummary; onPress: () => void }): ReactNode {
  return (
    <ListRow
      title={game.title}
      subtitle={`${startLine(game)} · ${placeOf(game)}`}
      leading={<DateTile at={game.startAt} timeZone={game.timeZone} />}
      onPress={onPress}
    />
  );
}
