import type { User } from "@paddlerack/core/accounts/user";
import { MINUTE } from "@paddlerack/core/durations";
import type { EventSummary } from "@paddlerack/core/events/event";
import { formatDay, formatTime } from "@/lib/dates";
import type { Alarm } from "@/services/events/alarms";
import { zoneSuffix } from "./when";
import { placeOf } from "./wording";

/** iOS keeps only an app's soonest 64. */
const MOST_ALARMS = 60;

/** The alarms still to come for the games that the user is going to, soonest first. */
export function planAlarms(
  games: EventSummary[],
  { notif, reminderLeadMin }: Pick<User, "notif" | "reminderLeadMin">,
  now: number,
): Alarm[] {
  if (!notif.reminders) return [];
  return games
    .filter(({ status, myRsvp }) => status === "scheduled" && myRsvp?.state === "going")
    .map((game) => ({
      eventId: game.id,
      at: Date.parse(game.startAt) - reminderLeadMin * MINUTE,
      title: game.title,
      // No "Tomorrow": the words are fixed now, and read later.
      body: `${formatDay(game.startAt, game.timeZone)}, ${formatTime(game.startAt, game.timeZone)}${zoneSuffix(game)} at ${placeOf(game)}`,
    }))
    .filter(({ at }) => at > now)
    .slice(0, MOST_ALARMS);
}
