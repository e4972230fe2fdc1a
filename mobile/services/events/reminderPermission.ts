import { observable } from "@/lib/observable";
import { requestAlarmPermission } from "./alarms";

/** Rises each time the user is asked, so that reminders are set as soon as they are allowed. */
export const permissionAsks = observable(0);

/** Called on an RSVP, when the reason for asking is plain. */
export async function askToRemind(): Promise<void> {
  if (await requestAlarmPermission()) permissionAsks.set(permissionAsks.get() + 1);
}
