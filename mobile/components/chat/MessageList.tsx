import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, Platform, View } from "react-native";
import { Button, CountBadge, IconButton, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import type { ConversationView } from "@/lib/chat/Conversation";
import { seqOf, type Row } from "@/lib/chat/rows";
import type { Direction, Landing } from "@/lib/chat/Viewport";
import { useChat } from "./ChatContext";
import { ChatRow } from "./ChatRow";
import { useListPosition } from "./useListPosition";

interface Props {
  rows: Row[];
  view: ConversationView;
  reading: boolean;
  groupName: string;
  unreadCount: number;
}

const HIGHLIGHT_MS = 2_000;
const ANCHORING = { startRenderingFromBottom: true };
// A browser treats every scroll as a drag, the list's own included.
const KEYBOARD_DISMISS = Platform.select({
  ios: "interactive",
  android: "on-drag",
  default: "none",
} as const);

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string =>
  row.kind !== "system" && row.item.eventId
    ? "game"
    : row.kind === "outgoing"
      ? "message"
      : row.kind;

function useHighlight(landing: Landing): number | null {
  const [faded, setFaded] = useState<Landing>();
  useEffect(() => {
    if (!landing.highlight) return;
    const timer = setTimeout(() => setFaded(landing), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [landing]);
  return landing.highlight && faded !== landing ? landing.seq : null;
}

// Not memoised: inside `memo`, React 19.2 never updates a `useEffectEvent`.
export function MessageList({ rows, view, reading, groupName, unreadCount }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { conversation } = useChat();
  const { atFoot, listProps } = useListPosition(conversation, view, rows, reading);
  const highlighted = useHighlight(view.landing);
  const renderItem: ListRenderItem<Row> = useCallback(
    ({ item }) => <ChatRow row={item} highlighted={seqOf(item) === highlighted} />,
    [highlighted],
  );

  const more = (direction: Direction): ReactNode =>
    view.paging[direction] === "failed" ? (
      <Button
        small
        variant="plain"
        icon="refresh"
        label={`Load ${direction} messages`}
        onPress={() => void conversation.viewport.load(direction)}
      />
    ) : (
      <ActivityIndicator color={colors.secondary} aria-label={`Loading ${direction} messages`} />
    );

  return (
    <View style={styles.frame}>
      <FlashList
        {...listProps}
        testID="chat-list"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        maintainVisibleContentPosition={ANCHORING}
        keyboardDismissMode={KEYBOARD_DISMISS}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        ListHeaderComponent={
          <View style={styles.edge}>
            {view.hasOlder ? (
              more("older")
            ) : (
              <Text variant="meta" tone="secondary" numberOfLines={1}>
                The start of {groupName}
              </Text>
            )}
          </View>
        }
        ListFooterComponent={
          view.hasNewer ? <View style={styles.edge}>{more("newer")}</View> : null
        }
      />
      {!atFoot && (
        <View style={styles.latest}>
          <IconButton
            icon="chevron-down"
            variant="raised"
            label={unreadCount > 0 ? `Jump to latest, ${unreadCount} unread` : "Jump to latest"}
            style={styles.latestButton}
            onPress={() => conversation.viewport.showLatest()}
          />
          <CountBadge count={unreadCount} style={styles.count} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1 },
  // One height whatever it holds: a change would shift every row below it.
  edge: {
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.gutter,
  },
  latest: { position: "absolute", right: space.md, bottom: space.sm },
  latestButton: { borderWidth: 1, borderColor: colors.outline },
  count: { position: "absolute", top: -10, alignSelf: "center" },
}));
