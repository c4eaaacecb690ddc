import { createSelector } from '@reduxjs/toolkit';
import range from 'lodash/range';

import { mentionsIn } from '../../content/vocabulary';
import { bucketOf } from '../../domain/collections';
import { shiftDay, type Day } from '../../domain/dates';
import { attendingOn, type Roll } from '../../domain/ideas/attendance';
import { slotsOf } from '../../domain/ideas/slots';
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

export const selectSlots = createSelector([selectProfile], (profile) => slotsOf(profile, mentionsIn));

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
