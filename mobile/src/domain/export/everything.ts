import { COLLECTION_NAMES, FORMAT_VERSION, type CollectionName } from '@fairywren/common';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { toDay } from '../dates';
import type { Photo } from '../records/photo';
import type { Framework, Tag } from '../records/tag';
import { contentOf, type Stored } from '../stored';
import type { Bundle } from './bundle';
import { safeName } from './fileNames';

const BYTES_IN_A_RECORD = 1500;
/** Well inside what jszip can write (4 GB and 65,535 files), and what a FAT drive takes as one file. */
const BYTES_IN_A_PART = 2e9;
const PHOTOS_IN_A_PART = 50_000;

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

/** The photos, in as few parts as will hold them. There is always one. */
function inParts(photos: Photo[]): Photo[][] {
  const parts: Photo[][] = [[]];
  let total = 0;
  for (const photo of sortBy(photos, 'id')) {
    total += Math.max(photo.bytes, BYTES_IN_A_PART / PHOTOS_IN_A_PART);
    (parts[Math.floor(total / BYTES_IN_A_PART)] ??= []).push(photo);
  }
  return parts;
}

/** One ZIP, or several when there are more photos than one can hold. The first has all the records. */
export function bundleEverything(
  records: AllRecords,
  builtIn: { frameworks: readonly Framework[]; tags: readonly Tag[] },
  now: Date,
): Bundle[] {
  const counts = mapValues(records, ({ length }) => length);
  const recordFiles = [
    { path: 'built-in.json', text: () => json(builtIn) },
    ...COLLECTION_NAMES.map((collection) => ({
      path: `records/${collection}.json`,
      text: () => json(sortBy<Stored>(records[collection], 'id').map(exported)),
    })),
  ];
  const recordBytes = sum(Object.values(counts)) * BYTES_IN_A_RECORD;

  return inParts(records.photos.filter(({ conflictOf }) => !conflictOf)).map((photos, index, all) => {
    const [part, parts] = [index + 1, all.length];
    const manifest = { app: 'Fairywren', format: FORMAT_VERSION, exportedAt: now, part, parts, counts };
    return {
      title: parts > 1 ? `Part ${part} of your export` : 'Your export',
      name: `${toDay(now)} Fairywren export${parts > 1 ? ` ${part} of ${parts}` : ''}`,
      estimatedBytes: sumBy(photos, 'bytes') + (part === 1 ? recordBytes : 0),
      files: [
        { path: 'manifest.json', text: (missingPhotoIds) => json({ ...manifest, missingPhotoIds }) },
        ...(part === 1 ? recordFiles : []),
        ...photos.map((photo) => ({
          path: `photos/${safeName(photo.id)}.${photo.png ? 'png' : 'jpg'}`,
          photo,
        })),
      ],
    };
  });
}
