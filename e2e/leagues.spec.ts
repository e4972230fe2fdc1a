import type { League } from "@paddlerack/core/leagues/league";
import type { Page } from "@playwright/test";
import { createClub, joinGroup } from "../server/src/testing/club";
import { leagueForm, leagueWithMatch } from "../server/src/testing/leagues";
import { expect, test } from "./kit";

const tap = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();
const leader = (page: Page) => page.getByRole("row").nth(1).getByRole("cell");

async function enterScores(page: Page, ...games: [number, number][]) {
  for (const [index, [a, b]] of games.entries()) {
    await page.getByLabel(`Game ${index + 1}, Side A`).fill(String(a));
    await page.getByLabel(`Game ${index + 1}, Side B`).fill(String(b));
  }
  await tap(page, "Save match");
}

async function startMatch(page: Page) {
  await tap(page, "Add match");
  await page.getByLabel("Side A", { exact: true }).selectOption({ index: 1 });
  await page.getByLabel("Side B", { exact: true }).selectOption({ index: 2 });
}

test("acceptance 5: standings", async ({ server, openPhone }) => {
  const { group, owner } = await createClub(server, 0, { isPro: true });
  const ada = await server.player("Ada");
  await joinGroup(group, ada, await server.player("Bo"), await server.player("Cy"));
  const page = await openPhone(owner, `/groups/${group.id}`);
  await tap(page, "Group options");
  await tap(page, "Start a league");
  await page.getByLabel("League name").fill("Spring Doubles");
  for (const name of ["Olive Owner", "Ada", "Bo", "Cy"])
    await page.getByRole("checkbox", { name }).click();
  await tap(page, "Save league");
  await startMatch(page);

  const watcher = await openPhone(ada, `/groups/${group.id}`);
  await watcher.getByRole("tab", { name: "Leagues" }).click();
  await tap(watcher, /Spring Doubles/);
  await expect(watcher.getByText(/No matches yet/)).toBeVisible();

  await enterScores(page, [11, 7], [9, 11], [11, 5]);
  for (const phone of [page, watcher]) {
    await expect(leader(phone)).toHaveText(["1", "Olive Owner & Ada", "1", "1", "0", "2", "+8"]);
  }
  await expect(watcher.getByRole("button", { name: "Add match" })).toHaveCount(0);
});

test("acceptance 6: score validation", async ({ server, openPhone }) => {
  const { group, owner, members } = await createClub(server, 2, { isPro: true });
  const { id } = await owner.post<League>("/leagues", leagueForm(group.id, members));
  const page = await openPhone(owner, `/leagues/${id}`);
  await startMatch(page);
  await enterScores(page, [11, 7], [11, 10]);
  const error = page.getByRole("alert").filter({ hasText: "A game must be won by 2 points." });
  await expect(error.locator("..")).toContainText("Game 2");
  expect((await owner.get<League>(`/leagues/${id}`)).matches).toEqual([]);
  await enterScores(page, [11, 7], [12, 10]);
  await expect(leader(page).last()).toHaveText("+6");
});

test("the admin corrects offline, deletes a match, adds a player and finishes", async ({
  server,
  openPhone,
}) => {
  const { group, owner, members } = await createClub(server, 2, { isPro: true });
  const { league } = await leagueWithMatch(owner, leagueForm(group.id, members));
  const page = await openPhone(owner, `/leagues/${league.id}`);
  await tap(page, / beat /);
  await expect(page.getByLabel("Game 1, Side B")).toHaveValue("7");
  await page.context().setOffline(true);
  await enterScores(page, [11, 2]);
  await expect(page.getByText(/Pending sync · Corrected match/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(leader(page).last()).toHaveText("+9", { timeout: 15_000 });

  await tap(page, / beat /);
  await tap(page, "Delete match");
  await expect(page.getByText("Delete this match?")).toBeVisible();
  await tap(page, "Delete match");
  await expect(page.getByText(/No matches yet/)).toBeVisible();

  await tap(page, "League options");
  await tap(page, "Manage participants");
  await page.getByRole("checkbox", { name: "Olive Owner" }).click();
  await expect(page.getByRole("button", { name: "Remove Olive Owner" })).toBeVisible();
  await page.goBack();
  await tap(page, "League options");
  await tap(page, "Finish league");
  await expect(page.getByText(/standings are final/)).toBeVisible();
});
