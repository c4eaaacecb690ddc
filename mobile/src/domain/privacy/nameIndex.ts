import type { Child, Contact } from '../records/child';
import { fold } from '../text';
import { EVERYDAY, GRAMMAR, PARTICLES, RELATIVES } from './words';

export type Named = Pick<Child, 'id' | 'firstName' | 'lastName'> & { contacts?: Pick<Contact, 'name'>[] };

/** One way in which a run of letters can be read as a name. */
export type Reading = {
  /** `joined` is both names with no space, as in a hashtag. `adult` is a family contact's given name. */
  as: 'first' | 'joined' | 'surname' | 'adult';
  child: Named;
  everyday: boolean;
  /** It ends in an extra "s": a plural, or a possessive with no apostrophe. */
  plural: boolean;
};

/** A word of a text, or several that together make one name. */
export type Word = { key: string; start: number; end: number; capital: boolean; readings: Reading[] };

/** Thai, kana, Chinese and Korean, where no space need separate a name from what follows. */
const UNSPACED = '[\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';
/** A capital after a small letter starts a new word, as in "#MiaGreen". */
const WORD = new RegExp(
  `${UNSPACED}|(?=\\p{L})[\\p{Lu}\\p{M}]*(?:(?!${UNSPACED}|\\p{Lu}|ʼ)[\\p{L}\\p{M}\\p{Cf}])*`,
  'gu',
);
const WITHIN_A_NAME = /^(?:[^\S\n]|['’‘ʼ\-‐-–_])*$/;
const LONGEST_NAME = 12;

function split(text: string): Word[] {
  return [...text.matchAll(WORD)]
    .filter(([word]) => word)
    .map(({ 0: word, index: start }) => ({
      key: fold(word).replace(/[\p{Cf}\u064b-\u0652]/gu, ''),
      start,
      end: start + word.length,
      capital: !/^\p{Ll}/u.test(word),
      readings: [],
    }));
}

function keysOf(name: string): string[] {
  return split(name).map(({ key }) => key);
}

function indexNames(children: readonly Named[]): Map<string, Reading[]> {
  const index = new Map<string, Reading[]>();

  function add(as: Reading['as'], child: Named, keys: string[]): void {
    for (const key of new Set([keys.join(' '), keys.join('')].filter(Boolean))) {
      const everyday = GRAMMAR.has(key) || EVERYDAY.has(key) || EVERYDAY.has(key.replace(/s$/, ''));
      for (const ending of ['', /(s|x|z|ch|sh)$/.test(key) ? 'es' : 's']) {
        const plural = ending !== '';
        // An initial, or a short name with an "s", is more often some other word: "a", "has", "this".
        const short = plural ? key.length < 4 : /^[a-z]$/.test(key);
        const reading = { as, child, everyday: everyday || short, plural };
        index.set(key + ending, [...(index.get(key + ending) ?? []), reading]);
      }
    }
  }

  function addWithParts(as: Reading['as'], child: Named, keys: string[]): void {
    add(as, child, keys);
    if (keys.length < 2) return;
    for (const key of keys) if (key.length > 2 && !PARTICLES.has(key)) add(as, child, [key]);
  }

  for (const child of children) {
    const [first, last] = [keysOf(child.firstName), keysOf(child.lastName)];
    addWithParts('first', child, first);
    addWithParts('surname', child, last);
    if (last.length > 0) add('joined', child, [[...first, ...last].join('')]);
    for (const { name } of child.contacts ?? []) {
      const [given = '', ...rest] = name.replace(/\(.*/, '').trim().split(/\s+/);
      add('adult', child, keysOf(given));
      addWithParts(
        'surname',
        child,
        keysOf(rest.join(' ')).filter((key) => !RELATIVES.has(key) && key !== 'and'),
      );
    }
  }
  return index;
}

const indexes = new WeakMap<readonly Named[], Map<string, Reading[]>>();

/** A text's words, each with the names that it could be, whatever its case, accents or hyphens. */
export function readWords(text: string, children: readonly Named[]): Word[] {
  const index = indexes.get(children) ?? indexNames(children);
  indexes.set(children, index);

  const words: Word[] = [];
  split(text).forEach((first, at, all) => {
    if (first.start < (words.at(-1)?.end ?? 0)) return;
    let longest = first;
    let [key, end] = ['', first.start];
    for (const next of all.slice(at, at + LONGEST_NAME)) {
      const gap = text.slice(end, next.start);
      if (!WITHIN_A_NAME.test(gap)) break;
      [key, end] = [`${key}${gap && ' '}${next.key}`, next.end];
      const readings = index.get(key);
      if (readings) longest = { ...first, key, end, readings };
    }
    words.push(longest);
  });
  return words;
}
