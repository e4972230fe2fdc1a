import type { Group } from "@paddlerack/core/groups/group";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Conversation } from "@/lib/chat/Conversation";
import { conversationFor, groupBeingRead } from "@/services/chat/conversations";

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

  useEffect(() => {
    if (!reading) return;
    groupBeingRead.set(group.id);
    return () => {
      if (groupBeingRead.get() === group.id) groupBeingRead.set(null);
    };
  }, [group.id, reading]);

  return { conversation, reading };
}
