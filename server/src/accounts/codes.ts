import { DAY, MINUTE } from "@paddlerack/core/durations";
import type { Context } from "../platform/context";
import type { OneTimeCodesTable } from "../platform/database/tables/accounts";
import { digest, newSecret } from "../platform/secrets";
import type { Unit } from "../platform/transaction";

// A reset link may wait while an operator passes it on.
const LIFETIMES = { "sign-in": 5 * MINUTE, reset: DAY };
type Purpose = keyof typeof LIFETIMES;

export async function issueCode(
  { db, now }: Unit,
  purpose: Purpose,
  userId: string,
  challenge: string | null = null,
): Promise<string> {
  const code = newSecret();
  const expiresAt = now + LIFETIMES[purpose];
  await db
    .insertInto("oneTimeCodes")
    .values({ codeHash: digest(code), purpose, userId, challenge, expiresAt })
    .execute();
  return code;
}

/** Looks without using the code up. */
export function findCode(
  { db, clock }: Context,
  purpose: Purpose,
  code: string,
): Promise<OneTimeCodesTable | undefined> {
  return db
    .selectFrom("oneTimeCodes")
    .selectAll()
    .where((eb) => eb.and({ codeHash: digest(code), purpose }))
    .where("expiresAt", ">", clock.now())
    .executeTakeFirst();
}

/** True for the one caller that gets to use the code. */
export async function claimCode({ db }: Unit, { codeHash }: OneTimeCodesTable): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("oneTimeCodes")
    .where("codeHash", "=", codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function dropExpiredCodes({ db, clock }: Context): Promise<void> {
  await db.deleteFrom("oneTimeCodes").where("expiresAt", "<", clock.now()).execute();
}
