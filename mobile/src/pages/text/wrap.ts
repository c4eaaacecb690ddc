import LineBreaker from 'linebreak';

import type { FontName } from '../page';
import { graphemesOf, measure } from './measure';

/** A stretch of text and its width in ems. */
export type Run = { text: string; width: number };
/** The text between two places where a line may break. `advance` includes the space after it. */
type Word = Run & { advance: number };

const CACHE_LIMIT = 2000;
/** Layout tries several sizes on every keystroke, and all but one paragraph are as they were. */
const cache = new Map<string, Word[]>();

/** The lines that she typed, without blank ones, stray spaces or characters that cannot be drawn. */
export function paragraphsOf(text: string): string[] {
  return text
    .split(/[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) =>
      line
        .replace(/[\p{Cc}\p{Cs}\ufffc\ufffe\uffff]/gu, ' ')
        .replace(/ {2,}/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

/** Whether the first letter belongs to a script that is written from the right. */
export function isRightToLeft(paragraph: string): boolean {
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(/\p{L}/u.exec(paragraph)?.[0] ?? '');
}

function toWord(text: string, font: FontName): Word {
  const letters = text.trimEnd();
  const width = measure(letters, font);
  return { text, width, advance: width + measure(text.slice(letters.length), font) };
}

export function wordsOf(paragraph: string, font: FontName): Word[] {
  const known = cache.get(font + paragraph);
  if (known) return known;
  const text = paragraph.normalize('NFC');
  const breaker = new LineBreaker(text);
  const words: Word[] = [];
  for (let start = 0, next = breaker.nextBreak(); next; start = next.position, next = breaker.nextBreak()) {
    words.push(toWord(text.slice(start, next.position), font));
  }
  if (cache.size >= CACHE_LIMIT) cache.clear();
  cache.set(font + paragraph, words);
  return words;
}

/** Breaks a paragraph into lines no wider than `room` ems. A longer word is broken between graphemes. */
export function wrap(paragraph: string, font: FontName, room: number): Run[] {
  const lines: Word[] = [];
  const add = (word: Word): void => {
    const line = lines[lines.length - 1];
    if (line && line.advance + word.width <= room) {
      line.text += word.text;
      line.width = line.advance + word.width;
      line.advance += word.advance;
    } else if (word.text.trim()) lines.push({ ...word });
  };
  for (const word of wordsOf(paragraph, font)) {
    if (word.width <= room) add(word);
    else for (const grapheme of graphemesOf(word.text)) add(toWord(grapheme, font));
  }
  return lines.map(({ text, width }) => ({ text: text.trimEnd(), width }));
}
