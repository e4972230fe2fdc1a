import type { DatedPlayer } from "@paddlerack/core/groups/member";
import type { ReactNode } from "react";
import { Button, Card } from "@/components/ui";
import { space } from "@/constants/theme";
import { formatDate } from "@/lib/dates";
import { toast } from "@/lib/toast";
import { useAllowBackMutation } from "@/slices/groupEndpoints";
import { PlayerRow } from "./PlayerRow";

export function RemovedPlayers({
  groupId,
  removed,
}: {
  groupId: string;
  removed: DatedPlayer[];
}): ReactNode {
  const [allowBack] = useAllowBackMutation();

  async function allow({ userId, displayName }: DatedPlayer): Promise<void> {
    if ((await allowBack({ groupId, userId })).error) return;
    toast.success(`${displayName} can join again`, { detail: "Send them the invite link." });
  }

  if (removed.length === 0) return null;
  return (
    <Card title="Removed" style={{ marginTop: space.gutter }}>
      {removed.map((player) => (
        <PlayerRow
          key={player.userId}
          player={player}
          subtitle={formatDate(player.at)}
          trailing={
            <Button
              small
              variant="tonal"
              label="Allow back"
              aria-label={`Allow back ${player.displayName}`}
              onPress={() => allow(player)}
            />
          }
        />
      ))}
    </Card>
  );
}
