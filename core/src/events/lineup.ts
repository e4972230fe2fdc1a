import type { RefusalCode } from "../refusals";
import {
  MAX_WAITLIST,
  type MyRsvp,
  type RosterAction,
  type RosterCounts,
  type RsvpState,
} from "./rsvp";

/** A player or a guest on a roster. */
export interface Entry {
  readonly entryId: string;
  readonly userId: string | null;
  readonly guestName: string | null;
  readonly guestOf: string | null;
  readonly state: RsvpState;
  /** The order within a state, lowest first. */
  readonly ticket: number;
  readonly unacknowledged: boolean;
}

export type Person = Pick<Entry, "entryId" | "userId" | "guestName" | "guestOf">;

export interface Move {
  action: RosterAction;
  person: Person;
  byUserId: string | null;
}

export function asPlayer(userId: string): Person {
  return { entryId: userId, userId, guestName: null, guestOf: null };
}

export function isPlaying(entry: { state: RsvpState } | null | undefined): boolean {
  return entry?.state === "going" || entry?.state === "waitlist";
}

/**
 * The rules of a roster. After every call, no more are going than the limit allows, and nobody
 * waits beside a free spot. A call that returns a refusal has changed nothing. Entries are
 * replaced and never altered, so one that is still the same object needs no saving.
 */
export class Lineup {
  /** What has happened since it was loaded, in order. */
  readonly moves: Move[] = [];
  private readonly byId = new Map<string, Entry>();
  private readonly lists: Record<RsvpState, Entry[]> = { going: [], waitlist: [], notGoing: [] };
  private lastTicket = 0;

  constructor(
    private limit: number,
    entries: readonly Entry[],
  ) {
    for (const entry of [...entries].sort((a, b) => a.ticket - b.ticket)) {
      this.byId.set(entry.entryId, entry);
      this.lists[entry.state].push(entry);
      this.lastTicket = entry.ticket;
    }
  }

  get counts(): RosterCounts {
    const { going, waitlist, notGoing } = this.lists;
    return { going: going.length, waitlist: waitlist.length, notGoing: notGoing.length };
  }

  get entries(): Entry[] {
    return [...this.byId.values()];
  }

  list(state: RsvpState): readonly Entry[] {
    return this.lists[state];
  }

  find(entryId: string): Entry | undefined {
    return this.byId.get(entryId);
  }

  guestsOf(userId: string): Entry[] {
    const { going, waitlist } = this.lists;
    return [...going, ...waitlist].filter((entry) => entry.guestOf === userId);
  }

  /** Where each player stands, by user id. */
  standings(): Map<string, MyRsvp> {
    const standings = new Map<string, MyRsvp>();
    for (const list of Object.values(this.lists)) {
      list.forEach(({ userId, state, unacknowledged }, index) => {
        const position = state === "waitlist" ? index + 1 : null;
        if (userId) standings.set(userId, { state, position, unacknowledged });
      });
    }
    return standings;
  }

  /** Gives a spot, or else the last place in the queue. Asking again changes nothing. */
  join(person: Person, byUserId: string | null = null): RefusalCode | undefined {
    if (isPlaying(this.find(person.entryId))) return;
    if (this.lists.waitlist.length >= MAX_WAITLIST) return "waitlist_full";
    const hasSpot = this.lists.going.length < this.limit;
    this.append(person, hasSpot ? "going" : "waitlist");
    this.moves.push({ action: hasSpot ? "joined" : "waitlisted", person, byUserId });
  }

  decline(userId: string): void {
    const entry = this.find(userId);
    if (entry?.state === "notGoing") return;
    if (entry) return this.release(entry, "left", null);
    this.append(asPlayer(userId), "notGoing");
    this.moves.push({ action: "declined", person: asPlayer(userId), byUserId: null });
  }

  remove(entryId: string, byUserId: string): void {
    const entry = this.find(entryId);
    if (entry && isPlaying(entry)) this.release(entry, "removed", byUserId);
  }

  /** Forgets players who can no longer see the game. All go first, so that none is promoted. */
  dismiss(userIds: Iterable<string>): void {
    for (const userId of userIds) {
      const entry = this.find(userId);
      if (!entry) continue;
      if (isPlaying(entry)) this.unseat(entry, "lostAccess", null);
      else this.erase(userId);
    }
    this.fillSpots();
  }

  moveToFront(entryId: string, byUserId: string): RefusalCode | undefined {
    const entry = this.find(entryId);
    const [first] = this.lists.waitlist;
    if (!first || entry?.state !== "waitlist") return "not_waitlisted";
    if (entry === first) return;
    const moved = { ...entry, ticket: first.ticket - 1 };
    this.erase(entryId);
    this.byId.set(entryId, moved);
    this.lists.waitlist.unshift(moved);
    this.moves.push({ action: "movedToFront", person: moved, byUserId });
  }

  setLimit(limit: number): RefusalCode | undefined {
    if (limit < this.lists.going.length) return "limit_below_going";
    this.limit = limit;
    this.fillSpots();
  }

  acknowledge(userId: string): void {
    const entry = this.find(userId);
    if (!entry?.unacknowledged) return;
    const acknowledged = { ...entry, unacknowledged: false };
    this.byId.set(userId, acknowledged);
    this.lists.going[this.lists.going.indexOf(entry)] = acknowledged;
  }

  private release(entry: Entry, action: RosterAction, byUserId: string | null): void {
    this.unseat(entry, action, byUserId);
    if (entry.userId) this.append(entry, "notGoing");
    this.fillSpots();
  }

  private unseat(entry: Entry, action: RosterAction, byUserId: string | null): void {
    for (const person of [entry, ...this.guestsOf(entry.entryId)]) {
      this.erase(person.entryId);
      this.moves.push({ action, person, byUserId });
    }
  }

  private fillSpots(): void {
    const free = this.limit - this.lists.going.length;
    for (const person of this.lists.waitlist.slice(0, Math.max(free, 0))) {
      this.append(person, "going", person.userId !== null);
      this.moves.push({ action: "promoted", person, byUserId: null });
    }
  }

  private append(person: Person, state: RsvpState, unacknowledged = false): void {
    this.erase(person.entryId);
    const entry = { ...person, state, ticket: ++this.lastTicket, unacknowledged };
    this.byId.set(entry.entryId, entry);
    this.lists[state].push(entry);
  }

  private erase(entryId: string): void {
    const entry = this.find(entryId);
    if (!entry) return;
    this.byId.delete(entryId);
    const list = this.lists[entry.state];
    list.splice(list.indexOf(entry), 1);
  }
}
