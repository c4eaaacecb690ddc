import { z } from 'zod';

import type { Day } from '../dates';
import { id, letGoOn, list, requiredText, text } from './fields';

export const MAX_SUGGESTIONS = 30;

const suggestionSchema = z.object({
  id,
  text: requiredText('note', 'Write what the family suggested'),
  childId: id.optional(),
  letGoOn,
});

/** Its id is its Monday. */
export const weekSchema = z.object({
  id,
  focus: text('line'),
  suggestions: list(suggestionSchema, MAX_SUGGESTIONS),
  reflection: text('story'),
});

export type Week = z.infer<typeof weekSchema>;

export function blankWeek(monday: Day): Week {
  return { id: monday, focus: '', suggestions: [], reflection: '' };
}
