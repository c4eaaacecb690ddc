import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import range from 'lodash/range';

import { bucketOf } from '../../domain/collections';
import { shiftDay, today, type Day } from '../../domain/dates';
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

/** The days of the coming fortnight when a child, or any child, is here. */
export const selectDaysAhead = createSelector(
  [
    (state: RootState, day: Day) => selectRoll(state, day),
    (_state: RootState, _day: Day, childId?: string) => childId,
  ],
  (roll, childId): Day[] => {
    const days = range(14).map((offset) => shiftDay(roll.today, offset));
    const attended = days.filter((day) =>
      attendingOn(day, roll).some(({ id }) => !childId || id === childId),
    );
    return attended.length > 0 ? attended : [roll.today];
  },
);
