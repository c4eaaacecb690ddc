import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { historyLoaded } from './records';

/** What is true of this run only. It is never stored. */
type Status = { history: 'loading' | 'failed' | 'loaded'; storageFailing: boolean; openEditors: number };

const slice = createSlice({
  name: 'status',
  initialState: (): Status => ({ history: 'loading', storageFailing: false, openEditors: 0 }),
  reducers: {
    statusChanged(state, { payload }: PayloadAction<Partial<Status>>): void {
      Object.assign(state, payload);
    },
    editorsCounted(state, { payload }: PayloadAction<1 | -1>): void {
      state.openEditors += payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(historyLoaded, (state) => {
      state.history = 'loaded';
    }),
});

export const statusReducer = slice.reducer;
export const { statusChanged, editorsCounted } = slice.actions;
