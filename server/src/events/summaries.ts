import { fromThousandths } from "@paddlerack/core/accounts/dupr";
import { joinBlock, type Candidate } from "@paddlerack/core/events/eligibility";
import type { EventSummary } from "@paddlerack/core/events/event";
import type { MyRsvp } from "@paddlerack/core/events/rsvp";
import { loadUser } from "../accounts";
import { toInstant } from "../platform/clock";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import type { EventsTable } from "../platform/database/tables/events";
import { notFound } from "../platform/refusal";
import { opensAtInstant } from "./refusals";

export interface GameView {
  event: EventsTable;
  viewer: Candidate;
  summary: EventSummary;
}

async function loadGroupIds(db: Database, eventIds: string[]): Promise<Map<string, string[]>> {
  const shares = await db
    .selectFrom("eventGroups")
    .select(["eventId", "groupId"])
    .where("eventId", "in", eventIds)
    .execute();
  const groupIds = new Map(eventIds.map((id): [string, string[]] => [id, []]));
  for (const { eventId, groupId } of shares) groupIds.get(eventId)?.push(groupId);
  return groupIds;
}

/** Up to 500 games as one viewer sees them, in the order given. The caller checks access. */
export async function viewGames(
  { db, clock }: Context,
  userId: string,
  eventIds: string[],
): Promise<GameView[]> {
  if (eventIds.length === 0) return [];
  // One statement, so that the counts, the version and the viewer's place agree.
  const query = db
    .selectFrom("events")
    .leftJoin("courts", "courts.id", "events.courtId")
    .leftJoin("eventHosts as host", (join) =>
      join.onRef("host.eventId", "=", "events.id").on("host.userId", "=", userId),
    )
    .leftJoin("rsvps as mine", (join) =>
      join.onRef("mine.eventId", "=", "events.id").on("mine.entryId", "=", userId),
    )
    .selectAll("events")
    .select(["name", "address", "lat", "lng", "host.userId as hostId"])
    .select(["mine.state", "mine.unacknowledged"])
    .select((eb) => {
      const place = eb
        .selectFrom("rsvps as ahead")
        .select(eb.fn.countAll<number>().as("place"))
        .whereRef("ahead.eventId", "=", "events.id")
        .where("ahead.state", "=", "waitlist")
        .whereRef("ahead.ticket", "<=", "mine.ticket");
      return eb.case().when("mine.state", "=", "waitlist").then(place).end().as("position");
    })
    .where("events.id", "in", eventIds);
  const [rows, groupIds, { duprThousandths }] = await Promise.all([
    query.execute(),
    loadGroupIds(db, eventIds),
    loadUser(db, userId),
  ]);

  const now = clock.now();
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  return eventIds
    .flatMap((id) => rowOf.get(id) ?? [])
    .map((event) => {
      const { name, address, lat, lng, state, position, unacknowledged } = event;
      const viewer = { userId, duprThousandths, isHost: event.hostId !== null };
      const hasCourt = name !== null && address !== null && lat !== null && lng !== null;
      const myRsvp: MyRsvp | null = state && {
        state,
        position,
        unacknowledged: Boolean(unacknowledged),
      };
      const summary = {
        ...presentEvent(event),
        court: hasCourt ? { name, address, lat, lng } : null,
        groupIds: groupIds.get(event.id) ?? [],
        isHost: viewer.isHost,
        myRsvp,
        joinBlock: joinBlock(event, viewer, now),
      };
      return { event, viewer, summary };
    });
}

export async function viewGame(context: Context, userId: string, id: string): Promise<GameView> {
  const [view] = await viewGames(context, userId, [id]);
  if (!view) throw notFound();
  return view;
}

function presentEvent(
  event: EventsTable,
): Omit<EventSummary, "court" | "groupIds" | "isHost" | "myRsvp" | "joinBlock"> {
  return {
    id: event.id,
    organizerId: event.organizerId,
    title: event.title,
    startAt: toInstant(event.startAt),
    timeZone: event.timeZone,
    durationMin: event.durationMin,
    courtId: event.courtId,
    locationText: event.locationText,
    playerLimit: event.playerLimit,
    duprMin: fromThousandths(event.duprMinThousandths),
    duprMax: fromThousandths(event.duprMaxThousandths),
    visibility: event.visibility,
    seriesId: event.seriesId,
    status: event.status,
    cancelReason: event.cancelReason,
    opensAt: opensAtInstant(event),
    version: event.version,
    going: event.going,
    waitlist: event.waitlist,
    notGoing: event.notGoing,
  };
}
