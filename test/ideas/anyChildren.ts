import fc from 'fast-check';

import { child, focus, TODAY } from './service';
import { shiftDay, type Weekday } from '../../mobile/src/domain/dates';
import { ALLERGENS } from '../../mobile/src/domain/records/allergens';

/** Health notes, and the listed allergens in each. */
export const NOTES = {
  '': [],
  'No known allergies': [],
  Coeliac: ['wheat'],
  'lactose intolerant': ['dairy'],
  'NO NUTS': ['peanut', 'treeNut'],
  'EpiPen for eggs and prawns': ['egg', 'shellfish'],
  'Bananas give her hives': [],
  'Latex allergy. Two sleeps.': ['latex'],
};

export const anyChildren = fc
  .array(
    fc.record({
      daysOld: fc.integer({ min: 90, max: 12 * 365 }),
      usualDays: fc.subarray<Weekday>([1, 2, 3, 4, 5], { minLength: 1 }),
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
