import type { ChatTransport } from "./ports";

const PAUSE_BETWEEN_REPORTS_MS = 400;

/** How far I have read. It only moves forward, and the server is told as soon as it can be. */
export class ReadMarker {
  /** As far as the server is known to have it. */
  confirmed = 0;
  private reporting = false;

  constructor(
    private readonly transport: ChatTransport,
    public seq: number,
  ) {}

  advance(seq: number): void {
    this.seq = Math.max(this.seq, seq);
  }

  confirm(seq: number): void {
    this.confirmed = Math.max(this.confirmed, seq);
    this.advance(seq);
  }

  /** For a server that has lost messages: their numbers will be used again. */
  rewind(seq: number): void {
    this.seq = this.confirmed = seq;
  }

  /** A failed report is left for the next call. */
  async report(): Promise<void> {
    if (this.reporting) return;
    this.reporting = true;
    while (this.confirmed < this.seq) {
      const seq = this.seq;
      if ((await this.transport.read(seq)).error) break;
      this.confirm(seq);
      await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_REPORTS_MS));
    }
    this.reporting = false;
  }
}
