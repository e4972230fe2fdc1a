import {
  LOGIN_PATH,
  WEB_RETURN_PATH,
  type CodeProof,
  type LoginMode,
} from "@paddlerack/core/accounts/session";
import { sha256 } from "js-sha256";
import { newClientId } from "@/lib/clientId";

const VERIFIER_KEY = "paddlerack.verifier";

// Read before the router starts, which rewrites the address.
let returnedCode =
  location.pathname === WEB_RETURN_PATH ? new URLSearchParams(location.search).get("code") : null;

/** Browsers withhold their own SHA-256 from plain-http pages, such as a server on the LAN. */
function challengeOf(verifier: string): string {
  const base64 = btoa(String.fromCharCode(...sha256.array(verifier)));
  return base64.replaceAll("+", "-").replaceAll("/", "_").replace("=", "");
}

/** Leaves for the login page in this same tab: pop-ups fail in messengers' built-in browsers. */
export async function openHostedLogin(mode: LoginMode): Promise<CodeProof | undefined> {
  // Kept until it is used, so that a login page left open in another tab still works.
  const verifier = localStorage.getItem(VERIFIER_KEY) ?? newClientId() + newClientId();
  localStorage.setItem(VERIFIER_KEY, verifier);
  const query = new URLSearchParams({
    mode,
    redirect_uri: WEB_RETURN_PATH,
    code_challenge: challengeOf(verifier),
    code_challenge_method: "S256",
  });
  location.assign(`${LOGIN_PATH}?${query}`);
  return undefined;
}

/** What the login page sent this page back with, once. Stray: this browser didn't ask for it. */
export function takeReturnedLogin(): CodeProof | "stray" | undefined {
  const code = returnedCode;
  returnedCode = null;
  if (!code) return undefined;
  const codeVerifier = localStorage.getItem(VERIFIER_KEY);
  localStorage.removeItem(VERIFIER_KEY);
  return codeVerifier ? { code, codeVerifier } : "stray";
}
