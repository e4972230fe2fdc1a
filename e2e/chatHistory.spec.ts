import type { Route } from "@playwright/test";
import { createChat } from "../server/src/testing/chatClub";
import { expect, test } from "./kit";
import { bubble, button, fillChat } from "./kit/chat";

test("opens at the news, holds the reader's place and reaches any old message", async ({
  server,
  openPhone,
}) => {
  const { chat, olive, dee, val } = await createChat(server);
  const old = await chat.say(olive, "The Café has the key");
  await fillChat(server, chat.channelId, [olive, dee], 400);
  await chat.read(val, { seq: old.seq + 200 });
  const phone = await openPhone(val, `/groups/${chat.group.id}`);

  await expect(phone.getByRole("heading", { name: "New messages" })).toBeInViewport();
  await expect(bubble(phone, "Note 201")).toBeInViewport();
  const jump = phone.getByRole("button", { name: /^Jump to latest/ });
  await expect(jump).toHaveAccessibleName(/, 1\d\d unread/);
  const [place, count] = [
    await bubble(phone, "Note 201").boundingBox(),
    await jump.getAttribute("aria-label"),
  ];
  await chat.say(dee, "Still true?", { replyToSeq: old.seq });
  await expect(jump).not.toHaveAccessibleName(count!);
  expect(await bubble(phone, "Note 201").boundingBox()).toEqual(place);

  await phone.getByRole("button", { name: "Dee Dinker's profile" }).last().dispatchEvent("click");
  await expect(phone).toHaveURL(/players/);
  await phone.goBack();
  await expect(bubble(phone, "Note 203")).toBeInViewport();

  await jump.click();
  await expect(bubble(phone, "Still true?")).toBeInViewport();
  await expect.poll(async () => (await chat.summary(val))?.unreadCount).toBe(0);
  await chat.say(olive, "Following along");
  await expect(bubble(phone, "Following along")).toBeInViewport({ ratio: 1 });

  await phone.getByRole("button", { name: /^Go to the quoted message/ }).click();
  await expect(bubble(phone, "Note 1")).toBeInViewport();
  await jump.click();
  await button(phone, "Chat options").click();
  await button(phone, "Search messages").click();
  await phone.getByRole("textbox", { name: "Search messages" }).fill("CAFE");
  await phone.getByRole("dialog").getByText("The Café has the key").click();
  await expect(bubble(phone, "The Café has the key")).toBeInViewport();

  await jump.click();
  await expect(bubble(phone, "Following along")).toBeInViewport();
  await fillChat(server, chat.channelId, [olive, dee], 600);
  await expect(bubble(phone, "Note 600")).toBeInViewport();
});

test("scrolling back through 5,000 messages mounts few rows and never jumps", async ({
  server,
  openPhone,
}) => {
  const { chat, olive, dee, val } = await createChat(server);
  await fillChat(server, chat.channelId, [olive, dee, val], 5000);
  await chat.read(val, { seq: 5002 });
  const phone = await openPhone(val, `/groups/${chat.group.id}`);
  await expect(bubble(phone, "Note 5000")).toBeInViewport();

  // Each page is held back until the reader has stopped at the top, where a jump would show most.
  const held: Route[] = [];
  await phone.route(/messages\?before=/, (route) => void held.push(route));
  const list = phone.getByTestId("chat-list");
  const survey = () =>
    list.evaluate(async (scroller) => {
      for (let frames = 0; frames < 2; frames++) await new Promise(requestAnimationFrame);
      const rows = [...scroller.querySelectorAll<HTMLElement>("[data-testid=chat-row]")];
      const tops = rows.map(
        (row) =>
          [/Note \d+/.exec(row.innerText)?.[0], Math.round(row.getBoundingClientRect().y)] as const,
      );
      return {
        mounted: rows.length,
        offset: scroller.scrollTop,
        tops: tops.filter(([, y]) => y > 200 && y < 600).sort((a, b) => a[1] - b[1]),
      };
    });

  // A real scroll is many small steps. One leap while the list first settles passes for a reflow.
  await expect(async () => {
    await list.evaluate((scroller) => (scroller.scrollTop -= 100));
    await expect(button(phone, "Jump to latest")).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [20], timeout: 15_000 });

  let pages = 0;
  let mostMounted = 0;
  while (!(await phone.getByText("The start of Dawn Dinkers").count())) {
    await expect(async () => {
      await list.evaluate((scroller) => (scroller.scrollTop = 0));
      const { offset, tops } = await survey();
      expect(offset).toBe(0);
      expect(tops.length).toBeGreaterThan(3);
      expect(held).toHaveLength(1);
    }).toPass({ intervals: [20], timeout: 15_000 });
    const before = await survey();
    const request = held.pop()!;
    // Larger pages keep the journey short. FlashList lays out only some 250 rows in one pass.
    const limit = ++pages > 10 ? "limit=200" : "$&";
    await request.continue({
      url: request
        .request()
        .url()
        .replace(/limit=\d+/, limit),
    });
    await expect.poll(async () => (await survey()).offset, { intervals: [20] }).toBeGreaterThan(0);
    let after = await survey();
    // Rows are drawn again a moment after the page lands.
    await expect
      .poll(async () => (after = await survey()).tops.map(([note]) => note), { intervals: [20] })
      .toEqual(expect.arrayContaining(before.tops.slice(1, -1).map(([note]) => note)));
    expect(before.tops.length).toBeGreaterThan(3);
    // A browser scrolls by whole pixels, and rows sit at fractions of one.
    const now = new Map(after.tops);
    const shifts = before.tops.slice(1, -1).map(([note, y]) => Math.abs(y - now.get(note)!));
    expect(Math.max(...shifts)).toBeLessThanOrEqual(1);
    mostMounted = Math.max(mostMounted, before.mounted, after.mounted);
  }
  expect(mostMounted).toBeLessThan(80);
  await list.evaluate((scroller) => (scroller.scrollTop = 0));
  await expect(bubble(phone, "Note 1")).toBeInViewport();
});
