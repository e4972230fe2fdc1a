import type { Context } from "./context";
import { isDeadlock } from "./database/errors";
import type { Database } from "./database/tables";

const MAX_ATTEMPTS = 5;

/** One transaction. It has no outer database handle, because using that hangs on SQLite. */
export interface Unit extends Pick<Context, "settings" | "bindings"> {
  db: Database;
  now: number;
  /** Broadcasts and ejections go here: nobody hears of a change before it is stored. */
  afterCommit(effect: Effect): void;
}

type Effect = (outside: Pick<Context, "realtime" | "log">) => void;

/**
 * To guard an invariant, first update its parent row (`version = version + 1`), which locks on
 * both engines. Lock in the order user, group, series, event, channel. `work` is run again after
 * a deadlock, so it must change nothing outside the transaction.
 */
export async function transact<Result>(
  context: Context,
  work: (unit: Unit) => Promise<Result>,
): Promise<Result> {
  const { settings, bindings, clock } = context;
  for (let attempt = 1; ; attempt++) {
    const effects: Effect[] = [];
    const afterCommit = (effect: Effect): void => void effects.push(effect);
    try {
      const result = await context.db
        .transaction()
        .execute((db) => work({ db, now: clock.now(), settings, bindings, afterCommit }));
      for (const effect of effects) effect(context);
      return result;
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
