import type { Logger } from "pino";
import type { Clock } from "./clock";
import { openDatabase } from "./database/open";
import type { Database } from "./database/tables";
import type { Feature } from "./feature";
import { Limits } from "./limits";
import { createLog } from "./log";
import { Realtime } from "./realtime/realtime";
import type { Settings } from "./settings";
import type { Binding } from "./signals";

/** What an operation needs outside a transaction. Inside one, it has a `Unit`. */
export interface Context {
  db: Database;
  clock: Clock;
  settings: Settings;
  log: Logger;
  limits: Limits;
  realtime: Realtime;
  bindings: Binding[];
}

export async function openContext(
  settings: Settings,
  clock: Clock,
  features: Feature[],
): Promise<Context> {
  const log = createLog(settings);
  const db = await openDatabase(settings, log);
  return {
    db,
    clock,
    settings,
    log,
    limits: new Limits(db, clock, settings.RATE_LIMIT_SCALE),
    realtime: new Realtime(),
    bindings: features.flatMap((feature) => feature.bindings ?? []),
  };
}

/** Gives each server its own copy of some state, such as a batcher or a cache. */
export function perContext<State>(
  create: (context: Context) => State,
): (context: Context) => State {
  const states = new WeakMap<Context, State>();
  return (context) => {
    const state = states.get(context) ?? create(context);
    states.set(context, state);
    return state;
  };
}
