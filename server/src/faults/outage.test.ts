import { expect, onTestFinished, test } from "vitest";
import { startPostgres } from "../testing/postgresCluster";
import { spawnServer } from "../testing/serverProcess";
import { createStorage } from "../testing/storage";
import { newMessage, setScene } from "./scene";

const onPostgres = test.runIf(process.env.TEST_DATABASE_URL);

onPostgres("two servers answer 503 while PostgreSQL restarts, then recover together", async () => {
  const cluster = await startPostgres(["fsync=off"]);
  const storage = await createStorage(cluster.url);
  const environment = { ...storage.environment, LOG_LEVEL: "silent", RATE_LIMIT_SCALE: "1000" };
  // Started together on an empty database, so they also race to migrate it.
  const [first, second] = await Promise.all([spawnServer(environment), spawnServer(environment)]);
  const scene = await setScene(environment, first.url);
  onTestFinished(async () => {
    await Promise.all([first.stop(), second.stop(), scene.context.db.destroy()]);
    await storage.remove();
    await cluster.remove();
  });

  const seen = new Set();
  let loaded = true;
  const load = scene.players.map(async (player, index) => {
    const client = player.at(index % 2 ? first.url : second.url);
    for (let turn = 0; loaded; turn++) {
      const state = turn % 2 ? "notGoing" : "going";
      const answer = await client.call("PUT", `/events/${scene.eventId}/rsvp`, { state });
      seen.add(answer.status === 200 ? "ok" : `${answer.status} ${answer.body.code}`);
    }
  });
  const earlier = await scene.host.connect();
  await expect.poll(() => seen.has("ok")).toBe(true);

  await cluster.stop();
  await expect.poll(() => earlier.raw.connected).toBe(false);
  expect((await scene.host.call("GET", "/health")).status).toBe(503);
  await expect(scene.host.connect()).rejects.toMatchObject({ data: { code: "unavailable" } });

  await cluster.start();
  seen.delete("ok");
  await expect.poll(() => seen.has("ok")).toBe(true);
  loaded = false;
  await Promise.all(load);
  expect([...seen].sort()).toEqual(["503 unavailable", "ok"]);

  const reconnect = async (player) => {
    let socket;
    await expect
      .poll(async () => (socket = await player.connect()), { interval: 200 })
      .toBeTruthy();
    return socket;
  };
  const speaker = await reconnect(scene.host);
  const listener = await reconnect(scene.players[1].at(second.url));
  await listener.request("join", { channelId: scene.channelId });
  await speaker.request("chat.send", newMessage(scene, "Back again"));
  await expect
    .poll(() => listener.received("chat.message"))
    .toMatchObject([{ text: "Back again" }]);
});
