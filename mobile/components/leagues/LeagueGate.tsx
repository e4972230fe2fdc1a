import type { League } from "@paddlerack/core/leagues/league";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BlankState, QueryState, Screen, StackHeader } from "@/components/ui";
import { failureOf } from "@/lib/failure";
import { useLeagueQuery } from "@/slices/leagueEndpoints";

/** Shows the route's league for as long as the user may see it. */
export function LeagueGate({ children }: { children: (league: League) => ReactNode }): ReactNode {
  const query = useLeagueQuery(useLocalSearchParams<{ id: string }>().id);
  const isGone = query.error !== undefined && failureOf(query.error)?.code === "not_found";
  if (query.currentData && !isGone) return children(query.currentData);
  return (
    <Screen header={<StackHeader title="League" fallback="/groups" />}>
      <QueryState
        query={query}
        gone={
          <BlankState
            icon="trophy-outline"
            title="This league isn't here"
            message="It was deleted, or belongs to a group that you're not in."
            action={{ label: "My groups", onPress: () => router.dismissTo("/groups") }}
          />
        }
      >
        {children}
      </QueryState>
    </Screen>
  );
}
