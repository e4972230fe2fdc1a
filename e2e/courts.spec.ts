import type { Page } from "@playwright/test";
import { listCourts, TEST_COURT } from "../server/src/testing/courts";
import { expect, test } from "./kit";

const IN_BEND = {
  geolocation: { latitude: 44.058, longitude: -121.315 },
  permissions: ["geolocation"],
};

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const text = (page: Page, words: string) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

async function review(page: Page, opener: string, stars: string, words: string) {
  await button(page, opener).click();
  await page.getByRole("radio", { name: stars }).click();
  await page.getByRole("textbox", { name: "Your review" }).fill(words);
  await button(page, "Save review").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("acceptance 7: court submission", async ({ server, openPhone }) => {
  await listCourts(server, {});
  const [ana, ben] = await server.players(2);
  const page = await openPhone(ana!, "/", IN_BEND);
  await expect(button(page, "Larkspur Green pin")).toBeVisible();

  await button(page, "Add a court").click();
  await page.getByRole("textbox", { name: "Coordinates" }).fill("44.0502, -121.3");
  await button(page, "Drop pin here").click();
  await expect(page.getByRole("textbox", { name: "Address" })).toHaveValue(TEST_COURT.address);
  await page.getByRole("textbox", { name: "Name" }).fill("Thistle Yard");
  await button(page, "Submit court").click();
  await expect(page.getByText("Possible duplicate")).toBeVisible();
  await button(page, "Go back").click();

  await button(page, "Move pin").click();
  await page.getByRole("textbox", { name: "Coordinates" }).fill("44.06, -121.32");
  await button(page, "Drop pin here").click();
  await expect(page.getByRole("textbox", { name: "Address" })).toHaveValue("Bend, OR");
  await button(page, "Submit court").click();
  await button(page, "Thistle Yard pin, Pending").click();
  await expect(page.getByText("Only you can see this court")).toBeVisible();

  const other = await openPhone(ben!, "/", IN_BEND);
  await expect(button(other, "Larkspur Green pin")).toBeVisible();
  await expect(button(other, /Thistle Yard/)).toHaveCount(0);
  await other.goto(page.url());
  await expect(other.getByText("Not available")).toBeVisible();
});

test("acceptance 8: reviews", async ({ server, openPhone }) => {
  const [id] = await listCourts(server, {});
  const [ana, ben] = await server.players(2);
  await ben!.post(`/courts/${id}/reviews`, { stars: 4, text: "Good nets." });
  const page = await openPhone(ana!, `/courts/${id}`);
  await expect(text(page, "Good nets.")).toBeVisible();

  await review(page, "Write a review", "2 stars", "Puddles.");
  await expect(text(page, "3.0 · 2 reviews")).toBeVisible();
  await review(page, "Edit your review", "5 stars", "Resurfaced.");
  await expect(text(page, "4.5 · 2 reviews")).toBeVisible();
  await expect(text(page, "Resurfaced.")).toBeVisible();
  await expect(text(page, "Puddles.")).toHaveCount(0);
});

test("with location off, the map goes to a searched town and filters its courts", async ({
  server,
  openPhone,
}) => {
  await listCourts(
    server,
    { name: "Harbor Hall", lat: 43.67, lng: -70.27, indoor: true },
    { name: "Gull Park", lat: 43.65, lng: -70.24 },
    {},
  );
  const page = await openPhone(await server.player("Ana"), "/");
  await expect(button(page, "Location off")).toBeVisible();
  await page.getByRole("textbox", { name: "Search towns and courts" }).fill("portland, me");
  await button(page, /Portland Maine/).click();
  await expect(button(page, "Gull Park pin")).toBeVisible();

  await page.getByRole("tab", { name: "Indoor" }).click();
  await expect(button(page, "Gull Park pin")).toBeHidden();
  await button(page, "Harbor Hall pin").click();
  await page.getByRole("checkbox", { name: "Favourite", exact: true }).click();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "All" }).click();
  await expect(button(page, "Gull Park pin")).toBeVisible();
  await page.getByRole("checkbox", { name: "Favourites only" }).click();
  await expect(button(page, "Gull Park pin")).toBeHidden();
  await button(page, "Harbor Hall pin").click();

  await button(page, "Create game here").click();
  await expect(button(page, /Court: Harbor Hall/)).toBeVisible();
});

test("a court seen on the map opens offline, and its review and favourite sync later", async ({
  server,
  openPhone,
}) => {
  const [id] = await listCourts(server, {});
  const ana = await server.player("Ana");
  const page = await openPhone(ana, "/", IN_BEND);
  await expect(button(page, "Larkspur Green pin")).toBeVisible();

  await page.context().setOffline(true);
  await button(page, "Larkspur Green pin").click();
  await review(page, "Write a review", "4 stars", "No signal, fine courts.");
  await page.getByRole("checkbox", { name: "Favourite", exact: true }).click();
  await expect(text(page, "Pending sync")).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(text(page, "4.0 · 1 review")).toBeVisible();
  await expect(text(page, "Pending sync")).toHaveCount(0);
  expect(await ana.get(`/courts/${id}`)).toMatchObject({ favorite: true, ratingCount: 1 });
});

test("without WebGL the list takes over, and a court can still be submitted", async ({
  server,
  openPhone,
}) => {
  await listCourts(server, {});
  const page = await openPhone(await server.player("Ana"), "/profile", IN_BEND);
  await page.addInitScript("HTMLCanvasElement.prototype.getContext = () => null");
  await page.goto("/");
  await expect(page.getByText("The map isn't available")).toBeVisible();
  await expect(button(page, /Larkspur Green 1\.5 km/)).toBeVisible();

  await button(page, "Add a court").click();
  await page.getByRole("textbox", { name: "Coordinates" }).fill("44,0501 -121,3");
  await button(page, "Drop pin here").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Thistle Yard");
  await button(page, "Submit court").click();
  await button(page, "Submit anyway").click();
  await expect(button(page, /Thistle Yard.*Pending/)).toBeVisible();
});
