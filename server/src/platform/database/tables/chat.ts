import type { ReportReason } from "@paddlerack/core/chat/inputs";
import type { MessageKind } from "@paddlerack/core/chat/message";
import type { Generated } from "kysely";

export interface ChannelsTable {
  id: string;
  groupId: string;
  lastSeq: Generated<number>;
  rev: Generated<number>;
  /** How many of the messages are system lines. */
  lineCount: Generated<number>;
  /** Notifications have been considered for the messages up to here. */
  noticeSeq: Generated<number>;
  noticeDueAt: number | null;
}

export interface MessagesTable {
  channelId: string;
  seq: number;
  id: string;
  rev: number;
  /** The channel's `lineCount` at this message, so that an unread count is a subtraction. */
  lineCount: number;
  userId: string;
  clientId: string;
  kind: MessageKind | null;
  text: string;
  searchText: string;
  eventId: string | null;
  replyToSeq: number | null;
  /** JSON. Changed only under the channel's lock. */
  reactions: string | null;
  edited: Generated<boolean>;
  pinned: Generated<boolean>;
  deleted: Generated<boolean>;
  createdAt: number;
}

export interface MessageReportsTable {
  id: string;
  channelId: string;
  seq: number;
  reporterId: string;
  reason: ReportReason;
  note: string;
  createdAt: number;
  /** A moderator sets `remove` or `keep`. The server turns `remove` into `removed`. */
  status: Generated<"open" | "keep" | "remove" | "removed">;
}

export interface ChatTables {
  channels: ChannelsTable;
  messages: MessagesTable;
  channelMembers: {
    channelId: string;
    userId: string;
    readSeq: Generated<number>;
    muted: Generated<boolean>;
  };
  blocks: { userId: string; blockedId: string; createdAt: number };
  messageReports: MessageReportsTable;
}
