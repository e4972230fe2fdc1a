import type { CourtFields } from "@paddlerack/core/courts/court";
import type { ImportReport } from "./importCourts";

const MOST_VENUES_NAMED = 50;

const counted = (count: number, noun: string): string =>
  `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;

function describeVenues(verb: string, venues: CourtFields[]): string[] {
  const named = venues.slice(0, MOST_VENUES_NAMED).map((venue) => {
    const setting = venue.indoor ? "indoor" : "outdoor";
    return `  ${venue.name}: ${counted(venue.courtCount, `${setting} court`)} at ${venue.lat}, ${venue.lng}`;
  });
  const rest = venues.length - named.length;
  return [
    `${verb} ${counted(venues.length, "venue")}`,
    ...named,
    ...(rest > 0 ? [`  and ${rest} more`] : []),
  ];
}

export function describeReport(report: ImportReport): string {
  const tally = new Map<string, number>();
  const faults: string[] = [];
  for (const { where, reason, isFault } of report.skipped) {
    if (isFault) faults.push(`  ${where}: ${reason}`);
    else tally.set(reason, (tally.get(reason) ?? 0) + 1);
  }
  const lines = [
    `Read ${counted(report.rows, "row")}; ${report.merged} joined a neighbouring court's venue`,
    ...describeVenues("Added", report.added),
    ...describeVenues("Updated", report.updated),
    `Left ${counted(report.unchanged, "venue")} unchanged`,
    `Skipped ${counted(report.skipped.length, "row")}`,
    ...[...tally].map(([reason, count]) => `  ${count} ${reason}`),
    ...faults,
  ];
  // A file's text must not be able to steer the operator's terminal.
  return lines.map((line) => line.replace(/\p{Cc}/gu, "\uFFFD")).join("\n");
}
