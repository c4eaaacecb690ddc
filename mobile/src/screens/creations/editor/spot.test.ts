import { changedAt, spotOf } from './spot';
import type { Page } from '../../../pages/page';

const pageWith = (y: number, height: number): Page => ({
  width: 100,
  height: 100,
  items: [{ kind: 'region', part: 'story', name: 'story', x: 0, y, width: 100, height }],
});
const PAGES = [pageWith(40, 60), pageWith(0, 20)];

test('the preview follows her typing on to the next page, and back when she edits the start', () => {
  const text = 'x'.repeat(99);
  expect(spotOf(PAGES, { part: 'story', at: changedAt(text, `${text}y`) }, 0)).toMatchObject({
    index: 1,
    y: 0.2,
  });
  expect(spotOf(PAGES, { part: 'story', at: changedAt(text, `y${text}`) }, 1)).toMatchObject({ index: 0 });
});

test('tapping a part on the second page stays on that page', () => {
  expect(spotOf(PAGES, { part: 'story' }, 1)).toEqual({ index: 1, x: 0.5, y: 0.1 });
});

test('a part that does not print moves nothing', () => {
  expect(spotOf(PAGES, { part: 'note' }, 0)).toBeUndefined();
});
