import type { EventDetail } from "@paddlerack/core/events/event";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, ListRow, Sheet } from "@/components/ui";
import { space } from "@/constants/theme";
import { DeleteGameForm } from "./DeleteGameForm";
import { RosterHistory } from "./RosterHistory";
import { UnansweredList } from "./UnansweredList";

export function GameTools({ game, hosting }: { game: EventDetail; hosting: boolean }): ReactNode {
  const [sheet, setSheet] = useState<"unanswered" | "history" | "delete" | null>(null);
  const onClose = (): void => setSheet(null);
  return (
    <Card style={styles.card}>
      {hosting && game.groupIds.length > 0 && (
        <ListRow
          icon="megaphone-outline"
          title="Who hasn't answered"
          subtitle="See them, and send a nudge"
          onPress={() => setSheet("unanswered")}
        />
      )}
      <ListRow
        icon="time-outline"
        title="Roster history"
        subtitle="Every change, with its time"
        onPress={() => setSheet("history")}
      />
      <ListRow
        icon="copy-outline"
        title="Repeat this game"
        subtitle="Start a new one with these details"
        onPress={() => router.push({ pathname: "/events/new", params: { repeatOf: game.id } })}
      />
      {hosting && (
        <ListRow
          destructive
          icon="trash-outline"
          title="Delete game"
          onPress={() => setSheet("delete")}
        />
      )}

      <Sheet open={sheet === "unanswered"} onClose={onClose} title="Who hasn't answered">
        <UnansweredList game={game} />
      </Sheet>
      <Sheet open={sheet === "history"} onClose={onClose} title="Roster history">
        <RosterHistory game={game} />
      </Sheet>
      <Sheet open={sheet === "delete"} onClose={onClose} title="Delete this game?">
        <DeleteGameForm game={game} onClose={onClose} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
});
