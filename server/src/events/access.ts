import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import type { Database, Tables } from "../platform/database/tables";
import type { EventsTable } from "../platform/database/tables/events";
import { notFound, Refusal } from "../platform/refusal";

/** A game's hosts see it, and so do its groups' members or, with a private link, anybody. */
export function visibleTo(userId: string): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, "events">();
  const hosting = eb
    .selectFrom("eventHosts")
    .select("eventId")
    .whereRef("eventId", "=", "events.id")
    .where("userId", "=", userId);
  const membership = eb
    .selectFrom("eventGroups")
    .innerJoin("memberships", "memberships.groupId", "eventGroups.groupId")
    .select("eventId")
    .whereRef("eventId", "=", "events.id")
    .where("userId", "=", userId)
    .where("state", "=", "active");
  return eb.or([eb("events.visibility", "=", "link"), eb.exists(hosting), eb.exists(membership)]);
}

export function requireVisibleEvent(
  db: Database,
  userId: string,
  eventId: string,
): Promise<EventsTable> {
  return db
    .selectFrom("events")
    .selectAll()
    .where("id", "=", eventId)
    .where(visibleTo(userId))
    .executeTakeFirstOrThrow(notFound);
}

/** A game's card may be posted only where the readers can open it. */
export async function requireShareableEvent(
  db: Database,
  userId: string,
  eventId: string,
  groupId: string,
): Promise<EventsTable> {
  const event = await requireVisibleEvent(db, userId, eventId);
  if (event.visibility === "link") return event;
  await db
    .selectFrom("eventGroups")
    .select("groupId")
    .where("eventId", "=", eventId)
    .where("groupId", "=", groupId)
    .executeTakeFirstOrThrow(() => new Refusal("event_not_shared"));
  return event;
}
