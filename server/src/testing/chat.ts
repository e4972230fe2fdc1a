import { randomUUID } from "node:crypto";
import type { Channel, MessagePage, ReadState, SearchPage } from "@paddlerack/core/chat/channel";
import type { Draft } from "@paddlerack/core/chat/inputs";
import type { ChatMessage, ReactionEmoji } from "@paddlerack/core/chat/message";
import type { ChatSummary } from "@paddlerack/core/chat/summary";
import type { Acknowledgement } from "@paddlerack/core/socket";
import type { TestPlayer } from "./player";
import type { RecordingSocket } from "./socket";

type Numbered = Pick<ChatMessage, "seq">;

/** One group's chat, through the API, as any of its players. */
export class TestChat {
  readonly channelId: string;
  readonly path: string;

  constructor(readonly group: { id: string; chatChannelId: string }) {
    this.channelId = group.chatChannelId;
    this.path = `/channels/${group.chatChannelId}`;
  }

  pathOf({ seq }: Numbered): string {
    return `${this.path}/messages/${seq}`;
  }

  say(player: TestPlayer, text: string, more?: Partial<Draft>): Promise<ChatMessage> {
    return player.post(`${this.path}/messages`, { clientId: randomUUID(), text, ...more });
  }

  send(
    socket: RecordingSocket,
    text: unknown,
    more?: object,
  ): Promise<Acknowledgement<{ message: ChatMessage }>> {
    const { channelId } = this;
    return socket.request("chat.send", { channelId, clientId: randomUUID(), text, ...more });
  }

  async listen(player: TestPlayer): Promise<RecordingSocket> {
    const socket = await player.connect();
    const joined = await socket.request("join", { channelId: this.channelId });
    if (!joined.ok) throw new Error(joined.message);
    return socket;
  }

  edit(player: TestPlayer, message: Numbered, text: string): Promise<ChatMessage> {
    return player.patch(this.pathOf(message), { text });
  }

  remove(player: TestPlayer, message: Numbered): Promise<ChatMessage> {
    return player.delete(this.pathOf(message));
  }

  react(
    player: TestPlayer,
    message: Numbered,
    emoji: ReactionEmoji,
    on = true,
  ): Promise<ChatMessage> {
    return player.put(`${this.pathOf(message)}/reaction`, { emoji, on });
  }

  pin(player: TestPlayer, message: Numbered, pinned = true): Promise<ChatMessage> {
    return player.put(`${this.pathOf(message)}/pin`, { pinned });
  }

  read(player: TestPlayer, { seq }: Numbered): Promise<ReadState> {
    return player.post(`${this.path}/read`, { seq });
  }

  open(player: TestPlayer): Promise<Channel> {
    return player.get(this.path);
  }

  page(player: TestPlayer, query = ""): Promise<MessagePage> {
    return player.get(`${this.path}/messages?${query}`);
  }

  search(player: TestPlayer, words: string, more = ""): Promise<SearchPage> {
    return player.get(`${this.path}/search?q=${encodeURIComponent(words)}&${more}`);
  }

  /** Its row in the player's list of groups. */
  async summary(player: TestPlayer): Promise<ChatSummary | undefined> {
    const { items } = await player.get<{ items: (ChatSummary & { id: string })[] }>("/groups");
    return items.find((group) => group.id === this.group.id);
  }
}
