import type { NewGroup } from "@paddlerack/core/groups/group";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { BlankState, Pill, QueryState, Skeleton } from "@/components/ui";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { useMyGroupsQuery } from "@/slices/groupEndpoints";
import { CodeEntry } from "./CodeEntry";
import { GroupCoverCard } from "./GroupCoverCard";
import { MyGroupCard } from "./MyGroupCard";
import { PublicGroupCard } from "./PublicGroupCard";

export function MyGroupList({ onCreate }: { onCreate: () => void }): ReactNode {
  const query = useMyGroupsQuery(undefined);
  const unsent = useQueuedWrites(({ method, url }) => method === "POST" && url === "/groups");
  return (
    <>
      <CodeEntry />
      {unsent.map(({ id, body, failure }) => (
        <GroupCoverCard
          key={id}
          group={{ name: (body as NewGroup).name, photoUrl: null }}
          facts={
            failure ? (
              <Pill tone="danger" label="Not saved" />
            ) : (
              <Pill tone="warning" label="Pending sync" />
            )
          }
          onPress={() => router.push("/sync")}
        />
      ))}
      <QueryState query={query} skeleton={<Skeleton count={2} height={190} />}>
        {({ items, requests }) => (
          <>
            {items.map((group) => (
              <MyGroupCard key={group.id} group={group} />
            ))}
            {requests.map((group) => (
              <PublicGroupCard key={group.id} group={group} />
            ))}
            {items.length + requests.length + unsent.length === 0 && (
              <BlankState
                icon="people-outline"
                title="No groups yet"
                message="Enter an invite code above, or start a group and bring everyone in with one link."
                action={{ label: "Start a group", onPress: onCreate }}
              />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}
