import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import type { Time } from '../dates';
import type { DailyRecord, Details } from '../records/dailyRecord';
import { countOf } from '../text';
import { minutesIn, momentsOf, totalOf, type Moment, type MomentType } from './moments';

export const MOMENT_NAMES: Record<MomentType, string> = {
  attendance: 'Arrival and departure',
  meal: 'Meal',
  sleep: 'Sleep',
  toilet: 'Nappy or toilet',
  medication: 'Medication',
  activity: 'Activity',
};

type Names<Field extends keyof Details> = Record<Extract<Details[Field], string>, string>;

export const MEAL_NAMES: Names<'meal'> = {
  breakfast: 'Breakfast',
  snack: 'Snack',
  lunch: 'Lunch',
  dinner: 'Dinner',
  bottle: 'Bottle',
};
export const AMOUNT_NAMES: Names<'amount'> = { all: 'All', some: 'Some', none: 'None' };
export const TOILET_NAMES: Names<'toilet'> = {
  wet: 'Wet nappy',
  soiled: 'Soiled nappy',
  dry: 'Dry nappy',
  toilet: 'Used the toilet',
  accident: 'Toileting accident',
};

export type TimelineRow = {
  id: string;
  moment: Moment;
  kind: Exclude<MomentType, 'attendance'> | 'arrival' | 'departure';
  time: Time;
  title: string;
  note: string;
};

/** "10 h 40 min". */
export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return compact([hours > 0 && `${hours} h`, (minutes > 0 || hours === 0) && `${minutes} min`]).join(' ');
}

export function rowsOf(moment: Moment): TimelineRow[] {
  const { id, type, time, endTime, nextDay, detail, meal, amount, toilet } = moment;
  if (type === 'attendance') {
    const arrival: TimelineRow = {
      id,
      moment,
      kind: 'arrival',
      time,
      title: 'Arrived',
      note: nextDay ? 'Staying overnight' : '',
    };
    if (!endTime) return [arrival];
    return [
      arrival,
      {
        id: `${id}/end`,
        moment,
        kind: 'departure',
        time: endTime,
        title: 'Left',
        note: nextDay ? 'The next day' : '',
      },
    ];
  }
  const note = compact([
    endTime && `Until ${endTime}${nextDay ? ' the next day' : ''} (${formatMinutes(minutesIn(moment))})`,
    detail,
    amount && `${meal === 'bottle' ? 'Drank' : 'Ate'} ${amount}`,
  ]).join(' · ');
  const title = (meal && MEAL_NAMES[meal]) ?? (toilet && TOILET_NAMES[toilet]) ?? MOMENT_NAMES[type];
  return [{ id, moment, kind: type, time, title, note }];
}

/** A day in words, in order of time. */
export function timelineOf(record: DailyRecord): TimelineRow[] {
  return sortBy(momentsOf(record).flatMap(rowsOf), [
    ({ kind, moment }) => kind === 'departure' && moment.nextDay,
    'time',
    ({ kind }) => kind === 'departure',
  ]);
}

const COUNTED: [MomentType, one: string, many?: string][] = [
  ['meal', 'meal'],
  ['sleep', 'sleep'],
  ['toilet', 'toileting', 'toileting'],
  ['medication', 'medication'],
  ['activity', 'activity', 'activities'],
];

/** "2 meals · 1 sleep". */
export function countsOf(record: DailyRecord): string {
  return COUNTED.flatMap(([type, one, many]) => {
    const { count } = totalOf(record, type);
    return count > 0 ? countOf(count, one, many) : [];
  }).join(' · ');
}
