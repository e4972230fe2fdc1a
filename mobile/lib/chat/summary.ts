import type { ReadState } from "@paddlerack/core/chat/channel";
import type { ChatMessage } from "@paddlerack/core/chat/message";
import { unreadAfter, type ChatSummary, type LastMessage } from "@paddlerack/core/chat/summary";

/** The summary as it now stands, or `stale` when only the server can tell. */
export type NextSummary = ChatSummary | "stale";

interface Viewer {
  userId: string;
  blockedIds: readonly string[];
}

function asLast(message: ChatMessage, summary: ChatSummary, viewer: Viewer): LastMessage {
  const last = { ...message, names: summary.lastMessage?.names ?? {} };
  return viewer.blockedIds.includes(message.userId) ? { ...last, text: "", blocked: true } : last;
}

export function afterMessage(
  summary: ChatSummary,
  message: ChatMessage,
  viewer: Viewer,
): NextSummary {
  const step = message.seq - (summary.lastMessage?.seq ?? 0);
  if (step < 1) return summary;
  if (step > 1) return "stale";
  const unreadCount = unreadAfter(summary.unreadCount, message, viewer);
  return { muted: summary.muted, unreadCount, lastMessage: asLast(message, summary, viewer) };
}

export function afterUpdate(
  summary: ChatSummary,
  message: ChatMessage,
  viewer: Viewer,
): NextSummary {
  const { lastMessage, unreadCount, muted } = summary;
  if (message.seq > (lastMessage?.seq ?? 0) || (message.deleted && unreadCount > 0)) return "stale";
  if (message.seq !== lastMessage?.seq || message.rev <= lastMessage.rev) return summary;
  return { muted, unreadCount, lastMessage: asLast(message, summary, viewer) };
}

export function afterRead({ lastMessage }: ChatSummary, state: ReadState): NextSummary {
  if (state.lastSeq !== (lastMessage?.seq ?? 0)) return "stale";
  return { lastMessage, unreadCount: state.unreadCount, muted: state.muted };
}
