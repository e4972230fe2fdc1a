import { HOUR, MINUTE } from "@paddlerack/core/durations";
import type { NotificationKind } from "@paddlerack/core/notifications/notification";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { createClub } from "../testing/club";
import { allGoing, answer, hostGame, noticesOf, raceJobs, readGame } from "../testing/games";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const twin = await server.twin();
afterAll(() => twin.stop());
beforeEach(() => server.clock.set("2027-06-01T08:00:00Z"));

async function runAt(time: string) {
  server.clock.set(`2027-06-01T${time}:00Z`);
  await raceJobs(server, twin);
}

async function noonGame(fields: Parameters<typeof hostGame>[1] = {}) {
  const { group, owner: host, members } = await createClub(server, 3);
  const [a, b, c] = members as [TestPlayer, TestPlayer, TestPlayer];
  const startAt = "2027-06-01T12:00:00Z";
  const game = await hostGame(host, { startAt, groupIds: [group.id], playerLimit: 2, ...fields });
  const counts = (kind: NotificationKind) =>
    Promise.all(members.map(async (member) => (await noticesOf(member, kind)).length));
  return { host, a, b, c, game, path: `/events/${game.id}`, counts };
}

describe("sign-ups that open later", () => {
  it("open by the server's clock, and are announced once by two servers", async () => {
    const { host, a, b, game, path, counts } = await noonGame({ opensBeforeMin: 120 });
    await answer(host, game);
    await answer(b, game, "notGoing");
    await runAt("09:59");
    const early = await a.call("PUT", `${path}/rsvp`, { state: "going" });
    const details = { opensAt: "2027-06-01T10:00:00.000Z" };
    expect(early.body).toMatchObject({ code: "signups_not_open", details });
    expect(await counts("signupsOpen")).toEqual([0, 0, 0]);

    server.clock.advance(MINUTE);
    expect((await readGame(a, game)).joinBlock).toBeNull();
    await runAt("10:00");
    await runAt("10:01");
    expect(await counts("signupsOpen")).toEqual([1, 0, 1]);
    expect((await answer(a, game)).state).toBe("going");
  });

  it("follow an edit", async () => {
    const { host, path, counts } = await noonGame({ opensBeforeMin: 120 });
    await host.patch(path, { startAt: "2027-06-01T15:00:00Z" });
    await runAt("10:00");
    expect(await counts("signupsOpen")).toEqual([0, 0, 0]);
    await host.patch(path, { opensBeforeMin: null });
    await runAt("10:01");
    expect(await counts("signupsOpen")).toEqual([1, 1, 1]);
  });
});

describe("reminders", () => {
  it("reach going players at their own lead time, once, across servers and restarts", async () => {
    const { a, b, c, game, counts } = await noonGame();
    await allGoing([a, b, c], game);
    await b.put("/me", { reminderLeadMin: 15 });
    await runAt("10:59");
    expect(await counts("reminder")).toEqual([0, 0, 0]);
    await runAt("11:00");
    expect(await counts("reminder")).toEqual([1, 0, 0]);
    await twin.restart();
    await runAt("11:45");
    expect(await counts("reminder")).toEqual([1, 1, 0]);

    await answer(a, game, "notGoing");
    await runAt("11:46");
    expect(await counts("reminder")).toEqual([1, 1, 1]);
  });

  it("follow a game that moves, and respect the toggle", async () => {
    const { host, a, b, game, path, counts } = await noonGame();
    await allGoing([a, b], game);
    await b.put("/me", { notif: { reminders: false, chat: true, rsvp: true } });
    await runAt("11:00");
    await host.patch(path, { startAt: "2027-06-01T18:00:00Z" });
    await runAt("16:59");
    expect(await counts("reminder")).toEqual([1, 0, 0]);
    await runAt("17:00");
    expect(await counts("reminder")).toEqual([2, 0, 0]);
  });

  it("aren't sent for a cancelled game, or after the start", async () => {
    const [cancelled, missed] = [
      await noonGame(),
      await noonGame({ startAt: "2027-06-01T11:00:00Z" }),
    ];
    for (const { a, game } of [cancelled, missed]) await answer(a, game);
    await cancelled.host.delete(cancelled.path);
    server.clock.advance(3 * HOUR);
    await server.runJobs();
    for (const { counts } of [cancelled, missed])
      expect(await counts("reminder")).toEqual([0, 0, 0]);
  });
});
