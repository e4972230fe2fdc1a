import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui";
import { space } from "@/constants/theme";
import { useSignIn } from "@/hooks/useSignIn";
import { AppleButton } from "./AppleButton";

/** Every way in, each one tap from its form. */
export function SignInButtons({
  createLabel = "Create account",
}: {
  createLabel?: string;
}): ReactNode {
  const { signIn, busy } = useSignIn();
  return (
    <View style={styles.buttons}>
      <Button
        label={busy ? "Signing in…" : createLabel}
        busy={busy}
        onPress={() => signIn("create")}
      />
      <Button label="Sign in" variant="tonal" disabled={busy} onPress={() => signIn("sign-in")} />
      <AppleButton />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { alignSelf: "stretch", gap: space.sm } });
