import { formatDupr } from "@paddlerack/core/accounts/dupr";
import type { RosterEntry } from "@paddlerack/core/events/rsvp";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar, Icon, Tappable, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { guestLine } from "@/lib/events/wording";

interface Props {
  entry: RosterEntry;
  isMe: boolean;
  /** "Organizer" or "Co-host". */
  role?: string;
  /** Whether a tap offers more than the player's profile. */
  hasActions: boolean;
  onPress?: () => void;
}

export function RosterRow({ entry, isMe, role, hasActions, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { displayName, position, unacknowledged, dupr } = entry;
  const note = [isMe && "You", role, guestLine(entry)].filter(Boolean).join(" · ");
  const spoken = [
    position && `Number ${position}`,
    displayName,
    note,
    unacknowledged && "not confirmed yet",
    dupr && `DUPR ${formatDupr(dupr)}`,
  ];
  const Row = onPress ? Tappable : View;
  return (
    <Row
      accessible
      aria-label={spoken.filter(Boolean).join(", ")}
      {...(onPress ? { onPress } : { role: "group" })}
      style={styles.row}
    >
      {position !== null && (
        <View style={styles.place}>
          <Text variant="caption" tone="warning">
            {position}
          </Text>
        </View>
      )}
      <Avatar name={displayName} photoUrl={entry.photoUrl} size={36} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {displayName}
        </Text>
        {note !== "" && (
          <Text variant="meta" tone={isMe ? "accent" : "secondary"} numberOfLines={1}>
            {note}
          </Text>
        )}
        {unacknowledged && (
          <Text variant="meta" tone="warning">
            Not confirmed yet
          </Text>
        )}
      </View>
      <Text variant="label" tone="secondary" style={styles.rating}>
        {formatDupr(dupr)}
      </Text>
      {hasActions && <Icon name="ellipsis-vertical" size={16} tone="secondary" />}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: space.xs,
  },
  place: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: tones.warning.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
  rating: { fontVariant: ["tabular-nums"] },
}));
