import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { EXPERIENCES } from '../content/experiences';
import { GOAL_TITLES, TOPIC_NAMES } from '../content/topicNames';
import { shiftDay, type Day } from '../domain/dates';
import { attendingOn } from '../domain/ideas/attendance';
import { planCautions } from '../domain/ideas/cautions';
import { inSentence } from '../domain/ideas/sentences';
import { boardOf, place, type Board, type CautionsOf, type Placed } from '../domain/planning/board';
import type { Calendar } from '../domain/planning/calendar';
import { startPlan, type PlanSource, type PlanStart, type Topic } from '../domain/planning/startPlan';
import type { Child } from '../domain/records/child';
import type { Experience } from '../domain/records/experience';
import type { Plan, Reason } from '../domain/records/plan';
import { blankWeek, type Week } from '../domain/records/week';
import type { Stored } from '../domain/stored';
import { selectRoll, selectSlots } from './ideas/attendance';
import { selectExperience } from './ideas/library';
import { selectCause, selectNames, subjectOfCause } from './ideas/reasons';
import { selectPapers } from './ideas/recent';
import { selectAlsoRecorded } from './people';
import { createIndex, selectAll, selectRecord } from './selectors';
import type { RootState } from './state';

export const selectPlansExtending = createIndex('plans', ({ extendsPlanId }) => [extendsPlanId]);
export const selectObservationsDuring = createIndex('observations', ({ planId }) => [planId]);

const selectUndatedByStatus = createIndex('plans', ({ plannedDate, status }) =>
  plannedDate ? [] : [status],
);

export function selectUndatedPlans(state: RootState): Stored<'plans'>[] {
  return selectUndatedByStatus(state, 'planned');
}

/** In the order she made them, so that a plan keeps its place when it is edited. */
export const selectPlansOfWeek = createSelector(
  [(state: RootState, monday: Day) => selectPapers(state, monday, shiftDay(monday, 6)).plans],
  (plans) =>
    sortBy(
      plans.filter(({ plannedDate }) => plannedDate),
      ['createdAt', 'id'],
    ),
);

const unwrittenWeek = memoize(blankWeek);

/** A week has no record until she writes a note on it. */
export function selectWeek(state: RootState, monday: Day): Week {
  return selectRecord(state, 'weeks', monday) ?? unwrittenWeek(monday);
}

export const selectCalendar: (state: RootState, today: Day, openFrom?: Day) => Calendar = createSelector(
  [
    (state: RootState, today: Day) => selectRoll(state, today),
    (_state: RootState, today: Day, openFrom?: Day) => openFrom ?? today,
    selectSlots,
    (state: RootState) => selectAll(state, 'experiences'),
  ],
  (roll, openFrom, slots, own): Calendar => ({
    ...roll,
    openFrom,
    slots,
    presentOn: memoize((day: Day) => attendingOn(day, roll)),
    experienceOf: (id) => [...own, ...EXPERIENCES].find((experience) => experience.id === id),
  }),
);

const cautionsAmong = weakMapMemoize(
  (plan: Plan, experience: Experience | undefined, day: Day, ...present: Child[]) =>
    planCautions(plan, experience, present, day),
);

/** A plan's words are read again only when it changes, or the children who are there do. */
function cautionsIn({ experienceOf }: Calendar): CautionsOf {
  return (plan, day, present) => cautionsAmong(plan, experienceOf(plan.experienceId), day, ...present);
}

export function placeIn(calendar: Calendar, plan: Plan): Placed {
  return place(plan, calendar, cautionsIn(calendar));
}

export const selectBoard: (state: RootState, today: Day, monday: Day) => Board = createSelector(
  [
    (_state: RootState, _today: Day, monday: Day) => monday,
    (state: RootState, _today: Day, monday: Day) => selectPlansOfWeek(state, monday),
    (state: RootState, today: Day) => selectCalendar(state, today),
  ],
  (monday, plans, calendar) => boardOf(monday, plans, calendar, cautionsIn(calendar)),
);

function reasonFrom(state: RootState, from: PlanSource | undefined): Reason[] {
  if (!from || from.kind === 'experience' || from.kind === 'plan') return [];
  const reason = {
    kind: from.kind,
    sourceId: from.id,
    childId: 'childId' in from ? from.childId : undefined,
  };
  const cause = selectCause(state, reason);
  return cause ? [{ ...reason, childId: cause.childId }] : [];
}

/** A moment that was recorded for several children leads to one plan for them all. */
function sharedWith(state: RootState, { kind, sourceId }: Reason): Reason[] {
  const observation = kind === 'observation' && selectRecord(state, 'observations', sourceId);
  if (!observation) return [];
  return selectAlsoRecorded(state, observation)
    .filter(({ childId }) => selectRecord(state, 'children', childId)?.active)
    .map(({ id, childId }) => ({ kind, sourceId: id, childId }));
}

/** A title from what a reason is about. Only an interest is quoted, since a title goes on the wall. */
function topicOf(state: RootState, reason: Reason | undefined): Topic | undefined {
  const cause = reason && selectCause(state, reason);
  if (!cause) return undefined;
  const [topicId = ''] = subjectOfCause(selectNames(state), cause).topicIds;
  const purpose = EXPERIENCES.find(({ topicIds }) => topicIds[0] === topicId)?.slotId;
  const goalTitle = GOAL_TITLES[topicId];
  if (goalTitle && cause.kind !== 'interest') return { title: goalTitle, kind: 'need', purpose };
  const name = cause.kind === 'interest' ? cause.text : TOPIC_NAMES[topicId];
  if (!name) return undefined;
  return {
    title: `Exploring ${inSentence(name)}`,
    kind: cause.kind === 'goal' ? 'need' : 'interest',
    purpose,
  };
}

/** A new plan, not yet saved, from whatever it starts from. */
export function planFrom(state: RootState, today: Day, { from, experienceId, ...given }: PlanStart): Plan {
  const asked = [...reasonFrom(state, from), ...(given.reasons ?? [])];
  const shared = given.childIds ? [] : asked.flatMap((reason) => sharedWith(state, reason));
  const reasons = unionBy(asked, shared, 'sourceId');
  const tagged =
    from?.kind === 'observation' || from?.kind === 'evaluation'
      ? selectRecord(state, `${from.kind}s`, from.id)
      : undefined;
  return startPlan(
    {
      ...given,
      reasons,
      tagIds: given.tagIds ?? tagged?.tagIds,
      topic: topicOf(state, reasons[0]),
      experience: selectExperience(state, from?.kind === 'experience' ? from.id : experienceId),
      earlier: from?.kind === 'plan' ? selectRecord(state, 'plans', from.id) : undefined,
    },
    selectCalendar(state, today),
  );
}
