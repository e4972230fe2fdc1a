import type { Notification } from "@paddlerack/core/notifications/notification";
import { router } from "expo-router";
import { useReadNotificationsMutation } from "@/slices/notificationEndpoints";

/** The screen that a notification is about, if that still exists. */
export function notificationPath({ eventId, groupId }: Notification): string | null {
  if (eventId) return `/events/${eventId}`;
  return groupId && `/groups/${groupId}`;
}

export function useOpenNotification(): (notification: Notification) => void {
  const [readNotifications] = useReadNotificationsMutation();
  return (notification) => {
    if (!notification.read) void readNotifications({ ids: [notification.id] });
    const path = notificationPath(notification);
    if (path) router.push(notification.kind === "joinRequest" ? `${path}?tab=members` : path);
  };
}
