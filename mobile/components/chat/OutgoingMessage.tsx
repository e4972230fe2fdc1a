import { spellMentions } from "@paddlerack/core/chat/mentions";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SharedEventCard } from "@/components/events/SharedEventCard";
import { Button, Icon, IconButton, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import type { Outgoing } from "@/lib/chat/ports";
import { copyText } from "@/lib/copyText";
import { isUnreachable } from "@/lib/failure";
import { Bubble } from "./Bubble";
import { useChat } from "./ChatContext";
import { messageLayout } from "./messageLayout";

/** The sending mark sits beside the bubble, so that nothing shifts when it goes. */
export function OutgoingMessage({
  message,
  endsRun,
}: {
  message: Outgoing;
  endsRun: boolean;
}): ReactNode {
  const {
    conversation: { outbox },
    nameOf,
  } = useChat();
  const { clientId, eventId, text, failure } = message;
  const refused = failure && !isUnreachable(failure);
  return (
    <>
      <View style={[messageLayout.line, messageLayout.ownLine]}>
        <View style={eventId ? messageLayout.card : messageLayout.bubble}>
          {eventId ? (
            <SharedEventCard key={eventId} eventId={eventId} />
          ) : (
            <Bubble message={message} mine tail={endsRun} />
          )}
        </View>
        {failure ? (
          <Icon name="alert-circle" tone="danger" />
        ) : (
          <View accessible role="img" aria-label="Sending">
            <Icon name="time-outline" size={16} tone="secondary" />
          </View>
        )}
      </View>
      {failure && (
        <View style={styles.failure}>
          <Text variant="label" tone="danger" role="alert" style={styles.reason}>
            {refused ? `Not sent. ${failure.message}` : "Not sent"}
          </Text>
          {refused && text ? (
            <IconButton
              icon="copy-outline"
              label="Copy text"
              onPress={() => void copyText(spellMentions(text, nameOf))}
            />
          ) : null}
          <Button
            small
            variant="plain"
            label="Discard"
            onPress={() => outbox.remove((entry) => entry.clientId === clientId)}
          />
          <Button
            small
            variant="tonal"
            icon="refresh"
            label="Retry"
            onPress={() => outbox.retry(clientId)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.xs,
  },
  reason: { flexShrink: 1, textAlign: "right" },
});
