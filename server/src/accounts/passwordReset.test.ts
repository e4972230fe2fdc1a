import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { DAY } from "@paddlerack/core/durations";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test } from "vitest";
import { ApiClient } from "../testing/client";
import { LoginVisit, postForm } from "../testing/login";
import { serverForSuite } from "../testing/serverForSuite";
import { issueResetLink } from "./passwordReset";

const PUBLIC_URL = "https://club.example";
const mails: { to: string[]; body: string }[] = [];
const smtp = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    const body = (await text(stream)).replaceAll("=\r\n", "").replaceAll("=3D", "=");
    mails.push({ to: envelope.rcptTo.map(({ address }) => address), body });
    done();
  },
});
const listening = smtp.listen(0, "127.0.0.1");
await once(listening, "listening");
afterAll(() => smtp.close());

const SMTP_URL = `smtp://127.0.0.1:${(listening.address() as AddressInfo).port}`;
const server = await serverForSuite({ SMTP_URL, PUBLIC_URL });
const visit = new LoginVisit(server.url);
const local = (link: string) => link.replace(PUBLIC_URL, server.url);
const choose = (link: string, password: string) => postForm(local(link), { password });

test("a mailed link names the public address, sets the password once and signs out everywhere", async () => {
  const email = "forgetful@example.com";
  const { token, user } = await visit.finish("create", email);
  const earlierCode = await visit.code("sign-in", email);
  const earlierLink = await issueResetLink(server.context, user.id);

  const forged = new LoginVisit(server.url, { "x-forwarded-host": "other.example" });
  expect((await forged.submit("forgot", "nobody@example.com")).text).toContain("on its way");
  expect((await forged.submit("forgot", email)).text).toContain("on its way");
  await expect.poll(() => mails, { timeout: 20_000 }).toMatchObject([{ to: [email] }]);
  const link = /https?:\S+/.exec(mails[0]!.body)![0];
  expect(new URL(link).origin).toBe(PUBLIC_URL);

  expect((await fetch(local(link))).status).toBe(200);
  expect((await choose(link, "short")).text).toContain("Use at least 8 characters");
  expect((await choose(link, "a new password")).status).toBe(200);
  expect((await choose(link, "a third password")).status).toBe(410);
  expect((await choose(earlierLink, "a third password")).status).toBe(410);

  expect((await new ApiClient(server.url, token).call("GET", "/me")).status).toBe(401);
  const proof = { code: earlierCode, codeVerifier: visit.codeVerifier };
  expect((await server.signedOut.call("POST", "/auth/session", proof)).status).toBe(400);
  expect((await visit.submit("sign-in", email)).status).toBe(400);
  expect((await visit.finish("sign-in", email, "a new password")).user.id).toBe(user.id);
});

test("a reset lets someone who was locked out straight back in", async () => {
  const email = "locked@example.com";
  const { user } = await visit.finish("create", email);
  for (let miss = 0; miss < 10; miss++) await visit.submit("sign-in", email, "wrong");
  expect((await visit.submit("sign-in", email)).status).toBe(429);
  await choose(await issueResetLink(server.context, user.id), "a new password");
  expect((await visit.submit("sign-in", email, "a new password")).status).toBe(303);
});

test("a sign-in code is no reset link, and a link expires", async () => {
  const code = await visit.code("create", "mixed@example.com");
  expect((await choose(`${PUBLIC_URL}/login/reset?code=${code}`, "a new password")).status).toBe(
    410,
  );

  const link = await issueResetLink(server.context, (await server.player("Late")).id);
  server.clock.advance(DAY + 1);
  expect((await fetch(local(link))).status).toBe(410);
});

test("one inbox can't be flooded", async () => {
  const statuses = [];
  for (let n = 0; n < 6; n++) statuses.push((await visit.submit("forgot", "x@example.com")).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});
