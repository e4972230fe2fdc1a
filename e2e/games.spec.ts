import type { EventDetail } from "@paddlerack/core/events/event";
import { createClub } from "../server/src/testing/club";
import {
  allGoing,
  answer,
  hostGame,
  namesOn,
  noticesOf,
  readGame,
} from "../server/src/testing/games";
import { expect, test } from "./kit";
import { button, heading, panel, sheet, timeZone } from "./kit/games";

test("acceptance 2: waitlist", async ({ server, openPhone }) => {
  const [host, fifth] = [await server.player("Hana Host"), await server.player("Finn Fifth")];
  const others = await server.players(3);
  const game = await hostGame(host, { timeZone, playerLimit: 4, playing: true });
  await allGoing(others, game);
  const [hosting, waiting] = await Promise.all([
    openPhone(host, `/events/${game.id}`),
    openPhone(fifth, `/events/${game.id}`),
  ]);

  await button(waiting, "Join waitlist").click();
  await expect(heading(waiting, "You're #1 on the waitlist")).toBeVisible();
  await expect(panel(hosting, "Waitlist")).toContainText("Finn Fifth");

  await button(hosting, "Can't make it").click();
  await button(sheet(hosting), "Give up my spot").click();
  await expect(heading(waiting, "You're in")).toBeVisible();
  const [push] = await noticesOf(fifth, "promoted");
  await expect(waiting.getByText(push!.body).first()).toBeVisible();

  await expect(panel(hosting, "Going")).toContainText("Not confirmed yet");
  await button(waiting, "Got it").click();
  await expect(panel(hosting, "Going")).not.toContainText("Not confirmed yet");
  await expect(panel(hosting, "Going")).toContainText("Finn Fifth");
});

test("acceptance 3: DUPR requirement", async ({ server, openPhone }) => {
  const host = await server.player("Hana Host");
  const player = await server.player("Lou Lower", { dupr: 3.2 });
  const game = await hostGame(host, { duprMin: 3.5 });
  const page = await openPhone(player, `/events/${game.id}`);
  await expect(page.getByText(/New York time/)).toBeVisible();

  await button(page, "I'm going").click();
  await expect(sheet(page)).toContainText("This game is for DUPR 3.500+. Yours is 3.200.");
  await button(sheet(page), "Not now").click();
  expect((await readGame(host, game)).going).toBe(0);

  await player.put("/me", { dupr: null });
  await button(page, "I'm going").click();
  await button(sheet(page), "Add your DUPR in Profile").click();
  await page.getByRole("textbox", { name: /DUPR/ }).fill("3,6");
  await button(page, "Save").click();
  await button(page, "I'm going").click();
  await expect(heading(page, "You're in")).toBeVisible();
});

