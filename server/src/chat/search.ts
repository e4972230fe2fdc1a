import { setImmediate as nextTurn } from "node:timers/promises";
import type { SearchPage } from "@paddlerack/core/chat/channel";
import { MAX_PAGE_SIZE, type SearchQuery } from "@paddlerack/core/chat/inputs";
import type { ChatMessage } from "@paddlerack/core/chat/message";
import { sql } from "kysely";
import type { Database } from "../platform/database/tables";
import type { Seat } from "./access";
import { blockedBy } from "./blocks";
import { namePeople } from "./history";
import { loadMessages, messagesOf, searchable } from "./messages";

// Scanned newest first in stretches, since one long scan on SQLite would hold up everyone else.
const STRETCH = 10_000;

/** Finds the messages that hold every word typed, in any order, also inside longer words. */
export async function searchMessages(
  db: Database,
  { channelId, userId, lastSeq }: Seat,
  query: SearchQuery,
): Promise<SearchPage> {
  const words = searchable(query.q).split(" ").filter(Boolean);
  if (words.length === 0) return { items: [], hasMore: false, people: [] };
  let matching = messagesOf(db, channelId);
  for (const word of words) {
    const pattern = `%${word.replace(/[!%_]/g, "!$&")}%`;
    matching = matching.where("messages.searchText", "like", sql<string>`${pattern} escape '!'`);
  }
  matching = matching.where("messages.userId", "not in", blockedBy(db, userId));

  const limit = Math.min(query.limit, MAX_PAGE_SIZE);
  const found: ChatMessage[] = [];
  const newest = Math.min(lastSeq, (query.before ?? Infinity) - 1);
  for (let top = newest; top > 0 && found.length <= limit; top -= STRETCH) {
    const stretch = matching
      .where("messages.seq", "<=", top)
      .where("messages.seq", ">", top - STRETCH)
      .orderBy("messages.seq", "desc")
      .limit(limit + 1 - found.length);
    found.push(...(await loadMessages(stretch)));
    await nextTurn();
  }
  const items = found.slice(0, limit);
  return { items, hasMore: found.length > limit, people: await namePeople(db, userId, items) };
}
