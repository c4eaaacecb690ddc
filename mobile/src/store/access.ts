import { accessEndsAt, type Entitlement } from '@fairywren/common';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

export type AccessState = {
  /** The server's last word: null for an account that has none, and absent until this device has heard. */
  entitlement?: Entitlement | null;
  /** An expired entitlement no longer says which it was. */
  wasTrial: boolean;
  /** The server has just been asked, so what this device remembers is no reason yet to ask her to pay. */
  awaiting: boolean;
  /** The time that access is judged by. Only the server can move it back. */
  now: number;
  /** What to add to the device's clock to get that time. */
  clockOffset: number;
};

export type Standing = 'unknown' | 'none' | 'trial' | 'active' | 'grace' | 'ended';

const slice = createSlice({
  name: 'access',
  initialState: (): AccessState => ({ wasTrial: false, awaiting: false, now: 0, clockOffset: 0 }),
  reducers: {
    entitlementHeard(state, { payload }: PayloadAction<Entitlement | null>): void {
      if (!isEqual(state.entitlement, payload)) state.entitlement = payload;
      if (payload?.status !== 'expired') state.wasTrial = payload?.status === 'trial';
      // One that has merely run past its date may have been renewed in the store.
      if (accessEndsAt(payload) === 0) state.awaiting = false;
    },
    answerAwaited(state, { payload }: PayloadAction<boolean>): void {
      state.awaiting = payload;
    },
    /** If the device's clock has been set back, time carries on from where it had reached. */
    clockRead(state, { payload }: PayloadAction<{ deviceTime: number; serverTime?: number }>): void {
      state.now = payload.serverTime ?? Math.max(state.now, payload.deviceTime + state.clockOffset);
      state.clockOffset = state.now - payload.deviceTime;
    },
  },
});

export const accessReducer = slice.reducer;
export const { entitlementHeard, answerAwaited, clockRead } = slice.actions;

type State = { access: AccessState };

export function selectEntitlement(state: State): AccessState['entitlement'] {
  return state.access.entitlement;
}

export function selectStanding({ access: { entitlement, now, awaiting } }: State): Standing {
  if (entitlement === undefined) return 'unknown';
  if (entitlement === null) return 'none';
  if (entitlement.status === 'expired') return 'ended';
  if (now >= accessEndsAt(entitlement)) return awaiting ? 'unknown' : 'ended';
  return now < entitlement.expiresAt ? entitlement.status : 'grace';
}

export function selectCanEdit({ access }: State): boolean {
  return access.now < accessEndsAt(access.entitlement);
}
