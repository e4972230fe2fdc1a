import type { MyRsvp, RosterCounts } from "./rsvp";

export interface RsvpUpdate extends RosterCounts {
  eventId: string;
  version: number;
}

export interface OwnRsvpUpdate {
  eventId: string;
  version: number;
  myRsvp: MyRsvp | null;
}

export interface EventServerEvents {
  /** A roster changed. Sent to the game's room, its groups' rooms, its hosts and its players. */
  "rsvp.updated": RsvpUpdate;
  /** To one user, just before `rsvp.updated`, when their state or place changed. */
  "rsvp.mine": OwnRsvpUpdate;
  /** These games were made, edited, cancelled, opened or unshared: fetch them and lists again. */
  "events.changed": { eventIds: string[] };
}
