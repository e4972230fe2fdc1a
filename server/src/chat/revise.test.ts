import { MAX_PINS } from "@paddlerack/core/chat/inputs";
import { expect, test } from "vitest";
import { createChat } from "../testing/chatClub";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

test("an edit reaches the room and every quote of it, one revision each", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  const original = await chat.say(dee, "Six o'clock");
  const reply = await chat.say(val, "In", { replyToSeq: original.seq });
  await chat.say(olive, "Me too", { replyToSeq: original.seq });
  const listener = await chat.listen(olive);
  expect(reply.quote).toStrictEqual({ seq: 3, userId: dee.id, text: "Six o'clock" });

  await chat.edit(dee, original, "Seven o'clock");
  await chat.edit(dee, original, "Seven o'clock");
  await listener.flush();

  const quote = { text: "Seven o'clock" };
  expect(listener.received("chat.updated")).toMatchObject([
    { seq: 3, rev: 6, text: "Seven o'clock", edited: true },
    { seq: 4, rev: 7, quote },
    { seq: 5, rev: 8, quote },
  ]);
  expect((await chat.page(val, "since=5")).items).toEqual(listener.received("chat.updated"));
  expect(await chat.say(val, "Fine")).toMatchObject({ seq: 6, rev: 9 });
});

test("deleted text is gone from the message, quotes, pins, the preview and search", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  const secret = await chat.say(dee, "Gate code zebra");
  await chat.say(val, "Thanks", { replyToSeq: secret.seq });
  await chat.react(val, secret, "👍");
  await chat.pin(olive, secret);
  const again = await chat.say(dee, "Once more: zebra");

  const deleted = await chat.remove(dee, secret);
  await chat.remove(olive, again);

  expect(deleted).toStrictEqual({ ...secret, text: "", deleted: true, rev: 8 });
  expect(await chat.remove(dee, secret)).toEqual(deleted);
  const seen = [
    await chat.page(val),
    await chat.page(val, "since=0"),
    await chat.open(val),
    await chat.summary(val),
    await chat.search(val, "zebra"),
    await server.context.db.selectFrom("messages").selectAll().execute(),
  ];
  expect(JSON.stringify(seen)).not.toContain("zebra");
  expect((await chat.page(val, "after=3")).items[0]?.quote).toMatchObject({ deleted: true });
  await expect(chat.edit(dee, secret, "Back")).rejects.toThrow("message_deleted");
  await expect(chat.react(dee, secret, "👍")).rejects.toThrow("message_deleted");
  await expect(chat.pin(olive, secret)).rejects.toThrow("message_deleted");
});

test("only the author edits, only an admin deletes another's or pins", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  const message = await chat.say(dee, "Mine");

  await expect(chat.edit(olive, message, "Yours")).rejects.toThrow("forbidden");
  await expect(chat.remove(val, message)).rejects.toThrow("forbidden");
  await expect(chat.pin(dee, message)).rejects.toThrow("forbidden");
  await expect(chat.edit(dee, message, " ")).rejects.toThrow("invalid_input");
  await expect(chat.edit(dee, { seq: 99 }, "Hi")).rejects.toThrow("not_found");
  expect((await chat.page(val, "after=2")).items).toEqual([message]);
});

test("a system line can't be rewritten, answered or removed by whom it names", async () => {
  const { chat, dee } = await createChat(server);
  const line = { seq: 1 };

  await expect(chat.edit(dee, line, "Dee is the owner")).rejects.toThrow("forbidden");
  await expect(chat.react(dee, line, "👍")).rejects.toThrow("forbidden");
  await expect(chat.remove(dee, line)).rejects.toThrow("forbidden");
  await expect(chat.say(dee, "Hi", { replyToSeq: 1 })).rejects.toThrow("invalid_input");
});

test("simultaneous reactions all count, and a repeat changes nothing", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  const message = await chat.say(dee, "11-0");

  await Promise.all([olive, dee, val, val].map((player) => chat.react(player, message, "🔥")));
  await chat.react(val, message, "😂");
  await chat.react(val, message, "😂", false);
  const { reactions, rev } = await chat.react(dee, message, "🔥", false);

  expect(rev).toBe(message.rev + 6);
  expect(reactions).toHaveLength(1);
  expect(reactions?.[0]?.userIds.toSorted()).toEqual([olive.id, val.id].toSorted());
});

test("pins are listed newest first, up to the limit", async () => {
  const { chat, olive, dee } = await createChat(server);
  for (let count = 1; count <= MAX_PINS; count++) {
    await chat.pin(olive, await chat.say(olive, `Rule ${count}`));
  }
  const extra = await chat.say(dee, "One more");

  await expect(chat.pin(olive, extra)).rejects.toThrow("too_many_pins");
  await chat.pin(olive, { seq: 3 }, false);
  await chat.pin(olive, extra);

  const { pins, moderates } = await chat.open(dee);
  expect(pins.map((pin) => pin.seq)).toEqual([13, 12, 11, 10, 9, 8, 7, 6, 5, 4]);
  expect([moderates, (await chat.open(olive)).moderates]).toEqual([false, true]);
});

test("a change to a message with hundreds of replies reaches an open socket whole", async () => {
  const { chat, dee, val } = await createChat(server);
  const { seq } = await chat.say(dee, "Roll call");
  const socket = await chat.listen(val);
  await Promise.all(
    Array.from({ length: 250 }, () => chat.send(socket, "Here", { replyToSeq: seq })),
  );

  await chat.remove(dee, { seq });

  await expect.poll(() => socket.received("chat.updated")).toHaveLength(251);
});
