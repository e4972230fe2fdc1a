import { withReaction, type ChatMessage } from "@paddlerack/core/chat/message";
import type { Change, ChatTransport, Outcome } from "./ports";

function withChange(message: ChatMessage, change: Change, userId: string): ChatMessage {
  if (message.deleted) return message;
  switch (change.kind) {
    case "edit":
      return { ...message, text: change.text, edited: true };
    case "pin":
      return { ...message, pinned: change.pinned || undefined };
    case "react":
      return { ...message, reactions: withReaction(message.reactions ?? [], userId, change) };
    case "delete": {
      const { channelId, id, at, seq, rev, clientId } = message;
      return {
        channelId,
        id,
        userId: message.userId,
        at,
        seq,
        rev,
        clientId,
        text: "",
        deleted: true,
      };
    }
  }
}

/** My edits, deletions, pins and reactions: drawn over the stored messages until answered. */
export class PendingChanges {
  private pending: { seq: number; change: Change }[] = [];
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly transport: ChatTransport,
    private readonly userId: string,
  ) {}

  /** One at a time, so that a quick on and off can't arrive as off and on. */
  async submit(seq: number, change: Change): Promise<Outcome<ChatMessage>> {
    const entry = { seq, change };
    this.pending.push(entry);
    const answer = this.queue.then(() => this.transport.change(seq, change));
    this.queue = answer;
    const outcome = await answer;
    this.pending = this.pending.filter((other) => other !== entry);
    return outcome;
  }

  drawOver = (message: ChatMessage): ChatMessage =>
    this.pending.reduce(
      (shown, { seq, change }) =>
        seq === shown.seq ? withChange(shown, change, this.userId) : shown,
      message,
    );
}
