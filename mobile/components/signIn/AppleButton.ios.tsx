import type { AppleProof } from "@paddlerack/core/accounts/session";
import * as Apple from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import type { ReactNode } from "react";
import { TOUCH_TARGET } from "@/constants/theme";
import { attemptSignIn } from "@/hooks/useSignIn";
import { useTheme } from "@/hooks/useTheme";
import { newClientId } from "@/lib/clientId";
import { useServerConfigQuery } from "@/slices/configEndpoints";

async function askApple(): Promise<AppleProof | undefined> {
  const nonce = newClientId();
  const credential = await Apple.signInAsync({
    requestedScopes: [
      Apple.AppleAuthenticationScope.FULL_NAME,
      Apple.AppleAuthenticationScope.EMAIL,
    ],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  }).catch((error: { code?: string }) => {
    if (error.code !== "ERR_REQUEST_CANCELED") throw error;
  });
  if (!credential?.identityToken) return undefined;
  const { givenName, familyName } = credential.fullName ?? {};
  const fullName = [givenName, familyName].filter(Boolean).join(" ");
  return { identityToken: credential.identityToken, nonce, fullName };
}

/** Shows once the server is set up for Apple. */
export function AppleButton(): ReactNode {
  const { dark } = useTheme();
  const { data: config } = useServerConfigQuery(undefined);
  if (!config?.appleSignIn) return null;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle[dark ? "WHITE" : "BLACK"]}
      cornerRadius={TOUCH_TARGET / 2}
      style={{ height: TOUCH_TARGET }}
      onPress={() => void attemptSignIn(askApple)}
    />
  );
}
