import { z } from 'zod';

import { shiftDay, today, type Day } from '../dates';
import { newId } from '../ids';
import { day, id, letGoOn, list, tagIds, text } from './fields';
import type { Observation } from './observation';

export const evaluationSchema = z
  .object({
    id,
    childId: id,
    periodStart: day,
    periodEnd: day,
    observationIds: list(id, 1000),
    analysis: text('story'),
    tagIds,
    nextSteps: text('note'),
    letGoOn,
  })
  .refine((evaluation) => evaluation.periodEnd >= evaluation.periodStart, {
    path: ['periodEnd'],
    error: 'The period must end on or after its start',
  });

export type Evaluation = z.infer<typeof evaluationSchema>;

export function isInPeriod(date: Day, period: Pick<Evaluation, 'periodStart' | 'periodEnd'>): boolean {
  return date >= period.periodStart && date <= period.periodEnd;
}

/** A new evaluation covers the last four weeks, and reaches back to the observation it starts from. */
export function blankEvaluation(childId: string, from?: Observation): Evaluation {
  const monthAgo = shiftDay(today(), -27);
  return {
    id: newId(),
    childId,
    periodStart: from && from.date < monthAgo ? from.date : monthAgo,
    periodEnd: today(),
    observationIds: from ? [from.id] : [],
    analysis: '',
    tagIds: from?.tagIds ?? [],
    nextSteps: '',
  };
}
