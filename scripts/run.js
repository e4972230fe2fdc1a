import { spawnSync } from "node:child_process";

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Prints to standard error, which leaves standard output to `npm run -s cli`. */
export function run(command, { cwd, env } = {}) {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: ["ignore", process.stderr, process.stderr],
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
