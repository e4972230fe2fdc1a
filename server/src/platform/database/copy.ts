import { sql, type Kysely } from "kysely";
import type { Engine } from "./migrations/step";
import type { Database } from "./tables";

const ROWS_AT_A_TIME = 500;

type Untyped = Kysely<Record<string, Record<string, unknown>>>;

export interface CopyEnd {
  db: Database;
  engine: Engine;
}

interface TableShape {
  name: string;
  columns: string[];
  key: string[];
}

/**
 * Copies every row from one snapshot of `from` into the empty `to`, all or nothing. Both are fully
 * migrated, and at least one is SQLite, whose catalogue says what there is to copy.
 */
export async function copyDatabase(from: CopyEnd, to: CopyEnd): Promise<number> {
  const untyped = ({ db }: CopyEnd): Untyped => db.withoutPlugins() as unknown as Untyped;
  const tables = await readShapes(untyped(from.engine === "sqlite" ? from : to));
  const reading = untyped(from).transaction().setIsolationLevel("repeatable read");
  const writing = untyped(to).transaction();

  return reading.execute((source) =>
    writing.execute(async (target) => {
      for (const { name } of tables) {
        if (await target.selectFrom(name).selectAll().limit(1).executeTakeFirst()) {
          throw new Error(`The database to be filled isn't empty: it has rows in ${name}.`);
        }
      }
      const resumeTriggers = await suspendTriggers(target, to.engine, tables);
      let rows = 0;
      for (const table of tables) rows += await copyTable(source, target, table);
      for (const statement of resumeTriggers) await sql.raw(statement).execute(target);
      return rows;
    }),
  );
}

/** In order of creation, which puts each table after those that it refers to. */
async function readShapes(sqlite: Untyped): Promise<TableShape[]> {
  const { rows } = await sql<{ name: string; columns: string; key: string }>`
    select name,
      (select group_concat(name) from pragma_table_info(t.name)) as columns,
      (select group_concat(name order by pk) from pragma_table_info(t.name) where pk) as key
    from sqlite_master as t
    where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'
    order by rowid`.execute(sqlite);
  return rows.map((row) => ({ ...row, columns: row.columns.split(","), key: row.key.split(",") }));
}

/** The totals that triggers keep are copied too, and must not be counted twice. */
async function suspendTriggers(
  db: Untyped,
  engine: Engine,
  tables: TableShape[],
): Promise<string[]> {
  if (engine === "postgres") {
    for (const { name } of tables) {
      await sql`alter table ${sql.id(name)} disable trigger user`.execute(db);
    }
    return [...tables.map(({ name }) => `alter table "${name}" enable trigger user`), "analyze"];
  }
  const triggers = await db
    .selectFrom("sqlite_master")
    .selectAll()
    .where("type", "=", "trigger")
    .execute();
  for (const { name } of triggers) await sql`drop trigger ${sql.id(String(name))}`.execute(db);
  return triggers.map((trigger) => String(trigger.sql));
}

async function copyTable(source: Untyped, target: Untyped, table: TableShape): Promise<number> {
  const key = sql.join(table.key.map((column) => sql.id(column)));
  const ordered = source
    .selectFrom(table.name)
    .select(table.columns)
    .orderBy(key)
    .limit(ROWS_AT_A_TIME);
  let copied = 0;
  for (let page = ordered; ;) {
    const rows = await page.execute();
    const last = rows.at(-1);
    if (!last) return copied;
    await target.insertInto(table.name).values(rows).execute();
    copied += rows.length;
    page = ordered.where(
      sql<boolean>`(${key}) > (${sql.join(table.key.map((column) => last[column]))})`,
    );
  }
}
