import { createHash } from "node:crypto";
import { displayNameSchema } from "@paddlerack/core/accounts/profile";
import { emailSchema, type AppleProof } from "@paddlerack/core/accounts/session";
import { NEW_PLAYER_NAME } from "@paddlerack/core/accounts/user";
import { SECOND } from "@paddlerack/core/durations";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import * as z from "zod";
import { perContext, type Context } from "../platform/context";
import { Refusal } from "../platform/refusal";
import { digest } from "../platform/secrets";
import type { Unit } from "../platform/transaction";
import { insertUser, insertUserIfEmailFree } from "./users";

const ISSUER = "https://appleid.apple.com";

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.optional().catch(undefined),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});
export type AppleClaims = z.infer<typeof claimsSchema>;

const appleKeys = perContext(({ settings }) =>
  createRemoteJWKSet(new URL(settings.APPLE_KEYS_URL)),
);

/** jose reports a key server's bad answer with its base class, and a network fault with none. */
function isTokenAtFault(error: unknown): boolean {
  const keyServerFaults = [errors.JOSEError, errors.JWKSTimeout, errors.JWKSInvalid];
  return (
    error instanceof errors.JOSEError && keyServerFaults.every(({ code }) => code !== error.code)
  );
}

export async function verifyAppleToken(context: Context, proof: AppleProof): Promise<AppleClaims> {
  const audience = context.settings.APPLE_CLIENT_IDS;
  if (audience.length === 0) throw new Refusal("apple_unavailable");
  const { payload } = await jwtVerify(proof.identityToken, appleKeys(context), {
    algorithms: ["RS256"],
    issuer: ISSUER,
    audience,
    currentDate: new Date(context.clock.now()),
  }).catch((err: unknown) => {
    if (isTokenAtFault(err)) throw new Refusal("sign_in_failed");
    context.log.error({ err }, "Apple's keys couldn't be fetched");
    throw new Refusal("unavailable", "Apple can't be reached right now. Try again shortly.");
  });
  const claims = claimsSchema.safeParse(payload).data;
  const nonce = createHash("sha256").update(proof.nonce).digest("hex");
  if (claims?.nonce !== nonce) throw new Refusal("sign_in_failed");
  return claims;
}

/** Finds or makes the account, and uses the token up. Returns the user's id. */
export async function admitAppleUser(
  unit: Unit,
  claims: AppleClaims,
  fullName: string | undefined,
): Promise<string> {
  const known = await unit.db
    .selectFrom("credentials")
    .select("userId")
    .where("appleSubject", "=", claims.sub)
    .executeTakeFirst();
  const userId = known?.userId ?? (await createAppleAccount(unit, claims, fullName));
  const expiresAt = Math.ceil(claims.exp * SECOND);
  await unit.db
    .insertInto("oneTimeCodes")
    .values({ codeHash: digest(claims.nonce), purpose: "apple-nonce", userId, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("userId")
    .executeTakeFirstOrThrow(() => new Refusal("sign_in_failed"));
  return userId;
}

async function createAppleAccount(
  unit: Unit,
  claims: AppleClaims,
  fullName: string | undefined,
): Promise<string> {
  const displayName = displayNameSchema.safeParse(fullName).data ?? NEW_PLAYER_NAME;
  const email = claims.email_verified ? claims.email : undefined;
  // Anyone can sign up with any email, so an account that has this one is never joined to Apple's.
  const { id } =
    (await insertUserIfEmailFree(unit, { displayName, email })) ??
    (await insertUser(unit, { displayName }));
  await unit.db
    .insertInto("credentials")
    .values({ userId: id, appleSubject: claims.sub })
    .onConflict((conflict) => conflict.doNothing())
    .returning("userId")
    .executeTakeFirstOrThrow(() => new Refusal("sign_in_failed"));
  return id;
}
