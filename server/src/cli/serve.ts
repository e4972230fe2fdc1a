import { once } from "node:events";
import { APP_NAME } from "@paddlerack/core/brand";
import type { Command } from "commander";
import type { Context } from "../platform/context";
import { startJobs } from "../platform/jobs";
import { contextFromEnvironment } from "./environment";

export function addServeCommand(program: Command): void {
  program
    .command("serve")
    .description("migrate the database, then serve the API, the socket and the web app")
    .action(async () => serve(await contextFromEnvironment()));
}

/** Serves until SIGINT or SIGTERM. */
export async function serve(
  context: Context,
  whenReady?: (url: string) => Promise<void>,
): Promise<void> {
  // Loaded late, so that the other commands start without the HTTP stack.
  const { JOBS, startServer } = await import("../server");
  const stopped = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  const server = await startServer(context);
  const stopJobs = startJobs(context, JOBS);
  await whenReady?.(server.url);
  console.log(`${APP_NAME} is running at ${server.url}`);
  await stopped;
  await stopJobs();
  await server.close();
}
