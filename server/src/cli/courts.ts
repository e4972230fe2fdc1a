import { readFile } from "node:fs/promises";
import type { Command } from "commander";
import { describeReport, importCourts } from "../courts";
import { withContext } from "./environment";

const PROGRESS_EVERY = 5000;

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error('this is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".', { cause });
  }
}

function showProgress(done: number, total: number): void {
  if (done % PROGRESS_EVERY === 0) console.error(`${done} of ${total} venues…`);
}

export function addCourtCommands(program: Command): void {
  program
    .command("courts")
    .description("manage the courts on the map")
    .command("import")
    .description("add courts from Overpass JSON, GeoJSON or CSV; safe to run again")
    .argument("<file>")
    .action(async (file: string) => {
      const text = decode(await readFile(file));
      await withContext(async (context) => {
        const report = await importCourts(context, text, showProgress);
        console.log(describeReport(report));
        const faults = report.skipped.filter(({ isFault }) => isFault).length;
        if (faults > 0 && faults === report.rows) throw new Error("no row could be read.");
      });
    });
}
