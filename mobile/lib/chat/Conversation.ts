import type { Channel } from "@paddlerack/core/chat/channel";
import { peopleIn, type ChatMessage } from "@paddlerack/core/chat/message";
import { isGone, type Failure } from "@/lib/failure";
import { observable, type Observable } from "@/lib/observable";
import { History } from "./History";
import { Outbox } from "./Outbox";
import { PendingChanges } from "./PendingChanges";
import { People } from "./People";
import {
  SAVED_VERSION,
  type Change,
  type ChatStorage,
  type ChatTransport,
  type Outgoing,
} from "./ports";
import { ReadMarker } from "./ReadMarker";
import { Typists } from "./Typists";
import { Viewport, type Landing, type Paging } from "./Viewport";

export interface ConversationView {
  /** `closed` is final: the user has signed out or is no longer a member. */
  phase: "loading" | "ready" | "closed";
  /** Why the last attempt to catch up failed, until one succeeds. */
  failure: Failure | undefined;
  messages: ChatMessage[];
  outgoing: Outgoing[];
  hasOlder: boolean;
  hasNewer: boolean;
  paging: Paging;
  /** Newest first. */
  pins: ChatMessage[];
  firstUnreadSeq: number | null;
  landing: Landing;
}

export const SAVED_MESSAGES = 100;
/** Events that only overtook each other close their own gap well within this. */
const GAP_PATIENCE_MS = 300;
const SYNC_RETRY_MS = 4_000;
const SAVE_DELAY_MS = 250;

/** One group's chat on this device. Screens read `view` and call the methods; events come in. */
export class Conversation {
  readonly view: Observable<ConversationView>;
  readonly viewport: Viewport;
  readonly outbox: Outbox;
  readonly people: People;
  readonly typists: Typists;
  /** Set by the list. Nothing but the reader moves a list that is scrolled back. */
  scrolledBack = false;

