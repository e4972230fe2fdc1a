import { createGroup } from "../server/src/testing/club";
import { expect, test } from "./kit";

test("changes made with no server survive a restart, sync, and can be mended if refused", async ({
  server,
  openPhone,
}) => {
  const owner = await server.player("Olive Owner");
  const group = await createGroup(owner, { name: "Dawn Dinkers" });
  const page = await openPhone(owner, `/groups/${group.id}/edit`, { serviceWorkers: "allow" });
  const name = page.getByRole("textbox", { name: "Name" });
  const button = (label: string | RegExp) => page.getByRole("button", { name: label });
  await expect(name).toHaveValue("Dawn Dinkers");
  await page.evaluate("navigator.serviceWorker.ready");

  const renameOffline = async (newName: string) => {
    await server.stop();
    await expect(page.getByRole("main").getByText(/You're offline/)).toBeVisible();
    await page.goto(`/groups/${group.id}/edit`);
    await name.fill(newName);
    await button("Save changes").click();
    await expect(name).toBeHidden();
    await page.reload();
    await button(/1 change pending sync/).click();
    await expect(page.getByText(`Edit group: ${newName}`)).toBeVisible();
  };

  await renameOffline("Dusk Dinkers");
  await server.resume();
  await expect(page.getByText("All synced")).toBeVisible();
  expect(await owner.get(`/groups/${group.id}`)).toMatchObject({ name: "Dusk Dinkers" });

  await renameOffline("Noon Dinkers");
  const refusal = { code: "invalid_input", message: "That name can't be used." };
  await page.route(
    `**/api/groups/${group.id}`,
    (route) => route.fulfill({ status: 400, json: refusal }),
    { times: 1 },
  );
  await server.resume();
  await expect(page.getByText(refusal.message)).toBeVisible();
  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await expect(name).toHaveValue("Noon Dinkers");
  await name.fill("Midday Dinkers");
  await button("Save changes").click();
  await expect(page.getByText("All synced")).toBeVisible();
  expect(await owner.get(`/groups/${group.id}`)).toMatchObject({ name: "Midday Dinkers" });
});
