import type { PublicGroup } from "@paddlerack/core/groups/group";
import { memberCountLabel } from "@paddlerack/core/groups/wording";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, Pill, Text } from "@/components/ui";
import { useWithGroupSlot } from "@/hooks/useGroupSlot";
import { useMe } from "@/hooks/useMe";
import { toast } from "@/lib/toast";
import { useAskToJoinMutation, useEndRequestMutation } from "@/slices/groupEndpoints";
import { GroupCoverCard } from "./GroupCoverCard";

export function PublicGroupCard({
  group,
}: {
  group: PublicGroup & { distanceKm?: number };
}): ReactNode {
  const { id: groupId, standing, distanceKm } = group;
  const userId = useMe()?.id ?? "";
  const withSlot = useWithGroupSlot();
  const [askToJoin, asking] = useAskToJoinMutation();
  const [endRequest, withdrawing] = useEndRequestMutation();
  const distance = distanceKm !== undefined && `${Math.max(1, Math.round(distanceKm))} km away`;
  const whereabouts = [group.areaName, distance].filter(Boolean).join(" · ");

  async function ask(): Promise<void> {
    if (await withSlot(() => askToJoin(groupId))) {
      toast.success("Request sent", { detail: "We'll tell you when an admin answers." });
    }
  }

  return (
    <GroupCoverCard
      group={group}
      facts={
        <>
          {standing === "requested" && <Pill tone="warning" icon="time" label="Requested" />}
          <Pill icon="earth" label={memberCountLabel(group.memberCount)} />
        </>
      }
    >
      {whereabouts ? (
        <Text variant="label" tone="secondary">
          {whereabouts}
        </Text>
      ) : null}
      {group.description ? <Text tone="secondary">{group.description}</Text> : null}
      {standing === "none" && <Button label="Ask to join" busy={asking.isLoading} onPress={ask} />}
      {standing === "requested" && (
        <Button
          variant="tonal"
          label="Withdraw request"
          busy={withdrawing.isLoading}
          onPress={() => endRequest({ groupId, userId })}
        />
      )}
      {standing === "active" && (
        <Button
          variant="tonal"
          label="Open group"
          onPress={() => router.push(`/groups/${groupId}`)}
        />
      )}
      {standing === "removed" && (
        <Text variant="label" tone="danger">
          You were removed from this group. An admin can allow you back.
        </Text>
      )}
    </GroupCoverCard>
  );
}
