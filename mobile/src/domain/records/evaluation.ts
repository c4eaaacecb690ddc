import { z } from 'zod';

import { shiftDay, today, type Day } from '../dates';
import { newId } from '../ids';
import { day, id, letGoOn, list, tagIds, text } from './fields';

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

/** A new evaluation covers the last four weeks. */
export function blankEvaluation(childId: string): Evaluation {
  return {
    id: newId(),
    childId,
    periodStart: shiftDay(today(), -27),
    periodEnd: today(),
    observationIds: [],
    analysis: '',
    tagIds: [],
    nextSteps: '',
  };
}
