import { createSlice } from '@reduxjs/toolkit';

/** What sync is doing now. It is never stored. */
export const syncActivityReducer = createSlice({
  name: 'syncActivity',
  initialState: {},
  reducers: {},
}).reducer;
