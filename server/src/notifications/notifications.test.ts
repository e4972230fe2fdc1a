import { DAY } from "@paddlerack/core/durations";
import { expect, test } from "vitest";
import { transact } from "../platform/transaction";
import { serverForSuite } from "../testing/serverForSuite";
import { notify } from "./notify";

const server = await serverForSuite();

const tell = (userId, kind, count = 1) =>
  transact(server.context, (unit) =>
    notify(
      unit,
      Array.from({ length: count }, (_, index) => ({ userId, kind, title: `${index}`, body: "" })),
    ),
  );

test("a notice is listed for its user alone, and pushed to their open app", async () => {
  const [ada, ben] = await server.players(2);
  const socket = await ada.connect();
  await tell(ada.id, "promoted");

  await expect.poll(() => socket.received("notification")).toMatchObject([{ kind: "promoted" }]);
  expect(await ada.get("/notifications")).toMatchObject({
    items: [{ read: false }],
    unreadCount: 1,
  });
  expect((await ben.get("/notifications")).items).toEqual([]);
});

test("a rolled-back notice is neither listed nor pushed", async () => {
  const ada = await server.player("Ada");
  const socket = await ada.connect();
  const failing = transact(server.context, async (unit) => {
    await notify(unit, [{ userId: ada.id, kind: "promoted", title: "In", body: "" }]);
    throw new Error("later step failed");
  });

  await expect(failing).rejects.toThrow("later step failed");
  await socket.flush();
  expect(socket.received("notification")).toEqual([]);
  expect((await ada.get("/notifications")).items).toEqual([]);
});

test("a toggle silences its own kinds, which stay in the list", async () => {
  const ada = await server.player("Ada", { notifyRsvp: false });
  const socket = await ada.connect();
  await tell(ada.id, "promoted");
  await tell(ada.id, "reminder");

  await socket.flush();
  expect(socket.received("notification")).toMatchObject([{ kind: "reminder" }]);
  expect(await ada.get("/notifications")).toMatchObject({
    items: [{ kind: "reminder" }, { kind: "promoted" }],
    unreadCount: 1,
  });
});

test("the list pages from newest to oldest, and reading reaches other devices", async () => {
  const [ada, ben] = await server.players(2);
  await tell(ada.id, "nudge", 130);
  const first = await ada.get("/notifications");
  const second = await ada.get(`/notifications?cursor=${first.cursor}`);
  const titles = [...first.items, ...second.items].map((item) => Number(item.title));
  expect(titles).toEqual(Array.from({ length: 130 }, (_, index) => 129 - index));
  expect(second.cursor).toBeNull();

  const socket = await ada.connect();
  await ben.post("/notifications/read", { ids: [first.items[1].id] });
  await ada.post("/notifications/read", { ids: [first.items[0].id] });
  await ada.post("/notifications/read");
  await socket.flush();
  expect(socket.received("notifications.read")).toEqual([{ unreadCount: 129 }, { unreadCount: 0 }]);
});

test("a device's push token moves to whoever signed in on it last", async () => {
  const [ada, ben] = await server.players(2);
  await ada.put("/me/push-token", { token: "device-1" });
  await ben.put("/me/push-token", { token: "device-1" });

  const rows = await server.context.db.selectFrom("pushTokens").select("userId").execute();
  expect(rows).toEqual([{ userId: ben.id }]);
});

test("notices expire after 90 days", async () => {
  const ada = await server.player("Ada");
  await tell(ada.id, "nudge");
  server.clock.advance(89 * DAY);
  await tell(ada.id, "reminder");
  server.clock.advance(2 * DAY);
  await server.runJobs();

  expect((await ada.get("/notifications")).items).toMatchObject([{ kind: "reminder" }]);
});
