import { act, waitFor } from "@testing-library/react-native";
import { refuse, renderScreen, server } from "@/testing";
import { watchRoom } from "./rooms";

const room = { eventId: "e1" };

beforeEach(() => renderScreen(null));

test("a room is left only when its last watcher stops", async () => {
  const onJoined = jest.fn();
  const [first, second] = [watchRoom(room, { onJoined }), watchRoom(room, { onJoined })];
  await waitFor(() => expect(onJoined).toHaveBeenCalledTimes(2));
  first();
  first();
  expect(server.received("leave")).toEqual([]);
  second();
  expect(server.received("leave")).toEqual([room]);
});

test("after a drop, rooms are rejoined before data is fetched again", async () => {
  const onJoined = jest.fn();
  const stop = watchRoom(room, { onJoined });
  await server.setReachable(false);
  onJoined.mockClear();
  const before = server.callNames().length;
  const since = () => server.callNames().slice(before);

  await server.setReachable(true);
  await waitFor(() => expect(since()).toContain("GET /me"));
  expect(since()).toEqual(["join", "GET /me"]);
  expect(onJoined).toHaveBeenCalledTimes(1);
  stop();
});

test("a busy server is asked again, and a refusal or an eviction is reported", async () => {
  const watcher = { onJoined: jest.fn(), onClosed: jest.fn() };
  server.on("join", refuse("rate_limited"));
  const stops = [watchRoom(room, watcher)];
  server.on("join", {});
  await act(() => jest.advanceTimersByTimeAsync(3_000));
  expect(watcher.onJoined).toHaveBeenCalledTimes(1);

  await server.emit("room.closed", { eventId: "other" }, room);
  expect(watcher.onClosed).toHaveBeenCalledTimes(1);

  server.on("join", refuse("not_found"));
  stops.push(watchRoom({ groupId: "private" }, watcher));
  await waitFor(() => expect(watcher.onClosed).toHaveBeenCalledTimes(2));
  stops.forEach((stop) => stop());
});
