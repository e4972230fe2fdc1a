import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { ApiClient } from "../testing/client";
import { LoginVisit, postForm } from "../testing/login";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

async function users(...words: string[]) {
  const command = ["--import", "tsx", join(import.meta.dirname, "main.ts"), "users", ...words];
  const { stdout } = await promisify(execFile)(process.execPath, command, {
    env: server.environment,
  });
  return stdout.trim().split("\n");
}

test("makes accounts and tokens, and grants and revokes Pro, while the server runs", async () => {
  const lines = await users("token", "--create", "--pro", "Ada@example.com", "bo@example.com");
  const [first, second] = lines.map((line) => JSON.parse(line));
  expect(second).toEqual({
    id: expect.any(String),
    email: "bo@example.com",
    token: expect.any(String),
  });
  const ada = new ApiClient(server.url, first.token);
  expect(await ada.get("/me")).toMatchObject({ id: first.id, profileComplete: true, isPro: true });

  await users("revoke-pro", "ada@example.com");
  expect(await ada.get("/me")).toMatchObject({ isPro: false });
  await expect(users("grant-pro", "ada@example.com", "nobody@example.com")).rejects.toThrow(
    "no account has the email nobody@example.com",
  );
  expect(await ada.get("/me")).toMatchObject({ isPro: false });
  await users("grant-pro", "--days", "30", "ada@example.com");
  expect(await ada.get("/me/subscription")).toMatchObject({
    isPro: true,
    expiresAt: expect.any(String),
  });
}, 120_000);

test("prints a reset link that gives an account a password", async () => {
  const cy = await server.player("Cy", { email: "cy@example.com" });
  const link = new URL((await users("reset-link", "cy@example.com"))[0]!);
  await postForm(server.url + link.pathname + link.search, { password: "a first password" });
  const { user } = await new LoginVisit(server.url).finish(
    "sign-in",
    "cy@example.com",
    "a first password",
  );
  expect(user.id).toBe(cy.id);
}, 60_000);
