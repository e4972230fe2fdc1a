import { toThousandths } from "@paddlerack/core/accounts/dupr";
import type { ProfileChanges } from "@paddlerack/core/accounts/profile";
import type { User } from "@paddlerack/core/accounts/user";
import { discardPhoto, storePhoto } from "../photos";
import type { Unit } from "../platform/transaction";
import { lockUser, updateUser } from "./users";

export function changeProfile(unit: Unit, userId: string, changes: ProfileChanges): Promise<User> {
  const { dupr, notif, ...columns } = changes;
  return updateUser(unit, userId, {
    ...columns,
    duprThousandths: dupr === undefined ? undefined : toThousandths(dupr),
    notifyReminders: notif?.reminders,
    notifyChat: notif?.chat,
    notifyRsvp: notif?.rsvp,
    // The name is the one thing that Profile setup requires.
    profileComplete: changes.displayName ? true : undefined,
  });
}

export async function replacePhoto(
  unit: Unit,
  userId: string,
  bytes: Buffer | null,
): Promise<User> {
  const { photoId: previous } = await lockUser(unit, userId);
  const user = await updateUser(unit, userId, {
    photoId: bytes && (await storePhoto(unit, bytes)),
  });
  await discardPhoto(unit, previous);
  return user;
}