test("a host creates a game, runs its roster and shares it", async ({ server, openPhone }) => {
  const { group, owner, members } = await createClub(server, 4);
  const page = await openPhone(owner, "/events/new", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await button(page, "Create game").click();
  await expect(page.getByText("Pick a court or type a location").first()).toBeVisible();
  await page.getByLabel("Or type a location").fill("Example Park");
  await page.getByRole("textbox", { name: "Player limit" }).fill("2");
  await button(page, "Create game").click();
  await expect(heading(page, "You're in")).toBeVisible();
  const game = { id: page.url().split("/").at(-1)! };
  await allGoing(members.slice(0, 2), game);

  await button(page, "Add a player or guest").click();
  await button(page, "Add Player 3").click();
  await expect(button(page, "Add Player 3")).toBeHidden();
  await page.getByRole("tab", { name: "Guest" }).click();
  await page.getByLabel("Guest's name").fill("Gus Guest");
  await button(page, "Add guest").click();
  await page.getByRole("button", { name: /Number 3, Gus Guest/ }).click();
  await button(page, "Move to the front of the waitlist").click();
  await expect(page.getByRole("button", { name: /Number 1, Gus Guest/ })).toBeVisible();
  await page.getByRole("button", { name: /^Player 1/ }).click();
  await button(page, "Remove from this game").click();
  await expect(sheet(page)).toContainText("The spot goes to Gus Guest.");
  await button(sheet(page), "Remove").click();
  await expect(panel(page, "Going")).toContainText("Gus Guest");
  expect(await namesOn(owner, game)).toEqual({
    going: ["Olive Owner", "Gus Guest"],
    waitlist: ["Player 2", "Player 3"],
  });

  await page.getByRole("button", { name: /Who hasn't answered/ }).click();
  await expect(sheet(page)).toContainText("Player 4");
  await page.getByRole("button", { name: /^Nudge/ }).click();
  await expect(sheet(page)).toContainText("Nudged already");
  expect(await noticesOf(members[3]!, "nudge")).toHaveLength(1);
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: /Roster history/ }).click();
  await expect(sheet(page)).toContainText("Olive Owner removed Player 1");
  await page.keyboard.press("Escape");

  await button(page, "Share game").click();
  await button(page, `Post to ${group.name}`).click();
  await expect(button(page, `Posted to ${group.name}`)).toBeVisible();
  await page.getByRole("button", { name: /Copy the roster/ }).click();
  await expect
    .poll(() => page.evaluate("navigator.clipboard.readText()"))
    .toContain("Going (2/2)\n1. Olive Owner\n2. Gus Guest (Guest)\n\nWaitlist (2)\n1. Player 2");

  await page.getByRole("button", { name: /Repeat this game/ }).click();
  await button(page, "Create game").click();
  await expect(heading(page, "Going · 1")).toBeVisible();
  const [first, again] = (await owner.get<{ items: EventDetail[] }>("/calendar")).items;
  expect(again).toMatchObject({
    locationText: "Example Park",
    playerLimit: 2,
    groupIds: [group.id],
  });
  expect(Math.round((Date.parse(again!.startAt) - Date.parse(first!.startAt)) / 86_400_000)).toBe(
    7,
  );
});

test("an edit survives a refusal and another host's edit", async ({ server, openPhone }) => {
  const { group, owner, members } = await createClub(server, 3);
  const cohost = members[0]!;
  const game = await hostGame(owner, { timeZone, groupIds: [group.id], cohostIds: [cohost.id] });
  await allGoing(members, game);
  const page = await openPhone(owner, `/events/${game.id}`);
  await button(page, "Edit game").click();

  await page.getByLabel("Notes").fill("Gate code 1234");
  await page.getByRole("textbox", { name: "Player limit" }).fill("2");
  await button(page, "Save changes").click();
  await expect(
    page
      .getByRole("alert")
      .filter({ hasText: /3.*going/ })
      .first(),
  ).toBeVisible();

  await cohost.patch(`/events/${game.id}`, { title: "Ladder night" });
  await page.getByRole("textbox", { name: "Player limit" }).fill("6");
  await button(page, "Save changes").click();
  await expect(sheet(page)).toContainText("Title: Ladder night");
  await button(sheet(page), "Save my changes").click();
  await expect(heading(page, "3 spots left")).toBeVisible();
  expect(await readGame(owner, game)).toMatchObject({
    title: "Ladder night",
    notes: "Gate code 1234",
    playerLimit: 6,
    startAt: game.startAt,
  });
});

test("three people race for the last spot, and one drops out of signal and returns", async ({
  server,
  openPhone,
}) => {
  const { group, owner, members } = await createClub(server, 3);
  const game = await hostGame(owner, {
    timeZone,
    groupIds: [group.id],
    playerLimit: 2,
    playing: true,
    guestsPerPlayer: 1,
  });
  const pages = await Promise.all(members.map((member) => openPhone(member, `/events/${game.id}`)));
  for (const page of pages) await expect(button(page, "I'm going")).toBeEnabled();
  await Promise.all(
    pages.map((page) => page.getByRole("button", { name: /I'm going|Join waitlist/ }).click()),
  );
  for (const page of pages) await expect(heading(page, "Waitlist · 2")).toBeVisible();

  const { going, waitlist } = await namesOn(owner, game);
  const phoneOf = (name?: string) => pages[members.findIndex((member) => member.name === name)]!;
  const [winner, next, last] = [phoneOf(going[1]), phoneOf(waitlist[0]), phoneOf(waitlist[1])];
  await expect(heading(winner, "You're in")).toBeVisible();
  await expect(heading(last, "You're #2 on the waitlist")).toBeVisible();
  await button(last, "Back").click();
  await expect(panel(last, "Open play")).toContainText("Waitlist #2");

  await next.context().setOffline(true);
  await expect(button(next, "Leave waitlist")).toBeDisabled();
  await answer(owner, game, "notGoing");
  await button(winner, "Bring a guest").click();
  await winner.getByLabel("Guest's name").fill("Gus Guest");
  await button(winner, "Add guest").click();
  await expect(panel(last, "Open play")).toContainText("Waitlist #1");
  await expect(panel(last, "Open play")).toContainText("2/2 going · 2 waiting");

  await next.context().setOffline(false);
  await expect(button(next, "Got it")).toBeEnabled();
  await expect(panel(next, "Waitlist")).toContainText("Gus Guest");
});

test("a game's card is live and answerable in the chat and on the Events tab", async ({
  server,
  openPhone,
}) => {
  const { group, owner, members } = await createClub(server, 1);
  const page = await openPhone(members[0]!, `/groups/${group.id}?tab=chat`);
  await expect(page.getByRole("tab", { name: "Events" })).toBeVisible();
  const game = await hostGame(owner, { timeZone, groupIds: [group.id] });
  const card = panel(page, "Open play");
  await button(card, "I'm going").click();
  await expect(card).toContainText("You're in");
  await answer(owner, game);
  await expect(card).toContainText("2/4 going");

  await page.getByRole("tab", { name: "Events" }).click();
  await owner.patch(`/events/${game.id}`, { playerLimit: 6 });
  await expect(card).toContainText("2/6 going");
  await page.getByRole("tab", { name: "Chat" }).click();
  await owner.delete(`/events/${game.id}`, { reason: "Rained out" });
  await expect(card).toContainText(/Cancelled.*Rained out/);
});
