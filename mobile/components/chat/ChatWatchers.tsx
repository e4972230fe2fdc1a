import { peopleIn, type ChatMessage } from "@paddlerack/core/chat/message";
import type { Group } from "@paddlerack/core/groups/group";
import { useEffect, useState, type ReactNode } from "react";
import { useBlockedIds } from "@/hooks/useBlockedIds";
import { useMe } from "@/hooks/useMe";
import { useRoom } from "@/hooks/useRoom";
import { useServerEvent } from "@/hooks/useServerEvent";
import { afterMessage, afterRead, afterUpdate, withNames } from "@/lib/chat/summary";
import { conversationFor } from "@/services/chat/conversations";
import { storedChannelIds } from "@/services/chat/storage";
import { refetchSummaries, reviseSummary } from "@/services/chat/summaries";
import { invalidateTags } from "@/slices/api";
import { useMyGroupsQuery } from "@/slices/groupEndpoints";
import { useAppDispatch } from "@/store/hooks";

/** Keeps every group's last message, unread count and saved messages current, on any screen. */
export function ChatWatchers(): ReactNode {
  const dispatch = useAppDispatch();
  const myId = useMe()?.id;
  const blockedIds = useBlockedIds();
  const groups = useMyGroupsQuery(undefined).data?.items;

  function summarise(message: ChatMessage, after: typeof afterMessage): void {
    if (!myId) return;
    const { people } = conversationFor(myId, message.channelId);
    const viewer = { userId: myId, blockedIds: [...blockedIds], directory: people.directory.get() };
    reviseSummary(message.channelId, (summary) => after(summary, message, viewer));
    void people.lookUp(peopleIn(message));
  }

  useServerEvent("chat.message", (message) => summarise(message, afterMessage));
  useServerEvent("chat.updated", (message) => summarise(message, afterUpdate));
  useServerEvent("chat.read", (state) =>
    reviseSummary(state.channelId, (summary) => afterRead(summary, state)),
  );
  useServerEvent("chat.blocks", () => dispatch(invalidateTags(["Blocks", "MyGroups"])));

  // A group left on another device. The list may be out of date, so the server's refusal decides.
  const myChannels = groups
    ?.map(({ chatChannelId }) => chatChannelId)
    .sort()
    .join();
  useEffect(() => {
    if (!myId || myChannels === undefined) return;
    for (const channelId of storedChannelIds()) {
      if (!myChannels.includes(channelId)) void conversationFor(myId, channelId).sync();
    }
  }, [myId, myChannels]);

  return (
    myId && groups?.map((group) => <ChannelWatcher key={group.id} myId={myId} group={group} />)
  );
}

function ChannelWatcher({ myId, group }: { myId: string; group: Group }): ReactNode {
  const channelId = group.chatChannelId;
  const [conversation] = useState(() => conversationFor(myId, channelId));

  useRoom(
    { channelId },
    {
      onJoined() {
        refetchSummaries();
        conversation.rejoined();
      },
      onClosed: () => conversation.close(),
    },
  );

  useEffect(() => conversation.keepUpWith(group.lastMessage), [conversation, group.lastMessage]);
  useEffect(
    () =>
      conversation.people.directory.subscribe((directory) =>
        reviseSummary(channelId, (summary) => withNames(summary, directory)),
      ),
    [conversation, channelId],
  );
  return null;
}
