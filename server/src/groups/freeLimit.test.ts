import type { MyGroups } from "@paddlerack/core/groups/group";
import { expect, test } from "vitest";
import { createGroup, joinGroup } from "../testing/club";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const host = await server.player("Host", { isPro: true });
const publicGroup = () => createGroup(host, { visibility: "public" });

async function slotsHeld(player: TestPlayer) {
  const { items, requests } = await player.get<MyGroups>("/groups");
  return items.length + requests.length;
}

/** Creates, joins and asks to join, all at once. */
async function tryEveryWayIn(player: TestPlayer, times = 1) {
  const groups = await Promise.all(Array.from({ length: times * 2 }, publicGroup));
  const answers = await Promise.all([
    ...groups
      .slice(0, times)
      .flatMap(({ inviteCode: code }) => [
        player.call<{ code?: string }>("POST", "/groups", { name: "Mine", lat: 0, lng: 0 }),
        player.call<{ code?: string }>("POST", "/groups/join", { code }),
      ]),
    ...groups
      .slice(times)
      .map(({ id }) => player.call<{ code?: string }>("POST", `/groups/${id}/requests`)),
  ]);
  return answers.map(({ body }) => body.code ?? "ok");
}

test("acceptance 1: a membership and a request fill a free account", async () => {
  const player = await server.player("Fran");
  await createGroup(player);
  await player.post(`/groups/${(await publicGroup()).id}/requests`);
  expect(await tryEveryWayIn(player)).toEqual(Array(3).fill("group_limit"));
  expect(await slotsHeld(player)).toBe(2);
});

test("twelve racing creates, joins and requests take exactly two slots", async () => {
  const player = await server.player("Fran");
  const outcomes = await tryEveryWayIn(player, 4);
  expect(outcomes.sort()).toEqual([...Array(10).fill("group_limit"), "ok", "ok"]);
  expect(await slotsHeld(player)).toBe(2);
});

test("leaving a group makes room, and a refused join has used nothing up", async () => {
  const player = await server.player("Fran");
  const [first, second, third] = [await publicGroup(), await publicGroup(), await publicGroup()];
  for (const group of [first, second]) await joinGroup(group, player);
  await expect(joinGroup(third, player)).rejects.toThrow("group_limit");
  await player.delete(`/groups/${first.id}/members/${player.id}`);
  await joinGroup(third, player);
  expect(await host.get(`/groups/${third.id}/invite`)).toMatchObject({ uses: 1 });
});

test("at the limit, a requester who enters the code is admitted in the same slot", async () => {
  const player = await server.player("Fran");
  const group = await publicGroup();
  await createGroup(player);
  await player.post(`/groups/${group.id}/requests`);
  await joinGroup(group, player);
  expect(await player.get("/groups")).toMatchObject({ items: [{}, {}], requests: [] });
  expect(await host.get(`/groups/${group.id}`)).toMatchObject({ requestCount: 0, memberCount: 2 });
});

test("Pro has no limit; when it lapses the groups stay, and no more can be added", async () => {
  const player = await server.player("Pat", { isPro: true });
  expect(await tryEveryWayIn(player)).toEqual(["ok", "ok", "ok"]);
  await server.context.db
    .updateTable("users")
    .set({ isPro: false })
    .where("id", "=", player.id)
    .execute();
  expect(await tryEveryWayIn(player)).toEqual(Array(3).fill("group_limit"));
  expect(await slotsHeld(player)).toBe(3);
});
