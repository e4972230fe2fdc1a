import type { ChatMessage } from "@paddlerack/core/chat/message";
import { isUnreachable, type Failure } from "@/lib/failure";
import type { ChatTransport, Outgoing } from "./ports";

const INTERRUPTED: Failure = { code: "offline", message: "The app closed while sending this." };

interface Listeners {
  onChange: (entries: Outgoing[]) => void;
  onStored: (message: ChatMessage) => void;
}

/**
 * My unconfirmed messages. They go one at a time, so that the server keeps the order they were
 * written in. A failed one waits for its author: "five minutes away" must not go out an hour late.
 */
export class Outbox {
  entries: Outgoing[];
  private draining = false;

  constructor(
    private readonly transport: ChatTransport,
    saved: Outgoing[],
    private readonly listeners: Listeners,
  ) {
    this.entries = saved.map((entry) => ({ ...entry, failure: entry.failure ?? INTERRUPTED }));
  }

  add(entry: Outgoing): void {
    this.replace([...this.entries, entry]);
    void this.drain();
  }

  /** The same `clientId` goes out again, so a first try that did arrive is not doubled. */
  retry(clientId: string): void {
    this.mark((entry) => entry.clientId === clientId, undefined);
    void this.drain();
  }

  remove(unwanted: (entry: Outgoing) => boolean): void {
    if (this.entries.some(unwanted)) this.replace(this.entries.filter((entry) => !unwanted(entry)));
  }

  private async drain(): Promise<void> {
    if (this.draining) return;
    this.draining = true;
    for (let next = this.next(); next; next = this.next()) await this.deliver(next);
    this.draining = false;
  }

  private next(): Outgoing | undefined {
    return this.entries.find((entry) => !entry.failure);
  }

  private async deliver({ clientId, text, quote, eventId }: Outgoing): Promise<void> {
    const { data, error } = await this.transport.send({
      clientId,
      text,
      replyToSeq: quote?.seq,
      eventId,
    });
    const isThis = (entry: Outgoing): boolean => entry.clientId === clientId;
    if (data) {
      this.listeners.onStored(data);
      this.remove(isThis);
    } else if (this.entries.some(isThis)) {
      // Those behind it would each wait out the same silence, or else overtake it.
      this.mark(isUnreachable(error) ? (entry) => !entry.failure : isThis, error);
    }
  }

  private mark(chosen: (entry: Outgoing) => boolean, failure: Failure | undefined): void {
    this.replace(this.entries.map((entry) => (chosen(entry) ? { ...entry, failure } : entry)));
  }

  private replace(entries: Outgoing[]): void {
    this.entries = entries;
    this.listeners.onChange(entries);
  }
}
