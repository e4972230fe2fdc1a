import {
  LOGIN_PATH,
  PHONE_RETURN_URL,
  type CodeProof,
  type LoginMode,
} from "@paddlerack/core/accounts/session";
import { COMMAND_NAME } from "@paddlerack/core/brand";
import { AuthRequest } from "expo-auth-session";
import { serverUrl } from "@/lib/serverUrl";

/** Shows the server's login page in the system's browser sheet. Nothing, if the user closes it. */
export async function openHostedLogin(mode: LoginMode): Promise<CodeProof | undefined> {
  const request = new AuthRequest({
    clientId: COMMAND_NAME,
    redirectUri: PHONE_RETURN_URL,
    extraParams: { mode },
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: serverUrl(LOGIN_PATH) },
    // The page keeps no cookie, and this spares iOS users a question about sharing one.
    { preferEphemeralSession: true },
  );
  if (result.type === "error") throw result.error;
  const code = result.type === "success" ? result.params.code : undefined;
  const { codeVerifier } = request;
  return code && codeVerifier ? { code, codeVerifier } : undefined;
}

/** For a browser, which comes back to a fresh page. On a phone `openHostedLogin` has the answer. */
export function takeReturnedLogin(): CodeProof | "stray" | undefined {
  return undefined;
}
