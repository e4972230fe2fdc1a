import { Conversation } from "@/lib/chat/Conversation";
import type {
  ChatStorage,
  ChatTransport,
  Outcome,
  Outgoing,
  SavedConversation,
} from "@/lib/chat/ports";
import { OFFLINE } from "@/lib/failure";
import type { ModelChannel } from "./chatChannel";

/** Decides the fate of one call. `serve` is the server doing its part. */
export type Link = <Data>(serve: () => Data) => Promise<Outcome<Data>>;

export const links = {
  perfect: async (serve) => ({ data: serve() }),
  down: async () => ({ error: OFFLINE }),
  losesAnswers: async (serve) => {
    serve();
    return { error: OFFLINE };
  },
} satisfies Record<string, Link>;

/** A phone running the conversation engine, with a disk that outlives `restart`. */
export class Device {
  link: Link = links.perfect;
  disk: { copy?: SavedConversation; outbox?: Outgoing[] } = {};
  conversation!: Conversation;
  leave: () => void = () => undefined;
  private run = 0;
  private sent = 0;

  constructor(
    readonly channel: ModelChannel,
    readonly userId = "me",
  ) {
    this.restart();
  }

  get view() {
    return this.conversation.view.get();
  }

  get texts() {
    return this.view.messages.map(({ text }) => text);
  }

  open() {
    this.leave();
    const detach = this.conversation.attach();
    this.leave = () => {
      this.leave = () => undefined;
      detach();
    };
    return this.conversation.arrive();
  }

  send(text: string) {
    const clientId = `${this.userId}-${++this.sent}`;
    this.conversation.send({ clientId, text });
    return clientId;
  }

  /** The app is killed: what the old run still had going reaches neither disk nor network. */
  restart() {
    const run = ++this.run;
    const { channel, userId } = this;
    const call: Link = (serve) =>
      run === this.run ? this.link(serve) : new Promise(() => undefined);
    const write = (disk: Device["disk"]) => {
      if (run === this.run) this.disk = JSON.parse(JSON.stringify(disk));
    };
    const transport: ChatTransport = {
      channel: () => call(() => channel.describe(userId)),
      page: (query) => call(() => channel.page(query)),
      people: () => call(() => ({ items: [] })),
      send: (draft) => call(() => channel.post(userId, draft)),
      change: (seq, change) => call(() => channel.change(userId, seq, change)),
      read: (seq) => call(() => channel.read(userId, seq)),
      typing: () => undefined,
    };
    const storage: ChatStorage = {
      readCopy: () => this.disk.copy,
      writeCopy: (copy) => write({ ...this.disk, copy }),
      readOutbox: () => this.disk.outbox ?? [],
      writeOutbox: (outbox) => write({ ...this.disk, outbox }),
      erase: () => write({}),
    };
    this.leave = () => undefined;
    this.conversation = new Conversation(userId, transport, storage);
  }
}
