import { COLLECTION_NAMES, type CollectionName } from '@fairywren/common';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type PullState = 'behind' | 'current' | 'failed';

/** Whether there is a network, and whether the sign-in service knows this account. Each starts unknown. */
export type Connection = { online?: boolean; signedIn?: boolean };

/** What sync is doing now. It is never stored. */
type SyncActivity = Connection & {
  /** Counts the changes of connection. */
  connections: number;
  pulls: Partial<Record<CollectionName, PullState>>;
};

const slice = createSlice({
  name: 'syncActivity',
  initialState: (): SyncActivity => ({ connections: 0, pulls: {} }),
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Connection>): void {
      Object.assign(state, payload, { connections: state.connections + 1, pulls: {} });
    },
    pullChanged(state, { payload }: PayloadAction<{ collection: CollectionName; pull: PullState }>): void {
      state.pulls[payload.collection] = payload.pull;
    },
    pullsRetried({ pulls }): void {
      for (const name of COLLECTION_NAMES) if (pulls[name] === 'failed') pulls[name] = 'behind';
    },
  },
  selectors: {
    selectConnected: ({ online, signedIn }): boolean => online === true && signedIn === true,
    /** Whether this device has everything that the server has. */
    selectCaughtUp: ({ pulls }): boolean => COLLECTION_NAMES.every((name) => pulls[name] === 'current'),
    selectPullFailed: ({ pulls }): boolean => Object.values(pulls).includes('failed'),
  },
});

export const syncActivityReducer = slice.reducer;
export const { connectionChanged, pullChanged, pullsRetried } = slice.actions;
export const { selectConnected, selectCaughtUp, selectPullFailed } = slice.selectors;
