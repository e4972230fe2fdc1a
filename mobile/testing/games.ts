import type { EventDetail } from "@paddlerack/core/events/event";
import type { MyRsvp, RosterEntry } from "@paddlerack/core/events/rsvp";

export const GOING: MyRsvp = { state: "going", position: null, unacknowledged: false };
export const waitingAt = (position: number): MyRsvp => ({ ...GOING, state: "waitlist", position });

const player = (name: string) => ({
  userId: name,
  displayName: name,
  photoUrl: null,
  dupr: null,
  skillLevel: null,
});

export function rosterEntry(name: string): RosterEntry {
  return {
    ...player(name),
    entryId: name,
    guestOf: null,
    position: null,
    unacknowledged: false,
    removable: false,
  };
}

/** A game two days from now with one of its two spots taken, which the viewer hasn't answered. */
export function testGame(fields: Partial<EventDetail> = {}): EventDetail {
  const now = new Date().toISOString();
  return {
    id: "e1",
    organizerId: "Hana Host",
    organizer: player("Hana Host"),
    cohosts: [],
    title: "Open play",
    startAt: new Date(Date.now() + 48 * 3_600_000).toISOString(),
    timeZone: "America/New_York",
    durationMin: 90,
    courtId: null,
    court: null,
    locationText: "Example Park",
    playerLimit: 2,
    duprMin: null,
    duprMax: null,
    visibility: "link",
    groupIds: [],
    groups: [],
    seriesId: null,
    recurrence: null,
    status: "scheduled",
    cancelReason: null,
    opensAt: null,
    opensBeforeMin: null,
    notes: "",
    guestsPerPlayer: 0,
    version: 1,
    editCount: 0,
    going: 1,
    waitlist: 0,
    notGoing: 0,
    roster: { going: [rosterEntry("Hana Host")], waitlist: [], notGoing: [] },
    isHost: false,
    myRsvp: null,
    joinBlock: null,
    overlaps: [],
    may: { answer: true, bringGuest: false, host: false, nudge: false },
    createdAt: now,
    serverTime: now,
    ...fields,
  };
}
