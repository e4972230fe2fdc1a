import type { Database } from "../platform/database/tables";
import type { EventsTable } from "../platform/database/tables/events";
import type { Audience } from "../platform/realtime/realtime";
import { notFound } from "../platform/refusal";
import type { Unit } from "../platform/transaction";

export interface Circle {
  groupIds: string[];
  /** The organizer and the co-hosts. */
  hostIds: string[];
}

/** A game's row and whom it belongs to. Once locked, it is kept in step by `updateGame`. */
export type Game = EventsTable & Circle;

export async function loadCircle(db: Database, eventId: string): Promise<Circle> {
  const rows = await db
    .selectFrom("eventGroups")
    .select((eb) => ["groupId as id", eb.lit<number>(0).as("isHost")])
    .where("eventId", "=", eventId)
    .unionAll(
      db
        .selectFrom("eventHosts")
        .select((eb) => ["userId as id", eb.lit<number>(1).as("isHost")])
        .where("eventId", "=", eventId),
    )
    .orderBy("id")
    .execute();
  return {
    groupIds: rows.filter((row) => !row.isHost).map((row) => row.id),
    hostIds: rows.filter((row) => row.isHost).map((row) => row.id),
  };
}

/** Every change to a game or its roster takes this lock first. */
export async function lockGame({ db }: Unit, eventId: string): Promise<Game> {
  const event = await db
    .updateTable("events")
    .set((eb) => ({ version: eb.ref("version") }))
    .where("id", "=", eventId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  return { ...event, ...(await loadCircle(db, eventId)) };
}

export async function lockGames(unit: Unit, rows: { id: string }[]): Promise<Game[]> {
  const games: Game[] = [];
  for (const { id } of rows) games.push(await lockGame(unit, id));
  return games;
}

/** Stores a change to a locked game, under its next version. */
export async function updateGame(
  { db }: Unit,
  game: Game,
  changes: Partial<EventsTable>,
): Promise<void> {
  const stored = { ...changes, version: game.version + 1 };
  await db.updateTable("events").set(stored).where("id", "=", game.id).execute();
  Object.assign(game, stored);
}

/** A private link has no group room, so its players are reached one by one. */
export function audienceOf(game: Game, playerIds: Iterable<string>): Audience[] {
  const userIds = game.visibility === "link" ? [...game.hostIds, ...playerIds] : game.hostIds;
  return [
    { eventId: game.id },
    ...game.groupIds.map((groupId) => ({ groupId })),
    ...userIds.map((userId) => ({ userId })),
  ];
}

/** Tells open calendars and screens to fetch these games again, in one message. */
export async function announceChange(unit: Unit, games: Game[]): Promise<void> {
  if (games.length === 0) return;
  const eventIds = [...new Set(games.map((game) => game.id))];
  const answers = await unit.db
    .selectFrom("rsvps")
    .select("entryId")
    .distinct()
    .where("eventId", "in", eventIds)
    .where("userId", "is not", null)
    .execute();
  const audience = [
    ...games.flatMap((game) => audienceOf(game, [])),
    ...answers.map(({ entryId }) => ({ userId: entryId })),
  ];
  unit.afterCommit(({ realtime }) => realtime.emit(audience, "events.changed", { eventIds }));
}
