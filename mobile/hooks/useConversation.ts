import type { Group } from "@paddlerack/core/groups/group";
import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Conversation } from "@/lib/chat/Conversation";
import { conversationFor } from "@/services/chat/conversations";

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** `reading` is false while another screen or app covers the chat. Key the caller by channel. */
export function useConversation(
  myId: string,
  group: Group,
): { conversation: Conversation; reading: boolean } {
  const [conversation] = useState(() => conversationFor(myId, group.chatChannelId));
  const inForeground = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== "background",
  );
  const reading = useIsFocused() && inForeground;

  useLayoutEffect(() => conversation.attach(), [conversation]);
  useLayoutEffect(() => {
    if (reading) void conversation.arrive();
  }, [conversation, reading]);

  return { conversation, reading };
}
