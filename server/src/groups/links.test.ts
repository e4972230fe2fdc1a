import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MINUTE } from "@paddlerack/core/durations";
import type { Invite } from "@paddlerack/core/groups/invite";
import { afterAll, beforeEach, expect, test } from "vitest";
import { createClub, createGroup } from "../testing/club";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";
import { GUESSES_BY_ADDRESS, GUESSES_BY_USER } from "./joining";

const APP_PAGE = "<html><head><title>App</title></head><body></body></html>";
const WEB_DIR = await mkdtemp(join(tmpdir(), "paddlerack-web-"));
await writeFile(join(WEB_DIR, "index.html"), APP_PAGE);
afterAll(() => rm(WEB_DIR, { recursive: true }));

const server = await serverForSuite({
  WEB_DIR,
  PUBLIC_URL: "https://club.example",
  IOS_APP_IDS: "TEAM123456.example.club",
  ANDROID_PACKAGE: "example.club",
  ANDROID_CERT_FINGERPRINTS: "aa:bb, CC:DD",
});
const unconfigured = await serverForSuite();
beforeEach(() => server.clock.advance(11 * MINUTE));

/** The calls of one visitor, as a reverse proxy on this machine would forward them. */
function visitor(address: string, player?: TestPlayer) {
  const headers = {
    "x-forwarded-for": address,
    "content-type": "application/json",
    ...(player && { authorization: `Bearer ${player.token}` }),
  };
  const post = (path: string) => async (code: string) => {
    const body = JSON.stringify({ code });
    return (await fetch(`${server.url}/api/groups/${path}`, { method: "POST", headers, body }))
      .status;
  };
  const page = async (code: string) =>
    (await fetch(`${server.url}/join/${code}`, { headers })).text();
  return { page, preview: post("preview"), join: post("join") };
}

test("a link unfurls with the group's name, which stays text", async () => {
  const owner = await server.player("Olive");
  const group = await createGroup(owner, {
    name: `</title><b>"$&" club`,
    description: `"><script>`,
  });
  const page = await visitor("192.0.2.1").page(group.inviteCode.toLowerCase());
  expect(page).toContain(
    `"og:title" content="Join &lt;/title&gt;&lt;b&gt;&quot;$&amp;&quot; club"`,
  );
  expect(page).toContain(`content="1 member · &quot;&gt;&lt;script&gt;"`);
  expect(page).not.toMatch(/<b>|<script>|Olive/);
  expect((await owner.get<Invite>(`/groups/${group.id}/invite`)).link).toBe(
    `https://club.example/join/${group.inviteCode}`,
  );
});

test("a bad link still opens the app, and tells nothing", async () => {
  for (const code of ["ZZZZZZZZ", "nonsense", "%00"]) {
    expect(await visitor("192.0.2.1").page(code)).toBe(APP_PAGE);
  }
});

test("a user who keeps guessing is stopped for a while, and their neighbours aren't", async () => {
  const { group } = await createClub(server, 0);
  const guesser = visitor("192.0.2.2", await server.player("Gus"));
  for (let tried = 0; tried < GUESSES_BY_USER.count; tried++) {
    expect(await guesser[tried % 2 ? "join" : "preview"]("ZZZZZZZZ")).toBe(404);
  }
  expect(await guesser.join(group.inviteCode)).toBe(429);
  expect(await visitor("192.0.2.2", await server.player("Nell")).join(group.inviteCode)).toBe(200);
  server.clock.advance(GUESSES_BY_USER.perMs);
  expect(await guesser.join(group.inviteCode)).toBe(200);
});

test("the page, the preview and the join share one limit for an address", async () => {
  const { group } = await createClub(server, 0);
  const guesser = visitor("192.0.2.3", await server.player("Gus"));
  for (let tried = 0; tried < GUESSES_BY_ADDRESS.count; tried++) await guesser.page("ZZZZZZZZ");
  expect(await guesser.page(group.inviteCode)).toBe(APP_PAGE);
  expect(await guesser.preview(group.inviteCode)).toBe(429);
  expect(await guesser.join(group.inviteCode)).toBe(429);
  expect(await visitor("192.0.2.4").preview(group.inviteCode)).toBe(200);
}, 60_000);

test("sixty people on one address all get in at once, each after trying an old link", async () => {
  const { group, owner } = await createClub(server, 0);
  const players = await server.players(60);
  const statuses = await Promise.all(
    players.map(async (player) => {
      for (const code of ["ZZZZZZZZ", group.inviteCode]) {
        await visitor("192.0.2.5").page(code);
        await visitor("192.0.2.5").preview(code);
      }
      return visitor("192.0.2.5", player).join(group.inviteCode);
    }),
  );
  expect(statuses).toEqual(Array(60).fill(200));
  expect(await owner.get(`/groups/${group.id}`)).toMatchObject({ memberCount: 61 });
}, 60_000);

test("the association files are served once the app ids are set", async () => {
  const files = ["apple-app-site-association", "assetlinks.json"];
  const [apple, android] = await Promise.all(
    files.map((file) => fetch(`${server.url}/.well-known/${file}`)),
  );
  expect(apple!.headers.get("content-type")).toMatch(/^application\/json/);
  expect(await apple!.json()).toEqual({
    applinks: {
      details: [
        {
          appIDs: ["TEAM123456.example.club"],
          components: [{ "/": "/join/*" }, { "/": "/events/*" }],
        },
      ],
    },
  });
  expect(await android!.json()).toMatchObject([
    { target: { package_name: "example.club", sha256_cert_fingerprints: ["AA:BB", "CC:DD"] } },
  ]);
  for (const file of files) {
    expect((await fetch(`${unconfigured.url}/.well-known/${file}`)).status).toBe(404);
  }
});
