import { DAY } from "@paddlerack/core/durations";
import type { EventDetail } from "@paddlerack/core/events/event";
import type { NewEventInput, SeriesPreview } from "@paddlerack/core/events/forms";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createClub } from "../testing/club";
import {
  allGoing,
  answer,
  calendarOf,
  hostGame,
  noticesOf,
  raceJobs,
  readGame,
} from "../testing/games";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const scope = "future";
beforeEach(() => server.clock.set("2027-10-20T12:00:00Z"));
afterEach(() => vi.unstubAllEnvs());

const startsOf = async (viewer: TestPlayer) =>
  (await calendarOf(viewer)).map((game) => game.startAt.slice(0, 16));

/** Mondays at 14:10 in New York, from October 25. */
async function mondays(untilDate: string, fields: Partial<NewEventInput> = {}) {
  const { group, owner: host, members } = await createClub(server, 3, { isPro: true });
  const first = await hostGame(host, {
    startAt: "2027-10-25T14:10:00-04:00",
    groupIds: [group.id],
    recurrence: { rule: "weekly", untilDate },
    ...fields,
  });
  const games = await calendarOf(host);
  const path = (index: number) => `/events/${games[index]!.id}`;
  return { group, host, members, player: members[0]!, first, games, path };
}

describe.each([
  ["Pacific/Auckland", -780],
  ["America/Los_Angeles", 420],
])("with the server in %s", (zone, offset) => {
  beforeEach(() => {
    vi.stubEnv("TZ", zone);
    expect(new Date(server.clock.now()).getTimezoneOffset()).toBe(offset);
  });

  it("keeps the hour across a clock change", async () => {
    const { host } = await mondays("2027-11-08");
    expect(await startsOf(host)).toEqual([
      "2027-10-25T18:10",
      "2027-11-01T18:10",
      "2027-11-08T19:10",
    ]);
  });

  it("falls on a short month's last day, in the preview and in the top-up", async () => {
    server.clock.set("2028-01-20T12:00:00Z");
    const host = await server.player("Host", { isPro: true });
    const recurrence = { rule: "monthly", untilDate: "2028-05-31" } as const;
    const start = { startAt: "2028-01-31T10:00:00-05:00", timeZone: "America/New_York" };
    const query = new URLSearchParams({ ...start, ...recurrence });
    const { dates } = await host.get<SeriesPreview>(`/series/preview?${query}`);
    const days = ["01-31", "02-29", "03-31", "04-30", "05-31"];
    expect(dates.map((date) => date.slice(5, 10))).toEqual(days);

    await hostGame(host, { ...start, recurrence });
    expect(await calendarOf(host)).toHaveLength(3);
    server.clock.set("2028-03-15T12:00:00Z");
    await server.runJobs();
    expect((await calendarOf(host, "from=2028-01-01")).map((game) => game.startAt)).toEqual(dates);
  });
});

it("needs Pro, and has at most 52 games", async () => {
  const free = await server.player("Free");
  const startAt = "2027-10-25T18:10:00Z";
  const recurrence = { rule: "weekly", untilDate: "2027-12-01" } as const;
  await expect(hostGame(free, { startAt, recurrence })).rejects.toThrow("pro_required");
  const single = await hostGame(free, { startAt });
  await expect(free.patch(`/events/${single.id}`, { recurrence })).rejects.toThrow("pro_required");

  await mondays("2028-10-22");
  await expect(mondays("2028-10-23")).rejects.toThrow("end it by 2028-10-16");
  await expect(mondays("2027-10-24")).rejects.toThrow("recurrence.untilDate");
});

