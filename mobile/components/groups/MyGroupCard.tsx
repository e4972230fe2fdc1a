import type { Group } from "@paddlerack/core/groups/group";
import { memberCountLabel } from "@paddlerack/core/groups/wording";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { LastMessageLine } from "@/components/chat/LastMessageLine";
import { Pill } from "@/components/ui";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { GroupCoverCard } from "./GroupCoverCard";
import { RolePill } from "./RolePill";

export function MyGroupCard({ group }: { group: Group }): ReactNode {
  const path = `/groups/${group.id}`;
  const isEdited = useQueuedWrites((write) => write.url === path && !write.failure).length > 0;
  return (
    <GroupCoverCard
      group={group}
      onPress={() => router.push(path)}
      facts={
        <>
          {isEdited && <Pill tone="warning" label="Pending sync" />}
          {group.requestCount ? (
            <Pill tone="danger" icon="hand-left" label={`${group.requestCount} asking`} />
          ) : (
            <RolePill role={group.role} isOwner={group.can.own} />
          )}
          <Pill
            icon={group.visibility === "private" ? "lock-closed" : "earth"}
            label={memberCountLabel(group.memberCount)}
          />
        </>
      }
    >
      <LastMessageLine group={group} />
    </GroupCoverCard>
  );
}
