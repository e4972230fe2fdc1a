import { sql } from "kysely";
import type { Database } from "../platform/database/tables";

/** Each table's rows as sorted JSON, in a form that is the same on both engines. */
export async function readEveryRow(db: Database): Promise<Record<string, string[]>> {
  const contents: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name === "socket_io_attachments") continue;
    const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
    contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}
