import type { ChatMessage } from "@paddlerack/core/chat/message";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Tappable, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { previewOf } from "@/lib/chat/wording";
import { useGameSummaryQuery } from "@/slices/eventEndpoints";
import { useChat } from "./ChatContext";

export function SystemLine({ message }: { message: ChatMessage }): ReactNode {
  const { nameOf, myId } = useChat();
  const name = message.userId === myId ? "You" : nameOf(message.userId);
  if (message.eventId) return <GameLine message={message} eventId={message.eventId} name={name} />;
  return (
    <Text variant="meta" tone="secondary" center>
      {previewOf(message, () => name)}
    </Text>
  );
}

function GameLine({
  message,
  eventId,
  name,
}: {
  message: ChatMessage;
  eventId: string;
  name: string;
}): ReactNode {
  const title = useGameSummaryQuery(eventId).currentData?.title;
  return (
    <Tappable
      role="link"
      hitSlop={space.sm}
      style={styles.line}
      onPress={() => router.push(`/events/${eventId}`)}
    >
      <Text variant="meta" tone="secondary" center numberOfLines={2}>
        {name} {message.kind === "gameCancelled" ? "cancelled" : "changed"}{" "}
        <Text variant="label" tone="accent">
          {title ?? "a game"}
        </Text>
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: 5 } });
