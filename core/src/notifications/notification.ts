import * as z from "zod";

/** Each kind, with the profile toggle that silences its push. Null is never silenced. */
export const NOTIFICATION_TOGGLES = {
  promoted: "rsvp",
  added: "rsvp",
  removed: "rsvp",
  changed: "rsvp",
  cancelled: "rsvp",
  signupsOpen: "rsvp",
  nudge: "rsvp",
  cohost: "rsvp",
  reminder: "reminders",
  chat: "chat",
  mention: "chat",
  joinRequest: null,
  joinApproved: null,
  groupChanged: null,
} as const;
export type NotificationKind = keyof typeof NOTIFICATION_TOGGLES;

export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(NOTIFICATION_TOGGLES) as NotificationKind[]),
  title: z.string(),
  body: z.string(),
  /** A tap opens the game if there is one, else the group. */
  eventId: z.string().nullable(),
  groupId: z.string().nullable(),
  read: z.boolean(),
  at: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = z.object({
  items: z.array(notificationSchema),
  cursor: z.string().nullable(),
  unreadCount: z.number(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;
