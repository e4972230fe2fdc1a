import type { ChatMessage } from "@paddlerack/core/chat/message";
import type { SavedTimeline } from "./ports";

/**
 * The stored messages that this device knows of, which need not be neighbours. Each is current as
 * of `rev` or later, and none from `tailFrom` on is missing unless it changed after `rev`.
 *
 * A change to a message that isn't held is kept all the same: a page already on its way may hold
 * the older copy.
 */
export class Timeline {
  rev: number;
  private tailFrom: number;
  private readonly bySeq = new Map<number, ChatMessage>();
  /** Revisions that arrived before one that precedes them. */
  private readonly early = new Set<number>();

  constructor({ rev, tailFrom, messages }: SavedTimeline) {
    this.rev = rev;
    this.tailFrom = tailFrom;
    this.merge(messages);
  }

  get hasGap(): boolean {
    return this.early.size > 0;
  }

  get size(): number {
    return this.bySeq.size;
  }

  get(seq: number): ChatMessage | undefined {
    return this.bySeq.get(seq);
  }

  merge(messages: readonly ChatMessage[]): void {
    for (const message of messages) {
      const held = this.bySeq.get(message.seq);
      if (!held || held.rev < message.rev) this.bySeq.set(message.seq, message);
    }
  }

  /** Takes in one change, in whatever order and however often it comes. */
  applyLive(message: ChatMessage): void {
    // Already accounted for. Its message may have changed again, and been trimmed, since.
    if (message.rev <= this.rev) return;
    this.merge([message]);
    this.early.add(message.rev);
    this.advanceTo(this.rev);
  }

  /** Every change up to `rev` has been merged. */
  advanceTo(rev: number): void {
    this.rev = Math.max(this.rev, rev);
    while (this.early.has(this.rev + 1)) this.rev += 1;
    for (const early of this.early) if (early <= this.rev) this.early.delete(early);
  }

  /** The unbroken stretch that holds or ends just before `seq`; by default, the newest one. */
  stretch(seq = this.tailFrom): ChatMessage[] {
    let first = seq;
    while (this.bySeq.has(first - 1)) first -= 1;
    const messages: ChatMessage[] = [];
    for (let next = this.get(first); next; next = this.get(next.seq + 1)) messages.push(next);
    return messages;
  }

  /** Whether a stretch has grown into the newest one. */
  reachesTail(stretch: readonly ChatMessage[]): boolean {
    return (stretch.at(-1)?.seq ?? Infinity) + 1 >= this.tailFrom;
  }

  /** In order of `seq`. */
  filter(keep: (message: ChatMessage) => boolean): ChatMessage[] {
    return [...this.bySeq.values()].filter(keep).sort((a, b) => a.seq - b.seq);
  }

  /** The last `count` messages and the pins. */
  snapshot(count: number): SavedTimeline {
    const tailFrom = this.stretch().slice(-count)[0]?.seq ?? this.tailFrom;
    const messages = this.filter(({ seq, pinned }) => seq >= tailFrom || Boolean(pinned));
    return { rev: this.rev, tailFrom, messages };
  }
}
