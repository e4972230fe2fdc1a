import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { AccessibilityInfo } from "react-native";
import { useLiveGames } from "@/hooks/useLiveGames";
import { renderScreen, server } from "@/testing";
import { GOING, rosterEntry, testGame, waitingAt } from "@/testing/games";
import { EventScreen } from "./EventScreen";

const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const counts = { eventId: "e1", going: 2, waitlist: 0, notGoing: 0 };

function Watcher() {
  useLiveGames();
  return null;
}

async function open(game = testGame()) {
  server.on("GET /events/e1", game);
  await renderScreen(<EventScreen id="e1" />, { watchers: <Watcher /> });
  await pass();
}

async function press(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
  await pass();
}

/** Holds back the server's answer to a call until the returned function gives it. */
function delay(call: string) {
  let release: (answer: object) => void;
  server.on(call, () => new Promise((resolve) => (release = resolve)));
  return (answer: object) => (release(answer), pass());
}

test("a spot is claimed only once the server gives it, and then notifications are asked for", async () => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain: true } as never);
  await open();
  const reply = delay("PUT /events/e1/rsvp");
  await press("I'm going");
  expect(screen.getByRole("button", { name: "I'm going" })).toBeBusy();
  expect(screen.queryByText("You're in")).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await reply({ ...counts, ...waitingAt(1), waitlist: 1, version: 3, overlaps: [] });
  expect(screen.getByText("You're #1 on the waitlist")).toBeOnTheScreen();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("neither a slow fetch nor a stale update undoes a newer one", async () => {
  const waiting = testGame({ going: 2, waitlist: 2, myRsvp: waitingAt(2) });
  await open(waiting);
  const reply = delay("GET /events/e1");
  await server.emit("rsvp.updated", { ...counts, waitlist: 3, version: 2 });
  await pass(1100);

  await server.emit("rsvp.mine", { eventId: "e1", version: 5, myRsvp: GOING });
  await server.emit("rsvp.updated", { ...counts, waitlist: 1, version: 5 });
  await server.emit("rsvp.mine", { eventId: "e1", version: 4, myRsvp: waitingAt(1) });
  await server.emit("rsvp.updated", { ...counts, waitlist: 2, version: 4 });
  await reply({ ...waiting, waitlist: 3, version: 2 });
  expect(screen.getByText("You're in")).toBeOnTheScreen();
  expect(screen.getByText("1 waiting · 0 not going")).toBeOnTheScreen();
});

test("a rush of answers costs one fetch, and the change is read out", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const game = testGame();
  await open(game);
  const fetches = server.received("GET /events/e1").length;
  const going = [...game.roster.going, rosterEntry("Sam Sample")];
  server.on("GET /events/e1", {
    ...game,
    version: 20,
    going: 2,
    roster: { ...game.roster, going },
  });
  for (let version = 2; version <= 20; version++)
    await server.emit("rsvp.updated", { ...counts, version });
  await pass(3000);
  expect(server.received("GET /events/e1")).toHaveLength(fetches + 1);
  expect(announce).toHaveBeenCalledWith("Sam Sample is in. 2 going, 0 waiting.");
});

test("giving up a spot while others wait asks first", async () => {
  await open(testGame({ going: 2, waitlist: 1, myRsvp: GOING }));
  await press("Can't make it");
  await press("Keep my spot");
  expect(server.received("PUT /events/e1/rsvp")).toEqual([]);
  await press("Can't make it");
  await press("Give up my spot");
  expect(server.received("PUT /events/e1/rsvp")).toEqual([{ state: "notGoing" }]);
});

test("sign-ups open by the server's clock, with the phone's ten minutes slow", async () => {
  const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
  await open(
    testGame({ joinBlock: "signups_not_open", serverTime: inMinutes(10), opensAt: inMinutes(11) }),
  );
  expect(screen.getByRole("button", { name: "Not open yet" })).toBeDisabled();
  await pass(61_000);
  expect(screen.getByRole("button", { name: "I'm going" })).toBeEnabled();
});

test("offline, the answers are disabled and say why", async () => {
  await open();
  await server.setReachable(false);
  await pass(5000);
  expect(screen.getByRole("button", { name: "I'm going" })).toBeDisabled();
  expect(screen.getByText(/RSVPs need a connection/)).toBeOnTheScreen();
});
