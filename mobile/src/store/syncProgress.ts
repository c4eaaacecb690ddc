import type { CollectionName } from '@fairywren/common';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Filed } from '../domain/collections';
import type { Stored, Waiting } from '../domain/stored';
import type { CloudDocument, Cursor } from '../services/cloud';

/** Stored after the records, so that it never runs ahead of them. */
type SyncProgress = {
  cursors: Partial<Record<CollectionName, Cursor>>;
  /** Whether this device has ever had everything. */
  filled: boolean;
  /** Documents that failed their checks. The cursor has passed them, so they are kept to try again. */
  unreadable: Partial<Record<CollectionName, CloudDocument[]>>;
  /** Failed uploads, by photo id. */
  uploads: Record<string, Waiting>;
  /** Deleted children and photos as they last were, until what they leave behind is cleared away. */
  departed: Filed<'children' | 'photos'>[];
  unwantedMediaKeys: string[];
  /** Edits that arrived from another device behind an unsaved form, by collection and id. */
  unseenEdits: Record<string, { before: Stored; theirs: Stored }>;
};

const slice = createSlice({
  name: 'syncProgress',
  initialState: (): SyncProgress => ({
    cursors: {},
    filled: false,
    unreadable: {},
    uploads: {},
    departed: [],
    unwantedMediaKeys: [],
    unseenEdits: {},
  }),
  reducers: {
    progressChanged(state, { payload }: PayloadAction<Partial<SyncProgress>>): void {
      Object.assign(state, payload);
    },
  },
});

export const syncProgressReducer = slice.reducer;
export const { progressChanged } = slice.actions;
