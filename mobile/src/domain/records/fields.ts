import { z } from 'zod';

/** The longest text, in characters, that each size of field takes. */
export const LIMITS = { name: 80, line: 200, note: 2000, story: 5000 } as const;
export const MAX_PHOTOS = 10;

export const id = z.string().min(1).max(200);
export const day = z.iso.date('Choose a date');
export const time = z.iso.time({ precision: -1, error: 'Choose a time' });

export function text(size: keyof typeof LIMITS): z.ZodString {
  const limit = LIMITS[size];
  return z
    .string()
    .trim()
    .max(limit, { error: () => `Keep this to ${limit.toLocaleString('en-AU')} characters or fewer` });
}

export function requiredText(size: keyof typeof LIMITS, message: string): z.ZodString {
  return text(size).min(1, message);
}

export function list<T extends z.ZodType>(item: T, limit: number): z.ZodArray<T> {
  return z.array(item).max(limit, `This holds up to ${limit}`);
}

export const tagIds = list(id, 100);
export const childIds = list(id, 100);
export const photoIds = list(id, MAX_PHOTOS);
/** The day she decided that something needs no follow-up. */
export const letGoOn = day.optional();
