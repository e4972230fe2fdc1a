import { randomUUID } from "node:crypto";
import { DAY } from "@paddlerack/core/durations";
import {
  EVENT_LIMITS,
  type Recurrence,
  type SeriesPreview,
  type SeriesPreviewQuery,
} from "@paddlerack/core/events/forms";
import {
  countOccurrences,
  occurrenceDate,
  occurrenceStart,
  scheduleFrom,
  type Schedule,
} from "@paddlerack/core/events/recurrence";
import { requirePro } from "../accounts";
import { requireVisibleCourt } from "../courts";
import { toInstant } from "../platform/clock";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import type { SeriesTable } from "../platform/database/tables/events";
import { invalidInput } from "../platform/refusal";
import { transact, type Unit } from "../platform/transaction";
import { holdGroups, holdUsers } from "./admission";
import { announceChange, lockGames, updateGame, type Game } from "./game";
import { insertGame, seatOrganizer } from "./insert";
import { pickTemplate, type Template } from "./template";

const HORIZON = 12 * 7 * DAY;

export type Series = Omit<SeriesTable, "template" | "nextStartAt"> & { template: Template };

export function scheduleOf({ rule, anchor, anchorOccurrence, template }: Series): Schedule {
  return { rule, anchor, anchorOccurrence, timeZone: template.timeZone };
}

export function requireProForSeries(db: Database, userId: string): Promise<void> {
  return requirePro(db, userId, "Recurring games need Pro.");
}

/** How many games a series has up to a date, which must not come before `occurrence`. */
export function countGames(schedule: Schedule, untilDate: string, occurrence = 0): number {
  const count = countOccurrences(schedule, untilDate);
  const field = "recurrence.untilDate";
  if (count <= occurrence) throw invalidInput({ [field]: "Pick an end date after this game" });
  if (count <= EVENT_LIMITS.occurrences) return count;
  const last = occurrenceDate(schedule, EVENT_LIMITS.occurrences - 1);
  const problem = `A series has at most ${EVENT_LIMITS.occurrences} games: end it by ${last}`;
  throw invalidInput({ [field]: problem });
}

export async function previewSeries(
  db: Database,
  userId: string,
  query: SeriesPreviewQuery,
): Promise<SeriesPreview> {
  const { timeZone } = query.courtId ? await requireVisibleCourt(db, userId, query.courtId) : query;
  const startAt = Date.parse(query.startAt);
  const schedule = scheduleFrom(query.rule, startAt, timeZone);
  const dates = Array.from({ length: countGames(schedule, query.untilDate) }, (_, occurrence) =>
    toInstant(occurrence === 0 ? startAt : occurrenceStart(schedule, occurrence)),
  );
  return { timeZone, dates };
}

export async function lockSeries({ db }: Unit, seriesId: string): Promise<Series> {
  const row = await db
    .updateTable("series")
    .set((eb) => ({ version: eb("version", "+", 1) }))
    .where("id", "=", seriesId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...row, template: JSON.parse(row.template) as Template };
}

/** Takes a game's series lock, if it has one, which comes before the game's own. */
export async function lockSeriesOf(unit: Unit, eventId: string): Promise<void> {
  const event = await unit.db
    .selectFrom("events")
    .select("seriesId")
    .where("id", "=", eventId)
    .executeTakeFirst();
  if (event?.seriesId) await lockSeries(unit, event.seriesId);
}

export async function saveSeries({ db }: Unit, series: Series): Promise<void> {
  const hasMore = series.nextOccurrence < series.occurrences;
  const row = {
    ...series,
    template: JSON.stringify(series.template),
    nextStartAt: hasMore ? occurrenceStart(scheduleOf(series), series.nextOccurrence) : null,
  };
  await db
    .insertInto("series")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
}

/** The series' games that are still to be played, from one occurrence on. */
export async function lockOccurrences(unit: Unit, series: Series, from: number): Promise<Game[]> {
  const rows = await unit.db
    .selectFrom("events")
    .select("id")
    .where("seriesId", "=", series.id)
    .where("occurrence", ">=", from)
    .where("status", "=", "scheduled")
    .where("startAt", ">", unit.now)
    .orderBy("occurrence")
    .execute();
  return lockGames(unit, rows);
}

/** Leaves a series with no more than this many occurrences. It cancels no games. */
export async function shortenSeries(unit: Unit, series: Series, count: number): Promise<void> {
  series.occurrences = Math.min(series.occurrences, count);
  series.untilDate = occurrenceDate(scheduleOf(series), Math.max(series.occurrences - 1, 0));
  await saveSeries(unit, series);
}

/** Makes a game the first of a new series. Returns the games that follow it. */
export async function startSeries(
  unit: Unit,
  first: Game,
  { rule, untilDate }: Recurrence,
  owner: Pick<Series, "organizerId" | "organizerPlays">,
): Promise<Game[]> {
  const schedule = scheduleFrom(rule, first.startAt, first.timeZone);
  const series: Series = {
    ...owner,
    id: randomUUID(),
    rule,
    anchor: schedule.anchor,
    anchorOccurrence: 0,
    untilDate,
    occurrences: countGames(schedule, untilDate),
    nextOccurrence: 1,
    template: pickTemplate(first),
    version: 0,
  };
  await saveSeries(unit, series);
  await updateGame(unit, first, { seriesId: series.id, occurrence: 0, detached: false });
  return topUp(unit, series);
}

/** Makes a locked series' games up to the horizon. Dates that passed meanwhile are skipped. */
export async function topUp(unit: Unit, series: Series): Promise<Game[]> {
  const { id: seriesId, organizerId, template } = series;
  const hostIds = [...(await holdUsers(unit, template.hostIds)).keys()];
  // Hosts who have left a group no longer post games to it.
  const groupIds = await holdGroups(unit, template.hostIds, template.groupIds);

  const games: Game[] = [];
  for (; series.nextOccurrence < series.occurrences; series.nextOccurrence++) {
    const occurrence = series.nextOccurrence;
    const startAt = occurrenceStart(scheduleOf(series), occurrence);
    if (startAt > unit.now + HORIZON) break;
    if (startAt <= unit.now) continue;
    const placement = { organizerId, startAt, seriesId, occurrence };
    const game = await insertGame(unit, { ...template, hostIds, groupIds }, placement);
    if (series.organizerPlays) await seatOrganizer(unit, game);
    games.push(game);
  }
  await saveSeries(unit, series);
  return games;
}

export async function topUpDueSeries(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom("series")
    .select("id")
    .where("nextStartAt", "<=", context.clock.now() + HORIZON)
    .execute();
  for (const { id } of due) {
    await transact(context, async (unit) => {
      await announceChange(unit, await topUp(unit, await lockSeries(unit, id)));
    });
  }
}
