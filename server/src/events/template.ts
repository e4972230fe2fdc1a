import { toThousandths } from "@paddlerack/core/accounts/dupr";
import { DAY } from "@paddlerack/core/durations";
import { combinationProblems, EVENT_LIMITS, type EventEdit } from "@paddlerack/core/events/forms";
import { requireVisibleCourt } from "../courts";
import type { GameSettings } from "../platform/database/tables/events";
import { invalidInput } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { requireKnownPlayers, requireOwnGroups } from "./admission";
import type { Circle } from "./game";

/** All that a host decides about a game, apart from its start. A series keeps one. */
export type Template = GameSettings & Circle;

export function blankTemplate(organizerId: string): Template {
  return {
    title: "",
    timeZone: "UTC",
    durationMin: 0,
    courtId: null,
    locationText: null,
    playerLimit: 0,
    duprMinThousandths: null,
    duprMaxThousandths: null,
    notes: "",
    guestsPerPlayer: 0,
    opensBeforeMin: null,
    visibility: "link",
    groupIds: [],
    hostIds: [organizerId],
  };
}

const TEMPLATE_FIELDS = Object.keys(blankTemplate("")) as (keyof Template)[];

/** The template's own fields, leaving out those that aren't set. */
export function pickTemplate<Source extends Partial<Template>>(
  source: Source,
): Pick<Source, keyof Template> {
  const given = TEMPLATE_FIELDS.filter((field) => source[field] !== undefined);
  const entries = given.map((field) => [field, source[field]]);
  return Object.fromEntries(entries) as Pick<Source, keyof Template>;
}

export function difference(ids: string[], others: string[]): string[] {
  return ids.filter((id) => !others.includes(id));
}

export function parseStart(instant: string, now: number): number {
  const startAt = Date.parse(instant);
  if (startAt <= now) throw invalidInput({ startAt: "Pick a start in the future" });
  if (startAt > now + EVENT_LIMITS.yearsAhead * 366 * DAY) {
    throw invalidInput({ startAt: `Pick a start within ${EVENT_LIMITS.yearsAhead} years` });
  }
  return startAt;
}

export function requireCoherent(template: Template): void {
  const problems = combinationProblems({
    ...template,
    duprMin: template.duprMinThousandths,
    duprMax: template.duprMaxThousandths,
  });
  if (Object.keys(problems).length > 0) throw invalidInput(problems);
}

/** Turns a form into changes to a template, checking each court, group and co-host that is new. */
export async function readForm(
  unit: Unit,
  userId: string,
  current: Template & { id?: string; organizerId: string },
  form: EventEdit,
): Promise<Partial<Template>> {
  const changes: Partial<Template> = pickTemplate({
    ...form,
    ...(await readPlace(unit, userId, current, form)),
    duprMinThousandths: form.duprMin && toThousandths(form.duprMin),
    duprMaxThousandths: form.duprMax && toThousandths(form.duprMax),
  });

  if (form.groupIds) {
    await requireOwnGroups(unit, userId, difference(form.groupIds, current.groupIds));
    // A game whose groups were all deleted has none either, and stays closed.
    if (form.groupIds.length > 0) changes.visibility = "groups";
    else if (current.groupIds.length > 0) changes.visibility = "link";
  }
  if (form.cohostIds) {
    const organizer = current.hostIds.filter((id) => id === current.organizerId);
    changes.hostIds = [...new Set([...organizer, ...form.cohostIds])];
    if (changes.hostIds.length === 0) throw invalidInput({ cohostIds: "A game needs a host" });
    const named = difference(changes.hostIds, current.hostIds);
    await requireKnownPlayers(unit, userId, { ...current, ...changes }, "cohostIds", named);
  }
  return changes;
}

/** A new court replaces a typed location, and the other way round, unless both are given. */
async function readPlace(
  { db }: Unit,
  userId: string,
  current: Template,
  form: EventEdit,
): Promise<Partial<Template>> {
  const { courtId = form.locationText ? null : undefined } = form;
  if (courtId === undefined) return current.courtId ? { timeZone: undefined } : {};
  if (courtId === null) return { courtId, timeZone: form.timeZone ?? current.timeZone };
  const isNew = courtId !== current.courtId;
  const { timeZone } = isNew ? await requireVisibleCourt(db, userId, courtId) : current;
  return { courtId, timeZone, locationText: form.locationText ?? null };
}
