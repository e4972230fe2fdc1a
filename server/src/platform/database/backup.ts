import { constants } from "node:fs";
import { access, chmod, copyFile, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Logger } from "pino";
import { copyDatabase, type CopyEnd } from "./copy";
import { engineOf, openDatabase, sqliteFile, type Location } from "./open";
import { snapshotSqlite } from "./sqlite";

/** Writes a consistent copy, while servers run. A backup of either engine is a SQLite file. */
export function backUp(source: Location, file: string, log: Logger): Promise<void> {
  return inScratchFolder(async (scratch) => {
    if (source.DATABASE_URL) await copyBetween(source, scratch, log);
    else await snapshot(sqliteFile(source), scratch);
    await chmod(sqliteFile(scratch), 0o600);
    await copyFile(sqliteFile(scratch), file, constants.COPYFILE_EXCL);
  });
}

/** Fills an empty database from a SQLite file, which is left as it is. Returns the row count. */
export function restore(file: string, target: Location, log: Logger): Promise<number> {
  return inScratchFolder(async (scratch) => {
    await snapshot(file, scratch);
    return copyBetween(scratch, target, log);
  });
}

async function snapshot(file: string, scratch: Location): Promise<void> {
  await access(file);
  snapshotSqlite(file, sqliteFile(scratch));
}

async function copyBetween(source: Location, target: Location, log: Logger): Promise<number> {
  const open = async (location: Location): Promise<CopyEnd> => ({
    db: await openDatabase(location, log),
    engine: engineOf(location),
  });
  const [from, to] = [await open(source), await open(target)];
  return copyDatabase(from, to).finally(() => Promise.all([from.db.destroy(), to.db.destroy()]));
}

async function inScratchFolder<Result>(
  work: (scratch: Location) => Promise<Result>,
): Promise<Result> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "paddlerack-"));
  return work({ DATA_DIR }).finally(() => rm(DATA_DIR, { recursive: true }));
}
