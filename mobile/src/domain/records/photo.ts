import { z } from 'zod';

import { childIds, day, id } from './fields';

export const photoSchema = z.object({
  id,
  width: z.int().positive(),
  height: z.int().positive(),
  bytes: z.int().nonnegative(),
  date: day,
  /** Who is in it. An empty list means no children; null means that she has not said. */
  childIds: childIds.nullable(),
  /** A logo is kept as a PNG, since JPEG would turn its clear background black. */
  png: z.boolean().optional(),
  /** The `MediaStore` key, once uploaded. */
  mediaKey: z.string().optional(),
});

export type Photo = z.infer<typeof photoSchema>;

/** What a form knows about a photo before it is picked. */
export type PhotoMarks = Pick<Photo, 'childIds' | 'png'>;
