import type { ChatSummary } from "@paddlerack/core/chat/summary";
import { defineProvider, defineSignal } from "../platform/signals";

interface GroupIds {
  groupId: string;
  chatChannelId: string;
}

export type DepartureReason = "left" | "removed" | "accountDeleted";

/** The owner is already a member, and no `memberJoined` follows for them. */
export const groupCreated = defineSignal<GroupIds & { ownerId: string }>();

/** Raised once the membership is active. */
export const memberJoined = defineSignal<GroupIds & { userId: string }>();

/** Raised once the membership is gone. */
export const memberLeft = defineSignal<GroupIds & { userId: string; reason: DepartureReason }>();

/** Raised while the group and its memberships still exist. No `memberLeft` follows. */
export const groupDeleting = defineSignal<GroupIds>();

/** Each group's unread count and last message, by group id. */
export const chatSummaries = defineProvider<
  { userId: string; groupIds: string[] },
  Map<string, ChatSummary>
>();
