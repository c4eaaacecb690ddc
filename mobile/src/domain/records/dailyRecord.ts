import { z } from 'zod';

import type { Day } from '../dates';
import { day, id, photoIds, text, time } from './fields';

const attendanceSchema = z
  .object({ id, arrival: time, departure: time.optional(), nextDay: z.boolean() })
  .refine(({ arrival, departure, nextDay }) => departure === undefined || nextDay || departure > arrival, {
    path: ['departure'],
    error: 'Departure must be after arrival',
  });

/** What she fills in about an entry. */
export const detailsSchema = z.object({
  time,
  /** Absent while a sleep is still going. */
  endTime: time.optional(),
  nextDay: z.boolean(),
  detail: text('note'),
  meal: z.enum(['breakfast', 'snack', 'lunch', 'dinner', 'bottle']).optional(),
  amount: z.enum(['all', 'some', 'none']).optional(),
  toilet: z.enum(['wet', 'soiled', 'dry', 'toilet', 'accident']).optional(),
  photoIds,
});

const entrySchema = detailsSchema
  .extend({ id, type: z.enum(['meal', 'sleep', 'toilet', 'medication', 'activity']) })
  .refine((entry) => entry.endTime === undefined || entry.nextDay || entry.endTime > entry.time, {
    path: ['endTime'],
    error: 'A sleep must end after it starts',
  })
  .refine((entry) => entry.endTime === undefined || !entry.nextDay || entry.endTime < entry.time, {
    path: ['endTime'],
    error: 'That sleep would last a whole day or more',
  });

export const dailyRecordSchema = z.object({
  id,
  childId: id,
  date: day,
  attendances: z.array(attendanceSchema).max(10, 'A day holds up to 10 arrivals'),
  entries: z.array(entrySchema).max(100, 'A day holds up to 100 entries'),
});

export type DailyRecord = z.infer<typeof dailyRecordSchema>;
export type DailyEntry = z.infer<typeof entrySchema>;
export type Details = z.infer<typeof detailsSchema>;

/** Every device computes the same id, so a child has one record for a date. */
export function dailyRecordId(childId: string, date: Day): string {
  return `${date}_${childId}`;
}

export function blankDailyRecord(childId: string, date: Day): DailyRecord {
  return { id: dailyRecordId(childId, date), childId, date, attendances: [], entries: [] };
}
