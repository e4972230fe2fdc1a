import { Conversation } from "@/lib/chat/Conversation";
import { observable } from "@/lib/observable";
import { onSignOut } from "@/services/session";
import { onServerEvent } from "@/services/socket";
import { channelStorage } from "./storage";
import { channelTransport } from "./transport";

const conversations = new Map<string, Conversation>();

/** The group whose chat is on screen, which therefore needs no alerts. */
export const groupBeingRead = observable<string | null>(null);

/** One for each channel, outliving its screens so that a send finishes after leaving. */
export function conversationFor(userId: string, channelId: string): Conversation {
  const held = conversations.get(channelId);
  if (held && held.view.get().phase !== "closed") return held;
  const conversation = new Conversation(
    userId,
    channelTransport(channelId),
    channelStorage(channelId),
  );
  conversations.set(channelId, conversation);
  return conversation;
}

onServerEvent("chat.message", (message) => {
  const conversation = conversations.get(message.channelId);
  conversation?.typists.stopped(message.userId);
  conversation?.receive(message);
  // Writing, on any of my devices, reads all that came before.
  if (message.userId === conversation?.userId && !message.kind) conversation.readUpTo(message.seq);
});

onServerEvent("chat.updated", (message) => conversations.get(message.channelId)?.receive(message));

onServerEvent("chat.read", ({ channelId, readSeq }) =>
  conversations.get(channelId)?.readUpTo(readSeq),
);

onServerEvent("chat.typing", ({ channelId, userId }) => {
  const conversation = conversations.get(channelId);
  if (conversation && userId !== conversation.userId) conversation.typists.started(userId);
});

onSignOut(() => {
  for (const conversation of conversations.values()) conversation.close();
  conversations.clear();
});
