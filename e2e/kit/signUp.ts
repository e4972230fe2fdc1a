import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";

export const PASSWORD = "third shot drop";

interface Newcomer {
  name: string;
  email?: string;
  dupr?: string;
}

/** Fills in and sends the login page, which must be open or on its way. */
export async function submitLogin(page: Page, email: string, password = PASSWORD) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: /^(Create account|Sign in)$/ }).click();
}

/** From any screen with a "Create account" button, through Profile setup. Returns the email. */
export async function signUp(
  page: Page,
  { name, email = `${randomUUID()}@example.com`, dupr }: Newcomer,
) {
  await page.getByRole("button", { name: /^Create account/ }).click();
  await submitLogin(page, email);
  await page.getByLabel("Display name").fill(name);
  if (dupr) await page.getByLabel("DUPR (optional)").fill(dupr);
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page).not.toHaveURL(/\/setup/);
  return email;
}
