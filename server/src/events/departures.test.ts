import { DAY, HOUR } from "@paddlerack/core/durations";
import { describe, expect, it } from "vitest";
import { createClub, createGroup, joinGroup } from "../testing/club";
import {
  allGoing,
  answer,
  calendarOf,
  hostGame,
  namesOn,
  noticesOf,
  readGame,
} from "../testing/games";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const fromNow = (delay: number) => new Date(server.clock.now() + delay).toISOString();

/** A club whose past game and next game each have `a` and `b` going and `c` waiting. */
async function club() {
  const { group, owner: host, members } = await createClub(server, 3, { isPro: true });
  const [a, b, c] = members as [TestPlayer, TestPlayer, TestPlayer];
  const fields = { groupIds: [group.id], playerLimit: 2 };
  const past = await hostGame(host, { ...fields, startAt: fromNow(HOUR) });
  const next = await hostGame(host, { ...fields, startAt: fromNow(DAY) });
  for (const game of [past, next]) await allGoing(members, game);
  server.clock.advance(2 * HOUR);
  return { group, host, a, b, c, past, next };
}

describe("losing access", () => {
  it("frees a leaver's future spots and leaves past rosters alone", async () => {
    const { group, host, a, b, c, past, next } = await club();
    await a.delete(`/groups/${group.id}/members/${a.id}`);

    expect(await namesOn(host, next)).toEqual({ going: [b.name, c.name], waitlist: [] });
    expect(await namesOn(host, past)).toEqual({ going: [a.name, b.name], waitlist: [c.name] });
    expect(await noticesOf(c, "promoted")).toHaveLength(1);
    expect(await calendarOf(a, "order=desc")).toEqual([]);
  });

  it("spares a player who is in another of the game's groups", async () => {
    const { group, host, a, next } = await club();
    const other = await createGroup(host);
    await joinGroup(other, a);
    await host.patch(`/events/${next.id}`, { groupIds: [group.id, other.id] });
    await host.delete(`/groups/${group.id}/members/${a.id}`);
    expect((await readGame(a, next)).myRsvp?.state).toBe("going");
  });

  it("follows from unsharing, which also closes the game's room", async () => {
    const { host, a, c, next } = await club();
    const other = await createGroup(host);
    await joinGroup(other, c);
    const socket = await a.connect();
    await socket.request("join", { eventId: next.id });
    await host.patch(`/events/${next.id}`, { groupIds: [other.id] });

    expect(await namesOn(host, next)).toEqual({ going: [c.name], waitlist: [] });
    expect(await noticesOf(a, "removed")).toHaveLength(1);
    await expect.poll(() => socket.received("room.closed")).toEqual([{ eventId: next.id }]);
  });

  it("follows from a group's deletion, which doesn't open the game to its link", async () => {
    const { group, host, a, c, next } = await club();
    await host.delete(`/groups/${group.id}`);
    await host.patch(`/events/${next.id}`, { title: "Renamed", groupIds: [] });

    expect(await namesOn(host, next)).toEqual({ going: [], waitlist: [] });
    expect(await noticesOf(c, "promoted")).toEqual([]);
    expect((await a.call("GET", `/events/${next.id}`)).status).toBe(404);
  });

  it("can't be outrun by an answer", async () => {
    const { group, owner: host, members } = await createClub(server, 24);
    const startAt = fromNow(DAY);
    const shared = await hostGame(host, { startAt, groupIds: [group.id] });
    const byLink = await hostGame(host, { startAt });
    const race = async (player: TestPlayer, index: number) => {
      const [game, leave] =
        index % 2 ? [shared, `/groups/${group.id}/members/${player.id}`] : [byLink, "/me"];
      const [answered] = await Promise.all([
        player.call("PUT", `/events/${game.id}/rsvp`, { state: "going" }),
        player.delete(leave),
      ]);
      expect([200, 401, 404]).toContain(answered.status);
    };
    for (const [index, player] of members.slice(0, 12).entries()) await race(player, index);
    await Promise.all(members.slice(12).map(race));

    for (const game of [shared, byLink]) {
      expect(await namesOn(host, game)).toEqual({ going: [], waitlist: [] });
    }
  });
});

describe("deleting an account", () => {
  it("removes every RSVP, and refills only future spots", async () => {
    const { host, a, b, c, past, next } = await club();
    await a.delete("/me");

    expect(await namesOn(host, next)).toEqual({ going: [b.name, c.name], waitlist: [] });
    expect(await namesOn(host, past)).toEqual({ going: [b.name], waitlist: [c.name] });
    expect(await host.get(`/events/${past.id}/summary`)).toMatchObject({ going: 1, waitlist: 1 });
  });

  it("stops the series, cancels games with no host left, and keeps the others", async () => {
    const { group, host, a, b, past, next } = await club();
    await host.patch(`/events/${next.id}`, { cohostIds: [b.id] });
    const recurrence = { rule: "weekly", untilDate: fromNow(200 * DAY).slice(0, 10) } as const;
    await hostGame(host, { groupIds: [group.id], startAt: fromNow(2 * DAY), recurrence });
    for (const game of await calendarOf(a)) await answer(a, game);
    await host.delete("/me");

    expect(await noticesOf(a, "cancelled")).toHaveLength(1);
    expect((await readGame(a, past)).organizer.displayName).toBe("Deleted player");
    expect(await calendarOf(a)).toMatchObject([{ id: next.id }]);
    await b.patch(`/events/${next.id}`, { title: "Still on" });
    server.clock.advance(30 * DAY);
    await server.runJobs();
    expect(await calendarOf(a)).toEqual([]);
  });
});
