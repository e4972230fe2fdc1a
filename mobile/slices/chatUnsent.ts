import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Draft } from "@/lib/chat/draft";
import type { Outgoing } from "@/lib/chat/ports";

interface Unsent {
  draft?: Draft;
  outbox?: Outgoing[];
}

/** What exists only on this device, by channel. It is never dropped to make room. */
export const chatUnsent = createSlice({
  name: "chatUnsent",
  initialState: { channels: {} as Record<string, Unsent> },
  reducers: {
    unsentChanged(
      state,
      { payload: { channelId, ...unsent } }: PayloadAction<Unsent & { channelId: string }>,
    ) {
      state.channels[channelId] = { ...state.channels[channelId], ...unsent };
    },
    unsentErased(state, { payload: erased }: PayloadAction<string>) {
      state.channels = Object.fromEntries(
        Object.entries(state.channels).filter(([id]) => id !== erased),
      );
    },
  },
});

export const { unsentChanged, unsentErased } = chatUnsent.actions;
