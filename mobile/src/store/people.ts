import { createSelector } from '@reduxjs/toolkit';

import { createIndex, selectAll, selectRecord } from './selectors';
import type { RootState } from './state';
import { fullName } from '../domain/children';
import type { Observation } from '../domain/records/observation';
import { DEFAULT_PROFILE, PROFILE_ID, type Profile } from '../domain/records/profile';

export function selectProfile(state: RootState): Profile {
  return selectRecord(state, 'profile', PROFILE_ID) ?? DEFAULT_PROFILE;
}

/** Every child by name, archived ones too. */
export const selectChildren = createSelector(
  [(state: RootState) => selectAll(state, 'children')],
  (children) => [...children].sort((a, b) => fullName(a).localeCompare(fullName(b))),
);

export const selectActiveChildren = createSelector([selectChildren], (children) =>
  children.filter((child) => child.active),
);

/** A child's records, latest first. */
export const selectObservationsOf = createIndex('observations', ({ childId }) => [childId], {
  newestBy: ({ date }) => date,
});

export const selectObservationsOn = createIndex('observations', ({ date }) => [date]);

/** The same moment as recorded for other children, in the same words. */
export function selectAlsoRecorded(
  state: RootState,
  { childId, date, narrative }: Observation,
): Observation[] {
  return selectObservationsOn(state, date).filter(
    (other) => narrative !== '' && other.narrative === narrative && other.childId !== childId,
  );
}

export const selectEvaluationsOf = createIndex('evaluations', ({ childId }) => [childId], {
  newestBy: ({ periodEnd }) => periodEnd,
});

export const selectPlansOf = createIndex('plans', ({ childIds }) => childIds, {
  // A plan with no date is still to come.
  newestBy: ({ plannedDate }) => plannedDate ?? '9999',
});

/** The plans that give an observation, evaluation, interest, goal or suggestion as a reason. */
export const selectPlansFrom = createIndex('plans', (plan) => [
  plan.evaluationId,
  ...plan.reasons.map(({ sourceId }) => sourceId),
]);
