import type { TeamForm } from "@paddlerack/core/leagues/forms";
import type { League } from "@paddlerack/core/leagues/league";
import type { ReactNode } from "react";
import { LeagueGate } from "@/components/leagues/LeagueGate";
import { TeamPicker } from "@/components/leagues/TeamPicker";
import { TeamRow } from "@/components/leagues/TeamRow";
import { UnsyncedChanges } from "@/components/leagues/UnsyncedChanges";
import { Card, Screen, StackHeader } from "@/components/ui";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { newClientId } from "@/lib/clientId";
import { changeLeague } from "@/services/leagueWrites";

export function ParticipantsScreen(): ReactNode {
  return <LeagueGate>{(league) => <Participants league={league} />}</LeagueGate>;
}

function Participants({ league }: { league: League }): ReactNode {
  const path = `/leagues/${league.id}`;
  const unsynced = useQueuedWrites(({ url }) => url.startsWith(`${path}/teams`));
  const joining = unsynced.flatMap(({ method, body, failure }) =>
    method === "POST" && !failure ? [body as TeamForm] : [],
  );
  return (
    <Screen
      scroll
      header={<StackHeader title="Participants" subtitle={league.name} fallback={path} />}
    >
      <UnsyncedChanges writes={unsynced} />
      <Card>
        {league.teams.map(({ id, name }) => (
          <TeamRow
            key={id}
            name={name}
            onRemove={() =>
              changeLeague(league, {
                label: `Remove ${name}`,
                method: "DELETE",
                path: `/teams/${id}`,
              })
            }
          />
        ))}
      </Card>
      <Card title="Add participants">
        <TeamPicker
          groupId={league.groupId}
          format={league.format}
          teams={[...league.teams, ...joining]}
          onPick={(team) =>
            changeLeague(league, {
              label: "New participant",
              method: "POST",
              path: "/teams",
              body: { ...team, clientId: newClientId() },
            })
          }
        />
      </Card>
    </Screen>
  );
}
