import { COLLECTION_NAMES } from '@fairywren/common';
import fc from 'fast-check';
import range from 'lodash/range';

import { photoIdsIn } from './bundle';
import { bundleEverything } from './everything';
import { createNamer, safeName } from './fileNames';
import { photoOf } from '../../../../test/sharing/service';

it('makes any titles into distinct names that start with the date and suit a FAT drive', () => {
  const title = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
    fc.string(),
    fc.constantFrom('Tower', 'TOWER', 'tower (2)', '../../a.', '<b>Tom & "Jo"</b>', '塔'.repeat(200)),
  );
  fc.assert(
    fc.property(fc.array(title), (titles) => {
      const unique = createNamer();
      const names = titles.map((each) => unique(safeName(`2027-03-04 ${each}`)));
      expect(new Set(names.map((name) => name.toUpperCase())).size).toBe(titles.length);
      for (const name of names) {
        expect(name).toMatch(/^2027-03-04/);
        expect(name).not.toMatch(/[\p{C}"*/:<>?\\|]|[. ]$/u);
        expect(Buffer.byteLength(`${name}.pdf`)).toBeLessThanOrEqual(255);
      }
    }),
    { seed: 7 },
  );
});

it('splits an export that one ZIP could not hold, and loses no photo', () => {
  const photos = range(15_000).map((index) => photoOf(`mia#${index}`));
  const records = { ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])), photos };
  const parts = bundleEverything(records, { frameworks: [], tags: [] }, new Date(2027, 2, 4));
  expect(parts.map(({ name }) => name)).toEqual(
    [1, 2, 3].map((n) => `2027-03-04 Fairywren export ${n} of 3`),
  );
  expect(parts.flatMap(photoIdsIn).sort()).toEqual(photos.map(({ id }) => id).sort());
  for (const { estimatedBytes } of parts) expect(estimatedBytes).toBeLessThan(2.1e9);
});
