import type { EventEdit } from "@paddlerack/core/events/forms";
import { occurrenceDate, occurrenceStart, reschedule } from "@paddlerack/core/events/recurrence";
import { invalidInput } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { cancelGames } from "./cancel";
import { updateGame, type Game } from "./game";
import { reviseGame, type Revision } from "./revise";
import {
  countGames,
  lockOccurrences,
  lockSeries,
  requireProForSeries,
  saveSeries,
  scheduleOf,
  shortenSeries,
  startSeries,
  topUp,
  type Series,
} from "./series";
import { requireCoherent, type Template } from "./template";

/** Carries an edit on to the series, and to its later games that have no changes of their own. */
export async function reviseLaterGames(
  unit: Unit,
  before: Game,
  edited: Game,
  changes: Partial<Template>,
): Promise<Revision[]> {
  const { seriesId, occurrence, startAt } = edited;
  if (!seriesId || occurrence === null) return [];
  const series = await lockSeries(unit, seriesId);
  const schedule = scheduleOf(series);
  series.template = { ...series.template, ...changes };
  requireCoherent(series.template);

  const { timeZone } = series.template;
  const isRescheduled = startAt !== before.startAt || timeZone !== schedule.timeZone;
  if (isRescheduled) {
    const moved = reschedule(schedule, occurrence, startAt, timeZone);
    series.anchor = moved.anchor;
    series.anchorOccurrence = moved.anchorOccurrence;
    // Moving from Mondays to Tuesdays must not drop the last game.
    const lastDate = occurrenceDate(moved, series.occurrences - 1);
    if (lastDate > series.untilDate) series.untilDate = lastDate;
  }
  await saveSeries(unit, series);

  const revisions: Revision[] = [];
  for (const game of await lockOccurrences(unit, series, occurrence + 1)) {
    if (game.detached || game.occurrence === null) continue;
    const start = isRescheduled
      ? occurrenceStart(scheduleOf(series), game.occurrence)
      : game.startAt;
    const revision = await reviseGame(unit, game, { ...changes, startAt: start });
    if (revision) revisions.push(revision);
  }
  return revisions;
}

/** Starts, ends, lengthens or re-times a series at this game. Returns the games to announce. */
export async function changeRecurrence(
  unit: Unit,
  hostId: string,
  game: Game,
  { recurrence, scope }: EventEdit,
): Promise<Game[]> {
  if (recurrence === undefined) return [];
  const series = game.seriesId ? await lockSeries(unit, game.seriesId) : undefined;
  if (series?.rule === recurrence?.rule && series?.untilDate === recurrence?.untilDate) return [];
  if (series && scope !== "future") {
    throw invalidInput({ recurrence: "A change to the repeat applies to all future games" });
  }
  await updateGame(unit, game, { editCount: game.editCount + 1 });

  const occurrence = game.occurrence ?? 0;
  const organizerId = game.hostIds.includes(game.organizerId) ? game.organizerId : hostId;
  if (series && series.rule === recurrence?.rule) {
    const count = countGames(scheduleOf(series), recurrence.untilDate, occurrence);
    if (count > series.occurrences) await requireProForSeries(unit.db, hostId);
    else await endSeries(unit, hostId, series, count);
    const resized = { ...series, organizerId, occurrences: count, untilDate: recurrence.untilDate };
    return [game, ...(await topUp(unit, resized))];
  }

  if (series) await endSeries(unit, hostId, series, occurrence + 1);
  if (!recurrence) return [game];
  await requireProForSeries(unit.db, hostId);
  const owner = { organizerId, organizerPlays: series?.organizerPlays ?? false };
  return [game, ...(await startSeries(unit, game, recurrence, owner))];
}

async function endSeries(unit: Unit, hostId: string, series: Series, count: number): Promise<void> {
  const surplus = await lockOccurrences(unit, series, count);
  await cancelGames(unit, surplus, hostId, "The series' dates changed.");
  // Their numbers are freed, so that a host who lengthens the series again gets those dates back.
  await unit.db
    .updateTable("events")
    .set({ occurrence: null })
    .where("seriesId", "=", series.id)
    .where("occurrence", ">=", count)
    .execute();
  series.nextOccurrence = Math.min(series.nextOccurrence, count);
  await shortenSeries(unit, series, count);
}
