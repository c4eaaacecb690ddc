import fc from 'fast-check';
import uniq from 'lodash/uniq';

import { selectLearners } from './learning';
import { selectHasMatch } from './library';
import { selectIdeas, selectIdeasAbout, selectProposals, selectSetting } from './suggestions';
import {
  ARJUN,
  attended,
  child,
  focus,
  ISLA,
  JACK,
  MIA,
  NEXT_MONDAY,
  NOAH,
  observed,
  planned,
  SEVEN,
  stateOf,
  THURSDAY,
  TODAY,
} from '../../../../test/ideas/service';
import { startersFor } from '../../content/experiences/starters';
import { mentionsIn } from '../../content/vocabulary';
import { shiftDay, weekdayOf } from '../../domain/dates';
import { browse } from '../../domain/ideas/browse';
import { swapped } from '../../domain/ideas/fillWeek';
import { ALLERGENS } from '../../domain/records/allergens';
import { blankExperience } from '../../domain/records/experience';
import { DEFAULT_PROFILE } from '../../domain/records/profile';

const ideasOn = (state, day = THURSDAY) => selectIdeas(state, TODAY, day);
const idsOf = (ideas) => ideas.map(({ experience }) => experience.id);
const find = (ideas, id) => ideas.find(({ experience }) => experience.id === id);
const placeOf = (state, id, day?) => idsOf(ideasOn(state, day)).indexOf(id);
const profile = (changes) => ({ collection: 'profile', record: { ...DEFAULT_PROFILE, ...changes } });
const own = (changes) => ({
  collection: 'experiences',
  record: { ...blankExperience(), id: 'own', ...changes },
});
const browsed = (state, { query = '', shelf = 'suggested', ...filters }) =>
  browse(selectSetting(state, TODAY, NEXT_MONDAY), { query, shelf, filters }, mentionsIn);

const NOTES = {
  '': [],
  'No known allergies': [],
  Coeliac: ['wheat'],
  'lactose intolerant': ['dairy'],
  'NO NUTS': ['peanut', 'treeNut'],
  'EpiPen for eggs and prawns': ['egg', 'shellfish'],
  'Latex allergy. Two sleeps.': ['latex'],
};

const anyChildren = fc
  .array(
    fc.record({
      daysOld: fc.integer({ min: 90, max: 12 * 365 }),
      usualDays: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
      allergens: fc.subarray(ALLERGENS, { maxLength: 3 }),
      needs: fc.constantFrom(...Object.keys(NOTES)),
      interest: fc.constantFrom('Cooking', 'Gardening', 'Balls', 'Cars', 'Space', 'The sea', 'Ceiling fans'),
    }),
    { minLength: 1, maxLength: 7 },
  )
  .map((children) =>
    children.map(({ daysOld, usualDays, interest, ...health }, place) =>
      child(`Child${place}`, shiftDay(TODAY, -daysOld), usualDays, {
        ...health,
        interests: [focus(interest, { id: `interest${place}` })],
      }),
    ),
  );

