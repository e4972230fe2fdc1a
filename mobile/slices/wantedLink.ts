import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The link that someone opened before they had signed in and set up a profile. */
export const wantedLink = createSlice({
  name: "wantedLink",
  initialState: { path: null as string | null },
  reducers: { linkWanted: (_state, { payload: path }: PayloadAction<string | null>) => ({ path }) },
});

export const { linkWanted } = wantedLink.actions;
