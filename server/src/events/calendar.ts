import { DAY } from "@paddlerack/core/durations";
import type { EventSummary } from "@paddlerack/core/events/event";
import type { CalendarQuery } from "@paddlerack/core/events/forms";
import type { Page } from "@paddlerack/core/fields";
import type { SelectQueryBuilder } from "kysely";
import { requireMember } from "../groups";
import type { Context } from "../platform/context";
import { chunks } from "../platform/database/chunks";
import type { Database } from "../platform/database/tables";
import { visibleTo } from "./access";
import { viewGames } from "./summaries";

interface Slot {
  eventId: string;
  startAt: number;
}

/** One reason for a game to be on a calendar: a range of an index that is ordered by start. */
type Source = SelectQueryBuilder<object, never, Slot>;

const SLOT = ["eventId", "startAt"] as const;

/** With a user, only the games that they haven't answered. */
function groupSource(db: Database, groupId: string, userId?: string): Source {
  const shared = db.selectFrom("eventGroups").select(SLOT).where("groupId", "=", groupId);
  if (!userId) return shared as Source;
  return shared.where((eb) => {
    const answer = eb
      .selectFrom("rsvps")
      .select("state")
      .whereRef("rsvps.eventId", "=", "eventGroups.eventId")
      .where("entryId", "=", userId);
    return eb(answer, "is", null);
  }) as Source;
}

async function personalSources(db: Database, userId: string): Promise<Source[]> {
  const hosting = db.selectFrom("eventHosts").select(SLOT).where("userId", "=", userId);
  // A past roster keeps those who have since left the group, but they can no longer open it.
  const playing = db
    .selectFrom("rsvps")
    .select(SLOT)
    .where("userId", "=", userId)
    .where("state", "!=", "notGoing")
    .where((eb) => {
      const game = eb.selectFrom("events").select("id").whereRef("id", "=", "rsvps.eventId");
      return eb(game.where(visibleTo(userId)), "is not", null);
    });
  const memberships = await db
    .selectFrom("memberships")
    .select("groupId")
    .where("userId", "=", userId)
    .where("state", "=", "active")
    .execute();
  const unanswered = memberships.map(({ groupId }) => groupSource(db, groupId, userId));
  return [hosting as Source, playing as Source, ...unanswered];
}

function endOf(bound: string): number {
  return Date.parse(bound) + (bound.includes("T") ? 0 : DAY);
}

/**
 * Each source stops after a page of its own, so the cost doesn't grow with the number of games.
 * Conditions are scalar subqueries, which PostgreSQL can't turn into a join of whole tables.
 */
function firstPage({ db, clock }: Context, source: Source, query: CalendarQuery): Source {
  const { from, to, order, limit, cursor } = query;
  const earliest = order === "asc" ? clock.now() : 0;
  let slots = db
    .selectFrom(source.as("slot"))
    .select(SLOT)
    .where("startAt", ">=", from ? Date.parse(from) : earliest)
    .where((eb) => {
      const status = eb.selectFrom("events").select("status").whereRef("id", "=", "slot.eventId");
      return eb(status, "=", "scheduled");
    });
  if (to) slots = slots.where("startAt", "<", endOf(to));
  if (cursor) {
    const [, startAt, eventId = ""] = /^(\d+)_(.+)$/.exec(cursor) ?? [];
    const beyond = order === "asc" ? ">" : "<";
    slots = slots.where((eb) =>
      eb(eb.refTuple("startAt", "eventId"), beyond, eb.tuple(Number(startAt), eventId)),
    );
  }
  const page = slots.orderBy("startAt", order).orderBy("eventId", order);
  return db.selectFrom(page.limit(limit + 1).as("page")).select(SLOT) as Source;
}

export async function readCalendar(
  context: Context,
  userId: string,
  query: CalendarQuery,
): Promise<Page<EventSummary>> {
  const { db } = context;
  const { groupId, order, limit } = query;
  if (groupId) await requireMember(db, userId, groupId);
  const sources = groupId ? [groupSource(db, groupId)] : await personalSources(db, userId);

  const found = new Map<string, Slot>();
  for (const pages of chunks(sources.map((source) => firstPage(context, source, query)))) {
    const all = pages.reduce((union, page) => union.unionAll(page));
    for (const slot of await all.execute()) found.set(slot.eventId, slot);
  }
  const slots = [...found.values()];
  slots.sort((a, b) => a.startAt - b.startAt || (a.eventId < b.eventId ? -1 : 1));
  if (order === "desc") slots.reverse();

  const eventIds = slots.slice(0, limit).map((slot) => slot.eventId);
  const last = slots.length > limit ? slots[limit - 1] : undefined;
  return {
    items: (await viewGames(context, userId, eventIds)).map((view) => view.summary),
    cursor: last ? `${last.startAt}_${last.eventId}` : null,
  };
}
