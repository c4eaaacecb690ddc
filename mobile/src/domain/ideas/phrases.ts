import leven from 'leven';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import { wordSet } from '../text';
import { isPastTense, wordsOf, type Span, type Word } from './words';

export type Found<T> = Span & { meaning: T };

type Part = { plain: string; stem: string; slack: number; isNoun: boolean };

const FILLERS = wordSet('a an the his her their its my our own some');
const LONGEST_GAP = 3;

/** Other words are too often one letter from a real one, as "flour" and "painting" are. */
function isRespellable({ plain }: { plain: string }): boolean {
  return plain.length >= 8 && !plain.endsWith('ing');
}

/** The items of a comma-separated word list. */
export function listed(words: string): string[] {
  return words.split(/,\s*/);
}

function partsOf(phrase: string): Part[] {
  const isNoun = /^(\w+[^s]s|\w{3,}ing)$/.test(phrase.trim());
  return phrase
    .trim()
    .split('…')
    .flatMap((run, gaps) =>
      wordsOf(run)
        .filter(({ plain }) => !FILLERS.has(plain))
        .map(({ plain, stem }, place) => ({
          plain,
          stem,
          isNoun,
          slack: gaps > 0 && place === 0 ? LONGEST_GAP : 0,
        })),
    );
}

/** The place just after a phrase that starts here, or 0 if it does not. A gap holds no punctuation. */
function endOf(parts: Part[], words: Word[], start: number): number {
  let next = start;
  for (const { stem, slack, isNoun } of parts) {
    const furthest = next + slack;
    while (next < furthest && words[next]?.stem !== stem && /\w/.test(words[next]?.stem ?? '')) next++;
    const word = words[next++];
    if (word?.stem !== stem || (isNoun && isPastTense(word))) return 0;
  }
  return next;
}

/** Makes a function that reads a long word with one letter wrong as the known word. */
function respeller(parts: Part[]): (word: Word) => Word {
  const known = new Set(parts.map(({ stem }) => stem));
  const long = groupBy(parts.filter(isRespellable), ({ plain }) => plain[0]);
  const nearest = memoize((typed: string) =>
    long[typed.charAt(0)]?.find(({ plain }) => leven(typed.replace(/s$/, ''), plain.replace(/s$/, '')) === 1),
  );
  return (word) => {
    const meant = !known.has(word.stem) && isRespellable(word) && nearest(word.plain);
    return meant ? { ...word, stem: meant.stem } : word;
  };
}

/**
 * Makes a search for phrases in any inflection, with or without words such as "the" and "her". A word listed
 * as "rocks" or "running" is a noun, so it is not "rocked" or "ran". "Line … up" allows a few words between.
 * The longest phrase wins, so a decoy such as "water bottle" hides the "water" in it.
 */
export function phraseFinder<T>(
  phrases: (readonly [phrase: string, meaning: T])[],
  decoys: string[] = [],
): (words: Word[]) => Found<T>[] {
  const entries = [...phrases, ...decoys.map((decoy) => [decoy] as const)].map(([phrase, ...meanings]) => ({
    parts: partsOf(phrase),
    meanings,
  }));
  const byFirstStem = new Map(Object.entries(groupBy(entries, ({ parts }) => parts[0]?.stem)));
  const respelt = respeller(entries.flatMap(({ parts }) => parts));

  return (typed) => {
    const words = typed.map(respelt);
    const kept = words.filter(({ plain }) => !FILLERS.has(plain));
    const found: Found<T>[] = [];
    let next = 0;
    kept.forEach((word, at) => {
      const candidates = byFirstStem.get(word.stem);
      if (at < next || !candidates) return;
      const ends = candidates.map(({ parts }) => endOf(parts, kept, at));
      next = Math.max(at + 1, ...ends);
      const meanings = candidates.flatMap((entry, index) => (ends[index] === next ? entry.meanings : []));
      for (const meaning of new Set(meanings)) {
        found.push({
          meaning,
          first: words.indexOf(word, at),
          last: words.indexOf(kept[next - 1] ?? word, at),
        });
      }
    });
    return found;
  };
}
