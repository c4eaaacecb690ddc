import { z } from 'zod';

import { isSchoolAge } from '../children';
import type { Time } from '../dates';
import { newId } from '../ids';
import { withMoment, type Moment, type MomentType } from './moments';
import {
  BEDTIME,
  isDue,
  leavingAt,
  ongoing,
  presenceOf,
  presentAt,
  type ChildDay,
  type PlacedMoment,
} from './presence';
import { dailyRecordSchema, detailsSchema, type DailyRecord, type Details } from '../records/dailyRecord';
import { childIds, id } from '../records/fields';

/** A log adds a moment, or, as a departure or waking, ends one that is still going. */
export type LogKind = MomentType | 'arrival' | 'departure' | 'waking';

const logShape = detailsSchema.extend({
  id,
  childIds: childIds.min(1, 'Choose who this is for'),
  adjusted: z.array(z.object({ id, differences: detailsSchema.partial() })),
});

/** One thing that happened to several children: filled in once, and adjusted for any who differed. */
export type Log = z.infer<typeof logShape>;

function typeOf(kind: LogKind): MomentType {
  if (kind === 'waking') return 'sleep';
  return kind === 'arrival' || kind === 'departure' ? 'attendance' : kind;
}

const MEALTIMES = [
  ['17:00', 'dinner'],
  ['14:00', 'snack'],
  ['11:00', 'lunch'],
  ['09:00', 'snack'],
] as const;

export function mealAt(time: Time): NonNullable<Details['meal']> {
  return MEALTIMES.find(([from]) => time >= from)?.[1] ?? 'breakfast';
}

/** The children it can be logged for. */
export function eligibleFor(kind: LogKind, days: readonly ChildDay[]): ChildDay[] {
  return days.filter((day) => {
    if (kind === 'arrival') return !ongoing(day, 'attendance');
    if (kind === 'departure') return ongoing(day, 'attendance');
    return kind !== 'waking' || presenceOf(day) === 'asleep';
  });
}

/** The children it is most likely for. Medication is never assumed. */
export function likelyFor(kind: LogKind, days: readonly ChildDay[], time: Time): ChildDay[] {
  if (kind === 'medication') return [];
  if (kind === 'arrival') return eligibleFor(kind, days).filter((day) => isDue(day, time));
  const present = eligibleFor(kind, presentAt(days, time)).filter(
    (day) => kind === 'waking' || presenceOf(day) !== 'asleep',
  );
  if (kind === 'departure') return leavingAt(present, time);
  const isForLittleOnes = kind === 'toilet' || (kind === 'sleep' && time < BEDTIME);
  return present.filter(({ child, record }) => !isForLittleOnes || !isSchoolAge(child, record.date));
}

export function blankLog(given: Pick<Log, 'childIds' | 'time' | 'meal'>): Log {
  return { id: newId(), nextDay: false, detail: '', photoIds: [], adjusted: [], ...given };
}

export function logOf(childId: string, { type, ...moment }: Moment): Log {
  return { ...moment, childIds: [childId], adjusted: [] };
}

export function differencesOf(log: Log, childId: string): Partial<Details> | undefined {
  return log.adjusted.find((each) => each.id === childId)?.differences;
}

/** What the log means for one child, and the record that it belongs in. */
export function momentFor(kind: LogKind, log: Log, day: ChildDay): PlacedMoment {
  const { childIds: _chosen, adjusted, ...details } = { ...log, ...differencesOf(log, day.child.id) };
  const type = typeOf(kind);
  const begun = (kind === 'departure' || kind === 'waking') && ongoing(day, type);
  if (!begun) return { record: day.record, moment: { ...details, type } };
  const nextDay = begun.record.date < day.record.date;
  return { ...begun, moment: { ...begun.moment, endTime: details.time, nextDay } };
}

export function chosenFor(kind: LogKind, log: Log, days: readonly ChildDay[]): ChildDay[] {
  return eligibleFor(kind, days).filter(({ child }) => log.childIds.includes(child.id));
}

export function recordsFrom(kind: LogKind, log: Log, days: readonly ChildDay[]): DailyRecord[] {
  return chosenFor(kind, log, days)
    .map((day) => momentFor(kind, log, day))
    .map(({ record, moment }) => withMoment(record, moment));
}

type Problem = { field: keyof Details; message: string };

/** What stops a moment from being saved, and the field to say it beside. */
export function problemWith(kind: LogKind, { record, moment }: PlacedMoment): Problem | undefined {
  const isBlank = moment.detail.trim() === '' && moment.photoIds.length === 0;
  if (kind === 'toilet' && !moment.toilet) return { field: 'toilet', message: 'Choose what it was' };
  if (kind === 'medication' && isBlank) return { field: 'detail', message: 'Say what was given' };
  if (kind === 'activity' && isBlank) return { field: 'detail', message: 'Add a few words or a photo' };
  const issue = dailyRecordSchema.safeParse(withMoment(record, moment)).error?.issues[0];
  if (issue?.path.at(-1) === 'detail') return { field: 'detail', message: issue.message };
  return (
    issue && { field: kind === 'sleep' || kind === 'attendance' ? 'endTime' : 'time', message: issue.message }
  );
}

/** A log is valid when every record that it makes is. */
export function logSchema(kind: LogKind, days: readonly ChildDay[]): z.ZodType<Log, Log> {
  return logShape.superRefine((log, context) => {
    for (const day of chosenFor(kind, log, days)) {
      const { field, message } = problemWith(kind, momentFor(kind, log, day)) ?? {};
      if (!field) continue;
      const isOwn = differencesOf(log, day.child.id);
      context.addIssue({
        code: 'custom',
        path: [isOwn ? 'adjusted' : field],
        message: isOwn ? `${message} for ${day.child.firstName}` : message,
      });
    }
  });
}
