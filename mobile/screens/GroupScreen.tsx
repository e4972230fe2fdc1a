import type { Group } from "@paddlerack/core/groups/group";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GroupChat } from "@/components/chat/GroupChat";
import { HiddenByKeyboard } from "@/components/chat/keyboard";
import { GroupEvents } from "@/components/events/GroupEvents";
import { NextGame } from "@/components/events/NextGame";
import { GroupGate } from "@/components/groups/GroupGate";
import { GroupHeader } from "@/components/groups/GroupHeader";
import { GroupMembers } from "@/components/groups/GroupMembers";
import { InviteSheet } from "@/components/groups/InviteSheet";
import { GroupLeagues } from "@/components/leagues/GroupLeagues";
import { Screen, Segmented } from "@/components/ui";
import { useGroupLeaguesQuery } from "@/slices/leagueEndpoints";

export function GroupScreen(): ReactNode {
  return <GroupGate>{(group) => <GroupTabs group={group} />}</GroupGate>;
}

function GroupTabs({ group }: { group: Group }): ReactNode {
  const params = useLocalSearchParams<{ tab?: string; invite?: string }>();
  const hasLeagues = Boolean(useGroupLeaguesQuery(group.id).currentData?.items.length);
  const tabs = [
    { value: "chat", label: "Chat", badge: group.unreadCount },
    { value: "events", label: "Events" },
    { value: "members", label: "Members", badge: group.requestCount },
    ...(hasLeagues || params.tab === "leagues" ? [{ value: "leagues", label: "Leagues" }] : []),
  ];
  const tab = tabs.find(({ value }) => value === params.tab)?.value ?? "chat";

  return (
    <Screen
      header={
        <GroupHeader
          group={group}
          collapsed={tab === "chat"}
          onInvite={() => router.setParams({ invite: "1" })}
        >
          <Segmented
            onGradient
            options={tabs}
            value={tab}
            onChange={(next) => router.setParams({ tab: next })}
          />
        </GroupHeader>
      }
    >
      {tab === "chat" && (
        <>
          <HiddenByKeyboard>
            <NextGame groupId={group.id} />
          </HiddenByKeyboard>
          <GroupChat group={group} />
        </>
      )}
      {tab === "events" && <GroupEvents groupId={group.id} />}
      {tab === "members" && <GroupMembers group={group} />}
      {tab === "leagues" && <GroupLeagues group={group} />}
      <InviteSheet
        group={group}
        open={group.can.administer && params.invite === "1"}
        onClose={() => router.setParams({ invite: undefined })}
      />
    </Screen>
  );
}
