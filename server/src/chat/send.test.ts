import { randomUUID } from "node:crypto";
import { mentionOf } from "@paddlerack/core/chat/mentions";
import { MINUTE } from "@paddlerack/core/durations";
import { expect, test } from "vitest";
import { createChat } from "../testing/chatClub";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

test("a message is stored, acknowledged and delivered with only the fields it needs", async () => {
  const { chat, dee, val } = await createChat(server);
  const [sender, listener] = [await chat.listen(dee), await chat.listen(val)];
  const clientId = randomUUID();

  const answer = await chat.send(sender, "  Court 3\nat six 🏓 ", { clientId, userId: val.id });
  await listener.flush();

  const message = {
    channelId: chat.channelId,
    id: expect.any(String),
    userId: dee.id,
    text: "Court 3\nat six 🏓",
    at: expect.stringMatching(/Z$/),
    seq: 3,
    rev: 3,
    clientId,
  };
  expect(answer).toStrictEqual({ ok: true, message });
  expect(sender.received("chat.message")).toStrictEqual([message]);
  expect((await chat.page(val, "after=2")).items).toStrictEqual(listener.received("chat.message"));
});

test("a send retried after a lost acknowledgement makes one message, also after a restart", async () => {
  const { chat, dee, val } = await createChat(server);
  const clientId = randomUUID();
  const first = await chat.say(dee, "Once", { clientId });
  await server.restart();
  const listener = await chat.listen(val);

  expect(await chat.send(await dee.connect(), "Once", { clientId })).toEqual({
    ok: true,
    message: first,
  });
  await listener.flush();

  expect(listener.received("chat.message")).toEqual([]);
  expect(await chat.page(val, "after=2")).toMatchObject({ items: [first], rev: 3, lastSeq: 3 });
});

test("a retry doesn't bring back a deleted message, and another player may use the same id", async () => {
  const { chat, dee, val } = await createChat(server);
  const clientId = randomUUID();
  await chat.remove(dee, await chat.say(dee, "Oops", { clientId }));

  expect(await chat.say(dee, "Oops", { clientId })).toMatchObject({ deleted: true, text: "" });
  expect(await chat.say(val, "Mine", { clientId })).toMatchObject({ userId: val.id, seq: 4 });
});

test("a rush with repeats, refusals and an outsider in it leaves no hole and no double", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  const outsider = await (await server.player("Otto Outsider")).connect();
  const sockets = [await chat.listen(dee), await chat.listen(val)];
  const listener = await chat.listen(olive);
  const clientIds = Array.from({ length: 60 }, () => randomUUID());

  const refused = [chat.send(outsider, "Let me in")];
  const accepted = sockets.flatMap((socket) =>
    clientIds.flatMap((clientId, index) => {
      if (index === 30) refused.push(chat.send(socket, "Reply", { replyToSeq: 9999 }));
      const copies = index % 7 === 0 ? 2 : 1;
      return Array.from({ length: copies }, () => chat.send(socket, `${index}`, { clientId }));
    }),
  );
  expect((await Promise.all(accepted)).filter((answer) => !answer.ok)).toEqual([]);
  expect((await Promise.all(refused)).map((answer) => answer.ok || answer.code)).toEqual([
    "not_found",
    "invalid_input",
    "invalid_input",
  ]);

  const { items } = await chat.page(olive, "after=2&limit=500");
  expect(items.map(({ seq, rev }) => [seq, rev])).toEqual(
    Array.from({ length: 120 }, (_, index) => [index + 3, index + 3]),
  );
  await expect.poll(() => listener.received("chat.message")).toEqual(items);
  const fromDee = items.filter((message) => message.userId === dee.id);
  expect(fromDee.map((message) => message.clientId)).toEqual(clientIds);
});

