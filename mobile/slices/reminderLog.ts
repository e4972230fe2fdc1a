import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** A game's reminder on this phone. Once `at` has passed it has shown, one way or the other. */
export interface LoggedReminder {
  startAt: string;
  at: number;
}
export type ReminderLog = Record<string, LoggedReminder>;

export const reminderLog = createSlice({
  name: "reminderLog",
  initialState: { byGame: {} as ReminderLog },
  reducers: {
    remindersLogged: (_state, { payload: byGame }: PayloadAction<ReminderLog>) => ({ byGame }),
  },
});

export const { remindersLogged } = reminderLog.actions;
