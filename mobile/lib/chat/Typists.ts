import { TYPING_REPEAT_MS, TYPING_SHOWN_MS } from "@paddlerack/core/chat/socket";
import { observable } from "@/lib/observable";
import type { ChatTransport } from "./ports";

/** Who else is typing. Apart from the conversation's view, so that it never redraws the list. */
export class Typists {
  readonly userIds = observable<string[]>([]);
  private readonly expiries = new Map<string, ReturnType<typeof setTimeout>>();
  private announcedAt = -Infinity;

  constructor(private readonly transport: ChatTransport) {}

  /** Call it on each keystroke. */
  announce(): void {
    if (Date.now() - this.announcedAt < TYPING_REPEAT_MS) return;
    this.announcedAt = Date.now();
    this.transport.typing();
  }

  /** My message has gone, so my next keystroke is news again. */
  rest(): void {
    this.announcedAt = -Infinity;
  }

  started(userId: string): void {
    const isNew = !this.expiries.has(userId);
    clearTimeout(this.expiries.get(userId));
    this.expiries.set(
      userId,
      setTimeout(() => this.stopped(userId), TYPING_SHOWN_MS),
    );
    if (isNew) this.userIds.set([...this.expiries.keys()]);
  }

  stopped(userId: string): void {
    clearTimeout(this.expiries.get(userId));
    if (this.expiries.delete(userId)) this.userIds.set([...this.expiries.keys()]);
  }
}
