import { planCautions } from './cautions';
import { ARJUN, ISLA, JACK, MIA, NOAH, TODAY } from '../../../../test/ideas/service';
import { blankExperience } from '../records/experience';
import { blankPlan } from '../records/plan';

describe('a hand-written plan', () => {
  const warnings = (plan, present, experience?) =>
    planCautions({ ...blankPlan(), ...plan }, experience, present, TODAY).map(({ text }) => text);

  it('is checked against everyone present, not only the children it is for', () => {
    expect(warnings({ resources: 'Egg cartons\nBeads', childIds: [MIA.id] }, [NOAH, ISLA, MIA])).toEqual([
      'Isla must avoid egg, and this mentions “egg”.',
      'Small parts can choke. Keep them out of reach of Noah and Isla.',
    ]);
  });

  it('has no warning when those children are away', () => {
    expect(warnings({ resources: 'Egg cartons\nBeads' }, [ARJUN, MIA])).toEqual([]);
  });

  it.each([
    ['coeliac', 'Playdough', 1],
    ['coeliac', 'Gluten-free playdough', 0],
    ['coeliac', 'Gluten-free flour or plain flour', 1],
    ['coeliac', 'Egg-free pikelets', 1],
    ['coeliac', 'Playdough free play', 1],
    ['no dairy', 'Shaving cream and peanut butter', 0],
    ['no nuts', 'Gumnuts and gum nuts', 0],
    ['allergic to mangoes', 'Slice a MANGO', 1],
    ['allergic to raw tomato', 'Pick tomatoes', 1],
    ['bee stings', 'Picking flowers', 1],
    ['egg', 'Eggs free range', 1],
    ['egg', 'Baking with Nan', 1],
    ['egg', 'A baking tray', 0],
    ['egg', 'No-bake biscuits', 1],
    ['egg', 'Egg-free cake topped in a real meringue', 1],
    ['egg', 'Mayonaise', 1],
    ['citrus allergy', 'Half a lemon', 1],
    ['allergic to mango', 'A fruit platter', 1],
    ['allergic to guavas', 'Guava paste', 1],
    ['EpiPen in bag', 'Carrot sticks', 1],
    ['EpiPen in bag', 'Cardboard boxes', 0],
  ])('with “%s” in a note and “%s” in the plan has %i warnings', (needs, resources, count) => {
    expect(warnings({ resources }, [{ ...MIA, needs }])).toHaveLength(count);
  });

  const pikelets = {
    ...blankExperience(),
    materials: ['An egg', 'Milk'],
    allergens: ['egg', 'dairy'].map((allergen) => ({
      allergen,
      substitute: 'Use banana and water for the egg and milk.',
    })),
  };

  it('gives one substitute once, though it covers two allergens', () => {
    expect(warnings({ resources: 'An egg\nMilk' }, [ISLA, { ...MIA, needs: 'no dairy' }], pikelets)).toEqual([
      'Isla must avoid egg and Mia must avoid dairy, so make this change:',
    ]);
  });

  it('offers no substitute that another child must avoid', () => {
    expect(warnings({ resources: 'An egg' }, [ISLA, { ...MIA, needs: 'Banana allergy' }], pikelets)).toEqual([
      'Isla must avoid egg, and this uses it.',
    ]);
  });

  it('tells icing from ice', () => {
    const present = [{ ...MIA, allergens: ['dairy'] }];
    expect(warnings({ resources: 'A block of ice' }, present)).toEqual([]);
    expect(warnings({ resources: 'Pink icing' }, present)).toEqual([
      'Mia must avoid dairy, and this mentions “icing”.',
    ]);
  });

  it('warns of small parts for an older child who mouths things', () => {
    expect(warnings({ resources: 'Beads' }, [{ ...MIA, needs: 'Still puts things in her mouth' }])).toEqual([
      'Small parts can choke. Keep them out of reach of Mia.',
    ]);
  });

  it('does not let a substitute cover something she added herself', () => {
    expect(warnings({ resources: 'An egg\nMayonnaise' }, [ISLA], pikelets)).toEqual([
      'Isla must avoid egg, so make this change:',
      'Isla must avoid egg, and this mentions “mayonnaise”.',
    ]);
  });

  it('says when the experience was not written for a child it is planned for', () => {
    expect(warnings({ childIds: [NOAH.id] }, [NOAH, JACK], pikelets)).toEqual([
      'Not written for Noah’s age.',
    ]);
  });
});
