import { DAY } from "@paddlerack/core/durations";
import { expect, test } from "vitest";
import { createChat } from "../testing/chatClub";
import { createGroup } from "../testing/club";
import { hostGame } from "../testing/games";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const inDays = (days: number) => new Date(Date.now() + days * DAY).toISOString();

test("a shared game posts its card, then a line when it moves and when it is cancelled", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  await chat.say(dee, "Anyone?");
  const game = await hostGame(olive, { groupIds: [chat.group.id] });
  await olive.patch(`/events/${game.id}`, { startAt: inDays(5) });
  await olive.delete(`/events/${game.id}`);

  expect((await chat.page(val, "after=3")).items).toMatchObject(
    ["game", "gameChanged", "gameCancelled"].map((kind) => ({
      kind,
      eventId: game.id,
      userId: olive.id,
    })),
  );
  expect(await chat.summary(val)).toMatchObject({ unreadCount: 2 });
  expect(await chat.summary(olive)).toMatchObject({ unreadCount: 1 });
});

test("a series posts one card", async () => {
  const { chat, olive, val } = await createChat(server);
  const recurrence = { rule: "weekly" as const, untilDate: inDays(150).slice(0, 10) };
  const first = await hostGame(olive, { groupIds: [chat.group.id], recurrence });

  server.clock.advance(21 * DAY);
  await server.runJobs();
  server.clock.advance(-21 * DAY);

  expect((await chat.page(val, "after=2")).items).toMatchObject([
    { kind: "game", eventId: first.id },
  ]);
});

test("a card is sent only for a game that the group can open", async () => {
  const { chat, olive, dee } = await createChat(server);
  const byLink = await hostGame(olive);
  const elsewhere = await hostGame(olive, { groupIds: [(await createGroup(olive)).id] });

  expect(await chat.say(dee, "", { eventId: byLink.id })).toMatchObject({ kind: "game" });
  await expect(chat.say(olive, "", { eventId: elsewhere.id })).rejects.toThrow("event_not_shared");
  await expect(chat.say(dee, "", { eventId: elsewhere.id })).rejects.toThrow("not_found");
});
