import { randomUUID } from "node:crypto";
import { createBatcher } from "../platform/batcher";
import { perContext } from "../platform/context";
import { digest, newSecret } from "../platform/secrets";
import type { Authenticate, Session } from "../platform/session";
import type { Unit } from "../platform/transaction";

export async function issueSession({ db, now }: Unit, userId: string): Promise<string> {
  const token = newSecret();
  await db
    .insertInto("sessions")
    .values({ id: randomUUID(), tokenHash: digest(token), userId, createdAt: now })
    .execute();
  return token;
}

// Batched and not cached: a rush costs a few queries, and a revoked token stops at once.
const lookUp = perContext(({ db }) =>
  createBatcher<string, Session | undefined>(async (_key, tokenHashes) => {
    const rows = await db
      .selectFrom("sessions")
      .select(["id", "userId", "tokenHash"])
      .where("tokenHash", "in", tokenHashes)
      .execute();
    const sessions = new Map(rows.map(({ tokenHash, ...session }) => [tokenHash, session]));
    return tokenHashes.map((tokenHash) => sessions.get(tokenHash));
  }),
);

export const findSession: Authenticate = (context, token) => lookUp(context)("", digest(token));

/** Ends one session, or all of a user's, and drops their sockets. Push tokens go with them. */
export async function revokeSessions(
  unit: Unit,
  which: { sessionId: string } | { userId: string },
): Promise<void> {
  const match = "sessionId" in which ? { id: which.sessionId } : which;
  await unit.db
    .deleteFrom("sessions")
    .where((eb) => eb.and(match))
    .execute();
  unit.afterCommit(({ realtime }) => realtime.disconnect(which));
}
