import type { ChatMessage } from "@paddlerack/core/chat/message";
import type { Realtime } from "../platform/realtime/realtime";

// A broadcast costs a write for each member, almost whatever its size.
const RUSH_INTERVAL_MS = 60;
/** This many in one commit start a rush, and this many an interval keep it going. */
const RUSH_SIZE = 5;

type ChatEvent = "chat.message" | "chat.updated";
type Held = { event: ChatEvent; messages: ChatMessage[] }[];

/** For each server, the channels in a rush and what is waiting for their next broadcast. */
const rushes = new WeakMap<Realtime, Map<string, Held>>();

/**
 * Tells the room at once while the channel is quiet. In a rush, what follows is gathered, in
 * order, into one broadcast an interval. Acknowledgements never wait.
 */
export function broadcast(
  realtime: Realtime,
  channelId: string,
  event: ChatEvent,
  messages: ChatMessage[],
): void {
  const channels = rushes.get(realtime) ?? new Map<string, Held>();
  rushes.set(realtime, channels);
  const held = channels.get(channelId);
  if (held) {
    const last = held.at(-1);
    if (last?.event === event) last.messages.push(...messages);
    else held.push({ event, messages: [...messages] });
    return;
  }
  realtime.emit({ channelId }, event, ...messages);
  if (event === "chat.message" && messages.length >= RUSH_SIZE) gather();

  function gather(): void {
    const waiting: Held = [];
    channels.set(channelId, waiting);
    setTimeout(() => {
      for (const run of waiting) realtime.emit({ channelId }, run.event, ...run.messages);
      if (waiting.flatMap((run) => run.messages).length >= RUSH_SIZE) gather();
      else channels.delete(channelId);
    }, RUSH_INTERVAL_MS);
  }
}
