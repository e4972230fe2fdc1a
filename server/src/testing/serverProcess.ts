import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";

/** The built command, as an operator runs it. */
export const CLI_FILE = join(import.meta.dirname, "../../../dist/server/cli.js");

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a program and waits for it to print the address that it serves. */
export async function spawnListening(
  program: string,
  words: string[],
  options: SpawnOptions,
): Promise<ServerProcess> {
  const child = spawn(program, words, { ...options, stdio: ["ignore", "pipe", "inherit"] });
  const exited = once(child, "exit");
  for await (const line of createInterface(child.stdout)) {
    const url = /http:\/\/\S+/.exec(line)?.[0];
    if (!url || !child.pid) continue;
    return {
      url,
      pid: child.pid,
      async stop(signal = "SIGTERM") {
        child.kill(signal);
        return (await exited)[0];
      },
    };
  }
  throw new Error(`${program} ended before it served`);
}

export function spawnServer(settings: Record<string, string | undefined>): Promise<ServerProcess> {
  const env = { PORT: "0", LOG_LEVEL: "error", ...settings };
  return spawnListening(process.execPath, [CLI_FILE, "serve"], { env });
}
