import type { ChatMessage } from "@paddlerack/core/chat/message";
import { createContext, use } from "react";
import type { Conversation } from "@/lib/chat/Conversation";
import type { Directory } from "@/lib/chat/ports";
import type { NameOf } from "@/lib/chat/wording";

export interface OpenMessage {
  seq: number;
  show: "actions" | "reactions";
}

/** What every row needs. It changes only with a name or a photo, as each change redraws them all. */
export interface Chat {
  conversation: Conversation;
  myId: string;
  directory: Directory;
  nameOf: NameOf;
  open: (message: OpenMessage) => void;
  reply: (message: ChatMessage) => void;
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  const chat = use(ChatContext);
  if (!chat) throw new Error("Chat parts belong inside GroupChat.");
  return chat;
}
