import { COLLECTION_NAMES, type CollectionName } from '@fairywren/common';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Bucket, FiledEntry, Records } from './records';
import type { RootState } from './state';

const queuedIn = weakMapMemoize((bucket: Bucket, collection: CollectionName): FiledEntry[] =>
  Object.values(bucket)
    .filter((entry) => entry.syncState === 'local')
    .map((entry) => ({ collection, entry })),
);

const queueOf = weakMapMemoize((records: Records) =>
  COLLECTION_NAMES.flatMap((collection) =>
    Object.values(records[collection]).flatMap((bucket) => queuedIn(bucket, collection)),
  ),
);

/** What the server does not have yet. It is derived, so there is no second list to drift. */
export function selectQueue(state: RootState): FiledEntry[] {
  return queueOf(state.records);
}
