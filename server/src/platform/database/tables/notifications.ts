import type { NotificationKind } from "@paddlerack/core/notifications/notification";

export interface NotificationsTable {
  /** A version 7 UUID, so that ids sort by time. */
  id: string;
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  eventId: string | null;
  groupId: string | null;
  aboutUserId: string | null;
  topic: string | null;
  read: boolean;
  createdAt: number;
}

export interface NotificationsTables {
  notifications: NotificationsTable;
  pushTokens: { sessionId: string; userId: string; token: string };
}
