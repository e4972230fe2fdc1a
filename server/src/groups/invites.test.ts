import { HOUR } from "@paddlerack/core/durations";
import type { Group } from "@paddlerack/core/groups/group";
import type { Invite } from "@paddlerack/core/groups/invite";
import { invitationText } from "@paddlerack/core/groups/inviteCode";
import type { MemberList } from "@paddlerack/core/groups/member";
import { expect, test } from "vitest";
import { toInstant } from "../platform/clock";
import type { ApiClient } from "../testing/client";
import { createClub } from "../testing/club";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

const INVALID = { status: 404, body: { code: "invalid_code", message: "Invalid code" } };
const join = (client: ApiClient, code: string) =>
  client.call<Group>("POST", "/groups/join", { code });
const preview = (client: ApiClient, code: string) =>
  client.call("POST", "/groups/preview", { code });

test("acceptance 9: regenerating voids the old code, and the new one works", async () => {
  const { group, owner } = await createClub(server, 0);
  const guest = await server.player("Gus");
  const { inviteCode } = await owner.post<Invite>(`/groups/${group.id}/invite/regenerate`);
  expect(await join(guest, group.inviteCode)).toEqual(INVALID);
  expect(await join(guest, inviteCode)).toMatchObject({ body: { id: group.id, memberCount: 2 } });
});

test("the server forgives what the app forgives", async () => {
  const { group, owner } = await createClub(server, 0);
  const { inviteCode, link } = await owner.get<Invite>(`/groups/${group.id}/invite`);
  const sloppy = ` ${inviteCode.slice(0, 4)} – ${inviteCode.slice(4)} `
    .toLowerCase()
    .replaceAll("0", "o")
    .replaceAll("1", "l");
  for (const entry of [sloppy, link, invitationText(group.name, link, inviteCode)]) {
    expect((await join(await server.player("Gus"), entry)).body.id).toBe(group.id);
  }
});

test("a preview needs no account, and shows nothing of the members", async () => {
  const { group, members } = await createClub(server, 1);
  const cover = { name: group.name, description: "", photoUrl: null, memberCount: 2 };
  expect((await preview(server.signedOut, group.inviteCode)).body).toEqual({
    ...cover,
    standing: "none",
    groupId: null,
  });
  expect((await preview(members[0]!, group.inviteCode)).body).toEqual({
    ...cover,
    standing: "active",
    groupId: group.id,
  });
});

test("wrong, malformed, expired and used-up codes all get the same answer", async () => {
  const [expired, usedUp] = [await createClub(server, 0), await createClub(server, 1)];
  const expiresAt = toInstant(server.clock.now() + HOUR);
  await expired.owner.patch(`/groups/${expired.group.id}/invite`, { expiresAt });
  await usedUp.owner.patch(`/groups/${usedUp.group.id}/invite`, { maxUses: 1 });
  expect((await preview(server.signedOut, expired.group.inviteCode)).status).toBe(200);
  server.clock.set(expiresAt);

  const guest = await server.player("Gus");
  for (const code of [
    "ZZZZZZZZ",
    "",
    "\u0000",
    expired.group.inviteCode,
    usedUp.group.inviteCode,
  ]) {
    expect(await join(guest, code)).toEqual(INVALID);
    expect(await preview(server.signedOut, code)).toEqual(INVALID);
  }
  expect(await expired.owner.get(`/groups/${expired.group.id}/invite`)).toMatchObject({
    status: "expired",
  });
});

test("limits can be lifted, can't be set in the past, and don't pass to a new code", async () => {
  const { group, owner } = await createClub(server, 2);
  const path = `/groups/${group.id}/invite`;
  expect(await owner.get(path)).toMatchObject({ expiresAt: null, maxUses: null, uses: 2 });
  expect(await owner.patch(path, { maxUses: 2 })).toMatchObject({ status: "usedUp" });
  expect(await owner.patch(path, { maxUses: null })).toMatchObject({ status: "open" });
  expect((await owner.call("PATCH", path, { expiresAt: "2001-01-01T00:00:00Z" })).status).toBe(400);

  await owner.patch(path, { maxUses: 2, expiresAt: toInstant(server.clock.now() + HOUR) });
  expect(await owner.post(`${path}/regenerate`)).toMatchObject({
    status: "open",
    expiresAt: null,
    maxUses: null,
    uses: 0,
    joined: [],
  });
});

test("a member who enters the code again just opens the group, and uses nothing up", async () => {
  const { group, owner } = await createClub(server, 0);
  const path = `/groups/${group.id}/invite`;
  await owner.patch(path, { maxUses: 1 });
  const guest = await server.player("Gus");
  const answers = await Promise.all([1, 2, 3].map(() => join(guest, group.inviteCode)));
  expect(answers.map(({ body }) => body.memberCount)).toEqual([2, 2, 2]);
  expect(await owner.get(path)).toMatchObject({ uses: 1, joined: [{ displayName: "Gus" }] });
  expect((await join(owner, group.inviteCode)).body.role).toBe("admin");
});

test("twenty players racing for five uses: exactly five get in", async () => {
  const { group, owner } = await createClub(server, 0);
  await owner.patch(`/groups/${group.id}/invite`, { maxUses: 5 });
  const guests = await server.players(20);
  const answers = await Promise.all(guests.map((guest) => join(guest, group.inviteCode)));
  expect(answers.filter(({ status }) => status !== 200)).toEqual(Array(15).fill(INVALID));
  expect(await owner.get(`/groups/${group.id}`)).toMatchObject({ memberCount: 6 });
});

test("no join that was in flight lands after the code is regenerated", async () => {
  const { group, owner } = await createClub(server, 0);
  const guests = await server.players(30);
  const joins = guests.map((guest) => join(guest, group.inviteCode));
  await Promise.race(joins);
  await owner.post(`/groups/${group.id}/invite/regenerate`);
  const { items } = await owner.get<MemberList>(`/groups/${group.id}/members`);

  const admitted = (await Promise.all(joins)).filter(({ status }) => status === 200);
  expect(admitted).toHaveLength(items.length - 1);
  expect(await owner.get(`/groups/${group.id}/invite`)).toMatchObject({ uses: 0, joined: [] });
});
