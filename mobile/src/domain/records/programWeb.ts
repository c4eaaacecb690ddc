import { z } from 'zod';

import { today } from '../dates';
import { newId } from '../ids';
import { day, id, list, requiredText } from './fields';

export const MAX_NODES = 100;
export const NODE_COLOURS = ['green', 'blue', 'amber', 'pink', 'teal', 'orange'] as const;
export const NODE_KIND_NAMES = { idea: 'Idea', experience: 'Experience', outcome: 'Outcome' };

export const nodeSchema = z.object({
  id,
  kind: z.enum(['idea', 'experience', 'outcome']),
  label: requiredText('name', 'Give this a name'),
  color: z.enum(NODE_COLOURS),
  /** Of its centre, in points from the centre of the theme. */
  x: z.number(),
  y: z.number(),
  /** Absent for a node joined to the central theme. */
  parentId: id.optional(),
  planId: id.optional(),
  tagId: id.optional(),
  experienceId: id.optional(),
});

export const programWebSchema = z.object({
  id,
  date: day,
  theme: requiredText('name', 'Give the web a theme'),
  nodes: list(nodeSchema, MAX_NODES),
});

export type ProgramWeb = z.infer<typeof programWebSchema>;
export type WebNode = z.infer<typeof nodeSchema>;

export function blankWeb(theme = ''): ProgramWeb {
  return { id: newId(), date: today(), theme, nodes: [] };
}
