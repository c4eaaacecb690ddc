import { FORMAT_VERSION } from '@fairywren/common';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import { selectCanEdit } from './access';
import { photosLoosened } from './device';
import { entriesPut, type FiledEntry } from './records';
import { selectEntry } from './selectors';
import type { AppThunk } from './state';
import { COLLECTIONS, type Change, type Content, type Filed } from '../domain/collections';
import { contentOf, isLive, revise } from '../domain/stored';
import { summarise } from '../domain/summary';

export type CommitOptions = {
  /** For what must work without a subscription: Undo, removing a child, answering the privacy gate. */
  evenIfReadOnly?: boolean;
};

function needsSubscription(change: Change): boolean {
  return 'record' in change && change.collection !== 'profile';
}

/** Checked and trimmed, and without undefined fields, so it equals what storage and the server give back. */
function cleaned({ collection, record }: Filed): Content {
  return JSON.parse(JSON.stringify(COLLECTIONS[collection].schema.parse(record))) as Content;
}

function photoIdsIn(collection: Filed['collection'], record: Content | null): string[] {
  return record ? summarise({ collection, record } as Filed).photoIds : [];
}

/**
 * The one way her edits reach the records. It returns the changes that would undo them, or null when
 * the account is read-only, and throws on a record that fails its schema.
 */
export function commit(changes: Change[], { evenIfReadOnly }: CommitOptions = {}): AppThunk<Change[] | null> {
  return (dispatch, getState) => {
    const state = getState();
    if (!evenIfReadOnly && changes.some(needsSubscription) && !selectCanEdit(state)) return null;

    const writer = { deviceId: state.device.id, now: Date.now() };
    const entries: FiledEntry[] = [];
    const undo: Change[] = [];
    const loosePhotoIds: string[] = [];
    for (const change of changes) {
      const { collection } = change;
      const id = 'record' in change ? change.record.id : change.deleteId;
      const previous = selectEntry(state, collection, id);
      const before = isLive(previous) ? contentOf(previous) : null;
      const after = 'record' in change ? cleaned(change) : null;
      if (isEqual(before, after)) continue;
      if (previous && previous.format > FORMAT_VERSION) {
        throw new Error('A newer version of Fairywren wrote this record. Update the app to change it.');
      }

      entries.push({ collection, entry: revise(id, previous, after, writer) });
      undo.push(before ? ({ collection, record: before } as Filed) : { collection, deleteId: id });
      loosePhotoIds.push(...difference(photoIdsIn(collection, before), photoIdsIn(collection, after)));
      if (collection === 'photos' && !before) loosePhotoIds.push(id);
    }

    if (entries.length > 0) dispatch(entriesPut(entries));
    if (loosePhotoIds.length > 0) dispatch(photosLoosened(loosePhotoIds));
    return undo;
  };
}
