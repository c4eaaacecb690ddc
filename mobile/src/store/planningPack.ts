import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { daysBetween, formatDay, mondayOf, shiftDay, type Day } from '../domain/dates';
import { selectCoverage, selectCycles } from './ideas/learning';
import { selectChildren, selectEvaluationsOf, selectObservationsOf, selectPlansFrom } from './people';
import { selectPlansOfWeek, selectWeek } from './planning';
import { selectAll } from './selectors';
import type { RootState } from './state';
import type { CycleStep } from '../domain/ideas/cycles';
import { wasDropped } from '../domain/planning/board';
import type { Week } from '../domain/records/week';
import type { Pack } from '../pages/planning/coordinatorPack';

function weeksBetween(state: RootState, start: Day, end: Day): Week[] {
  const first = mondayOf(start);
  return range(0, daysBetween(first, end) + 1, 7).map((offset) => selectWeek(state, shiftDay(first, offset)));
}

/** Her own reflections, and those on her weeks, which have their week's id. */
export function reflectionsBetween(state: RootState, start: Day, end: Day): Pack['reflections'] {
  const own = selectAll(state, 'reflections').filter(({ date }) => date >= start && date <= end);
  const weekly = weeksBetween(state, start, end).flatMap(({ id, reflection }) =>
    reflection ? { id, date: id, title: `On the week of ${formatDay(id, 'short')}`, text: reflection } : [],
  );
  return sortBy([...own, ...weekly], 'date');
}

function noticedBetween(state: RootState, childId: string, start: Day, end: Day): CycleStep[] {
  const observed = selectObservationsOf(state, childId)
    .filter(({ status }) => status === 'final')
    .map(({ id, date, narrative }): CycleStep => ({
      kind: 'observation',
      id,
      date,
      label: 'Observed',
      text: narrative,
    }));
  const evaluated = selectEvaluationsOf(state, childId).map(({ id, periodEnd, analysis }): CycleStep => ({
    kind: 'evaluation',
    id,
    date: periodEnd,
    label: 'Learning evaluated',
    text: analysis,
  }));
  return sortBy(
    [...observed, ...evaluated].filter(({ date = '', text }) => text && date >= start && date <= end),
    'date',
  );
}

/** Every child in her care is in it, and any who has left but has records in the period. */
export function packOf(state: RootState, start: Day, end: Day, reflectionIds: readonly string[]): Pack {
  const weeks = weeksBetween(state, start, end);
  return {
    start,
    end,
    learners: selectChildren(state)
      .map((child) => ({
        child,
        cycles: selectCycles(state, child.id, start, end),
        coverage: selectCoverage(state, child.id, start, end),
        noticed: noticedBetween(state, child.id, start, end),
      }))
      .filter(
        ({ child, cycles, coverage }) =>
          child.active || cycles.length > 0 || coverage.some(({ dates }) => dates.length > 0),
      ),
    weeks: weeks
      .map(({ id, focus }) => ({
        monday: id,
        focus,
        plans: selectPlansOfWeek(state, id).filter((plan) => !wasDropped(plan)),
      }))
      .filter(({ plans }) => plans.length > 0),
    suggestions: weeks.flatMap((week) =>
      week.suggestions.map((suggestion) => ({
        ...suggestion,
        monday: week.id,
        ledTo: selectPlansFrom(state, suggestion.id),
      })),
    ),
    reflections: reflectionsBetween(state, start, end).filter(({ id }) => reflectionIds.includes(id)),
  };
}
