import {
  combineReducers,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { accessReducer } from './access';
import { dayRoundReducer } from './dayRound';
import { deviceReducer } from './device';
import { draftsReducer } from './drafts';
import { recordsReducer } from './records';
import { statusReducer } from './status';
import { syncActivityReducer } from './syncActivity';
import { syncProgressReducer } from './syncProgress';

export const rootReducer = combineReducers({
  records: recordsReducer,
  drafts: draftsReducer,
  device: deviceReducer,
  dayRound: dayRoundReducer,
  access: accessReducer,
  syncProgress: syncProgressReducer,
  syncActivity: syncActivityReducer,
  status: statusReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const UNSTORED_SLICES: (keyof RootState)[] = ['status', 'syncActivity'];
