import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { CamelCasePlugin, Kysely, Migrator } from "kysely";
import type { Logger } from "pino";
import type { Settings } from "../settings";
import { migrations } from "./migrations";
import type { Engine } from "./migrations/step";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";
import type { Database } from "./tables";

export type Location = Pick<Settings, "DATA_DIR" | "DATABASE_URL">;

export function sqliteFile({ DATA_DIR }: Location): string {
  return join(DATA_DIR, "paddlerack.db");
}

export function engineOf({ DATABASE_URL }: Location): Engine {
  return DATABASE_URL ? "postgres" : "sqlite";
}

/** Connects and migrates. Names are camelCase in code and snake_case in the database. */
export async function openDatabase(location: Location, log: Logger): Promise<Database> {
  const url = location.DATABASE_URL;
  if (!url) mkdirSync(location.DATA_DIR, { recursive: true, mode: 0o700 });
  const db: Database = new Kysely({
    dialect: url ? postgresDialect(url, log) : sqliteDialect(sqliteFile(location)),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const provider = { getMigrations: async () => migrations(engineOf(location)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}
