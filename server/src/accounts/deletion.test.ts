import { randomUUID } from "node:crypto";
import type { User } from "@paddlerack/core/accounts/user";
import { DAY } from "@paddlerack/core/durations";
import { sql } from "kysely";
import sharp from "sharp";
import { expect, test } from "vitest";
import { TestChat } from "../testing/chat";
import { createGroup, joinGroup } from "../testing/club";
import { listCourts, TEST_COURT } from "../testing/courts";
import { allGoing, answer, hostGame, namesOn, noticesOf, readGame } from "../testing/games";
import { leagueForm, leagueWithMatch } from "../testing/leagues";
import { LoginVisit } from "../testing/login";
import { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const NAME = "Zebulon Quixote";
const EMAIL = "vanishing@example.com";
const TRACES = /zebulon|quixote|vanishing/i;

async function tablesWithTraces() {
  const { db } = server.context;
  const found: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (TRACES.test(JSON.stringify(rows))) found.push(name);
  }
  return found;
}

test("after using everything and deleting the account, no table holds its name or email", async () => {
  const { token, user } = await new LoginVisit(server.url).finish("create", EMAIL);
  const zeb = new TestPlayer(server.url, token, user.id, NAME);
  const [ada, bo] = [await server.player("Ada"), await server.player("Bo")];
  const create = { width: 8, height: 8, channels: 3, background: "teal" } as const;
  const base64 = (await sharp({ create }).png().toBuffer()).toString("base64");
  await zeb.put("/me", { displayName: NAME, dupr: 4 });
  const { photoUrl } = await zeb.put<User>("/me/photo", { base64 });
  await zeb.put("/me/push-token", { token: "vanishing phone" });
  await zeb.post("/me/receipts", { store: "test", plan: "yearly", purchasedAt: user.createdAt });

  const [courtId] = await listCourts(server, {});
  await zeb.put(`/courts/${courtId}/favorite`);
  await zeb.post(`/courts/${courtId}/reviews`, { stars: 4, text: "Good nets" });
  await zeb.post("/courts", { ...TEST_COURT, name: "Far Field", lat: 45 });

  const group = await createGroup(zeb);
  await joinGroup(group, ada, bo);
  await zeb.post(`/groups/${(await createGroup(ada, { visibility: "public" })).id}/requests`);

  const groupIds = [group.id];
  const untilDate = new Date(Date.now() + 30 * DAY).toISOString().slice(0, 10);
  const series = await hostGame(zeb, { groupIds, recurrence: { rule: "weekly", untilDate } });
  await answer(ada, series);
  await zeb.post(`/events/${series.id}/roster`, { userId: bo.id });
  await zeb.patch(`/events/${series.id}`, { locationText: "Other Park" });
  const full = await hostGame(ada, {
    groupIds,
    playerLimit: 2,
    guestsPerPlayer: 1,
    cohostIds: [zeb.id],
  });
  await allGoing([zeb, ada, bo], full);
  await zeb.post(`/events/${full.id}/guests`, { name: "Gus Guest", clientId: randomUUID() });

  const teams = [{ name: `Team ${NAME}`, playerIds: [zeb.id] }, { playerIds: [ada.id] }];
  const { league } = await leagueWithMatch(zeb, leagueForm(group.id, [], { teams }));
  await zeb.post("/leagues", leagueForm(group.id, [zeb, bo]));

  const chat = new TestChat(group);
  const hello = await chat.say(zeb, `Hello <@${ada.id}>`);
  const reply = await chat.say(ada, `Welcome <@${zeb.id}> and <@${bo.id}>`, {
    replyToSeq: hello.seq,
  });
  await chat.react(zeb, reply, "👍");
  await chat.pin(zeb, hello);
  await bo.post(`${chat.pathOf(hello)}/report`, {});
  await bo.put(`/me/blocks/${zeb.id}`);
  const socket = await chat.listen(zeb);
  await expect.poll(tablesWithTraces).toEqual(expect.arrayContaining(["users", "notifications"]));

  await zeb.delete("/me");

  expect(await tablesWithTraces()).toEqual([]);
  await expect.poll(() => socket.raw.connected).toBe(false);
  expect((await zeb.call("GET", "/me")).status).toBe(401);
  expect((await fetch(server.url + photoUrl)).status).toBe(404);
  expect(await ada.get(`/groups/${group.id}`)).toMatchObject({ ownerId: ada.id, memberCount: 2 });
  expect(await namesOn(ada, full)).toEqual({ going: ["Ada", "Bo"], waitlist: [] });
  expect(await readGame(ada, series)).toMatchObject({ status: "cancelled" });
  expect(await noticesOf(ada, "cancelled")).not.toEqual([]);
  expect(await ada.get(`/courts/${courtId}/reviews`)).toMatchObject({
    items: [{ displayName: "Deleted player", text: "Good nets" }],
  });
  expect(await ada.get(`/leagues/${league.id}`)).toMatchObject({
    adminId: ada.id,
    standings: [{ name: "Deleted player", won: 1 }, { name: "Ada" }],
  });
  expect((await chat.page(ada)).people).toContainEqual(
    expect.objectContaining({ userId: zeb.id, displayName: "Deleted player" }),
  );
  expect((await new LoginVisit(server.url).finish("create", EMAIL)).user.id).not.toBe(zeb.id);
});
