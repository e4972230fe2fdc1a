import { MINUTE } from "@paddlerack/core/durations";
import type { Overlap } from "@paddlerack/core/events/event";
import { EVENT_LIMITS } from "@paddlerack/core/events/forms";
import { toInstant } from "../platform/clock";
import type { Database } from "../platform/database/tables";
import type { Game } from "./game";

/** For each of these users, their other games that run at the same time as this one. */
export async function findOverlaps(
  db: Database,
  game: Pick<Game, "id" | "startAt" | "durationMin">,
  userIds: string[],
): Promise<Map<string | null, Overlap[]>> {
  const rows = await db
    .selectFrom("rsvps")
    .innerJoin("events", "events.id", "rsvps.eventId")
    .select(["userId", "id", "title", "events.startAt", "durationMin"])
    .where("userId", "in", userIds)
    .where("rsvps.startAt", ">", game.startAt - EVENT_LIMITS.maxDurationMin * MINUTE)
    .where("rsvps.startAt", "<", game.startAt + game.durationMin * MINUTE)
    .where("eventId", "!=", game.id)
    .where("state", "!=", "notGoing")
    .where("status", "=", "scheduled")
    .execute();
  const overlaps = new Map<string | null, Overlap[]>();
  for (const { userId, id, title, startAt, durationMin } of rows) {
    if (startAt + durationMin * MINUTE <= game.startAt) continue;
    const others = overlaps.get(userId) ?? [];
    overlaps.set(userId, [...others, { id, title, startAt: toInstant(startAt) }]);
  }
  return overlaps;
}
