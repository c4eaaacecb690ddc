import { COLLECTION_NAMES, type CollectionName } from '@fairywren/common';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Bucket, Buckets } from './records';
import type { RootState } from './state';
import { bucketOf, type Filed } from '../domain/collections';
import { isLive, type Entry, type Stored } from '../domain/stored';

export function selectBuckets<C extends CollectionName>(state: RootState, collection: C): Buckets<C> {
  return state.records[collection] as Buckets<C>;
}

/** A record, its tombstone, or nothing. */
export function selectEntry<C extends CollectionName>(
  state: RootState,
  collection: C,
  id: string,
): Entry<C> | undefined {
  return selectBuckets(state, collection)[bucketOf(collection, id)]?.[id];
}

export function selectRecord<C extends CollectionName>(
  state: RootState,
  collection: C,
  id: string | undefined,
): Stored<C> | undefined {
  const entry = id === undefined ? undefined : selectEntry(state, collection, id);
  return isLive(entry) ? entry : undefined;
}

/** Lists show conflict copies, marked. Totals, suggestions and exports leave them out, which is the default. */
type Reach = 'originals' | 'withConflictCopies';

const recordsIn = weakMapMemoize(<C extends CollectionName>(bucket: Bucket<C>, reach: Reach): Stored<C>[] =>
  Object.values(bucket).filter(
    (entry): entry is Stored<C> => isLive(entry) && (reach === 'withConflictCopies' || !entry.conflictOf),
  ),
);

const allIn = weakMapMemoize(<C extends CollectionName>(buckets: Buckets<C>, reach: Reach): Stored<C>[] =>
  Object.values(buckets).flatMap((bucket) => recordsIn<C>(bucket, reach)),
);

/** In no particular order. The same array comes back until the collection changes. */
export function selectAll<C extends CollectionName>(
  state: RootState,
  collection: C,
  reach: Reach = 'originals',
): Stored<C>[] {
  return allIn<C>(selectBuckets(state, collection), reach);
}

type IndexOptions<C extends CollectionName> = {
  /** Sorts the results by this day, latest first. */
  newestBy?: (record: Stored<C>) => string;
};

export function newestFirst<T extends { createdAt: number }>(
  records: T[],
  dayOf: (record: T) => string,
): T[] {
  return [...records].sort((a, b) => {
    if (dayOf(a) === dayOf(b)) return b.createdAt - a.createdAt;
    return dayOf(a) < dayOf(b) ? 1 : -1;
  });
}

/**
 * Makes a selector for the records filed under a key. Each month is indexed once, and again only when it
 * changes, and the same array comes back until the collection does.
 */
export function createIndex<C extends CollectionName>(
  collection: C,
  keysOf: (record: Stored<C>) => (string | undefined)[],
  { newestBy }: IndexOptions<C> = {},
): (state: RootState, key: string, reach?: Reach) => Stored<C>[] {
  const indexOf = weakMapMemoize((bucket: Bucket<C>, reach: Reach) => {
    const index = new Map<string | undefined, Stored<C>[]>();
    for (const record of recordsIn<C>(bucket, reach)) {
      for (const key of keysOf(record)) {
        const filed = index.get(key);
        if (!filed) index.set(key, [record]);
        else if (filed.at(-1) !== record) filed.push(record);
      }
    }
    return index;
  });
  const lookUp = weakMapMemoize((buckets: Buckets<C>, key: string, reach: Reach) => {
    const found = Object.values(buckets).flatMap((bucket) => indexOf(bucket, reach).get(key) ?? []);
    return newestBy ? newestFirst(found, newestBy) : found;
  });
  return (state, key, reach = 'originals') => lookUp(selectBuckets(state, collection), key, reach);
}

/** Every record there is, for the rare jobs that must see them all. */
export function selectEverything(state: RootState, reach: Reach = 'originals'): Filed[] {
  return COLLECTION_NAMES.flatMap((collection) =>
    selectAll(state, collection, reach).map((record) => ({ collection, record }) as Filed),
  );
}
