import { COLLECTION_NAMES, FORMAT_VERSION, type CollectionName } from '@fairywren/common';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Bucket, FiledEntry, Records } from './records';
import type { RootState } from './state';
import { isLive, type Entry } from '../domain/stored';

/** Makes a selector across every collection, which looks through a month again only when it changes. */
function entriesWhere(test: (entry: Entry) => boolean): (state: RootState) => FiledEntry[] {
  const inBucket = weakMapMemoize((bucket: Bucket, collection: CollectionName): FiledEntry[] =>
    Object.values(bucket)
      .filter(test)
      .map((entry) => ({ collection, entry })),
  );
  const inRecords = weakMapMemoize((records: Records) =>
    COLLECTION_NAMES.flatMap((collection) =>
      Object.values(records[collection]).flatMap((bucket) => inBucket(bucket, collection)),
    ),
  );
  return (state) => inRecords(state.records);
}

/** What the server does not have yet. It is derived, so there is no second list to drift. */
export const selectQueue = entriesWhere((entry) => entry.syncState === 'local');

export const selectConflictCopies = entriesWhere((entry) => isLive(entry) && entry.conflictOf !== undefined);

/** What a later release wrote. It is kept as it came, and shown once the app is updated. */
export const selectNewerRecords = entriesWhere((entry) => entry.format > FORMAT_VERSION && !entry.deletedAt);
