import type { Command } from "commander";
import { backUp, restore } from "../platform/database/backup";
import { sqliteFile } from "../platform/database/open";
import { createLog } from "../platform/log";
import { readSettings } from "../platform/settings";

export function addDatabaseCommands(program: Command): void {
  program
    .command("backup")
    .description("write the whole database to a new file, also while the server runs")
    .argument(
      "[file]",
      "where to write it",
      `backup-${new Date().toISOString().replaceAll(":", "")}.db`,
    )
    .action(async (file: string) => {
      const settings = readSettings(process.env);
      await backUp(settings, file, createLog(settings));
      console.log(`Wrote ${file}`);
    });

  program
    .command("restore")
    .description("fill an empty database from a backup")
    .argument("<file>")
    .action(async (file: string) => {
      const settings = readSettings(process.env);
      console.log(`Restored ${await restore(file, settings, createLog(settings))} rows`);
    });

  program
    .command("db")
    .description("work on the database as a whole")
    .command("copy")
    .description("copy the SQLite database in DATA_DIR to the empty PostgreSQL at DATABASE_URL")
    .action(async () => {
      const settings = readSettings(process.env);
      if (!settings.DATABASE_URL) throw new Error("Set DATABASE_URL to the database to copy to.");
      const rows = await restore(sqliteFile(settings), settings, createLog(settings));
      console.log(`Copied ${rows} rows to PostgreSQL`);
    });
}
