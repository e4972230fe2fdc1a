import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { CLI_FILE, spawnListening, spawnServer } from "../testing/serverProcess";
import { createStorage } from "../testing/storage";
import { newMessage, setScene } from "./scene";

// The shell's cap on a file's size, in blocks of 512 bytes, stands in for a full disk.
const CAPPED = 'ulimit -f 6000 && exec "$@"';

test.skipIf(process.env.TEST_DATABASE_URL)(
  "a full disk refuses writes and damages nothing",
  async () => {
    const storage = await createStorage();
    const environment = {
      ...storage.environment,
      PORT: "0",
      LOG_LEVEL: "silent",
      RATE_LIMIT_SCALE: "1000",
    };
    const command = ["-c", CAPPED, "sh", process.execPath, CLI_FILE, "serve"];
    let server = await spawnListening("/bin/sh", command, { env: environment });
    const scene = await setScene(environment, server.url);
    const { db } = scene.context;
    onTestFinished(async () => {
      await server.stop();
      await db.destroy();
      await storage.remove();
    });

    const socket = await scene.host.connect();
    const send = (from) => from.request("chat.send", newMessage(scene, "dink ".repeat(400)));
    let accepted = 0;
    let answer;
    while ((answer = await send(socket)).ok && accepted < 5000) accepted++;
    expect(answer).toMatchObject({ ok: false, code: "unavailable" });
    expect((await scene.host.call("GET", `/events/${scene.eventId}`)).status).toBe(200);

    await server.stop();
    server = await spawnServer(environment);
    const stored = await db.selectFrom("messages").select("id").where("kind", "is", null).execute();
    expect(accepted).toBeGreaterThan(0);
    expect(stored).toHaveLength(accepted);
    expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([
      { integrityCheck: "ok" },
    ]);
    expect(await send(await scene.host.at(server.url).connect())).toMatchObject({ ok: true });
  },
);
