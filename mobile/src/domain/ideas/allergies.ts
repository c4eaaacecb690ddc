import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import type { Child } from '../records/child';
import { fold } from '../text';
import { ALLERGY_DECOYS, ALLERGY_WORDS } from './allergyWords';
import { listed, phraseFinder, type Found } from './phrases';
import { typedBetween, wordsOf, type Word } from './words';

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

function anyOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}

const WARNS = anyOf(
  /allerg|anaphyla|intoleran|epi ?pen|anapen|react|sensitiv|avoid|free\b/,
  /rash|hives|sick|vomit|swell|itch|wheez|upset|flare|worse/,
  /\b(no|not|never|cannot|cant|dont)\b|n't/,
);
const DENIES = anyOf(
  /\b(no|nil) (known |food )*(\w*[^s ] (?!\w+ to))?(allerg(y|ies)|intolerances?)/,
  /allergies\W+(none|nil|no)( known)?$/,
  /(\bnot|n't|no longer) (allergic|intolerant)/,
  /^(has |she's |he's |now )*(outgr[eo]wn?|gr[eo]wn? out of)( \w+){0,3}/,
  /^(\w+ )?can (have|eat)\b/,
  /\b(is|are) (fine|ok|okay)( now)?$/,
);
const ROUTINE = /\b(loves?|likes?|enjoys?|favourite|bottles?|drinks|eats|apply)\b/;
const OPENS_LIST =
  /(?:allerg|anaphyla|intoleran|react|sensitiv)\w* ?(?:to\b|:|-)|pen for\b|\bavoids?\b|^no\b|(?:not|n'?t) (?:have|eat|touch)\b|(?:rash|hives|sick) (?:from|with|after)\b/;
const FOLLOWS_NAME =
  /^(?:.*\b(?:has|an?|severe|mild|possible|suspected|is) )?(.+?)[ -](?:allerg|anaphyla|intoleran|free\b|(?:gives?|makes?) .*(?:rash|hives|sick))/;

/** "raw tomato on her skin" is "tomato". */
function thingIn(words: string): string {
  const [thing = ''] = words.split(/ (?:in|on|at|as|if|when|which|because|please|[-–—])(?: |$)/);
  return thing.replace(/\b(raw|fresh|cooked|whole|all|any|some|most|eating)\b/g, '').trim();
}

/** The triggers in one sentence of a health note. When in doubt, a trigger counts. */
function triggersInSentence(sentence: string): string[] {
  // A part of a word or two continues the list before it, as in "allergic to mango and lychee".
  let list: 'avoided' | 'allowed' | undefined = /allerg(y|ies)$/.test(sentence) ? 'avoided' : undefined;
  return sentence.split(/[,/&()]| and | or /).flatMap((typed) => {
    const part = typed.trim().replace(DENIES, '');
    const words = wordsOf(part);
    const conditions = findConditions(words);
    const [, opening] = part.split(OPENS_LIST);
    if (opening !== undefined) list = 'avoided';
    else if (WARNS.test(part) || conditions.length > 0) list = undefined;
    else if (part !== typed.trim() || (ROUTINE.test(part) && !WARNS.test(sentence))) list = 'allowed';
    else if (words.length > 2) list = undefined;
    if (list === 'allowed') return [];

    const known = [...findSources(words), ...conditions].map(({ meaning }) => meaning);
    if (known.length > 0) return known;
    return thingIn(opening ?? FOLLOWS_NAME.exec(part)?.[1] ?? (list ? part : '')) || [];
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
  const parts = text.split(/[,.;\n]| and | or | with /).map((part) => {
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
          /^[ -]free(?! (play|time|choice)\b)/i.test(part.slice(words[last]?.end)) ||
          /^(no|without)$/.test(words[first - 1]?.plain ?? ''),
      );
      if (found[0] && !isLeftOut) return typedBetween(part, words, found[0]).toLowerCase();
    }
    return undefined;
  });
}
