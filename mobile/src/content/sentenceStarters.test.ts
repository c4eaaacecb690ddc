import { BUILT_IN_TAGS } from './frameworks';
import { sentenceStarters } from './sentenceStarters';

test('the tagged outcomes come first, with the child’s name', () => {
  const starters = sentenceStarters({
    role: 'learning',
    tagIds: ['nqs-1.1', 'eylf-4.2', 'mtop-4.2'],
    who: 'Mia',
  });
  expect(starters.slice(0, 2)).toEqual(['Mia tested an idea by', 'I noticed Mia']);
});

test.each(['learning', 'next'] as const)('every learning outcome has an opening for %s', (role) => {
  const general = sentenceStarters({ role, tagIds: [], who: 'you' });
  for (const { id } of BUILT_IN_TAGS.filter(({ frameworkId }) => frameworkId !== 'nqs')) {
    const [first, ...rest] = sentenceStarters({ role, tagIds: [id], who: 'you' });
    expect(first).toMatch(/^[A-Z][^.]+[a-z]$/);
    expect(rest).toEqual(general);
  }
});

test('nothing is put in a child’s or a family’s mouth', () => {
  expect(sentenceStarters({ role: 'voice', tagIds: ['eylf-5.1'], who: 'Mia' })).toEqual([]);
  expect(sentenceStarters({ role: 'family', tagIds: ['eylf-5.1'], who: 'Mia' })).toEqual([]);
});
