import { DELETED_PLAYER_NAME, type User } from "@paddlerack/core/accounts/user";
import { discardPhoto } from "../photos";
import type { Unit } from "../platform/transaction";
import { revokeSessions } from "./sessions";
import { accountDeleting } from "./signals";
import { lockUser, presentUser } from "./users";

/** Leaves only a nameless row, as the author of what the group still needs. */
export async function deleteAccount(unit: Unit, userId: string): Promise<User> {
  const { db, now } = unit;
  const { photoId } = await lockUser(unit, userId);
  await accountDeleting.raise(unit, { userId });

  const remains = await db
    .updateTable("users")
    .set({
      email: null,
      displayName: DELETED_PLAYER_NAME,
      photoId: null,
      duprThousandths: null,
      skillLevel: "beginner",
      showDupr: false,
      profileVisibility: "groups",
      notifyReminders: false,
      notifyChat: false,
      notifyRsvp: false,
      isPro: false,
      deletedAt: now,
    })
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await discardPhoto(unit, photoId);
  for (const table of ["credentials", "oneTimeCodes", "writeReceipts"] as const) {
    await db.deleteFrom(table).where("userId", "=", userId).execute();
  }
  await revokeSessions(unit, { userId });
  return presentUser(remains);
}
