import { randomUUID } from "node:crypto";
import { DAY } from "@paddlerack/core/durations";
import type { EventDetail, Unanswered } from "@paddlerack/core/events/event";
import { describe, expect, it } from "vitest";
import { createClub } from "../testing/club";
import { listCourts } from "../testing/courts";
import {
  allGoing,
  answer,
  calendarOf,
  gameForm,
  hostGame,
  namesOn,
  noticesOf,
  readGame,
} from "../testing/games";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

async function clubGame(fields: Parameters<typeof hostGame>[1] = {}) {
  const { group, owner: host, members } = await createClub(server, 3, { dupr: 4 });
  const [a, b, c] = members as [TestPlayer, TestPlayer, TestPlayer];
  const game = await hostGame(host, { groupIds: [group.id], playerLimit: 2, ...fields });
  return { group, host, a, b, c, game, path: `/events/${game.id}` };
}

describe("creating", () => {
  it("adds no RSVP unless asked, and happens once for a client id", async () => {
    const host = await server.player("Host");
    const clientId = randomUUID();
    const [first, retry] = await Promise.all([1, 2].map(() => hostGame(host, { clientId })));
    expect(retry).toMatchObject({ id: first!.id, going: 0, myRsvp: null, visibility: "link" });
    expect((await hostGame(host, { playing: true })).myRsvp?.state).toBe("going");
    expect(await hostGame(host, { playing: true, duprMin: 3 })).toMatchObject({
      myRsvp: null,
      joinBlock: "dupr_missing",
    });
  });

  it("takes a court's time zone, and drops the court for a typed location", async () => {
    const host = await server.player("Host");
    const [courtId] = await listCourts(server, { name: "Sample Courts", lat: 34.15, lng: -118.14 });
    const game = await hostGame(host, { courtId, locationText: undefined });
    expect(game).toMatchObject({
      timeZone: "America/Los_Angeles",
      court: { name: "Sample Courts" },
    });

    const path = `/events/${game.id}`;
    const rezoned = await host.patch<EventDetail>(path, { timeZone: "Asia/Tokyo" });
    expect(rezoned.timeZone).toBe("America/Los_Angeles");
    expect(await host.patch(path, { locationText: "The gym" })).toMatchObject({ court: null });
  });

  it.each([
    ["startAt", { startAt: "2020-01-01T10:00:00Z" }],
    ["startAt", { startAt: "9999-01-01T10:00:00Z" }],
    ["timeZone", { timeZone: "Mars/Olympus" }],
    ["playerLimit", { playerLimit: 65 }],
    ["title", { title: "  " }],
    ["locationText", { locationText: " " }],
    ["duprMax", { duprMin: 4, duprMax: 3 }],
  ])("names %s when it is wrong, in a new game or an edit", async (field, fields) => {
    const host = await server.player("Host");
    const refusal = { status: 400, body: { details: { [field]: expect.any(String) } } };
    expect(await host.call("POST", "/events", gameForm(fields))).toMatchObject(refusal);
    const { id } = await hostGame(host);
    expect(await host.call("PATCH", `/events/${id}`, fields)).toMatchObject(refusal);
  });
});

describe("access", () => {
  it("hides a group's game from outsiders, and keeps members from hosts' actions", async () => {
    const { group, a, b, game, path } = await clubGame();
    await answer(b, game);
    const outsider = await server.player("Outsider");
    const hostCalls = [
      ["PATCH", path, { title: "Mine" }],
      ["DELETE", path],
      ["POST", `${path}/roster`, { name: "Gus" }],
      ["DELETE", `${path}/roster/${b.id}`],
      ["POST", `${path}/roster/${b.id}/front`],
      ["GET", `${path}/unanswered`],
      ["POST", `${path}/nudge`],
    ] as const;
    const viewerCalls = [
      ["GET", path],
      ["GET", `${path}/summary`],
      ["GET", `${path}/history`],
      ["PUT", `${path}/rsvp`, { state: "going" }],
      ["POST", `${path}/rsvp/acknowledge`],
      ["POST", `${path}/guests`, { name: "Gus" }],
      ["GET", `/calendar?groupId=${group.id}`],
      ["POST", "/events", gameForm({ groupIds: [group.id] })],
    ] as const;

    for (const [method, url, body] of [...hostCalls, ...viewerCalls]) {
      expect((await outsider.call(method, url, body)).status, url).toBe(404);
    }
    for (const [method, url, body] of hostCalls) {
      expect((await a.call(method, url, body)).status, url).toBe(403);
    }
  });

  it("won't let a host draft a stranger", async () => {
    const { host, path } = await clubGame();
    const { id: userId } = await server.player("Stranger");
    const linkGame = await hostGame(host);
    for (const url of [path, `/events/${linkGame.id}`]) {
      expect((await host.call("POST", `${url}/roster`, { userId })).status).toBe(400);
      expect((await host.call("PATCH", url, { cohostIds: [userId] })).status).toBe(400);
    }
  });

  it("keeps a hidden DUPR off the roster", async () => {
    const { host, a, b, game } = await clubGame();
    await a.put("/me", { showDupr: false });
    await allGoing([a, b], game);
    expect((await readGame(host, game)).roster.going.map((entry) => entry.dupr)).toEqual([null, 4]);
  });
});

