import * as z from "zod";
import { playerSchema } from "../accounts/user";
import { myRsvpSchema, rosterCountsSchema, rosterSchema } from "./rsvp";

export const seriesRuleSchema = z.enum(["weekly", "biweekly", "monthly"]);
export type SeriesRule = z.infer<typeof seriesRuleSchema>;

/** Why a player can't ask for a spot. Each is also the refusal that asking would get. */
export const joinBlockSchema = z.enum([
  "event_cancelled",
  "event_past",
  "signups_not_open",
  "dupr_missing",
  "dupr_out_of_range",
]);
export type JoinBlock = z.infer<typeof joinBlockSchema>;

/** A game as lists and cards show it. */
export const eventSummarySchema = rosterCountsSchema.extend({
  id: z.string(),
  organizerId: z.string(),
  title: z.string(),
  startAt: z.string(),
  timeZone: z.string(),
  durationMin: z.number(),
  courtId: z.string().nullable(),
  court: z
    .object({ name: z.string(), address: z.string(), lat: z.number(), lng: z.number() })
    .nullable(),
  locationText: z.string().nullable(),
  playerLimit: z.number(),
  duprMin: z.number().nullable(),
  duprMax: z.number().nullable(),
  visibility: z.enum(["link", "groups"]),
  groupIds: z.array(z.string()),
  seriesId: z.string().nullable(),
  status: z.enum(["scheduled", "cancelled"]),
  cancelReason: z.string().nullable(),
  /** When sign-ups open; null if they always were. */
  opensAt: z.string().nullable(),
  /** Rises with every change, answers included. Of two copies, keep the higher. */
  version: z.number(),
  isHost: z.boolean(),
  myRsvp: myRsvpSchema.nullable(),
  /** It matters only to a viewer with no spot or place, who would have to ask for one. */
  joinBlock: joinBlockSchema.nullable(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

export const overlapSchema = eventSummarySchema.pick({ id: true, title: true, startAt: true });
export type Overlap = z.infer<typeof overlapSchema>;

export const eventDetailSchema = eventSummarySchema.extend({
  notes: z.string(),
  guestsPerPlayer: z.number(),
  opensBeforeMin: z.number().nullable(),
  recurrence: z.object({ rule: seriesRuleSchema, untilDate: z.string() }).nullable(),
  /** Rises only when a host edits. Send it back as `ifEditCount`. */
  editCount: z.number(),
  organizer: playerSchema,
  cohosts: z.array(playerSchema),
  /** Those of the game's groups that the viewer belongs to. */
  groups: z.array(z.object({ id: z.string(), name: z.string() })),
  roster: rosterSchema,
  /** The viewer's other games, going or waitlisted, that run at the same time. */
  overlaps: z.array(overlapSchema),
  may: z.object({
    answer: z.boolean(),
    bringGuest: z.boolean(),
    /** Edit, delete, and change the roster. */
    host: z.boolean(),
    nudge: z.boolean(),
  }),
  createdAt: z.string(),
  /** For counting down to `opensAt` whatever the phone's clock says. */
  serverTime: z.string(),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

export const rsvpResultSchema = myRsvpSchema.extend({
  ...rosterCountsSchema.shape,
  eventId: z.string(),
  version: z.number(),
  overlaps: z.array(overlapSchema),
});
export type RsvpResult = z.infer<typeof rsvpResultSchema>;

export const unansweredSchema = z.object({
  items: z.array(playerSchema),
  /** May pass the number of items, which stop at 500. */
  total: z.number(),
  /** Null when a nudge can be sent now. */
  nextNudgeAt: z.string().nullable(),
});
export type Unanswered = z.infer<typeof unansweredSchema>;

export const nudgeResultSchema = z.object({ nudged: z.number(), nextNudgeAt: z.string() });
export type NudgeResult = z.infer<typeof nudgeResultSchema>;

export function placeName(event: Pick<EventSummary, "court" | "locationText">): string {
  return event.court?.name ?? event.locationText ?? "";
}
