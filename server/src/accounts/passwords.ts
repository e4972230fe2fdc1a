import { hash, verify } from "@node-rs/argon2";
import { NEW_PLAYER_NAME } from "@paddlerack/core/accounts/user";
import { HOUR, MINUTE } from "@paddlerack/core/durations";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import type { Limit } from "../platform/limits";
import { Refusal } from "../platform/refusal";
import { transact, type Unit } from "../platform/transaction";
import { issueCode } from "./codes";
import { insertUserIfEmailFree, lockUser } from "./users";

// A whole clubhouse may share one address, so the tight limit is on one account from one address.
// That also keeps a stranger's few guesses from locking its owner out.
const SIGN_UPS: Limit = { name: "sign-ups", count: 300, perMs: HOUR };
const MISSES_BY_ADDRESS: Limit = { name: "misses by address", count: 300, perMs: 15 * MINUTE };
const MISSES_BY_BOTH: Limit = { name: "misses by both", count: 10, perMs: 15 * MINUTE };
const MISSES_BY_ACCOUNT: Limit = { name: "misses by account", count: 100, perMs: HOUR };

export interface PasswordAttempt {
  email: string;
  password: string;
  address: string;
  /** PKCE: the code is good only with the verifier of this challenge. */
  challenge: string;
}

/** Argon2id at 19 MiB and two passes: the library's defaults, which are OWASP's advice. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export async function savePasswordHash(
  { db }: Unit,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await db
    .insertInto("credentials")
    .values({ userId, passwordHash })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet({ passwordHash }))
    .execute();
}

function findPassword(
  db: Database,
  email: string,
): Promise<{ userId: string; passwordHash: string | null } | undefined> {
  return db
    .selectFrom("users")
    .innerJoin("credentials", "credentials.userId", "users.id")
    .select(["userId", "passwordHash"])
    .where("email", "=", email)
    .executeTakeFirst();
}

async function codeForRightPassword(
  context: Context,
  { email, password, address, challenge }: PasswordAttempt,
): Promise<string | undefined> {
  const stored = await findPassword(context.db, email);
  // With the hash in the key, a new password starts with a clean count.
  const account = `${email} ${stored?.passwordHash}`;
  const counts: [Limit, string][] = [
    [MISSES_BY_BOTH, `${account} ${address}`],
    [MISSES_BY_ADDRESS, address],
    [MISSES_BY_ACCOUNT, account],
  ];
  for (const [limit, who] of counts) await context.limits.spendShared(limit, who);
  if (!stored?.passwordHash || !(await verify(stored.passwordHash, password))) return undefined;
  for (const [limit, who] of counts) await context.limits.refund(limit, who);

  return transact(context, async (unit) => {
    await lockUser(unit, stored.userId);
    const current = await findPassword(unit.db, email);
    const wasResetMeanwhile = current?.passwordHash !== stored.passwordHash;
    return wasResetMeanwhile ? undefined : issueCode(unit, "sign-in", stored.userId, challenge);
  });
}

/** Returns a one-time code for `POST /auth/session`. */
export async function signInWithPassword(
  context: Context,
  attempt: PasswordAttempt,
): Promise<string> {
  const code = await codeForRightPassword(context, attempt);
  if (!code) throw new Refusal("wrong_password");
  return code;
}

/** Returns a one-time code. Repeating it, as a double tap does, signs in. */
export async function signUpWithPassword(
  context: Context,
  attempt: PasswordAttempt,
): Promise<string> {
  const { email, password, address, challenge } = attempt;
  await context.limits.spendShared(SIGN_UPS, address);
  const passwordHash = await hashPassword(password);
  const firstCode = await transact(context, async (unit) => {
    const user = await insertUserIfEmailFree(unit, { email, displayName: NEW_PLAYER_NAME });
    if (!user) return undefined;
    await savePasswordHash(unit, user.id, passwordHash);
    return issueCode(unit, "sign-in", user.id, challenge);
  });
  const code = firstCode ?? (await codeForRightPassword(context, attempt));
  if (!code) throw new Refusal("email_taken");
  return code;
}