describe("editing", () => {
  it("conflicts with another host's edit, but not with answers or its own retry", async () => {
    const { host, a, b, game, path } = await clubGame();
    const { editCount } = await host.patch<EventDetail>(path, { cohostIds: [a.id] });
    expect(await noticesOf(a, "cohost")).toHaveLength(1);
    await answer(b, game);

    const edit = { notes: "Court 3", ifEditCount: editCount, clientId: randomUUID() };
    await a.patch(path, edit);
    await a.patch(path, edit);
    const late = await host.call("PATCH", path, { notes: "Court 5", ifEditCount: editCount });
    expect(late.body).toMatchObject({ code: "edit_conflict" });
    expect((await readGame(host, game)).notes).toBe("Court 3");
  });

  it("tells going and waiting players of a new time or place, with the old", async () => {
    const { host, a, b, c, game, path } = await clubGame({ startAt: "2030-06-01T18:00:00-04:00" });
    await allGoing([host, a, b], game);
    await host.patch(path, { title: "Doubles" });
    await host.patch(path, { startAt: "2030-06-02T19:30:00-04:00", locationText: "The gym" });

    const body =
      "Now Sun, Jun 2, 7:30 PM EDT (was Sat, Jun 1, 6:00 PM EDT).\nNow at The gym (was Example Park).";
    for (const player of [a, b])
      expect(await noticesOf(player, "changed")).toMatchObject([{ body }]);
    for (const player of [host, c]) expect(await noticesOf(player, "changed")).toEqual([]);
    for (const player of [host, a, c]) {
      expect(await calendarOf(player, "from=2030-06-02&to=2030-06-02")).toHaveLength(1);
    }
  });
});

it("cancels with a reason, once, and keeps the link readable", async () => {
  const { host, a, b, c, game, path } = await clubGame();
  await allGoing([host, a, b], game);
  await answer(c, game, "notGoing");
  await host.delete(path, { reason: "Rain" });
  await host.delete(path);

  expect(await readGame(a, game)).toMatchObject({ status: "cancelled", cancelReason: "Rain" });
  expect(await calendarOf(a)).toEqual([]);
  const told = await Promise.all([a, b, c].map((player) => noticesOf(player, "cancelled")));
  expect(told.map((notices) => notices.length)).toEqual([1, 1, 0]);
  expect(told[0]![0]!.body).toContain("Rain");
  await expect(answer(c, game)).rejects.toThrow("event_cancelled");
});

describe("guests", () => {
  it("queue on their own, once for a client id, and leave with their player", async () => {
    const { host, a, b, c, game, path } = await clubGame({ guestsPerPlayer: 1 });
    const guest = { name: "Gus", clientId: randomUUID() };
    await expect(a.post(`${path}/guests`, guest)).rejects.toThrow("guest_needs_player");
    await allGoing([a, b], game);
    await a.post(`${path}/guests`, guest);
    const { roster, may } = await a.post<EventDetail>(`${path}/guests`, guest);
    expect(roster.waitlist).toMatchObject([{ guestOf: { userId: a.id }, removable: true }]);
    expect(may.bringGuest).toBe(false);
    expect((await b.call("DELETE", `${path}/roster/${roster.waitlist[0]!.entryId}`)).status).toBe(
      403,
    );

    await answer(c, game);
    await answer(a, game, "notGoing");
    expect(await namesOn(host, game)).toEqual({ going: [b.name, c.name], waitlist: [] });
  });

  it("are for hosts to add in a game with a DUPR range", async () => {
    const { host, a, game, path } = await clubGame({ guestsPerPlayer: 2, duprMin: 3 });
    await answer(a, game);
    await expect(a.post(`${path}/guests`, { name: "Gus" })).rejects.toThrow("guests_not_allowed");
    expect(await host.post(`${path}/roster`, { name: "Gus" })).toMatchObject({ going: 2 });
  });
});

it("nudges those who haven't answered, once a day", async () => {
  const { host, a, b, c, game, path } = await clubGame();
  await answer(a, game);
  await answer(b, game, "notGoing");
  const unanswered = await host.get<Unanswered>(`${path}/unanswered`);
  expect(unanswered).toMatchObject({ items: [{ userId: c.id }], nextNudgeAt: null });

  expect(await host.post(`${path}/nudge`)).toMatchObject({ nudged: 1 });
  await expect(host.post(`${path}/nudge`)).rejects.toThrow("nudged_recently");
  server.clock.advance(DAY);
  await host.post(`${path}/nudge`);
  expect(await noticesOf(c, "nudge")).toHaveLength(2);
  expect(await noticesOf(b, "nudge")).toEqual([]);
});

it("is read-only from its start time", async () => {
  const { host, a, b, game, path } = await clubGame();
  await answer(a, game);
  server.clock.set(game.startAt);

  const attempts = [
    () => answer(b, game),
    () => answer(a, game, "notGoing"),
    () => host.patch(path, { title: "Late" }),
    () => host.delete(path),
    () => host.delete(`${path}/roster/${a.id}`),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toThrow("event_past");
  expect(Object.values((await readGame(host, game)).may)).not.toContain(true);
});
