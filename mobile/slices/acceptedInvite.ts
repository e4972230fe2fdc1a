import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The code on which someone tapped Join, kept through sign-up, reloads and the paywall. */
export const acceptedInvite = createSlice({
  name: "acceptedInvite",
  initialState: { code: null as string | null },
  reducers: {
    inviteAccepted: (_state, { payload: code }: PayloadAction<string>) => ({ code }),
    inviteSettled: () => ({ code: null }),
  },
});

export const { inviteAccepted, inviteSettled } = acceptedInvite.actions;
