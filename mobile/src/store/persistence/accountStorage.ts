import { COLLECTION_NAMES, type CollectionName } from '@fairywren/common';
import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { UNDATED_BUCKET } from '../../domain/collections';
import type { Entry } from '../../domain/stored';
import type { KeyValueStorage } from '../../services/storage';
import { emptyRecords, type Bucket, type Records } from '../records';
import { arrangeRows } from './rows';

export type Snapshot = { records: Records } & Record<string, unknown>;

type AccountStorage = {
  /** Everything undated, and the months from the given one on. */
  readRecent: (firstMonth: string) => Promise<Snapshot>;
  /** The months that `readRecent` left. */
  readHistory: () => Promise<Records>;
  /** Writes only the rows that changed. Calls must not overlap. */
  write: (snapshot: Snapshot) => Promise<void>;
  erase: () => Promise<void>;
};

type RowAddress = {
  key: string;
  bucketKey: string;
  collection: CollectionName;
  month: string;
  index: number;
};
type WrittenBucket = { bucket: Bucket; rows: Entry[][] };

/** About a megabyte, which parses without holding up a tap. */
const ROWS_PER_READ = 16;

/**
 * One account's share of the device's storage: `records/<collection>/<month>/<n>` holds a list of entries,
 * and `state/<slice>` holds each other slice.
 */
export function createAccountStorage(storage: KeyValueStorage, uid: string): AccountStorage {
  const prefix = `account/${uid}/`;
  const recordsPrefix = `${prefix}records/`;
  const statePrefix = `${prefix}state/`;
  const writtenBuckets = new Map<string, WrittenBucket>();
  const writtenSlices = new Map<string, unknown>();
  let unread: RowAddress[] = [];

  function addressOf(key: string): RowAddress {
    const [collection, month = '', index] = key.slice(recordsPrefix.length).split('/');
    const bucketKey = key.slice(0, key.lastIndexOf('/'));
    return { key, bucketKey, collection: collection as CollectionName, month, index: Number(index) };
  }

  async function readRecords(addresses: RowAddress[]): Promise<Records> {
    const records = emptyRecords();
    const read = new Map<string, WrittenBucket>();
    // Later rows come first, since theirs is the copy to keep.
    for (const batch of chunk(
      sortBy(addresses, ({ index }) => -index),
      ROWS_PER_READ,
    )) {
      const values = new Map(await storage.multiGet(batch.map(({ key }) => key)));
      for (const { key, bucketKey, collection, month, index } of batch) {
        const value = values.get(key);
        if (!value) throw new Error(`The row ${key} is listed but could not be read`);
        const held = read.get(bucketKey) ?? { bucket: {}, rows: Array.from({ length: index }, () => []) };
        const row = (JSON.parse(value) as Entry[]).filter((entry) => !(entry.id in held.bucket));
        for (const entry of row) held.bucket[entry.id] = entry;
        held.rows[index] = row;
        read.set(bucketKey, held);
        records[collection][month] = held.bucket;
      }
    }
    read.forEach((held, bucketKey) => writtenBuckets.set(bucketKey, held));
    return records;
  }

  async function writeRecords(records: Records): Promise<void> {
    const changed = new Map<string, WrittenBucket>();
    const pairs: [string, string][] = [];
    for (const collection of COLLECTION_NAMES) {
      for (const [month, bucket] of Object.entries(records[collection])) {
        const bucketKey = `${recordsPrefix}${collection}/${month}`;
        const before = writtenBuckets.get(bucketKey);
        if (before?.bucket === bucket) continue;
        if (unread.some((address) => address.bucketKey === bucketKey)) {
          throw new Error(`${bucketKey} cannot be written until it has been read`);
        }
        const rows = arrangeRows(before?.rows ?? [], bucket);
        changed.set(bucketKey, { bucket, rows });
        rows.forEach((row, index) => {
          if (row !== before?.rows[index]) pairs.push([`${bucketKey}/${index}`, JSON.stringify(row)]);
        });
      }
    }
    // iOS writes the pairs one by one, so a moved entry must reach its new row before it leaves the old.
    if (pairs.length > 0) await storage.multiSet(pairs.reverse());
    changed.forEach((held, bucketKey) => writtenBuckets.set(bucketKey, held));
  }

  return {
    async readRecent(firstMonth) {
      const keys = await storage.getAllKeys();
      const [recent, older] = partition(
        keys.filter((key) => key.startsWith(recordsPrefix)).map(addressOf),
        ({ month }) => month === UNDATED_BUCKET || month >= firstMonth,
      );
      unread = older;
      const [records, slices] = await Promise.all([
        readRecords(recent),
        storage.multiGet(keys.filter((key) => key.startsWith(statePrefix))),
      ]);
      for (const [key, value] of slices) {
        if (value) writtenSlices.set(key.slice(statePrefix.length), JSON.parse(value));
      }
      return { ...Object.fromEntries(writtenSlices), records };
    },

    async readHistory() {
      const records = await readRecords(unread);
      unread = [];
      return records;
    },

    async write({ records, ...slices }) {
      // Records go first: the sync cursor and a dropped draft must never be stored ahead of them.
      await writeRecords(records);
      const changed = Object.entries(slices).filter(([name, value]) => writtenSlices.get(name) !== value);
      if (changed.length === 0) return;
      await storage.multiSet(changed.map(([name, value]) => [statePrefix + name, JSON.stringify(value)]));
      for (const [name, value] of changed) writtenSlices.set(name, value);
    },

    async erase() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}
