import leven from 'leven';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import uniq from 'lodash/uniq';

import type { Child } from '../records/child';
import { fold } from '../text';
import { ALLERGY_DECOYS, ALLERGY_WORDS, FOODS } from './allergyWords';
import { listed, phraseFinder, type Found } from './phrases';
import { typedBetween, wordsOf, type Word } from './words';

/** The trigger of a child whose note may tell of an allergy, when no thing can be read from it. It is any food. */
export const UNREAD = '?';

function finderFor(list: 'named' | 'called' | 'hiddenIn'): (words: Word[]) => Found<string>[] {
  const finder = once(() =>
    phraseFinder(
      Object.entries(ALLERGY_WORDS).flatMap(([trigger, words]) =>
        listed(words[list] ?? '').map((phrase) => [phrase, trigger] as const),
      ),
      listed(ALLERGY_DECOYS),
    ),
  );
  return (words) => finder()(words);
}

const findNamed = finderFor('named');
const findConditions = finderFor('called');
const findHidden = finderFor('hiddenIn');

function anyOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}

const ALLERGY = /allerg|anaphyla|intoleran|epi[ -]?pen|anapen|adrenaline|ascia|fpies/;
const REACTS = anyOf(
  ALLERGY,
  /react|sensitiv|avoid|free\b|away from|keep \w* ?off|\bstill\b/,
  /rash|hives|welts|sick|vomit|swell|itch|wheez|upset|flare|worse|irritat|trigger|eczema|dermatitis|diarrh|pain/,
);
const WARNS = anyOf(REACTS, /\b(no|not|never|cannot|cant|dont)\b|n't/);
const DENIES = anyOf(
  /(\bno|\bnil|(not|n'?t) have any) (known |food |other )*(allerg(y|ies)|intolerances?)( or intolerances?)?/,
  /(allerg(y|ies)|intolerances?|anaphylaxis)\W+(none|nil|no|na)( known)?$/,
  /(\bnot|n't|no longer) (allergic|intolerant|anaphylactic)/,
  /^(has |she's |he's |now )*(outgr[eo]wn?|gr[eo]wn? out of)( \w+){0,3}/,
  /^(\w+ )?can (have|eat)\b/,
  /\b(is|are) (fine|ok|okay)( now)?$/,
);
/** "Can have egg only if it is baked" allows nothing. */
const QUALIFIES = /\b(only|unless|if|baked|cooked|small amounts?|everything|maybe|may|might|think)\b|\?/;
const ROUTINE = /\b(loves?|likes?|enjoys?|favourite|bottles?|drinks|eats|apply)\b/;
const OPENS_LIST = anyOf(
  /(?:allerg|anaphyla|intoleran|react|sensitiv|fpies)\w* ?(?:to\b|[:=-])/,
  /pen for\b|\bavoids?\b|^no\b(?=(?: \S+){1,3}$)|^is to\b|away from\b|triggered by\b/,
  /(?:not|n'?t|never) (?:to )?(?:have|eat|touch|give|use|tolerate|allowed)\b/,
  /(?:rash|hives|sick|eczema|dermatitis|flares?(?: up)?) (?:from|with|after)\b/,
);
const FOLLOWS_NAME =
  /^(?:.*\b(?:has|an?|is) )?(.+?)[ :-]+(?:allerg|anaphyla|intoleran|free\b|(?:gives?|makes?|causes?) .*(?:rash|hives|sick|itch|vomit|wheez))/;
const VAGUE =
  /\b(just|raw|fresh|cooked|whole|all|any|anything|some|most|eating|has|an?|severe|severely|highly|very|mild|possible|suspected|multiple|several|many|other|foods?|products?|it|they|them|this|that|which|her|him|allerg\w*|risk of|see .*|refer .*)\b/g;

/** "raw tomato on her skin" is "tomato". */
function thingIn(words: string): string {
  const [thing = ''] = words.split(/(?:^| )(?:in|on|at|as|if|when|because|please|-)(?: |$)/);
  return thing.replace(VAGUE, '').trim();
}

/** A thing that the lists lack stands as she typed it, beside any that it may be a misspelling of. */
function withRespellings(thing: string): string[] {
  const near = Object.entries(ALLERGY_WORDS).filter(([, { named = '' }]) =>
    listed(named)
      .slice(0, 2)
      .some(
        (name) => name[0] === thing[0] && leven(name, thing.replace(/s$/, '')) <= (name.length > 4 ? 2 : 1),
      ),
  );
  return thing ? [thing, ...near.map(([trigger]) => trigger)] : [];
}

type Part = { triggers: string[]; forbids: boolean; isAllowed: boolean };

/** The parts of one sentence of a health note. */
function partsOf(sentence: string): Part[] {
  let list: 'avoided' | 'allowed' | undefined = /allerg(y|ies)\)?$/.test(sentence) ? 'avoided' : undefined;
  const isQualified = QUALIFIES.test(sentence);
  const isInPassing = !WARNS.test(sentence.replace(DENIES, '')) && sentence.includes(' ');
  return sentence.split(/[,/&+()]| and | or (?!intol)|(?= but | however )/).map((typed) => {
    const whole = typed.replace(/^ (but|however) /, '').trim();
    const part = isQualified ? whole : whole.replace(DENIES, '');
    const words = wordsOf(part);
    const [named, conditions] = [findNamed(words), findConditions(words)];
    const [, opening] = part.split(OPENS_LIST);
    // A word or two continues "allergic to mango and lychee", but only a bare name continues what is allowed.
    const continues =
      whole === typed.trim() &&
      (list === 'avoided'
        ? words.length <= 2
        : named.some(({ first, last }) => last - first === words.length - 1));
    if (opening !== undefined) list = 'avoided';
    else if (WARNS.test(part) || conditions.length > 0) list = undefined;
    else if (part !== whole || (ROUTINE.test(part) && !isQualified)) list = 'allowed';
    else if (!continues) list = undefined;

    const known = [...named, ...conditions]
      .map(({ meaning }) => meaning)
      .filter((trigger) => !(isInPassing && ALLERGY_WORDS[trigger]?.everyday));
    const thing = thingIn(opening ?? FOLLOWS_NAME.exec(part)?.[1] ?? (list === 'avoided' ? part : ''));
    return {
      triggers: known.length > 0 ? known : withRespellings(thing),
      forbids: list === 'avoided' || REACTS.test(part),
      isAllowed: list === 'allowed',
    };
  });
}

/** When in doubt, a trigger counts. */
function triggersInSentence(sentence: string): string[] {
  const parts = partsOf(sentence);
  // In "loves cheese, but it makes her sick", the warning is about what came before.
  const pointsBack = parts.some(({ forbids, triggers }) => forbids && triggers.length === 0);
  return parts.flatMap(({ triggers, isAllowed }) => (isAllowed && !pointsBack ? [] : triggers));
}

const readNote = memoize((note: string): { triggers: string[]; isUnread: boolean } => {
  const sentences = note
    // A list may run down the page under its heading.
    .replace(/^(allergies|intolerances) *$/gim, '$1:')
    .replace(/:\s*\n[^.]*/g, (list) => list.replace(/\n[\s•*-]*/g, ', '))
    .replace(/[.;!]\s*(?=(it|they|this|these|but)\b)/gi, ', ')
    .split(/[.;!\n]/)
    .map((sentence) =>
      fold(sentence)
        .replace(/[–—]/g, '-')
        .replace(/\bn\/a\b/g, 'na')
        .replace(/\Bfree\b/g, ' free')
        .replace(/\bal+[eu]r?g/g, 'allerg')
        .replace(/\ban+a(ph|f)[aiy]?l+[ae]/g, 'anaphyla')
        .replace(/\bintol+[aeo]?r[ae]n/g, 'intoleran')
        .replace(/\b(except( for)?|other than|apart from|besides)\b/g, ', avoid'),
    );
  const triggers = sentences.flatMap(triggersInSentence);
  const onAllergy = sentences.filter((sentence) => ALLERGY.test(sentence.replace(DENIES, '')));
  const isForeign = (note.normalize().match(/[^\P{L}a-zA-Z]/gu)?.length ?? 0) > 1;
  const namesAThing =
    triggers.some((trigger) => Object.hasOwn(ALLERGY_WORDS, trigger)) ||
    onAllergy.flatMap(triggersInSentence).length > 0;
  return { triggers, isUnread: (onAllergy.length > 0 || isForeign) && !namesAThing };
});

/** What a child must be kept from: keys of `ALLERGY_WORDS`, anything else in her own words, or `UNREAD`. */
export function triggersOf({ allergens, needs }: Pick<Child, 'allergens' | 'needs'>): string[] {
  const { triggers, isUnread } = readNote(needs);
  return uniq([...allergens, ...triggers, ...(isUnread && allergens.length === 0 ? [UNREAD] : [])]);
}

const findTyped = memoize((trigger: string) => phraseFinder([[trigger, trigger]]));

/** How many words on either side "egg-free" or "without egg" speaks for. */
const FREE_REACH = 3;

/** Makes a search of a text for the words that bring in a trigger. "Egg-free pikelets" brings in no egg. */
export function sourceFinder(text: string): (trigger: string) => string | undefined {
  const parts = once(() =>
    text.split(/[,.;\n]| and | or | with | plus /).map((part) => {
      const words = wordsOf(part);
      return { part, words, sources: [...findNamed(words), ...findHidden(words)] };
    }),
  );
  const sourceOf = memoize((trigger: string): string | undefined => {
    if (trigger === UNREAD) return FOODS.map((food) => sourceOf(food)).find(Boolean);
    for (const { part, words, sources } of parts()) {
      const found = Object.hasOwn(ALLERGY_WORDS, trigger)
        ? sources.filter(({ meaning }) => meaning === trigger)
        : findTyped(trigger)(words);
      const leftOut = found.filter(
        ({ first, last }) =>
          /^[ -]free(?![ -](play|time|choice|range)\b)/i.test(part.slice(words[last]?.end)) ||
          (/^(no|without)$/.test(words[first - 1]?.plain ?? '') && words[first]?.stem !== 'bake'),
      );
      const source = found.find(({ first }) =>
        leftOut.every((out) => Math.abs(out.first - first) > FREE_REACH),
      );
      if (source) return typedBetween(part, words, source).toLowerCase();
    }
    return undefined;
  });
  return sourceOf;
}
