import type { Channel, MessagePage } from "@paddlerack/core/chat/channel";
import { MAX_PAGE_SIZE, type PageQuery } from "@paddlerack/core/chat/inputs";
import type { ChatMessage } from "@paddlerack/core/chat/message";
import type { Failure } from "@/lib/failure";
import type { People } from "./People";
import type { ChatTransport, Outcome, SavedTimeline } from "./ports";
import { Timeline } from "./Timeline";

const PAGE_SIZE = 60;
/** Further behind than this, the newest page comes sooner than the changes would. */
const FAR_BEHIND = 1000;

/** Fills a timeline from the server. `sync` calls must not overlap. */
export class History {
  /** Null until the first page has come. */
  timeline: Timeline | null;
  /** Live changes that came while a first page was on its way. */
  private meanwhile: ChatMessage[] | null = null;

  constructor(
    private readonly transport: ChatTransport,
    private readonly people: People,
    saved: SavedTimeline | undefined,
  ) {
    this.timeline = saved ? new Timeline(saved) : null;
  }

  applyLive(message: ChatMessage): void {
    this.meanwhile?.push(message);
    this.timeline?.applyLive(message);
  }

  /** Fetches all that changed. With `maySkip` it may drop what is held and start at the end. */
  async sync(maySkip: boolean): Promise<Outcome<Channel>> {
    const held = this.timeline;
    const heldRev = held?.rev ?? 0;
    const channel = await this.transport.channel();
    if (channel.error) return channel;
    this.people.learn(channel.data.people);

    const behind = channel.data.rev - heldRev;
    // A server that is behind this device has been restored from a backup.
    const startOver = !held || behind < 0 || (maySkip && behind > FAR_BEHIND);
    const goal = startOver ? await this.startOver(channel.data) : channel;
    if (goal.error) return goal;

    while (this.timeline && (this.timeline.rev < goal.data.rev || this.timeline.hasGap)) {
      const timeline = this.timeline;
      const since = timeline.rev;
      const page = await this.fetchInto(timeline, { since, limit: MAX_PAGE_SIZE });
      if (page.error) return page;
      timeline.advanceTo(page.data.rev);
      if (page.data.rev <= since) break;
    }
    return channel;
  }

  /** Fetches a page of older or newer messages. */
  async extend(position: Omit<PageQuery, "limit" | "since">): Promise<Failure | undefined> {
    if (!this.timeline) return undefined;
    return (await this.fetchInto(this.timeline, { ...position, limit: PAGE_SIZE })).error;
  }

  /** Lets go of all but the newest messages. Pages still on their way are then ignored. */
  trim(count: number): void {
    if (this.timeline) this.timeline = new Timeline(this.timeline.snapshot(count));
  }

  private async startOver(channel: Channel): Promise<Outcome<MessagePage>> {
    const meanwhile: ChatMessage[] = (this.meanwhile = []);
    const page = await this.transport.page({ limit: PAGE_SIZE });
    this.meanwhile = null;
    if (page.error) return page;

    const { items, people } = page.data;
    this.people.learn(people);
    // The pins are as old as the channel's answer, so catching up must start from there.
    this.timeline = new Timeline({
      rev: channel.rev,
      tailFrom: items[0]?.seq ?? 1,
      messages: [...items, ...channel.pins],
    });
    for (const message of meanwhile) this.timeline.applyLive(message);
    return page;
  }

  private async fetchInto(timeline: Timeline, query: PageQuery): Promise<Outcome<MessagePage>> {
    const page = await this.transport.page(query);
    if (page.data) {
      this.people.learn(page.data.people);
      timeline.merge(page.data.items);
    }
    return page;
  }
}
