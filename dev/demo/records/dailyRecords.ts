import { addMinutes } from 'date-fns/addMinutes';
import range from 'lodash/range';

import { CHILD_KEYS, ENROLMENTS } from './children';
import { childId, dayOf } from './ids';
import {
  daysBetween,
  shiftDay,
  toTime,
  weekdayOf,
  type Day,
  type Time,
} from '../../../mobile/src/domain/dates';
import {
  dailyRecordId,
  type DailyEntry as Entry,
  type DailyRecord,
} from '../../../mobile/src/domain/records/dailyRecord';
import type { ChildKey } from '../pictureList';

type Moment = Pick<Entry, 'type' | 'time'> & Partial<Entry>;
type Routine = { stays: [arrival: Time, departure: Time][]; moments: Moment[] };

/** Monday to Friday, all without egg. */
const LUNCHES = [
  'Pumpkin risotto',
  'Chicken and vegetable rice',
  'Dhal and roti',
  'Spaghetti bolognese',
  'Cheese and salad wraps',
];
const SNACKS = [
  'Banana and yoghurt',
  'Watermelon',
  'Pear and rice cakes',
  'Hummus and cucumber',
  'Raisin toast',
];
const MORNINGS = [
  'Blocks and books',
  'Watered the veggie patch',
  'Sandpit',
  'Story time at the library',
  'Walk to the park',
];
const AFTERNOONS = [
  'Kicked the footy',
  'Backyard games',
  'Home reader and cards',
  'Drawing at the big table',
  'Built a cubby',
];

function routineOf(key: ChildKey, date: Day, overnight: boolean): Routine {
  const weekday = weekdayOf(date) - 1;
  const snack = (time: Time): Moment => ({ type: 'meal', meal: 'snack', time, detail: SNACKS[weekday] });
  const lunch: Moment = { type: 'meal', meal: 'lunch', time: '11:45', detail: LUNCHES[weekday] };
  const play: Moment = { type: 'activity', time: '10:45', detail: MORNINGS[weekday] };
  const sleep = (time: Time, endTime: Time): Moment => ({
    type: 'sleep',
    time,
    endTime,
    nextDay: endTime < time,
  });
  const change = (time: Time, toilet: Entry['toilet']): Moment => ({ type: 'toilet', time, toilet });
  const afterSchool: Moment[] = [
    snack('15:30'),
    { type: 'activity', time: '16:00', detail: AFTERNOONS[weekday] },
  ];

  switch (key) {
    case 'noah':
      return {
        stays: [['08:00', '16:30']],
        moments: [
          sleep('09:30', '10:20'),
          change('10:30', 'wet'),
          lunch,
          change('13:00', 'soiled'),
          sleep('13:30', '14:40'),
          { type: 'meal', meal: 'bottle', time: '15:30', detail: '180 ml' },
        ],
      };
    case 'isla':
      return {
        stays: [[weekday === 2 ? '07:00' : '07:45', '17:30']],
        moments: [
          snack('09:30'),
          change('10:00', 'wet'),
          play,
          lunch,
          sleep('12:30', '14:10'),
          change('14:20', 'toilet'),
        ],
      };
    case 'arjun':
      return { stays: [['08:30', '16:45']], moments: [snack('09:30'), play, lunch, sleep('12:45', '13:45')] };
    case 'mia':
      return { stays: [['08:15', '17:00']], moments: [snack('09:30'), play, lunch] };
    case 'jack':
      return {
        stays:
          weekday === 2
            ? [
                ['07:00', '08:30'],
                ['15:15', '17:30'],
              ]
            : [['15:15', '17:30']],
        moments: afterSchool,
      };
    default:
      return overnight
        ? {
            stays: [['15:15', '08:30']],
            moments: [
              ...afterSchool,
              { type: 'meal', meal: 'dinner', time: '18:00', detail: 'Tacos' },
              sleep('19:30', '06:10'),
            ],
          }
        : { stays: [['15:15', '18:00']], moments: afterSchool };
  }
}

function dailyRecord(key: ChildKey, date: Day, today: Day): DailyRecord {
  const { stays, moments } = routineOf(key, date, date === dayOf([1, 4], today));
  // No two days run to quite the same times. Siblings come and go together.
  const drift = daysBetween(date, today) + ENROLMENTS[key].family.length;
  const about = (time: Time, step: number): Time =>
    toTime(addMinutes(`${date}T${time}`, ((drift * step) % 3) * 5));
  return {
    id: dailyRecordId(childId(key), date),
    childId: childId(key),
    date,
    attendances: stays.map(([arrival, departure], index) => ({
      id: `stay-${index}`,
      arrival: about(arrival, 1),
      departure: about(departure, 2),
      nextDay: departure < arrival,
    })),
    entries: moments.map((moment, index) => ({
      id: `entry-${index}`,
      nextDay: false,
      detail: '',
      photoIds: [],
      ...moment,
      ...(moment.type === 'meal' && { amount: (drift + index) % 4 === 0 ? 'some' : 'all' }),
      time: about(moment.time, 1),
      endTime: moment.endTime && about(moment.endTime, 2),
    })),
  };
}

/** Every usual day from three weeks ago until yesterday. */
export function demoDailyRecords(today: Day): DailyRecord[] {
  const dates = range(daysBetween(today, dayOf([3, 1], today)), 0).map((offset) => shiftDay(today, offset));
  return dates.flatMap((date) =>
    CHILD_KEYS.filter((key) => ENROLMENTS[key].usualDays.includes(weekdayOf(date))).map((key) =>
      dailyRecord(key, date, today),
    ),
  );
}
