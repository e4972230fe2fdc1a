import type { HistoryItem } from "@paddlerack/core/events/rsvp";
import type { Page } from "@paddlerack/core/fields";
import { toInstant } from "../platform/clock";
import type { Database } from "../platform/database/tables";
import { requireVisibleEvent } from "./access";
import { playerLookup } from "./people";

const PAGE_SIZE = 100;

export async function readHistory(
  db: Database,
  viewerId: string,
  eventId: string,
  before: number | undefined,
): Promise<Page<HistoryItem>> {
  const { historyCount } = await requireVisibleEvent(db, viewerId, eventId);
  const lines = await db
    .selectFrom("rosterHistory")
    .selectAll()
    .where("eventId", "=", eventId)
    .where("line", "<", before ?? historyCount + 1)
    .orderBy("line", "desc")
    .limit(PAGE_SIZE)
    .execute();
  const userIds = lines.flatMap(({ userId, byUserId }) => [userId, byUserId]);
  const playerOf = await playerLookup(db, viewerId, userIds);
  const oldest = lines.at(-1)?.line ?? 1;
  return {
    items: lines.map(({ line, at, action, userId, guestName, byUserId }) => ({
      id: String(line),
      at: toInstant(at),
      action,
      userId,
      displayName: userId ? playerOf(userId).displayName : (guestName ?? ""),
      by: byUserId ? playerOf(byUserId) : null,
    })),
    cursor: oldest > 1 ? String(oldest) : null,
  };
}
