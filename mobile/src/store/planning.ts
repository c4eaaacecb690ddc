import { createSelector } from '@reduxjs/toolkit';

import { EXPERIENCES } from '../content/experiences';
import { weekdayOf, type Day } from '../domain/dates';
import type { Calendar } from '../domain/planning/calendar';
import { startPlan, type Cause, type PlanStart } from '../domain/planning/startPlan';
import type { Plan, Reason } from '../domain/records/plan';
import { selectChildren, selectProfile } from './people';
import { createIndex, selectAll, selectRecord } from './selectors';
import type { RootState } from './state';

export const selectPlansExtending = createIndex('plans', ({ extendsPlanId }) => [extendsPlanId]);
export const selectObservationsDuring = createIndex('observations', ({ planId }) => [planId]);
const selectWeeksSuggesting = createIndex('weeks', ({ suggestions }) => suggestions.map(({ id }) => id));

export const selectCalendar = createSelector(
  [
    selectProfile,
    selectChildren,
    (state: RootState) => selectAll(state, 'experiences'),
    (_state: RootState, today: Day) => today,
  ],
  ({ slots, workingDays }, children, own, today): Calendar => ({
    slots,
    workingDays,
    children,
    today,
    experienceOf: (id) => [...EXPERIENCES, ...own].find((each) => each.id === id),
    presentOn: (day) => children.filter((child) => child.active && child.usualDays.includes(weekdayOf(day))),
  }),
);

function selectSource(
  state: RootState,
  { kind, sourceId, childId }: Reason,
): Pick<Cause, 'text' | 'childId' | 'tagIds'> | undefined {
  switch (kind) {
    case 'observation': {
      const found = selectRecord(state, 'observations', sourceId);
      return found && { childId: found.childId, text: found.narrative, tagIds: found.tagIds };
    }
    case 'evaluation': {
      const found = selectRecord(state, 'evaluations', sourceId);
      return found && { childId: found.childId, text: found.nextSteps, tagIds: found.tagIds };
    }
    case 'interest':
    case 'goal': {
      const found = selectRecord(state, 'children', childId)?.[`${kind}s`].find(({ id }) => id === sourceId);
      return found && { childId, text: found.label };
    }
    case 'suggestion': {
      const found = selectWeeksSuggesting(state, sourceId)[0]?.suggestions.find(({ id }) => id === sourceId);
      return found && { childId: found.childId, text: found.text };
    }
  }
}

/** Those of the reasons whose sources still exist. */
export function selectCauses(state: RootState, reasons: readonly Reason[]): Cause[] {
  return reasons.flatMap((reason) => {
    const source = selectSource(state, reason);
    return source ? { ...reason, ...source } : [];
  });
}

/** A new plan, not yet saved, from whatever it starts from. */
export function planFrom(state: RootState, today: Day, start: PlanStart): Plan {
  const { from, experienceId, reasons = [], ...given } = start;
  const link: Reason[] =
    from && from.kind !== 'experience' && from.kind !== 'plan'
      ? [{ kind: from.kind, sourceId: from.id, childId: 'childId' in from ? from.childId : undefined }]
      : [];
  return startPlan(
    {
      ...given,
      causes: selectCauses(state, [...link, ...reasons]),
      experience: selectCalendar(state, today).experienceOf(
        from?.kind === 'experience' ? from.id : experienceId,
      ),
      earlier: from?.kind === 'plan' ? selectRecord(state, 'plans', from.id) : undefined,
    },
    selectCalendar(state, today),
  );
}
