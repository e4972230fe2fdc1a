import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import { Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import type { Row } from "@/lib/chat/rows";
import { formatDate, formatDayAndTime, formatTime } from "@/lib/dates";
import { OutgoingMessage } from "./OutgoingMessage";
import { StoredMessage } from "./StoredMessage";
import { SystemLine } from "./SystemLine";

interface Props {
  row: Row;
  highlighted: boolean;
}

function describeTime(at: string): string {
  const thisYear = new Date(at).getFullYear() === new Date().getFullYear();
  return thisYear ? formatDayAndTime(at) : `${formatDate(at)}, ${formatTime(at)}`;
}

function RowView({ row, highlighted }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View testID="chat-row">
      {row.firstUnread && (
        <View style={styles.unread}>
          <View style={styles.rule} />
          <Text variant="caption" tone="accent" role="heading">
            New messages
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      {row.time && (
        <Text variant="caption" tone="secondary" center style={styles.time}>
          {describeTime(row.time)}
        </Text>
      )}
      <View
        style={[
          styles.content,
          row.startsRun && styles.runStart,
          highlighted && styles.highlighted,
        ]}
      >
        {row.kind === "outgoing" && <OutgoingMessage message={row.item} endsRun={row.endsRun} />}
        {row.kind === "message" && (
          <StoredMessage message={row.item} startsRun={row.startsRun} endsRun={row.endsRun} />
        )}
        {row.kind === "system" && <SystemLine message={row.item} />}
        {row.kind === "blocked" && (
          <Text variant="meta" tone="secondary" center>
            Hidden: from a player you blocked
          </Text>
        )}
      </View>
    </View>
  );
}

/** Rows are rebuilt for each view, but one whose parts are unchanged is not drawn again. */
export const ChatRow = memo(
  RowView,
  (a, b) => a.highlighted === b.highlighted && shallowEqual(a.row, b.row),
);

const useStyles = themedStyles(({ tones }) => ({
  unread: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  rule: { flex: 1, height: 1, backgroundColor: tones.accent.border },
  time: { paddingTop: space.gutter },
  content: { paddingHorizontal: space.md, paddingVertical: 1 },
  runStart: { marginTop: space.sm },
  highlighted: { backgroundColor: tones.accent.border },
}));
