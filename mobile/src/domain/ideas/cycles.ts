import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Day } from '../dates';
import type { Cause } from './sentences';
import type { Observation } from '../records/observation';
import type { Plan, Reason } from '../records/plan';

export type CycleStep = {
  /** A `review` is a plan's own evaluation, and has the plan's id. */
  kind: Reason['kind'] | 'plan' | 'review';
  id: string;
  date?: Day;
  label: string;
  text: string;
};

/** A chain from what was noticed, through what was planned and how it went, to what came next. */
export type Cycle = { id: string; steps: CycleStep[] };

type Links = {
  causeOf: (reason: Reason) => Cause | undefined;
  observationsDuring: (planId: string) => readonly Observation[];
};

const CAUSE_LABELS: Record<Reason['kind'], string> = {
  observation: 'Observed',
  interest: 'Interest',
  goal: 'Goal',
  evaluation: 'Next steps',
  suggestion: 'Family suggested',
};

function stepsAround(plan: Plan, childId: string, links: Links): CycleStep[] {
  const { id, plannedDate: date, evaluationId } = plan;
  const caused = (reason: Reason): CycleStep[] => {
    const cause = links.causeOf(reason);
    if (!cause || (cause.childId ?? childId) !== childId) return [];
    return [
      {
        kind: cause.kind,
        id: reason.sourceId,
        date: cause.date,
        label: CAUSE_LABELS[cause.kind],
        text: cause.text,
      },
    ];
  };
  const reasons: Reason[] = evaluationId
    ? [...plan.reasons, { kind: 'evaluation', sourceId: evaluationId }]
    : plan.reasons;
  const note = plan.participants.find((one) => one.childId === childId)?.note ?? '';
  const during = links
    .observationsDuring(id)
    .flatMap((seen) => caused({ kind: 'observation', sourceId: seen.id }));
  const isRetold = during.some(({ text }) => text.includes(note));
  const review: CycleStep = {
    kind: 'review',
    id,
    date,
    label: 'Evaluated',
    text: compact([plan.followUp, !isRetold && note]).join('\n'),
  };
  return [
    ...sortBy(reasons.flatMap(caused), 'date'),
    { kind: 'plan', id, date, label: plan.spontaneous ? 'It just happened' : 'Planned', text: plan.title },
    ...during,
    ...(plan.status === 'evaluated' ? [review] : []),
  ];
}

/** Interests and goals last for months, so sharing one does not make two plans one chain. */
function joins({ kind }: CycleStep): boolean {
  return kind !== 'interest' && kind !== 'goal';
}

/** The child's chains among some plans, latest first. A group plan that they only joined in makes none. */
export function cyclesOf(childId: string, plans: readonly Plan[], links: Links): Cycle[] {
  let chains: CycleStep[][] = [];
  const inOrder = sortBy(plans, ['plannedDate', ({ extendsPlanId }) => extendsPlanId !== undefined, 'id']);
  for (const plan of inOrder) {
    const steps = stepsAround(plan, childId, links);
    const ids = new Set([plan.extendsPlanId, ...steps.filter(joins).map(({ id }) => id)]);
    const [earlier, others] = partition(chains, (chain) => chain.some(({ id }) => ids.has(id)));
    const added = steps.map((step) =>
      step.label === 'Planned' && earlier.length > 0 ? { ...step, label: 'Planned next' } : step,
    );
    chains = [...others, uniqBy([...earlier.flat(), ...added], ({ kind, id }) => kind + id)];
  }
  const ownPlanIds = new Set(
    plans.flatMap(({ id, childIds, participants }) =>
      childIds.length === 1 || participants.some((one) => one.childId === childId && one.note) ? id : [],
    ),
  );
  const cycles = chains
    .filter(
      (steps) => steps.length > 1 && steps.some(({ kind, id }) => kind in CAUSE_LABELS || ownPlanIds.has(id)),
    )
    .map((steps) => ({ id: steps.find(({ kind }) => kind === 'plan')?.id ?? '', steps }));
  return orderBy(cycles, ({ steps }) => steps.at(-1)?.date, 'desc');
}
