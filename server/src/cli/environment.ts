import { FEATURES } from "../features";
import { systemClock } from "../platform/clock";
import { openContext, type Context } from "../platform/context";
import { readSettings } from "../platform/settings";

export function contextFromEnvironment(): Promise<Context> {
  return openContext(readSettings(process.env), systemClock, FEATURES);
}

/** Runs a command against the configured database, which a running server may be using too. */
export async function withContext(command: (context: Context) => Promise<void>): Promise<void> {
  const context = await contextFromEnvironment();
  try {
    await command(context);
  } finally {
    await context.db.destroy();
  }
}
