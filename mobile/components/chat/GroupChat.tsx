import { isSystemLine, type ChatMessage } from "@paddlerack/core/chat/message";
import type { Group } from "@paddlerack/core/groups/group";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { BlankState } from "@/components/ui";
import { useBlockedIds } from "@/hooks/useBlockedIds";
import { useConversation } from "@/hooks/useConversation";
import { useMe } from "@/hooks/useMe";
import { useServerEvent } from "@/hooks/useServerEvent";
import { themedStyles } from "@/hooks/useTheme";
import { THE_WHOLE_GROUP } from "@/lib/chat/draft";
import { namesFrom, previewOf } from "@/lib/chat/wording";
import { useObservable } from "@/lib/observable";
import { useMembersQuery } from "@/slices/groupEndpoints";
import { ActivityLine } from "./ActivityLine";
import { ChatBody } from "./ChatBody";
import { ChatContext, type Chat, type OpenMessage } from "./ChatContext";
import { Composer, type ComposerHandle } from "./Composer";
import { HiddenByKeyboard, KeyboardSpacer } from "./keyboard";
import { MessageSheet } from "./MessageSheet";
import { PinnedStrip } from "./PinnedStrip";

/** Fills its parent, which must reach the foot of the screen: it makes room for the keyboard. */
export function GroupChat({ group }: { group: Group }): ReactNode {
  const me = useMe();
  return me ? <OpenChat key={group.chatChannelId} group={group} myId={me.id} /> : null;
}

function OpenChat({ group, myId }: { group: Group; myId: string }): ReactNode {
  const styles = useStyles();
  const { conversation, reading } = useConversation(myId, group);
  const view = useObservable(conversation.view);
  const directory = useObservable(conversation.people.directory);
  const blockedIds = useBlockedIds();
  const members = useMembersQuery(group.id).data?.items;
  const moderates = group.can.administer;
  const composer = useRef<ComposerHandle>(null);
  const [opened, setOpened] = useState<OpenMessage | null>(null);

  useEffect(() => conversation.people.learn(members ?? []), [conversation, members]);

  const chat = useMemo(
    (): Chat => ({
      conversation,
      myId,
      directory,
      nameOf: namesFrom(directory),
      open: setOpened,
      reply: (message) => composer.current?.reply(message),
    }),
    [conversation, myId, directory],
  );
  useServerEvent("chat.message", (message) => {
    const { channelId, userId } = message;
    if (!reading || channelId !== group.chatChannelId || userId === myId || blockedIds.has(userId))
      return;
    if (!isSystemLine(message))
      AccessibilityInfo.announceForAccessibility(
        `${chat.nameOf(userId)}: ${previewOf(message, chat.nameOf)}`,
      );
  });

  const mentionable = useMemo(
    () => [
      ...(members ?? []).filter(({ userId }) => userId !== myId),
      ...(moderates ? [THE_WHOLE_GROUP] : []),
    ],
    [members, moderates, myId],
  );

  if (view.phase === "closed") {
    return (
      <BlankState
        icon="lock-closed-outline"
        title="This chat is closed"
        message="You're no longer a member of this group."
      />
    );
  }
  const edit = (message: ChatMessage): void => composer.current?.edit(message);
  return (
    <ChatContext value={chat}>
      <View style={styles.frame}>
        <HiddenByKeyboard>
          <PinnedStrip pins={view.pins.filter(({ userId }) => !blockedIds.has(userId))} />
        </HiddenByKeyboard>
        <ChatBody view={view} group={group} blockedIds={blockedIds} reading={reading} />
        <ActivityLine behind={view.failure !== undefined} blockedIds={blockedIds} />
        <Composer
          ref={composer}
          groupId={group.id}
          channelId={group.chatChannelId}
          mentionable={mentionable}
        />
        <KeyboardSpacer />
      </View>
      <MessageSheet
        opened={opened}
        messages={view.messages}
        moderates={moderates}
        onEdit={edit}
        onClose={() => setOpened(null)}
      />
    </ChatContext>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.card },
}));
