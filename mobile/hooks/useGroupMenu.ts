import type { Group } from "@paddlerack/core/groups/group";
import { memberCountLabel } from "@paddlerack/core/groups/wording";
import { router } from "expo-router";
import { useLeaveGroup } from "@/hooks/useLeaveGroup";
import { useStartLeague } from "@/hooks/useStartLeague";
import { choose, confirm, type Choice } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import { useDeleteGroupMutation } from "@/slices/groupEndpoints";

const INVITE: Choice = { value: "invite", label: "Invite players", icon: "person-add-outline" };
const EDIT: Choice = { value: "edit", label: "Edit group", icon: "create-outline" };
const LEAGUE: Choice = { value: "league", label: "Start a league", icon: "trophy-outline" };
const LEAVE: Choice = {
  value: "leave",
  label: "Leave group",
  icon: "exit-outline",
  destructive: true,
};
const DELETE: Choice = {
  value: "delete",
  label: "Delete group",
  icon: "trash-outline",
  destructive: true,
};

export function useGroupMenu(group: Group, onInvite: () => void): () => Promise<void> {
  const leaveGroup = useLeaveGroup();
  const startLeague = useStartLeague(group.id);
  const [deleteGroup] = useDeleteGroupMutation();

  async function confirmAndDelete(): Promise<boolean> {
    const agreed = await confirm({
      title: `Delete ${group.name}?`,
      message: `Its chat and leagues are erased for its ${memberCountLabel(group.memberCount)}. This can't be undone.`,
      confirmLabel: "Delete group",
      destructive: true,
    });
    if (!agreed || (await deleteGroup({ groupId: group.id })).error) return false;
    toast.success("Group deleted");
    return true;
  }

  return async () => {
    const choice = await choose({
      title: group.name,
      message: group.description,
      choices: [
        ...(group.can.administer ? [INVITE, EDIT] : []),
        LEAGUE,
        LEAVE,
        ...(group.can.own ? [DELETE] : []),
      ],
    });
    if (choice === INVITE.value) onInvite();
    if (choice === EDIT.value) router.push(`/groups/${group.id}/edit`);
    if (choice === LEAGUE.value) await startLeague();
    const isOut =
      (choice === LEAVE.value && (await leaveGroup(group))) ||
      (choice === DELETE.value && (await confirmAndDelete()));
    if (isOut) router.dismissTo("/groups");
  };
}
