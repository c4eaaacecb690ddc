import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import union from 'lodash/union';

import { newId } from '../domain/ids';
import type { PhotoMarks } from '../domain/records/photo';

/** Android may end the app behind the camera or album; this says where the photos were going. */
export type PhotoErrand = { target: string; marks: PhotoMarks; recoveredIds?: string[] };

type DeviceState = {
  /** New whenever this account's storage is, so a wiped phone never passes for its former self. */
  id: string;
  /** Photos that this device added or let go of, and so may delete once nothing uses them. */
  loosePhotoIds: string[];
  photoErrand: PhotoErrand | null;
};

const slice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({ id: newId(), loosePhotoIds: [], photoErrand: null }),
  reducers: {
    photosLoosened(state, { payload }: PayloadAction<string[]>): void {
      state.loosePhotoIds = union(state.loosePhotoIds, payload);
    },
    photosSettled(state, { payload }: PayloadAction<string[]>): void {
      state.loosePhotoIds = difference(state.loosePhotoIds, payload);
    },
    photoErrandSet(state, { payload }: PayloadAction<PhotoErrand | null>): void {
      state.photoErrand = payload;
    },
  },
});

export const deviceReducer = slice.reducer;
export const { photosLoosened, photosSettled, photoErrandSet } = slice.actions;
