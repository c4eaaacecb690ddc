import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';

import { fold } from '../text';
import { readWords, type Named, type Reading, type Word } from './nameIndex';
import { ARTICLES, GRAMMAR, HOUSEHOLDS, OBJECTS, RELATIVES, TITLES } from './words';

export type { Named } from './nameIndex';

export type NameRules = {
  children: readonly Named[];
  /** Of the children who share a first name, those whom it most likely means. */
  likeliest: (namesakes: Named[]) => Named[];
  /** `certain` is false while the word may not be their name at all. */
  showsFirstName: (child: Named, certain: boolean) => boolean;
  showsSurname: (child: Named) => boolean;
  /** Settles a word that may or may not be a name. */
  isName: (word: string, passage: string) => boolean;
  onSurnameRemoved?: () => void;
};

type Edit = { start: number; end: number; put: string };
/** A word in its text. `near` gives a neighbour in the same phrase. */
type Spot = { text: string; word: Word; near: (offset: number) => Word | undefined; confirm: () => boolean };

const A_FRIEND = 'a friend';
const SENTENCE_START = /(?:^|[.!?\n]|[:,]\s*["“‘'])[\s"“”‘'(•*-]*$/;
const SAME_PHRASE = /^(?:[\s_\-‐-–]*|\.|\s*\()$/;

function readingsOf(word: Word | undefined, ...kinds: Reading['as'][]): Reading[] {
  return word?.readings.filter((reading) => kinds.includes(reading.as)) ?? [];
}

function isSurnameOf(word: Word | undefined, child: Named): boolean {
  return readingsOf(word, 'surname').some((reading) => reading.child === child);
}

function looksEveryday(word: Word): boolean {
  return !word.capital && word.readings.every((reading) => reading.everyday);
}

function startsSentence(text: string, at: number): boolean {
  return SENTENCE_START.test(text.slice(Math.max(0, at - 12), at));
}

/** The surname or initial that follows a first name, perhaps after a middle name, and whose it is. */
function surnameAfter(spot: Spot, namesakes: Named[]): { last: Word; owners: Named[] } | undefined {
  const [next, afterNext] = [spot.near(1), spot.near(2)];
  if (!next) return undefined;
  const isInitial = next.capital && /^[b-hj-z]$/.test(next.key);
  const isMiddle = next.capital || next.readings.length > 0;
  return [
    ...(afterNext &&
    isMiddle &&
    !(spot.word.capital && looksEveryday(afterNext)) &&
    afterNext.key !== next.key
      ? [{ last: afterNext, owners: namesakes.filter((child) => isSurnameOf(afterNext, child)) }]
      : []),
    { last: next, owners: namesakes.filter((child) => isSurnameOf(next, child)) },
    { last: next, owners: namesakes.filter((child) => isInitial && fold(child.lastName)[0] === next.key) },
  ].find(({ owners }) => owners.length > 0);
}

/** For a first name with no surname beside it: "Rose" is a name, "a rose" is not, "it rose" is unclear. */
function firstNameOdds({ word, near }: Spot): 'name' | 'word' | 'unclear' {
  if (!readingsOf(word, 'first', 'joined').every((reading) => reading.everyday)) return 'name';
  const before = near(-1)?.key ?? '';
  if (!word.capital) return GRAMMAR.has(word.key) || ARTICLES.has(before) ? 'word' : 'unclear';
  const asVerb = !before && OBJECTS.has(near(1)?.key ?? '');
  return asVerb || before === 'in' || ARTICLES.has(before) || word.readings[0]?.plural ? 'unclear' : 'name';
}

function editFirstName(spot: Spot, rules: NameRules, spotOf: (word: Word) => Spot): Edit | undefined {
  const { text, word } = spot;
  const readings = readingsOf(word, 'first', 'joined');
  const namesakes = uniq(readings.map(({ child }) => child));
  if (namesakes.length === 0) return undefined;
  const full = surnameAfter(spot, namesakes);
  const odds = full ? 'name' : firstNameOdds(spot);
  if (odds === 'word') return undefined;

  const meant = full?.owners ?? rules.likeliest(namesakes);
  const hidden = meant.filter((child) => !rules.showsFirstName(child, false));
  const isClear = odds === 'name' && hidden.length === meant.length;
  const hides = hidden.length > 0 && (isClear || spot.confirm());
  if (hides) hidden.forEach((child) => rules.showsFirstName(child, true));
  const { start } = word;
  if (!hides && meant.every(rules.showsSurname)) {
    return { start, end: (full?.last ?? word).end, put: text.slice(start, (full?.last ?? word).end) };
  }

  // In "gave Mia green paint", the colour only happens to follow the name.
  const inDoubt = full && word.capital && looksEveryday(full.last);
  const last = full && (!inDoubt || spotOf(full.last).confirm()) ? full.last : word;
  const joined = readings.every((reading) => reading.as === 'joined');
  if (!hides && (joined || last !== word)) rules.onSurnameRemoved?.();
  const firstName = joined ? meant[0]?.firstName : text.slice(start, word.end);
  const possessive = (hides || joined || last !== word) && last.readings[0]?.plural ? '’s' : '';
  const bracketed = text.slice(word.end, last.start).includes('(') && text[last.end] === ')';
  return { start, end: last.end + Number(bracketed), put: `${hides ? A_FRIEND : firstName}${possessive}` };
}

/** A surname that the words around it give away: "Mrs Green", "Sarah Green", "the Greens". */
function evidentSurname({ text, word, near }: Spot, following: Word | undefined): Edit | undefined {
  const { start, end } = word;
  const [before, after] = [near(-1), near(1)];
  const isBeside = (other: Word | undefined): boolean =>
    readingsOf(other, 'first', 'adult').some(({ child }) => isSurnameOf(word, child));
  const title = /\b(?:mrs?|ms|mx|dr)\.\s+$/i.exec(text.slice(Math.max(0, start - 8), start));

  if (title) return { start: start - title[0].length, end, put: 'a family member' };
  if (before && TITLES.has(before.key)) return { start: before.start, end, put: 'a family member' };
  if (after && HOUSEHOLDS.has(after.key)) return { start, end: after.start, put: before ? '' : 'the ' };
  if (before?.key === 'the' && word.readings[0]?.plural && !looksEveryday(word)) {
    const owning = /^['’](?!\p{L})/u.test(text.slice(end, end + 2));
    return { start, end: end + Number(owning), put: owning ? 'family’s' : 'family' };
  }
  if (readingsOf(word, 'first').length > 0 && !isBeside(before)) return undefined;
  const afterPerson = before && (RELATIVES.has(before.key) || (before.capital && before.readings.length > 0));
  if (before && (isBeside(before) || (afterPerson && !looksEveryday(word)))) {
    return { start: before.end, end, put: '' };
  }
  // The family name comes first in many languages, and in a roll: "Green, Mia".
  const leads = following && isBeside(following) && /^,?[^\S\n]*$/.test(text.slice(end, following.start));
  return leads && !(following.capital && looksEveryday(word))
    ? { start, end: following.start, put: '' }
    : undefined;
}

function loneSurname({ text, word, near, confirm }: Spot): Edit | undefined {
  const owning = /^['’]s\b/.test(text.slice(word.end, word.end + 3)) && !GRAMMAR.has(word.key);
  if ((looksEveryday(word) && !owning) || !confirm()) return undefined;
  const before = near(-1);
  return before?.capital && !startsSentence(text, before.start)
    ? { start: before.end, end: word.end, put: '' }
    : { start: word.start, end: word.end, put: A_FRIEND };
}

/** The text with "a friend" for each child who may not be named, and without the surnames that must go. */
export function withNamesCleared(text: string, rules: NameRules): string {
  const words = readWords(text, rules.children);

  function spotOf(word: Word): Spot {
    const at = words.indexOf(word);
    const near = (offset: number): Word | undefined => {
      const run = words.slice(Math.max(0, Math.min(at, at + offset)), Math.max(at, at + offset) + 1);
      const gaps = run.slice(1).map((each, index) => text.slice(run[index]?.end, each.start));
      return gaps.every((gap) => SAME_PHRASE.test(gap)) ? words[at + offset] : undefined;
    };
    const said = text.slice(word.start, word.end);
    const passage = `${text.slice(words[at - 4]?.start, word.start)}[${said}]${text.slice(word.end, words[at + 4]?.end)}`;
    return { text, word, near, confirm: () => rules.isName(said, passage) };
  }

  function editOf(word: Word, following: Word | undefined): Edit | undefined {
    const spot = spotOf(word);
    const owners = readingsOf(word, 'surname');
    const mustGo = owners.length > 0 && !owners.some(({ child }) => rules.showsSurname(child));
    const evident = mustGo ? evidentSurname(spot, following) : undefined;
    const asFirstName = evident ? undefined : editFirstName(spot, rules, spotOf);
    if (asFirstName || !mustGo) return asFirstName;
    const edit = evident ?? loneSurname(spot);
    if (edit) rules.onSurnameRemoved?.();
    return edit;
  }

  let [result, done] = ['', 0];
  words.forEach((word, at) => {
    const edit = word.start >= done && word.readings.length > 0 && editOf(word, words[at + 1]);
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
