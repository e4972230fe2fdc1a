import type { EventSummary } from "@paddlerack/core/events/event";
import type { ReactNode } from "react";
import { View } from "react-native";
import { radius } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { countsLine } from "@/lib/events/wording";

const MOST_SLOTS = 24;

/** One slot for each spot, so that a glance counts them. A large game gets a plain bar. */
export function CapacityBar({
  game,
  height = 6,
}: {
  game: EventSummary;
  height?: number;
}): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { going, playerLimit } = game;
  const taken = { backgroundColor: going < playerLimit ? colors.accent : tones.success.text };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={countsLine(game)}
      aria-valuemin={0}
      aria-valuemax={playerLimit}
      aria-valuenow={going}
      style={[styles.bar, { height }]}
    >
      {playerLimit <= MOST_SLOTS ? (
        Array.from({ length: playerLimit }, (_, slot) => (
          <View key={slot} style={[styles.slot, slot < going && taken]} />
        ))
      ) : (
        <View style={styles.slot}>
          <View style={[styles.slot, taken, { width: `${(100 * going) / playerLimit}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: "row", gap: 3 },
  slot: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
