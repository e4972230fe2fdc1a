import { DAY } from "@paddlerack/core/durations";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { transact } from "../platform/transaction";
import { createGroup } from "../testing/club";
import { serverForSuite } from "../testing/serverForSuite";
import { TestServer } from "../testing/testServer";
import { grantPro } from "./subscriptions";

const server = await serverForSuite();
const NOW = "2031-01-31T12:00:00.000Z";
const monthly = { store: "test", plan: "monthly", purchasedAt: NOW };
beforeEach(() => server.clock.set(NOW));

test("a test purchase is labelled as one, and sending it again adds no time", async () => {
  const ada = await server.player("Ada");
  const socket = await ada.connect();
  const status = {
    isPro: true,
    source: "test",
    plan: "monthly",
    expiresAt: "2031-02-28T12:00:00.000Z",
  };
  expect(await ada.post("/me/receipts", monthly)).toEqual(status);
  server.clock.advance(DAY);
  expect(await ada.post("/me/receipts", monthly)).toEqual(status);
  expect(await ada.get("/me/subscription")).toEqual(status);
  await socket.flush();
  expect(socket.received("me.updated")).toMatchObject([{ isPro: true }]);
});

test("when Pro lapses the groups stay, and a new one is refused", async () => {
  const ada = await server.player("Ada");
  await ada.post("/me/receipts", monthly);
  for (let count = 0; count < 3; count++) await createGroup(ada);
  server.clock.advance(27 * DAY);
  await server.runJobs();
  expect(await ada.get("/me")).toMatchObject({ isPro: true });

  server.clock.advance(DAY);
  await server.runJobs();
  expect(await ada.get("/me")).toMatchObject({ isPro: false });
  expect(await ada.get("/groups")).toMatchObject({ items: { length: 3 } });
  await expect(createGroup(ada)).rejects.toThrow(/: 40[23]/);
  expect((await ada.call("POST", "/me/receipts", monthly)).body).toMatchObject({
    code: "invalid_receipt",
  });
});

test("a purchase never shortens a grant, and can't be dated ahead", async () => {
  const [ada, bo] = [await server.player("Ada"), await server.player("Bo")];
  await transact(server.context, (unit) => grantPro(unit, ada.id));
  expect(await ada.post("/me/receipts", monthly)).toMatchObject({
    source: "grant",
    expiresAt: null,
  });
  const ahead = { ...monthly, plan: "yearly", purchasedAt: "2099-01-01T00:00:00Z" };
  expect(await bo.post("/me/receipts", ahead)).toMatchObject({
    expiresAt: "2032-01-31T12:00:00.000Z",
  });
});

test("a receipt from a store that the server can't check is refused", async () => {
  const ada = await server.player("Ada");
  expect((await ada.call("POST", "/me/receipts", { ...monthly, store: "apple" })).status).toBe(400);
});

test.each<[string, Record<string, string>, Record<string, string>, boolean]>([
  ["has a public address", { PUBLIC_URL: "https://club.example" }, {}, false],
  ["is reached through a proxy", {}, { "x-forwarded-for": "203.0.113.9" }, false],
  ["has them turned off", { TEST_PURCHASES: "false" }, {}, false],
  ["has them turned on", { PUBLIC_URL: "https://club.example", TEST_PURCHASES: "true" }, {}, true],
])("test purchases on a server that %s", async (_kind, settings, forwarded, taken) => {
  const other = await TestServer.start(settings);
  onTestFinished(() => other.close());
  const ada = await other.player("Ada");
  const headers = {
    ...forwarded,
    authorization: `Bearer ${ada.token}`,
    "content-type": "application/json",
  };

  const config = await fetch(`${other.url}/api/config`, { headers });
  expect(await config.json()).toMatchObject({ purchases: taken ? "test" : "off" });
  const body = JSON.stringify(monthly);
  const answer = await fetch(`${other.url}/api/me/receipts`, { method: "POST", headers, body });
  expect(answer.status).toBe(taken ? 200 : 403);
  expect(await ada.get("/me")).toMatchObject({ isPro: taken });
});
