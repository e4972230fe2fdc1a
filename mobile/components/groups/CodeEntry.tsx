import { readInviteCode } from "@paddlerack/core/groups/inviteCode";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { Button, Card, Field } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { failureOf } from "@/lib/failure";
import { haptics } from "@/lib/haptics";
import { useLazyInvitePreviewQuery } from "@/slices/groupEndpoints";

const NOT_A_CODE = "Invalid code. It has 8 letters and digits, like ABCD-2345.";

/** Takes a code, its link or a whole invitation, and opens what it leads to. */
export function CodeEntry({ replace }: { replace?: boolean }): ReactNode {
  const viewerId = useMe()?.id;
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<string>();
  const [fetchPreview, { isFetching }] = useLazyInvitePreviewQuery();

  function refuse(message: string): void {
    haptics.error();
    setProblem(message);
  }

  async function submit(): Promise<void> {
    const code = readInviteCode(text);
    if (!code) return refuse(NOT_A_CODE);
    const { data, error } = await fetchPreview({ code, viewerId });
    if (error) return refuse(failureOf(error).message);
    Keyboard.dismiss();
    setText("");
    router[replace ? "replace" : "push"](
      data?.groupId ? `/groups/${data.groupId}` : `/join/${code}`,
    );
  }

  return (
    <Card>
      <Field
        label="Invite code or link"
        placeholder="ABCD-2345"
        icon="ticket-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="join"
        value={text}
        error={problem}
        onChangeText={(typed) => {
          setText(typed);
          setProblem(undefined);
        }}
        onSubmitEditing={submit}
        trailing={
          <Button small label="Join" busy={isFetching} disabled={!text.trim()} onPress={submit} />
        }
      />
    </Card>
  );
}
