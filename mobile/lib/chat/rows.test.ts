import type { ChatMessage } from "@paddlerack/core/chat/message";
import { buildRows } from "./rows";

function chat(...turns: [userId: string, minute: number][]): ChatMessage[] {
  return turns.map(([userId, minute], index) => {
    const seq = index + 1;
    const at = new Date(minute * 60_000).toISOString();
    return {
      channelId: "c",
      id: `m${seq}`,
      clientId: `k${seq}`,
      seq,
      rev: seq,
      text: "hi",
      userId,
      at,
    };
  });
}
const view = { outgoing: [], hasOlder: false, firstUnreadSeq: null };
const nobody = new Set<string>();

it("breaks runs at a new author, a pause of over five minutes and the unread line", () => {
  const messages = chat(["a", 0], ["a", 5], ["b", 5], ["b", 11], ["b", 11]);
  const rows = buildRows({ ...view, messages, firstUnreadSeq: 5 }, "me", nobody);
  expect(rows.map((row) => [row.time !== null, row.startsRun, row.endsRun])).toEqual([
    [true, true, false],
    [false, false, true],
    [false, true, true],
    [true, true, true],
    [false, true, true],
  ]);
});

it("changes no row on show when an older page comes", () => {
  const messages = chat(["a", 0], ["a", 1], ["a", 2], ["a", 3]);
  const before = buildRows({ ...view, messages: messages.slice(2), hasOlder: true }, "me", nobody);
  expect(buildRows({ ...view, messages }, "me", nobody).slice(-before.length)).toEqual(before);
});

it("folds a blocked player's stretch into one line, which is never the news", () => {
  const messages = chat(["x", 0], ["x", 1], ["a", 2]);
  expect(buildRows({ ...view, messages, firstUnreadSeq: 1 }, "me", new Set(["x"]))).toMatchObject([
    { kind: "blocked", firstUnread: false },
    { kind: "message", firstUnread: true },
  ]);
});
