import { router } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import type { QueuedWrite } from "@/slices/queuedWrites";

export function UnsyncedChanges({ writes }: { writes: QueuedWrite[] }): ReactNode {
  return writes.map(({ id, label, failure }) => (
    <Notice
      key={id}
      tone={failure ? "danger" : "warning"}
      message={`${failure ? "Not saved" : "Pending sync"} · ${label}`}
      action={{ label: "View", onPress: () => router.push("/sync") }}
    />
  ));
}
