import type { EventSummary } from "@paddlerack/core/events/event";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, StackHeader, Text, type IconName } from "@/components/ui";
import { space } from "@/constants/theme";
import { formatRelativeDay } from "@/lib/dates";
import { timeRange } from "@/lib/events/when";
import { placeOf } from "@/lib/events/wording";

/** The longest title that fits beside the buttons in large type. */
const SHORT_TITLE = 14;

export function EventHeader({
  game,
  actions,
}: {
  game: EventSummary;
  actions: ReactNode;
}): ReactNode {
  const facts: [IconName, string][] = [
    ["calendar", `${formatRelativeDay(game.startAt, game.timeZone)} · ${timeRange(game)}`],
    ["location", placeOf(game)],
  ];
  const title = (
    <Text
      variant={game.title.length > SHORT_TITLE ? "heading" : "title"}
      tone="onGradient"
      role="heading"
      numberOfLines={3}
      maxFontSizeMultiplier={1.2}
      style={styles.title}
    >
      {game.title}
    </Text>
  );
  return (
    <StackHeader rounded title="" leading={title} fallback="/calendar" actions={actions}>
      <View style={styles.facts}>
        {facts.map(([icon, text]) => (
          <View key={icon} style={styles.fact}>
            <Icon name={icon} size={16} tone="onGradient" />
            <Text
              variant="strong"
              tone="onGradient"
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
              style={styles.words}
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  facts: { gap: space.xs, paddingHorizontal: space.xs },
  fact: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
});
