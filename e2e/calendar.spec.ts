import { DAY } from "@paddlerack/core/durations";
import { createClub } from "../server/src/testing/club";
import { answer, calendarOf, hostGame, noticesOf } from "../server/src/testing/games";
import { expect, test } from "./kit";
import { button, heading, panel, sheet, timeZone } from "./kit/games";

test("acceptance 4: recurrence", async ({ server, openPhone }) => {
  const year = new Date().getFullYear() + 1;
  const lastOfFebruary = new Date(year, 2, 0).getDate();
  const host = await server.player("Hana Host");
  const page = await openPhone(host, "/events/new");
  await page.getByLabel("Date", { exact: true }).fill(`${year}-01-31`);
  await page.getByLabel("Start time").fill("21:30");
  await page.getByLabel("Or type a location").fill("Example Park");

  // The paywall returns to the form as it was left.
  await page.getByRole("radio", { name: "Monthly", exact: true }).click();
  await button(page, "Subscribe").click();
  await sheet(page).getByRole("button", { name: "Complete the purchase" }).click();
  await page.getByLabel("End date").fill(`${year}-05-01`);
  await expect(panel(page, "Dates in the series")).toHaveText(
    new RegExp(`Jan 31.*Feb ${lastOfFebruary}.*Mar 31.*Apr 30$`),
  );
  await button(page, "Create game").click();
  await expect(heading(page, "You're in")).toBeVisible();

  server.clock.set(`${year}-01-30T12:00:00Z`);
  await server.runJobs();
  await button(page, "Back").click();
  await expect(page.getByText(`February ${lastOfFebruary}, ${year} · 1 game`)).toBeVisible();
  server.clock.set(`${year}-02-20T12:00:00Z`);
  await server.runJobs();
  await expect(page.getByText(`March 31, ${year} · 1 game`)).toBeAttached();
  await expect(page.getByText(`April 30, ${year} · 1 game`)).toBeAttached();
  await expect(panel(page, "Open play").last()).toContainText(/9:30\sPM/);
});

test("acceptance 10: offline calendar", async ({ server, openPhone }) => {
  const { group, owner, members } = await createClub(server, 1);
  const player = members[0]!;
  await hostGame(owner, { timeZone, groupIds: [group.id] });
  const page = await openPhone(player, "/calendar", { serviceWorkers: "allow" });
  await expect(button(panel(page, "Open play"), "I'm going")).toBeEnabled();
  await page.evaluate("navigator.serviceWorker.ready");
  await expect
    .poll(() => page.evaluate("localStorage['paddlerack.offlineCopies']"))
    .toContain("Example Park");

  await page.context().setOffline(true);
  await page.reload();
  const card = panel(page, "Open play");
  await expect(button(card, "I'm going")).toBeDisabled();
  await expect(button(card, "Not going")).toBeDisabled();
  await expect(card).toContainText("RSVPs need a connection");
  await card.getByRole("link").click();
  await expect(heading(page, "4 spots left")).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Create a game").click();
  await page.getByLabel("Title").fill("Made offline");
  await page.getByLabel("Or type a location").fill("Example Park");
  await button(page, "Create game").click();
  await expect(page.getByRole("button", { name: /Made offline.*Pending sync/ })).toBeVisible();
  await page.context().setOffline(false);
  await expect(panel(page, "Made offline")).toContainText("You're in");
  expect(await calendarOf(player)).toHaveLength(2);
});

test("acceptance 11: deleting a series", async ({ server, openPhone }) => {
  const { group, owner, members } = await createClub(server, 1, { isPro: true });
  const attendee = members[0]!;
  const untilDate = new Date(Date.now() + 20 * DAY).toISOString().slice(0, 10);
  await hostGame(owner, {
    timeZone,
    groupIds: [group.id],
    recurrence: { rule: "weekly", untilDate },
  });
  const games = await calendarOf(attendee);
  for (const game of games) await answer(attendee, game);
  const [hosting, attending] = await Promise.all([
    openPhone(owner, `/events/${games[1]!.id}`),
    openPhone(attendee, "/calendar"),
  ]);
  await expect(panel(attending, "Open play")).toHaveCount(3);

  await button(hosting, "Edit game").click();
  await hosting.getByLabel("Title").fill("Ladder night");
  await button(hosting, "Save changes").click();
  await sheet(hosting)
    .getByRole("button", { name: /All future/ })
    .click();
  await expect(panel(attending, "Ladder night")).toHaveCount(2);

  await button(hosting, "Delete game").click();
  await hosting.getByLabel("Reason (optional)").fill("Courts resurfaced");
  await button(hosting, "Delete all future").click();
  await expect(attending.getByText(/Courts resurfaced/).first()).toBeVisible();
  await expect(heading(hosting, "Cancelled")).toBeVisible();
  await expect(panel(attending, "Ladder night")).toHaveCount(0);
  await expect(panel(attending, "Open play")).toHaveCount(1);
  expect(await noticesOf(attendee, "cancelled")).toHaveLength(1);
});

test("acceptance 12: empty state", async ({ server, openPhone }) => {
  const page = await openPhone(await server.player("Nico New"), "/calendar");
  await expect(heading(page, "No upcoming games")).toBeVisible();
  await button(page, "Create a game").click();
  await expect(heading(page, "New game")).toBeVisible();
});

test("a group's view and the month grid put a late game on its own day", async ({
  server,
  openPhone,
}) => {
  const { group, owner } = await createClub(server, 0);
  const today = new Date();
  // The 16th in UTC, and the evening of the 15th where it is played.
  const startAt = new Date(
    Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 1, 16, 6),
  ).toISOString();
  await hostGame(owner, { title: "Late game", startAt, timeZone, groupIds: [group.id] });
  await hostGame(owner, { title: "Private game", timeZone });
  const page = await openPhone(owner, "/calendar", { timezoneId: "UTC" });
  await expect(panel(page, "Private game")).toBeVisible();

  await page.getByRole("radio", { name: group.name }).click();
  await expect(panel(page, "Late game")).toContainText("Los Angeles time");
  await expect(panel(page, "Private game")).toBeHidden();
  await page.getByRole("tab", { name: "Month" }).click();
  await button(page, "Next month").click();
  await expect(page.getByRole("radio", { name: / 15, 1 game/ })).toBeChecked();
  await expect(panel(page, "Late game")).toBeVisible();
});
