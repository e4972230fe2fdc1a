import type { Group } from "@paddlerack/core/groups/group";
import { useEffect, useMemo, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { BlankState, Skeleton } from "@/components/ui";
import { space } from "@/constants/theme";
import type { ConversationView } from "@/lib/chat/Conversation";
import { buildRows } from "@/lib/chat/rows";
import { useChat } from "./ChatContext";
import { MessageList } from "./MessageList";
import { useCollapsed } from "./useCollapsed";

interface Props {
  view: ConversationView;
  group: Group;
  blockedIds: ReadonlySet<string>;
  reading: boolean;
}

/** The messages, or why there are none. */
export function ChatBody({ view, group, blockedIds, reading }: Props): ReactNode {
  const { conversation, myId } = useChat();
  const rows = useMemo(() => buildRows(view, myId, blockedIds), [view, myId, blockedIds]);
  const collapsed = useCollapsed();

  useEffect(() => {
    if (collapsed) conversation.viewport.landAtBookmark();
  }, [collapsed, conversation]);

  if (collapsed) return null;
  if (rows.length > 0) {
    return (
      <MessageList
        key={view.landing.layout}
        rows={rows}
        view={view}
        reading={reading}
        groupName={group.name}
        unreadCount={group.unreadCount}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {view.phase === "ready" ? (
        <BlankState
          icon="chatbubbles-outline"
          title="No messages yet"
          message="Say hello, or share a game to get people playing."
        />
      ) : view.failure ? (
        <BlankState
          icon="cloud-offline-outline"
          title="Couldn't load the chat"
          message={view.failure.message}
          action={{ label: "Retry", onPress: () => void conversation.sync() }}
        />
      ) : (
        <Skeleton count={5} height={44} style={styles.skeleton} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "flex-end" },
  skeleton: { padding: space.gutter },
});
