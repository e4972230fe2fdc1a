import { mentionOf } from "@paddlerack/core/chat/mentions";
import { expect, test } from "vitest";
import { transact } from "../platform/transaction";
import { createChat } from "../testing/chatClub";
import { serverForSuite } from "../testing/serverForSuite";
import { appendMessages } from "./append";

const server = await serverForSuite();

test("search ignores case and accents, and takes every sign as plain text", async () => {
  const { chat, dee, val } = await createChat(server);
  const elsewhere = await createChat(server);
  await elsewhere.chat.say(elsewhere.dee, "Another café");
  const texts = [
    "CAFÉ after",
    "100% in",
    "1000 in",
    "a_b",
    "axb",
    "c:\\net!",
    "I’m late",
    "ΚΟΣΜΟΣ",
    "球场见",
  ];
  for (const text of [...texts, mentionOf(val.id)]) await chat.say(dee, text);
  const find = async (words: string) =>
    (await chat.search(val, words)).items.map(({ text }) => text);

  expect(await find("cafe")).toEqual(["CAFÉ after"]);
  expect(await find(" AFTÉR  caf ")).toEqual(["CAFÉ after"]);
  expect(await find("100%")).toEqual(["100% in"]);
  expect(await find("_")).toEqual(["a_b"]);
  expect(await find("\\net!")).toEqual(["c:\\net!"]);
  expect(await find("i'm")).toEqual(["I’m late"]);
  expect(await find("κόσ")).toEqual(["ΚΟΣΜΟΣ"]);
  expect(await find("球场")).toEqual(["球场见"]);
  expect(await find(val.id)).toEqual([]);
  expect(await find("\u0301")).toEqual([]);
  await expect(find(" ")).rejects.toThrow("invalid_input");
});

test("search follows edits and leaves out blocked players", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  await chat.edit(dee, await chat.say(dee, "Tuesday"), "Thursday");
  await val.put(`/me/blocks/${dee.id}`);

  expect((await chat.search(olive, "tuesday")).items).toEqual([]);
  expect((await chat.search(olive, "thursday")).items).toHaveLength(1);
  expect((await chat.search(val, "thursday")).items).toEqual([]);
});

test("search pages back to the start of a long chat", async () => {
  const { chat, dee, val } = await createChat(server);
  const filler = Array.from({ length: 500 }, () => ({ userId: dee.id, text: "Filler" }));
  await chat.say(dee, "Needle one");
  await chat.say(dee, "Needle two");
  await transact(server.context, async (unit) => {
    for (let batch = 0; batch < 21; batch++) await appendMessages(unit, chat.channelId, filler);
  });
  await chat.say(dee, "Needle three");

  expect(await chat.search(val, "needle", "limit=2")).toMatchObject({
    items: [{ text: "Needle three" }, { text: "Needle two", seq: 4 }],
    hasMore: true,
  });
  expect(await chat.search(val, "needle", "before=4")).toMatchObject({
    items: [{ text: "Needle one" }],
    hasMore: false,
  });
  expect(await chat.summary(val)).toMatchObject({ unreadCount: 10_503 });
});
