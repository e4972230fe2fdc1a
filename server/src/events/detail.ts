import type { Player } from "@paddlerack/core/accounts/user";
import { closure, guestBlock, type Candidate } from "@paddlerack/core/events/eligibility";
import type { EventDetail } from "@paddlerack/core/events/event";
import { isPlaying, type Lineup } from "@paddlerack/core/events/lineup";
import type { Roster, RosterEntry, RsvpState } from "@paddlerack/core/events/rsvp";
import { toInstant } from "../platform/clock";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import { loadCircle } from "./game";
import { mayNudge } from "./nudges";
import { findOverlaps } from "./overlaps";
import { NO_PROFILE, playerLookup } from "./people";
import { loadLineup } from "./rosters";
import { viewGame } from "./summaries";

/** The caller checks access. */
export async function readDetail(
  context: Context,
  userId: string,
  eventId: string,
): Promise<EventDetail> {
  const { db, clock } = context;
  // The version is read first, so a roster is never older than the version that comes with it.
  const { event, viewer, summary } = await viewGame(context, userId, eventId);
  const [lineup, { hostIds }, groups, recurrence, overlaps] = await Promise.all([
    loadLineup(db, event),
    loadCircle(db, eventId),
    loadSharedGroups(db, userId, eventId),
    loadRecurrence(db, event.seriesId),
    findOverlaps(db, event, [userId]),
  ]);
  const playerIds = lineup.entries.map((entry) => entry.userId ?? entry.guestOf);
  const playerOf = await playerLookup(db, userId, [event.organizerId, ...hostIds, ...playerIds]);

  const now = clock.now();
  const isOpen = closure(event, now) === null;
  return {
    ...summary,
    ...lineup.counts,
    myRsvp: lineup.standings().get(userId) ?? null,
    notes: event.notes,
    guestsPerPlayer: event.guestsPerPlayer,
    opensBeforeMin: event.opensBeforeMin,
    recurrence,
    editCount: event.editCount,
    organizer: playerOf(event.organizerId),
    cohosts: hostIds.filter((id) => id !== event.organizerId).map(playerOf),
    groups,
    roster: presentRoster(lineup, playerOf, viewer, isOpen),
    overlaps: overlaps.get(userId) ?? [],
    may: {
      answer: isOpen,
      bringGuest: guestBlock(event, viewer, lineup, now) === null,
      host: isOpen && viewer.isHost,
      nudge: viewer.isHost && groups.length > 0 && mayNudge(event, now),
    },
    createdAt: toInstant(event.createdAt),
    serverTime: toInstant(now),
  };
}

function loadSharedGroups(
  db: Database,
  userId: string,
  eventId: string,
): Promise<EventDetail["groups"]> {
  return db
    .selectFrom("eventGroups")
    .innerJoin("memberships", "memberships.groupId", "eventGroups.groupId")
    .innerJoin("groups", "groups.id", "eventGroups.groupId")
    .select(["groups.id", "groups.name"])
    .where("eventId", "=", eventId)
    .where("memberships.userId", "=", userId)
    .where("memberships.state", "=", "active")
    .orderBy("groups.name")
    .execute();
}

async function loadRecurrence(
  db: Database,
  seriesId: string | null,
): Promise<EventDetail["recurrence"]> {
  if (!seriesId) return null;
  return db
    .selectFrom("series")
    .select(["rule", "untilDate"])
    .where("id", "=", seriesId)
    .executeTakeFirstOrThrow();
}

function presentRoster(
  lineup: Lineup,
  playerOf: (userId: string) => Player,
  viewer: Candidate,
  isOpen: boolean,
): Roster {
  const present = (state: RsvpState): RosterEntry[] =>
    lineup.list(state).map((entry, index) => {
      const { entryId, userId, guestName, guestOf } = entry;
      return {
        ...(userId ? playerOf(userId) : { userId, displayName: guestName ?? "", ...NO_PROFILE }),
        entryId,
        guestOf: guestOf ? playerOf(guestOf) : null,
        position: state === "waitlist" ? index + 1 : null,
        unacknowledged: entry.unacknowledged && (viewer.isHost || userId === viewer.userId),
        removable: isOpen && isPlaying(entry) && (viewer.isHost || guestOf === viewer.userId),
      };
    });
  return { going: present("going"), waitlist: present("waitlist"), notGoing: present("notGoing") };
}
