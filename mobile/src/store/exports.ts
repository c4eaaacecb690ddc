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

/** Everything that can go in a child's portfolio. A plan with no date counts from the day it was written. */
export function selectPortfolioRecords(state: RootState, childId: string): (Filed & { date: Day })[] {
  return BY_CHILD.flatMap(({ collection, select }) =>
    select(state, childId).map((record) => {
      const filed = { collection, record } as Filed;
      return { ...filed, date: summarise(filed).date ?? toDay(new Date(record.createdAt)) };
    }),
  );
}

export function everythingIn(state: RootState, now: Date): Bundle {
  const records = COLLECTION_NAMES.map((name) => [name, selectAll(state, name, 'withConflictCopies')]);
  const builtIn = { frameworks: BUILT_IN_FRAMEWORKS, tags: BUILT_IN_TAGS };
  return bundleEverything(Object.fromEntries(records) as AllRecords, builtIn, now);
}
