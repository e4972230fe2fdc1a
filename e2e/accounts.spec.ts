import type { User } from "@paddlerack/core/accounts/user";
import sharp from "sharp";
import { issueResetLink } from "../server/src/accounts";
import { expect, test } from "./kit";
import { signUp, submitLogin } from "./kit/signUp";

test("signing up, out, and in again after a wrong and then a reset password", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(null, "/");
  // As on a plain-http address, where browsers withhold these.
  await page.addInitScript("delete Crypto.prototype.subtle; delete Crypto.prototype.randomUUID");
  await page.reload();
  const email = await signUp(page, { name: "Nora Newcomer", dupr: "3,25" });
  await expect(page.getByRole("tab", { name: "Map" })).toHaveAttribute("aria-selected", "true");
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText("3.250")).toBeVisible();

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect
    .poll(() => server.context.db.selectFrom("sessions").selectAll().execute())
    .toEqual([]);
  await page.getByRole("button", { name: "Sign in" }).click();
  await submitLogin(page, email, "not my password");
  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  await expect(page.getByLabel("Email")).toHaveValue(email);

  const { id } = await server.context.db.selectFrom("users").select("id").executeTakeFirstOrThrow();
  const link = new URL(await issueResetLink(server.context, id));
  await page.goto(link.pathname + link.search);
  await page.getByLabel("New password").fill("a brand new one");
  await page.getByRole("button", { name: "Show" }).click();
  await expect(page.getByLabel("New password")).toHaveAttribute("type", "text");
  await page.getByRole("button", { name: "Save password" }).click();
  await page.getByRole("link", { name: /^Open/ }).click();
  await page.getByRole("button", { name: "Sign in" }).click();
  await submitLogin(page, email.toUpperCase(), "a brand new one");
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText("Nora Newcomer")).toBeVisible();
});

test("a refused token returns to Sign-in", async ({ server, openPhone }) => {
  const pat = await server.player("Pat Example");
  const page = await openPhone(pat, "/profile");
  await expect(page.getByText("Pat Example")).toBeVisible();
  await pat.delete("/auth/session");
  await expect(page.getByRole("button", { name: "Create account" })).toBeVisible();
  await expect
    .poll(() => page.evaluate("JSON.stringify(localStorage)"))
    .not.toContain("Pat Example");
});

test("profile edits reach the server, also those made offline", async ({ server, openPhone }) => {
  const pat = await server.player("Pat Example");
  const page = await openPhone(pat, "/profile");

  const create = { width: 3000, height: 2000, channels: 3, background: "teal" } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await page.getByRole("button", { name: "Add a photo" }).click();
  const chooser = page.waitForEvent("filechooser");
  const upload = page.waitForRequest("**/me/photo");
  await page.getByRole("button", { name: "Choose a photo" }).click();
  await (await chooser).setFiles({ name: "me.jpg", mimeType: "image/jpeg", buffer });
  const sent = Buffer.from((await upload).postDataJSON().base64, "base64");
  expect(await sharp(sent).metadata()).toMatchObject({ width: 1080, height: 720 });
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();

  await page.getByRole("switch", { name: "Show my DUPR" }).click();
  await page.getByRole("radio", { name: "1 day" }).click();
  await expect.poll(() => pat.get("/me")).toMatchObject({ showDupr: false, reminderLeadMin: 1440 });

  await page.context().setOffline(true);
  await page.getByRole("switch", { name: "Chat" }).click();
  await page.getByRole("button", { name: "Edit profile" }).click();
  await page.getByLabel("DUPR (optional)").fill("9");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText(/A DUPR is a number from/)).toBeVisible();
  await page.getByLabel("DUPR (optional)").fill("4.1");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("4.100")).toBeVisible();
  await expect(page.getByText("Pending sync", { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText("Pending sync", { exact: true })).toBeHidden();
  expect(await pat.get("/me")).toMatchObject({ dupr: 4.1, notif: { chat: false, rsvp: true } });
});

test("the paywall: a cancelled, a failed and a completed purchase", async ({
  server,
  openPhone,
}) => {
  const pat = await server.player("Pat Example");
  const page = await openPhone(pat, "/profile");
  const banner = page.getByRole("button", { name: /Pro: unlimited groups/ });
  const subscribe = async (answer: string) => {
    await page.getByRole("button", { name: "Subscribe" }).click();
    await page.getByRole("dialog").getByRole("button", { name: answer }).click();
  };

  await banner.click();
  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(page.getByText("No purchase to restore").first()).toBeVisible();
  await page.getByRole("radio", { name: /Monthly/ }).click();
  await subscribe("Cancel");
  await subscribe("Simulate a failed payment");
  await expect(page.getByText(/The payment didn't go through/).first()).toBeVisible();
  expect((await pat.get<User>("/me")).isPro).toBe(false);

  await subscribe("Complete the purchase");
  await expect(page.getByText(/Monthly test purchase, until/)).toBeVisible();
  await expect(banner).toBeHidden();
  expect((await pat.get<User>("/me")).isPro).toBe(true);
});

test("deleting an account", async ({ server, openPhone }) => {
  const [pat, sam] = [await server.player("Pat Example"), await server.player("Sam Sample")];
  const page = await openPhone(pat, "/profile");
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByText("Your account was deleted").first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Create account" })).toBeVisible();
  expect((await pat.call("GET", "/me")).status).toBe(401);

  const other = await openPhone(sam, `/players/${pat.id}`);
  await expect(other.getByText("This player deleted their account.")).toBeVisible();
});
