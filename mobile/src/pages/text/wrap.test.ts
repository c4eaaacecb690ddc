import fc from 'fast-check';

import { typedText } from '../../../../test/pages/arbitraries';
import { FONT_NAMES } from '../page';
import { graphemesOf } from './measure';
import { isRightToLeft, paragraphsOf, wrap } from './wrap';

const lines = (text: string, room: number) => wrap(text, 'Nunito_400Regular', room).map((line) => line.text);

test('lines break after spaces and hyphens, and between Chinese characters but not before their full stop', () => {
  expect(lines('her well-being grew', 4.5)).toEqual(['her well-', 'being', 'grew']);
  expect(lines('一座高塔。', 4.1)).toEqual(['一座高', '塔。']);
});

test('any text wraps within its room, with every grapheme whole and in order', () => {
  const visible = (text: string) => graphemesOf(text.normalize('NFC')).filter((each) => each !== ' ');
  const property = fc.property(
    typedText(400, [' ']),
    fc.constantFrom(...FONT_NAMES),
    fc.integer({ min: 4, max: 40 }),
    (text, font, room) => {
      const runs = wrap(text, font, room);
      expect(runs.filter((run) => run.width > room)).toEqual([]);
      expect(runs.flatMap((run) => visible(run.text))).toEqual(visible(text));
    },
  );
  fc.assert(property, { seed: 2027 });
});

test('pasted text loses its blank lines, tabs and characters that an SVG cannot hold', () => {
  expect(paragraphsOf(' One\ttwo \r\n\r\nthree\u0000\ud83d four 🐌')).toEqual(['One two', 'three four 🐌']);
});

test('the first letter decides a paragraph’s direction', () => {
  expect(['“12 مكعبًا” Mia', 'Mia قالت', '123'].map(isRightToLeft)).toEqual([true, false, false]);
});
