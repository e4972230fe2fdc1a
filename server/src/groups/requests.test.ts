import type { NotificationPage } from "@paddlerack/core/notifications/notification";
import { expect, test } from "vitest";
import { createClub } from "../testing/club";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

async function publicClub() {
  const { group, owner, members } = await createClub(server, 1);
  const path = `/groups/${group.id}`;
  await owner.patch(path, { visibility: "public" });
  const requester = await server.player("Rae");
  const ask = () => requester.post(`${path}/requests`);
  const request = `${path}/requests/${requester.id}`;
  return { group, owner, member: members[0]!, requester, path, request, ask };
}

async function noticeKinds(player: TestPlayer) {
  return (await player.get<NotificationPage>("/notifications")).items.map(({ kind }) => kind);
}

test("a request reaches the admins once, and other members not at all", async () => {
  const { group, owner, member, requester, path, ask } = await publicClub();
  const sockets = [await owner.connect(), await member.connect()];
  for (const socket of sockets) await socket.request("join", { groupId: group.id });
  await Promise.all([ask(), ask()]);
  for (const socket of sockets) await socket.flush();

  expect(sockets.map((socket) => socket.received("group.updated").length)).toEqual([1, 0]);
  expect(await noticeKinds(owner)).toEqual(["joinRequest"]);
  expect(await owner.get(path)).toMatchObject({ requestCount: 1, memberCount: 2 });
  expect(await owner.get(`${path}/members`)).toMatchObject({
    requests: [{ userId: requester.id }],
  });
  expect(await member.get(`${path}/members`)).toMatchObject({ items: [{}, {}], requests: [] });
});

test("two approvals at once admit the player once, and a late decline removes nobody", async () => {
  const { owner, requester, path, request, ask } = await publicClub();
  await ask();
  await Promise.all([owner.post(`${request}/approve`), owner.post(`${request}/approve`)]);
  expect((await owner.call("DELETE", request)).status).toBe(404);
  expect(await requester.get(path)).toMatchObject({ memberCount: 3 });
  expect([await noticeKinds(requester), await noticeKinds(owner)]).toEqual([["joinApproved"], []]);
});

test("a declined player is told, and may ask again", async () => {
  const { owner, requester, request, ask } = await publicClub();
  await ask();
  await owner.delete(request);
  expect(await noticeKinds(requester)).toEqual(["groupChanged"]);
  expect(await ask()).toMatchObject({ standing: "requested" });
});

test("a withdrawn request can't be approved, and its notice goes", async () => {
  const { owner, requester, request, ask } = await publicClub();
  await ask();
  await requester.delete(request);
  expect((await owner.call("POST", `${request}/approve`)).status).toBe(404);
  expect(await noticeKinds(owner)).toEqual([]);
});

test("a group that turns private drops its requests, and then answers as if it didn't exist", async () => {
  const { owner, requester, path, ask } = await publicClub();
  await ask();
  await owner.patch(path, { visibility: "private" });
  expect(await requester.get("/groups")).toMatchObject({ requests: [] });
  expect(await requester.call("POST", `${path}/requests`)).toEqual(
    await requester.call("POST", "/groups/nothing/requests"),
  );
});

test("a deleted account's request goes with it", async () => {
  const { owner, requester, path, ask } = await publicClub();
  await ask();
  await requester.delete("/me");
  expect(await owner.get(path)).toMatchObject({ requestCount: 0, memberCount: 2 });
});
