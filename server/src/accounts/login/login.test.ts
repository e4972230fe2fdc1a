import { MINUTE } from "@paddlerack/core/durations";
import { describe, expect, onTestFinished, test } from "vitest";
import { ApiClient } from "../../testing/client";
import { createClub } from "../../testing/club";
import { LoginVisit, postForm, TEST_PASSWORD } from "../../testing/login";
import { serverForSuite } from "../../testing/serverForSuite";

const server = await serverForSuite({ SIGN_IN_REDIRECTS: "https://app.example/done?from=login" });
const visit = new LoginVisit(server.url);
const from = (address: string) => new LoginVisit(server.url, { "x-forwarded-for": address });
const exchange = (code: string, codeVerifier = visit.codeVerifier) =>
  server.signedOut.call("POST", "/auth/session", { code, codeVerifier });

describe("signing up", () => {
  test("makes an account that needs its profile set up, and stores no secret as it is", async () => {
    const { token, user } = await visit.finish("create", "  Ada@Example.com ");
    expect(user).toMatchObject({ email: "ada@example.com", profileComplete: false, isPro: false });
    expect(await new ApiClient(server.url, token).get("/me")).toEqual(user);

    const { db } = server.context;
    const rows = await db.selectFrom(["credentials", "sessions"]).selectAll().execute();
    expect(JSON.stringify(rows)).toContain("$argon2id$v=19$m=19456,t=2");
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${TEST_PASSWORD}`));
    expect((await visit.finish("sign-in", "ADA@example.com")).user.id).toBe(user.id);
  });

  test("a double tap makes one account", async () => {
    const taps = await Promise.all([1, 2].map(() => visit.finish("create", "twice@example.com")));
    expect(taps[0]!.user.id).toBe(taps[1]!.user.id);
  });

  test("never takes over an account, with or without a password", async () => {
    await visit.finish("create", "taken@example.com");
    await server.player("Made by an operator", { email: "made@example.com" });
    for (const email of ["taken@example.com", "made@example.com"]) {
      const answer = await visit.submit("create", email, "another password");
      expect(answer).toMatchObject({ status: 409, location: null });
      expect(answer.text).toContain("already has an account");
    }
  });

  test.each([
    ["nobody", TEST_PASSWORD, "Enter an email address"],
    ["a\0@example.com", TEST_PASSWORD, "Enter an email address"],
    ["short@example.com", "1234567", "Use at least 8 characters"],
    ["long@example.com", "x".repeat(257), "Use at most 256 characters"],
  ])("refuses %j with its cause", async (email, password, message) => {
    const { status, text } = await visit.submit("create", email, password);
    expect(status).toBe(400);
    expect(text).toContain(message);
  });

  test("keeps typed text as text", async () => {
    const { text } = await visit.submit("create", '"><b>x</b>');
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;x&lt;/b&gt;"');
  });

  test("an accent matches however the keyboard composed it", async () => {
    const { user } = await visit.finish("create", "accent@example.com", "caf\u00e9 au lait");
    const again = await visit.finish("sign-in", "accent@example.com", "cafe\u0301 au lait");
    expect(again.user.id).toBe(user.id);
  });

  test.each([
    ["directly", visit],
    ["behind a proxy", from("203.0.113.60")],
  ])("60 people on one address all get in and join, %s, despite slips", async (way, wifi) => {
    const { group } = await createClub(server, 0);
    const arrivals = Array.from({ length: 60 }, async (_, index) => {
      const email = `${way[0]}${index}@example.com`;
      expect((await wifi.submit("sign-in", email)).status).toBe(400);
      const member = new ApiClient(server.url, (await wifi.finish("create", email)).token);
      await member.put("/me", { displayName: `Member ${index}` });
      return (await member.call("POST", "/groups/join", { code: group.inviteCode })).status;
    });
    expect(await Promise.all(arrivals)).toEqual(Array(60).fill(200));
  });
});

describe("the one-time code", () => {
  test("works once, also when two exchanges race", async () => {
    const code = await visit.code("create", "once@example.com");
    const answers = await Promise.all([exchange(code), exchange(code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test("needs its own verifier, and expires", async () => {
    const code = await visit.code("create", "pkce@example.com");
    expect((await exchange(code, "v".repeat(43))).body).toMatchObject({ code: "sign_in_failed" });
    server.clock.advance(6 * MINUTE);
    expect((await exchange(code)).body).toMatchObject({ code: "sign_in_failed" });
  });

  test("is the only way in: an email and password make no session", async () => {
    const body = { email: "ada@example.com", password: TEST_PASSWORD };
    expect((await server.signedOut.call("POST", "/auth/session", body)).status).toBe(400);
  });
});

describe("redirects", () => {
  const signIn = (query: Record<string, string>) =>
    postForm(visit.pageUrl({ mode: "create", ...query }), {
      email: "redirect@example.com",
      password: TEST_PASSWORD,
    });

  test.each([
    "paddlerack://sign-in",
    `${server.url}/sign-in`,
    "https://app.example/done?from=login",
  ])("go to an allowed address, with the state (%#)", async (redirect_uri) => {
    const { status, location } = await signIn({ redirect_uri, state: "a&b" });
    expect(status).toBe(303);
    expect(location!.startsWith(redirect_uri)).toBe(true);
    expect(new URL(location!).searchParams.get("state")).toBe("a&b");
  });

  test.each<Record<string, string>>([
    { redirect_uri: "https://other.example/sign-in" },
    { redirect_uri: "//other.example/sign-in" },
    { redirect_uri: "/sign-in/../elsewhere" },
    { redirect_uri: "paddlerack://sign-in.other.example" },
    { code_challenge: "" },
    { code_challenge_method: "plain" },
  ])("are refused for %j", async (query) => {
    expect(await signIn(query)).toMatchObject({ status: 400, location: null });
    expect((await fetch(visit.pageUrl(query))).status).toBe(400);
  });
});

test("guessing is stopped on every process, for a while, without locking the owner out", async () => {
  const email = "guessed@example.com";
  await visit.finish("create", email);
  const guesser = from("203.0.113.7");
  const guesses = Array.from({ length: 14 }, (_, n) =>
    guesser.submit("sign-in", email, `try ${n}`),
  );
  const statuses = (await Promise.all(guesses)).map(({ status }) => status);
  expect(statuses.filter((status) => status === 400)).toHaveLength(10);

  const twin = await server.twin();
  onTestFinished(() => twin.stop());
  const atTwin = new LoginVisit(twin.url, { "x-forwarded-for": "203.0.113.7" });
  expect((await atTwin.submit("sign-in", email)).status).toBe(429);
  expect((await guesser.submit("create", email)).status).toBe(429);
  expect((await from("203.0.113.8").submit("sign-in", email)).status).toBe(303);
  server.clock.advance(16 * MINUTE);
  expect((await guesser.submit("sign-in", email)).status).toBe(303);
});

test("the page allows no inline script, framing or caching", async () => {
  const { headers } = await fetch(visit.pageUrl({}));
  expect(headers.get("content-security-policy")).toMatch(/script-src 'self';.*ancestors 'none'/);
  expect(headers.get("cache-control")).toBe("no-store");
});

test("without mail, the reset page sends people to the operator", async () => {
  expect(await (await fetch(visit.pageUrl({ mode: "forgot" }))).text()).toContain(
    "Ask whoever runs",
  );
});
