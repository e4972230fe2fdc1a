import type { EventDetail } from "@paddlerack/core/events/event";
import { act, screen } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { endSession } from "@/services/session";
import { renderScreen, server, testUser } from "@/testing";
import { GOING, testGame, waitingAt } from "@/testing/games";
import { useGameReminders } from "./useGameReminders";
import { useLiveGames } from "./useLiveGames";
import { usePush } from "./usePush";

const HOUR = 3_600_000;
const phone = jest.mocked(Notifications);
const scheduled = new Map<string, Notifications.NotificationRequestInput>();
const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const alarmTimes = () =>
  [...scheduled.values()].map(({ trigger }) => (trigger as { date: number }).date);

function Watchers() {
  usePush();
  useLiveGames();
  useGameReminders();
  return null;
}

async function openWith(...items: EventDetail[]) {
  server.on("GET /calendar", { items, cursor: null });
  await renderScreen(null, { watchers: <Watchers /> });
  await pass();
}

async function serverReminds() {
  const at = new Date().toISOString();
  await server.emit("notification", {
    id: "n1",
    kind: "reminder",
    title: "Your game is coming up",
    body: "Open play",
    eventId: "e1",
    groupId: null,
    read: false,
    at,
  });
  await pass();
}

beforeEach(() => {
  scheduled.clear();
  phone.getAllScheduledNotificationsAsync.mockImplementation(
    async () => [...scheduled.values()] as never,
  );
  phone.cancelScheduledNotificationAsync.mockImplementation(
    async (id) => void scheduled.delete(id),
  );
  phone.scheduleNotificationAsync.mockImplementation(async (request) => {
    scheduled.set(request.identifier!, request);
    return request.identifier!;
  });
});

test("an alarm follows a promotion, a new time, a new lead time and a change of mind", async () => {
  const game = testGame({ myRsvp: waitingAt(1) });
  const start = Date.parse(game.startAt);
  await openWith(game);
  expect(alarmTimes()).toEqual([]);

  await server.emit("rsvp.mine", { eventId: "e1", version: 2, myRsvp: GOING });
  await pass();
  expect(alarmTimes()).toEqual([start - HOUR]);

  const moved = {
    ...game,
    version: 3,
    myRsvp: GOING,
    startAt: new Date(start + 2 * HOUR).toISOString(),
  };
  server.on("GET /calendar", { items: [moved], cursor: null });
  await server.emit("events.changed", { eventIds: ["e1"] });
  await pass();
  expect(alarmTimes()).toEqual([start + HOUR]);

  await server.emit("me.updated", { ...testUser, reminderLeadMin: 15 });
  await pass();
  expect(alarmTimes()).toEqual([start + 1.75 * HOUR]);

  await server.emit("rsvp.mine", {
    eventId: "e1",
    version: 4,
    myRsvp: { ...GOING, state: "notGoing" },
  });
  await pass();
  expect(alarmTimes()).toEqual([]);
});

test("the server's reminder, arriving first, calls off the alarm", async () => {
  await openWith(testGame({ myRsvp: GOING }));
  expect(alarmTimes()).toHaveLength(1);
  await serverReminds();
  expect(screen.getByText("Your game is coming up")).toBeOnTheScreen();
  expect(alarmTimes()).toEqual([]);
});

test("an alarm that has rung silences the server's reminder", async () => {
  await openWith(testGame({ myRsvp: GOING }));
  jest.setSystemTime(alarmTimes()[0]! + 1000);
  await serverReminds();
  expect(screen.queryByText("Your game is coming up")).toBeNull();
});

test("turning reminders off, or signing out, clears the alarms", async () => {
  await openWith(testGame({ myRsvp: GOING }));
  await server.emit("me.updated", { ...testUser, notif: { ...testUser.notif, reminders: false } });
  await pass();
  expect(alarmTimes()).toEqual([]);

  await server.emit("me.updated", testUser);
  await pass();
  expect(alarmTimes()).toHaveLength(1);
  await act(async () => void (await endSession()));
  await pass();
  expect(alarmTimes()).toEqual([]);
});
