import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import type { Child } from '../records/child';
import { fold } from '../text';
import { ALLERGY_DECOYS, ALLERGY_WORDS } from './allergyWords';
import { listed, phraseFinder, typedBetween, wordsOf, type Found, type Word } from './words';

function finderFor(part: 'foundIn' | 'called'): (words: Word[]) => Found<string>[] {
  return phraseFinder(
    Object.entries(ALLERGY_WORDS).flatMap(([trigger, words]) =>
      listed(words[part] ?? '').map((phrase) => [phrase, trigger] as const),
    ),
    listed(ALLERGY_DECOYS),
  );
}

const findSources = finderFor('foundIn');
const findConditions = finderFor('called');

const WARNS =
  /allerg|anaphyla|intoleran|epi ?pen|anapen|react|sensitiv|avoid|rash|hives|free\b|\b(no|not|never|cannot)\b|n'?t\b/;
const DENIES = new RegExp(
  [
    /\b(no|nil) (known |other |food )*(\w*[^s ] )?(allerg(y|ies)|intolerances?)(?! to)/,
    /\b(no|nil) (known )?allerg(y|ies) to/,
    /(\bnot|n't|no longer) (allergic|intolerant)/,
    /^(has |she's |he's |now )*(outgr[eo]wn?|gr[eo]wn? out of)/,
    /^(\w+ )?can (have|eat)\b/,
    /\b(is|are) (fine|ok|okay)( now)?$/,
  ]
    .map(({ source }) => source)
    .join('|'),
);
const ROUTINE = /\b(loves?|likes?|enjoys?|favourite|bottles?|drinks|eats|apply|eczema)\b/;
const NAMES_NEXT =
  /(?:(?:allerg|anaphyla|intoleran|react|sensitiv)\w* ?(?:to\b|:|-)|pen for\b|\bavoids?\b|^no\b|(?:not|n'?t) (?:have|eat|touch)\b)(.*)/;
const NAMES_BEFORE =
  /^(?:.*\b(?:has|an?|severe|mild|possible|suspected|is) )?(.+?)[ -](?:allerg|anaphyla|intoleran|free\b)/;

/** The triggers in one sentence of a health note. When in doubt, a trigger counts. */
function triggersInSentence(sentence: string): string[] {
  let mood: 'plain' | 'listing' | 'dismissed' = 'plain';
  return sentence.split(/[,/&()]| and | or /).flatMap((untrimmed) => {
    const part = untrimmed.trim();
    const announced = NAMES_NEXT.exec(part)?.[1];
    if (DENIES.test(part) || (ROUTINE.test(part) && !WARNS.test(sentence))) mood = 'dismissed';
    else if (announced !== undefined) mood = 'listing';
    else if (WARNS.test(part) || findConditions(wordsOf(part)).length > 0) mood = 'plain';
    if (mood === 'dismissed') return [];

    const words = wordsOf(part);
    const known = [...findSources(words), ...findConditions(words)].map(({ meaning }) => meaning);
    if (known.length > 0) return known;
    const named = announced ?? NAMES_BEFORE.exec(part)?.[1] ?? (mood === 'listing' ? part : '');
    return named.split(/ (?:in|on|at|as|if|when|which|because|please|[-–—])(?: |$)/)[0]?.trim() || [];
  });
}

const triggersInNote = memoize((note: string): string[] =>
  note
    // A list may run down the page under its heading.
    .replace(/:\s*\n[^.]*/g, (list) => list.replace(/\n[\s•*-]*/g, ', '))
    .split(/[.;!\n]|\b(?:but|however)\b/i)
    .map((sentence) => fold(sentence).replace(/\b(except( for)?|other than|apart from)\b/g, ', avoid'))
    .flatMap(triggersInSentence),
);

/** What a child must be kept from: keys of `ALLERGY_WORDS`, and anything else in her own words. */
export function triggersOf(child: Pick<Child, 'allergens' | 'needs'>): string[] {
  return uniq([...child.allergens, ...triggersInNote(child.needs)]);
}

const findTyped = memoize((trigger: string) => phraseFinder([[trigger, trigger]]));

/** Makes a search of a text for the words that bring in a trigger. "Egg-free pikelets" brings in no egg. */
export function sourceFinder(text: string): (trigger: string) => string | undefined {
  const parts = text.split(/[,.;\n]| and | with /).map((part) => {
    const words = wordsOf(part);
    return { part, words, sources: findSources(words) };
  });
  return memoize((trigger: string) => {
    for (const { part, words, sources } of parts) {
      const found = Object.hasOwn(ALLERGY_WORDS, trigger)
        ? sources.filter(({ meaning }) => meaning === trigger)
        : findTyped(trigger)(words);
      const isLeftOut = found.some(
        ({ first, last }) =>
          words[last + 1]?.plain === 'free' || /^(no|without)$/.test(words[first - 1]?.plain ?? ''),
      );
      if (found[0] && !isLeftOut) return typedBetween(part, words, found[0]).toLowerCase();
    }
    return undefined;
  });
}
