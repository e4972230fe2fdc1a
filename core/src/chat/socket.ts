import { SECOND } from "../durations";
import type { ReadState } from "./channel";
import type { SendInput } from "./inputs";
import type { ChatMessage } from "./message";

/** While someone types, their client sends `chat.typing` this often. */
export const TYPING_REPEAT_MS = 3 * SECOND;
/** Others show it for this long, or until that person's message arrives. */
export const TYPING_SHOWN_MS = 5 * SECOND;

/**
 * Between them, `chat.message` and `chat.updated` carry each `rev` of a channel exactly once, so a
 * `rev` more than one past the last that a client applied means that it missed something.
 */
export interface ChatServerEvents {
  "chat.message": ChatMessage;
  /** The whole message, after an edit, deletion, reaction, pin or change to what it quotes. */
  "chat.updated": ChatMessage;
  "chat.typing": { channelId: string; userId: string };
  /** To the member's own devices, when they read or mute. */
  "chat.read": ReadState;
  /** To the user's own devices: all whom they now block. */
  "chat.blocks": { userIds: string[] };
}

export interface ChatClientEvents {
  "chat.send": { payload: SendInput; result: { message: ChatMessage } };
  "chat.typing": { payload: { channelId: string }; result: object };
}
