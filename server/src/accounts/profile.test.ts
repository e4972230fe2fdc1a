import type { User } from "@paddlerack/core/accounts/user";
import { describe, expect, test } from "vitest";
import { transact } from "../platform/transaction";
import { ApiClient } from "../testing/client";
import { createClub, joinGroup } from "../testing/club";
import { serverForSuite } from "../testing/serverForSuite";
import { RecordingSocket } from "../testing/socket";
import { issueSession } from "./sessions";

const server = await serverForSuite();

describe("PUT /me", () => {
  test("changes only what is sent, and tells only the user's own apps", async () => {
    const [ada, bo] = [await server.player("Ada", { dupr: 3 }), await server.player("Bo")];
    const sockets = await Promise.all([ada.connect(), bo.connect()]);
    const before = await ada.get<User>("/me");
    const after = await ada.put("/me", { notif: { chat: false }, reminderLeadMin: 15 });
    expect(after).toEqual({
      ...before,
      notif: { ...before.notif, chat: false },
      reminderLeadMin: 15,
    });
    await Promise.all(sockets.map((socket) => socket.flush()));
    expect(sockets.map((socket) => socket.received("me.updated"))).toEqual([[after], []]);
  });

  test("takes the whole account back, ignoring what isn't the user's to set", async () => {
    const ada = await server.player("Ada");
    const me = await ada.get<User>("/me");
    const forged = { isPro: true, id: "other", email: "x@example.com", photoUrl: "/x" };
    expect(await ada.put("/me", { ...me, ...forged })).toEqual(me);
    expect(await ada.put("/me", {})).toEqual(me);
  });

  test("a name finishes the profile, and is tidied", async () => {
    const ada = await server.player("New player", { profileComplete: false });
    expect(await ada.put("/me", { dupr: 3 })).toMatchObject({ profileComplete: false });
    expect(await ada.put("/me", { displayName: "  Ada \n 李 🏓" })).toMatchObject({
      displayName: "Ada 李 🏓",
      profileComplete: true,
    });
  });

  test.each([
    [3.5, 3.5],
    ["3,5", 3.5],
    [" 3.500 ", 3.5],
    [2, 2],
    ["8", 8],
    [4.005, 4.005],
    ["", null],
    [null, null],
  ])("a DUPR of %j is %j", async (typed, dupr) => {
    const ada = await server.player("Ada", { dupr: 5 });
    expect(await ada.put("/me", { dupr: typed })).toMatchObject({ dupr });
  });

  test.each([
    ["dupr", 1.999],
    ["dupr", 8.001],
    ["dupr", 3.1234],
    ["dupr", "good"],
    ["displayName", "  "],
    ["displayName", "\u200b\u3164"],
    ["displayName", "a\0"],
    ["displayName", "a\u202eb"],
    ["displayName", "x".repeat(51)],
    ["displayName", "deleted  PLAYER"],
    ["displayName", null],
    ["skillLevel", "wizard"],
    ["reminderLeadMin", 30],
    ["showDupr", "yes"],
  ])("refuses a %s of %j", async (field, value) => {
    const ada = await server.player("Ada");
    expect(await ada.call("PUT", "/me", { [field]: value })).toMatchObject({
      status: 400,
      body: { details: { [field]: expect.any(String) } },
    });
  });
});

test("each privacy setting changes what others are sent", async () => {
  const { group, owner } = await createClub(server, 0);
  const [ada, stranger] = [await server.player("Ada", { dupr: 4.321 }), await server.player("Sy")];
  await joinGroup(group, ada);
  const path = `/players/${ada.id}`;
  const nameOnly = {
    userId: ada.id,
    displayName: "Ada",
    photoUrl: null,
    dupr: null,
    skillLevel: null,
  };
  const full = { ...nameOnly, dupr: 4.321, skillLevel: "beginner" };

  expect(await stranger.get(path)).toEqual(nameOnly);
  expect(await owner.get(path)).toEqual(full);
  await ada.put("/me", { profileVisibility: "everyone" });
  expect(await stranger.get(path)).toEqual(full);
  await ada.put("/me", { showDupr: false });
  expect(await owner.get(path)).toEqual({ ...full, dupr: null });
  expect(JSON.stringify(await owner.get(`/groups/${group.id}/members`))).not.toMatch(/4\.321|@/);

  expect((await stranger.call("GET", "/players/nobody")).status).toBe(404);
  expect((await server.signedOut.call("GET", path)).status).toBe(401);
});

test("signing out ends that session, its socket and its push token, and no other", async () => {
  const ada = await server.player("Ada");
  const tabletToken = await transact(server.context, (unit) => issueSession(unit, ada.id));
  const [phone, tablet] = [
    await ada.connect(),
    await RecordingSocket.connect(server.url, tabletToken),
  ];
  await ada.put("/me/push-token", { token: "ada's phone" });

  await ada.delete("/auth/session");
  await expect.poll(() => phone.raw.connected).toBe(false);
  expect((await ada.call("GET", "/me")).status).toBe(401);
  await expect(ada.connect()).rejects.toThrow();
  expect(await server.context.db.selectFrom("pushTokens").selectAll().execute()).toEqual([]);
  await tablet.flush();
  expect((await new ApiClient(server.url, tabletToken).call("GET", "/me")).status).toBe(200);
});
