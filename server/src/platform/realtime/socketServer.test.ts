import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";
import { serverForSuite } from "../../testing/serverForSuite";
import { RecordingSocket } from "../../testing/socket";

const server = await serverForSuite();

test.each([undefined, "wrong", { nested: true }])("the token %j is turned away", async (token) => {
  await expect(RecordingSocket.connect(server.url, token)).rejects.toMatchObject({
    data: { code: "signed_out" },
  });
});

test("an unknown event or room is refused, and the socket stays up", async () => {
  const socket = await (await server.player("Ada")).connect();
  expect(await socket.request("nonsense", {})).toMatchObject({ ok: false, code: "not_found" });
  expect(await socket.request("join", { userId: "ben" })).toMatchObject({ code: "invalid_input" });
  expect(await socket.request("join", { groupId: "none" })).toMatchObject({ code: "not_found" });
  expect(socket.raw.connected).toBe(true);
});

test("a flood is refused, and disturbs nobody else", async () => {
  const [flooder, other] = await Promise.all((await server.players(2)).map((p) => p.connect()));
  const leave = (socket) => socket.request("leave", { eventId: "none" });
  const answers = await Promise.all(Array.from({ length: 1100 }, () => leave(flooder)));

  expect(answers.at(-1)).toMatchObject({ ok: false, code: "rate_limited" });
  expect(await leave(other)).toEqual({ ok: true });
});

test("a client that stops reading is dropped, and one that reads gets everything", async () => {
  const ada = await server.player("Ada");
  const [stalled, reading] = [await ada.connect(), await ada.connect()];
  stalled.raw.io.engine.transport.ws.pause();

  const count = 200;
  const notice = { title: "x".repeat(200_000) };
  for (let sent = 1; sent <= count; sent++) {
    server.context.realtime.emit({ userId: ada.id }, "notification", notice);
    while (reading.received("notification").length < sent) await nextTurn();
  }
  stalled.raw.io.engine.transport.ws.resume();

  await expect.poll(() => stalled.raw.connected).toBe(false);
  expect(stalled.received("notification").length).toBeLessThan(count);
  expect(reading.raw.connected).toBe(true);
});
