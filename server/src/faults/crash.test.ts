import { expect, onTestFinished, test } from "vitest";
import { spawnServer } from "../testing/serverProcess";
import { createStorage } from "../testing/storage";
import { newMessage, setScene, SPOTS } from "./scene";

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);

test("kill -9 loses and doubles nothing", { timeout: 60_000 + ROUNDS * 10_000 }, async () => {
  const storage = await createStorage();
  const environment = { ...storage.environment, RATE_LIMIT_SCALE: "1000" };
  let server = await spawnServer(environment);
  const scene = await setScene(environment, server.url);
  const { db } = scene.context;
  onTestFinished(async () => {
    await server.stop();
    await db.destroy();
    await storage.remove();
  });

  const acknowledged = new Set();
  const unanswered = new Map();
  // A player's last answer, or undefined while the fate of a later one is unknown.
  const knownAnswers = new Map();

  for (let round = 0; round < ROUNDS; round++) {
    let writesLeft = 150 + ((round * 37) % 100);
    let killed;
    const countWrite = () => (killed ??= --writesLeft < 0 ? server.stop("SIGKILL") : undefined);

    const chat = async (player) => {
      const socket = await player.connect();
      for (;;) {
        // As the app does, a send that got no answer is repeated with the same id.
        const message = unanswered.get(player.id) ?? newMessage(scene);
        unanswered.set(player.id, message);
        if (!socket.raw.connected) return;
        const answer = await socket.request("chat.send", message);
        expect(answer.ok).toBe(true);
        acknowledged.add(message.clientId);
        unanswered.delete(player.id);
        countWrite();
      }
    };
    const answer = async (player) => {
      for (;;) {
        const state = knownAnswers.get(player.id) === "going" ? "notGoing" : "going";
        knownAnswers.delete(player.id);
        const { status } = await player.call("PUT", `/events/${scene.eventId}/rsvp`, { state });
        expect(status).toBe(200);
        knownAnswers.set(player.id, state);
        if (countWrite()) return;
      }
    };
    const lanes = scene.players
      .map((player) => player.at(server.url))
      .flatMap((player) => [chat(player), answer(player)]);
    for (const lane of await Promise.allSettled(lanes)) {
      if (lane.reason?.name === "AssertionError") throw lane.reason;
    }
    expect(await killed).toBeNull();
    server = await spawnServer(environment);

    const messages = await db.selectFrom("messages").selectAll().orderBy("seq").execute();
    const stored = messages.map((message) => message.clientId).filter(Boolean);
    expect(new Set(stored).size).toBe(stored.length);
    expect(stored.filter((clientId) => acknowledged.has(clientId))).toHaveLength(acknowledged.size);
    expect(messages.at(-1)!.seq).toBe(messages.length);

    const { roster } = await scene.host.at(server.url).get(`/events/${scene.eventId}`);
    const playing = [...roster.going, ...roster.waitlist].map((entry) => entry.userId);
    expect(roster.going).toHaveLength(Math.min(SPOTS, playing.length));
    for (const [id, state] of knownAnswers) expect(playing.includes(id)).toBe(state === "going");
  }

  const users = (rows) => rows.map((row) => row.userId).sort();
  const promotions = db.selectFrom("rosterHistory").where("action", "=", "promoted");
  const notices = db.selectFrom("notifications").where("kind", "=", "promoted");
  const promoted = users(await promotions.select("userId").execute());
  expect(promoted.length).toBeGreaterThan(0);
  expect(users(await notices.select("userId").execute())).toEqual(promoted);
});
