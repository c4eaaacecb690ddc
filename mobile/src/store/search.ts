import type { CollectionName } from '@fairywren/common';
import { weakMapMemoize } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { selectChildren } from './people';
import type { Bucket, Records } from './records';
import type { RootState } from './state';
import { selectTags } from './tags';
import { fullName } from '../domain/children';
import type { Filed } from '../domain/collections';
import { wordsOf } from '../domain/search';
import { isLive, type Stored } from '../domain/stored';
import { summarise } from '../domain/summary';
import { tagText } from '../domain/tags';
import { fold } from '../domain/text';

export const SEARCHED = [
  'children',
  'observations',
  'evaluations',
  'plans',
  'creations',
  'reflections',
  'dailyRecords',
  'weeks',
  'programWebs',
  'experiences',
] satisfies CollectionName[];

export type Hit = {
  id: string;
  collection: CollectionName;
  record: Stored;
  createdAt: number;
  /** Undated records, such as a child, sort first. */
  date: string;
  folded: string;
  /** The children and tags it is linked to. */
  linkIds: string[];
};

const hitsIn = weakMapMemoize((bucket: Bucket, collection: CollectionName): Hit[] =>
  Object.values(bucket)
    .filter(isLive)
    .map((record) => {
      const { date = '9999', childIds } = summarise({ collection, record } as Filed);
      const linkIds = 'tagIds' in record ? [...childIds, ...record.tagIds] : childIds;
      return {
        id: `${collection}/${record.id}`,
        collection,
        record,
        createdAt: record.createdAt,
        date,
        folded: fold(wordsOf(record)),
        linkIds,
      };
    }),
);

/** The work of building the index, latest month first, in steps small enough to run between keystrokes. */
export function indexingSteps(records: Records): (() => Hit[])[] {
  const months = SEARCHED.flatMap((collection) =>
    Object.entries(records[collection]).map(([month, bucket]) => ({ month, bucket, collection })),
  );
  return orderBy(months, 'month', 'desc').map(
    ({ bucket, collection }) =>
      () =>
        hitsIn(bucket, collection),
  );
}

/** The records with every word in their text, a linked child's name or a tag. */
export function search(state: RootState, index: Hit[], words: readonly string[]): Hit[] {
  const names = [
    ...selectChildren(state).map((child) => ({ id: child.id, name: fold(fullName(child)) })),
    ...selectTags(state).map((tag) => ({ id: tag.id, name: fold(tagText(tag)) })),
  ];
  return words.reduce((hits, word) => {
    const namedIds = new Set(names.filter(({ name }) => ` ${name}`.includes(` ${word}`)).map(({ id }) => id));
    return hits.filter((hit) => hit.folded.includes(word) || hit.linkIds.some((id) => namedIds.has(id)));
  }, index);
}
