import { z } from 'zod';

import { day, id, list, requiredText } from './fields';

const nodeSchema = z.object({
  id,
  kind: z.enum(['idea', 'experience', 'outcome']),
  label: requiredText('line', 'Give this a name'),
  color: z.string(),
  x: z.number(),
  y: z.number(),
  /** Absent for a node joined to the central theme. */
  parentId: id.optional(),
  planId: id.optional(),
  tagId: id.optional(),
});

export const programWebSchema = z.object({
  id,
  date: day,
  theme: requiredText('line', 'Give the web a theme'),
  nodes: list(nodeSchema, 100),
});

export type ProgramWeb = z.infer<typeof programWebSchema>;
