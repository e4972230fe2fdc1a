import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SavedConversation } from "@/lib/chat/ports";

interface Entry {
  channelId: string;
  copy: SavedConversation;
  /** In characters, as stored. */
  size: number;
}

/** For all chats together. Android can't read back a stored value of over 2 MB. */
export const CHAT_COPIES_LIMIT = 600_000;

/** The recent messages of the chats most recently active, newest first. */
export const chatCopies = createSlice({
  name: "chatCopies",
  initialState: { entries: [] as Entry[] },
  reducers: {
    chatCopied(state, { payload }: PayloadAction<Omit<Entry, "size">>) {
      const entry = { ...payload, size: JSON.stringify(payload).length };
      let room = CHAT_COPIES_LIMIT;
      state.entries = [
        entry,
        ...state.entries.filter(({ channelId }) => channelId !== entry.channelId),
      ].filter(({ size }) => {
        if (size > room) return false;
        room -= size;
        return true;
      });
    },
    chatCopyErased(state, { payload: erased }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ channelId }) => channelId !== erased);
    },
  },
});

export const { chatCopied, chatCopyErased } = chatCopies.actions;
