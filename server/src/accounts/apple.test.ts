import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { SignedIn } from "@paddlerack/core/accounts/session";
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from "jose";
import { afterAll, expect, test } from "vitest";
import { ApiClient } from "../testing/client";
import { LoginVisit } from "../testing/login";
import { serverForSuite } from "../testing/serverForSuite";

const [apple, stranger] = await Promise.all([generateKeyPair("RS256"), generateKeyPair("RS256")]);
const keys = JSON.stringify({ keys: [{ ...(await exportJWK(apple.publicKey)), kid: "k1" }] });
const keyServer = createServer((request, response) =>
  response.writeHead(request.url === "/keys" ? 200 : 500).end(keys),
).listen(0, "127.0.0.1");
await once(keyServer, "listening");
afterAll(() => void keyServer.close());

const origin = `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}`;
const APPLE_CLIENT_IDS = "app.example";
const server = await serverForSuite({ APPLE_CLIENT_IDS, APPLE_KEYS_URL: `${origin}/keys` });
const cutOff = await serverForSuite({ APPLE_CLIENT_IDS, APPLE_KEYS_URL: `${origin}/down` });
const withoutApple = await serverForSuite({ APPLE_KEYS_URL: `${origin}/keys` });

async function proof(claims: JWTPayload = {}, key = apple.privateKey) {
  const nonce = randomUUID();
  const identityToken = await new SignJWT({
    iss: "https://appleid.apple.com",
    aud: APPLE_CLIENT_IDS,
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 600,
    nonce: createHash("sha256").update(nonce).digest("hex"),
    ...claims,
  })
    .setProtectedHeader({ alg: "RS256", kid: "k1" })
    .sign(key);
  return { identityToken, nonce };
}

const signIn = (body: object, at = server) =>
  at.signedOut.call<SignedIn>("POST", "/auth/session", body);

test("the first sign-in makes the account, and later ones find it", async () => {
  const claims = { sub: "001", email: "Pip@example.com", email_verified: "true" };
  const { user } = (await signIn({ ...(await proof(claims)), fullName: "Pip Example" })).body;
  expect(user).toMatchObject({
    email: "pip@example.com",
    displayName: "Pip Example",
    profileComplete: false,
  });
  expect((await signIn(await proof({ sub: "001" }))).body.user.id).toBe(user.id);
});

test.each<[string, () => Promise<object>]>([
  ["another key", () => proof({}, stranger.privateKey)],
  ["another issuer", () => proof({ iss: "https://other.example" })],
  ["another app", () => proof({ aud: "other.example" })],
  ["a past expiry", () => proof({ exp: 1_000_000 })],
  ["no expiry", () => proof({ exp: undefined })],
  ["another nonce", () => proof({ nonce: "other" })],
  ["no nonce", () => proof({ nonce: undefined })],
  ["no token's form", async () => ({ identityToken: "a.b.c", nonce: randomUUID() })],
])("a token with %s is refused", async (_flaw, make) => {
  expect(await signIn(await make())).toMatchObject({
    status: 400,
    body: { code: "sign_in_failed" },
  });
});

test("a token works once", async () => {
  const body = await proof();
  expect([(await signIn(body)).status, (await signIn(body)).status]).toEqual([200, 400]);
});

test("an email joins no accounts, and an unverified one isn't kept", async () => {
  const email = "shared@example.com";
  const byPassword = await new LoginVisit(server.url).finish("create", email);
  const byApple = (await signIn(await proof({ email, email_verified: true }))).body;
  expect(byApple.user.id).not.toBe(byPassword.user.id);
  const unverified = await proof({ email: "maybe@example.com", email_verified: "false" });
  expect((await signIn(unverified)).body.user.email).toBeNull();
});

test("after a deletion the same Apple ID starts afresh", async () => {
  const { token, user } = (await signIn(await proof({ sub: "002" }))).body;
  await new ApiClient(server.url, token).delete("/me");
  expect((await signIn(await proof({ sub: "002" }))).body.user.id).not.toBe(user.id);
});

test("says when Apple is off, or out of reach", async () => {
  expect(await server.signedOut.get("/config")).toMatchObject({ appleSignIn: true });
  expect(await withoutApple.signedOut.get("/config")).toMatchObject({ appleSignIn: false });
  expect((await signIn(await proof(), withoutApple)).body).toMatchObject({
    code: "apple_unavailable",
  });
  cutOff.context.log.level = "silent";
  expect((await signIn(await proof(), cutOff)).status).toBe(503);
});
