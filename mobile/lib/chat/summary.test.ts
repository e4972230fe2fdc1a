import { EMPTY_CHAT_SUMMARY, type ChatSummary } from "@paddlerack/core/chat/summary";
import { ModelChannel } from "@/testing/chatChannel";
import { afterMessage, afterRead, afterUpdate, withNames } from "./summary";

const viewer = { userId: "me", blockedIds: [], directory: {} };
const channel = new ModelChannel();
channel.fill(3);
const [first, , third] = channel.messages;
const summary = afterMessage(EMPTY_CHAT_SUMMARY, first!, viewer) as ChatSummary;

it("counts a message once, and asks the server after a gap", () => {
  expect(summary.unreadCount).toBe(1);
  expect(afterMessage(summary, first!, viewer)).toBe(summary);
  expect(afterMessage(summary, third!, viewer)).toBe("stale");
});

it("withholds a blocked player's text", () => {
  expect(
    afterMessage(EMPTY_CHAT_SUMMARY, first!, { ...viewer, blockedIds: ["other"] }),
  ).toMatchObject({ unreadCount: 0, lastMessage: { text: "", blocked: true } });
});

it("takes a count from another device only if it covers the same messages", () => {
  const state = { channelId: "c1", readSeq: 1, lastSeq: 1, unreadCount: 0, muted: false };
  expect(afterRead(summary, state)).toMatchObject({ unreadCount: 0 });
  expect(afterRead(summary, { ...state, lastSeq: 2 })).toBe("stale");
});

it("follows an edit, and asks the server when an unread message may be gone", () => {
  expect(afterUpdate(summary, { ...first!, rev: 9, text: "new" }, viewer)).toMatchObject({
    lastMessage: { text: "new" },
  });
  expect(afterUpdate(summary, { ...first!, rev: 9, deleted: true }, viewer)).toBe("stale");
});

it("names the author once they have been looked up", () => {
  const directory = { other: { displayName: "Ana", photoUrl: null } };
  expect(withNames(summary, directory).lastMessage?.names).toEqual({ other: "Ana" });
});
