import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface SessionState {
  token: string | null;
}

/** Never persisted with the rest of the store: the token's home is `tokenStorage`. */
export const session = createSlice({
  name: "session",
  initialState: { token: null } as SessionState,
  reducers: {
    signedIn: (_state, { payload: token }: PayloadAction<string>) => ({ token }),
    signedOut: () => ({ token: null }),
  },
});

export const { signedIn, signedOut } = session.actions;
