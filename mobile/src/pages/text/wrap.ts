import LineBreaker from 'linebreak';
import memoize from 'lodash/memoize';

import { graphemesOf, measure } from './measure';
import type { FontName } from '../page';
import { remembering } from '../remembering';

/** A stretch of text and its width in ems. */
export type Run = { text: string; width: number };
/** The text between two places where a line may break. `advance` includes the space after it. */
type Word = Run & { advance: number };

/** The lines that she typed, without blank ones, stray spaces or characters that cannot be drawn. */
export const paragraphsOf = remembering(500, (text): readonly string[] =>
  text
    .normalize('NFC')
    .split(/[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/[ \p{Cc}\p{Cs}\ufffc\ufffe\uffff]+/gu, ' ').trim())
    .filter(Boolean),
);

/** Whether the first letter belongs to a script that is written from the right. */
export function isRightToLeft(paragraph: string): boolean {
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(/\p{L}/u.exec(paragraph)?.[0] ?? '');
}

function toWord(text: string, font: FontName): Word {
  const letters = text.trimEnd();
  const width = measure(letters, font);
  return { text, width, advance: width + measure(text.slice(letters.length), font) };
}

const splitterFor = memoize((font: FontName) => {
  const wordOf = remembering(3000, (text) => toWord(text, font));
  return remembering(300, (paragraph) => {
    const breaker = new LineBreaker(paragraph);
    const words: Word[] = [];
    for (let start = 0, next = breaker.nextBreak(); next; start = next.position, next = breaker.nextBreak()) {
      words.push(wordOf(paragraph.slice(start, next.position)));
    }
    return words;
  });
});

export function widestWord(paragraphs: readonly string[], font: FontName): number {
  return Math.max(0, ...paragraphs.flatMap((each) => splitterFor(font)(each).map((word) => word.width)));
}

/** Breaks a paragraph into lines no wider than `room` ems. A longer word is broken between graphemes. */
export function wrap(paragraph: string, font: FontName, room: number): Run[] {
  let words = splitterFor(font)(paragraph);
  if (words.some((word) => word.width > room)) {
    words = words.flatMap((word) =>
      word.width > room ? graphemesOf(word.text).map((each) => toWord(each, font)) : word,
    );
  }
  const lines: Run[] = [];
  let [start, end, width, advance] = [0, 0, 0, 0];
  for (const word of words) {
    if (advance + word.width > room) {
      lines.push({ text: paragraph.slice(start, end).trim(), width });
      start = end;
      advance = 0;
    }
    end += word.text.length;
    if (word.width > 0) width = advance + word.width;
    advance += word.advance;
  }
  return [...lines, { text: paragraph.slice(start).trim(), width }].filter((line) => line.text);
}
