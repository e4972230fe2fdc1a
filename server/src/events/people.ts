import { DELETED_PLAYER_NAME, type Player } from "@paddlerack/core/accounts/user";
import { loadPlayers } from "../accounts";
import type { Database } from "../platform/database/tables";

export const NO_PROFILE = { photoUrl: null, dupr: null, skillLevel: null };

/** Loads these players at once, and returns a way to look each up. */
export async function playerLookup(
  db: Database,
  viewerId: string,
  userIds: (string | null)[],
): Promise<(userId: string) => Player> {
  const players = await loadPlayers(
    db,
    viewerId,
    userIds.filter((id) => id !== null),
  );
  return (userId) =>
    players.get(userId) ?? { userId, displayName: DELETED_PLAYER_NAME, ...NO_PROFILE };
}
