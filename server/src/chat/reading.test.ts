import { mentionOf } from "@paddlerack/core/chat/mentions";
import { unreadAfter } from "@paddlerack/core/chat/summary";
import { expect, test } from "vitest";
import { createChat } from "../testing/chatClub";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

test("the groups list counts what others wrote and shows the last message", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  expect(await chat.summary(olive)).toMatchObject({
    unreadCount: 0,
    lastMessage: { kind: "joined" },
  });

  await chat.say(dee, "Anyone?");
  const last = await chat.say(dee, `${mentionOf(val.id)}?`);

  const lastMessage = { ...last, names: { [dee.id]: dee.name, [val.id]: val.name } };
  expect(await chat.summary(olive)).toMatchObject({ unreadCount: 2, muted: false, lastMessage });
  expect(await chat.summary(dee)).toMatchObject({ unreadCount: 0 });
});

test("the marker reaches my other devices only, and moves neither back nor past the end", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  const first = await chat.say(dee, "One");
  const second = await chat.say(dee, "Two");
  const [tablet, other] = [await val.connect(), await chat.listen(olive)];

  const state = await chat.read(val, first);
  await Promise.all([tablet.flush(), other.flush()]);

  expect(state).toEqual({
    channelId: chat.channelId,
    readSeq: 3,
    lastSeq: 4,
    unreadCount: 1,
    muted: false,
  });
  expect(tablet.received("chat.read")).toEqual([state]);
  expect(other.received("chat.read")).toEqual([]);
  expect(await chat.read(val, { seq: 1 })).toEqual(state);
  expect(await chat.read(val, { seq: 500 })).toMatchObject({ readSeq: second.seq, unreadCount: 0 });
  await chat.say(dee, "Three");
  expect(await chat.open(val)).toMatchObject({ readSeq: 4, unreadCount: 1 });
});

test("a new member sees the history with nothing unread", async () => {
  const { chat, olive, dee } = await createChat(server);
  await chat.say(dee, "Before your time");
  const kit = await server.player("Kit Kitchen");
  const { inviteCode } = await olive.get<{ inviteCode: string }>(`/groups/${chat.group.id}`);

  await kit.post("/groups/join", { code: inviteCode });

  expect((await chat.page(kit, "after=2")).items).toMatchObject([
    { text: "Before your time" },
    { kind: "joined", userId: kit.id, text: "" },
  ]);
  expect(await chat.summary(kit)).toMatchObject({ unreadCount: 0 });
  expect(await chat.summary(olive)).toMatchObject({ unreadCount: 1 });
});

test("a count kept from live messages agrees with the server's", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  await val.put(`/me/blocks/${dee.id}`);
  const viewer = { userId: val.id, blockedIds: [dee.id] };

  const counts = [0];
  for (const author of [olive, dee, olive, val, dee, olive]) {
    counts.push(unreadAfter(counts.at(-1) ?? 0, await chat.say(author, "Hi"), viewer));
    expect(await chat.open(val)).toMatchObject({ unreadCount: counts.at(-1) });
  }
  expect(counts).toEqual([0, 1, 1, 2, 0, 0, 1]);
});

test("blocking hides a player from my preview and count until I undo it", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  await chat.say(dee, "Rude");
  const tablet = await val.connect();

  await val.put(`/me/blocks/${dee.id}`);
  expect(await val.put(`/me/blocks/${dee.id}`)).toMatchObject({ items: [{ userId: dee.id }] });
  expect(await chat.summary(val)).toMatchObject({
    unreadCount: 0,
    lastMessage: { text: "", blocked: true },
  });
  expect(await chat.summary(olive)).toMatchObject({
    unreadCount: 1,
    lastMessage: { text: "Rude" },
  });
  expect(await dee.get("/me/blocks")).toEqual({ items: [] });

  await val.delete(`/me/blocks/${dee.id}`);
  await tablet.flush();
  expect(tablet.received("chat.blocks").map(({ userIds }) => userIds)).toEqual([
    [dee.id],
    [dee.id],
    [],
  ]);
  expect(await chat.summary(val)).toMatchObject({ unreadCount: 1 });
  await expect(val.put(`/me/blocks/${val.id}`)).rejects.toThrow("invalid_input");
  await expect(val.put("/me/blocks/nobody")).rejects.toThrow("not_found");
});
