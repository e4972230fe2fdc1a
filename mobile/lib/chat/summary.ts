import type { ReadState } from "@paddlerack/core/chat/channel";
import { peopleIn, type ChatMessage } from "@paddlerack/core/chat/message";
import { unreadAfter, type ChatSummary, type LastMessage } from "@paddlerack/core/chat/summary";
import type { Directory } from "./ports";

/** The summary as it now stands, or `stale` when only the server can tell. */
export type NextSummary = ChatSummary | "stale";

interface Viewer {
  userId: string;
  blockedIds: readonly string[];
  directory: Directory;
}

function namesIn(
  message: ChatMessage,
  known: LastMessage["names"],
  directory: Directory,
): LastMessage["names"] {
  return Object.fromEntries(
    peopleIn(message).flatMap((id) => {
      const name = known[id] ?? directory[id]?.displayName;
      return name === undefined ? [] : [[id, name]];
    }),
  );
}

/** A live message holds only ids. This fills in the names that have been looked up since. */
export function withNames(summary: ChatSummary, directory: Directory): ChatSummary {
  const { lastMessage, unreadCount, muted } = summary;
  if (
    !lastMessage ||
    peopleIn(lastMessage).every((id) => id in lastMessage.names || !directory[id])
  )
    return summary;
  return {
    unreadCount,
    muted,
    lastMessage: { ...lastMessage, names: namesIn(lastMessage, lastMessage.names, directory) },
  };
}

function asLast(message: ChatMessage, summary: ChatSummary, viewer: Viewer): LastMessage {
  const last = {
    ...message,
    names: namesIn(message, summary.lastMessage?.names ?? {}, viewer.directory),
  };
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
