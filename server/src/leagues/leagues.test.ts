import { randomUUID } from "node:crypto";
import type { League, Match } from "@paddlerack/core/leagues/league";
import { expect, test } from "vitest";
import { createClub, joinGroup } from "../testing/club";
import { leagueForm, leagueWithMatch, matchForm } from "../testing/leagues";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

async function season() {
  const { group, owner, members } = await createClub(server, 2);
  const [rival, spare] = members as [TestPlayer, TestPlayer];
  const admin = await server.player("Ada Admin", { isPro: true });
  await joinGroup(group, admin);
  const form = leagueForm(group.id, [admin, rival]);
  const { league, match } = await leagueWithMatch(admin, form);
  const path = `/leagues/${league.id}`;
  const read = () => rival.get<League>(path);
  return { group, owner, admin, rival, spare, form, league, match, path, read };
}

const codeOf = async (answer: Promise<{ body: unknown }>) =>
  ((await answer).body as { code?: string }).code;

test("standings follow a match as it is entered, corrected and deleted, and members hear of it", async () => {
  const { group, admin, rival, league, match, path, read } = await season();
  const socket = await rival.connect();
  await socket.request("join", { groupId: group.id });
  expect((await read()).standings[0]).toMatchObject({ name: "Ada Admin", points: 2, pointDiff: 4 });
  await admin.put(`${path}/matches/${match.id}`, matchForm(league, 2, 11));
  expect((await read()).standings[1]).toMatchObject({ name: "Ada Admin", lost: 1, pointDiff: -9 });
  await admin.delete(`${path}/matches/${match.id}`);
  expect((await read()).standings).toMatchObject([{ played: 0 }, { played: 0 }]);
  await expect.poll(() => socket.received("league.updated")).toHaveLength(2);
});

test("a wrong score, or a side from another league, is refused", async () => {
  const { admin, league, path, form } = await season();
  expect(await admin.call("POST", `${path}/matches`, matchForm(league, 11, 10))).toMatchObject({
    status: 400,
    body: { code: "invalid_score", details: { game: 0 } },
  });
  const other = await admin.post<League>("/leagues", form);
  expect(await codeOf(admin.call("POST", `${path}/matches`, matchForm(other)))).toBe(
    "invalid_team",
  );
});

test("a repeated write is stored once", async () => {
  const { admin, league, path, read } = await season();
  const body = { ...matchForm(league), clientId: randomUUID() };
  const [first, again] = await Promise.all(
    [1, 2].map(() => admin.post<Match>(`${path}/matches`, body)),
  );
  expect(again).toEqual(first);
  expect((await read()).matches).toHaveLength(2);
});

test("starting a league needs Pro, and teams of distinct members", async () => {
  const { admin, owner, rival, spare, form } = await season();
  expect(await codeOf(owner.call("POST", "/leagues", form))).toBe("pro_required");
  for (const pair of [
    [spare],
    [spare, spare],
    [spare, rival],
    [spare, await server.player("Out")],
  ]) {
    const teams = [[admin, rival], pair].map((team) => ({ playerIds: team.map(({ id }) => id) }));
    const body = { ...form, format: "doubles", teams };
    expect(await codeOf(admin.call("POST", "/leagues", body))).toBe("invalid_team");
  }
});

test("participants can be added, and removed until they have played", async () => {
  const { admin, spare, match, path } = await season();
  const { teams } = await admin.post<League>(`${path}/teams`, { playerIds: [spare.id] });
  expect((await admin.delete<League>(`${path}/teams/${teams[2]!.id}`)).teams).toHaveLength(2);
  expect(await codeOf(admin.call("DELETE", `${path}/teams/${match.teamAId}`))).toBe(
    "team_has_matches",
  );
});

test("a finished league takes no results until it is reopened", async () => {
  const { admin, league, path } = await season();
  const enter = () => codeOf(admin.call("POST", `${path}/matches`, matchForm(league)));
  await admin.patch(path, { status: "finished" });
  expect(await enter()).toBe("league_finished");
  await admin.patch(path, { status: "active" });
  expect(await enter()).toBeUndefined();
});

test("the group's owner takes over from an admin who leaves", async () => {
  const { group, admin, owner, league, path, read } = await season();
  await admin.delete(`/groups/${group.id}/members/${admin.id}`);
  await owner.post(`${path}/matches`, matchForm(league));
  expect((await read()).standings[0]).toMatchObject({ name: "Ada Admin", won: 2 });
  expect((await admin.call("GET", path)).status).toBe(404);
});
