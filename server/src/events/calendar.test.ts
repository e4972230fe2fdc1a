import type { EventSummary } from "@paddlerack/core/events/event";
import type { Page } from "@paddlerack/core/fields";
import { describe, expect, it } from "vitest";
import { createClub, createGroup, joinGroup } from "../testing/club";
import { allGoing, answer, calendarOf, hostGame } from "../testing/games";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const on = (day: number) => `2030-06-0${day}T18:00:00Z`;

describe("the calendar", () => {
  it("holds what I host, play or wait for, and my groups' games that I haven't answered", async () => {
    const { group, owner, members } = await createClub(server, 3);
    const [me, ...others] = members as [TestPlayer, TestPlayer, TestPlayer];
    expect(await calendarOf(me)).toEqual([]);
    const groupIds = [group.id];
    const waiting = await hostGame(owner, {
      title: "Waiting",
      startAt: on(3),
      groupIds,
      playerLimit: 2,
    });
    await allGoing([...others, owner, me], waiting);
    await answer(me, await hostGame(owner, { title: "Link", startAt: on(2) }));
    await answer(me, await hostGame(me, { title: "Hosting", startAt: on(1) }), "notGoing");
    await answer(
      me,
      await hostGame(owner, { title: "Declined", startAt: on(5), groupIds }),
      "notGoing",
    );
    await hostGame(owner, { title: "Unanswered", startAt: on(4), groupIds });
    await hostGame(owner, { title: "Not mine", startAt: on(4) });

    const titles = async (query?: string) =>
      (await calendarOf(me, query)).map((game) => game.title);
    expect(await titles()).toEqual(["Hosting", "Link", "Waiting", "Unanswered"]);
    expect(await titles(`groupId=${group.id}`)).toEqual(["Waiting", "Unanswered", "Declined"]);
    expect(await titles(`from=${on(2)}&to=${on(4)}`)).toEqual(["Link", "Waiting"]);
    const myRsvp = { state: "waitlist", position: 2 };
    expect((await calendarOf(me))[2]).toMatchObject({ going: 2, waitlist: 2, myRsvp });
  });

  it.each(["asc", "desc"])(
    "pages %s through games that start together, each once",
    async (order) => {
      const { group, owner, members } = await createClub(server, 1);
      const me = members[0]!;
      const other = await createGroup(owner);
      await joinGroup(other, me);
      for (const day of [1, 1, 1, 2, 2, 2, 3]) {
        await hostGame(day % 2 ? owner : me, { startAt: on(day), groupIds: [group.id, other.id] });
      }

      const paged: EventSummary[] = [];
      let page: Page<EventSummary> | undefined;
      do {
        page = await me.get(
          `/calendar?order=${order}&limit=2${page ? `&cursor=${page.cursor}` : ""}`,
        );
        paged.push(...page!.items);
      } while (page!.cursor);
      const all = await calendarOf(me);
      expect(all).toHaveLength(7);
      expect(paged).toEqual(order === "asc" ? all : all.reverse());
    },
  );
});

describe("live updates", () => {
  it("let a list follow counts and its own place with no request", async () => {
    const { group, owner, members } = await createClub(server, 4);
    const [a, b, c, me] = members as [TestPlayer, TestPlayer, TestPlayer, TestPlayer];
    const game = await hostGame(owner, { groupIds: [group.id], playerLimit: 2 });
    const socket = await me.connect();
    await socket.request("join", { groupId: group.id });
    await socket.request("join", { eventId: game.id });

    await allGoing([a, b, c, me, me], game);
    for (const leaver of [a, b]) await answer(leaver, game, "notGoing");
    await socket.flush();

    const updates = socket.received("rsvp.updated");
    expect(updates.map((update) => update.version - game.version)).toEqual([1, 2, 3, 4, 5, 6]);
    const mine = socket.received("rsvp.mine");
    expect(mine.map((update) => update.myRsvp?.position)).toEqual([2, 1, null]);
    const { eventId: id, ...counts } = updates.at(-1)!;
    expect(await calendarOf(me)).toMatchObject([{ id, ...counts, myRsvp: mine.at(-1)!.myRsvp }]);
  });

  it("reach a private link's players, who are in no room", async () => {
    const [host, me, other] = (await server.players(3)) as [TestPlayer, TestPlayer, TestPlayer];
    const game = await hostGame(host);
    await answer(me, game);
    const socket = await me.connect();
    await answer(other, game);
    await host.delete(`/events/${game.id}`);
    await socket.flush();
    expect(socket.received("rsvp.updated")).toMatchObject([{ going: 2 }]);
    expect(socket.received("events.changed")).toEqual([{ eventIds: [game.id] }]);
  });

  it("tell a group of a game that is made, edited or unshared, and tell outsiders nothing", async () => {
    const { group, owner, members } = await createClub(server, 1);
    const member = await members[0]!.connect();
    await member.request("join", { groupId: group.id });
    const outsider = await (await server.player("Outsider")).connect();

    const { id: eventId } = await hostGame(owner, { groupIds: [group.id] });
    expect(await outsider.request("join", { eventId })).toMatchObject({ code: "not_found" });
    await owner.patch(`/events/${eventId}`, { title: "Renamed" });
    await owner.patch(`/events/${eventId}`, { groupIds: [] });
    await owner.patch(`/events/${eventId}`, { title: "Private now" });
    await Promise.all([member.flush(), outsider.flush()]);
    expect(member.received("events.changed")).toEqual(Array(3).fill({ eventIds: [eventId] }));
    expect(outsider.received("events.changed")).toEqual([]);
  });
});
