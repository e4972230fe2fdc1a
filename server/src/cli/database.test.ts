import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { seedDemo } from "../demo/seed";
import { openDatabase } from "../platform/database/open";
import { readEveryRow } from "../testing/everyRow";
import { serverForSuite } from "../testing/serverForSuite";
import { CLI_FILE } from "../testing/serverProcess";
import { createStorage } from "../testing/storage";

const server = await serverForSuite();
const { organizer } = await seedDemo(server.context, server.url);
// More rows than one page of the copy.
await server.players(600);
const backupFile = join(server.environment.DATA_DIR, "backup.db");

const paddlerack = (env, ...words) =>
  promisify(execFile)(process.execPath, [CLI_FILE, ...words], { env });
await paddlerack(server.environment, "backup", backupFile);

async function emptyStorage(engine?) {
  const storage = await createStorage(engine);
  onTestFinished(storage.remove);
  return storage.environment;
}

async function contentsOf(location) {
  const db = await openDatabase(location, server.context.log);
  return readEveryRow(db).finally(() => db.destroy());
}

test("a backup taken while serving restores whole, and its triggers work again", async () => {
  const target = await emptyStorage();
  await paddlerack(target, "restore", backupFile);
  expect(await contentsOf(target)).toEqual(await readEveryRow(server.context.db));

  const db = await openDatabase(target, server.context.log);
  onTestFinished(() => db.destroy());
  const rated = db.selectFrom("courts").select("id").where("ratingCount", ">", 0);
  expect(await rated.execute()).not.toEqual([]);
  await db.updateTable("reviews").set({ hidden: true }).execute();
  expect(await rated.execute()).toEqual([]);
});

test("nothing is ever overwritten", async () => {
  await expect(paddlerack(server.environment, "backup", backupFile)).rejects.toThrow(/exists/);
  await expect(paddlerack(server.environment, "restore", backupFile)).rejects.toThrow(
    /isn't empty/,
  );
  expect((await organizer.get("/groups")).items).toHaveLength(1);
});

test("a file that isn't a backup is refused", async () => {
  const target = await emptyStorage();
  const file = join(target.DATA_DIR, "notes.txt");
  for (const content of ["", "Bring the good net. ".repeat(50)]) {
    await writeFile(file, content);
    await expect(paddlerack(target, "restore", file)).rejects.toThrow(/not a/);
  }
});

test.runIf(process.env.TEST_DATABASE_URL)("db copy moves SQLite to PostgreSQL whole", async () => {
  const sqlite = await emptyStorage("");
  await paddlerack(sqlite, "restore", backupFile);
  const moved = { ...(await emptyStorage()), ...sqlite };
  await paddlerack(moved, "db", "copy");

  expect(await contentsOf(moved)).toEqual(await contentsOf(sqlite));
});
