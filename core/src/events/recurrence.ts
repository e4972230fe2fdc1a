import { DateTime } from "luxon";
import type { SeriesRule } from "./event";
import { EVENT_LIMITS } from "./forms";

/** A series counts from one wall-clock start, so clock changes and short months never shift it. */
export interface Schedule {
  rule: SeriesRule;
  timeZone: string;
  /** The start of occurrence `anchorOccurrence`, as `2027-01-31T18:30:00.000`. */
  anchor: string;
  anchorOccurrence: number;
}

const DATE_LENGTH = "2027-01-31".length;

function wallClock(instant: number, zone: string): string {
  return DateTime.fromMillis(instant, { zone }).toISO({ includeOffset: false }) ?? "";
}

function wallClockOf({ rule, anchor, anchorOccurrence }: Schedule, occurrence: number): DateTime {
  const steps = occurrence - anchorOccurrence;
  const weeks = rule === "weekly" ? steps : 2 * steps;
  // Luxon moves the 29th to 31st back to the last day of a shorter month.
  return DateTime.fromISO(anchor, { zone: "utc" }).plus(
    rule === "monthly" ? { months: steps } : { weeks },
  );
}

export function scheduleFrom(rule: SeriesRule, startAt: number, timeZone: string): Schedule {
  return { rule, timeZone, anchor: wallClock(startAt, timeZone), anchorOccurrence: 0 };
}

export function occurrenceDate(schedule: Schedule, occurrence: number): string {
  return wallClockOf(schedule, occurrence).toISODate() ?? "";
}

/** A time that a clock change skips falls an hour later; one that it repeats is the first. */
export function occurrenceStart(schedule: Schedule, occurrence: number): number {
  const local = wallClockOf(schedule, occurrence).toObject();
  const readings = DateTime.fromObject(local, { zone: schedule.timeZone }).getPossibleOffsets();
  return Math.min(...readings.map((reading) => reading.toMillis()));
}

/** How many occurrences fall on or before a date. It stops at one more than a series may have. */
export function countOccurrences(schedule: Schedule, untilDate: string): number {
  let count = 0;
  while (count <= EVENT_LIMITS.occurrences && occurrenceDate(schedule, count) <= untilDate) count++;
  return count;
}

/** The schedule on which this occurrence has a new start, and the later ones follow it. */
export function reschedule(
  schedule: Schedule,
  occurrence: number,
  startAt: number,
  timeZone: string,
): Schedule {
  const anchor = wallClock(startAt, timeZone);
  if (!anchor.startsWith(occurrenceDate(schedule, occurrence))) {
    return { rule: schedule.rule, timeZone, anchor, anchorOccurrence: occurrence };
  }
  // Keeping the date means that a new hour, set on February 28, doesn't lose the 31st.
  const sameDate = schedule.anchor.slice(0, DATE_LENGTH) + anchor.slice(DATE_LENGTH);
  return { ...schedule, timeZone, anchor: sameDate };
}
