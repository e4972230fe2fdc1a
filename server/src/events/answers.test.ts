import type { HistoryItem } from "@paddlerack/core/events/rsvp";
import type { Page } from "@paddlerack/core/fields";
import { describe, expect, it } from "vitest";
import { createClub } from "../testing/club";
import { allGoing, answer, hostGame, namesOn, noticesOf, readGame } from "../testing/games";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const host = await server.player("Host");
const going = { state: "going" };

async function fullGame() {
  const [a, b, c, d, e] = [
    await server.player("A"),
    await server.player("B"),
    await server.player("C"),
    await server.player("D"),
    await server.player("E"),
  ];
  const game = await hostGame(host, { playerLimit: 2 });
  await allGoing([a, b, c, d], game);
  return { game, a, b, c, d, e };
}

describe("the queue", () => {
  it("promotes one player for one cancellation, and tells them once", async () => {
    const { game, a, c, d } = await fullGame();
    await answer(a, game, "notGoing");
    await answer(a, game, "notGoing");

    expect(await namesOn(host, game)).toEqual({ going: ["B", "C"], waitlist: ["D"] });
    expect(await noticesOf(c, "promoted")).toMatchObject([{ eventId: game.id }]);
    expect(await noticesOf(d, "promoted")).toEqual([]);
  });

  it("gives a removed player's spot to the first in line", async () => {
    const { game, a, e } = await fullGame();
    await host.delete(`/events/${game.id}/roster/${a.id}`);

    expect(await answer(e, game)).toMatchObject({ state: "waitlist", position: 2 });
    expect(await namesOn(host, game)).toEqual({ going: ["B", "C"], waitlist: ["D", "E"] });
    expect(await noticesOf(a, "removed")).toHaveLength(1);
  });

  it("changes nothing for a repeated answer, and sends one who returns to the back", async () => {
    const { game, c } = await fullGame();
    const { version } = await readGame(host, game);
    expect(await answer(c, game)).toMatchObject({ position: 1, version });

    await answer(c, game, "notGoing");
    expect(await answer(c, game)).toMatchObject({ position: 2 });
  });

  it("promotes in order when the limit rises, and won't lower it below the count", async () => {
    const players = await server.players(17);
    const game = await hostGame(host, { playerLimit: 12 });
    await allGoing(players, game);
    await host.patch(`/events/${game.id}`, { playerLimit: 16 });

    const told = await Promise.all(players.map((player) => noticesOf(player, "promoted")));
    expect(told.slice(11).map((notices) => notices.length)).toEqual([0, 1, 1, 1, 1, 0]);
    const lowered = await host.call("PATCH", `/events/${game.id}`, { playerLimit: 15 });
    expect(lowered.body).toMatchObject({ code: "limit_below_going", details: { going: 16 } });
    expect(await readGame(host, game)).toMatchObject({ playerLimit: 16, going: 16, waitlist: 1 });
  });

  it("shows hosts, and nobody else, who has yet to acknowledge a promotion", async () => {
    const { game, a, b, c } = await fullGame();
    await answer(a, game, "notGoing");
    const flags = async (viewer: typeof a) =>
      (await readGame(viewer, game)).roster.going.map((entry) => entry.unacknowledged);
    expect(await flags(host)).toEqual([false, true]);
    expect(await flags(b)).toEqual([false, false]);
    expect((await readGame(c, game)).myRsvp?.unacknowledged).toBe(true);

    await c.post(`/events/${game.id}/rsvp/acknowledge`);
    expect(await flags(host)).toEqual([false, false]);
  });

  it("keeps a history that attendees can read", async () => {
    const { game, a, b, d } = await fullGame();
    await host.post(`/events/${game.id}/roster/${d.id}/front`);
    await answer(a, game, "notGoing");

    const { items } = await b.get<Page<HistoryItem>>(`/events/${game.id}/history`);
    expect(items.map((item) => [item.displayName, item.action, item.by?.displayName])).toEqual([
      ["D", "promoted", undefined],
      ["A", "left", undefined],
      ["D", "movedToFront", "Host"],
      ["D", "waitlisted", undefined],
      ["C", "waitlisted", undefined],
      ["B", "joined", undefined],
      ["A", "joined", undefined],
    ]);
  });
});

