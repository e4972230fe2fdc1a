import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

export interface Storage {
  environment: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

/** An empty database: SQLite, or one made on the PostgreSQL server at TEST_DATABASE_URL. */
export async function createStorage(
  serverUrl: string | undefined = process.env.TEST_DATABASE_URL,
): Promise<Storage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "paddlerack-"));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (!serverUrl) return { environment: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` });
  return {
    environment: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administer(serverUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
