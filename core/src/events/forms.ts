import * as z from "zod";
import { duprSchema } from "../accounts/dupr";
import { clientIdSchema, idSchema, instantSchema, localDateSchema, typedText } from "../fields";
import { seriesRuleSchema } from "./event";

export const EVENT_LIMITS = {
  title: 100,
  locationText: 200,
  notes: 2000,
  cancelReason: 300,
  minPlayers: 2,
  maxPlayers: 64,
  minDurationMin: 15,
  maxDurationMin: 24 * 60,
  guestsPerPlayer: 3,
  maxOpensBeforeMin: 60 * 24 * 60,
  groups: 20,
  cohosts: 10,
  occurrences: 52,
  yearsAhead: 5,
} as const;

function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Use a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

function distinctIds(max: number): z.ZodType<string[], string[]> {
  return z
    .array(idSchema)
    .max(max, `Choose at most ${max}`)
    .transform((ids) => [...new Set(ids)]);
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

const timeZoneSchema = z.string().max(64).refine(isTimeZone, "Not a known time zone");

export const recurrenceSchema = z.object({ rule: seriesRuleSchema, untilDate: localDateSchema });
export type Recurrence = z.infer<typeof recurrenceSchema>;

const essentials = {
  title: typedText(1, EVENT_LIMITS.title),
  startAt: instantSchema,
  /** The organizer's. A court's own zone takes its place. */
  timeZone: timeZoneSchema,
  durationMin: wholeNumber(EVENT_LIMITS.minDurationMin, EVENT_LIMITS.maxDurationMin),
  playerLimit: wholeNumber(EVENT_LIMITS.minPlayers, EVENT_LIMITS.maxPlayers),
};

const options = z
  .object({
    courtId: idSchema.nullable(),
    locationText: typedText(0, EVENT_LIMITS.locationText)
      .transform((text) => text || null)
      .nullable(),
    /** With none, the game is open to whoever holds its link. */
    groupIds: distinctIds(EVENT_LIMITS.groups),
    cohostIds: distinctIds(EVENT_LIMITS.cohosts),
    duprMin: duprSchema.nullable(),
    duprMax: duprSchema.nullable(),
    notes: typedText(0, EVENT_LIMITS.notes),
    guestsPerPlayer: wholeNumber(0, EVENT_LIMITS.guestsPerPlayer),
    /** Sign-ups open this long before the start; null opens them at once. */
    opensBeforeMin: wholeNumber(1, EVENT_LIMITS.maxOpensBeforeMin).nullable(),
    recurrence: recurrenceSchema.nullable(),
  })
  .partial().shape;

type Combination = Pick<z.output<z.ZodObject<typeof options>>, "courtId" | "locationText"> & {
  duprMin?: number | null;
  duprMax?: number | null;
};

/** What is wrong between fields, as a message for each. */
export function combinationProblems(fields: Combination): Record<string, string> {
  const problems: Record<string, string> = {};
  if (!fields.courtId && !fields.locationText) {
    problems.locationText = "Pick a court or type a location";
  }
  if (fields.duprMin && fields.duprMax && fields.duprMin > fields.duprMax) {
    problems.duprMax = "The maximum can't be below the minimum";
  }
  return problems;
}

export const newEventSchema = z
  .object({
    ...essentials,
    ...options,
    /** Gives the organizer a spot, in each game of a series, if their DUPR fits. */
    playing: z.boolean().optional(),
    clientId: clientIdSchema.optional(),
  })
  .superRefine((fields, context) => {
    for (const [field, message] of Object.entries(combinationProblems(fields))) {
      context.addIssue({ code: "custom", path: [field], message });
    }
  });
export type NewEventInput = z.input<typeof newEventSchema>;
export type NewEvent = z.output<typeof newEventSchema>;

/** In a series: just this game, or this one and those after it. */
export const scopeSchema = z.enum(["one", "future"]);
export type Scope = z.infer<typeof scopeSchema>;

export const eventEditSchema = z
  .object({
    ...essentials,
    ...options,
    scope: scopeSchema,
    /** The `editCount` that the form was opened with. Another host's edit since refuses this one. */
    ifEditCount: z.int(),
    clientId: clientIdSchema,
  })
  .partial();
export type EventEditInput = z.input<typeof eventEditSchema>;
export type EventEdit = z.output<typeof eventEditSchema>;

export const cancellationSchema = z
  .object({ scope: scopeSchema, reason: typedText(0, EVENT_LIMITS.cancelReason) })
  .partial();
export type Cancellation = z.infer<typeof cancellationSchema>;

export const seriesPreviewQuerySchema = recurrenceSchema.extend({
  startAt: instantSchema,
  timeZone: timeZoneSchema,
  courtId: idSchema.optional(),
});
export type SeriesPreviewQuery = z.infer<typeof seriesPreviewQuerySchema>;

export const seriesPreviewSchema = z.object({ timeZone: z.string(), dates: z.array(z.string()) });
export type SeriesPreview = z.infer<typeof seriesPreviewSchema>;

const boundSchema = z.union([instantSchema, localDateSchema], "Use an ISO 8601 time or date");

export const calendarQuerySchema = z.object({
  /** Games that start at or after this. The default is now. */
  from: boundSchema.optional(),
  /** Games that start before this time, or up to the end of this date in UTC. */
  to: boundSchema.optional(),
  /** One group's games, in place of the personal calendar. */
  groupId: idSchema.optional(),
  /** With `desc`, latest first, and `from` has no default. */
  order: z.enum(["asc", "desc"]).default("asc"),
  limit: z.coerce.number<number>().int().min(1).max(500).default(200),
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\w-]{1,64}$/, "Not a valid cursor")
    .optional(),
});
export type CalendarQueryInput = z.input<typeof calendarQuerySchema>;
export type CalendarQuery = z.output<typeof calendarQuerySchema>;
