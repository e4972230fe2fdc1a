import { describe, expect, it } from "vitest";
import type { SeriesRule } from "./event";
import {
  countOccurrences,
  occurrenceStart,
  reschedule,
  scheduleFrom,
  type Schedule,
} from "./recurrence";

const NEW_YORK = "America/New_York";

const from = (rule: SeriesRule, start: string, zone = NEW_YORK) =>
  scheduleFrom(rule, Date.parse(start), zone);

const starts = (schedule: Schedule, ...occurrences: number[]) =>
  occurrences.map((n) => new Date(occurrenceStart(schedule, n)).toISOString().slice(0, 16));

describe("occurrences", () => {
  it("fall an hour later, once, when the clocks skip their time", () => {
    const schedule = from("weekly", "2027-03-07T02:30:00-05:00");
    expect(starts(schedule, 1, 2)).toEqual(["2027-03-14T07:30", "2027-03-21T06:30"]);
  });

  it("take the first reading of a time that comes twice", () => {
    expect(starts(from("biweekly", "2027-10-24T01:30:00-04:00"), 1)).toEqual(["2027-11-07T05:30"]);
  });

  it("count to the end date inclusive, by the game's own calendar", () => {
    const lateEvening = from("monthly", "2027-01-31T22:00:00-05:00");
    expect(countOccurrences(lateEvening, "2027-05-31")).toBe(5);
    expect(countOccurrences(lateEvening, "2027-05-30")).toBe(4);
    expect(countOccurrences(lateEvening, "2027-01-30")).toBe(0);
    expect(countOccurrences(lateEvening, "9999-12-31")).toBe(53);
  });
});

describe("rescheduling", () => {
  const monthEnd = from("monthly", "2027-01-31T10:00:00Z", "UTC");

  it("keeps the 31st when only the hour changes in February", () => {
    const later = reschedule(monthEnd, 1, Date.parse("2027-02-28T12:00:00Z"), "UTC");
    expect(starts(later, 1, 2)).toEqual(["2027-02-28T12:00", "2027-03-31T12:00"]);
  });

  it("follows a new day", () => {
    const earlier = reschedule(monthEnd, 1, Date.parse("2027-02-20T10:00:00Z"), "UTC");
    expect(starts(earlier, 1, 2)).toEqual(["2027-02-20T10:00", "2027-03-20T10:00"]);
  });
});
