import type { MessagePage } from "@paddlerack/core/chat/channel";
import { mentionOf } from "@paddlerack/core/chat/mentions";
import type { ChatMessage } from "@paddlerack/core/chat/message";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createChat } from "../testing/chatClub";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);
const outline = ({ items, hasMore }: MessagePage) => [items.map(({ seq }) => seq), hasMore];

async function chatOf(length: number) {
  const club = await createChat(server);
  const socket = await club.dee.connect();
  await Promise.all(range(3, length).map((seq) => club.chat.send(socket, `Number ${seq}`)));
  return club;
}

test("history pages both ways and around an old message", async () => {
  const { chat, val } = await chatOf(60);
  const page = async (query: string) => outline(await chat.page(val, query));

  expect(await page("")).toEqual([range(11, 60), true]);
  expect(await page("before=11")).toEqual([range(1, 10), false]);
  expect(await page("before=11&limit=10")).toEqual([range(1, 10), false]);
  expect(await page("before=1")).toEqual([[], false]);
  expect(await page("before=0")).toEqual([[], false]);
  expect(await page("before=999&limit=2")).toEqual([[59, 60], true]);
  expect(await page("after=0&limit=3")).toEqual([[1, 2, 3], true]);
  expect(await page("after=57&limit=3")).toEqual([[58, 59, 60], false]);
  expect(await page("after=2147483647")).toEqual([[], false]);
  expect(await page("around=30&limit=5")).toEqual([range(28, 32), true]);
  expect(await page("around=30&limit=1")).toEqual([[30], true]);
  expect(await page("around=1&limit=5")).toEqual([range(1, 5), false]);
  expect(await page("around=60&limit=5")).toEqual([range(56, 60), true]);
  expect(await page("limit=100000")).toEqual([range(1, 60), false]);
});

test("a wrong position or limit is refused", async () => {
  const { chat, val } = await createChat(server);
  for (const query of [
    "before=x",
    "since=-1",
    "since=1.5",
    "limit=0",
    "before=1e20",
    "before=2&since=1",
  ]) {
    await expect(chat.page(val, query)).rejects.toThrow("invalid_input");
  }
});

test("a client that has 1, misses 2 and receives 3 sees the gap and fills it", async () => {
  const { chat, dee, val } = await createChat(server);
  const one = await chat.say(dee, "One");
  const two = await chat.say(dee, "Two");
  const socket = await chat.listen(val);
  const three = await chat.say(dee, "Three");
  await socket.flush();

  expect(socket.received("chat.message")).toMatchObject([{ rev: one.rev + 2 }]);
  expect((await chat.page(val, `since=${one.rev}`)).items).toEqual([two, three]);
});

test("a client at 32 reaches all 200 that it missed", async () => {
  const { chat, val } = await chatOf(232);
  const missed: number[] = [];

  for (let page = { rev: 32, hasMore: true }; page.hasMore;) {
    const next = await chat.page(val, `since=${page.rev}`);
    missed.push(...next.items.map((message) => message.seq));
    page = next;
  }

  expect(missed).toEqual(range(33, 232));
});

test("the live events, and catching up while things change, each equal a fresh fetch", async () => {
  const step = fc.record({
    action: fc.constantFrom("say", "reply", "edit", "remove", "react", "pin", "fetch", "fetch"),
    pick: fc.nat(),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 30, maxLength: 40 }),
    async (steps) => {
      const { chat, olive, val } = await createChat(server);
      const live = (await chat.page(val)).items;
      const socket = await chat.listen(val);
      socket.raw.onAny((event: string, ...messages: ChatMessage[]) => {
        if (event === "chat.message" || event === "chat.updated") live.push(...messages);
      });
      const fetched: ChatMessage[] = [];
      let rev = 0;
      const fetchMore = async () => {
        const page = await chat.page(val, `since=${rev}&limit=2`);
        fetched.push(...page.items);
        rev = page.rev;
        return page.hasMore;
      };

      const standing: ChatMessage[] = [];
      for (const { action, pick } of steps) {
        const target = standing[pick % standing.length];
        if (action === "fetch") await fetchMore();
        else if (action === "say" || !target) standing.push(await chat.say(olive, `${pick}`));
        else if (action === "reply")
          standing.push(await chat.say(olive, "Re", { replyToSeq: target.seq }));
        else if (action === "edit") await chat.edit(olive, target, `${pick}`);
        else if (action === "react") await chat.react(val, target, "👍", pick % 3 > 0);
        else if (action === "pin") await chat.pin(olive, target, pick % 3 > 0);
        else {
          await chat.remove(olive, target);
          standing.splice(standing.indexOf(target), 1);
        }
      }
      while (await fetchMore());
      await socket.flush();

      const fresh = await chat.page(val, "limit=500");
      const latest = (copies: ChatMessage[]) => new Map(copies.map((copy) => [copy.seq, copy]));
      expect(live.map((message) => message.rev)).toEqual(range(1, fresh.rev));
      expect(latest(live)).toEqual(latest(fresh.items));
      expect(latest(fetched)).toEqual(latest(fresh.items));
      expect(rev).toBe(fresh.rev);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 5 });
});

test("a page names past members, and a deleted account only as deleted", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  await chat.say(dee, "Moving away");
  await chat.say(val, "Me too");
  await chat.say(olive, `Bye ${mentionOf(val.id)}`);
  await dee.delete(`/groups/${chat.group.id}/members/${dee.id}`);
  await val.delete("/me");

  const page = await chat.page(olive);

  const names = page.people.map((player) => player.displayName).toSorted();
  expect(names).toEqual(["Dee Dinker", "Deleted player", "Olive Organizer"]);
  expect(JSON.stringify([page, await chat.summary(olive)])).not.toContain("Val");
  expect(await olive.get(`${chat.path}/people?ids=${dee.id},nobody`)).toMatchObject({
    items: [{ userId: dee.id, displayName: "Dee Dinker" }],
  });
});
