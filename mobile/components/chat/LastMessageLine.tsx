import { isSystemLine } from "@paddlerack/core/chat/message";
import type { LastMessage } from "@paddlerack/core/chat/summary";
import type { Group } from "@paddlerack/core/groups/group";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CountBadge, Icon, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/useMe";
import { previewOf } from "@/lib/chat/wording";
import { formatRecent } from "@/lib/dates";
import { useAppSelector } from "@/store/hooks";

function describe(message: LastMessage | null, myId: string | undefined): string {
  if (!message) return "No messages yet";
  if (message.blocked) return "Message from a blocked player";
  const nameOf = (userId: string): string => message.names[userId] ?? "…";
  const author = message.userId === myId ? "You" : nameOf(message.userId);
  return isSystemLine(message)
    ? previewOf(message, () => author)
    : `${author}: ${previewOf(message, nameOf)}`;
}

/** A group's chat in one line. What I have yet to send comes before what was last said. */
export function LastMessageLine({ group }: { group: Group }): ReactNode {
  const { lastMessage, unreadCount, muted } = group;
  const myId = useMe()?.id;
  const unsent = useAppSelector((state) => state.chatUnsent.channels[group.chatChannelId]);
  const failed = unsent?.outbox?.some(({ failure }) => failure);
  const draft = unreadCount === 0 ? unsent?.draft?.text.trim().replace(/\s+/g, " ") : undefined;

  return (
    <View style={styles.line}>
      <Text
        variant={unreadCount > 0 ? "label" : "meta"}
        tone={failed ? "danger" : unreadCount > 0 ? "text" : "secondary"}
        numberOfLines={1}
        style={styles.preview}
      >
        {failed ? (
          "A message wasn't sent"
        ) : draft ? (
          <>
            <Text variant="label" tone="accent">
              Draft:{" "}
            </Text>
            {draft}
          </>
        ) : (
          describe(lastMessage, myId)
        )}
      </Text>
      {lastMessage && (
        <Text variant="meta" tone="secondary">
          {formatRecent(lastMessage.at)}
        </Text>
      )}
      {muted && (
        <View accessible role="img" aria-label="Muted">
          <Icon name="notifications-off" size={14} tone="secondary" />
        </View>
      )}
      {unreadCount > 0 && (
        <View accessible role="img" aria-label={`${unreadCount} unread`}>
          <CountBadge count={unreadCount} muted={muted} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 20, flexDirection: "row", alignItems: "center", gap: space.sm },
  preview: { flex: 1 },
});
