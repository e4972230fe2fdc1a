import type { NewEvent } from "@paddlerack/core/events/forms";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, Pill, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { startLine } from "@/lib/events/when";
import type { CalendarView } from "@/slices/eventEndpoints";

/** Games made with no connection, which the server doesn't have yet. */
export function UnsyncedGames({ groupId }: CalendarView): ReactNode {
  const writes = useQueuedWrites(({ url }) => url === "/events");
  return writes.map(({ id, body, failure }) => {
    const game = body as NewEvent;
    if (groupId && !game.groupIds?.includes(groupId)) return null;
    return (
      <Card key={id} onPress={() => router.push("/sync")} style={styles.card}>
        <Text variant="heading" numberOfLines={2}>
          {game.title}
        </Text>
        <Text variant="meta" tone="secondary">
          {startLine(game)}
        </Text>
        {failure ? (
          <Pill label="Not saved: tap to fix" tone="danger" icon="alert-circle" />
        ) : (
          <Pill label="Pending sync" tone="warning" icon="cloud-upload-outline" />
        )}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: space.xs, alignItems: "flex-start", marginBottom: space.md },
});
