import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { spawnServer } from "../testing/serverProcess";
import { createStorage } from "../testing/storage";
import { newMessage, setScene, SPOTS } from "./scene";

describe.runIf(process.env.TEST_DATABASE_URL)("two processes on one PostgreSQL", () => {
  let storage, first, second, scene;
  beforeAll(async () => {
    storage = await createStorage();
    [first, second] = await Promise.all([1, 2].map(() => spawnServer(storage.environment)));
    scene = await setScene(storage.environment, first.url);
  });
  afterAll(async () => {
    expect(await Promise.all([first.stop(), second.stop()])).toEqual([0, 0]);
    await scene.context.db.destroy();
    await storage.remove();
  });

  const spread = () =>
    scene.players.map((player, index) => player.at([first, second][index % 2].url));
  const listen = async (player, room) => {
    const socket = await player.connect();
    expect(await socket.request("join", room)).toMatchObject({ ok: true });
    return socket;
  };

  test("everybody gets every message, under the same numbers", async () => {
    const sockets = await Promise.all(
      spread().map((player) => listen(player, { channelId: scene.channelId })),
    );
    // Long enough for a batch to pass the size that NOTIFY can carry.
    const sends = sockets.flatMap((socket) =>
      [1, 2, 3, 4, 5].map(() => socket.request("chat.send", newMessage(scene, "lob ".repeat(300)))),
    );
    const inOrder = (messages) => messages.toSorted((a, b) => a.seq - b.seq).map(({ id }) => id);
    const stored = inOrder((await Promise.all(sends)).map((answer) => answer.message));

    expect(new Set(stored).size).toBe(60);
    for (const socket of sockets) {
      await expect.poll(() => inOrder(socket.received("chat.message"))).toEqual(stored);
    }
  });

  test("answers on both fill one roster, which watchers on both see", async () => {
    const players = spread();
    const room = { eventId: scene.eventId };
    const watchers = await Promise.all(players.slice(0, 2).map((player) => listen(player, room)));
    const answers = await Promise.all(
      players.map((player) => player.put(`/events/${scene.eventId}/rsvp`, { state: "going" })),
    );

    expect(answers.filter(({ state }) => state === "going")).toHaveLength(SPOTS);
    for (const watcher of watchers) {
      const newest = () =>
        watcher.received("rsvp.updated").sort((a, b) => b.version - a.version)[0];
      await expect.poll(newest).toMatchObject({ going: SPOTS, waitlist: players.length - SPOTS });
    }
  });

  test("removal on one silences a socket on the other", async () => {
    const room = { channelId: scene.channelId };
    const removed = await listen(scene.players[1].at(second.url), room);
    const witness = await listen(scene.players[2].at(second.url), room);
    const speaker = await scene.host.connect();
    await scene.host.delete(`/groups/${scene.groupId}/members/${scene.players[1].id}`);
    await speaker.request("chat.send", newMessage(scene, "Members only"));

    const texts = (socket) => socket.received("chat.message").map(({ text }) => text);
    await expect.poll(() => texts(witness)).toContain("Members only");
    await removed.flush();
    expect(texts(removed)).not.toContain("Members only");
    expect(removed.received("room.closed")).toContainEqual(room);
  });

  test("signing out on one hangs up on the other", async () => {
    const socket = await scene.players[3].at(second.url).connect();
    await scene.players[3].at(first.url).delete("/auth/session");
    await expect.poll(() => socket.raw.connected).toBe(false);
  });
});
