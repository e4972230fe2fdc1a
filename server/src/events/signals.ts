import { defineSignal } from "../platform/signals";

/** Raised with the groups that a game was newly shared to; once for a whole series. */
export const eventShared = defineSignal<{
  eventId: string;
  groupIds: string[];
  byUserId: string;
}>();

/** Raised when a host changes a game's time or place; once for a whole series. */
export const eventChanged = defineSignal<{
  eventId: string;
  groupIds: string[];
  byUserId: string;
}>();

/** Raised once for a whole series. `byUserId` is null when no host was left. */
export const eventCancelled = defineSignal<{
  eventId: string;
  groupIds: string[];
  byUserId: string | null;
}>();
