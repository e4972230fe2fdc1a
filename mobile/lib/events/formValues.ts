import type { Player } from "@paddlerack/core/accounts/user";
import type { EventDetail, SeriesRule } from "@paddlerack/core/events/event";
import { newEventSchema, type NewEvent, type NewEventInput } from "@paddlerack/core/events/forms";
import { DateTime } from "luxon";
import { deviceTimeZone } from "@/lib/dates";

export type Cohost = Pick<Player, "userId" | "displayName">;

/** A game as its form holds it: a day and a time on the clock of `timeZone`, and text as typed. */
export interface GameValues {
  title: string;
  day: string;
  time: string;
  timeZone: string;
  durationMin: number;
  courtId: string | null;
  locationText: string;
  playerLimit: number;
  visibility: "link" | "groups";
  groupIds: string[];
  playing: boolean;
  duprMin: string;
  duprMax: string;
  guestsPerPlayer: number;
  /** Zero opens sign-ups at once. */
  opensBeforeMin: number;
  cohosts: Cohost[];
  rule: SeriesRule | "none";
  untilDate: string;
  notes: string;
}

export type GameProblems = Partial<Record<keyof GameValues, string>>;

const DAY_FORMAT = "yyyy-MM-dd";
const USUAL_HOUR = 18;

/** Luxon reads the phone's own zone from `Date`, which every JavaScript engine gets right. */
function clockOf(timeZone: string): { zone: string; locale: string } {
  return { zone: timeZone === deviceTimeZone() ? "system" : timeZone, locale: "en-US" };
}

function wallClock(start: DateTime): Pick<GameValues, "day" | "time"> {
  return { day: start.toFormat(DAY_FORMAT), time: start.toFormat("HH:mm") };
}

/** Null until both the day and the time are filled in. */
export function startOf({
  day,
  time,
  timeZone,
}: Pick<GameValues, "day" | "time" | "timeZone">): string | null {
  return DateTime.fromISO(`${day}T${time}`, clockOf(timeZone)).toUTC().toISO();
}

/** Where a new series ends unless its host says otherwise. */
export function usualEndDate(day: string, rule: SeriesRule): string {
  const end = DateTime.fromISO(day).plus(rule === "monthly" ? { months: 5 } : { weeks: 11 });
  return end.toISODate() ?? "";
}

export function blankValues(now: number, groupIds: string[]): GameValues {
  const soonest = DateTime.fromMillis(now, clockOf(deviceTimeZone())).plus({ hours: 2 });
  return {
    title: "Open play",
    ...wallClock(
      soonest
        .plus({ days: soonest.hour < USUAL_HOUR ? 0 : 1 })
        .set({ hour: USUAL_HOUR, minute: 0 }),
    ),
    timeZone: deviceTimeZone(),
    durationMin: 120,
    courtId: null,
    locationText: "",
    playerLimit: 8,
    visibility: groupIds.length > 0 ? "groups" : "link",
    groupIds,
    playing: true,
    duprMin: "",
    duprMax: "",
    guestsPerPlayer: 0,
    opensBeforeMin: 0,
    cohosts: [],
    rule: "none",
    untilDate: "",
    notes: "",
  };
}

/** From a game, or from the body of a write that is yet to sync. */
export function valuesOf(game: NewEvent & { cohosts?: Cohost[] }): GameValues {
  const { title, timeZone, durationMin, playerLimit, groupIds = [], cohosts = [] } = game;
  const cohostIds = game.cohostIds ?? cohosts.map(({ userId }) => userId);
  return {
    ...{ title, timeZone, durationMin, playerLimit, groupIds },
    ...wallClock(DateTime.fromISO(game.startAt, clockOf(timeZone))),
    courtId: game.courtId ?? null,
    locationText: game.locationText ?? "",
    visibility: groupIds.length > 0 ? "groups" : "link",
    playing: game.playing ?? true,
    duprMin: String(game.duprMin ?? ""),
    duprMax: String(game.duprMax ?? ""),
    guestsPerPlayer: game.guestsPerPlayer ?? 0,
    opensBeforeMin: game.opensBeforeMin ?? 0,
    cohosts: cohostIds.map((userId) => ({
      userId,
      displayName: cohosts.find((host) => host.userId === userId)?.displayName ?? "Co-host",
    })),
    rule: game.recurrence?.rule ?? "none",
    untilDate: game.recurrence?.untilDate ?? "",
    notes: game.notes ?? "",
  };
}

/** The same game once more: the next time that its weekday and hour come round. */
export function repeatValues(game: EventDetail, myId: string | undefined, now: number): GameValues {
  const start = DateTime.fromISO(game.startAt, clockOf(game.timeZone));
  const weeksSince = Math.floor(DateTime.fromMillis(now).diff(start, "weeks").weeks);
  const cohosts = game.isHost ? game.cohosts.filter(({ userId }) => userId !== myId) : [];
  return {
    ...valuesOf({ ...game, cohosts, groupIds: game.groups.map(({ id }) => id), recurrence: null }),
    ...wallClock(start.plus({ weeks: Math.max(1, weeksSince + 1) })),
  };
}

function inputOf(values: GameValues): NewEventInput {
  const {
    title,
    timeZone,
    durationMin,
    courtId,
    playerLimit,
    guestsPerPlayer,
    notes,
    rule,
    untilDate,
    playing,
  } = values;
  return {
    ...{ title, timeZone, durationMin, courtId, playerLimit, guestsPerPlayer, notes, playing },
    startAt: startOf(values) ?? "",
    locationText: courtId ? null : values.locationText,
    groupIds: values.visibility === "groups" ? [...values.groupIds].sort() : [],
    cohostIds: values.cohosts.map(({ userId }) => userId).sort(),
    duprMin: values.duprMin.trim() || null,
    duprMax: values.duprMax.trim() || null,
    opensBeforeMin: values.opensBeforeMin || null,
    recurrence: rule === "none" ? null : { rule, untilDate },
  };
}

const FORM_FIELDS: Record<string, keyof GameValues> = {
  startAt: "day",
  recurrence: "untilDate",
  cohostIds: "cohosts",
  courtId: "locationText",
};

/** The form's field for a path in the API's body, such as `recurrence.untilDate`. */
export function formFieldOf(path: string): keyof GameValues {
  const [name = ""] = path.split(".");
  return FORM_FIELDS[name] ?? (name as keyof GameValues);
}

/** Checks the form with the server's own schema. */
export function checkValues(
  values: GameValues,
  now: number,
): { game?: NewEvent; problems: GameProblems } {
  const input = inputOf(values);
  const { data, error } = newEventSchema.safeParse(input);
  const problems: GameProblems = {};
  for (const { path, message } of error?.issues ?? [])
    problems[formFieldOf(path.join("."))] ??= message;

  if (!input.startAt) problems.day = "Choose a date and a time";
  else if (Date.parse(input.startAt) <= now) problems.day = "The start must be in the future";
  if (values.visibility === "groups" && values.groupIds.length === 0)
    problems.groupIds = "Choose at least one group";
  if (values.rule !== "none" && values.untilDate < values.day)
    problems.untilDate = "Choose an end date on or after the first game";
  return { game: Object.keys(problems).length === 0 ? data : undefined, problems };
}

/** The entries of `after` that differ from `before`. */
export function changesBetween<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const differs = ([key, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[key as keyof Fields]);
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<Fields>;
}

/** What to send for an edit: only the fields that the host changed. */
export function editOf(saved: EventDetail, edited: NewEvent): Partial<NewEvent> {
  return changesBetween(newEventSchema.safeParse(inputOf(valuesOf(saved))).data ?? {}, edited);
}
