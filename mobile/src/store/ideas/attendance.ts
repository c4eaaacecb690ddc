import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { bucketOf } from '../../domain/collections';
import { today, type Day } from '../../domain/dates';
import { attendingOn, type Roll } from '../../domain/ideas/attendance';
import { dailyRecordId } from '../../domain/records/dailyRecord';
import { isLive, type Stored } from '../../domain/stored';
import { selectChildren, selectProfile } from '../people';
import { selectBuckets } from '../selectors';
import type { RootState } from '../state';

export const selectRoll = createSelector(
  [
    selectChildren,
    (state: RootState) => selectProfile(state).workingDays,
    (state: RootState) => selectBuckets(state, 'dailyRecords'),
    (_state: RootState, day: Day) => day,
  ],
  (children, workingDays, records, day): Roll<Stored<'children'>> => ({
    children,
    workingDays,
    today: day,
    wasRecorded: (childId, date) => {
      const record = records[bucketOf('dailyRecords', date)]?.[dailyRecordId(childId, date)];
      return isLive(record) && record.attendances.length + record.entries.length > 0;
    },
  }),
);

/** The same children give the same array, so logging a nappy redraws no week. */
const sameGroup = weakMapMemoize((...children: Stored<'children'>[]) => children);

export function selectAttending(state: RootState, day: Day): Stored<'children'>[] {
  return sameGroup(...attendingOn(day, selectRoll(state, today())));
}