describe("a rush", () => {
  const places = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

  it.each([
    [20, 12],
    [500, 64],
  ])(
    "seats %i answers in %i spots, across two servers",
    { timeout: 60_000 },
    async (count, spots) => {
      const twin = await server.twin();
      const players = await server.players(count);
      const game = await hostGame(host, { playerLimit: spots });
      const results = await Promise.all(
        players.map((player, index) => answer(index % 2 ? player : player.at(twin.url), game)),
      );
      await twin.stop();

      expect(results.filter((result) => result.state === "going")).toHaveLength(spots);
      const positions = results.flatMap((result) => result.position ?? []);
      expect(positions.sort((a, b) => a - b)).toEqual(places(count - spots));
      const { roster } = await readGame(host, game);
      const told = new Map(players.map((player, index) => [player.id, results[index]!.position]));
      expect(roster.waitlist.map((entry) => told.get(entry.entryId))).toEqual(
        places(count - spots),
      );

      const lines: string[] = [];
      for (let cursor: string | null = ""; cursor !== null;) {
        const query: string = cursor && `?cursor=${cursor}`;
        const page = await host.get<Page<HistoryItem>>(`/events/${game.id}/history${query}`);
        lines.push(...page.items.map((item) => item.id));
        cursor = page.cursor;
      }
      expect(lines.reverse().map(Number)).toEqual(places(count));
    },
  );

  it("refuses each bad answer alone", async () => {
    const { group, owner, members } = await createClub(server, 3, { dupr: 4 });
    const outsider = await server.player("Outsider", { dupr: 4 });
    await members[1]!.put("/me", { dupr: 3 });
    const game = await hostGame(owner, { groupIds: [group.id], duprMin: 3.5 });

    const everyone = [outsider, ...members];
    const calls = everyone.map((player) => player.call("PUT", `/events/${game.id}/rsvp`, going));
    expect((await Promise.all(calls)).map((call) => call.status)).toEqual([404, 200, 403, 200]);
  });
});

describe("the DUPR range", () => {
  it("is inclusive, and a refusal gives the range and the rating", async () => {
    const game = await hostGame(host, { duprMin: "3,5", duprMax: " 4.000 " });
    const ask = async (dupr?: number) =>
      (await server.player("Rated", { dupr })).call("PUT", `/events/${game.id}/rsvp`, going);

    expect([(await ask(3.5)).status, (await ask(4)).status]).toEqual([200, 200]);
    expect((await ask(4.001)).status).toBe(403);
    expect((await ask(3.2)).body).toEqual({
      code: "dupr_out_of_range",
      message: "This game needs a DUPR of 3.500 to 4.000. Yours is 3.200.",
      details: { duprMin: 3.5, duprMax: 4, dupr: 3.2 },
    });
    expect((await ask()).body).toMatchObject({ message: "Add your DUPR in Profile" });
  });

  it("evicts nobody when it changes, and never stops a no", async () => {
    const { game, a, c, e } = await fullGame();
    await host.patch(`/events/${game.id}`, { duprMin: 5 });

    expect(await answer(c, game)).toMatchObject({ state: "waitlist" });
    expect(await answer(e, game, "notGoing")).toMatchObject({ state: "notGoing" });
    await answer(a, game, "notGoing");
    expect((await namesOn(host, game)).going).toEqual(["B", "C"]);
  });
});

it("warns of an overlap, but not of a game that ends as this one starts", async () => {
  const player = await server.player("Keen");
  const at = (time: string) => hostGame(host, { startAt: `2030-06-01T${time}:00Z` });
  const [first, backToBack, clashing] = [await at("10:00"), await at("11:30"), await at("09:00")];

  await answer(player, first);
  expect((await answer(player, backToBack)).overlaps).toEqual([]);
  expect((await readGame(player, clashing)).overlaps).toMatchObject([{ id: first.id }]);
  expect((await answer(player, clashing)).overlaps).toMatchObject([{ id: first.id }]);
});
