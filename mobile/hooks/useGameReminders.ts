import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";
import { shallowEqual } from "react-redux";
import { useObservable } from "@/lib/observable";
import { watchAlarms } from "@/services/events/alarms";
import { permissionAsks } from "@/services/events/reminderPermission";
import { syncReminders } from "@/services/events/reminders";
import { PERSONAL, useCalendarQuery } from "@/slices/eventEndpoints";
import { withNews } from "@/slices/rosterNews";
import { useAppSelector } from "@/store/hooks";
import { useMe } from "./useMe";

/** Keeps the phone's backup reminders in step with the calendar, the answers and the settings. */
export function useGameReminders(): void {
  const me = useMe();
  const games = useCalendarQuery(PERSONAL).data?.items;
  const answers = useAppSelector(
    ({ rosterNews }) =>
      games?.map((game) => withNews(game, rosterNews.byGame[game.id]).myRsvp?.state),
    shallowEqual,
  );
  const asks = useObservable(permissionAsks);

  useEffect(syncReminders, [games, answers, asks, me?.reminderLeadMin, me?.notif.reminders]);

  useEffect(() => {
    // Permission may have been given in the phone's settings meanwhile.
    const waking = AppState.addEventListener(
      "change",
      (state) => state === "active" && syncReminders(),
    );
    const stopWatching = watchAlarms((eventId) => router.push(`/events/${eventId}`));
    return () => {
      waking.remove();
      stopWatching();
    };
  }, []);
}
