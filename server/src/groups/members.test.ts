import { MINUTE } from "@paddlerack/core/durations";
import type { Group } from "@paddlerack/core/groups/group";
import type { MemberList } from "@paddlerack/core/groups/member";
import { expect, test } from "vitest";
import { createClub, joinGroup } from "../testing/club";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

async function club() {
  const { group, owner } = await createClub(server, 0);
  const players = await server.players(3);
  for (const player of players) {
    server.clock.advance(MINUTE);
    await joinGroup(group, player);
  }
  const [first, second, third] = players as [TestPlayer, TestPlayer, TestPlayer];
  const path = `/groups/${group.id}`;
  const seat = (player: TestPlayer) => `${path}/members/${player.id}`;
  const promote = (player: TestPlayer) => owner.patch(seat(player), { role: "admin" });
  return { group, owner, first, second, third, path, seat, promote };
}

test("the list puts the owner and admins first, and says what the viewer may do", async () => {
  const { first, second, third, owner, path, promote } = await club();
  await promote(third);
  const { items } = await third.get<MemberList>(`${path}/members`);
  expect(items.map(({ userId, can }) => [userId, can.remove, can.changeRole])).toEqual([
    [owner.id, false, false],
    [third.id, false, false],
    [first.id, true, false],
    [second.id, true, false],
  ]);
});

test("a hidden DUPR stays hidden in the list", async () => {
  const { group, owner, path } = await club();
  await joinGroup(group, await server.player("Shy", { dupr: 4.321, showDupr: false }));
  expect(JSON.stringify(await owner.get(`${path}/members`))).not.toMatch(/4\.?321|@/);
});

test("only the owner removes admins, and nobody removes or demotes the owner", async () => {
  const { owner, first, second, path, seat, promote } = await club();
  await promote(first);
  await promote(second);
  expect((await first.call("DELETE", seat(second))).status).toBe(403);
  expect((await first.call("DELETE", seat(owner))).status).toBe(403);
  expect((await owner.call("PATCH", seat(owner), { role: "member" })).status).toBe(403);
  await owner.delete(seat(second));
  await owner.patch(seat(first), { role: "member" });
  expect(await first.get(path)).not.toHaveProperty("inviteCode");
});

test("removal closes the group's rooms at once and tells the player's screens", async () => {
  const { group, owner, first, second, path, seat } = await club();
  const rooms = [{ groupId: group.id }, { channelId: group.chatChannelId }];
  const [removed, staying] = [await first.connect(), await second.connect()];
  for (const room of rooms)
    for (const socket of [removed, staying]) await socket.request("join", room);

  await owner.delete(seat(first));
  await owner.patch(path, { name: "After the removal" });
  await Promise.all([removed.flush(), staying.flush()]);
  expect(removed.received("room.closed")).toEqual(rooms);
  expect(removed.received("group.membership")).toEqual([{ groupId: group.id, change: "removed" }]);
  expect([...removed.received("group.updated"), ...removed.received("chat.message")]).toEqual([]);
  expect(staying.received("group.updated")).toHaveLength(2);
});

test("a removed player stays out, by code or by request, until allowed back", async () => {
  const { group, owner, first, second, path, seat } = await club();
  await owner.patch(path, { visibility: "public" });
  await owner.delete(seat(first));
  await expect(joinGroup(group, first)).rejects.toThrow("removed_from_group");
  await expect(first.post(`${path}/requests`)).rejects.toThrow("removed_from_group");
  expect(await owner.get(`${path}/members`)).toMatchObject({ removed: [{ userId: first.id }] });
  expect(await second.get(`${path}/members`)).toMatchObject({ removed: [] });

  await owner.delete(`${path}/removals/${first.id}`);
  expect((await first.call("GET", path)).status).toBe(404);
  await joinGroup(group, first);
});

test("an admin who leaves may come back, as a plain member", async () => {
  const { group, first, path, seat, promote } = await club();
  await promote(first);
  await first.delete(seat(first));
  await joinGroup(group, first);
  expect(await first.get(path)).toMatchObject({ role: "member", memberCount: 4 });
});

test("an owner who leaves must name another member", async () => {
  const { owner, second, path, seat } = await club();
  const outsider = await server.player("Otto");
  for (const query of ["", `?successorId=${owner.id}`, `?successorId=${outsider.id}`]) {
    await expect(owner.delete(seat(owner) + query)).rejects.toThrow("successor_required");
  }
  await owner.delete(`${seat(owner)}?successorId=${second.id}`);
  expect(await second.get(path)).toMatchObject({
    ownerId: second.id,
    role: "admin",
    memberCount: 3,
  });
});

test("handing over keeps the last owner as an admin", async () => {
  const { owner, first, path } = await club();
  await owner.put(`${path}/owner`, { userId: first.id });
  expect((await owner.get<Group>(path)).can).toEqual({ administer: true, own: false });
  expect((await first.get<Group>(path)).can).toEqual({ administer: true, own: true });
});

test("a hand-over racing the successor's leaving never leaves the group ownerless", async () => {
  const { owner, first, second, path, seat } = await club();
  const answers = await Promise.all([
    owner.call("DELETE", `${seat(owner)}?successorId=${first.id}`),
    first.call("DELETE", seat(first)),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { items } = await second.get<MemberList>(`${path}/members`);
  expect(items.map(({ isOwner }) => isOwner)).toEqual([true, false, false]);
});

test("a deleted owner is followed by the longest-standing admin, else member", async () => {
  const { owner, first, second, third, path, promote } = await club();
  await promote(third);
  await owner.delete("/me");
  expect(await second.get(path)).toMatchObject({ ownerId: third.id, memberCount: 3 });
  await third.delete("/me");
  expect(await second.get(path)).toMatchObject({ ownerId: first.id, memberCount: 2 });
});

test.each(["leaves", "deletes their account"])(
  "the group goes when its last member %s",
  async (how) => {
    const { group, owner } = await createClub(server, 0);
    await owner.delete(how === "leaves" ? `/groups/${group.id}/members/${owner.id}` : "/me");
    await expect(joinGroup(group, await server.player("Gus"))).rejects.toThrow("Invalid code");
  },
);

test("deleting a group tells its members and frees its requesters' slots", async () => {
  const { group, owner, first, path } = await club();
  await owner.patch(path, { visibility: "public" });
  const requester = await server.player("Rae");
  await requester.post(`${path}/requests`);
  const socket = await first.connect();
  await owner.delete(path);
  await socket.flush();
  expect(socket.received("group.membership")).toEqual([{ groupId: group.id, change: "deleted" }]);
  expect(socket.received("notification")).toMatchObject([{ title: group.name, groupId: null }]);
  for (const player of [first, requester]) {
    expect(await player.get("/groups")).toMatchObject({ items: [], requests: [] });
  }
});
