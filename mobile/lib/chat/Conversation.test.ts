import { ModelChannel } from "@/testing/chatChannel";
import { Device, links } from "@/testing/chatDevice";
import { SAVED_MESSAGES } from "./Conversation";

const settle = () => jest.advanceTimersByTimeAsync(1_000);
const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => `m${first + index}`);

/** A phone that has the chat open and has read its `count` messages. It hears no events. */
async function reader(count: number) {
  const channel = new ModelChannel();
  channel.fill(count);
  channel.read("me", count);
  const phone = new Device(channel);
  await phone.open();
  await settle();
  return { channel, phone };
}

async function pageThrough(phone: Device, direction: "older" | "newer") {
  while (direction === "older" ? phone.view.hasOlder : phone.view.hasNewer)
    await phone.conversation.viewport.load(direction);
}

describe("delivery", () => {
  it("fetches the message missed between two that arrived, and shows no hole meanwhile", async () => {
    const { channel, phone } = await reader(1);
    channel.fill(2);
    phone.conversation.receive(channel.messages[2]!);
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.texts).toEqual(["m1"]);
    await settle();
    expect(phone.texts).toEqual(["m1", "m2", "m3"]);
  });

  it("catches up from 32 to 232 over several pages, with edits, deletions and reactions", async () => {
    const { channel, phone } = await reader(32);
    channel.largestPage = 50;
    channel.fill(200);
    channel.change("other", 3, { kind: "edit", text: "mended" });
    channel.change("other", 4, { kind: "delete" });
    channel.change("other", 33, { kind: "react", emoji: "👍", on: true });
    phone.conversation.rejoined();
    await settle();
    expect(phone.view.messages).toEqual(channel.messages);
  });

  it("stores one message when the acknowledgement is lost and the send is retried", async () => {
    const { channel, phone } = await reader(0);
    phone.link = links.losesAnswers;
    const clientId = phone.send("hello");
    await settle();
    expect(phone.view.outgoing).toMatchObject([{ failure: { code: "offline" } }]);

    phone.link = links.perfect;
    phone.conversation.outbox.retry(clientId);
    await settle();
    expect(channel.messages).toHaveLength(1);
    expect(phone.view).toMatchObject({ messages: [{ text: "hello" }], outgoing: [] });
  });

  it("clears the failure by itself when catching up shows that the message did arrive", async () => {
    const { phone } = await reader(0);
    phone.link = links.losesAnswers;
    phone.send("hello");
    await settle();
    phone.link = links.perfect;
    phone.conversation.rejoined();
    await settle();
    expect(phone.view).toMatchObject({ messages: [{ text: "hello" }], outgoing: [] });
  });

  it("shows the server's order on a phone whose clock is ten minutes slow", async () => {
    const { channel, phone } = await reader(1);
    jest.setSystemTime(Date.parse(channel.messages[0]!.at) - 600_000);
    channel.fill(1);
    phone.send("mine");
    await settle();
    expect(phone.texts).toEqual(["m1", "m2", "mine"]);
  });

  it("keeps a message that was being sent across a restart, and waits to be asked to retry", async () => {
    const { channel, phone } = await reader(1);
    phone.link = () => new Promise(() => undefined);
    const clientId = phone.send("running late");
    phone.link = links.perfect;
    phone.restart();
    await phone.open();
    await settle();
    expect(phone.view.outgoing).toMatchObject([
      { text: "running late", failure: expect.anything() },
    ]);
    expect(channel.messages).toHaveLength(1);

    phone.conversation.outbox.retry(clientId);
    await settle();
    expect(phone.texts).toEqual(["m1", "running late"]);
    expect(phone.disk.outbox).toEqual([]);
  });

  it("shows a change at once and takes it back if it fails", async () => {
    const { phone } = await reader(1);
    phone.link = () => new Promise((resolve) => setTimeout(() => resolve(links.down()), 500));
    const failure = phone.conversation.change(1, { kind: "edit", text: "better" });
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.texts).toEqual(["better"]);
    await settle();
    expect(await failure).toMatchObject({ code: "offline" });
    expect(phone.texts).toEqual(["m1"]);
  });
});

