import { AppState } from "react-native";
import { planAlarms } from "@/lib/events/reminderPlan";
import { gameQueries, PERSONAL } from "@/slices/eventEndpoints";
import { meEndpoints } from "@/slices/meEndpoints";
import { remindersLogged, type ReminderLog } from "@/slices/reminderLog";
import { withNews } from "@/slices/rosterNews";
import { store } from "@/store";
import { onSignOut } from "@/store/signOut";
import { setAlarms } from "./alarms";

// The server sends each reminder, and the phone holds an alarm for the same moment in case that
// doesn't arrive. Whichever comes first shows, and the log silences the other.

const selectCalendar = gameQueries.endpoints.calendar.select(PERSONAL);
const selectMe = meEndpoints.endpoints.me.select(undefined);

let lastTurn: Promise<unknown> = Promise.resolve();

/** One pass at a time, or an older plan could undo a newer one. */
function inTurn(pass: () => Promise<unknown>): void {
  lastTurn = lastTurn.then(pass).catch((error) => console.warn("Couldn't set reminders", error));
}

function shownReminders(now: number): ReminderLog {
  const logged = Object.entries(store.getState().reminderLog.byGame);
  return Object.fromEntries(
    logged.filter(([, { at, startAt }]) => at <= now && Date.parse(startAt) > now),
  );
}

async function matchAlarmsToCalendar(): Promise<void> {
  const state = store.getState();
  const me = selectMe(state).data;
  const copies = selectCalendar(state).data?.items;
  if (!me || !copies) return;

  const now = Date.now();
  const shown = shownReminders(now);
  const games = copies
    .filter(({ id, startAt }) => shown[id]?.startAt !== startAt)
    .map((game) => withNews(game, state.rosterNews.byGame[game.id]));
  const alarms = await setAlarms(planAlarms(games, me, now));
  if (!store.getState().session.token) return;

  // Read again: the server's reminder may have come while the alarms were being set.
  const log = shownReminders(Date.now());
  for (const { id, startAt } of games) {
    const alarm = alarms.find(({ eventId }) => eventId === id);
    if (alarm && log[id]?.startAt !== startAt) log[id] = { startAt, at: alarm.at };
  }
  store.dispatch(remindersLogged(log));
}

export function syncReminders(): void {
  inTurn(matchAlarmsToCalendar);
}

/** Whether the server's reminder should show. If so, the phone's own is called off. */
export function claimReminder(eventId: string): boolean {
  const log = store.getState().reminderLog.byGame;
  const alarm = log[eventId];
  if (!alarm) return true;
  const game = selectCalendar(store.getState()).data?.items.find(({ id }) => id === eventId);
  // A game that has moved since is due a reminder of its own.
  if (game && game.startAt !== alarm.startAt) return true;
  // In the background only the alarm would be seen.
  if (alarm.at <= Date.now() || AppState.currentState === "background") return false;
  store.dispatch(remindersLogged({ ...log, [eventId]: { ...alarm, at: Date.now() } }));
  syncReminders();
  return true;
}

onSignOut(() => inTurn(() => setAlarms([])));
