import { COLLECTION_NAMES, type CollectionName } from '@fairywren/common';
import unionBy from 'lodash/unionBy';

import { fromDocument } from './documents';
import { stopAll, type Stop, type SyncContext } from './jobs';
import { MINUTE } from './retries';
import { follows, type Entry } from '../domain/stored';
import type { Changes, CloudDocument } from '../services/cloud';
import { entriesPut, type FiledEntry } from '../store/records';
import { selectEntry } from '../store/selectors';
import type { AppThunk } from '../store/state';
import { pullChanged, pullsRetried, selectCaughtUp, selectConnected } from '../store/syncActivity';
import { progressChanged } from '../store/syncProgress';

/** An unsent edit gives way only to a version that follows it. Any other meets it when it is pushed. */
function replaces(theirs: Entry, held: Entry | undefined): boolean {
  if (!held) return true;
  return held.syncState === 'local' ? follows(theirs, held) : !follows(held, theirs);
}

/** Takes in versions that the server holds. */
export function receive(entries: FiledEntry[]): AppThunk {
  return (dispatch, getState) => {
    const news = entries.filter(({ collection, entry }) =>
      replaces(entry, selectEntry(getState(), collection, entry.id)),
    );
    if (news.length > 0) dispatch(entriesPut(news));
  };
}

function takeChanges(collection: CollectionName, { documents, cursor, current }: Changes): AppThunk {
  return (dispatch, getState) => {
    const { cursors, unreadable } = getState().syncProgress;
    const entries: FiledEntry[] = [];
    const rejected: CloudDocument[] = [];
    for (const document of unionBy(documents, unreadable[collection], 'id')) {
      const entry = fromDocument(collection, document);
      if (entry) entries.push({ collection, entry });
      else rejected.push(document);
    }

    if (cursor || documents.length + entries.length > 0) {
      dispatch(receive(entries));
      dispatch(
        progressChanged({
          cursors: { ...cursors, [collection]: cursor ?? cursors[collection] },
          unreadable: { ...unreadable, [collection]: rejected },
        }),
      );
    }
    dispatch(pullChanged({ collection, pull: current ? 'current' : 'behind' }));
    if (selectCaughtUp(getState())) dispatch(progressChanged({ filled: true }));
  };
}

/** Follows every collection from its cursor for as long as the device is connected. */
export function keepPulling({ store, cloud, uid }: SyncContext): Stop {
  const following = new Map<CollectionName, Stop>();
  let retry: ReturnType<typeof setTimeout> | undefined;

  function follow(collection: CollectionName): Stop {
    return cloud.collection(uid, collection).follow(store.getState().syncProgress.cursors[collection], {
      onChanges: (changes) => store.dispatch(takeChanges(collection, changes)),
      onFailure() {
        store.dispatch(pullChanged({ collection, pull: 'failed' }));
        following.delete(collection);
        clearTimeout(retry);
        retry = setTimeout(() => store.dispatch(pullsRetried()), MINUTE);
      },
    });
  }

  function letGo(): void {
    clearTimeout(retry);
    following.forEach((stop) => stop());
    following.clear();
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (selectConnected(state) && state.status.history === 'loaded') {
      for (const name of COLLECTION_NAMES) {
        if (!following.has(name) && state.syncActivity.pulls[name] !== 'failed')
          following.set(name, follow(name));
      }
    } else if (following.size > 0) letGo();
  });
  return stopAll([unsubscribe, letGo]);
}
