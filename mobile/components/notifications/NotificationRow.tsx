import type { Notification, NotificationKind } from "@paddlerack/core/notifications/notification";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Icon, Text, type IconName } from "@/components/ui";
import { radius, space, type Tone } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { formatRecent } from "@/lib/dates";

const LOOKS: Record<NotificationKind, [IconName, Tone]> = {
  promoted: ["arrow-up-circle", "success"],
  added: ["person-add", "success"],
  removed: ["person-remove", "danger"],
  changed: ["create", "warning"],
  cancelled: ["close-circle", "danger"],
  signupsOpen: ["lock-open", "success"],
  nudge: ["hand-right", "warning"],
  cohost: ["star", "accent"],
  reminder: ["alarm", "accent"],
  chat: ["chatbubble", "accent"],
  mention: ["at", "accent"],
  joinRequest: ["person-add", "warning"],
  joinApproved: ["people", "success"],
  groupChanged: ["people", "accent"],
};

interface Props {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { kind, title, body, read, at } = notification;
  // A newer server may send a kind that this build has never heard of.
  const [icon, tone] = LOOKS[kind] ?? ["notifications", "accent"];
  const { text, fill } = useTheme().tones[read ? "neutral" : tone];
  return (
    <Card
      onPress={onPress}
      aria-label={`${read ? "" : "Unread. "}${title}. ${body} ${formatRecent(at)}`}
      style={styles.card}
    >
      <View style={[styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} color={text} />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="meta" tone="secondary">
          {body}
        </Text>
      </View>
      <View style={styles.corner}>
        <Text variant="caption" tone={read ? "secondary" : "accent"}>
          {formatRecent(at)}
        </Text>
        {!read && <View style={styles.dot} />}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    padding: space.md,
    marginHorizontal: space.gutter,
    marginTop: space.md,
  },
  disc: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flex: 1, gap: 2 },
  corner: { alignItems: "flex-end", gap: space.sm, paddingTop: 3 },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
