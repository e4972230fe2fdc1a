import { execFile } from "node:child_process";
import { chown, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import getPort from "get-port";

const execute = promisify(execFile);
// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

export interface PostgresCluster {
  url: string;
  start(): Promise<void>;
  stop(): Promise<void>;
  remove(): Promise<void>;
}

/** PostgreSQL and ejabberd refuse to run as root, so root runs them as their own accounts. */
export async function ownFolder(account: string): Promise<{ cwd: string; uid?: number }> {
  const cwd = await mkdtemp(join(tmpdir(), `paddlerack-${account}-`));
  if (process.getuid?.() !== 0) return { cwd };
  const uid = Number((await execute("id", ["-u", account])).stdout);
  await chown(cwd, uid, -1);
  return { cwd, uid };
}

/** Starts a throwaway PostgreSQL on a free loopback port. */
export async function startPostgres(settings: string[] = []): Promise<PostgresCluster> {
  const versions = await readdir(DEBIAN_VERSIONS).catch(() => []);
  const folders = versions.map((version) => join(DEBIAN_VERSIONS, version, "bin"));
  const home = await ownFolder("postgres");
  const env = { PATH: [...folders, process.env.PATH].join(delimiter), PGDATA: home.cwd };
  const run = async (program: string, ...words: string[]): Promise<void> => {
    await execute(program, words, { ...home, env });
  };

  const port = await getPort();
  const flags = [`port=${port}`, "listen_addresses=127.0.0.1", "unix_socket_directories="];
  const options = [...flags, ...settings].map((setting) => `-c ${setting}`).join(" ");
  const start = (): Promise<void> => run("pg_ctl", "start", "-w", "-l", "log", "-o", options);
  const stop = (): Promise<void> => run("pg_ctl", "stop", "-w", "-m", "fast");

  await run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop();
      await rm(home.cwd, { recursive: true });
    },
  };
}
