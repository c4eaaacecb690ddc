import { createSelector } from '@reduxjs/toolkit';
import range from 'lodash/range';

import { shiftDay, toDay, type Day } from '../../domain/dates';
import { attendingOn } from '../../domain/ideas/attendance';
import { coverageOf, tookPart, type Coverage } from '../../domain/ideas/coverage';
import { cyclesOf, type Cycle } from '../../domain/ideas/cycles';
import { learnerOf } from '../../domain/ideas/learners';
import type { Learner } from '../../domain/ideas/situation';
import { DAYS } from '../../domain/ideas/weights';
import { selectActiveChildren } from '../people';
import { selectObservationsDuring } from '../planning';
import { selectRecord } from '../selectors';
import type { RootState } from '../state';
import { selectTags } from '../tags';
import { selectRoll } from './attendance';
import { selectCause } from './reasons';
import { selectPapers, selectRecentPapers, selectToday } from './recent';

type ForChild<T> = (state: RootState, childId: string, start: Day, end: Day) => T;

export const selectCoverage: ForChild<Coverage[]> = createSelector(
  [
    (state: RootState, childId: string) => selectRecord(state, 'children', childId),
    (state: RootState, _childId: string, start: Day, end: Day) => selectPapers(state, start, end),
    selectTags,
    (_state: RootState, _childId: string, _start: Day, end: Day) => end,
  ],
  (child, papers, tags, end) => (child ? coverageOf(child, papers, tags, end) : []),
);

/** A new array each time: compare it by value in a component. */
export function selectCycles(state: RootState, childId: string, start: Day, end: Day): Cycle[] {
  const plans = selectPapers(state, start, end).plans.filter(
    (plan) => plan.childIds.includes(childId) || tookPart(childId, plan),
  );
  return cyclesOf(childId, plans, {
    causeOf: (reason) => selectCause(state, reason),
    observationsDuring: (planId) =>
      selectObservationsDuring(state, planId).filter(({ status }) => status === 'final'),
  });
}

const selectRecentRolls = createSelector([selectRoll], (roll) =>
  range(-DAYS.recent, 0).map((offset) => {
    const day = shiftDay(roll.today, offset);
    return { day, present: attendingOn(day, roll) };
  }),
);

export const selectLearners = createSelector(
  [selectActiveChildren, selectRecentPapers, selectRecentRolls, selectTags, selectToday],
  (children, papers, rolls, tags, today): Record<string, Learner> =>
    Object.fromEntries(
      children.map((child) => {
        const enrolled = toDay(new Date(child.createdAt));
        const daysAttended = rolls.flatMap(({ day, present }) =>
          day >= enrolled && present.includes(child) ? day : [],
        );
        return [child.id, learnerOf(child, { papers, tags, today, daysAttended })];
      }),
    ),
);
