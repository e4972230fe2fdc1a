import type { ChatMessage } from "@paddlerack/core/chat/message";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SharedEventCard } from "@/components/events/SharedEventCard";
import { Avatar, IconButton, Tappable, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { previewOf } from "@/lib/chat/wording";
import { formatTime } from "@/lib/dates";
import { haptics } from "@/lib/haptics";
import { Bubble } from "./Bubble";
import { useChat } from "./ChatContext";
import { MessageGestures } from "./MessageGestures";
import { AVATAR_SIZE, messageLayout } from "./messageLayout";
import { ReactionChips } from "./ReactionChips";

interface Props {
  message: ChatMessage;
  startsRun: boolean;
  endsRun: boolean;
}

export function StoredMessage({ message, startsRun, endsRun }: Props): ReactNode {
  const { myId, directory, nameOf, open, reply } = useChat();
  const { seq, userId, eventId, deleted } = message;
  const mine = userId === myId;
  const name = nameOf(userId);
  const spoken = `${mine ? "You" : name}, ${formatTime(message.at)}: ${previewOf(message, nameOf)}`;
  const showActions = (): void => {
    haptics.selection();
    open({ seq, show: "actions" });
  };
  const bubble = <Bubble message={message} mine={mine} tail={endsRun} onLongPress={showActions} />;

  return (
    <>
      {startsRun && !mine && (
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          style={[messageLayout.indent, styles.name]}
        >
          {name}
        </Text>
      )}
      <View style={[messageLayout.line, mine && messageLayout.ownLine]}>
        {!mine && (
          <View style={styles.avatar}>
            {endsRun && (
              <Tappable
                aria-label={`${name}'s profile`}
                hitSlop={space.sm}
                onPress={() => router.push(`/players/${userId}`)}
              >
                <Avatar name={name} photoUrl={directory[userId]?.photoUrl} size={AVATAR_SIZE} />
              </Tappable>
            )}
          </View>
        )}
        {deleted ? (
          <View style={messageLayout.bubble}>{bubble}</View>
        ) : eventId ? (
          <>
            <View style={[messageLayout.card, styles.card, mine && styles.ownCard]}>
              <View style={styles.stretch}>
                <SharedEventCard key={eventId} eventId={eventId} />
              </View>
              {message.text || message.quote ? bubble : null}
            </View>
            <IconButton
              icon="ellipsis-horizontal"
              label={`Actions for ${spoken}`}
              style={styles.cardActions}
              onPress={showActions}
            />
          </>
        ) : (
          <MessageGestures
            label={spoken}
            mine={mine}
            onActions={showActions}
            onReply={() => reply(message)}
          >
            {bubble}
          </MessageGestures>
        )}
      </View>
      <ReactionChips message={message} mine={mine} />
    </>
  );
}

const styles = StyleSheet.create({
  name: { paddingLeft: space.md, paddingBottom: 2 },
  avatar: { width: AVATAR_SIZE },
  card: { gap: 2, alignItems: "flex-start" },
  ownCard: { alignItems: "flex-end" },
  stretch: { alignSelf: "stretch" },
  cardActions: { alignSelf: "center", marginHorizontal: -6 },
});
