import type { League } from "@paddlerack/core/leagues/league";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { LeagueGate } from "@/components/leagues/LeagueGate";
import { MatchList } from "@/components/leagues/MatchList";
import { StandingsTable } from "@/components/leagues/StandingsTable";
import { UnsyncedChanges } from "@/components/leagues/UnsyncedChanges";
import { Button, IconButton, Notice, Screen, StackHeader } from "@/components/ui";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { seasonText } from "@/lib/leagueText";
import { openLeagueMenu } from "@/services/leagueWrites";

export function LeagueScreen(): ReactNode {
  return <LeagueGate>{(league) => <LeagueDetail league={league} />}</LeagueGate>;
}

function LeagueDetail({ league }: { league: League }): ReactNode {
  const unsynced = useQueuedWrites(({ url }) => url.startsWith(`/leagues/${league.id}`));
  return (
    <Screen
      scroll
      header={
        <StackHeader
          title={league.name}
          subtitle={seasonText(league)}
          fallback={`/groups/${league.groupId}?tab=leagues`}
          actions={
            league.can.administer && (
              <IconButton
                variant="glass"
                icon="ellipsis-horizontal"
                label="League options"
                onPress={() => openLeagueMenu(league)}
              />
            )
          }
        />
      }
      footer={
        league.can.changeResults && (
          <Button
            icon="add"
            label="Add match"
            onPress={() => router.push(`/leagues/${league.id}/match`)}
          />
        )
      }
    >
      {league.status === "finished" && (
        <Notice icon="flag" message="This league is finished. These standings are final." />
      )}
      <UnsyncedChanges writes={unsynced} />
      <StandingsTable league={league} />
      <MatchList league={league} />
    </Screen>
  );
}
