import type { Subscription } from "@paddlerack/core/billing/subscription";
import { loadUser, lockUser, updateUser } from "../accounts";
import { toInstant } from "../platform/clock";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import type { SubscriptionsTable } from "../platform/database/tables/accounts";
import { transact, type Unit } from "../platform/transaction";

export function findSubscription(
  db: Database,
  userId: string,
): Promise<SubscriptionsTable | undefined> {
  return db.selectFrom("subscriptions").selectAll().where("userId", "=", userId).executeTakeFirst();
}

export async function readSubscription(db: Database, userId: string): Promise<Subscription> {
  const { isPro } = await loadUser(db, userId);
  const row = await findSubscription(db, userId);
  return {
    isPro,
    source: row?.source ?? null,
    plan: row?.plan ?? null,
    expiresAt: row?.expiresAt ? toInstant(row.expiresAt) : null,
  };
}

export async function startPro(unit: Unit, subscription: SubscriptionsTable): Promise<void> {
  await updateUser(unit, subscription.userId, { isPro: true });
  await unit.db
    .insertInto("subscriptions")
    .values(subscription)
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(subscription))
    .execute();
}

/** An operator's grant, which has no end unless one is given. */
export function grantPro(
  unit: Unit,
  userId: string,
  expiresAt: number | null = null,
): Promise<void> {
  return startPro(unit, { userId, source: "grant", plan: null, expiresAt });
}

/** What the user made while Pro carries on. Only new groups, series and leagues are refused. */
export async function endPro(unit: Unit, userId: string): Promise<void> {
  await updateUser(unit, userId, { isPro: false });
  await unit.db.deleteFrom("subscriptions").where("userId", "=", userId).execute();
}

export async function lapseSubscriptions(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom("subscriptions")
    .select("userId")
    .where("expiresAt", "<=", context.clock.now())
    .execute();
  for (const { userId } of due) {
    await transact(context, async (unit) => {
      await lockUser(unit, userId);
      // It may have been renewed since the list was read.
      const expiresAt = (await findSubscription(unit.db, userId))?.expiresAt;
      if (expiresAt && expiresAt <= unit.now) await endPro(unit, userId);
    });
  }
}
