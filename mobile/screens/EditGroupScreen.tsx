import type { Group, GroupChanges, NewGroup } from "@paddlerack/core/groups/group";
import { roundToArea } from "@paddlerack/core/groups/homeArea";
import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import { GroupForm } from "@/components/groups/GroupForm";
import { GroupGate } from "@/components/groups/GroupGate";
import { useWriteToMend } from "@/hooks/useQueuedWrites";
import { goBack } from "@/lib/goBack";
import { toast } from "@/lib/toast";
import { submitWrite } from "@/services/writeQueue";
import { groupReceived } from "@/slices/groupEndpoints";
import { useAppDispatch } from "@/store/hooks";

export function EditGroupScreen(): ReactNode {
  return (
    <GroupGate>
      {(group) =>
        group.can.administer ? <Editor group={group} /> : <Redirect href={`/groups/${group.id}`} />
      }
    </GroupGate>
  );
}

/** Only what was changed is sent, so that it can't undo another admin's edit. */
function changesTo(group: Group, values: NewGroup): GroupChanges {
  const { name, description, visibility, areaName, photo } = values;
  const area = roundToArea(values);
  return {
    photo,
    ...(name !== group.name && { name }),
    ...(description !== group.description && { description }),
    ...(visibility !== group.visibility && { visibility }),
    ...((area.lat !== group.lat || area.lng !== group.lng || areaName !== group.areaName) && {
      ...area,
      areaName,
    }),
  };
}

function Editor({ group }: { group: Group }): ReactNode {
  const dispatch = useAppDispatch();
  const refused = useWriteToMend();
  const [asOpened] = useState(group);
  const path = `/groups/${group.id}`;

  async function save(values: NewGroup): Promise<(() => void) | undefined> {
    const outcome = await submitWrite<Group>(
      {
        label: `Edit group: ${values.name}`,
        method: "PATCH",
        url: path,
        body: changesTo(asOpened, values),
        tags: ["MyGroups", "NearbyGroups"],
        mendRoute: `${path}/edit`,
      },
      { replaces: refused?.id },
    );
    if (outcome.status === "refused") return undefined;
    if (outcome.status === "saved") {
      dispatch(groupReceived(outcome.data));
      toast.success("Group saved");
    }
    return () => goBack(path);
  }

  return (
    <GroupForm group={asOpened} unsaved={refused?.body as GroupChanges | undefined} onSave={save} />
  );
}
