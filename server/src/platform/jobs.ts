import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "./context";

/**
 * Runs at start-up and then at each interval, on every process. So it must claim its work in the
 * database, and be safe to repeat and to miss.
 */
export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<void>;
}

/** Returns a function that stops the jobs and waits for those under way. */
export function startJobs(context: Context, jobs: Job[]): () => Promise<void> {
  const stop = new AbortController();
  const loops = jobs.map(async (job) => {
    while (!stop.signal.aborted) {
      await job.run(context).catch((err) => context.log.error({ err }, `${job.name} failed`));
      await sleep(job.everyMs, undefined, { signal: stop.signal }).catch(() => "stopping");
    }
  });
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
