import { triggersOf } from './allergies';
import { planCautions } from './cautions';
import { ARJUN, ISLA, JACK, MIA, NOAH, TODAY } from '../../../../test/ideas/service';
import { blankExperience } from '../records/experience';
import { blankPlan } from '../records/plan';

describe('a health note', () => {
  it.each([
    ['Egg allergy', ['egg']],
    ['  EGGS ', ['egg']],
    ['Coeliac', ['wheat']],
    ['gluten-free diet', ['wheat']],
    ['GF and DF', ['wheat', 'dairy']],
    ['no nuts', ['peanut', 'treeNut']],
    ['Lactose intolerant', ['dairy']],
    ['EpiPen for cashews, kept in the blue bag', ['treeNut']],
    ['Anaphylaxis: peanuts/sesame', ['peanut', 'sesame']],
    ['Allergic to strawberries and kiwifruit', ['strawberries', 'kiwi fruit']],
    ['Swells up after bee stings', ['bee and wasp stings']],
    ['Can’t have cow’s milk', ['dairy']],
    ['Allergies:\n- mango\n- soy', ['mango', 'soy']],
    ['Has a banana allergy', ['banana']],
    ['Mango and lychee allergies', ['mango', 'lychee']],
    ['Tomatoes give her a rash', ['tomatoes']],
    ['Gets hives from pineapple', ['pineapple']],
    ['Reacts to sunscreen on his face', ['sunscreen']],
    ['No allergies except peanuts', ['peanut']],
    ['No known allergies but avoid honey', ['honey']],
    ['Not allergic to egg, allergic to fish', ['fish']],
    ['Has not outgrown her egg allergy', ['egg']],
    ['Loves fruit, no dairy', ['dairy']],
    ['Egg allergy (baked egg is fine)', ['egg']],
    ['Can have a severe reaction to peanuts', ['peanut']],
    ['Peanut allergy no other allergies', ['peanut']],
    ['Vomits if he drinks milk', ['dairy']],
    ['No known allergies', []],
    ['Allergies: none', []],
    ['Nil allergies. Loves cheese.', []],
    ['Outgrew her egg allergy', []],
    ['Not allergic to peanuts or egg', []],
    ['Two sleeps, with a bottle of milk before each', []],
    ['Asthma puffer in bag. Eczema cream after lunch.', []],
  ])('reads “%s”', (needs, triggers) => expect(triggersOf({ allergens: [], needs })).toEqual(triggers));
});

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
