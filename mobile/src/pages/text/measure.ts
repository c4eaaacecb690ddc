import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { FontName } from '../page';
import METRICS from './fontMetrics.json';

const EMOJI = /[\u2600-\u27bf\u2b00-\u2bff\u{1f000}-\u{1faff}]|\ufe0f/u;
const EMOJI_WIDTH = 1.4;

/** The device chooses the font for other scripts, so these widths, in ems, err on the wide side. */
const SCRIPT_WIDTHS: [script: RegExp, width: number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\u0590-\u06ff]/, 0.66], // Hebrew and Arabic
  [/[\u0370-\u052f\u0900-\u0aff\u0e00-\u0eff]/, 0.8], // Greek, Cyrillic, north Indian scripts, Thai and Lao
  [/[\u2e80-\ud7af\uff00-\uffef]/, 1.02], // Chinese, Japanese and Korean
];
const UNKNOWN_WIDTH = 1.2;

const widthsOf = memoize(
  (font: FontName): Map<string, number> =>
    new Map(
      Object.entries(METRICS[font].widths).flatMap(([hundredths, characters]) =>
        [...characters].map((character) => [character, Number(hundredths) / 100] as const),
      ),
    ),
);

function estimate(grapheme: string): number {
  if (EMOJI.test(grapheme)) return EMOJI_WIDTH;
  return sumBy(
    [...grapheme],
    (character) => SCRIPT_WIDTHS.find(([script]) => script.test(character))?.[1] ?? UNKNOWN_WIDTH,
  );
}

/** What a reader sees as single characters: a letter with its accents, or a whole emoji. */
export function graphemesOf(text: string): string[] {
  return [...splitGraphemes(text)];
}

/** The width of the text in ems. */
export function measure(text: string, font: FontName): number {
  const widths = widthsOf(font);
  const characters = /^[ -~]*$/.test(text) ? [...text] : graphemesOf(text);
  return sumBy(characters, (character) => widths.get(character) ?? estimate(character));
}

/** How far below the middle of its line a text engine puts this font's baseline, in ems. */
export function naturalBaseline(font: FontName): number {
  return METRICS[font].baseline;
}
