import type { Channel, MessagePage } from "@paddlerack/core/chat/channel";
import type { Draft, PageQuery } from "@paddlerack/core/chat/inputs";
import { withReaction, type ChatMessage } from "@paddlerack/core/chat/message";
import type { Change } from "@/lib/chat/ports";

/** One channel as docs/api/chat.md describes it, with no network and no permissions. */
export class ModelChannel {
  messages: ChatMessage[] = [];
  rev = 0;
  readSeqs = new Map<string, number>();
  /** Below the real one, so that short tests page too. */
  largestPage = 500;
  broadcast: (message: ChatMessage) => void = () => undefined;

  post(userId: string, { clientId, text }: Pick<Draft, "clientId" | "text">): ChatMessage {
    const first = this.messages.find((each) => each.clientId === clientId);
    if (first) return first;
    const seq = this.messages.length + 1;
    const at = new Date(Date.UTC(2027, 0, 1) + seq * 1000).toISOString();
    this.read(userId, seq);
    return this.store({ channelId: "c1", id: `m${seq}`, userId, text, at, seq, rev: 0, clientId });
  }

  /** Adds messages from someone else, each reading "m" and its `seq`. */
  fill(count: number, userId = "other") {
    for (let left = count; left > 0; left--) {
      const seq = this.messages.length + 1;
      this.post(userId, { clientId: `fill-${seq}`, text: `m${seq}` });
    }
  }

  change(userId: string, seq: number, change: Change): ChatMessage {
    const message = this.messages[seq - 1]!;
    if (message.deleted) return message;
    switch (change.kind) {
      case "edit":
        return this.store({ ...message, text: change.text, edited: true });
      case "pin":
        return this.store({ ...message, pinned: change.pinned || undefined });
      case "react":
        return this.store({
          ...message,
          reactions: withReaction(message.reactions ?? [], userId, change),
        });
      case "delete":
        return this.store({
          ...message,
          text: "",
          deleted: true,
          pinned: undefined,
          reactions: undefined,
        });
    }
  }

  read(userId: string, seq: number) {
    this.readSeqs.set(userId, Math.max(seq, this.readSeqs.get(userId) ?? 0));
  }

  describe(userId: string): Channel {
    const readSeq = this.readSeqs.get(userId) ?? 0;
    const lastSeq = this.messages.length;
    const pins = this.messages.filter(({ pinned }) => pinned).reverse();
    return {
      channelId: "c1",
      groupId: "g1",
      rev: this.rev,
      readSeq,
      lastSeq,
      unreadCount: lastSeq - readSeq,
      muted: false,
      moderates: false,
      pins,
      people: [],
    };
  }

  page({ before, after, around, since, limit: asked }: PageQuery): MessagePage {
    const limit = Math.min(asked, this.largestPage);
    const lastSeq = this.messages.length;
    const rest = { rev: this.rev, lastSeq, people: [] };
    if (since !== undefined) {
      const changed = this.messages.filter(({ rev }) => rev > since).sort((a, b) => a.rev - b.rev);
      const items = changed.slice(0, limit);
      const hasMore = changed.length > limit;
      return { ...rest, items, hasMore, rev: hasMore ? items.at(-1)!.rev : this.rev };
    }
    if (after !== undefined)
      return {
        ...rest,
        items: this.messages.slice(after, after + limit),
        hasMore: after + limit < lastSeq,
      };
    const end = Math.min(
      lastSeq,
      around === undefined ? (before ?? Infinity) - 1 : around + Math.floor(limit / 2),
    );
    return {
      ...rest,
      items: this.messages.slice(Math.max(0, end - limit), end),
      hasMore: end > limit,
    };
  }

  private store(changed: ChatMessage): ChatMessage {
    const message = { ...changed, rev: ++this.rev };
    this.messages[message.seq - 1] = message;
    this.broadcast(message);
    return message;
  }
}
