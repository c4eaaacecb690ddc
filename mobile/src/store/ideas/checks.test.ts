import fc from 'fast-check';

import { selectIdeas, selectIdeasAbout, selectProposals, selectSetting } from './suggestions';
import { anyChildren, NOTES } from '../../../../test/ideas/anyChildren';
import {
  ARJUN,
  attended,
  find,
  idsOf,
  MIA,
  NEXT_MONDAY,
  NOAH,
  own,
  SEVEN,
  stateOf,
  THURSDAY,
  TODAY,
} from '../../../../test/ideas/service';
import { mentionsIn } from '../../content/vocabulary';
import { weekdayOf } from '../../domain/dates';
import { browse } from '../../domain/ideas/browse';

const browsed = (state, { query = '', shelf = 'suggested', ...filters }) =>
  browse(selectSetting(state, TODAY, NEXT_MONDAY), { query, shelf, filters }, mentionsIn);

const ideasOn = (state, day = THURSDAY) => selectIdeas(state, TODAY, day);

describe('suggestions', () => {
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
        const bananaFree = (day) =>
          children.some(
            ({ usualDays, needs }) => usualDays.includes(weekdayOf(day)) && /Bananas/.test(needs),
          );
        const withBanana = offered.filter(
          ([day, { experience, cautions }]) =>
            bananaFree(day) &&
            /banana/i.test([...experience.materials, ...cautions.map(({ substitute }) => substitute)].join()),
        );
        expect(withBanana).toEqual([]);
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
});
