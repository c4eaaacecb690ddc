import { z } from 'zod';

import { today } from '../dates';
import { newId } from '../ids';
import { day, id, tagIds, text } from './fields';

export const reflectionSchema = z
  .object({ id, date: day, title: text('line'), text: text('story'), tagIds })
  .refine((reflection) => reflection.title !== '' || reflection.text !== '', {
    path: ['text'],
    error: 'Write your reflection, or give it a title to come back to',
  });

export type Reflection = z.infer<typeof reflectionSchema>;

export function blankReflection(): Reflection {
  return { id: newId(), date: today(), title: '', text: '', tagIds: [] };
}
