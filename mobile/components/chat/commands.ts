import * as Linking from "expo-linking";
import type { Conversation } from "@/lib/chat/Conversation";
import type { Change } from "@/lib/chat/ports";
import { toast } from "@/lib/toast";

/** Says whether the change was stored, having told the user if it wasn't. */
export async function changeMessage(
  conversation: Conversation,
  seq: number,
  change: Change,
): Promise<boolean> {
  const failure = await conversation.change(seq, change);
  if (failure) toast.error(failure.message);
  return !failure;
}

export async function showMessage(conversation: Conversation, seq: number): Promise<void> {
  const failure = await conversation.viewport.jumpTo(seq);
  if (failure) toast.error(failure.message);
}

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => toast.error("That link couldn't be opened."));
}
