import { z } from 'zod';

import { today } from '../dates';
import { newId } from '../ids';
import { day, id, letGoOn, list, photoIds, tagIds, text } from './fields';

export const observationSchema = z
  .object({
    id,
    childId: id,
    date: day,
    setting: text('line'),
    narrative: text('story'),
    photoIds,
    tagIds,
    status: z.enum(['draft', 'final']),
    /** The plan during which it happened. */
    planId: id.optional(),
    /** The child's interests and goals that it shows. */
    focusIds: list(id, 50),
    letGoOn,
  })
  .refine((observation) => observation.status === 'draft' || observation.narrative !== '', {
    path: ['narrative'],
    error: 'Write what happened, or save this as a draft',
  });

export type Observation = z.infer<typeof observationSchema>;

export function blankObservation(childId: string): Observation {
  return {
    id: newId(),
    childId,
    date: today(),
    setting: '',
    narrative: '',
    photoIds: [],
    tagIds: [],
    status: 'draft',
    focusIds: [],
  };
}
