import { z } from 'zod';

import type { Day } from '../dates';
import { newId } from '../ids';
import { childIds, day, id, letGoOn, list, requiredText, tagIds, text } from './fields';

export const MAX_STEPS = 40;

/** Why a plan exists, as a link to its source. The sentence is made when it is shown. */
const reasonSchema = z.object({
  kind: z.enum(['observation', 'interest', 'goal', 'evaluation', 'suggestion']),
  sourceId: id,
  childId: id.optional(),
});

export const planSchema = z
  .object({
    id,
    childIds,
    title: requiredText('line', 'Give the plan a title'),
    kind: z.enum(['interest', 'need']),
    rationale: text('note'),
    experiences: list(text('note'), MAX_STEPS),
    resources: text('note'),
    plannedDate: day.optional(),
    slotId: id.optional(),
    evaluationId: id.optional(),
    tagIds,
    status: z.enum(['planned', 'done', 'evaluated']),
    followUp: text('note'),
    reasons: list(reasonSchema, 100),
    /** The library experience, built in or her own, that it was made from. */
    experienceId: id.optional(),
    spontaneous: z.boolean(),
    extendsPlanId: id.optional(),
    participants: list(z.object({ childId: id, note: text('note') }), 100),
    letGoOn,
  })
  .refine((plan) => plan.status !== 'evaluated' || plan.followUp !== '', {
    path: ['followUp'],
    error: 'Write a follow-up note before marking this plan evaluated',
  });

export type Plan = z.infer<typeof planSchema>;
export type Reason = z.infer<typeof reasonSchema>;

export const KIND_NAMES: Record<Plan['kind'], string> = { interest: 'Interest', need: 'Need' };
export const STATUS_NAMES: Record<Plan['status'], string> = {
  planned: 'Planned',
  done: 'Done',
  evaluated: 'Evaluated',
};

/** Its day has passed, and she has not said what became of it. */
export function isOverdue({ status, plannedDate, letGoOn }: Plan, today: Day): boolean {
  return status === 'planned' && !letGoOn && plannedDate !== undefined && plannedDate < today;
}

export function blankPlan(): Plan {
  return {
    id: newId(),
    childIds: [],
    title: '',
    kind: 'interest',
    rationale: '',
    experiences: [],
    resources: '',
    tagIds: [],
    status: 'planned',
    followUp: '',
    reasons: [],
    spontaneous: false,
    participants: [],
  };
}
