import { runInTimeZone } from '../../../../test/support/timeZone';
import { shiftDay, today, toTime } from '../dates';
import { blankLog, likelyFor, logOf, logSchema, mealAt, recordsFrom } from './log';
import { momentsOf, removalOf, totalOf } from './moments';
import { presenceOf } from './presence';
import { countsOf, formatMinutes, timelineOf } from './timeline';
import { blankChild } from '../records/child';
import { blankDailyRecord } from '../records/dailyRecord';

const WEDNESDAY = '2027-03-10';

function dayOf(firstName, { dob = '2024-01-01', date = WEDNESDAY, expected = true } = {}) {
  const child = { ...blankChild(), firstName, dob };
  const [record, dayBefore, weekBefore] = [0, -1, -7].map((days) =>
    blankDailyRecord(child.id, shiftDay(date, days)),
  );
  return { child, record, dayBefore, weekBefore, expected };
}

const logFor = (days, time, details) => ({
  ...blankLog({ time, childIds: days.map(({ child }) => child.id) }),
  ...details,
});

function logged(day, ...steps) {
  return steps.reduce((current, [kind, time, details]) => {
    const log = logSchema(kind, [current]).parse(logFor([current], time, details));
    const [record] = recordsFrom(kind, log, [current]);
    return { ...current, [record.date === current.record.date ? 'record' : 'dayBefore']: record };
  }, day);
}

const nextMorning = (day) => ({
  ...day,
  dayBefore: day.record,
  record: blankDailyRecord(day.child.id, shiftDay(day.record.date, 1)),
});
const lines = (record) =>
  timelineOf(record).map(({ time, title, note }) => `${time} ${title} ${note}`.trim());
const names = (days) => days.map(({ child }) => child.firstName);
const problem = (kind, days, time, details) =>
  logSchema(kind, days).safeParse(logFor(days, time, details)).error?.issues[0];

describe.each([
  ['Australia/Sydney', '+11:00', ['2027-04-04', '2027-10-03']],
  ['Australia/Perth', '+08:00', ['2027-04-04', '2027-10-03']],
  ['Pacific/Auckland', '+13:00', ['2027-04-04', '2027-09-26']],
])('in %s', (zone, offset, clockChanges) => {
  runInTimeZone(zone);
  afterEach(() => jest.useRealTimers());

  test('an arrival at 07:30 is today’s at 15:00', () => {
    jest.useFakeTimers({ now: Date.parse(`${WEDNESDAY}T07:30${offset}`) });
    const day = logged(dayOf('Mia', { date: today() }), ['arrival', toTime(new Date())]);
    jest.setSystemTime(Date.parse(`${WEDNESDAY}T15:00${offset}`));
    expect([day.record.date, today()]).toEqual([WEDNESDAY, WEDNESDAY]);
    expect(lines(day.record)).toEqual(['07:30 Arrived']);
    expect(presenceOf(day)).toBe('here');
  });

  test('a sleep from 13:00 to 12:00 is refused beside its end', () => {
    expect(problem('sleep', [dayOf('Mia')], '13:00', { endTime: '12:00' })).toMatchObject({
      path: ['endTime'],
      message: 'A sleep must end after it starts',
    });
  });

  test('a night’s sleep is 10 h 40 min, counted once', () => {
    const morning = nextMorning(
      logged(dayOf('Max'), ['sleep', '19:30', { endTime: '06:10', nextDay: true }]),
    );
    expect(formatMinutes(totalOf(morning.dayBefore, 'sleep').minutes)).toBe('10 h 40 min');
    expect([countsOf(morning.dayBefore), countsOf(morning.record)]).toEqual(['1 sleep', '']);
  });

  test.each(clockChanges)('02:30 on %s stays 02:30', (date) => {
    const { record } = logged(dayOf('Noah', { date }), ['toilet', '02:30', { toilet: 'wet' }]);
    expect([record.date, ...lines(record)]).toEqual([date, '02:30 Wet nappy']);
  });

  test('before and after school are two attendances in one record, in order of time', () => {
    const { record } = logged(
      dayOf('Jack'),
      ['arrival', '07:00'],
      ['departure', '08:30'],
      ['arrival', '15:15'],
      ['departure', '17:30'],
      ['meal', '07:15', { meal: 'breakfast', amount: 'some' }],
    );
    expect(lines(record)).toEqual([
      '07:00 Arrived',
      '07:15 Breakfast Ate some',
      '08:30 Left',
      '15:15 Arrived',
      '17:30 Left',
    ]);
    expect(totalOf(record, 'attendance')).toEqual({ count: 2, minutes: 225 });
  });
});

test('an overnight stay is woken and checked out from the next morning', () => {
  const morning = nextMorning(logged(dayOf('Ruby'), ['arrival', '15:15'], ['sleep', '19:30']));
  expect(presenceOf(morning)).toBe('asleep');
  const awake = logged(morning, ['waking', '06:10'], ['meal', '07:00']);
  expect(presenceOf(awake)).toBe('here');
  const gone = logged(awake, ['departure', '08:30']);
  expect(presenceOf(gone)).toBe('left');
  expect(lines(gone.dayBefore)).toEqual([
    '15:15 Arrived Staying overnight',
    '19:30 Sleep Until 06:10 the next day (10 h 40 min)',
    '08:30 Left The next day',
  ]);
});

