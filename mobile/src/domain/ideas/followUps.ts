import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { Filed } from '../collections';
import type { Day } from '../dates';
import type { Child } from '../records/child';
import type { Evaluation } from '../records/evaluation';
import type { Observation } from '../records/observation';
import { isOverdue, type Plan } from '../records/plan';
import type { Week } from '../records/week';

export type FollowUp = {
  kind: 'observation' | 'evaluation' | 'suggestion' | 'overdue' | 'done';
  /** The id of the observation, evaluation, suggestion or plan. */
  id: string;
  date: Day;
  childIds: string[];
  text: string;
  /** The record that holds it. */
  filed: Filed<'observations' | 'evaluations' | 'weeks' | 'plans'>;
};

export type Papers = {
  observations: readonly Observation[];
  evaluations: readonly Evaluation[];
  plans: readonly Plan[];
  weeks: readonly Week[];
};

function everythingOpen({ observations, evaluations, plans, weeks }: Papers, today: Day): FollowUp[] {
  // An evaluation takes over from the observations it analyses.
  const analysed = new Set(evaluations.flatMap(({ observationIds }) => observationIds));
  return [
    ...observations
      .filter(({ id, status, letGoOn }) => status === 'final' && !letGoOn && !analysed.has(id))
      .map((record): FollowUp => ({
        kind: 'observation',
        id: record.id,
        date: record.date,
        childIds: [record.childId],
        text: record.narrative,
        filed: { collection: 'observations', record },
      })),
    ...evaluations
      .filter(({ nextSteps, letGoOn }) => nextSteps !== '' && !letGoOn)
      .map((record): FollowUp => ({
        kind: 'evaluation',
        id: record.id,
        date: record.periodEnd,
        childIds: [record.childId],
        text: record.nextSteps,
        filed: { collection: 'evaluations', record },
      })),
    ...weeks.flatMap((record) =>
      record.suggestions
        .filter(({ letGoOn }) => !letGoOn)
        .map(({ id, text, childId }): FollowUp => ({
          kind: 'suggestion',
          id,
          date: record.id,
          childIds: childId ? [childId] : [],
          text,
          filed: { collection: 'weeks', record },
        })),
    ),
    ...plans
      .filter((plan) => isOverdue(plan, today) || (plan.status === 'done' && !plan.letGoOn))
      .map((record): FollowUp => ({
        kind: record.status === 'done' ? 'done' : 'overdue',
        id: record.id,
        date: record.plannedDate ?? today,
        childIds: record.childIds,
        text: record.title,
        filed: { collection: 'plans', record },
      })),
  ];
}

function isAboutPlan({ filed }: FollowUp): boolean {
  return filed.collection === 'plans';
}

/** What still waits on her for these children: the latest first, and plans last. There is no list to keep. */
export function followUpsIn(papers: Papers, children: readonly Child[], today: Day): FollowUp[] {
  const answered = new Set(
    papers.plans.flatMap(({ evaluationId, reasons }) => [
      evaluationId,
      ...reasons.map(({ sourceId }) => sourceId),
    ]),
  );
  const waiting = everythingOpen(papers, today).filter(
    ({ id, childIds }) =>
      !answered.has(id) && (childIds.length === 0 || children.some((child) => childIds.includes(child.id))),
  );
  return orderBy(waiting, [isAboutPlan, 'date', 'id'], ['asc', 'desc', 'desc']);
}

/** The records, marked so that these items wait no longer. Nothing is deleted. */
export function letGo(followUps: readonly FollowUp[], letGoOn: Day): FollowUp['filed'][] {
  const ids = new Set(followUps.map(({ id }) => id));
  return uniqBy(followUps, ({ filed }) => filed.record).map(({ filed }) => {
    if (filed.collection !== 'weeks')
      return { ...filed, record: { ...filed.record, letGoOn } } as typeof filed;
    const suggestions = filed.record.suggestions.map((one) => (ids.has(one.id) ? { ...one, letGoOn } : one));
    return { ...filed, record: { ...filed.record, suggestions } };
  });
}
