import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** An unsaved form. It stays on this device, outside lists and sync. */
export type Draft = {
  key: string;
  /** What she was writing, such as "evaluation". */
  noun: string;
  /** The screen that reopens it. */
  route: { name: string; params?: object };
  isNew: boolean;
  /** The record's id and only the fields she changed, so restoring it cannot undo a later edit to the others. */
  changes: Record<string, unknown>;
};

const slice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftKept(state, { payload }: PayloadAction<Draft>): void {
      state[payload.key] = payload;
    },
    draftDropped(state, { payload }: PayloadAction<string>): void {
      Reflect.deleteProperty(state, payload);
    },
  },
});

export const draftsReducer = slice.reducer;
export const { draftKept, draftDropped } = slice.actions;
