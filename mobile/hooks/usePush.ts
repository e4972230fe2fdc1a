import {
  NOTIFICATION_TOGGLES,
  type Notification,
} from "@paddlerack/core/notifications/notification";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { toast } from "@/lib/toast";
import { groupBeingRead } from "@/services/chat/conversations";
import { claimReminder } from "@/services/events/reminders";
import { push } from "@/services/push";
import { invalidateTags } from "@/slices/api";
import { useSavePushTokenMutation } from "@/slices/notificationEndpoints";
import { useAppDispatch } from "@/store/hooks";
import { useOnline } from "./useOnline";
import { notificationPath, useOpenNotification } from "./useOpenNotification";
import { useServerEvent } from "./useServerEvent";

/** Registers this device, shows each push as it comes, and keeps the list of them fresh. */
export function usePush(): void {
  const dispatch = useAppDispatch();
  const path = usePathname();
  const online = useOnline();
  const open = useOpenNotification();
  const [savePushToken, { isSuccess: registered }] = useSavePushTokenMutation();

  useEffect(() => {
    if (online && !registered) void push.register().then(savePushToken);
  }, [online, registered, savePushToken]);

  const refreshList = (): void => void dispatch(invalidateTags(["Notifications"]));
  useServerEvent("notifications.read", refreshList);

  const show = useEffectEvent((notification: Notification) => {
    refreshList();
    const { kind, eventId } = notification;
    if (kind === "reminder" && eventId && !claimReminder(eventId)) return;
    const target = notificationPath(notification);
    const isInView = target === path;
    const isChat = NOTIFICATION_TOGGLES[notification.kind] === "chat";
    if (isChat && notification.groupId === groupBeingRead.get()) return;
    const action =
      target && !isInView ? { label: "Open", onPress: () => open(notification) } : undefined;
    toast.info(notification.title, { detail: notification.body, action });
  });
  useEffect(() => push.onReceive((notification) => show(notification)), []);
}