test("two servers keep one order and one copy", async () => {
  const { chat, dee, val } = await createChat(server);
  const twin = await server.twin();
  const clientIds = Array.from({ length: 20 }, () => randomUUID());
  // Two SQLite connections in one process would block each other, so they take turns.
  const together = Boolean(server.environment.DATABASE_URL);

  const sends = [];
  for (const clientId of clientIds) {
    for (const url of [server.url, twin.url]) {
      sends.push(chat.say(dee.at(url), clientId, { clientId }));
      if (!together) await sends.at(-1);
    }
  }
  const answers = await Promise.all(sends).finally(() => twin.stop());

  const { items } = await chat.page(val, "after=2");
  expect(items.map((message) => message.seq)).toEqual(clientIds.map((_, index) => index + 3));
  expect(new Set(answers.map(({ id }) => id))).toEqual(new Set(items.map(({ id }) => id)));
});

test("the order and time are the server's, whatever the sender's clock says", async () => {
  const { chat, dee, val } = await createChat(server);
  const first = await chat.say(val, "First");
  const at = new Date(server.clock.now() - 10 * MINUTE).toISOString();

  await chat.send(await dee.connect(), "Second", { at, seq: 1 });

  const { items } = await chat.page(val, "after=2");
  expect(items.map((message) => message.text)).toEqual(["First", "Second"]);
  expect(items.every((message) => message.at >= first.at)).toBe(true);
});

test("text is limited to 2,000 characters, an emoji or a mention being one", async () => {
  const { chat, dee, val } = await createChat(server);
  const socket = await chat.listen(dee);
  const longest = "🏓".repeat(1999) + mentionOf(val.id);
  expect(await chat.send(socket, longest)).toMatchObject({ ok: true, message: { text: longest } });

  const tooMany = mentionOf(val.id).repeat(65);
  for (const text of [`${longest}!`, tooMany, "x".repeat(500_000)]) {
    expect(await chat.send(socket, text)).toMatchObject({ ok: false, code: "invalid_input" });
  }
});

test("blank and malformed sends are refused, and the socket carries on", async () => {
  const { chat, dee } = await createChat(server);
  const socket = await chat.listen(dee);
  const refusal = { ok: false, code: "invalid_input" };

  for (const text of ["", " \n\t", "\u200b\u200d", "a\0b", "\ud83c", 7, null, undefined, ["hi"]]) {
    expect(await chat.send(socket, text)).toMatchObject(refusal);
  }
  for (const wrong of [{ clientId: "1" }, { replyToSeq: 2 ** 40 }, { channelId: {} }]) {
    expect(await chat.send(socket, "Hi", wrong)).toMatchObject(refusal);
  }
  for (const payload of [null, "Hi", []]) {
    expect(await socket.request("chat.send", payload)).toMatchObject(refusal);
  }
  expect(await chat.send(socket, "Hi")).toMatchObject({ ok: true, message: { seq: 3 } });
});

test("a flood is cut off without silencing anybody else", async () => {
  const { chat, dee, val } = await createChat(server);
  const flooder = await dee.connect();

  const answers = await Promise.all(Array.from({ length: 320 }, () => chat.send(flooder, "Spam")));

  const refusals = answers.flatMap((answer) => (answer.ok ? [] : answer.code));
  expect(refusals).toEqual(Array(20).fill("rate_limited"));
  expect(await chat.say(val, "Still here")).toMatchObject({ seq: 303 });
});

test("only an admin mentions everyone", async () => {
  const { chat, olive, dee } = await createChat(server);
  const text = "<@everyone> rain check";

  expect(await chat.say(olive, text)).toMatchObject({ text });
  await expect(chat.say(dee, text)).rejects.toThrow("everyone_needs_admin");
  await expect(chat.edit(dee, await chat.say(dee, "Hi"), text)).rejects.toThrow(
    "everyone_needs_admin",
  );
});

test("typing reaches the room, from those who are in it", async () => {
  const { chat, dee, val } = await createChat(server);
  const [typist, listener] = [await chat.listen(dee), await chat.listen(val)];
  const outsider = await (await server.player("Otto Outsider")).connect();
  const room = { channelId: chat.channelId };

  await typist.request("chat.typing", { ...room, userId: val.id });
  expect(await outsider.request("chat.typing", room)).toMatchObject({ code: "not_found" });
  await listener.flush();

  expect(listener.received("chat.typing")).toEqual([{ ...room, userId: dee.id }]);
});
