import { z } from 'zod';

import { id, requiredText, text } from './fields';

export const frameworkSchema = z.object({
  id,
  name: requiredText('name', 'Enter the framework’s name'),
  country: requiredText('name', 'Enter a country'),
});

export const tagSchema = z.object({
  id,
  frameworkId: id,
  code: requiredText('name', 'Enter a code, such as W1'),
  label: requiredText('name', 'Enter a label'),
  description: text('note'),
  /** The outcome that this tag is a part of. */
  parentId: id.optional(),
});

export type Framework = z.infer<typeof frameworkSchema>;
export type Tag = z.infer<typeof tagSchema>;
