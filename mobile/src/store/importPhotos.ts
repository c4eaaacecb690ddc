import { commit } from './commit';
import { photoErrandSet } from './device';
import type { AppThunk } from './state';
import { today } from '../domain/dates';
import { newId } from '../domain/ids';
import type { PhotoMarks } from '../domain/records/photo';
import type { PhotoEncoder, PhotoFiles, PhotoPicker } from '../services/photos';

type PhotoTools = { encodePhoto: PhotoEncoder; photoFiles: PhotoFiles };

/** Re-encodes picked files one at a time, to spare memory, and gives the ids of those that were kept. */
export function importPhotos(
  uris: string[],
  marks: PhotoMarks,
  { encodePhoto, photoFiles }: PhotoTools,
): AppThunk<Promise<string[]>> {
  return async (dispatch) => {
    const photoIds: string[] = [];
    for (const uri of uris) {
      const id = newId();
      try {
        const { width, height, uris: encoded } = await encodePhoto(uri, marks.png);
        const bytes = await photoFiles.keep(id, 'full', encoded.full);
        await photoFiles.keep(id, 'thumbnail', encoded.thumbnail);
        const record = { id, width, height, bytes, date: today(), ...marks };
        dispatch(commit([{ collection: 'photos', record }], { evenIfReadOnly: true }));
        photoIds.push(id);
      } catch {
        await photoFiles.remove(id);
      }
      await photoFiles.discard(uri);
    }
    return photoIds;
  };
}

/** Takes in what she picked just before the system ended the app, for her form to claim when it reopens. */
export function recoverPhotos(picker: PhotoPicker, tools: PhotoTools): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const errand = getState().device.photoErrand;
    if (!errand || errand.recoveredIds) return;
    const recoveredIds = await dispatch(importPhotos(await picker.recover(), errand.marks, tools));
    dispatch(photoErrandSet(recoveredIds.length > 0 ? { ...errand, recoveredIds } : null));
  };
}
