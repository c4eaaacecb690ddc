import { z } from 'zod';

import type { Day } from '../dates';
import { day, id, list, photoIds, text, time } from './fields';

export const attendanceSchema = z
  .object({ id, arrival: time, departure: time.optional(), nextDay: z.boolean() })
  .refine(({ arrival, departure, nextDay }) => departure === undefined || nextDay || departure > arrival, {
    path: ['departure'],
    error: 'Departure must be after arrival',
  });

export const entrySchema = z
  .object({
    id,
    type: z.enum(['meal', 'sleep', 'toilet', 'medication', 'activity']),
    time,
    /** Absent while a sleep is still going. */
    endTime: time.optional(),
    nextDay: z.boolean(),
    detail: text('note'),
    amount: z.enum(['all', 'some', 'none']).optional(),
    toilet: z.enum(['wet', 'soiled', 'dry', 'toilet', 'accident']).optional(),
    photoIds,
  })
  .refine((entry) => entry.endTime === undefined || entry.nextDay || entry.endTime > entry.time, {
    path: ['endTime'],
    error: 'A sleep must end after it starts',
  });

export const dailyRecordSchema = z.object({
  id,
  childId: id,
  date: day,
  attendances: list(attendanceSchema, 10),
  entries: list(entrySchema, 100),
});

export type DailyRecord = z.infer<typeof dailyRecordSchema>;

/** Every device computes the same id, so a child has one record for a date. */
export function dailyRecordId(childId: string, date: Day): string {
  return `${date}_${childId}`;
}