describe('suggestions', () => {
  it('give their reasons in plain words and as links', () => {
    const snails = observed('arjun', '2027-03-09', 'Arjun watched snails for twenty minutes after the rain.');
    const state = stateOf(
      [ISLA, ARJUN],
      snails,
      observed('isla', TODAY, 'A good day.'),
      own({ title: 'Pouring a shower for the snails' }),
    );
    expect(ideasOn(state)[0]).toMatchObject({
      experience: { id: 'own' },
      why: 'Arjun watched snails on Tuesday. Isla is learning to pour. Both are here on Thursday.',
      reasons: [
        { kind: 'observation', sourceId: snails.record.id, childId: 'arjun' },
        { kind: 'goal', sourceId: 'Learning to pour', childId: 'isla' },
      ],
    });
  });

  it.each([
    [{ ...ARJUN, interests: [focus('Snails')] }, 'snail-trails'],
    [ISLA, 'garden-tea-party'],
    [MIA, 'towers-taller-than-us'],
    [JACK, 'coach-for-a-day'],
  ])('put the very thing a child cares about near the top (%#)', (one, id) => {
    expect(idsOf(ideasOn(stateOf([one]))).slice(0, 3)).toContain(id);
  });

  it('give a goal as the reason only for experiences that practise it', () => {
    const forPouring = idsOf(ideasOn(stateOf([ISLA])).filter(({ reasons }) => reasons.length > 0));
    expect(forPouring).toContain('garden-tea-party');
    expect(forPouring).not.toContain('dress-up-suitcase');
  });

  it('offer only the egg-free variation on a day Isla attends, and say why', () => {
    expect(find(ideasOn(stateOf(SEVEN)), 'banana-pikelets').cautions).toEqual([
      expect.objectContaining({
        text: 'Isla must avoid egg, so make this change:',
        substitute: expect.stringMatching(/egg/),
      }),
    ]);
    expect(find(ideasOn(stateOf([MIA])), 'banana-pikelets').cautions).toEqual([]);
  });

  it('warn of small parts by name in ideas for Mia on a day Noah attends', () => {
    const withSmallParts = browsed(stateOf([NOAH, MIA]), { childId: 'mia' }).filter(({ experience }) =>
      experience.hazards.some(({ kind }) => kind === 'smallParts'),
    );
    expect(withSmallParts.length).toBeGreaterThan(5);
    for (const { cautions } of withSmallParts) expect(cautions[0].text).toMatch(/^Small parts.*Noah/);
  });

  it('never carry an allergen of a child who is present', () => {
    fc.assert(
      fc.property(anyChildren, (children) => {
        const state = stateOf(children);
        const offered = [
          ...ideasOn(state).map((idea) => [THURSDAY, idea]),
          ...selectIdeasAbout(state, TODAY, THURSDAY, 'baking', []).map((idea) => [THURSDAY, idea]),
          ...browsed(state, {})
            .filter(({ why }) => why)
            .map((idea) => [NEXT_MONDAY, idea]),
          ...selectProposals(state, TODAY, NEXT_MONDAY).flatMap(({ date, idea, alternatives }) =>
            [idea, ...alternatives].map((option) => [date, option]),
          ),
        ];
        const carrying = offered.filter(([day, { experience, cautions }]) => {
          const avoided = children
            .filter(({ usualDays }) => usualDays.includes(weekdayOf(day)))
            .flatMap(({ allergens, needs }) => [...allergens, ...NOTES[needs]]);
          return experience.allergens.some(
            ({ allergen, substitute }) =>
              avoided.includes(allergen) &&
              !(substitute && cautions.some((caution) => caution.substitute === substitute)),
          );
        });
        expect(carrying).toEqual([]);
      }),
      { seed: 3, numRuns: 40 },
    );
  });

  it('leave out what a note warns of, though it is not on the ticked list', () => {
    const jam = own({ title: 'Jam', materials: ['A punnet of strawberries'] });
    expect(idsOf(ideasOn(stateOf([MIA], jam)))).toContain('own');
    expect(idsOf(ideasOn(stateOf([{ ...MIA, needs: 'Strawberry allergy' }], jam)))).not.toContain('own');
  });

  it('count a child who turned up on an extra day', () => {
    const coeliac = { ...MIA, needs: 'coeliac' };
    expect(idsOf(ideasOn(stateOf([ARJUN, coeliac]), TODAY))).toContain('bread-rolls');
    expect(idsOf(ideasOn(stateOf([ARJUN, coeliac], attended('mia', TODAY)), TODAY))).not.toContain(
      'bread-rolls',
    );
  });

  it('are the same whatever order the records came in', () => {
    const records = [
      observed('arjun', '2027-03-09', 'Arjun watched snails.'),
      observed('arjun', '2027-03-09', 'He found slaters.'),
      observed('mia', '2027-03-09', 'Mia found a worm.'),
      planned('Soup', '2027-03-08', { experienceId: 'everybody-soup' }),
    ];
    const [forwards, backwards] = [
      stateOf(SEVEN, ...records),
      stateOf([...SEVEN].reverse(), ...[...records].reverse()),
    ];
    expect(ideasOn(backwards)).toEqual(ideasOn(forwards));
    expect(selectProposals(backwards, TODAY, NEXT_MONDAY)).toEqual(
      selectProposals(forwards, TODAY, NEXT_MONDAY),
    );
  });

  it('follow no interest that is resting, and none from a child’s name', () => {
    const rose = child('Rose', '2023-01-01', [4], {
      interests: [focus('Dinosaurs', { restingSince: TODAY })],
    });
    const state = stateOf([rose], observed('rose', TODAY, 'Rose sat beside me at lunch.'));
    expect(ideasOn(state).flatMap(({ reasons }) => reasons)).toEqual([]);
  });

  it('prefer the interest that was seen lately', () => {
    const interests = [focus('Dinosaurs', { since: '2026-06-01' }), focus('Space', { since: '2026-06-01' })];
    for (const { id } of interests) {
      const seen = observed('mia', TODAY, 'Again today.', { focusIds: [id] });
      expect(ideasOn(stateOf([{ ...MIA, interests }], seen))[0].reasons[0].sourceId).toBe(id);
    }
  });

  it('follow the southern seasons', () => {
    const state = stateOf([ARJUN]);
    expect(placeOf(state, 'puddle-hunt', '2027-07-01')).toBeLessThan(
      placeOf(state, 'great-ice-rescue', '2027-07-01'),
    );
    expect(placeOf(state, 'puddle-hunt', '2027-12-02')).toBeGreaterThan(
      placeOf(state, 'great-ice-rescue', '2027-12-02'),
    );
  });

  it('move on from what she has just done', () => {
    const [{ experience }] = ideasOn(stateOf([MIA]));
    const again = stateOf([MIA], planned('Done', '2027-03-09', { experienceId: experience.id }));
    expect(placeOf(again, experience.id)).toBeGreaterThan(10);
  });

  it('lean towards an outcome that has not been documented lately', () => {
    const tagIds = ['eylf-1.1', 'eylf-3.2', 'eylf-4.1', 'eylf-5.1'];
    const [first] = ideasOn(stateOf([ARJUN], observed('arjun', TODAY, 'A good day.', { tagIds })));
    expect(first.why).toContain('The Community outcome has not come up lately for Arjun.');
  });
});

