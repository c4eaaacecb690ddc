import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';

import { fold } from '../text';
import { readWords, type Named, type Reading, type Word } from './nameIndex';
import { ARTICLES, GRAMMAR, HOUSEHOLDS, OBJECTS, PREPOSITIONS, RELATIVES, TITLES } from './words';

export type { Named } from './nameIndex';

type NameRules = {
  children: readonly Named[];
  /** Of the children who share a first name, those whom it most likely means. */
  likeliest: (namesakes: Named[]) => Named[];
  showsFirstName: (child: Named) => boolean;
  showsSurname: (child: Named) => boolean;
  /** Settles a word that may or may not be a name. */
  isName: (word: string, passage: string) => boolean;
  onHidden?: (child: Named) => void;
  onSurnameRemoved?: () => void;
};

type Edit = { start: number; end: number; put: string };
/** A word in its text. `before` and `after` are in the same phrase; `next` need not be. */
type Spot = {
  text: string;
  word: Word;
  before?: Word;
  after?: Word;
  next?: Word;
  confirm: (word: Word) => boolean;
};

const A_FRIEND = 'a friend';
const SENTENCE_START = /(?:^|[.!?\n]|[:,]\s*["“‘'])[\s"“”‘'(•*-]*$/;
const SAME_PHRASE = /^(?:(?:[^\S\n]|[_\-‐-–])*|\.)$/;

function readingsOf(word: Word | undefined, ...kinds: Reading['as'][]): Reading[] {
  return word?.readings.filter((reading) => kinds.includes(reading.as)) ?? [];
}

function isSurnameOf(word: Word | undefined, child: Named): boolean {
  return readingsOf(word, 'surname').some((reading) => reading.child === child);
}

function isEveryday(word: Word): boolean {
  return word.readings.every((reading) => reading.everyday);
}

function looksEveryday(word: Word): boolean {
  return !word.capital && isEveryday(word);
}

function isPlural(word: Word): boolean {
  return word.readings.length > 0 && word.readings.every((reading) => reading.plural);
}

function startsSentence(text: string, at: number): boolean {
  return SENTENCE_START.test(text.slice(Math.max(0, at - 12), at));
}

/** Whether the word is the child's surname, or its initial. */
function completes(word: Word | undefined, child: Named): boolean {
  const isInitial = word?.capital && /^[b-hj-z]$/.test(word.key) && fold(child.lastName).startsWith(word.key);
  return isInitial || isSurnameOf(word, child);
}

/** For a first name with no surname beside it: "Rose" is a name, "a rose" is not, "it rose" is unclear. */
function firstNameOdds({ word, before, after }: Spot): 'name' | 'word' | 'unclear' {
  if (!readingsOf(word, 'first', 'joined').every((reading) => reading.everyday)) return 'name';
  const afterArticle = ARTICLES.has(before?.key ?? '');
  const isGrammar = GRAMMAR.has(word.key) && after && before && !PREPOSITIONS.has(before.key);
  if (!word.capital) return isGrammar || afterArticle ? 'word' : 'unclear';
  const asVerb = !before && OBJECTS.has(after?.key ?? '');
  return asVerb || afterArticle || before?.key === 'in' || isPlural(word) ? 'unclear' : 'name';
}

function editFirstName(spot: Spot, rules: NameRules): Edit | undefined {
  const { text, word, after, confirm } = spot;
  const readings = readingsOf(word, 'first', 'joined');
  const namesakes = uniq(readings.map(({ child }) => child));
  const inFull = namesakes.filter((child) => completes(after, child));
  const surname = inFull.length > 0 ? after : undefined;
  const odds = surname ? 'name' : firstNameOdds(spot);
  if (namesakes.length === 0 || odds === 'word') return undefined;

  const meant = surname ? inFull : rules.likeliest(namesakes);
  const hidden = meant.filter((child) => !rules.showsFirstName(child));
  const hides = hidden.length > 0 && ((odds === 'name' && hidden.length === meant.length) || confirm(word));
  const [{ start }, { end }] = [word, surname ?? word];
  if (hides) hidden.forEach((child) => rules.onHidden?.(child));
  else if (meant.every(rules.showsSurname)) return { start, end, put: text.slice(start, end) };

  const isJoined = readings.every((reading) => reading.as === 'joined');
  // In "gave Mia green paint", the colour only happens to follow the name.
  const drops = surname && (!(word.capital && looksEveryday(surname)) || confirm(surname));
  if (!hides && (isJoined || drops)) rules.onSurnameRemoved?.();
  const firstName = isJoined ? meant[0]?.firstName : text.slice(start, word.end);
  const possessive = (drops ? isPlural(surname) : (hides || isJoined) && isPlural(word)) ? '’s' : '';
  const rest = drops ? '' : text.slice(word.end, end);
  return { start, end, put: `${hides ? A_FRIEND : firstName}${possessive}${rest}` };
}

/** A surname that the words around it give away: "Mrs Green", "Sarah Green", "the Greens". */
function evidentSurname({ text, word, before, after, next, confirm }: Spot): Edit | undefined {
  const { start, end } = word;
  const belongsTo = (other: Word | undefined): boolean =>
    readingsOf(other, 'first', 'adult').some(({ child }) => isSurnameOf(word, child));
  const title = /\b(?:mrs?|ms|mx|dr)\.\s+$/i.exec(text.slice(Math.max(0, start - 8), start));
  const afterThe = before?.key === 'the';

  if (title) return { start: start - title[0].length, end, put: 'a family member' };
  if (before && TITLES.has(before.key)) return { start: before.start, end, put: 'a family member' };
  if (
    after &&
    HOUSEHOLDS.has(after.key) &&
    (afterThe || !isEveryday(word) || (word.capital && confirm(word)))
  ) {
    return { start, end: after.start, put: '' };
  }
  if (afterThe && isPlural(word) && !looksEveryday(word)) {
    const owning = /^['’](?!\p{L})/u.test(text.slice(end, end + 2));
    return { start, end: end + Number(owning), put: owning ? 'family’s' : 'family' };
  }
  if (before && belongsTo(before)) return { start: before.end, end, put: '' };

  // The family name comes first in many languages, and in a roll: "Green, Mia".
  if (!next || !belongsTo(next) || readingsOf(word, 'first').length > 0) return undefined;
  const leads = /^,?[^\S\n]*$/.test(text.slice(end, next.start));
  const inDoubt = GRAMMAR.has(word.key) || (next.capital && looksEveryday(word));
  return leads && (!inDoubt || confirm(word)) ? { start, end: next.start, put: '' } : undefined;
}

/** Any other surname is hers to decide, unless it is plainly the everyday word. */
function loneSurname({ text, word, before, after, confirm }: Spot): Edit | undefined {
  const owning = /^['’]s\b/.test(text.slice(word.end, word.end + 3)) && !GRAMMAR.has(word.key);
  if ((looksEveryday(word) && !owning) || !confirm(word)) return undefined;
  if (after && ARTICLES.has(before?.key ?? '')) return { start: word.start, end: after.start, put: '' };
  const afterName =
    before?.capital &&
    (before.readings.length > 0 || RELATIVES.has(before.key) || !startsSentence(text, before.start));
  return afterName
    ? { start: before.end, end: word.end, put: '' }
    : { start: word.start, end: word.end, put: A_FRIEND };
}

function editOf(spot: Spot, rules: NameRules): Edit | undefined {
  const owners = readingsOf(spot.word, 'surname');
  const mustGo = owners.length > 0 && !owners.some(({ child }) => rules.showsSurname(child));
  const evident = mustGo ? evidentSurname(spot) : undefined;
  const asFirstName = evident ? undefined : editFirstName(spot, rules);
  if (asFirstName || !mustGo) return asFirstName;
  const edit = evident ?? loneSurname(spot);
  if (edit) rules.onSurnameRemoved?.();
  return edit;
}

/** The text with "a friend" for each child who may not be named, and without the surnames that must go. */
export function withNamesCleared(text: string, rules: NameRules): string {
  const words = readWords(text, rules.children);
  const joins = (first?: Word, second?: Word): boolean =>
    SAME_PHRASE.test(text.slice(first?.end, second?.start));

  function confirm(word: Word): boolean {
    const at = words.indexOf(word);
    const said = text.slice(word.start, word.end);
    const [lead, tail] = [
      text.slice(words[at - 4]?.start, word.start),
      text.slice(word.end, words[at + 4]?.end),
    ];
    return rules.isName(said, `${lead}[${said}]${tail}`);
  }

  let [result, done] = ['', 0];
  words.forEach((word, at) => {
    if (word.start < done || word.readings.length === 0) return;
    const [previous, next] = [words[at - 1], words[at + 1]];
    const [before, after] = [
      joins(previous, word) ? previous : undefined,
      joins(word, next) ? next : undefined,
    ];
    const edit = editOf({ text, word, before, after, next, confirm }, rules);
    if (!edit) return;
    result += text.slice(done, Math.max(done, edit.start));
    const isOurs = !text.startsWith(edit.put, edit.start);
    result += isOurs && startsSentence(result, result.length) ? upperFirst(edit.put) : edit.put;
    done = edit.end;
  });
  return result + text.slice(done);
}

/** The text with "a friend" wherever it named the child. An unclear word stays, since this cannot be undone. */
export function withoutName(text: string, child: Named, others: readonly Named[]): string {
  const stays = (other: Named): boolean => other.id !== child.id;
  return withNamesCleared(text, {
    children: [child, ...others.filter(stays)],
    likeliest: (namesakes) => namesakes,
    showsFirstName: stays,
    showsSurname: stays,
    isName: () => false,
  });
}
