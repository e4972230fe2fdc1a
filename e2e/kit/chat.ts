import type { Locator, Page } from "@playwright/test";
import { appendMessages } from "../../server/src/chat/append";
import { transact } from "../../server/src/platform/transaction";
import type { TestServer } from "../../server/src/testing/testServer";

export const composer = (page: Page): Locator =>
  page.getByRole("textbox", { name: "Message", exact: true });
export const button = (page: Page, name: string): Locator =>
  page.getByRole("button", { name, exact: true });
export const chatRows = (page: Page): Locator => page.getByTestId("chat-row");
export const bubble = (page: Page, text: string): Locator =>
  chatRows(page).getByText(text, { exact: true });

export async function say(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await composer(page).press("Enter");
}

/** Presses and holds a message, then picks from its sheet. */
export async function act(page: Page, text: string, action: string): Promise<void> {
  await bubble(page, text).first().click({ delay: 600 });
  await page.getByRole("dialog").getByRole("button", { name: action, exact: true }).click();
}

/** The matching lines as they stand on screen, top first. The list reuses its rows in any order. */
export function linesOnScreen(page: Page, pattern: RegExp): Promise<string[]> {
  return chatRows(page)
    .getByText(pattern)
    .evaluateAll((lines) =>
      lines
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((line) => line.textContent ?? ""),
    );
}

/** Stores "Note 1" to "Note `count`" from the players in turn, some of them several lines long. */
export async function fillChat(
  server: TestServer,
  channelId: string,
  players: { id: string }[],
  count: number,
): Promise<void> {
  const entries = Array.from({ length: count }, (_, index) => ({
    userId: players[Math.floor(index / 3) % players.length]!.id,
    text: `Note ${index + 1}${index % 7 === 3 ? "\nwith\nmore lines" : ""}`,
  }));
  while (entries.length > 0)
    await transact(server.context, (unit) =>
      appendMessages(unit, channelId, entries.splice(0, 500)),
    );
}
