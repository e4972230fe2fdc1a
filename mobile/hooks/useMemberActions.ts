import type { Group } from "@paddlerack/core/groups/group";
import type { Member } from "@paddlerack/core/groups/member";
import { choose, confirm, type Choice } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import {
  useChangeRoleMutation,
  useEndMembershipMutation,
  useHandOverMutation,
  useRegenerateInviteMutation,
} from "@/slices/groupEndpoints";

const PROMOTE: Choice = {
  value: "admin",
  label: "Make admin",
  detail: "Admins invite, approve and remove players",
  icon: "shield-checkmark-outline",
};
const DEMOTE: Choice = { value: "member", label: "Remove as admin", icon: "shield-outline" };
const HAND_OVER: Choice = { value: "owner", label: "Make owner", icon: "key-outline" };
const REMOVE: Choice = {
  value: "remove",
  label: "Remove from group",
  icon: "person-remove-outline",
  destructive: true,
};

/** Opens the menu of what the viewer may do to one member. */
export function useMemberActions({ id: groupId, name }: Group): (member: Member) => Promise<void> {
  const [changeRole] = useChangeRoleMutation();
  const [handOver] = useHandOverMutation();
  const [endMembership] = useEndMembershipMutation();
  const [regenerateInvite] = useRegenerateInviteMutation();

  async function makeOwner({ userId, displayName }: Member): Promise<void> {
    const agreed = await confirm({
      title: `Hand ${name} to ${displayName}?`,
      message: "You'll stay an admin. Only the new owner can change roles or delete the group.",
      confirmLabel: "Make owner",
    });
    if (agreed && !(await handOver({ groupId, userId })).error) {
      toast.success(`${displayName} now owns the group`);
    }
  }

  async function remove({ userId, displayName }: Member): Promise<void> {
    const agreed = await confirm({
      title: `Remove ${displayName}?`,
      message:
        "They lose the chat and their spots in upcoming games, and can't return until an admin allows it.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (!agreed || (await endMembership({ groupId, userId })).error) return;
    const regenerate = await confirm({
      title: `${displayName} was removed`,
      message:
        "They could still pass on the invite link, or use it from another account. A new code stops that, for everybody who has the old link.",
      confirmLabel: "Regenerate code",
      cancelLabel: "Keep the code",
    });
    if (regenerate && !(await regenerateInvite({ groupId })).error) {
      toast.success("The old code no longer works");
    }
  }

  return async (member) => {
    const { userId, displayName, role, can } = member;
    const choice = await choose({
      title: displayName,
      choices: [
        ...(can.changeRole ? [role === "admin" ? DEMOTE : PROMOTE, HAND_OVER] : []),
        ...(can.remove ? [REMOVE] : []),
      ],
    });
    if (choice === "admin" || choice === "member")
      await changeRole({ groupId, userId, role: choice });
    if (choice === HAND_OVER.value) await makeOwner(member);
    if (choice === REMOVE.value) await remove(member);
  };
}
