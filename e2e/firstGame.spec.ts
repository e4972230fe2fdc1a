import type { MyGroups } from "@paddlerack/core/groups/group";
import { ApiClient } from "../server/src/testing/client";
import { expect, test } from "./kit";
import { bubble, say } from "./kit/chat";
import { button, heading, sheet } from "./kit/games";
import { signUp } from "./kit/signUp";

test("a club's first game, from sign-up to a restart", async ({ server, openPhone }) => {
  test.slow();
  const host = await openPhone(null, "/groups", {
    permissions: ["geolocation"],
    geolocation: { latitude: 34.1478, longitude: -118.1445 },
  });
  const tap = (page: typeof host, name: string | RegExp) =>
    page.getByRole("button", { name, exact: true }).last().click();
  await signUp(host, { name: "Olive Example" });
  await host.getByRole("tab", { name: /Groups/ }).click();
  await tap(host, "Create group");
  await host.getByLabel("Name", { exact: true }).fill("Dawn Dinkers");
  await tap(host, /^Home area/);
  await tap(host, "Use my location");
  await expect(host.getByText(/Pasadena/).first()).toBeVisible();
  await tap(host, "Create group");
  const code = await host.getByText(/^\w{4}-\w{4}$/).innerText();

  const token = await host.evaluate(() => localStorage.getItem("paddlerack.token"));
  const [group] = (await new ApiClient(server.url, token!).get<MyGroups>("/groups")).items;
  expect(group!.visibility).toBe("private");
  await host.goto(`/events/new?groupId=${group!.id}`);
  await host.getByLabel("Or type a location").fill("Example Park");
  await host.getByRole("textbox", { name: "Player limit" }).fill("4");
  await tap(host, "Create game");
  await expect(heading(host, "You're in")).toBeVisible();
  const gamePath = new URL(host.url()).pathname;

  const phones = [];
  for (const [index, player] of (await server.players(5)).entries()) {
    const phone = await openPhone(player, "/groups");
    await phone.getByLabel("Invite code or link").fill(code);
    await tap(phone, "Join");
    await tap(phone, "Join group");
    await tap(phone, index < 3 ? /^I'm going/ : /^Join waitlist/);
    await expect(phone.getByText(index < 3 ? /You're in/ : /waitlist/).first()).toBeVisible();
    phones.push(phone);
  }
  const [first, , , nextUp, last] = phones;
  await expect(nextUp!.getByText(/#1/).first()).toBeVisible();

  await button(host, "Can't make it").click();
  await button(sheet(host), "Give up my spot").click();
  await expect(nextUp!.getByText(/You're in/).first()).toBeVisible();
  await expect(last!.getByText(/#1/).first()).toBeVisible();

  for (const phone of [first!, last!]) await phone.getByRole("tab", { name: /^Chat/ }).click();
  await say(first!, "See you at the park");
  await expect(bubble(last!, "See you at the park")).toBeVisible();

  await server.restart();
  const newcomer = await server.player("Nova Example");
  await newcomer.post("/groups/join", { code });
  const fresh = await openPhone(newcomer, `/groups/${group!.id}?tab=chat`);
  await expect(bubble(fresh, "See you at the park")).toBeVisible();
  const game = await newcomer.get<{ roster: Record<string, { displayName: string }[]> }>(gamePath);
  const going = game.roster.going!.map((entry) => entry.displayName);
  expect(going).toEqual(["Player 1", "Player 2", "Player 3", "Player 4"]);
});
