import { COLLECTION_NAMES } from '@fairywren/common';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import unionBy from 'lodash/unionBy';

import { onEntriesPut, type Job, type Stop, type SyncContext } from './jobs';
import { unwantMedia } from './media';
import { waitOf } from './retries';
import type { Change, Filed } from '../domain/collections';
import type { Child } from '../domain/records/child';
import type { Photo } from '../domain/records/photo';
import { removeChild } from '../domain/removeChild';
import { contentOf, isLive, UNDO_MS, type Waiting } from '../domain/stored';
import { summarise } from '../domain/summary';
import { commit } from '../store/commit';
import { photosSettled } from '../store/device';
import { selectChildren } from '../store/people';
import { selectQueue } from '../store/queue';
import type { Records } from '../store/records';
import { createIndex, selectEntry, selectEverything, selectRecord } from '../store/selectors';
import type { AppStore, RootState } from '../store/state';
import { selectCaughtUp } from '../store/syncActivity';
import { progressChanged } from '../store/syncProgress';

/** Clearing up after a child reads every record, so it does not follow each change. */
const REST_MS = 2000;

const PHOTO_USERS = COLLECTION_NAMES.map((collection) =>
  createIndex(collection, (record) => summarise({ collection, record } as Filed).photoIds),
);

function isInRecord(state: RootState, photoId: string): boolean {
  return PHOTO_USERS.some((select) => select(state, photoId, 'withConflictCopies').length > 0);
}

function isInDraft({ drafts, device }: RootState, photoId: string): boolean {
  return JSON.stringify([drafts, device.photoErrand]).includes(photoId);
}

function write(store: AppStore, changes: Change[]): void {
  store.dispatch(commit(changes, { evenIfReadOnly: true }));
}

/** Deletes the photos that this device added or let go of, once Undo has lapsed, unless something uses them. */
export function droppingLoosePhotos(store: AppStore): Job {
  let undo: Waiting & { ids?: string[] } = {};

  function decidable(state: RootState): string[] {
    return state.device.loosePhotoIds.filter((id) => {
      const photo = selectRecord(state, 'photos', id);
      // Another device may have found a use for any photo that it has heard of.
      const unshared = !photo || (photo.syncState === 'local' && photo.revision === 1);
      return (unshared || selectCaughtUp(state)) && !isInDraft(state, id);
    });
  }

  return {
    wait(state) {
      const ids = state.device.loosePhotoIds;
      if (ids !== undo.ids) undo = { ids, notBefore: Date.now() + UNDO_MS };
      return state.status.openEditors === 0 && decidable(state).length > 0 ? waitOf(undo) : Infinity;
    },
    async work() {
      const state = store.getState();
      const unused = decidable(state).filter((id) => !isInRecord(state, id));
      write(
        store,
        unused.map((deleteId) => ({ collection: 'photos', deleteId })),
      );
      store.dispatch(photosSettled(decidable(state)));
    },
  };
}

/** Removes what was made for a child without knowing of the deletion, and says whether that is finished. */
function clearUpChild(store: AppStore, child: Child): boolean {
  const state = store.getState();
  if (!selectCaughtUp(state) || selectEntry(state, 'children', child.id)?.syncState === 'local') return false;
  const records = [
    ...selectEverything(state, 'withConflictCopies'),
    ...state.syncProgress.departed.filter(({ collection }) => collection === 'photos'),
  ];
  write(store, removeChild(child, selectChildren(state), records));
  // Anything still to be sent may yet meet a conflict, whose copy would bring the child back.
  return selectQueue(store.getState()).length === 0;
}

/** Removes a deleted photo's files and upload, and says whether that is finished. */
async function clearUpPhoto({ store, photoFiles }: SyncContext, photo: Photo): Promise<boolean> {
  const state = store.getState();
  if (selectEntry(state, 'photos', photo.id)?.syncState === 'synced' && !selectCaughtUp(state)) return false;

  const ofDeletedChild = photo.childIds?.some((id) => selectEntry(state, 'children', id)?.deletedAt);
  const used = isInRecord(state, photo.id) || isInDraft(state, photo.id);
  if (used && !ofDeletedChild && (await photoFiles.uri(photo.id, 'full'))) {
    // The device that deleted it did not know of this use. It may have known more of who is in it.
    write(store, [{ collection: 'photos', record: { ...photo, mediaKey: undefined, childIds: null } }]);
  } else await photoFiles.remove(photo.id);
  store.dispatch(unwantMedia(compact([photo.mediaKey])));
  return true;
}

async function clearUpDeparted(context: SyncContext): Promise<void> {
  const { store } = context;
  const finished: Filed<'children' | 'photos'>[] = [];
  for (const filed of store.getState().syncProgress.departed) {
    const { collection, record } = filed;
    const undone = !selectEntry(store.getState(), collection, record.id)?.deletedAt;
    if (
      undone ||
      (collection === 'children' ? clearUpChild(store, record) : await clearUpPhoto(context, record))
    ) {
      finished.push(filed);
    }
  }
  if (finished.length === 0) return;
  const { departed, uploads } = store.getState().syncProgress;
  const ids = finished.map(({ record }) => record.id);
  store.dispatch(progressChanged({ departed: difference(departed, finished), uploads: omit(uploads, ids) }));
}

/** A tombstone holds no name or key, so these are noted as it takes a child's or a photo's place. */
export function noteDepartures(store: AppStore): Stop {
  return onEntriesPut(store, (puts) => {
    const gone = puts.flatMap(({ collection, entry, previous }) =>
      (collection === 'children' || collection === 'photos') &&
      entry.deletedAt &&
      isLive(previous) &&
      !previous.conflictOf
        ? ({ collection, record: contentOf(previous) } as Filed<typeof collection>)
        : [],
    );
    if (gone.length === 0) return;
    const departed = unionBy(gone, store.getState().syncProgress.departed, ({ record }) => record.id);
    store.dispatch(progressChanged({ departed }));
  });
}

/** Clears away what deletions leave behind, once Undo has lapsed and no form is open. */
export function clearingUp(context: SyncContext): Job {
  let last: Waiting & { records?: Records; caughtUp?: boolean } = {};
  return {
    wait(state) {
      const { departed } = state.syncProgress;
      const unchanged = last.records === state.records && last.caughtUp === selectCaughtUp(state);
      if (departed.length === 0 || unchanged || state.status.openEditors > 0) return Infinity;
      const entries = departed.map(({ collection, record }) => selectEntry(state, collection, record.id));
      return Math.max(waitOf(last), ...entries.filter((entry) => !entry?.attempts).map(waitOf));
    },
    async work() {
      const state = context.store.getState();
      await clearUpDeparted(context);
      last = { records: state.records, caughtUp: selectCaughtUp(state), notBefore: Date.now() + REST_MS };
    },
  };
}
