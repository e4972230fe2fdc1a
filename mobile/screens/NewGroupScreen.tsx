import type { Group, GroupChanges, NewGroup } from "@paddlerack/core/groups/group";
import { roundToArea } from "@paddlerack/core/groups/homeArea";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { GroupForm } from "@/components/groups/GroupForm";
import { useWithGroupSlot } from "@/hooks/useGroupSlot";
import { useWriteToMend } from "@/hooks/useQueuedWrites";
import { newClientId } from "@/lib/clientId";
import { goBack } from "@/lib/goBack";
import { submitWrite } from "@/services/writeQueue";
import { groupReceived } from "@/slices/groupEndpoints";
import { useAppDispatch } from "@/store/hooks";

export function NewGroupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const withSlot = useWithGroupSlot();
  const refused = useWriteToMend();
  const [clientId] = useState(newClientId);

  async function save(values: NewGroup): Promise<(() => void) | undefined> {
    const outcome = await withSlot(async () => {
      const data = await submitWrite<Group>(
        {
          label: `New group: ${values.name}`,
          method: "POST",
          url: "/groups",
          body: { ...values, ...roundToArea(values), clientId },
          tags: ["MyGroups", "NearbyGroups"],
          mendRoute: "/groups/new",
        },
        { quiet: ["group_limit"], replaces: refused?.id },
      );
      return data.status === "refused" ? { error: data.failure } : { data };
    });
    if (outcome?.status !== "saved") return outcome && (() => goBack("/groups"));
    dispatch(groupReceived(outcome.data));
    return () => router.replace(`/groups/${outcome.data.id}?tab=members&invite=1`);
  }

  return <GroupForm unsaved={refused?.body as GroupChanges | undefined} onSave={save} />;
}
