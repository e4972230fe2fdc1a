import { readFileSync } from "node:fs";
import { expect, test } from "../kit";
import { bubble, composer } from "../kit/chat";

// Never regenerate this file: it stands for what released apps have stored.
const format1 = JSON.parse(readFileSync(new URL("device1.json", import.meta.url), "utf8"));

test("a device's state in format 1 opens with no server", async ({ openPhone }) => {
  const page = await openPhone(null, "/api/health");
  await page.evaluate((stored) => void Object.assign(localStorage, stored), format1.stored);
  await page.clock.install({ time: format1.savedAt });
  await page.route("**/api/**", (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());

  await page.goto("/calendar");
  await expect(page.getByText("Saturday doubles").first()).toBeVisible();
  await page.goto(`/groups/${format1.groupId}?tab=chat`);
  await expect(bubble(page, "Bring the good net")).toBeVisible();
  await expect(composer(page)).toHaveValue("Half a thought");
});
