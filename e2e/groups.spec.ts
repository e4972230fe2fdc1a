import { readFile } from "node:fs/promises";
import type { MyGroups } from "@paddlerack/core/groups/group";
import type { Invite } from "@paddlerack/core/groups/invite";
import { formatInviteCode } from "@paddlerack/core/groups/inviteCode";
import type { Page } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";
import { createClub, createGroup } from "../server/src/testing/club";
import { hostGame, namesOn } from "../server/src/testing/games";
import type { TestServer } from "../server/src/testing/testServer";
import { expect, test } from "./kit";
import { signUp } from "./kit/signUp";

const IN_PASADENA = {
  permissions: ["geolocation"],
  geolocation: { latitude: 34.1478, longitude: -118.1445 },
};

const tap = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function scan(picture: Buffer) {
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR.default(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function playerAtTheLimit(server: TestServer) {
  const player = await server.player("Fran Example");
  for (const name of ["Monday Mixers", "Friday Drills"]) await createGroup(player, { name });
  return player;
}

test("acceptance 1: free group limit", async ({ server, openPhone }) => {
  const fran = await playerAtTheLimit(server);
  const page = await openPhone(fran, "/groups");
  await shown(page, "Friday Drills");
  await tap(page, "Create group");
  await expect(page).toHaveURL(/\/paywall/);
  await shown(page, /A free account can be in 2 groups/);
  expect((await fran.get<MyGroups>("/groups")).items).toHaveLength(2);
});

test("acceptance 9: invite code", async ({ server, openPhone }) => {
  const { group, owner } = await createClub(server, 0);
  const admin = await openPhone(owner, `/groups/${group.id}?tab=members`);
  await tap(admin, "Invite");
  await shown(admin, formatInviteCode(group.inviteCode));
  await tap(admin, "Regenerate code");
  await tap(admin, "Regenerate");
  await expect(admin.getByText(formatInviteCode(group.inviteCode))).toHaveCount(0);
  const newCode = await admin.getByText(/^\w{4}-\w{4}$/).innerText();

  const guest = await openPhone(await server.player("Gus Example"), "/groups");
  await guest.getByLabel("Invite code or link").fill(group.inviteCode);
  await tap(guest, "Join");
  await shown(guest, "Invalid code");
  await guest.getByLabel("Invite code or link").fill(newCode.toLowerCase());
  await tap(guest, "Join");
  await tap(guest, "Join group");
  await expect(guest).toHaveURL(new RegExp(`/groups/${group.id}`));
  await shown(admin, "Joined with this code (1)");
});

test("from a pasted link to a first RSVP, with no account", async ({ server, openPhone }) => {
  const { group, owner } = await createClub(server, 2);
  const game = await hostGame(owner, { title: "Saturday doubles", groupIds: [group.id] });
  const page = await openPhone(null, `/join/${group.inviteCode}`);
  await shown(page, "3 members");
  await expect(page.getByText(owner.name)).toHaveCount(0);
  await tap(page, "Join group");
  await expect(page).toHaveURL(/\/sign-in/);
  await page.reload();
  await signUp(page, { name: "Nova Example" });

  await shown(page, "Saturday doubles");
  await tap(page, /^I'm going/);
  await expect.poll(async () => (await namesOn(owner, game)).going).toEqual(["Nova Example"]);
});

test("a new group opens on its invite, whose QR code is the link", async ({
  server,
  openPhone,
}) => {
  const olive = await server.player("Olive Example");
  const page = await openPhone(olive, "/groups", { ...IN_PASADENA, colorScheme: "dark" });
  await tap(page, "Create group");
  await page.getByLabel("Name", { exact: true }).fill("Dawn Dinkers");
  await tap(page, "Create group");
  await shown(page, "Choose where the group plays");
  await tap(page, /^Home area/);
  await tap(page, "Use my location");
  await shown(page, /Pasadena/);
  await tap(page, "Create group");

  await expect(page.getByRole("img", { name: /QR code/ })).toBeVisible();
  const [group] = (await olive.get<MyGroups>("/groups")).items;
  const { link } = await olive.get<Invite>(`/groups/${group!.id}/invite`);
  expect(link).toBe(`${server.url}/join/${group!.inviteCode}`);
  await expect.poll(async () => scan(await page.screenshot())).toBe(link);

  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Share QR")]);
  expect(await scan(await readFile(await download.path()))).toBe(link);
});

test("at the limit, leaving a group finishes the join", async ({ server, openPhone }) => {
  const { group } = await createClub(server, 0);
  const page = await openPhone(await playerAtTheLimit(server), `/join/${group.inviteCode}`);
  await tap(page, "Join group");
  await tap(page, "Leave Monday Mixers");
  await tap(page, "Leave and delete");
  await expect(page).toHaveURL(new RegExp(`/groups/${group.id}`));
});

test("an invite outlasts a reload at the paywall", async ({ server, openPhone }) => {
  const { group } = await createClub(server, 0);
  const page = await openPhone(await playerAtTheLimit(server), `/join/${group.inviteCode}`);
  await tap(page, "Join group");
  await tap(page, /^Go Pro/);
  await expect(page).toHaveURL(/\/paywall/);
  await page.reload();
  await tap(page, "Subscribe");
  await tap(page, /^Complete/);
  await expect(page).toHaveURL(new RegExp(`/groups/${group.id}`));
});

test("a request is approved and the member later removed, live on both phones", async ({
  server,
  openPhone,
}) => {
  const owner = await server.player("Olive Example");
  const group = await createGroup(owner, { visibility: "public" });
  const admin = await openPhone(owner, `/groups/${group.id}?tab=members`);
  const rae = await openPhone(await server.player("Rae Example"), "/groups", IN_PASADENA);
  await rae.getByRole("tab", { name: "Discover" }).click();
  await tap(rae, "Ask to join");

  await tap(admin, "Review");
  await tap(admin, "Approve Rae Example");
  await tap(admin, "Close");
  await tap(rae, "Open group");
  await expect(rae.getByRole("tab", { name: /Chat/ })).toBeVisible();

  await tap(admin, "Manage Rae Example");
  await tap(admin, "Remove from group");
  await tap(admin, "Remove");
  await shown(rae, "You're not in this group");
  await tap(admin, "Regenerate code");
  await shown(admin, "The old code no longer works");
  await tap(admin, "Allow back Rae Example");
  await shown(admin, "Rae Example can join again");
});

test("an edit made offline waits, then syncs", async ({ server, openPhone }) => {
  const { group, owner } = await createClub(server, 0);
  const page = await openPhone(owner, `/groups/${group.id}?tab=members`);
  await tap(page, "Group options");
  await tap(page, "Edit group");
  await page.getByLabel("Name", { exact: true }).fill("Dusk Dinkers");
  await page.context().setOffline(true);
  await tap(page, "Save changes");
  await shown(page, "Pending sync");
  await page.context().setOffline(false);
  await expect(page.getByRole("heading", { name: "Dusk Dinkers" })).toBeVisible();
});
