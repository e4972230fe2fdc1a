import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Failure } from "@/lib/failure";
import type { Tag } from "./api";

/** A change that is safe to send twice: a creation's body carries a `clientId`. */
export interface Write {
  /** Names it in the pending list: "New game: Tuesday doubles". */
  label: string;
  method: "POST" | "PUT" | "PATCH" | "DELETE";
  /** Below `/api`. */
  url: string;
  body?: unknown;
  /** Invalidated once the server has it. */
  tags?: Tag[];
  /** The form that can correct it after a refusal; it is opened with `mend=<id>` added. */
  mendRoute?: string;
}

export interface QueuedWrite extends Write {
  id: string;
  queuedAt: string;
  /** Set once the server has refused it. It then waits for its author, not for a connection. */
  failure?: Failure;
}

export const queuedWrites = createSlice({
  name: "queuedWrites",
  initialState: { writes: [] as QueuedWrite[] },
  reducers: {
    writeQueued(state, { payload }: PayloadAction<QueuedWrite>) {
      state.writes.push(payload);
    },
    writeRemoved(state, { payload: id }: PayloadAction<string>) {
      state.writes = state.writes.filter((write) => write.id !== id);
    },
    writeRefused(state, { payload }: PayloadAction<{ id: string; failure: Failure }>) {
      const write = state.writes.find(({ id }) => id === payload.id);
      if (write) write.failure = payload.failure;
    },
    writeRetried(state, { payload }: PayloadAction<string>) {
      const write = state.writes.find(({ id }) => id === payload);
      if (write) delete write.failure;
    },
  },
});

export const { writeQueued, writeRemoved, writeRefused, writeRetried } = queuedWrites.actions;
