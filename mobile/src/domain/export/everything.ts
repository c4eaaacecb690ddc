import { COLLECTION_NAMES, FORMAT_VERSION, type CollectionName } from '@fairywren/common';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { toDay } from '../dates';
import type { Framework, Tag } from '../records/tag';
import { contentOf, type Stored } from '../stored';
import type { Bundle } from './bundle';
import { safeName } from './fileNames';

const BYTES_IN_A_RECORD = 1500;

export type AllRecords = { [C in CollectionName]: Stored<C>[] };

function json(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** A record as docs/export.md describes it: what she wrote and when, with nothing of devices or sync. */
function exported(record: Stored): object {
  return {
    ...contentOf(record),
    createdAt: new Date(record.createdAt),
    updatedAt: new Date(record.updatedAt),
    conflictOf: record.conflictOf,
  };
}

export function bundleEverything(
  records: AllRecords,
  builtIn: { frameworks: readonly Framework[]; tags: readonly Tag[] },
  now: Date,
): Bundle {
  const counts = mapValues(records, ({ length }) => length);
  const photos = records.photos.filter(({ conflictOf }) => !conflictOf);
  const manifest = { app: 'Fairywren', format: FORMAT_VERSION, exportedAt: now, counts };
  return {
    title: 'Your export',
    name: `${toDay(now)} Fairywren export`,
    estimatedBytes: sumBy(photos, 'bytes') + sum(Object.values(counts)) * BYTES_IN_A_RECORD,
    files: [
      { path: 'manifest.json', text: (missingPhotoIds) => json({ ...manifest, missingPhotoIds }) },
      { path: 'built-in.json', text: () => json(builtIn) },
      ...COLLECTION_NAMES.map((collection) => ({
        path: `records/${collection}.json`,
        text: () => json(sortBy<Stored>(records[collection], 'id').map(exported)),
      })),
      ...photos.map((photo) => ({
        path: `photos/${safeName(photo.id)}.${photo.png ? 'png' : 'jpg'}`,
        photo,
      })),
    ],
  };
}
