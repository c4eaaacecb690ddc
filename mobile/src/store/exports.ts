import { COLLECTION_NAMES } from '@fairywren/common';

import { createIndex, selectAll } from './selectors';
import type { RootState } from './state';
import { BUILT_IN_FRAMEWORKS, BUILT_IN_TAGS } from '../content/frameworks';
import type { Filed } from '../domain/collections';
import { toDay, type Day } from '../domain/dates';
import type { Bundle } from '../domain/export/bundle';
import { bundleEverything, type AllRecords } from '../domain/export/everything';
import { summarise } from '../domain/summary';

const BY_CHILD = (['observations', 'evaluations', 'plans', 'creations', 'dailyRecords'] as const).map(
  (collection) => ({
    collection,
    select: createIndex(collection, (record) => summarise({ collection, record } as Filed).childIds),
  }),
);

export type PortfolioRecord = Filed & { date: Day };

/** A run of certificates holds a brother's or sister's too, which belongs in their own portfolio. */
function ownShare(filed: Filed, childId: string): Filed {
  if (filed.collection !== 'creations' || filed.record.kind !== 'certificate') return filed;
  const recipients = filed.record.recipients.filter((recipient) => recipient.childId === childId);
  return { ...filed, record: { ...filed.record, childIds: [childId], recipients } };
}

/** Everything that can go in a child's portfolio. A plan with no date counts from the day it was written. */
export function selectPortfolioRecords(state: RootState, childId: string): PortfolioRecord[] {
  return BY_CHILD.flatMap(({ collection, select }) =>
    select(state, childId).map((record) => {
      const filed = ownShare({ collection, record } as Filed, childId);
      return { ...filed, date: summarise(filed).date ?? toDay(new Date(record.createdAt)) };
    }),
  );
}

export function everythingIn(state: RootState, now: Date): Bundle[] {
  const records = COLLECTION_NAMES.map((name) => [name, selectAll(state, name, 'withConflictCopies')]);
  const builtIn = { frameworks: BUILT_IN_FRAMEWORKS, tags: BUILT_IN_TAGS };
  return bundleEverything(Object.fromEntries(records) as AllRecords, builtIn, now);
}
