import { FORMAT_VERSION } from '@fairywren/common';
import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import { fromDocument, toDocument } from './documents';
import type { Job, SyncContext } from './jobs';
import { receive } from './pull';
import { afterFailure, waitOf } from './retries';
import { reconcile } from '../domain/conflicts/reconcile';
import { isLive, type Entry } from '../domain/stored';
import { selectCanEdit } from '../store/access';
import { selectQueue } from '../store/queue';
import { entriesPut, type FiledEntry } from '../store/records';
import { selectEntry } from '../store/selectors';
import type { RootState } from '../store/state';
import { selectConnected } from '../store/syncActivity';

const AT_ONCE = 10;

/** Other devices clear up after a deleted child or photo, so they hear of these last, with the rest in hand. */
function turnOf({ collection, entry }: FiledEntry): number {
  return isLive(entry) ? -1 : ['children', 'photos'].indexOf(collection);
}

/** The queue in sending order, less what the server takes only with a subscription while there is none. */
export const selectSendable = createSelector(
  [selectQueue, (state: RootState) => selectCanEdit(state)],
  (queue, canEdit) =>
    sortBy(
      queue.filter(({ collection, entry }) => canEdit || collection === 'profile' || !isLive(entry)),
      turnOf,
    ),
);

/** Gives what the server holds afterwards: the record, and the conflict copy if one was made. */
async function send({ cloud, uid }: SyncContext, { collection, entry }: FiledEntry): Promise<FiledEntry[]> {
  const { settled } = await cloud.collection(uid, collection).transact(entry.id, (held) => {
    const theirs = held && fromDocument(collection, held);
    if (held && !theirs) throw new Error('The server’s version cannot be read, so it is not replaced');
    const { kept, copy } = reconcile(collection, entry, theirs);
    const versions = compact([kept, copy]);
    const changed = versions.filter((version) => version !== theirs && version.format <= FORMAT_VERSION);
    return { settled: versions.map(toDocument), writes: changed.map(toDocument) };
  });
  return settled.map((document) => ({ collection, entry: { ...document, syncState: 'synced' } as Entry }));
}

/** Sends the queue, each record in a transaction of its own, so that one can fail alone. */
export function pushing(context: SyncContext): Job {
  const { store, flush } = context;
  return {
    wait: (state) =>
      (selectConnected(state) ? min(selectSendable(state).map(({ entry }) => waitOf(entry))) : undefined) ??
      Infinity,

    async work() {
      const before = store.getState();
      const batch = selectSendable(before)
        .filter(({ entry }) => waitOf(entry) === 0)
        .slice(0, AT_ONCE);
      // The device must not forget a version that the server has from it.
      await flush();
      const results = await Promise.all(batch.map((filed) => send(context, filed).catch(() => undefined)));
      store.dispatch(receive(compact(results).flat()));

      // A try that lost its connection on the way does not count, nor one for a version since replaced.
      const after = store.getState();
      if (after.syncActivity.connections !== before.syncActivity.connections) return;
      const failed = batch
        .filter(({ collection, entry }) => selectEntry(after, collection, entry.id) === entry)
        .map(({ collection, entry }) => ({ collection, entry: { ...entry, ...afterFailure(entry) } }));
      if (failed.length > 0) store.dispatch(entriesPut(failed));
    },
  };
}
