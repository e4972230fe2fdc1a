import type { Channel, MessagePage, PlayerList } from "@paddlerack/core/chat/channel";
import type { Draft, PageQuery, ReactInput } from "@paddlerack/core/chat/inputs";
import type { ChatMessage, Quote } from "@paddlerack/core/chat/message";
import type { Failure } from "@/lib/failure";

export type Outcome<Data> =
  { data: Data; error?: undefined } | { error: Failure; data?: undefined };

export type Change =
  | { kind: "edit"; text: string }
  | { kind: "delete" }
  | { kind: "pin"; pinned: boolean }
  | ({ kind: "react" } & ReactInput);

/** One channel on the server. No call rejects. */
export interface ChatTransport {
  channel: () => Promise<Outcome<Channel>>;
  page: (query: PageQuery) => Promise<Outcome<MessagePage>>;
  people: (userIds: string[]) => Promise<Outcome<PlayerList>>;
  send: (draft: Draft) => Promise<Outcome<ChatMessage>>;
  change: (seq: number, change: Change) => Promise<Outcome<ChatMessage>>;
  read: (seq: number) => Promise<Outcome<unknown>>;
  typing: () => void;
}

export interface Person {
  displayName: string;
  photoUrl: string | null;
}
export type Directory = Readonly<Record<string, Person>>;

/** A message of mine that the server has not confirmed. */
export interface Outgoing {
  clientId: string;
  text: string;
  /** By this device's clock, so never used for ordering. */
  at: string;
  quote?: Quote;
  eventId?: string;
  /** Absent while it is being sent. */
  failure?: Failure;
}

/** Raise it when `SavedConversation` changes shape: copies of another version are dropped. */
export const SAVED_VERSION = 1;

export interface SavedTimeline {
  rev: number;
  tailFrom: number;
  messages: ChatMessage[];
}

export interface SavedConversation {
  version: number;
  timeline: SavedTimeline;
  people: Directory;
  readSeq: number;
}

/** What the device keeps of one channel. The outbox is apart because it can't be fetched again. */
export interface ChatStorage {
  readCopy: () => SavedConversation | undefined;
  writeCopy: (copy: SavedConversation) => void;
  readOutbox: () => Outgoing[];
  writeOutbox: (outbox: Outgoing[]) => void;
  erase: () => void;
}
