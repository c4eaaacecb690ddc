import { createSlice } from '@reduxjs/toolkit';

/** Stored after the records, so that it never runs ahead of them. */
export const syncProgressReducer = createSlice({
  name: 'syncProgress',
  initialState: {},
  reducers: {},
}).reducer;
