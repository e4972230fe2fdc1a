import type { AppleProof, CodeProof, SignedIn } from "@paddlerack/core/accounts/session";
import type { Context } from "../platform/context";
import { Refusal } from "../platform/refusal";
import { digest } from "../platform/secrets";
import { transact, type Unit } from "../platform/transaction";
import { admitAppleUser, verifyAppleToken } from "./apple";
import { claimCode, findCode } from "./codes";
import { issueSession } from "./sessions";
import { lockUser, presentUser } from "./users";

async function openSession(unit: Unit, userId: string): Promise<SignedIn> {
  const user = presentUser(await lockUser(unit, userId));
  return { token: await issueSession(unit, userId), user };
}

export async function signInWithCode(context: Context, proof: CodeProof): Promise<SignedIn> {
  const found = await findCode(context, "sign-in", proof.code);
  // PKCE's S256 is this same digest.
  if (found?.challenge !== digest(proof.codeVerifier)) throw new Refusal("sign_in_failed");
  return transact(context, async (unit) => {
    const signedIn = await openSession(unit, found.userId);
    if (!(await claimCode(unit, found))) throw new Refusal("sign_in_failed");
    return signedIn;
  });
}

export async function signInWithApple(context: Context, proof: AppleProof): Promise<SignedIn> {
  const claims = await verifyAppleToken(context, proof);
  return transact(context, async (unit) =>
    openSession(unit, await admitAppleUser(unit, claims, proof.fullName)),
  );
}
