import type { Locator, Page } from "@playwright/test";

export const button = (within: Page | Locator, name: string) =>
  within.getByRole("button", { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole("heading", { name, exact: true });

/** A game's card by its title, or one of a roster's lists. */
export const panel = (page: Page, name: string) => page.getByRole("group", { name, exact: true });

export const sheet = (page: Page) => page.getByRole("dialog");

/** The zone of the phones that journeys open. */
export const timeZone = "America/Los_Angeles";