describe("history", () => {
  it("jumps to an old message, holds there as news comes, and pages on to the end", async () => {
    const { channel, phone } = await reader(400);
    await phone.conversation.viewport.jumpTo(10);
    const { landing } = phone.view;
    channel.fill(1);
    phone.conversation.receive(channel.messages[400]!);
    await settle();
    expect(phone.view.landing).toBe(landing);
    expect(phone.view).toMatchObject({ hasNewer: true, landing: { seq: 10 } });
    await pageThrough(phone, "newer");
    expect(phone.texts).toEqual(range(1, 401));
  });

  it("doesn't bring back deleted text from a page that was already on its way", async () => {
    const { channel, phone } = await reader(100);
    phone.link = (serve) => {
      const data = serve();
      return new Promise((resolve) => setTimeout(() => resolve({ data }), 500));
    };
    void phone.conversation.viewport.load("older");
    phone.conversation.receive(channel.change("other", 5, { kind: "delete" }));
    await settle();
    expect(phone.view.messages[4]).toMatchObject({ seq: 5, text: "", deleted: true });
  });

  it("opens at the first unread message, however far back, and reports only what was seen", async () => {
    const { channel, phone } = await reader(10);
    phone.leave();
    channel.fill(1500);
    await phone.open();
    await settle();
    expect(phone.view).toMatchObject({ firstUnreadSeq: 11, landing: { seq: 11 }, hasNewer: true });
    expect(channel.readSeqs.get("me")).toBe(10);

    phone.conversation.seen(20);
    await pageThrough(phone, "newer");
    await pageThrough(phone, "older");
    expect(channel.readSeqs.get("me")).toBe(20);
    expect(phone.texts).toEqual(range(1, 1510));
  });

  it("leaves a reader in history where they are when the connection comes back", async () => {
    const { channel, phone } = await reader(50);
    phone.link = links.down;
    await phone.open();
    await settle();
    const { landing } = phone.view;
    phone.conversation.scrolledBack = true;
    channel.fill(1500);
    phone.link = links.perfect;
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.view.landing).toBe(landing);
    expect(phone.view.firstUnreadSeq).toBe(51);
    expect(phone.texts).toEqual(range(1, 1550));
  });
});

describe("the device's copy", () => {
  it("opens offline with the newest messages and the pins, however much was read", async () => {
    const { channel, phone } = await reader(500);
    phone.conversation.receive(channel.change("other", 2, { kind: "pin", pinned: true }));
    await pageThrough(phone, "older");
    await settle();
    phone.link = links.down;
    phone.restart();
    expect(phone.texts).toEqual(range(501 - SAVED_MESSAGES, 500));
    expect(phone.view.pins).toMatchObject([{ seq: 2 }]);
  });

  it("drops a copy of another version, but not the outbox", async () => {
    const { phone } = await reader(3);
    phone.link = links.down;
    phone.send("still here");
    await settle();
    phone.disk.copy!.version += 1;
    phone.restart();
    expect(phone.view).toMatchObject({
      phase: "loading",
      messages: [],
      outgoing: [{ text: "still here" }],
    });
  });

  it("starts over when the server was restored from a backup", async () => {
    const { channel, phone } = await reader(5);
    Object.assign(channel, new ModelChannel());
    channel.post("other", { clientId: "new", text: "after the restore" });
    phone.conversation.rejoined();
    await settle();
    expect(phone.texts).toEqual(["after the restore"]);
    phone.conversation.seen(1);
    expect(channel.readSeqs.get("me")).toBe(1);
  });

  it("is erased on removal, and a late answer doesn't write it again", async () => {
    const { phone } = await reader(3);
    phone.link = (serve) =>
      new Promise((resolve) => setTimeout(() => resolve({ data: serve() }), 500));
    phone.send("too late");
    phone.link = async () => ({ error: { code: "not_found", message: "" } });
    phone.conversation.rejoined();
    await settle();
    expect(phone.view).toMatchObject({ phase: "closed", messages: [], outgoing: [] });
    expect(phone.disk).toEqual({});
  });
});
