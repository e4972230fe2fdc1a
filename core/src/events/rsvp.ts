import * as z from "zod";
import { playerSchema } from "../accounts/user";
import { clientIdSchema, idSchema, typedText } from "../fields";

export const MAX_WAITLIST = 1000;

export const rsvpStateSchema = z.enum(["going", "waitlist", "notGoing"]);
export type RsvpState = z.infer<typeof rsvpStateSchema>;

export const myRsvpSchema = z.object({
  state: rsvpStateSchema,
  /** The place on the waitlist, from 1; null off it. */
  position: z.number().nullable(),
  /** Promoted from the waitlist, and yet to say "Got it". The spot is theirs all the same. */
  unacknowledged: z.boolean(),
});
export type MyRsvp = z.infer<typeof myRsvpSchema>;

/** Guests are counted. */
export const rosterCountsSchema = z.object({
  going: z.number(),
  waitlist: z.number(),
  notGoing: z.number(),
});
export type RosterCounts = z.infer<typeof rosterCountsSchema>;

export const rosterEntrySchema = playerSchema.extend({
  /** A player's user id, or a guest's own id. */
  entryId: z.string(),
  /** Null for a guest. */
  userId: z.string().nullable(),
  /** Who brought this guest; null for a player, and for a guest whom a host added. */
  guestOf: playerSchema.pick({ userId: true, displayName: true }).nullable(),
  position: z.number().nullable(),
  /** Shown to hosts and to the player; false for everybody else. */
  unacknowledged: z.boolean(),
  /** Whether the viewer may take this entry off the roster. */
  removable: z.boolean(),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const rosterSchema = z.object({
  going: z.array(rosterEntrySchema),
  waitlist: z.array(rosterEntrySchema),
  notGoing: z.array(rosterEntrySchema),
});
export type Roster = z.infer<typeof rosterSchema>;

export const answerSchema = z.object({ state: z.enum(["going", "notGoing"]) });
export type Answer = z.infer<typeof answerSchema>;

export const guestNameSchema = typedText(1, 50);

export const newGuestSchema = z.object({
  name: guestNameSchema,
  clientId: clientIdSchema.optional(),
});
export type NewGuest = z.infer<typeof newGuestSchema>;

export const hostAdditionSchema = z.union(
  [z.object({ userId: idSchema }), newGuestSchema],
  "Give a player's userId or a guest's name",
);
export type HostAddition = z.infer<typeof hostAdditionSchema>;

export const rosterActionSchema = z.enum([
  "joined",
  "waitlisted",
  "declined",
  "left",
  "promoted",
  "removed",
  "movedToFront",
  "lostAccess",
]);
export type RosterAction = z.infer<typeof rosterActionSchema>;

export const historyItemSchema = z.object({
  id: z.string(),
  at: z.string(),
  action: rosterActionSchema,
  /** Null for a guest. */
  userId: z.string().nullable(),
  displayName: z.string(),
  /** The host, or a guest's player, who did it; null if they did it themselves, or the queue did. */
  by: playerSchema.pick({ userId: true, displayName: true }).nullable(),
});
export type HistoryItem = z.infer<typeof historyItemSchema>;
