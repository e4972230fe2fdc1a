import { isSystemLine, type ChatMessage } from "@paddlerack/core/chat/message";
import { MINUTE } from "@paddlerack/core/durations";
import type { ConversationView } from "./Conversation";
import type { Outgoing } from "./ports";

/** Separators belong to the row below them, so that a row's key and height survive paging. */
interface RowBase {
  /** The same before and after the server stores a message. */
  key: string;
  /** When to say that it was, after a pause in the conversation. */
  time: string | null;
  firstUnread: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

type RowContent =
  | { kind: "message" | "system" | "blocked"; item: ChatMessage }
  | { kind: "outgoing"; item: Outgoing };

export type Row = RowBase & RowContent;

const PAUSE_MS = 5 * MINUTE;

type Source = Pick<ConversationView, "messages" | "outgoing" | "hasOlder" | "firstUnreadSeq">;

export function seqOf(row: Row | undefined): number | undefined {
  return row?.kind === "outgoing" ? undefined : row?.item.seq;
}

export function buildRows(view: Source, myId: string, blockedIds: ReadonlySet<string>): Row[] {
  const rows: Row[] = [];
  let before: { at: number; speaker: string | null; kind: Row["kind"] } | undefined;
  let unreadFrom = view.firstUnreadSeq ?? Infinity;

  function add(content: RowContent, userId: string, firstUnread: boolean): void {
    const { kind, item } = content;
    // A stretch of hidden messages is one line.
    if (kind === "blocked" && before?.kind === "blocked") return;
    const at = Date.parse(item.at);
    const paused = !before || at - before.at > PAUSE_MS;
    const speaker = kind === "system" || kind === "blocked" ? null : userId;
    const startsRun = paused || firstUnread || speaker === null || speaker !== before?.speaker;
    const previous = rows.at(-1);
    if (previous) previous.endsRun = startsRun;
    const key = `${userId}:${item.clientId}`;
    rows.push({
      ...content,
      key,
      time: paused ? item.at : null,
      firstUnread,
      startsRun,
      endsRun: true,
    });
    before = { at, speaker, kind };
  }

  for (const item of view.messages) {
    const kind = isSystemLine(item)
      ? "system"
      : blockedIds.has(item.userId)
        ? "blocked"
        : "message";
    const firstUnread = kind === "message" && item.seq >= unreadFrom;
    if (firstUnread) unreadFrom = Infinity;
    add({ kind, item }, item.userId, firstUnread);
  }
  // How the oldest row looks depends on the message before it, so it waits for the next page.
  if (view.hasOlder && rows.length > 1) rows.shift();

  const stored = new Set(rows.map(({ key }) => key));
  for (const item of view.outgoing) {
    if (!stored.has(`${myId}:${item.clientId}`)) add({ kind: "outgoing", item }, myId, false);
  }
  return rows;
}
