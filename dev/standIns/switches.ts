import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoreMode } from './billing';
import type { MediaMode } from './mediaStore';

type Switches = {
  panelOpen: boolean;
  store: StoreMode;
  uploads: MediaMode;
  cameraDenied: boolean;
  offline: boolean;
};

const { reducer, actions } = createSlice({
  name: 'switches',
  initialState: (): Switches => ({
    panelOpen: false,
    store: 'working',
    uploads: 'working',
    cameraDenied: false,
    offline: false,
  }),
  reducers: { flipped: (state, { payload }: PayloadAction<Partial<Switches>>) => ({ ...state, ...payload }) },
});

/** How the stand-ins behave. Restarting the app puts everything back to working. */
export const switches = configureStore({ reducer });

export function flip(changes: Partial<Switches>): void {
  switches.dispatch(actions.flipped(changes));
}

export function watchOffline(listener: (offline: boolean) => unknown): () => void {
  let { offline } = switches.getState();
  return switches.subscribe(() => {
    if (switches.getState().offline === offline) return;
    offline = !offline;
    listener(offline);
  });
}
