import fc from 'fast-check';

import { triggersOf, UNREAD } from './allergies';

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
    ['Tomatoes give her a rash', ['tomato']],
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
    ['Mango', ['mango']],
    ['mango (anaphylaxis)', ['mango']],
    ['Anaphylaxis – persimmon', ['persimmon']],
    ['Allergies\nguava\negg', ['guava', 'egg']],
    ['alergic to penuts', ['penuts', 'peanut']],
    ['Diary free', ['diary', 'dairy']],
    ['Seasame anaphalaxis', ['seasame', 'sesame']],
    ['Bananas make him wheeze', ['banana']],
    ['Loves cheese but it makes her sick', ['dairy']],
    ['Loves strawberries. They give her hives.', ['strawberries']],
    ['Can have eggs only if baked', ['egg']],
    ['Baked egg is fine', ['egg']],
    ['Eats everything bar eggs', ['egg']],
    ['Outgrew egg, still peanuts', ['peanut']],
    ['Not allergic to egg but is to guava', ['guava']],
    ['FPIES to rice and oats', ['rice', 'wheat']],
    ['Eczema flares with soap and sand', ['soap', 'sand']],
    ['Asthma triggered by dust and cats', ['dust', 'cats']],
    ['Not allergic to egg, just peanuts', ['peanut']],
    ['Not allergic to dairy, just intolerant', ['dairy']],
    ['Has outgrown dairy and soy, egg ongoing', ['egg']],
    ['glutenfree', ['wheat']],
    ['allergic to sea food', ['fish', 'shellfish']],
    ['Contact dermatitis from shaving foam', ['shaving foam']],
    ['Vegan', ['egg', 'dairy', 'meat']],
    ['Multiple food allergies, see action plan', [UNREAD]],
    ['No dummy. EpiPen in her bag', ['dummy', UNREAD]],
    ['鸡蛋过敏', [UNREAD]],
    ['dị ứng trứng', [UNREAD]],
    ['Allergies: N/A', []],
    ['No allergies or intolerances', []],
    ['She doesn’t have any allergies', []],
    ['No running in cold air', []],
    ['Eczema: apply cream after water play', []],
    ['Has a dog at home', []],
    ['Likes a bottle of milk, not too warm', []],
    ['No known allergies', []],
    ['Allergies: none', []],
    ['Nil allergies. Loves cheese.', []],
    ['Outgrew her egg allergy', []],
    ['Not allergic to peanuts or egg', []],
    ['Two sleeps, with a bottle of milk before each', []],
    ['Asthma puffer in bag. Eczema cream after lunch.', []],
  ])('reads “%s”', (needs, triggers) => expect(triggersOf({ allergens: [], needs })).toEqual(triggers));

  it('misses no allergen, however the warning is worded and whatever else the note says', () => {
    const things = {
      eggs: 'egg',
      'cow’s milk': 'dairy',
      cashews: 'treeNut',
      lemons: 'citrus',
      honey: 'honey',
    };
    const warnings = `_|_!!|severe _ allergy|allergic: _|NO _ PLEASE|keep _ well away|went to hospital after _|
      _ = ambulance|mum says _ disagrees with him|face puffs up near _|doctor is testing for _|_?|
      no known allergies other than _|loves _ but can’t have it|not allergic to nuts, just _ at the moment`;
    const asides = [
      '',
      'Two sleeps.',
      'No dummy\n',
      'Loves pasta.',
      'Outgrew his reflux;',
      'Bananas are fine.',
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...Object.entries(things)),
        fc.constantFrom(...warnings.split('|')),
        fc.array(fc.constantFrom(...asides), { minLength: 2, maxLength: 2 }),
        fc.boolean(),
        ([thing, trigger], warning, [before, after], shouted) => {
          const note = `${before} ${warning.trim().replace('_', thing)}. ${after}`;
          expect(triggersOf({ allergens: [], needs: shouted ? note.toUpperCase() : note })).toContain(
            trigger,
          );
        },
      ),
      { seed: 7, numRuns: 500 },
    );
  });
});
