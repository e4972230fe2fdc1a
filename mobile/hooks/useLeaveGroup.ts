import type { Group } from "@paddlerack/core/groups/group";
import { useMe } from "@/hooks/useMe";
import { failureOf } from "@/lib/failure";
import { choose, confirm } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import { groupEndpoints, useEndMembershipMutation } from "@/slices/groupEndpoints";

/** Asks what needs asking, then leaves. Resolves to whether the user has left. */
export function useLeaveGroup(): (group: Group) => Promise<boolean> {
  const userId = useMe()?.id ?? "";
  const [endMembership] = useEndMembershipMutation();
  const [fetchMembers] = groupEndpoints.useLazyMembersQuery();

  async function chooseSuccessor(group: Group): Promise<string | null> {
    const { data, error } = await fetchMembers(group.id);
    if (!data) {
      toast.error(failureOf(error).message);
      return null;
    }
    return choose({
      title: "Who takes over?",
      message: `${group.name} needs a new owner before you leave.`,
      choices: data.items
        .filter((member) => !member.isOwner)
        .map(({ userId: value, displayName: label, role }) => ({
          value,
          label,
          detail: role === "admin" ? "Admin" : undefined,
        })),
    });
  }

  return async (group) => {
    const isLast = group.memberCount === 1;
    const successorId = group.can.own && !isLast ? await chooseSuccessor(group) : undefined;
    if (successorId === null) return false;
    const agreed = await confirm({
      title: `Leave ${group.name}?`,
      message: isLast
        ? "You're its only member, so the group and its chat will be deleted."
        : "You'll lose its chat, and your spots in its upcoming games.",
      confirmLabel: isLast ? "Leave and delete" : "Leave group",
      destructive: true,
    });
    if (!agreed) return false;
    const { error } = await endMembership({ groupId: group.id, userId, successorId });
    if (!error) toast.success(`You left ${group.name}`);
    return !error;
  };
}
