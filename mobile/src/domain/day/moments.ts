import sumBy from 'lodash/sumBy';

import type { Change } from '../collections';
import type { Time } from '../dates';
import { upserted } from '../lists';
import type { DailyEntry, DailyRecord, Details } from '../records/dailyRecord';

export type MomentType = DailyEntry['type'] | 'attendance';

/** An entry or an attendance in one shape, so that one form and one timeline serve both. */
export type Moment = Details & { id: string; type: MomentType };

export function momentsOf({ attendances, entries }: DailyRecord): Moment[] {
  const stays = attendances.map(({ arrival, departure, ...rest }): Moment => ({
    ...rest,
    type: 'attendance',
    time: arrival,
    endTime: departure,
    detail: '',
    photoIds: [],
  }));
  return [...stays, ...entries];
}

export function withMoment(record: DailyRecord, { type, ...moment }: Moment): DailyRecord {
  if (type !== 'attendance') return { ...record, entries: upserted(record.entries, { ...moment, type }) };
  const { id, time: arrival, endTime: departure, nextDay } = moment;
  return { ...record, attendances: upserted(record.attendances, { id, arrival, departure, nextDay }) };
}

/** The change that takes a moment out. The record goes with its last one. */
export function removalOf(record: DailyRecord, momentId: string): Change {
  const stays = ({ id }: { id: string }): boolean => id !== momentId;
  const rest = {
    ...record,
    attendances: record.attendances.filter(stays),
    entries: record.entries.filter(stays),
  };
  return momentsOf(rest).length > 0
    ? { collection: 'dailyRecords', record: rest }
    : { collection: 'dailyRecords', deleteId: record.id };
}

export function minuteOfDay(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** By the wall clock, so every device agrees. What has not ended has no length yet. */
export function minutesIn({ time, endTime, nextDay }: Details): number {
  return endTime === undefined ? 0 : minuteOfDay(endTime) + (nextDay ? 24 * 60 : 0) - minuteOfDay(time);
}

/** A night counts once, on the day that it began. */
export function totalOf(record: DailyRecord, type: MomentType): { count: number; minutes: number } {
  const moments = momentsOf(record).filter((moment) => moment.type === type);
  return { count: moments.length, minutes: sumBy(moments, minutesIn) };
}