  private readonly history: History;
  private readonly changes: PendingChanges;
  private readonly marker: ReadMarker;
  private failure: Failure | undefined;
  private screens = 0;
  private closed = false;
  /** How far I had read on coming to the chat, until the server has said what is new. */
  private arrivedAt: number | null = null;
  private syncing: Promise<void> | null = null;
  private syncAgain = false;
  private publishing = false;
  private syncTimer: ReturnType<typeof setTimeout> | undefined;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly userId: string,
    transport: ChatTransport,
    private readonly storage: ChatStorage,
  ) {
    const copy = storage.readCopy();
    const saved = copy?.version === SAVED_VERSION ? copy : undefined;
    this.people = new People(transport, saved?.people);
    this.history = new History(transport, this.people, saved?.timeline);
    this.viewport = new Viewport(this.history, userId, () => this.changed());
    this.changes = new PendingChanges(transport, userId);
    this.marker = new ReadMarker(transport, saved?.readSeq ?? 0);
    this.typists = new Typists(transport);
    this.outbox = new Outbox(transport, storage.readOutbox(), {
      onStored: (message) => this.receive(message),
      onChange: (entries) => {
        if (!this.closed) storage.writeOutbox(entries);
        this.changed();
      },
    });
    this.view = observable(this.describe());
    this.people.directory.subscribe(() => this.saveSoon());
  }

  /** A screen shows this conversation until the returned function is called. */
  attach(): () => void {
    this.screens += 1;
    return () => {
      if (--this.screens > 0) return;
      this.scrolledBack = false;
      this.history.trim(SAVED_MESSAGES);
      this.viewport.reset();
    };
  }

  /** The reader has come to the chat, or back to it: shows them where the news begins. */
  arrive(): Promise<void> {
    this.arrivedAt = this.marker.seq;
    this.viewport.markUnread(this.marker.seq, !this.scrolledBack);
    this.publish();
    return this.sync();
  }

  /** The socket is in the room again, having missed who knows what. */
  rejoined(): void {
    if (this.screens > 0 || this.outbox.entries.length > 0) void this.sync();
  }

  /** Fetches ahead of being opened, if the groups list knows of a message that isn't held. */
  keepUpWith(latest: ChatMessage | null): void {
    if (latest && this.screens === 0 && latest.rev > (this.history.timeline?.rev ?? 0))
      void this.sync();
  }

  /** Fetches whatever was missed. A call during a run makes one more run. */
  sync(): Promise<void> {
    this.syncAgain = true;
    this.syncing ??= this.syncUntilQuiet();
    return this.syncing;
  }

  /** A new or changed message, from the room or in answer to a write. */
  receive(message: ChatMessage): void {
    if (this.closed) return;
    const { timeline } = this.history;
    const mine = message.userId === this.userId;
    if (mine) this.outbox.remove(({ clientId }) => clientId === message.clientId);
    // With no screen to catch up for, what follows a gap would only pile up.
    const useless =
      this.screens === 0 && !this.syncing && message.rev !== (timeline?.rev ?? NaN) + 1;
    if (useless && !mine) return;

    this.history.applyLive(message);
    void this.people.lookUp(peopleIn(message));
    if (this.screens > 0 && timeline?.hasGap) this.syncIn(GAP_PATIENCE_MS);
    if (this.screens === 0 && (timeline?.size ?? 0) > 2 * SAVED_MESSAGES)
      this.history.trim(SAVED_MESSAGES);
    this.changed();
  }

  send(message: Omit<Outgoing, "at" | "failure">): void {
    this.typists.rest();
    this.outbox.add({ ...message, at: new Date().toISOString() });
    this.viewport.firstUnreadSeq = null;
    this.viewport.showLatest();
  }

  /** Shows the change at once, and takes it back if the server refuses. */
  async change(seq: number, change: Change): Promise<Failure | undefined> {
    const answer = this.changes.submit(seq, change);
    this.changed();
    const { data, error } = await answer;
    if (data) this.receive(data);
    this.publish();
    return error;
  }

  /** The list has had this message on screen. */
  seen(seq: number): void {
    // While the news is being fetched, the list may pass over it on its way to the unread line.
    const settling = this.arrivedAt !== null && this.syncing !== null;
    if (seq <= this.marker.seq || settling || this.closed) return;
    this.marker.advance(seq);
    // Until the server has answered, its marker is needed as it was to place the unread line.
    if (this.arrivedAt === null) void this.marker.report();
    this.saveSoon();
  }

  /** The server's marker, which my other devices move too. */
  readUpTo(seq: number): void {
    this.marker.confirm(seq);
    this.saveSoon();
  }

  /** Forgets everything, on the device too. Answers still on their way change nothing. */
  close(): void {
    this.closed = true;
    clearTimeout(this.syncTimer);
    clearTimeout(this.saveTimer);
    this.outbox.remove(() => true);
    this.storage.erase();
    this.publish();
  }

  private async syncUntilQuiet(): Promise<void> {
    do {
      this.syncAgain = false;
      const maySkip = this.screens === 0 || (this.arrivedAt !== null && !this.scrolledBack);
      const { data, error } = await this.history.sync(maySkip);
      if (this.closed) break;
      this.failure = error;
      if (data) await this.caughtUp(data);
      else if (isGone(error)) this.close();
      else this.syncIn(SYNC_RETRY_MS);
      this.changed();
    } while (this.syncAgain && !this.closed);
    this.syncing = null;
  }

  private async caughtUp(channel: Channel): Promise<void> {
    const held = this.history.timeline?.filter(() => true) ?? [];
    const stored = new Set(
      held.filter(({ userId }) => userId === this.userId).map(({ clientId }) => clientId),
    );
    this.outbox.remove(({ clientId }) => stored.has(clientId));
    void this.people.lookUp(held.flatMap(peopleIn));
    this.viewport.forgetFailures();
    if (this.marker.seq > (held.at(-1)?.seq ?? 0)) this.marker.rewind(channel.readSeq);

    const readSeq = Math.max(this.arrivedAt ?? Infinity, channel.readSeq);
    // The line was drawn from the device's copy, and another device has read further.
    if (readSeq > (this.arrivedAt ?? Infinity)) this.viewport.firstUnreadSeq = null;
    if (readSeq < channel.lastSeq) {
      await this.viewport.fetchAround(readSeq + 1);
      if (this.screens > 0) this.viewport.markUnread(readSeq, !this.scrolledBack);
    }
    this.arrivedAt = null;
    this.marker.confirm(channel.readSeq);
    void this.marker.report();
  }

  private syncIn(delay: number): void {
    this.syncTimer ??= setTimeout(() => {
      this.syncTimer = undefined;
      if (this.screens > 0 && (this.failure || this.history.timeline?.hasGap)) void this.sync();
    }, delay);
  }

  /** A burst of events makes one new view. */
  private changed(): void {
    this.saveSoon();
    if (this.publishing) return;
    this.publishing = true;
    queueMicrotask(() => this.publish());
  }

  private publish(): void {
    this.publishing = false;
    this.view.set(this.describe());
  }

  private describe(): ConversationView {
    const timeline = this.closed ? null : this.history.timeline;
    const { paging, firstUnreadSeq, landing, shown } = this.viewport;
    const { hasOlder, hasNewer } = shown;
    const lastShown = shown.messages.at(-1)?.seq ?? 0;
    // Others' messages wait until the hole before them is filled; mine must not blink out.
    const mineAhead = timeline?.filter(
      ({ seq, userId }) => !hasNewer && seq > lastShown && userId === this.userId,
    );
    const pins = timeline?.filter((message) => Boolean(this.changes.drawOver(message).pinned));
    return {
      phase: this.closed ? "closed" : timeline ? "ready" : "loading",
      failure: this.failure,
      messages: mineAhead ? [...shown.messages, ...mineAhead].map(this.changes.drawOver) : [],
      outgoing: hasNewer ? [] : this.outbox.entries,
      pins: pins?.map(this.changes.drawOver).reverse() ?? [],
      ...{ hasOlder, hasNewer, paging, firstUnreadSeq, landing },
    };
  }

  private saveSoon(): void {
    if (this.closed) return;
    this.saveTimer ??= setTimeout(() => {
      this.saveTimer = undefined;
      const timeline = this.history.timeline?.snapshot(SAVED_MESSAGES);
      if (!timeline) return;
      this.storage.writeCopy({
        version: SAVED_VERSION,
        timeline,
        people: this.people.only(timeline.messages.flatMap(peopleIn)),
        readSeq: this.marker.seq,
      });
    }, SAVE_DELAY_MS);
  }
}
