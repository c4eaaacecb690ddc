import difference from 'lodash/difference';
import min from 'lodash/min';
import omit from 'lodash/omit';
import union from 'lodash/union';

import type { Job, SyncContext } from './jobs';
import { afterFailure, waitOf } from './retries';
import type { MediaStore } from '../services/mediaStore';
import { commit } from '../store/commit';
import { createIndex, selectRecord } from '../store/selectors';
import type { AppThunk, RootState } from '../store/state';
import { selectConnected } from '../store/syncActivity';
import { progressChanged } from '../store/syncProgress';

const selectByUpload = createIndex('photos', ({ mediaKey, syncState }) => [mediaKey ? syncState : 'pending']);

/** An uploaded photo is not backed up until the server has its key, too. */
export function countPhotosNotBackedUp(state: RootState): number {
  return selectByUpload(state, 'pending').length + selectByUpload(state, 'local').length;
}

export function unwantMedia(mediaKeys: string[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      progressChanged({ unwantedMediaKeys: union(getState().syncProgress.unwantedMediaKeys, mediaKeys) }),
    );
  };
}

/** Uploads this device's photos, one at a time. */
export function uploading({ store, photoFiles }: SyncContext, mediaStore: MediaStore): Job {
  const elsewhere = new Set<string>();

  function waitsIn(state: RootState): { id: string; wait: number }[] {
    return (selectConnected(state) ? selectByUpload(state, 'pending') : [])
      .filter(({ id }) => !elsewhere.has(id))
      .map(({ id }) => ({ id, wait: waitOf(state.syncProgress.uploads[id]) }));
  }

  async function upload(id: string, uri: string): Promise<void> {
    const { connections } = store.getState().syncActivity;
    const mediaKey = await mediaStore.put(uri).catch(() => undefined);
    const state = store.getState();
    const { uploads } = state.syncProgress;
    const photo = selectRecord(state, 'photos', id);
    if (mediaKey === undefined) {
      if (state.syncActivity.connections !== connections) return;
      store.dispatch(progressChanged({ uploads: { ...uploads, [id]: afterFailure(uploads[id]) } }));
    } else if (photo) {
      store.dispatch(
        commit([{ collection: 'photos', record: { ...photo, mediaKey } }], { evenIfReadOnly: true }),
      );
      if (uploads[id]) store.dispatch(progressChanged({ uploads: omit(uploads, id) }));
    } else store.dispatch(unwantMedia([mediaKey]));
  }

  return {
    wait: (state) => min(waitsIn(state).map(({ wait }) => wait)) ?? Infinity,
    async work() {
      for (const { id } of waitsIn(store.getState()).filter(({ wait }) => wait === 0)) {
        const uri = await photoFiles.uri(id, 'full');
        if (uri) return upload(id, uri);
        elsewhere.add(id);
      }
    },
  };
}

/** Removes the uploads of deleted photos, however long that takes. */
export function removingMedia({ store }: SyncContext, mediaStore: MediaStore): Job {
  const unwanted = (): string[] => store.getState().syncProgress.unwantedMediaKeys;
  return {
    wait: (state) => (selectConnected(state) && unwanted().length > 0 ? 0 : Infinity),
    async work() {
      const removed: string[] = [];
      for (const key of unwanted())
        await mediaStore.remove(key).then(
          () => removed.push(key),
          () => undefined,
        );
      if (removed.length === 0) throw new Error('No photo could be removed');
      store.dispatch(progressChanged({ unwantedMediaKeys: difference(unwanted(), removed) }));
    },
  };
}
