import maxBy from 'lodash/maxBy';

import { isSchoolAge } from '../children';
import { weekdayOf, type Time } from '../dates';
import { minuteOfDay, momentsOf, type Moment, type MomentType } from './moments';
import type { Child } from '../records/child';
import type { DailyRecord } from '../records/dailyRecord';

/** A child's day, with the earlier days that say where they are and when to expect them. */
export type ChildDay = {
  child: Child;
  record: DailyRecord;
  dayBefore: DailyRecord;
  weekBefore: DailyRecord;
  expected: boolean;
};

export type PlacedMoment = { record: DailyRecord; moment: Moment };

type Presence = 'here' | 'asleep' | 'left' | 'away';

export const BEDTIME = '18:00';
const SCHOOL_STARTS = '09:15';
const SCHOOL_ENDS = '14:30';
const EARLY_MINUTES = 90;

/** An attendance left open without either sign is a forgotten check-out. */
export function stayedOvernight(record: DailyRecord): boolean {
  return momentsOf(record).some(
    ({ type, time, nextDay, endTime }) => nextDay || (type === 'sleep' && !endTime && time >= BEDTIME),
  );
}

/** The stay or sleep that is still going, which may have begun the night before. */
export function ongoing({ record, dayBefore }: ChildDay, type: MomentType): PlacedMoment | undefined {
  for (const each of stayedOvernight(dayBefore) ? [record, dayBefore] : [record]) {
    const moment = maxBy(
      momentsOf(each).filter((other) => other.type === type),
      'time',
    );
    if (moment) return moment.endTime ? undefined : { record: each, moment };
  }
  return undefined;
}

export function presenceOf(day: ChildDay): Presence {
  const checkedIn = ongoing(day, 'attendance');
  const came = day.record.attendances.length > 0 || day.dayBefore.attendances.some(({ nextDay }) => nextDay);
  if (came && !checkedIn) return 'left';
  if (ongoing(day, 'sleep')) return 'asleep';
  return checkedIn || day.record.entries.length > 0 ? 'here' : 'away';
}

export function isPresent(day: ChildDay): boolean {
  return ['here', 'asleep'].includes(presenceOf(day));
}

function hasSchool({ child, record }: ChildDay): boolean {
  return isSchoolAge(child, record.date) && weekdayOf(record.date) <= 5;
}

/** Whether a child would usually be here at this time. School children follow last week's hours. */
export function isDue(day: ChildDay, time: Time): boolean {
  const { record, weekBefore, expected } = day;
  if (!expected) return false;
  if (!hasSchool(day)) return presenceOf(day) !== 'left';
  const usual = weekBefore.attendances.length > 0 ? weekBefore.attendances : undefined;
  if (!usual)
    return time >= SCHOOL_ENDS && !record.attendances.some(({ departure = '' }) => departure >= SCHOOL_ENDS);
  const begun = usual.filter(({ arrival }) => minuteOfDay(arrival) - EARLY_MINUTES <= minuteOfDay(time));
  return (
    begun.some(({ departure, nextDay }) => nextDay || !departure || time < departure) &&
    record.attendances.length < begun.length
  );
}

/** Who is here. Until she has checked anyone in, that is whoever is due. */
export function presentAt(days: readonly ChildDay[], time: Time): ChildDay[] {
  const checksIn = days.some((day) => day.record.attendances.length > 0 || ongoing(day, 'attendance'));
  return days.filter((day) => isPresent(day) || (!checksIn && isDue(day, time)));
}

/** Of those here, who would be going: in the morning only the school children, and never tonight's guests. */
export function leavingAt(present: readonly ChildDay[], time: Time): ChildDay[] {
  const toSchool = time < SCHOOL_STARTS ? present.filter(hasSchool) : [];
  if (toSchool.length > 0) return toSchool;
  return present.filter(({ record }) => !record.attendances.some(({ nextDay }) => nextDay));
}
