import type { EventSummary } from "@paddlerack/core/events/event";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gradient, Icon, Pill, Tappable, Text, type IconName } from "@/components/ui";
import { space } from "@/constants/theme";
import { useLiveGame } from "@/hooks/useLiveGame";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { themedStyles } from "@/hooks/useTheme";
import { startLine, timeRange } from "@/lib/events/when";
import { countsLine, duprRange, placeOf } from "@/lib/events/wording";
import { CapacityBar } from "./CapacityBar";
import { RsvpButtons } from "./RsvpButtons";

interface Props {
  game: EventSummary;
  /** The amber card of a chat, which has no day heading above it. */
  shared?: boolean;
}

export function EventCard({ game: copy, shared }: Props): ReactNode {
  const styles = useStyles();
  const { game, standing } = useLiveGame(copy);
  const unsynced =
    useQueuedWrites(({ url, failure }) => url === `/events/${game.id}` && !failure).length > 0;
  const cancelled = standing.kind === "cancelled";
  const range = duprRange(game);
  const Surface = shared ? View : Gradient;

  return (
    <Surface
      {...(!shared && { kind: "wash" })}
      role="group"
      aria-label={game.title}
      style={[styles.card, shared && styles.amber]}
    >
      <Tappable role="link" onPress={() => router.push(`/events/${game.id}`)} style={styles.body}>
        <View style={styles.top}>
          <Text
            variant="heading"
            numberOfLines={2}
            style={[styles.title, cancelled && styles.struck]}
          >
            {game.title}
          </Text>
          <Pill label={standing.brief} tone={standing.tone} icon={standing.icon} />
        </View>
        <Fact
          icon={game.seriesId ? "repeat" : "time-outline"}
          text={shared ? startLine(game) : timeRange(game)}
        />
        <Fact icon="location-outline" text={placeOf(game)} />
        {cancelled ? (
          game.cancelReason && (
            <Text variant="meta" tone="danger">
              {game.cancelReason}
            </Text>
          )
        ) : (
          <View style={styles.capacity}>
            <CapacityBar game={game} />
            <View style={styles.top}>
              <Text variant="label">{countsLine(game)}</Text>
              <Text variant="meta" tone="secondary">
                {[game.isHost && "Hosting", range].filter(Boolean).join(" · ")}
              </Text>
            </View>
          </View>
        )}
        {unsynced && (
          <Pill
            label="Pending sync"
            tone="warning"
            icon="cloud-upload-outline"
            style={styles.pending}
          />
        )}
      </Tappable>
      <RsvpButtons small game={game} standing={standing} />
    </Surface>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={15} tone="secondary" />
      <Text variant="meta" tone="secondary" numberOfLines={2} style={styles.shrink}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
  },
  amber: { backgroundColor: tones.warning.fill, borderColor: tones.warning.border },
  body: { gap: space.xs },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: "line-through" },
  fact: { flexDirection: "row", alignItems: "center", gap: 6 },
  shrink: { flexShrink: 1 },
  capacity: { gap: 6, marginTop: 6 },
  pending: { alignSelf: "flex-start" },
}));
