import fc from 'fast-check';

import {
  isEmpty,
  newBlock,
  photoBlocks,
  quotationsIn,
  shifted,
  withBlock,
  withParagraphsFor,
  withStarters,
} from './blocks';
import { placed, rotated, slid, zoomed } from './crop';
import { recorded, stepped, typingRun, type History } from './history';
import { BLOCK_ROLES } from '../records/creation';

describe('blocks', () => {
  test.each([
    [0, []],
    [6, [6]],
    [7, [4, 3]],
    [10, [5, 5]],
  ])('%i photos are shared as %j', (count, sizes) => {
    const photos = Array.from({ length: count }, (_, index) => placed(`p${index}`));
    expect(photoBlocks(photos).map((block) => block.photos.length)).toEqual(sizes);
  });

  test('an item moves one place and stops at the ends', () => {
    expect(shifted([1, 2, 3], 0, 1)).toEqual([2, 1, 3]);
    expect(shifted([1, 2, 3], 2, -1)).toEqual([1, 3, 2]);
    expect(shifted([1, 2, 3], 0, -1)).toEqual([1, 2, 3]);
    expect(shifted([1, 2, 3], 2, 1)).toEqual([1, 2, 3]);
  });

  test('unticking a child keeps a paragraph that has been written', () => {
    const blocks = [
      newBlock('child', { childId: 'mia', text: 'Stacked the blocks.' }),
      newBlock('child', { childId: 'jack' }),
      newBlock('outcomes'),
    ];
    const after = withParagraphsFor(blocks, ['isla']);
    expect(after.map(({ childId, role }) => childId ?? role)).toEqual(['mia', 'isla', 'outcomes']);
  });

  test('asking for a paragraph gives one to each child who has none', () => {
    const blocks = withBlock([newBlock('child', { childId: 'mia' })], 'child', ['mia', 'jack', 'isla']);
    expect(blocks.map(({ childId }) => childId)).toEqual(['mia', 'jack', 'isla']);
  });

  test.each([
    ['voice', 'text voice learning family'],
    ['next', 'text learning next family'],
    ['private', 'text learning family private'],
  ] as const)('a new %s block goes where it usually would', (role, order) => {
    const blocks = withBlock([newBlock('text'), newBlock('learning'), newBlock('family')], role, []);
    expect(blocks.map((block) => block.role).join(' ')).toBe(order);
  });

  test('a change of template keeps everything written, in its order', () => {
    const role = fc.constantFrom(...BLOCK_ROLES);
    const block = fc
      .tuple(role, fc.constantFrom('', 'words'), fc.constantFrom(undefined, 'mia', 'jack'))
      .map(([name, text, childId]) => newBlock(name, { text, childId }));
    fc.assert(
      fc.property(
        fc.array(block, { maxLength: 60, size: 'max' }),
        fc.array(role),
        fc.array(role),
        (blocks, from, to) => {
          const after = withStarters(blocks, from, to, ['mia', 'isla']);
          expect(after.filter((each) => !isEmpty(each))).toEqual(blocks.filter((each) => !isEmpty(each)));
          expect(after.length).toBeLessThanOrEqual(60);
        },
      ),
      { seed: 4 },
    );
  });

  test('quotations are offered until used, and apostrophes are not quotations', () => {
    const text = `Mia’s tower fell. “It needs a big bottom,” she said, then 'I can't reach' and "Again!" The boys' turn came.`;
    const story = newBlock('text', { text });
    expect(quotationsIn([story])).toEqual(['It needs a big bottom', "I can't reach", 'Again!']);
    expect(quotationsIn([story, newBlock('voice', { text: 'Again!' })])).toHaveLength(2);
  });
});

describe('cropping', () => {
  test('dragging right shows more of the left, as far as the edge and no further', () => {
    expect(slid(placed('p'), 2, 0.1, 0).crop.x).toBeCloseTo(0.45);
    expect(slid(placed('p'), 2, 9, 0).crop.x).toBe(0.25);
  });

  test('a nudge back from the edge moves at once, even after zooming out', () => {
    const atEdge = zoomed(slid(zoomed(placed('p'), 4), 1, 9, 0), 0.5);
    expect(slid(atEdge, 1, -0.1, 0).crop.x).toBeCloseTo(0.3);
  });

  test('a turn keeps the same spot in view, and four come back to the start', () => {
    const topLeft = { ...placed('p'), crop: { x: 0.25, y: 0.125, zoom: 2 } };
    expect(rotated(topLeft)).toMatchObject({ rotation: 90, crop: { x: 0.875, y: 0.25 } });
    expect(rotated(rotated(rotated(rotated(topLeft))))).toEqual(topLeft);
  });
});

describe('undo', () => {
  function type(text: string, gap = 100) {
    let history: History<string> = { undo: [], redo: [] };
    for (let at = 1; at <= text.length; at += 1) {
      history = recorded(history, text.slice(0, at - 1), at * gap, typingRun('field', text.slice(0, at)));
    }
    return history;
  }

  test('takes back a sentence or a line at a time', () => {
    expect(type('It fell. She laughed!\nAgain').undo).toEqual(['', 'It fell. ', 'It fell. She laughed!\n']);
  });

  test('a pause starts a new step', () => {
    expect(type('abc', 5000).undo).toEqual(['', 'a', 'ab']);
  });

  test('redo brings back what undo took, until she edits again', () => {
    const undone = stepped(type('One. Two'), 'One. Two', 'undo');
    expect(undone.value).toBe('One. ');
    expect(stepped(undone.history, undone.value, 'redo').value).toBe('One. Two');
    expect(recorded(undone.history, undone.value, 900, 'field/2')).toMatchObject({
      undo: ['', 'One. '],
      redo: [],
    });
  });
});