test('a forgotten check-out does not put a child here the next day', () => {
  expect(presenceOf(nextMorning(logged(dayOf('Mia'), ['arrival', '08:00'], ['sleep', '12:30'])))).toBe(
    'away',
  );
});

test('a departure before the arrival is refused', () => {
  expect(problem('departure', [logged(dayOf('Mia'), ['arrival', '08:00'])], '07:59')).toMatchObject({
    path: ['time'],
    message: 'Departure must be after arrival',
  });
});

describe('who is chosen to begin with', () => {
  const [mia, isla, arjun] = [dayOf('Mia'), dayOf('Isla'), dayOf('Arjun', { expected: false })];
  const jack = dayOf('Jack', { dob: '2019-06-01' });

  test('a school child is due after school, or when they came last week', () => {
    expect(names(likelyFor('arrival', [mia, arjun, jack], '07:30'))).toEqual(['Mia']);
    expect(names(likelyFor('arrival', [logged(mia, ['arrival', '08:00']), jack], '15:10'))).toEqual(['Jack']);
    const { record: weekBefore } = logged(
      jack,
      ['attendance', '07:00', { endTime: '08:30' }],
      ['attendance', '15:15', { endTime: '17:30' }],
    );
    expect(names(likelyFor('arrival', [{ ...jack, weekBefore }], '07:05'))).toEqual(['Jack']);
    const atSchool = logged({ ...jack, weekBefore }, ['arrival', '07:05'], ['departure', '08:20']);
    expect(['08:25', '11:00', '15:20'].map((time) => likelyFor('arrival', [atSchool], time).length)).toEqual([
      0, 0, 1,
    ]);
  });

  test('the school run checks out only school children, and home time leaves those staying the night', () => {
    const days = [mia, jack].map((day) => logged(day, ['arrival', '07:00']));
    days.push(logged(isla, ['arrival', '07:00', { nextDay: true }]));
    expect(names(likelyFor('departure', days, '08:30'))).toEqual(['Jack']);
    expect(names(likelyFor('departure', days, '17:30'))).toEqual(['Mia', 'Jack']);
  });

  test('breakfast after a night’s stay is not for those yet to arrive', () => {
    const guest = nextMorning(logged(jack, ['arrival', '15:15', { nextDay: true }]));
    expect(names(likelyFor('meal', [nextMorning(mia), guest], '07:00'))).toEqual(['Jack']);
  });

  test('nappies and naps are not for school children, though bedtime is', () => {
    const days = [isla, jack].map((day) => logged(day, ['arrival', '15:00']));
    for (const kind of ['toilet', 'sleep']) expect(names(likelyFor(kind, days, '15:30'))).toEqual(['Isla']);
    expect(names(likelyFor('sleep', days, '19:30'))).toEqual(['Isla', 'Jack']);
  });

  test('lunch is for those checked in and awake or, with no check-ins, those due', () => {
    expect(names(likelyFor('meal', [mia, isla, arjun, jack], '11:45'))).toEqual(['Mia', 'Isla']);
    const days = [
      mia,
      logged(isla, ['arrival', '08:00'], ['sleep', '11:00']),
      logged(arjun, ['arrival', '09:00']),
    ];
    expect(names(likelyFor('meal', days, '11:45'))).toEqual(['Arjun']);
    expect(names(likelyFor('waking', days, '11:45'))).toEqual(['Isla']);
    expect(likelyFor('medication', days, '11:45')).toEqual([]);
  });
});

test('a group’s meal records no amount unless she chose one, and one child can differ', () => {
  const days = [dayOf('Mia'), dayOf('Isla')];
  const adjusted = [{ id: days[1].child.id, differences: { amount: 'none' } }];
  const records = recordsFrom(
    'meal',
    logFor(days, '11:45', { meal: mealAt('11:45'), detail: 'Dhal', adjusted }),
    days,
  );
  expect(records.flatMap(lines)).toEqual(['11:45 Lunch Dhal', '11:45 Lunch Dhal · Ate none']);
});

test('an error in one child’s adjustment names that child', () => {
  const days = [dayOf('Mia'), dayOf('Isla')];
  const adjusted = [{ id: days[1].child.id, differences: { endTime: '12:00' } }];
  expect(problem('sleep', days, '12:30', { adjusted }).message).toBe(
    'A sleep must end after it starts for Isla',
  );
});

test('an entry is changed in place, and the record goes with its last one', () => {
  const day = logged(dayOf('Mia'), ['meal', '11:45']);
  const [moment] = momentsOf(day.record);
  const [changed] = recordsFrom('meal', { ...logOf(day.child.id, moment), amount: 'all' }, [day]);
  expect(lines(changed)).toEqual(['11:45 Meal Ate all']);
  expect(removalOf(changed, moment.id)).toEqual({ collection: 'dailyRecords', deleteId: changed.id });
});

test('a full day refuses one more entry', () => {
  const full = logged(dayOf('Mia'), ...Array(100).fill(['meal', '11:45']));
  expect(problem('meal', [full], '12:00').message).toBe('A day holds up to 100 entries');
});
