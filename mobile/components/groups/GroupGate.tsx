import type { Group } from "@paddlerack/core/groups/group";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BlankState, QueryState, Screen, StackHeader } from "@/components/ui";
import { useGroup } from "@/hooks/useGroup";

/** Shows the route's group for as long as the user is in it. */
export function GroupGate({ children }: { children: (group: Group) => ReactNode }): ReactNode {
  const query = useGroup(useLocalSearchParams<{ id: string }>().id);
  if (query.currentData) return children(query.currentData);
  return (
    <Screen header={<StackHeader title="Group" fallback="/groups" />}>
      <QueryState
        query={query}
        gone={
          <BlankState
            icon="lock-closed-outline"
            title="You're not in this group"
            message="Only members can open it. To join, ask an admin for the invite link."
            action={{ label: "My groups", onPress: () => router.dismissTo("/groups") }}
          />
        }
      >
        {children}
      </QueryState>
    </Screen>
  );
}
