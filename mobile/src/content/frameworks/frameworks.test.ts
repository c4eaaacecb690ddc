import countBy from 'lodash/countBy';

import { BUILT_IN_TAGS } from './index';
import { tagSchema } from '../../domain/records/tag';
import { tagIdsFor, tagText } from '../../domain/tags';

const ids = BUILT_IN_TAGS.map(({ id }) => id);

test('the frameworks are whole, and every tag is valid and has a parent that exists', () => {
  expect(
    countBy(
      BUILT_IN_TAGS.filter((tag) => tag.parentId),
      'frameworkId',
    ),
  ).toEqual({ eylf: 20, mtop: 18, nqs: 40 });
  expect(
    countBy(
      BUILT_IN_TAGS.filter((tag) => !tag.parentId),
      'frameworkId',
    ),
  ).toEqual({ eylf: 5, mtop: 5, nqs: 7 });
  for (const tag of BUILT_IN_TAGS) expect(ids).toContain(tagSchema.parse(tag).parentId ?? tag.id);
});

test('no two tags read alike, though the frameworks share codes', () => {
  expect(new Set(BUILT_IN_TAGS.map(tagText)).size).toBe(ids.length);
});

test('every EYLF outcome has an MTOP one for a school child, and other tags are kept', () => {
  const translated = tagIdsFor({ dob: '2018-01-01' }, '2027-01-08', ids);
  expect(translated.sort()).toEqual(ids.filter((id) => !id.startsWith('eylf')).sort());
});
