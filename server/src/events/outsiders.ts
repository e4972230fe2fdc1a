import { isPlaying, type Lineup } from "@paddlerack/core/events/lineup";
import type { Notice } from "../notifications";
import type { Database } from "../platform/database/tables";
import type { Game } from "./game";
import { noticesAbout } from "./notices";
import { difference } from "./template";

/** Those who answered a game and can no longer see it. */
export async function findOutsiders(db: Database, game: Game): Promise<string[]> {
  if (game.visibility === "link") return [];
  const memberIds = db
    .selectFrom("eventGroups")
    .innerJoin("memberships", "memberships.groupId", "eventGroups.groupId")
    .select("memberships.userId")
    .where("eventId", "=", game.id)
    .where("memberships.state", "=", "active");
  const entries = await db
    .selectFrom("rsvps")
    .select("entryId")
    .where("eventId", "=", game.id)
    .where("userId", "is not", null)
    .where("entryId", "not in", memberIds)
    .execute();
  const userIds = entries.map((entry) => entry.entryId);
  return difference(userIds, game.hostIds);
}

/** Returns a notice for each who held a spot or a place. It has no link: they can't open the game. */
export function dismissOutsiders(game: Game, lineup: Lineup, userIds: string[]): Notice[] {
  const losing = userIds.filter((userId) => isPlaying(lineup.find(userId)));
  lineup.dismiss(userIds);
  const notices = noticesAbout(game, losing, "removed", "A game is no longer shared with you");
  return notices.map((notice) => ({ ...notice, eventId: undefined }));
}
