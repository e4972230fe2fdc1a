import type { Group, MyGroups } from "@paddlerack/core/groups/group";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createClub, createGroup } from "../testing/club";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

async function photo(background: string) {
  const picture = sharp({ create: { width: 40, height: 40, channels: 3, background } });
  return { base64: (await picture.jpeg().toBuffer()).toString("base64") };
}

test("the creator owns a new group, whose home area is rounded to about 1 km", async () => {
  const owner = await server.player("Olive");
  const group = await createGroup(owner, {
    name: "  Dawn Dinkers ",
    lat: 34.147785,
    lng: -118.1445,
  });
  expect(group).toMatchObject({
    name: "Dawn Dinkers",
    ownerId: owner.id,
    role: "admin",
    memberCount: 1,
    lat: 34.15,
    lng: -118.14,
    geohash: "9q5fr8",
    unreadCount: 0,
    inviteCode: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{8}$/),
  });
  expect((await owner.get<MyGroups>("/groups")).items).toEqual([group]);
});

test("only admins see the code", async () => {
  const { group, members } = await createClub(server, 1);
  const seen = [await members[0]!.get(`/groups/${group.id}`), await members[0]!.get("/groups")];
  expect(seen[0]).toMatchObject({ memberCount: 2, can: { administer: false, own: false } });
  expect(JSON.stringify(seen)).not.toContain(group.inviteCode);
});

test.each([
  ["name", { name: "ab" }],
  ["name", { name: "x".repeat(51) }],
  ["name", { name: "a\u0000b" }],
  ["description", { description: "x".repeat(1001) }],
  ["lat", { lat: 91 }],
  ["visibility", { visibility: "secret" }],
])("refuses a bad %s, and names the field", async (field, fields) => {
  const owner = await server.player("Olive");
  const answer = await owner.call("POST", "/groups", { name: "Fine", lat: 0, lng: 0, ...fields });
  expect(answer).toMatchObject({ status: 400, body: { details: { [field]: expect.any(String) } } });
});

test("a retried create makes one group, even when it took the last free slot", async () => {
  const owner = await server.player("Olive");
  await createGroup(owner);
  const clientId = randomUUID();
  const copies = await Promise.all([1, 2, 3].map(() => createGroup(owner, { clientId })));
  expect(new Set(copies.map((copy) => copy.id)).size).toBe(1);
  expect((await owner.get<MyGroups>("/groups")).items).toHaveLength(2);
});

test("an edit changes only what it names, and members hear of it", async () => {
  const { group, owner, members } = await createClub(server, 1);
  const socket = await members[0]!.connect();
  await socket.request("join", { groupId: group.id });
  const path = `/groups/${group.id}`;
  const edited = await owner.patch<Group>(path, { description: "Courts 1 to 4" });
  expect(edited).toMatchObject({ name: group.name, lat: group.lat, description: "Courts 1 to 4" });
  await socket.flush();
  expect(socket.received("group.updated")).toEqual([
    { groupId: group.id, version: edited.version },
  ]);
  expect((await owner.call("PATCH", path, { lat: 10 })).status).toBe(400);
  expect((await owner.call("PATCH", path, {})).status).toBe(200);
});

test("a photo is kept through other edits, and discarded when replaced or removed", async () => {
  const owner = await server.player("Olive");
  const group = await createGroup(owner, { photo: await photo("red") });
  const path = `/groups/${group.id}`;
  const served = async ({ photoUrl }: Group) => (await fetch(server.url + photoUrl)).ok;
  expect(await served(await owner.patch<Group>(path, { name: "Renamed" }))).toBe(true);

  const replaced = await owner.patch<Group>(path, { photo: await photo("blue") });
  expect([await served(group), await served(replaced)]).toEqual([false, true]);
  expect(await owner.patch(path, { photo: null })).toMatchObject({ photoUrl: null });
  expect(await served(replaced)).toBe(false);
  expect((await owner.call("PATCH", path, { photo: { base64: "bm9wZQ==" } })).status).toBe(400);
});