describe("the top-up", () => {
  it("runs once on two servers, after Pro lapses, and brings back nothing deleted", async () => {
    const { host, games, path } = await mondays("2028-06-01", { playing: true });
    expect(games).toHaveLength(12);
    await host.delete(path(11));
    await server.context.db
      .updateTable("users")
      .set({ isPro: false })
      .where("id", "=", host.id)
      .execute();

    server.clock.advance(14 * DAY);
    const twin = await server.twin();
    await raceJobs(server, twin);
    await twin.stop();

    const latest = (await calendarOf(host)).slice(-3);
    expect(latest.map((game) => game.startAt.slice(5, 10))).toEqual(["01-03", "01-17", "01-24"]);
    expect(latest.map((game) => game.myRsvp?.state)).toEqual(["going", "going", "going"]);
  });

  it("skips dates that passed while the server was off", async () => {
    const { host } = await mondays("2028-03-13");
    server.clock.set("2028-03-01T12:00:00Z");
    await server.runJobs();
    const made = await calendarOf(host, "from=2028-01-11");
    expect(made.map((game) => game.startAt.slice(0, 16))).toEqual([
      "2028-03-06T19:10",
      "2028-03-13T18:10",
    ]);
  });

  it("stops posting to a group that the host was removed from", async () => {
    const { group, owner, members } = await createClub(server, 1, { isPro: true });
    const recurrence = { rule: "weekly", untilDate: "2028-06-01" } as const;
    await hostGame(members[0]!, {
      startAt: "2027-10-25T18:10:00Z",
      groupIds: [group.id],
      recurrence,
    });
    await owner.delete(`/groups/${group.id}/members/${members[0]!.id}`);
    server.clock.advance(30 * DAY);
    await server.runJobs();
    expect(await calendarOf(owner, "from=2028-01-11")).toEqual([]);
  });
});

describe("all future", () => {
  it("keeps RSVPs, spares a game edited by itself, and tells each player once", async () => {
    const { host, player, games, path } = await mondays("2027-11-22");
    for (const game of games) await answer(player, game);
    await host.patch(path(3), { notes: "Bring cake" });
    await host.patch(path(1), { scope, title: "Tuesdays", startAt: "2027-11-02T09:00:00-04:00" });

    const after = await calendarOf(player);
    expect(after.map((game) => [game.title, game.startAt.slice(5, 16), game.going])).toEqual([
      ["Open play", "10-25T18:10", 1],
      ["Tuesdays", "11-02T13:00", 1],
      ["Tuesdays", "11-09T14:00", 1],
      ["Open play", "11-15T19:10", 1],
      ["Tuesdays", "11-23T14:00", 1],
    ]);
    expect(await noticesOf(player, "changed")).toHaveLength(1);
  });

  it("shapes the games that are made later", async () => {
    const { host, path } = await mondays("2028-06-01");
    await host.patch(path(0), { scope, playerLimit: 9, startAt: "2027-10-25T16:00:00-04:00" });
    server.clock.advance(7 * DAY);
    await server.runJobs();
    const last = { playerLimit: 9, startAt: "2028-01-17T21:00:00.000Z" };
    expect((await calendarOf(host)).at(-1)).toMatchObject(last);
  });

  it("changes nothing if a later game has too many going for the new limit", async () => {
    const { host, members, first, games, path } = await mondays("2027-11-08");
    await allGoing(members, games[2]!);
    await expect(host.patch(path(0), { scope, playerLimit: 2 })).rejects.toThrow("Mon, Nov 8");
    expect((await readGame(host, first)).playerLimit).toBe(4);
  });

  it("is deleted with one notification each, for good", async () => {
    const { host, player, first, games, path } = await mondays("2028-06-01");
    for (const game of games) await answer(player, game);
    await host.patch(path(5), { notes: "Edited by itself" });
    await host.delete(path(1), { scope });

    expect(await calendarOf(player)).toMatchObject([{ id: first.id }]);
    expect(await noticesOf(player, "cancelled")).toMatchObject([{ eventId: games[1]!.id }]);
    server.clock.advance(60 * DAY);
    await server.runJobs();
    expect(await calendarOf(player)).toEqual([]);
  });
});

it("can be shortened, lengthened, given a new rule, ended and started again", async () => {
  const { host, path } = await mondays("2027-11-22");
  const days = async (recurrence: EventDetail["recurrence"]) => {
    expect(await host.patch(path(1), { scope, recurrence })).toMatchObject({ status: "scheduled" });
    return (await startsOf(host)).map((start) => start.slice(5, 10)).join(" ");
  };
  await expect(host.patch(path(1), { recurrence: null })).rejects.toThrow("all future");
  expect(await days({ rule: "weekly", untilDate: "2027-11-10" })).toBe("10-25 11-01 11-08");
  expect(await days({ rule: "weekly", untilDate: "2027-11-15" })).toBe("10-25 11-01 11-08 11-15");
  expect(await days({ rule: "biweekly", untilDate: "2027-11-30" })).toBe("10-25 11-01 11-15 11-29");
  expect(await days(null)).toBe("10-25 11-01");
  expect(await days({ rule: "monthly", untilDate: "2027-12-31" })).toBe("10-25 11-01 12-01");
});
