import { fromThousandths } from "@paddlerack/core/accounts/dupr";
import type { Player } from "@paddlerack/core/accounts/user";
import { photoPath } from "../photos";
import { chunks } from "../platform/database/chunks";
import type { Database } from "../platform/database/tables";

/** The only way that one user's profile reaches another: it applies their privacy settings. */
export async function loadPlayers(
  db: Database,
  viewerId: string,
  userIds: Iterable<string>,
): Promise<Map<string, Player>> {
  const players = new Map<string, Player>();
  for (const ids of chunks([...new Set(userIds)])) {
    const rows = await db
      .selectFrom("users")
      .select(["id", "displayName", "photoId", "duprThousandths", "skillLevel", "showDupr"])
      .select(["profileVisibility"])
      .select((eb) =>
        eb
          .exists(
            eb
              .selectFrom("memberships as theirs")
              .innerJoin("memberships as mine", "mine.groupId", "theirs.groupId")
              .select("mine.groupId")
              .whereRef("theirs.userId", "=", "users.id")
              .where("mine.userId", "=", viewerId)
              .where("theirs.state", "=", "active")
              .where("mine.state", "=", "active"),
          )
          .as("sharesGroup"),
      )
      .where("id", "in", ids)
      .execute();
    for (const row of rows) {
      const isViewer = row.id === viewerId;
      const visible = isViewer || row.profileVisibility === "everyone" || row.sharesGroup;
      players.set(row.id, {
        userId: row.id,
        displayName: row.displayName,
        photoUrl: visible ? photoPath(row.photoId) : null,
        dupr: visible && row.showDupr ? fromThousandths(row.duprThousandths) : null,
        skillLevel: visible ? row.skillLevel : null,
      });
    }
  }
  return players;
}
