import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string;
/** A wall-clock time, `HH:mm`. It is shown as stored, so a clock change never moves it. */
export type Time = string;
/** Monday is 1 and Sunday is 7. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

const DAY_STYLES = {
  short: 'd MMM',
  medium: 'd MMM yyyy',
  long: 'd MMMM yyyy',
  weekday: 'EEE d MMM',
  spoken: 'EEEE d MMMM',
  full: 'EEEE d MMMM yyyy',
  month: 'MMMM yyyy',
} as const;

export function toDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function toTime(date: Date): Time {
  return lightFormat(date, 'HH:mm');
}

/** Local midnight at the start of the day. */
export function fromDay(day: Day): Date {
  return parseISO(day);
}

export function today(): Day {
  return toDay(new Date());
}

export function shiftDay(day: Day, days: number): Day {
  return toDay(addDays(fromDay(day), days));
}

/** Positive when `to` is later. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(fromDay(to), fromDay(from));
}

export function weekdayOf(day: Day): Weekday {
  return getISODay(fromDay(day)) as Weekday;
}

export function dayName(day: Day): string {
  return WEEKDAY_NAMES[weekdayOf(day)];
}

export function mondayOf(day: Day): Day {
  return shiftDay(day, 1 - weekdayOf(day));
}

export function formatDay(day: Day, style: keyof typeof DAY_STYLES = 'medium'): string {
  return format(fromDay(day), DAY_STYLES[style]);
}

/** "4 Jan – 10 Jan 2027", naming the first year only when it differs. */
export function formatPeriod(start: Day, end: Day): string {
  if (start === end) return formatDay(start);
  return `${formatDay(start, start.slice(0, 4) === end.slice(0, 4) ? 'short' : 'medium')} – ${formatDay(end)}`;
}
