import type { LoginMode, SignInProof } from "@paddlerack/core/accounts/session";
import { observable, useObservable } from "@/lib/observable";
import { toast } from "@/lib/toast";
import { signInWith } from "@/services/account";
import { openHostedLogin, takeReturnedLogin } from "@/services/hostedLogin";

const UNFINISHED = "That sign-in didn't finish. Please try again.";

// Shared, because on Android the login page's redirect opens a second sign-in screen.
const signingIn = observable(false);

/** Runs one way of signing in. `prove` gives nothing when the user backs out. */
export async function attemptSignIn(prove: () => Promise<SignInProof | undefined>): Promise<void> {
  if (signingIn.get()) return;
  signingIn.set(true);
  try {
    const proof = await prove();
    if (proof) await signInWith(proof);
  } catch {
    toast.error(UNFINISHED);
  } finally {
    signingIn.set(false);
  }
}

/** Finishes a sign-in for which the browser left the app. */
export function resumeSignIn(): void {
  const returned = takeReturnedLogin();
  if (returned === "stray") toast.error(UNFINISHED);
  else if (returned) void attemptSignIn(async () => returned);
}

/** `signIn("create")` goes straight to the login page's form. The route gate does the rest. */
export function useSignIn(): { signIn: (mode: LoginMode) => void; busy: boolean } {
  return {
    signIn: (mode) => void attemptSignIn(() => openHostedLogin(mode)),
    busy: useObservable(signingIn),
  };
}
