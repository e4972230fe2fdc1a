import { mentionOf } from "@paddlerack/core/chat/mentions";
import { MINUTE, SECOND } from "@paddlerack/core/durations";
import type { NotificationPage } from "@paddlerack/core/notifications/notification";
import { expect, test } from "vitest";
import { createChat } from "../testing/chatClub";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

async function wait(milliseconds = 5 * SECOND) {
  server.clock.advance(milliseconds);
  await server.runJobs();
}

async function noticesOf(player: TestPlayer) {
  const { items } = await player.get<NotificationPage>("/notifications");
  return items.filter(({ kind }) => kind === "chat" || kind === "mention");
}

test("a burst makes one notice, and none for its author or for who is reading", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  await chat.say(dee, "Anyone");
  await chat.read(olive, await chat.say(dee, "for six?"));
  await wait();
  await chat.read(olive, await chat.say(dee, "Or seven"));
  await wait();

  expect(await noticesOf(val)).toMatchObject([
    { kind: "chat", body: "Dee Dinker: for six?", groupId: chat.group.id, read: false },
  ]);
  expect([await noticesOf(olive), await noticesOf(dee)]).toEqual([[], []]);

  await wait(10 * MINUTE);
  await chat.say(dee, "Hello?");
  await wait();
  expect(await noticesOf(val)).toHaveLength(2);
});

test("a message sent just before the job runs still leaves time to read it", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  const first = await chat.say(dee, "First");
  await Promise.all([olive, val].map((player) => chat.read(player, first)));
  server.clock.advance(5 * SECOND);
  const second = await chat.say(dee, "Second");

  await server.runJobs();
  await chat.read(olive, second);
  await wait();

  expect(await noticesOf(olive)).toEqual([]);
  expect(await noticesOf(val)).toMatchObject([{ body: "Dee Dinker: Second" }]);
});

test("reading the chat settles its notice, and the next message is news again", async () => {
  const { chat, dee, val } = await createChat(server);
  const first = await chat.say(dee, "First");
  await wait();
  await chat.read(val, first);
  await chat.say(dee, "Second");
  await wait();

  expect((await noticesOf(val)).map((notice) => notice.read)).toEqual([false, true]);
});

test("a muted chat is silent but for mentions, however deep in a flood", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  expect(await val.put(`${chat.path}/mute`, { muted: true })).toMatchObject({ muted: true });
  await chat.say(dee, `Ask ${mentionOf(olive.id)}`);
  await wait();
  expect(await noticesOf(val)).toEqual([]);

  await chat.say(dee, `${mentionOf(val.id)} and ${mentionOf(olive.id)}, doubles?`);
  const socket = await dee.connect();
  await Promise.all(Array.from({ length: 120 }, () => chat.send(socket, "Chatter")));
  await wait();
  await chat.say(olive, "<@everyone> rain");
  await wait();

  expect(await noticesOf(val)).toMatchObject([
    { kind: "mention", body: "Olive Organizer: @everyone rain" },
    { kind: "mention", body: "Dee Dinker: @you and @someone, doubles?" },
  ]);
  expect(await noticesOf(olive)).toHaveLength(1);
  expect(await chat.summary(val)).toMatchObject({ muted: true, unreadCount: 123 });
});

test("nothing comes from a blocked player, to an outsider, or with chat notifications off", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  const outsider = await server.player("Otto Outsider");
  await val.put(`/me/blocks/${dee.id}`);
  await olive.put("/me", { notif: { chat: false } });

  await chat.say(dee, `${mentionOf(val.id)} ${mentionOf(outsider.id)}`);
  await wait();

  for (const player of [olive, val, outsider]) expect(await noticesOf(player)).toEqual([]);
});

test("a notice goes with its message, its reader's membership and its group", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  const regretted = await chat.say(dee, "Regretted");
  await wait();
  expect(await noticesOf(val)).toHaveLength(1);
  await chat.remove(dee, regretted);
  await chat.remove(dee, await chat.say(dee, "Regretted at once"));
  await wait();
  expect(await noticesOf(val)).toEqual([]);

  await chat.say(dee, "Members only");
  await wait();
  await olive.delete(`/groups/${chat.group.id}/members/${val.id}`);
  expect(await noticesOf(val)).toEqual([]);
  expect(await noticesOf(olive)).toHaveLength(1);
  await olive.delete(`/groups/${chat.group.id}`);
  expect(await noticesOf(olive)).toEqual([]);
});

test("a notice that is due survives a restart and is sent once", async () => {
  const { chat, dee, val } = await createChat(server);
  await chat.say(dee, "Before the restart");
  await server.restart();

  server.clock.advance(5 * SECOND);
  await Promise.all([server.runJobs(), server.runJobs()]);

  expect(await noticesOf(val)).toHaveLength(1);
});
