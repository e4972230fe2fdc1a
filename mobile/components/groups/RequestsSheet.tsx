import type { DatedPlayer } from "@paddlerack/core/groups/member";
import type { ReactNode } from "react";
import { BlankState, IconButton, Sheet } from "@/components/ui";
import { formatRecent } from "@/lib/dates";
import { toast } from "@/lib/toast";
import { useApproveRequestMutation, useEndRequestMutation } from "@/slices/groupEndpoints";
import { PlayerRow } from "./PlayerRow";

interface Props {
  groupId: string;
  requests: DatedPlayer[];
  open: boolean;
  onClose: () => void;
}

export function RequestsSheet({ groupId, requests, open, onClose }: Props): ReactNode {
  return (
    <Sheet open={open} onClose={onClose} title="Join requests">
      {requests.length === 0 && <BlankState compact icon="checkmark-done" title="All answered" />}
      {requests.map((player) => (
        <RequestRow key={player.userId} groupId={groupId} player={player} />
      ))}
    </Sheet>
  );
}

function RequestRow({ groupId, player }: { groupId: string; player: DatedPlayer }): ReactNode {
  const { userId, displayName } = player;
  const [approveRequest, approval] = useApproveRequestMutation();
  const [endRequest, refusal] = useEndRequestMutation();
  const answered = [approval, refusal].some(({ isLoading, isSuccess }) => isLoading || isSuccess);

  async function approve(): Promise<void> {
    if (!(await approveRequest({ groupId, userId })).error) toast.success(`${displayName} is in`);
  }

  return (
    <PlayerRow
      player={player}
      subtitle={`Asked ${formatRecent(player.at)}`}
      trailing={
        <>
          <IconButton
            icon="close"
            variant="danger"
            label={`Decline ${displayName}`}
            busy={refusal.isLoading}
            disabled={answered}
            onPress={() => endRequest({ groupId, userId })}
          />
          <IconButton
            icon="checkmark"
            variant="success"
            label={`Approve ${displayName}`}
            busy={approval.isLoading}
            disabled={answered}
            onPress={approve}
          />
        </>
      }
    />
  );
}
