import type { Group } from "@paddlerack/core/groups/group";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { BlankState, Button, Card, ListRow, Pill, QueryState, Screen } from "@/components/ui";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { useStartLeague } from "@/hooks/useStartLeague";
import { seasonText } from "@/lib/leagueText";
import { useGroupLeaguesQuery } from "@/slices/leagueEndpoints";
import { UnsyncedChanges } from "./UnsyncedChanges";

export function GroupLeagues({ group }: { group: Group }): ReactNode {
  const query = useGroupLeaguesQuery(group.id);
  const start = { label: "Start a league", onPress: useStartLeague(group.id) };
  const unsynced = useQueuedWrites(
    ({ mendRoute }) => mendRoute === `/leagues/new?groupId=${group.id}`,
  );
  return (
    <Screen scroll onRefresh={query.refetch}>
      <UnsyncedChanges writes={unsynced} />
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <BlankState icon="trophy-outline" title="No leagues yet" action={start} />
          ) : (
            <>
              {items.map((league) => (
                <Card key={league.id}>
                  <ListRow
                    icon="trophy-outline"
                    title={league.name}
                    subtitle={seasonText(league)}
                    trailing={league.status === "finished" ? <Pill label="Finished" /> : undefined}
                    onPress={() => router.push(`/leagues/${league.id}`)}
                  />
                </Card>
              ))}
              <Button variant="tonal" icon="add" {...start} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
