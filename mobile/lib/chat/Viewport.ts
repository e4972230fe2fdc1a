import { isSystemLine, type ChatMessage } from "@paddlerack/core/chat/message";
import type { Failure } from "@/lib/failure";
import type { History } from "./History";

export type Direction = "older" | "newer";
export type Paging = Partial<Record<Direction, "loading" | "failed">>;

/** A request that the list move. Each one is a new object. */
export interface Landing {
  /** Null for the newest message. */
  seq: number | null;
  highlight?: boolean;
  /** Goes up when the list should be laid out anew instead of scrolled. */
  layout: number;
}

/** Which stretch of the history is on show, and where in it the list should be. */
export class Viewport {
  landing: Landing = { seq: null, layout: 0 };
  paging: Paging = {};
  /** The "New messages" line sits above this message. */
  firstUnreadSeq: number | null = null;
  /** Set by the list: the message at its top, or null while it follows the newest. */
  bookmark: number | null = null;
  /** Some message in the stretch on show. Undefined shows the newest stretch. */
  private anchor: number | undefined;
  private moves = 0;

  constructor(
    private readonly history: History,
    private readonly userId: string,
    private readonly onChange: () => void,
  ) {}

  get shown(): { messages: ChatMessage[]; hasOlder: boolean; hasNewer: boolean } {
    const { timeline } = this.history;
    // A trimmed or restarted timeline may no longer hold the anchor.
    const anchor = this.anchor && timeline?.get(this.anchor)?.seq;
    const messages = timeline?.stretch(anchor) ?? [];
    return {
      messages,
      hasOlder: (messages[0]?.seq ?? 1) > 1,
      hasNewer: timeline ? !timeline.reachesTail(messages) : false,
    };
  }

  async load(direction: Direction): Promise<void> {
    const { messages, hasOlder, hasNewer } = this.shown;
    if (this.paging[direction] === "loading" || !(direction === "older" ? hasOlder : hasNewer))
      return;
    this.setPaging(direction, "loading");
    const error = await this.history.extend(
      direction === "older" ? { before: messages[0]?.seq } : { after: messages.at(-1)?.seq },
    );
    this.setPaging(direction, error && "failed");
  }

  forgetFailures(): void {
    for (const direction of ["older", "newer"] as const) {
      if (this.paging[direction] === "failed") this.setPaging(direction, undefined);
    }
  }

  /** Shows any message, however old. */
  async jumpTo(seq: number): Promise<Failure | undefined> {
    const move = ++this.moves;
    const error = await this.fetchAround(seq);
    if (!error && move === this.moves) this.land({ seq, highlight: true }, !this.shows(seq));
    return error;
  }

  showLatest(): void {
    this.moves += 1;
    this.land({ seq: null }, this.shown.hasNewer);
  }

  /** For a list that is taken down and must come back where it was. */
  landAtBookmark(): void {
    this.land({ seq: this.bookmark }, true);
  }

  reset(): void {
    this.moves += 1;
    this.firstUnreadSeq = null;
    this.land({ seq: null }, true);
  }

  /** Draws the line after `readSeq`, among the messages held, and lands there if `mayMove`. */
  markUnread(readSeq: number, mayMove: boolean): void {
    if (!this.holdsAround(readSeq + 1)) return;
    const first = this.history.timeline
      ?.stretch(readSeq + 1)
      .find((message) => message.seq > readSeq && this.isNews(message));
    if (!first || first.seq === this.firstUnreadSeq) return;
    this.firstUnreadSeq = first.seq;
    if (mayMove) this.land({ seq: first.seq }, true);
    else this.onChange();
  }

  /** Makes sure of `seq` and the message before it, which the list needs to draw it. */
  async fetchAround(seq: number): Promise<Failure | undefined> {
    return this.holdsAround(seq) ? undefined : this.history.extend({ around: seq });
  }

  private holdsAround(seq: number): boolean {
    const { timeline } = this.history;
    return Boolean(timeline?.get(seq) && (seq === 1 || timeline.get(seq - 1)));
  }

  private isNews(message: ChatMessage): boolean {
    return message.userId !== this.userId && !message.deleted && !isSystemLine(message);
  }

  private shows(seq: number): boolean {
    return this.shown.messages.some((message) => message.seq === seq);
  }

  private land(target: Omit<Landing, "layout">, anew: boolean): void {
    this.anchor = target.seq ?? undefined;
    this.bookmark = target.seq;
    this.landing = { ...target, layout: this.landing.layout + Number(anew) };
    this.forgetFailures();
    this.onChange();
  }

  private setPaging(direction: Direction, state: Paging[Direction]): void {
    this.paging = { ...this.paging, [direction]: state };
    this.onChange();
  }
}
