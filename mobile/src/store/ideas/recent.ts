import type { CollectionName } from '@fairywren/common';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import { fromDay, shiftDay, toDay, type Day } from '../../domain/dates';
import type { Papers } from '../../domain/ideas/followUps';
import { DAYS } from '../../domain/ideas/weights';
import type { Stored } from '../../domain/stored';
import { createIndex } from '../selectors';
import type { RootState } from '../state';

type Between<T> = (state: RootState, start: Day, end: Day) => T;

const monthsOf = weakMapMemoize((start: Day, end: Day) =>
  eachMonthOfInterval({ start: fromDay(start), end: fromDay(end) }).map((first) => toDay(first).slice(0, 7)),
);

/** Makes a selector for the records dated in a period, which reads only that period's months. */
function createPeriodIndex<C extends CollectionName>(
  collection: C,
  dayOf: (record: Stored<C>) => Day,
): Between<Stored<C>[]> {
  const inMonth = createIndex(collection, (record) => [dayOf(record).slice(0, 7)]);
  const within = weakMapMemoize((start: Day, end: Day, ...months: Stored<C>[][]) =>
    months.flat().filter((record) => dayOf(record) >= start && dayOf(record) <= end),
  );
  return (state, start, end) =>
    within(start, end, ...monthsOf(start, end).map((month) => inMonth(state, month)));
}

/** A plan with no date goes by the day it was last changed. */
const selectPlansBetween = createPeriodIndex(
  'plans',
  (plan) => plan.plannedDate ?? toDay(new Date(plan.updatedAt)),
);

export const selectPapers: Between<Papers> = createSelector(
  [
    createPeriodIndex('observations', ({ date }) => date),
    createPeriodIndex('evaluations', ({ periodEnd }) => periodEnd),
    selectPlansBetween,
    createPeriodIndex('weeks', ({ id }) => id),
  ],
  (observations, evaluations, plans, weeks) => ({ observations, evaluations, plans, weeks }),
);

const around = weakMapMemoize((today: Day, daysBack: number): [Day, Day] => [
  shiftDay(today, -daysBack),
  shiftDay(today, DAYS.year),
]);

/** Suggestions and Follow up read only these, so year ten costs what the first term does. */
export function selectRecentPapers(state: RootState, today: Day, daysBack: number = DAYS.recent): Papers {
  return selectPapers(state, ...around(today, daysBack));
}

export function selectToday(_state: RootState, today: Day): Day {
  return today;
}
