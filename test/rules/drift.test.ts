import { readFileSync } from 'node:fs';

import { INDEXES, INDEXES_PATH } from '../../firebase/indexes';
import { RULES_PATH, withCurrentShapes } from '../../firebase/shapes';

describe('after a change to a record’s schema, run `npm run rules`', () => {
  test('the rules have the fields and limits of the schemas', () => {
    const rules = readFileSync(RULES_PATH, 'utf8');
    expect(rules).toBe(withCurrentShapes(rules));
  });

  test('the indexes cover every collection', () => {
    expect(JSON.parse(readFileSync(INDEXES_PATH, 'utf8'))).toEqual(INDEXES);
  });
});
