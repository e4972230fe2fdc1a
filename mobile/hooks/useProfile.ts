import { withChanges, type ProfileChanges } from "@paddlerack/core/accounts/profile";
import type { User } from "@paddlerack/core/accounts/user";
import type { PhotoUpload } from "@paddlerack/core/photos/photo";
import { PHOTO_URL, PROFILE_URL } from "@/services/account";
import { photoDataUri } from "@/services/photos";
import type { QueuedWrite } from "@/slices/queuedWrites";
import { useMe } from "./useMe";
import { useQueuedWrites } from "./useQueuedWrites";

function withWrite(user: User, { url, body }: QueuedWrite): User {
  if (url === PROFILE_URL) return withChanges(user, body as ProfileChanges);
  return { ...user, photoUrl: body ? photoDataUri(body as PhotoUpload) : null };
}

/** The account, with the edits that are still waiting for a connection. */
export function useProfile(): { profile: User | undefined; pendingSync: boolean } {
  const me = useMe();
  const waiting = useQueuedWrites(
    ({ url, failure }) => !failure && (url === PROFILE_URL || url === PHOTO_URL),
  );
  return { profile: me && waiting.reduce(withWrite, me), pendingSync: waiting.length > 0 };
}