describe('a child who comes one day a week', () => {
  const weekly = child('Zoe', '2023-01-01', [1]);
  const unnoticed = (...records) => selectLearners(stateOf([weekly, ISLA], ...records), TODAY);
  const seen = ['zoe', 'isla'].map((id) => observed(id, '2027-02-22', 'A good day.'));

  it('is overlooked by usual days, not calendar days', () => {
    expect(unnoticed(...seen)).toMatchObject({ zoe: { daysUnnoticed: 2 }, isla: { daysUnnoticed: 11 } });
  });

  it('is counted by recorded attendance on days that have any', () => {
    const extraDays = ['2027-03-02', '2027-03-03'].map((day) => attended('zoe', day));
    expect(unnoticed(...seen, attended('isla', '2027-03-01'), ...extraDays).zoe.daysUnnoticed).toBe(3);
  });
});

describe('the interest “ceiling fans”', () => {
  const fans = { kind: 'interest', label: 'Ceiling fans' };

  it('has no match, and gets open-ended starters on that interest', () => {
    expect(selectHasMatch(stateOf([]), fans)).toBe(false);
    expect(startersFor(fans).map(({ title }) => title.includes('ceiling fans'))).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  it('is matched by an experience of her own', () => {
    expect(selectHasMatch(stateOf([], own({ title: 'A cardboard ceiling fan' })), fans)).toBe(true);
  });
});

describe('browsing', () => {
  const state = stateOf(
    [{ ...MIA, needs: 'coeliac' }, JACK],
    own({ title: 'Mine' }),
    profile({ favouriteExperienceIds: ['mud-kitchen'] }),
  );

  it.each([
    [' SNAI', 'snail-trails'],
    ['excavators', 'sandpit-roadworks'],
    ['pillowcase', 'story-pillowcase'],
  ])('finds “%s” by its words or its topic', (query, id) => {
    expect(idsOf(browsed(state, { query })).slice(0, 3)).toContain(id);
  });

  it('lists a ruled-out experience only when she asks for it, and says why', () => {
    expect(idsOf(browsed(state, {}))).not.toContain('bread-rolls');
    expect(find(browsed(state, { query: 'bread' }), 'bread-rolls')).toMatchObject({
      why: '',
      cautions: [{ rulesOut: true }],
    });
  });

  it('has shelves for favourites and her own', () => {
    expect(idsOf(browsed(state, { shelf: 'favourites' }))).toEqual(['mud-kitchen']);
    expect(idsOf(browsed(state, { shelf: 'own' }))).toEqual(['own']);
  });

  it.each([
    [{ age: 'baby' }, ({ variations }) => 'baby' in variations],
    [{ place: 'outside' }, ({ place }) => place !== 'inside'],
    [{ minutes: 10 }, ({ minutes }) => minutes <= 10],
    [{ mess: 'none' }, ({ mess }) => mess === 'none'],
    [{ preparation: 'none' }, ({ noPreparation }) => noPreparation],
    [{ outcome: '2' }, ({ tagIds }) => tagIds.some((id) => id.includes('-2.'))],
  ])('filters by %j', (filters, fits) => {
    const expected = browsed(state, {}).filter(({ experience }) => fits(experience));
    expect(expected.length).toBeGreaterThan(0);
    expect(idsOf(browsed(state, filters))).toEqual(idsOf(expected));
  });
});

describe('filling a week', () => {
  const fill = (state, monday = NEXT_MONDAY) => selectProposals(state, TODAY, monday);
  const proposedIds = (proposals) => idsOf(proposals.map(({ idea }) => idea));

  it('fills every place, and follows each child’s own interest or goal', () => {
    const proposals = fill(stateOf(SEVEN));
    expect(proposals).toHaveLength(20);
    expect(uniq(proposals.flatMap(({ idea }) => idea.reasons.map(({ childId }) => childId))).sort()).toEqual([
      'isla',
      'jack',
      'mia',
    ]);
  });

  it('serves every attending child on a day they come, and repeats nothing however she swaps', () => {
    fc.assert(
      fc.property(anyChildren, fc.array(fc.nat(19), { maxLength: 30 }), (children, swaps) => {
        const proposals = fill(stateOf(children));
        for (const { id, usualDays } of children) {
          const days = proposals
            .filter(({ idea }) => idea.childIds.includes(id))
            .map(({ date }) => weekdayOf(date));
          expect(days.length).toBeGreaterThan(0);
          expect(usualDays).toEqual(expect.arrayContaining(days));
        }
        const ids = proposedIds(swaps.reduce((all, index) => swapped(all, index), proposals));
        expect(ids).toEqual(uniq(ids));
      }),
      { seed: 4, numRuns: 30 },
    );
  });

  it('swaps one place and leaves the rest', () => {
    const [first, ...rest] = fill(stateOf(SEVEN));
    const [changed, ...same] = swapped([first, ...rest], 0);
    expect(changed.idea).toBe(first.alternatives[0]);
    expect(changed.alternatives.at(-1)).toBe(first.idea);
    expect(same).toEqual(rest);
  });

  it('leaves out past days, filled places and what the week already has', () => {
    const towers = planned('Towers', THURSDAY, { slotId: 'inside', experienceId: 'towers-taller-than-us' });
    const proposals = fill(stateOf([MIA], towers), '2027-03-08');
    expect(proposals.map(({ date, slotId }) => `${weekdayOf(date)} ${slotId}`)).toEqual([
      '4 outside',
      '4 together',
      '5 inside',
      '5 outside',
      '5 together',
    ]);
    expect(proposedIds(proposals)).not.toContain('towers-taller-than-us');
  });

  it('reads her renamed and added slots', () => {
    const slots = [
      { id: 'inside', name: 'Backyard' },
      { id: 'a', name: 'Music' },
      { id: 'b', name: 'Big kids' },
      { id: 'c', name: 'After lunch' },
    ];
    const [backyard, music, bigKids, afterLunch] = fill(
      stateOf([ISLA, JACK], profile({ slots, workingDays: [1] })),
    );
    expect(backyard.idea.experience.place).toBe('outside');
    expect(music.idea.experience.topicIds).toContain('music');
    expect(bigKids.idea.childIds).toEqual(['jack']);
    expect(afterLunch.idea.childIds).toEqual(['isla']);
  });

  it('brings school children into the day on a weekend that she works', () => {
    const children = [MIA, JACK].map((one) => ({ ...one, usualDays: [6] }));
    const proposals = fill(stateOf(children, profile({ workingDays: [6] })));
    expect(proposals.map(({ slotId }) => slotId)).toEqual(['inside', 'outside', 'together']);
    for (const { idea } of proposals) expect(idea.childIds).toContain('jack');
  });
});
