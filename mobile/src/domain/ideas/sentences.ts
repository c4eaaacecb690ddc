import inRange from 'lodash/inRange';
import lowerFirst from 'lodash/lowerFirst';

import { dayName, daysBetween, formatDay, type Day } from '../dates';
import type { Focus } from '../records/child';
import type { Reason } from '../records/plan';
import { excerpt, wordSet } from '../text';
import type { Subject } from './subject';
import { isPastTense, typedBetween, wordsOf } from './words';

/** What a reason links to. */
export type Cause = {
  kind: Reason['kind'];
  /** Absent on a suggestion from no family in particular. */
  childId?: string;
  childName?: string;
  text: string;
  date: Day;
  /** How she knows of an interest or goal. */
  source?: Focus['source'];
  /** The child's interests and goals that it is read in the light of. */
  focuses?: string;
};

/** "today", "on Tuesday" or "on 3 Dec". Without today's date, as on paper, it is the full date. */
function when(date: Day, today?: Day): string {
  if (!today) return `on ${formatDay(date)}`;
  const ago = daysBetween(date, today);
  if (ago === 0) return 'today';
  if (ago > 0 && ago < 7) return `on ${dayName(date)}`;
  return `on ${formatDay(date, ago < 300 ? 'short' : 'medium')}`;
}

const PROPER =
  /^.+\p{Lu}|^(Bluey|Peppa|Thomas|Lego|Duplo|Elsa|Frozen|Moana|Barbie|Batman|Spider-?man|Minecraft|Roblox|Halloween|Pok[eé]mon|Christmas|Easter|Auslan)/u;

/** An interest or goal as it reads in the middle of a sentence: "Loves snails." becomes "snails". */
export function inSentence(label: string): string {
  const bare = excerpt(label, 80).replace(/^(loves|likes|enjoys|interested in) |[.!]+$/gi, '');
  return PROPER.test(bare) ? bare : lowerFirst(bare);
}

function goalPhrase(label: string): string {
  const goal = inSentence(label);
  if (/^(learning|practising|working on|beginning to|starting to|trying) /.test(goal)) return goal;
  if (goal.startsWith('to ')) return `learning ${goal}`;
  return /^\w{2,}ing\b/.test(goal) ? `working on ${goal}` : `working on “${goal}”`;
}

function quoted(text: string): string {
  const inner = excerpt(text.replace(/["“]([^"“”]*)["”]/g, '‘$1’').replace(/["“”]/g, ''), 120);
  return `“${inner.replace(/[\p{L}\p{N}]$/u, '$&.')}”`;
}

const SENTENCE_ENDS = /[.!?\n]/;
const PHRASE_ENDS =
  wordSet(`, ; and but then so for while when as because after before until during today this
  yesterday again all that which who`);
/** A retelling that ended on one of these would trip over "on Tuesday". */
const LOOSE_ENDS = wordSet('on in at by with to of from a an the ages');
/** Past tenses that do not show it. */
const PLAIN_PASTS = wordSet('put set hit cut read let saw had did led lay used tied');
const PRONOUNS = wordSet('she he they');
const LONGEST_RETELLING = 14;

/** Where the sentence starts and ends in which a text first names its subject. */
function sentenceAround(text: string, { highlight = 1 }: Subject): [from: number, to: number] {
  const ends = [...text.matchAll(/[.!?]+[”"’]?(?=\s|$)|\n/g)].map(
    ({ 0: mark, index }) => index + mark.length,
  );
  return [ends.findLast((end) => end < highlight) ?? 0, ends.find((end) => end >= highlight) ?? text.length];
}

/** Retells the child's deed in her words when the sentence is a plain one, and otherwise quotes it. */
function observed({ text, childName = 'A child' }: Cause, about: Subject, time: string): string {
  const { highlight = 1, topicIds } = about;
  const [from, to] = sentenceAround(text, about);
  const words = wordsOf(text.slice(0, to)).filter(
    ({ start, typed }) => start >= from && !SENTENCE_ENDS.test(typed),
  );

  const [name] = wordsOf(childName);
  const subject = words.findLastIndex(
    ({ plain, typed, start }, place) =>
      start < highlight &&
      !/['’]s$/.test(typed) &&
      (plain === name?.plain || (place === 0 && PRONOUNS.has(plain))),
  );
  const verb = subject < 0 ? undefined : words[subject + 1];
  const cut = words.findIndex(({ start, plain }) => start >= highlight && PHRASE_ENDS.has(plain));
  const span = { first: subject + 1, last: (cut < 0 ? words.length : cut) - 1 };
  const deed = typedBetween(text, words, span);
  const isPlain =
    topicIds.length > 0 &&
    inRange(span.last - span.first, 1, LONGEST_RETELLING) &&
    !LOOSE_ENDS.has(words[span.last]?.plain ?? '') &&
    !/["“”‘(]|\b(together|each other|both|their)\b/.test(deed);
  if (verb && (isPastTense(verb) || PLAIN_PASTS.has(verb.plain)) && isPlain)
    return `${childName} ${deed} ${time}.`;

  const who = words.some(({ plain }) => plain === name?.plain) ? '' : ` of ${childName}`;
  return `Noted${who} ${time}: ${quoted(text.slice(words[0]?.start, to))}`;
}

const KNOWN_BY: Record<Focus['source'], string> = {
  observed: ' is interested in',
  child: ' has been talking about',
  family: '’s family mentioned an interest in',
};

export function sentenceFor(cause: Cause, subject: Subject, today?: Day): string {
  const { kind, childName, text, date, source = 'observed' } = cause;
  switch (kind) {
    case 'observation':
      return observed(cause, subject, when(date, today));
    case 'interest':
      return `${childName}${KNOWN_BY[source]} ${inSentence(text)}.`;
    case 'goal':
      return `${childName} is ${goalPhrase(text)}.`;
    case 'evaluation':
      return text
        ? `A next step for ${childName}: ${quoted(text.slice(...sentenceAround(text, subject)))}`
        : `${childName}’s learning was evaluated ${when(date, today)}.`;
    case 'suggestion':
      return `${childName ? `${childName}’s` : 'A'} family suggested: ${quoted(text)}`;
  }
}
