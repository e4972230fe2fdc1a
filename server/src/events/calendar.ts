import { DAY } from "@paddlerack/core/durations";
import type { EventSummary } from "@paddlerack/core/events/event";
import type { CalendarQuery } from "@paddlerack/core/events/forms";
import type { Page } from "@paddlerack/core/fields";
import type { SelectQueryBuilder } from "kysely";
import { requireMember } from "../groups";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import { visibleTo } from "./access";
import { viewGames } from "./summaries";

interface Slot {
  eventId: string;
  startAt: number;
}

/** One reason for a game to be on a calendar. Each is a range of an index on the start. */
type Source = SelectQueryBuilder<object, never, Slot>;

const SLOT = ["eventId", "startAt"] as const;

function personalSources(db: Database, userId: string): Source[] {
  const myGroups = db
    .selectFrom("memberships")
    .select("groupId")
    .where("userId", "=", userId)
    .where("state", "=", "active");
  const unanswered = db
    .selectFrom("eventGroups")
    .select(SLOT)
    .where("groupId", "in", myGroups)
    .where((eb) => {
      const answer = eb
        .selectFrom("rsvps")
        .select("entryId")
        .whereRef("rsvps.eventId", "=", "eventGroups.eventId")
        .where("entryId", "=", userId);
      return eb.not(eb.exists(answer));
    });
  // A past roster keeps those who have since left the group, but they can no longer open it.
  const playing = db
    .selectFrom("rsvps")
    .select(SLOT)
    .where("userId", "=", userId)
    .where("state", "!=", "notGoing")
    .where((eb) => {
      const game = eb.selectFrom("events").select("id").whereRef("id", "=", "rsvps.eventId");
      return eb.exists(game.where(visibleTo(userId)));
    });
  const hosting = db.selectFrom("eventHosts").select(SLOT).where("userId", "=", userId);
  return [hosting, playing, unanswered] as Source[];
}

function endOf(bound: string): number {
  return Date.parse(bound) + (bound.includes("T") ? 0 : DAY);
}

function readSlots(context: Context, source: Source, query: CalendarQuery): Promise<Slot[]> {
  const { from, to, order, limit, cursor } = query;
  const earliest = order === "asc" ? context.clock.now() : 0;
  let slots = context.db
    .selectFrom(source.as("slot"))
    .select(SLOT)
    .distinct()
    .where("startAt", ">=", from ? Date.parse(from) : earliest)
    .where((eb) => {
      const status = eb.selectFrom("events").select("status").whereRef("id", "=", "slot.eventId");
      return eb(status, "=", "scheduled");
    });
  if (to) slots = slots.where("startAt", "<", endOf(to));
  if (cursor) {
    const [startAt, eventId = ""] = cursor.split("_");
    slots = slots.where((eb) =>
      eb(
        eb.refTuple("startAt", "eventId"),
        order === "asc" ? ">" : "<",
        eb.tuple(Number(startAt), eventId),
      ),
    );
  }
  return slots
    .orderBy("startAt", order)
    .orderBy("eventId", order)
    .limit(limit + 1)
    .execute();
}

export async function readCalendar(
  context: Context,
  userId: string,
  query: CalendarQuery,
): Promise<Page<EventSummary>> {
  const { db } = context;
  const { groupId, order, limit } = query;
  if (groupId) await requireMember(db, userId, groupId);
  const sources = groupId
    ? [db.selectFrom("eventGroups").select(SLOT).where("groupId", "=", groupId) as Source]
    : personalSources(db, userId);

  const found = await Promise.all(sources.map((source) => readSlots(context, source, query)));
  const slots = [...new Map(found.flat().map((slot) => [slot.eventId, slot])).values()];
  slots.sort((a, b) => a.startAt - b.startAt || (a.eventId < b.eventId ? -1 : 1));
  if (order === "desc") slots.reverse();

  const eventIds = slots.slice(0, limit).map((slot) => slot.eventId);
  const last = slots.length > limit ? slots[limit - 1] : undefined;
  return {
    items: (await viewGames(context, userId, eventIds)).map((view) => view.summary),
    cursor: last ? `${last.startAt}_${last.eventId}` : null,
  };
}
