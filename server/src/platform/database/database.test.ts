import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { insertUser } from "../../accounts";
import { serverForSuite } from "../../testing/serverForSuite";
import { createOnce } from "../createOnce";
import { transact } from "../transaction";

const server = await serverForSuite();

test("booleans and times come back as they went in, from a write and a read", async () => {
  const written = await transact(server.context, (unit) =>
    insertUser(unit, { displayName: "Ada", isPro: true, showDupr: false, deletedAt: 2 ** 41 }),
  );
  const read = await server.context.db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", written.id)
    .executeTakeFirst();

  expect(written).toMatchObject({ isPro: true, showDupr: false, deletedAt: 2 ** 41 });
  expect(read).toEqual(written);
});

test("simultaneous writes with one client id create one thing", async () => {
  const write = { userId: "ada", clientId: randomUUID() };
  let created = 0;
  const attempt = () =>
    transact(server.context, (unit) => createOnce(unit, write, async () => `id-${++created}`));

  expect(await Promise.all([attempt(), attempt(), attempt()])).toEqual(["id-1", "id-1", "id-1"]);
});

test("a guessing limit is shared between servers, refundable, and resets", async () => {
  const limit = { name: "guesses", count: 2, perMs: 60_000 };
  const twin = await server.twin();
  await server.context.limits.spendShared(limit, "ada");
  await twin.context.limits.spendShared(limit, "ada");
  await twin.context.limits.refund(limit, "ada");
  await twin.context.limits.spendShared(limit, "ada");
  await twin.stop();

  const guess = () => server.context.limits.spendShared(limit, "ada");
  await expect(guess()).rejects.toMatchObject({ code: "rate_limited" });
  server.clock.advance(limit.perMs);
  await expect(guess()).resolves.toBeUndefined();
});
