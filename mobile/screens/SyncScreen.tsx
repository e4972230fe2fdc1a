import type { ReactNode } from "react";
import { QueuedWriteCard } from "@/components/sync/QueuedWriteCard";
import { BlankState, Screen, StackHeader, Text } from "@/components/ui";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { goBack } from "@/lib/goBack";

export function SyncScreen(): ReactNode {
  const writes = useQueuedWrites();
  return (
    <Screen scroll header={<StackHeader title="Your changes" />}>
      {writes.length === 0 ? (
        <BlankState
          icon="cloud-done-outline"
          title="All synced"
          message="The server has every change that you've made."
          action={{ label: "Done", onPress: () => goBack() }}
        />
      ) : (
        <Text tone="secondary">
          These are only on this device so far. They are sent in this order whenever the server can
          be reached.
        </Text>
      )}
      {writes.map((write) => (
        <QueuedWriteCard key={write.id} write={write} />
      ))}
    </Screen>
  );
}
