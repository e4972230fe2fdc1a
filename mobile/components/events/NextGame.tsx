import type { EventSummary } from "@paddlerack/core/events/event";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Icon, Pill, Tappable, Text } from "@/components/ui";
import { space, TOUCH_TARGET } from "@/constants/theme";
import { useLiveGame } from "@/hooks/useLiveGame";
import { themedStyles } from "@/hooks/useTheme";
import { useUpcomingGames } from "@/hooks/useUpcomingGames";
import { startLine } from "@/lib/events/when";

/** A group's next game in one line. It draws nothing when there is none. */
export function NextGame({ groupId }: { groupId: string }): ReactNode {
  const next = useUpcomingGames({ groupId }).currentData?.[0];
  return next && <Strip copy={next} />;
}

function Strip({ copy }: { copy: EventSummary }): ReactNode {
  const styles = useStyles();
  const { game, standing } = useLiveGame(copy);
  return (
    <Tappable
      role="link"
      aria-label={`Next game: ${game.title}, ${startLine(game)}. ${standing.headline}`}
      onPress={() => router.push(`/events/${game.id}`)}
      style={styles.strip}
    >
      <Icon name="calendar" size={16} tone="accent" />
      <Text variant="label" numberOfLines={1} style={styles.words}>
        {startLine(game)}
        <Text variant="meta" tone="secondary">{` · ${game.title}`}</Text>
      </Text>
      <Pill
        label={standing.kind === "notOpen" ? "Not open yet" : standing.brief}
        tone={standing.tone}
      />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
