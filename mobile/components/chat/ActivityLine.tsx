import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useSocketStatus } from "@/hooks/useSocketStatus";
import { describeTyping } from "@/lib/chat/wording";
import { useObservable } from "@/lib/observable";
import { useChat } from "./ChatContext";

interface Props {
  /** The last attempt to catch up failed. */
  behind: boolean;
  blockedIds: ReadonlySet<string>;
}

/** Who is typing, or that the chat is out of touch. Always one line high, so the list holds still. */
export function ActivityLine({ behind, blockedIds }: Props): ReactNode {
  const { conversation, nameOf } = useChat();
  const connected = useSocketStatus() === "connected";
  const typists = useObservable(conversation.typists.userIds).filter((id) => !blockedIds.has(id));
  const typing = typists.length > 0 ? describeTyping(typists.map(nameOf)) : "\u00A0";
  return (
    <Text variant="meta" tone="secondary" numberOfLines={1} style={styles.line}>
      {behind || !connected ? "Reconnecting…" : typing}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 0, paddingHorizontal: space.gutter, paddingVertical: 2 },
});
