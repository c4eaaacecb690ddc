import { firstOpenDay, openingMonday } from './calendar';
import { asEvaluated, doneBy, VERDICTS, withVerdict } from './evaluate';
import { carriedOver, copiedForward, repeated } from './rearrange';
import { resourcesList } from './resources';
import { calendarOf, NEXT_MONDAY, planned, SEVEN, THURSDAY, TODAY } from '../../../../test/ideas/service';

const calendar = calendarOf(SEVEN);
const plan = (...details: Parameters<typeof planned>) => planned(...details).record;

describe('the days that she is planning', () => {
  it.each([
    ['2027-03-12', [1, 2, 3, 4, 5], '2027-03-08'],
    ['2027-03-13', [1, 2, 3, 4, 5], NEXT_MONDAY],
    ['2027-03-13', [1, 6], '2027-03-08'],
    ['2027-03-14', [1, 6], NEXT_MONDAY],
  ])('on %s, working %j, start on %s', (today, workingDays, monday) => {
    expect(openingMonday(today, workingDays)).toBe(monday);
  });

  it('leave out today from five o’clock', () => {
    expect(firstOpenDay(new Date(2027, 2, 10, 16, 59))).toBe(TODAY);
    expect(firstOpenDay(new Date(2027, 2, 10, 17))).toBe(THURSDAY);
  });
});

describe('rearranging', () => {
  const towers = plan('Towers', '2027-03-09', {
    childIds: ['arjun', 'mia'],
    reasons: ['arjun', 'mia'].map((childId) => ({ kind: 'interest', sourceId: childId, childId })),
    status: 'evaluated',
    followUp: 'Good.',
    participants: [{ childId: 'mia', note: 'Tall.' }],
  });

  it('repeats a plan afresh, for those of its children who come that day', () => {
    const again = repeated(towers, NEXT_MONDAY, calendar);
    expect(again).toMatchObject({
      childIds: ['mia'],
      reasons: [{ childId: 'mia' }],
      status: 'planned',
      followUp: '',
      participants: [],
    });
    expect(again.id).not.toBe(towers.id);
  });

  it('copies what was planned last week, once', () => {
    const lastWeek = [
      towers,
      plan('Puddles', TODAY, { spontaneous: true }),
      plan('Dropped', TODAY, { letGoOn: TODAY }),
    ];
    const copies = copiedForward(lastWeek, [], calendar);
    expect(copies).toMatchObject([{ title: 'Towers', plannedDate: '2027-03-16' }]);
    expect(copiedForward(lastWeek, copies, calendar)).toEqual([]);
  });

  it('copies nothing to a day that has passed', () => {
    expect(copiedForward([plan('Soup', '2027-03-01')], [], calendar)).toEqual([]);
  });

  it('carries a plan to the same weekday or, if that has passed, its children’s next day', () => {
    const missed = plan('Soup', '2027-03-01', { childIds: ['mia'] });
    expect(carriedOver([missed], NEXT_MONDAY, calendar)).toMatchObject([
      { id: missed.id, plannedDate: NEXT_MONDAY },
    ]);
    expect(carriedOver([missed], '2027-03-08', calendar)).toMatchObject([{ plannedDate: THURSDAY }]);
  });
});

describe('evaluating', () => {
  it('starts from the children who were there, and never on a day still to come', () => {
    expect(asEvaluated(plan('Soup', NEXT_MONDAY, { childIds: ['isla', 'mia'] }), calendar)).toMatchObject({
      plannedDate: TODAY,
      participants: [{ childId: 'isla' }],
    });
  });

  it('keeps her own words when she changes her verdict', () => {
    const [loved, well] = VERDICTS.map(({ value }) => value);
    expect(withVerdict(withVerdict('More jugs next time.', loved), well)).toBe(
      `${well} More jugs next time.`,
    );
  });
});

it('lists each resource once, however it was typed', () => {
  const plans = [
    plan('A', TODAY, { resources: '- buckets\n\nPaint, red and blue' }),
    plan('B', THURSDAY, { resources: ' BUCKETS ; chalk' }),
  ];
  expect(resourcesList(plans)).toEqual([
    { item: 'Buckets', days: [TODAY, THURSDAY] },
    { item: 'Paint, red and blue', days: [TODAY] },
    { item: 'Chalk', days: [THURSDAY] },
  ]);
});

it('a logged activity marks done only the plan of that day that it names', () => {
  const plans = [
    plan('Snail trails', TODAY),
    plan('Snail trails', THURSDAY),
    plan('Snail trails', TODAY, { status: 'evaluated' }),
    plan('Towers', TODAY),
  ];
  expect(doneBy('snail trails, then a story', TODAY, plans)).toEqual([{ ...plans[0], status: 'done' }]);
  expect(doneBy('', TODAY, plans)).toEqual([]);
});
