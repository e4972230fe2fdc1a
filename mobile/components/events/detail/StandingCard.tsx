import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Icon, Pill, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import type { LiveGame } from "@/hooks/useLiveGame";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { counted, courtsLine, duprRange } from "@/lib/events/wording";
import { CapacityBar } from "../CapacityBar";

function explanation({ game, standing }: LiveGame): string | null {
  const spots = game.playerLimit - game.going;
  const room = spots > 0 ? `${counted(spots, "spot")} left` : "The game is full";
  switch (standing.kind) {
    case "cancelled":
      return game.cancelReason ?? "A host called this game off.";
    case "started":
      return game.myRsvp?.state === "going"
        ? "You had a spot. The roster is final."
        : "The roster is final.";
    case "promoted":
      return "A spot opened up, and it's yours. Let the host know you've seen this.";
    case "going":
      return `${room}.`;
    case "waitlist":
      return `${game.myRsvp?.position === 1 ? "The next free spot is yours." : "You move up as players drop out."} We'll tell you when you're in.`;
    case "notOpen":
      return "Spots go in the order of answers once sign-ups open.";
    case "open":
      return game.myRsvp ? `${room}, if you change your mind.` : "Are you playing?";
    case "full":
      return `Join the waitlist and you'll be #${game.waitlist + 1} in line.`;
  }
}

/** The viewer's own state first, then how full the game is. */
export function StandingCard({ game, standing }: LiveGame): ReactNode {
  const styles = useStyles();
  const { text, fill, border } = useTheme().tones[standing.tone];
  const courts = standing.kind === "started" ? null : courtsLine(game);
  const range = duprRange(game);
  return (
    <Card style={styles.card}>
      <View style={[styles.banner, { backgroundColor: fill, borderColor: border }]}>
        <Icon name={standing.icon} size={34} color={text} />
        <View style={styles.words}>
          <Text variant="title" role="heading" style={{ color: text }}>
            {standing.headline}
          </Text>
          <Text variant="meta">{explanation({ game, standing })}</Text>
        </View>
      </View>
      {standing.kind !== "cancelled" && (
        <View style={styles.capacity}>
          <View style={styles.spread}>
            <Text variant="heading">{`${game.going}/${game.playerLimit} going`}</Text>
            <Text
              variant="meta"
              tone="secondary"
            >{`${game.waitlist} waiting · ${game.notGoing} not going`}</Text>
          </View>
          <CapacityBar game={game} height={10} />
          {(courts || range) && (
            <View style={styles.spread}>
              {courts && (
                <Text variant="meta" tone="secondary">
                  {courts}
                </Text>
              )}
              {range && <Pill label={range} tone="accent" icon="speedometer-outline" />}
            </View>
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  card: { padding: space.sm, gap: 0, borderRadius: radius.hero },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: 14,
    borderWidth: 1,
  },
  words: { flex: 1, gap: 2 },
  capacity: { gap: space.sm, padding: space.sm, paddingTop: space.md },
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
  },
}));
