import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';

import { selectRoll } from './ideas/attendance';
import { selectChildren } from './people';
import { createIndex, selectBuckets, selectRecord } from './selectors';
import type { RootState } from './state';
import { bucketOf } from '../domain/collections';
import { shiftDay, today, type Day } from '../domain/dates';
import { momentsOf } from '../domain/day/moments';
import { stayedOvernight, type ChildDay } from '../domain/day/presence';
import { attendingOn } from '../domain/ideas/attendance';
import { blankDailyRecord, dailyRecordId, type DailyRecord } from '../domain/records/dailyRecord';
import { isLive } from '../domain/stored';

/** The conflict copies of a daily record. */
export const selectDayCopies = createIndex('dailyRecords', ({ conflictOf }) =>
  conflictOf ? [conflictOf] : [],
);

/** The record of the day before, if the child stayed the night. It holds the waking and the departure. */
export function selectNightBefore(state: RootState, childId: string, date: Day): DailyRecord | undefined {
  const record = selectRecord(state, 'dailyRecords', dailyRecordId(childId, shiftDay(date, -1)));
  return record && stayedOvernight(record) ? record : undefined;
}

/** What a family is sent about a day: its record, after the night that led into it. */
export function selectDayToSend(state: RootState, childId: string, date: Day): DailyRecord[] {
  return compact([
    selectNightBefore(state, childId, date),
    selectRecord(state, 'dailyRecords', dailyRecordId(childId, date)),
  ]).filter((record) => momentsOf(record).length > 0);
}

/** The day of one child, or of every active child. */
export const selectChildDays: (state: RootState, date: Day, childId?: string) => ChildDay[] = createSelector(
  [
    selectChildren,
    (state: RootState) => selectRoll(state, today()),
    (state: RootState) => selectBuckets(state, 'dailyRecords'),
    (_state: RootState, date: Day) => date,
    (_state: RootState, _date: Day, childId?: string) => childId,
  ],
  (children, roll, records, date, childId) =>
    children
      .filter(({ id, active }) => (childId ? id === childId : active))
      .map((child) => {
        function recordOn(day: Day): DailyRecord {
          const entry = records[bucketOf('dailyRecords', day)]?.[dailyRecordId(child.id, day)];
          return isLive(entry) ? entry : blankDailyRecord(child.id, day);
        }
        return {
          child,
          record: recordOn(date),
          dayBefore: recordOn(shiftDay(date, -1)),
          weekBefore: recordOn(shiftDay(date, -7)),
          expected: attendingOn(date, roll).includes(child),
        };
      }),
);
