import type { User } from "@paddlerack/core/accounts/user";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProfileFields, useProfileForm } from "@/components/profile/ProfileFields";
import { Button, Screen, StackHeader } from "@/components/ui";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useProfile } from "@/hooks/useProfile";
import { goBack } from "@/lib/goBack";
import { toast } from "@/lib/toast";
import { saveProfile } from "@/services/account";

export function EditProfileScreen(): ReactNode {
  const { profile } = useProfile();
  return profile && <EditProfileForm profile={profile} />;
}

function EditProfileForm({ profile }: { profile: User }): ReactNode {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const form = useProfileForm(profile);
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const submit = form.handleSubmit(async (values) => {
    const { status } = await saveProfile(values);
    if (status === "refused") return;
    if (status === "saved") toast.success("Profile saved");
    allowLeave();
    goBack("/profile");
  });

  return (
    <Screen scroll header={<StackHeader title="Edit profile" fallback="/profile" />}>
      <ProfileFields form={form} focus={focus} onSubmit={() => void submit()} />
      <Button label="Save" busy={form.formState.isSubmitting} onPress={() => void submit()} />
    </Screen>
  );
}
