import type { Entitlement } from '@fairywren/common';
import { createSlice } from '@reduxjs/toolkit';

type AccessState = { entitlement: Entitlement | null };

const slice = createSlice({
  name: 'access',
  initialState: (): AccessState => ({ entitlement: null }),
  reducers: {},
});

export const accessReducer = slice.reducer;

export function selectCanEdit(state: { access: AccessState }): boolean {
  return state.access.entitlement?.status !== 'expired';
}
