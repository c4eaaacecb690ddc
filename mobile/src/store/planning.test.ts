import { planFrom, selectBoard, selectCalendar } from './planning';
import {
  ARJUN,
  evaluated,
  focus,
  ISLA,
  JACK,
  MIA,
  NEXT_MONDAY,
  observed,
  planned,
  profile,
  SEVEN,
  stateOf,
  THURSDAY,
  TODAY,
} from '../../../test/ideas/service';
import { EXPERIENCES } from '../content/experiences';
import { openingFor, openPlaces } from '../domain/planning/board';
import { planSchema } from '../domain/records/plan';

const names = (children) => children.map(({ firstName }) => firstName);

describe('a new plan', () => {
  it('from an observation has its child, link and outcomes, on the child’s next day', () => {
    const seen = observed('noah', TODAY, 'Noah splashed in the tub.', { tagIds: ['eylf-4.1'] });
    const plan = planFrom(stateOf(SEVEN, seen), TODAY, { from: { kind: 'observation', id: seen.record.id } });
    expect(plan).toMatchObject({
      title: 'Exploring water play',
      childIds: ['noah'],
      plannedDate: NEXT_MONDAY,
      tagIds: ['eylf-4.1'],
      reasons: [{ kind: 'observation', sourceId: seen.record.id, childId: 'noah' }],
    });
  });

  it('from a moment recorded for two children is for both, on a day that they share', () => {
    const seen = ['mia', 'noah'].map((childId) => observed(childId, TODAY, 'They built a bridge.'));
    const state = stateOf(SEVEN, ...seen, observed('isla', TODAY, 'Isla poured.'));
    const plan = planFrom(state, TODAY, { from: { kind: 'observation', id: seen[0].record.id } });
    expect(plan).toMatchObject({ childIds: ['mia', 'noah'], plannedDate: NEXT_MONDAY });
    expect(plan.reasons.map(({ sourceId }) => sourceId)).toEqual(seen.map(({ record }) => record.id));
  });

  it('from an evaluation links to it', () => {
    const { record } = evaluated('mia', TODAY, { nextSteps: 'Offer planks.' });
    const state = stateOf([MIA], { collection: 'evaluations', record });
    expect(planFrom(state, TODAY, { from: { kind: 'evaluation', id: record.id } })).toMatchObject({
      childIds: ['mia'],
      evaluationId: record.id,
    });
  });

  it('from a goal is for a need, and its title does not give the goal away', () => {
    const state = stateOf([{ ...ARJUN, goals: [focus('Taking turns')] }]);
    const plan = planFrom(state, TODAY, { from: { kind: 'goal', id: 'Taking turns', childId: 'arjun' } });
    expect(plan).toMatchObject({ kind: 'need', title: 'Games to play together' });
  });

  it.each([
    [['isla'], ['eylf'], ['Toddlers']],
    [['jack'], ['mtop'], ['School children']],
    [
      ['isla', 'jack'],
      ['eylf', 'mtop'],
      ['Toddlers', 'School children'],
    ],
  ])('from the library for %j has their frameworks and variations', (childIds, frameworks, ages) => {
    const plan = planFrom(stateOf([ISLA, JACK]), TODAY, { experienceId: 'snail-trails', childIds });
    expect([...new Set(plan.tagIds.map((id) => id.slice(0, 4)))]).toEqual(frameworks);
    expect(plan.experiences.flatMap((step) => /^([\w ]+):/.exec(step)?.[1] ?? [])).toEqual(ages);
  });

  it('can be saved as it starts, from every experience in the library', () => {
    const state = stateOf(SEVEN);
    const refused = EXPERIENCES.filter(
      ({ id }) => !planSchema.safeParse(planFrom(state, TODAY, { experienceId: id })).success,
    );
    expect(refused).toEqual([]);
  });

  it('for what just happened is done today', () => {
    expect(planFrom(stateOf([MIA]), TODAY, { spontaneous: true })).toMatchObject({
      status: 'done',
      plannedDate: TODAY,
    });
  });
});

describe('a week', () => {
  it('counts a child as served only by a plan that stands, on a day that they come', () => {
    const state = stateOf(
      [ARJUN, ISLA, MIA],
      planned('Towers', NEXT_MONDAY, { childIds: ['arjun', 'mia'] }),
      planned('Dropped', NEXT_MONDAY, { childIds: ['isla'], letGoOn: TODAY }),
    );
    const { unserved, days } = selectBoard(state, TODAY, NEXT_MONDAY);
    expect(names(unserved)).toEqual(['Arjun', 'Isla']);
    expect(days[0].placed.flatMap(({ away }) => names(away))).toEqual(['Arjun']);
  });

  it('keeps a plan on a day she does not work, or in a part of the day that she removed', () => {
    const state = stateOf(
      [MIA],
      profile({ workingDays: [1] }),
      planned('Picnic', '2027-03-20', { slotId: 'gone' }),
    );
    const { days, slots } = selectBoard(state, TODAY, NEXT_MONDAY);
    expect(days.map(({ day }) => day)).toEqual([NEXT_MONDAY, '2027-03-20']);
    expect(days[1].placed[0].slot).toBe(slots.find(({ name }) => name === 'Any time'));
  });

  it('has open places only where children are still to come', () => {
    const state = stateOf([ARJUN, JACK]);
    const [board, calendar] = [
      selectBoard(state, TODAY, '2027-03-08'),
      selectCalendar(state, TODAY, THURSDAY),
    ];
    expect(openPlaces(board, calendar).map(({ date, slotId }) => `${date.slice(8)} ${slotId}`)).toEqual([
      '11 inside',
      '11 outside',
      '11 together',
      '11 after-school',
      '12 after-school',
    ]);
    expect(openingFor(board.attending[1], board, calendar)).toEqual({
      date: THURSDAY,
      slotId: 'after-school',
      childId: 'jack',
    });
  });
});
