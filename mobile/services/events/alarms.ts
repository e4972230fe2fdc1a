import * as Notifications from "expo-notifications";

/** A reminder that the phone shows by itself, with the app closed or the server out of reach. */
export interface Alarm {
  eventId: string;
  /** When it rings, in milliseconds. */
  at: number;
  title: string;
  body: string;
}

const CHANNEL_ID = "reminders";
const ID_PREFIX = "reminder:";

/** Android 13 asks for permission only once a channel exists. Elsewhere this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Game reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Asks while the system still lets it. True if it asked. */
export async function requestAlarmPermission(): Promise<boolean> {
  // Not by `status`: Android reports "denied" before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return false;
  await createChannel();
  await Notifications.requestPermissionsAsync();
  return true;
}

/** Makes `wanted` the phone's only alarms, and returns those that are now set. */
export async function setAlarms(wanted: Alarm[]): Promise<Alarm[]> {
  const { granted } = await Notifications.getPermissionsAsync();
  const alarms = granted ? wanted : [];
  const missing = new Map(alarms.map((alarm) => [JSON.stringify(alarm), alarm]));

  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(ID_PREFIX) && !missing.delete(String(content.data?.signature))) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (missing.size > 0) await createChannel();
  for (const [signature, { eventId, at, title, body }] of missing) {
    await Notifications.scheduleNotificationAsync({
      identifier: ID_PREFIX + eventId,
      content: { title, body, sound: true, data: { eventId, signature } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
  return alarms;
}

/** Shows alarms while the app is open too, and reports taps, the one that launched it included. */
export function watchAlarms(onTap: (eventId: string) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const open = (response: Notifications.NotificationResponse | null): void => {
    const request = response?.notification.request;
    if (!request?.identifier.startsWith(ID_PREFIX)) return;
    Notifications.clearLastNotificationResponse();
    onTap(request.identifier.slice(ID_PREFIX.length));
  };
  open(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  return () => taps.remove();
}
