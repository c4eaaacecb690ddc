import { COLLECTION_NAMES, type CollectionName } from '@fairywren/common';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';

import { bucketOf } from '../domain/collections';
import type { Entry } from '../domain/stored';

export type Bucket<C extends CollectionName = CollectionName> = Record<string, Entry<C>>;
export type Buckets<C extends CollectionName = CollectionName> = Record<string, Bucket<C>>;

/** Collection, then month, then id. A write replaces one month, so its cost does not grow with history. */
export type Records = Record<CollectionName, Buckets>;

export type FiledEntry = { collection: CollectionName; entry: Entry };

/** Puts finished entries in place. Her own edits reach this through `commit`. */
export const entriesPut = createAction<FiledEntry[]>('records/entriesPut');
export const historyLoaded = createAction<Records>('records/historyLoaded');

export function emptyRecords(): Records {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, {}])) as Records;
}

function intoBuckets(entries: FiledEntry[]): Records {
  const records = emptyRecords();
  for (const { collection, entry } of entries) {
    (records[collection][bucketOf(collection, entry.id)] ??= {})[entry.id] = entry;
  }
  return records;
}

/** Untouched collections and buckets keep their identity, which selectors and storage rely on. */
function overlay(under: Records, over: Records): Records {
  return mapValues(under, (buckets, collection) => {
    const changed = mapValues(over[collection as CollectionName], (bucket, month) =>
      buckets[month] ? { ...buckets[month], ...bucket } : bucket,
    );
    return Object.keys(changed).length > 0 ? { ...buckets, ...changed } : buckets;
  });
}

/** Written without Immer, which would walk and freeze every record of a ten-year history. */
export function recordsReducer(state: Records = emptyRecords(), action: UnknownAction): Records {
  if (entriesPut.match(action)) return overlay(state, intoBuckets(action.payload));
  if (historyLoaded.match(action)) return overlay(action.payload, state);
  return state;
}
