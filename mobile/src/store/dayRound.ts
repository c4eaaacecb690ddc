import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Day } from '../domain/dates';

/** Children leave at different times, so "Send today home" remembers when each family's was last opened. */
const slice = createSlice({
  name: 'dayRound',
  initialState: {} as Record<string, Day>,
  reducers: {
    dayOpened(state, { payload }: PayloadAction<{ childId: string; date: Day }>): void {
      state[payload.childId] = payload.date;
    },
  },
});

export const dayRoundReducer = slice.reducer;
export const { dayOpened } = slice.actions;
