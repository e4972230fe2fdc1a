import type { User } from "@paddlerack/core/accounts/user";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { SubscriptionRow } from "@/components/billing/SubscriptionRow";
import { ListRow } from "@/components/ui";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { confirm } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import { signOut } from "@/services/account";
import { endSession } from "@/services/session";
import { useDeleteAccountMutation } from "@/slices/accountEndpoints";
import { SettingsCard } from "./SettingsCard";

const DELETION_TERMS = [
  "Your profile, photo, RSVPs, memberships and favourites go for good.",
  "Groups you own pass to another member, and upcoming games that only you host are cancelled.",
  "Your messages, reviews and results stay, under “Deleted player”.",
].join(" ");

export function AccountSettings({ profile }: { profile: User }): ReactNode {
  const [deleteAccount, { isLoading: deleting }] = useDeleteAccountMutation();
  const hasUnsynced = useQueuedWrites().length > 0;

  async function askToSignOut(): Promise<void> {
    const sure = await confirm({
      title: "Sign out?",
      message: hasUnsynced
        ? "Some changes haven't synced yet. Signing out discards them."
        : "This device will stop getting your reminders and messages.",
      confirmLabel: "Sign out",
      destructive: hasUnsynced,
    });
    if (sure) signOut();
  }

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: "Delete your account?",
      message: DELETION_TERMS,
      confirmLabel: "Delete my account",
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (!sure || (await deleteAccount(undefined)).error) return;
    endSession();
    toast.success("Your account was deleted");
  }

  return (
    <SettingsCard title="Account">
      <SubscriptionRow isPro={profile.isPro} />
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        subtitle={profile.email ?? undefined}
        onPress={() => void askToSignOut()}
      />
      <ListRow
        destructive
        icon="trash-outline"
        title="Delete account"
        disabled={deleting}
        trailing={deleting ? <ActivityIndicator aria-label="Deleting" /> : undefined}
        onPress={() => void askToDelete()}
      />
    </SettingsCard>
  );
}
