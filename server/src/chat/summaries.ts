import { peopleIn, type ChatMessage } from "@paddlerack/core/chat/message";
import type { ChatSummary, LastMessage } from "@paddlerack/core/chat/summary";
import { loadPlayers } from "../accounts";
import { chunks } from "../platform/database/chunks";
import type { Database } from "../platform/database/tables";
import { blockedIdsOf } from "./blocks";
import { loadMessages } from "./messages";
import { loadReadStates } from "./reading";

/** By group id, in a fixed number of queries however many groups there are. */
export async function summarizeChats(
  db: Database,
  { userId, groupIds }: { userId: string; groupIds: string[] },
): Promise<Map<string, ChatSummary>> {
  const summaries = new Map<string, ChatSummary>();
  for (const ids of chunks(groupIds)) {
    const states = await loadReadStates(db, { userId, groupIds: ids });
    const newest = await loadMessages(
      db
        .selectFrom("messages")
        .where((eb) =>
          eb(
            eb.refTuple("messages.channelId", "messages.seq"),
            "in",
            db
              .selectFrom("channels")
              .select(["id", "lastSeq"])
              .where("groupId", "in", ids)
              .$asTuple("id", "lastSeq"),
          ),
        ),
    );
    const previews = await preview(db, userId, newest);
    for (const { groupId, channelId, unreadCount, muted } of states) {
      summaries.set(groupId, { unreadCount, muted, lastMessage: previews.get(channelId) ?? null });
    }
  }
  return summaries;
}

async function preview(
  db: Database,
  viewerId: string,
  messages: ChatMessage[],
): Promise<Map<string, LastMessage>> {
  const blockedIds = await blockedIdsOf(db, viewerId);
  const players = await loadPlayers(db, viewerId, messages.flatMap(peopleIn));
  return new Map(
    messages.map((message) => {
      const named = peopleIn(message).flatMap((id) => players.get(id) ?? []);
      const names = Object.fromEntries(named.map((each) => [each.userId, each.displayName]));
      const withheld = blockedIds.includes(message.userId) && { text: "", blocked: true as const };
      return [message.channelId, { ...message, names, ...withheld }];
    }),
  );
}
