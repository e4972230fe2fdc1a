import type { SeriesRule } from "@paddlerack/core/events/event";
import type { RosterAction, RsvpState } from "@paddlerack/core/events/rsvp";

/** What a host sets, apart from the start, the groups and the co-hosts. */
export interface GameSettings {
  title: string;
  timeZone: string;
  durationMin: number;
  courtId: string | null;
  locationText: string | null;
  playerLimit: number;
  duprMinThousandths: number | null;
  duprMaxThousandths: number | null;
  notes: string;
  guestsPerPlayer: number;
  opensBeforeMin: number | null;
  /** Stored, so that a game whose only group is deleted doesn't fall open to its link. */
  visibility: "link" | "groups";
}

export interface EventsTable extends GameSettings {
  id: string;
  organizerId: string;
  startAt: number;
  seriesId: string | null;
  /** Its number in the series, from 0. */
  occurrence: number | null;
  /** Edited by itself, so that "all future" edits pass it by. */
  detached: boolean;
  status: "scheduled" | "cancelled";
  cancelReason: string | null;
  /** When to tell the groups that sign-ups are open; null once they were told. */
  announceAt: number | null;
  nudgedAt: number | null;
  going: number;
  waitlist: number;
  notGoing: number;
  /** How many history lines it has. */
  historyCount: number;
  version: number;
  editCount: number;
  createdAt: number;
}

export interface SeriesTable {
  id: string;
  organizerId: string;
  rule: SeriesRule;
  /** The wall-clock start of occurrence `anchorOccurrence`, from which the others are counted. */
  anchor: string;
  anchorOccurrence: number;
  untilDate: string;
  occurrences: number;
  /** Every occurrence before this one was made, or missed, and is never made again. */
  nextOccurrence: number;
  /** When that occurrence starts; null once there is none. */
  nextStartAt: number | null;
  organizerPlays: boolean;
  /** JSON: the settings, groups and hosts that new occurrences get. */
  template: string;
  version: number;
}

export interface RsvpsTable {
  eventId: string;
  /** A player's user id, or a guest's own id. */
  entryId: string;
  userId: string | null;
  guestName: string | null;
  guestOf: string | null;
  state: RsvpState;
  /** The order within a state, lowest first. */
  ticket: number;
  unacknowledged: boolean;
  startAt: number;
  updatedAt: number;
}

// Each `startAt` outside `events` is a copy, so that a calendar is a few index ranges.
export interface EventsTables {
  events: EventsTable;
  series: SeriesTable;
  eventGroups: { eventId: string; groupId: string; startAt: number };
  /** The organizer and the co-hosts. */
  eventHosts: { eventId: string; userId: string; startAt: number };
  rsvps: RsvpsTable;
  rosterHistory: {
    eventId: string;
    line: number;
    action: RosterAction;
    userId: string | null;
    guestName: string | null;
    byUserId: string | null;
    at: number;
  };
  /** One for each reminder sent. A game that moves has a new start, and so a new reminder. */
  sentReminders: { eventId: string; userId: string; startAt: number };
}
