import { readFileSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { issueSession } from "../accounts";
import { restore } from "../platform/database/backup";
import { sqliteFile } from "../platform/database/open";
import { transact } from "../platform/transaction";
import { ApiClient } from "../testing/client";
import { readEveryRow } from "../testing/everyRow";
import { serverForSuite } from "../testing/serverForSuite";
import { createStorage } from "../testing/storage";

const server = await serverForSuite();

test("a database in format 1 opens whole", async () => {
  const storage = await createStorage("");
  onTestFinished(storage.remove);
  const file = sqliteFile(storage.environment);
  const old = new Sqlite(file);
  // Never regenerate this file: it stands for what released servers have stored.
  old.exec(readFileSync(new URL("format1.sql", import.meta.url), "utf8"));
  const column = (query) => old.prepare(query).pluck().all();
  const tables = column(
    "select name from sqlite_master where type = 'table' and name not like 'kysely%'",
  );
  const counts = tables.map((table) => [table, column(`select count(*) from "${table}"`)[0]]);
  const [ownerId] = column("select id from users where email = 'olive@example.com'");
  const [eventId] = column("select id from events where waitlist > 0");
  old.close();

  await restore(file, server.context.settings, server.context.log);

  const rows = await readEveryRow(server.context.db);
  expect(tables.map((table) => [table, rows[table].length])).toEqual(counts);
  const token = await transact(server.context, (unit) => issueSession(unit, ownerId));
  const olive = new ApiClient(server.url, token);
  const [group] = (await olive.get("/groups")).items;
  expect(group).toMatchObject({ name: "Make-Believe Pickleball Club", memberCount: 12 });
  const { items } = await olive.get(`/channels/${group.chatChannelId}/messages`);
  expect(items.map(({ text }) => text)).toContain("The lights on court 4 are fixed");
  const { roster } = await olive.get(`/events/${eventId}`);
  expect([roster.going.length, roster.waitlist.length]).toEqual([8, 2]);
});
