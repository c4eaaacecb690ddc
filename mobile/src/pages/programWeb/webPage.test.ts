import fc from 'fast-check';

import { webPage } from './webPage';
import { NODE_SIZE, sprout, tagIdsAround, withNode, withoutNode } from '../../domain/programWeb';
import { blankWeb } from '../../domain/records/programWeb';
import { CLEAR_EDGE, layersOf } from '../page';

/** Each number picks the next node's parent. Past the last node, it picks the theme. */
const grown = (parents) =>
  parents.reduce(
    (web, pick, index) =>
      withNode(web, { ...sprout(web, web.nodes[pick % (index + 1)]?.id), label: `Branch${index}` }),
    blankWeb('Snails'),
  );
const anyWeb = fc.array(fc.nat(), { maxLength: 40, size: 'max' }).map(grown);
const SEEDED = { seed: 6, numRuns: 25 };

test('a new branch never lands on another', () => {
  fc.assert(
    fc.property(anyWeb, ({ nodes }) => {
      const touches = (a, b) =>
        Math.abs(a.x - b.x) < NODE_SIZE.width && Math.abs(a.y - b.y) < NODE_SIZE.height;
      expect(nodes.filter((a) => [{ x: 0, y: 0 }, ...nodes].some((b) => a !== b && touches(a, b)))).toEqual(
        [],
      );
    }),
    SEEDED,
  );
});

test('the page holds the whole web, however far a branch was dragged', () => {
  const far = fc.integer({ min: -3000, max: 3000 });
  fc.assert(
    fc.property(anyWeb, far, far, (start, x, y) => {
      const web = withNode(start, { ...sprout(start), label: 'Stray', x, y });
      const page = webPage(web, { serviceName: 'Wattle House', educatorName: '' });
      const { lines } = layersOf(page);
      const inside = (line) =>
        Math.min(line.x, line.y, page.width - line.x - line.width, page.height - line.y - line.height) >=
        CLEAR_EDGE - 0.01;
      expect(lines.filter(inside).map(({ text }) => text)).toEqual(
        expect.arrayContaining(['Snails', ...web.nodes.map(({ label }) => label)]),
      );
    }),
    SEEDED,
  );
});

test('deleting a branch keeps what grew from it', () => {
  const web = grown([0, 0, 1]);
  const [first, second, third] = web.nodes;
  expect(withoutNode(web, second).nodes).toEqual([first, { ...third, parentId: first.id }]);
});

test('a plan takes the outcomes joined to its branch', () => {
  const web = grown([0, 0, 1, 3]);
  const tagged = {
    ...web,
    nodes: web.nodes.map((node, index) => (index === 1 ? node : { ...node, tagId: `tag${index}` })),
  };
  expect(tagIdsAround(tagged, web.nodes[1])).toEqual(['tag0', 'tag2']);
});
