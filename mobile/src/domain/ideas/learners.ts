import max from 'lodash/max';

import type { Day } from '../dates';
import { coverageOf } from './coverage';
import type { Papers } from './followUps';
import type { Learner } from './situation';
import { DAYS } from './weights';
import type { Child } from '../records/child';
import type { Plan } from '../records/plan';
import type { Tag } from '../records/tag';

/** Being one of the group is not the same as being planned for. */
function isMadeFor(childId: string, { childIds, reasons }: Plan): boolean {
  return (
    reasons.some((reason) => reason.childId === childId) || (childIds.length === 1 && childIds[0] === childId)
  );
}

type Lately = { papers: Papers; tags: readonly Tag[]; today: Day; daysAttended: Day[] };

export function learnerOf(child: Child, { papers, tags, today, daysAttended }: Lately): Learner {
  const lastNoticed =
    max([
      ...papers.observations.flatMap(({ childId, date }) => (childId === child.id ? date : [])),
      ...papers.plans.flatMap((plan) => (isMadeFor(child.id, plan) ? (plan.plannedDate ?? []) : [])),
    ]) ?? '';
  const coverage = coverageOf(child, papers, tags, today);
  const quiet = coverage.filter(({ dates }) => dates.length === 0);
  return {
    daysUnnoticed: daysAttended.filter((day) => day > lastNoticed).length,
    // With nothing documented at all, no outcome stands out.
    quietOutcomes: quiet.length < coverage.length ? quiet.map(({ tag }) => tag) : [],
  };
}

export function isOverlooked(learner: Learner | undefined): learner is Learner {
  return learner !== undefined && learner.daysUnnoticed >= DAYS.overlooked;
}

export function overlookedSentence(name: string, learner: Learner | undefined): string | undefined {
  if (!isOverlooked(learner)) return undefined;
  return `${name} has been here ${learner.daysUnnoticed} days without an observation or a plan of their own.`;
}
