import { NEW_PLAYER_NAME, type User } from "@paddlerack/core/accounts/user";
import type { ReactNode } from "react";
import { ProfileFields, useProfileForm } from "@/components/profile/ProfileFields";
import { Button, HeaderFrame, Screen, Text } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { signOut } from "@/services/account";
import { useFinishSetupMutation } from "@/slices/accountEndpoints";
import { meReceived } from "@/slices/meEndpoints";
import { useAppDispatch } from "@/store/hooks";

export function SetupScreen(): ReactNode {
  const me = useMe();
  return me && <SetupForm me={me} />;
}

function SetupForm({ me }: { me: User }): ReactNode {
  const dispatch = useAppDispatch();
  const [finishSetup] = useFinishSetupMutation();
  const displayName = me.displayName === NEW_PLAYER_NAME ? "" : me.displayName;
  const form = useProfileForm({ ...me, displayName });
  const submit = form.handleSubmit(async (values) => {
    const { data } = await finishSetup(values);
    if (data) dispatch(meReceived(data));
  });

  return (
    <Screen
      scroll
      header={
        <HeaderFrame rounded>
          <Text variant="title" tone="onGradient" role="heading">
            Set up your profile
          </Text>
          <Text variant="meta" tone="onGradient">
            {me.email ? `You're signed in as ${me.email}.` : "You can change all of this later."}
          </Text>
        </HeaderFrame>
      }
    >
      <ProfileFields form={form} onSubmit={() => void submit()} />
      <Button label="Continue" busy={form.formState.isSubmitting} onPress={() => void submit()} />
      <Button label="Use another account" variant="plain" onPress={signOut} />
    </Screen>
  );
}
