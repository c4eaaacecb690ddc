import inRange from 'lodash/inRange';
import lowerFirst from 'lodash/lowerFirst';

import { dayName, daysBetween, formatDay, type Day } from '../dates';
import type { Reason } from '../records/plan';
import { excerpt } from '../text';
import type { Subject } from './subject';
import { isPastTense, typedBetween, wordSet, wordsOf } from './words';

/** What a reason links to. */
export type Cause = {
  kind: Reason['kind'];
  /** Absent on a suggestion from no family in particular. */
  childId?: string;
  childName?: string;
  text: string;
  date: Day;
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

/** Retells the child's deed in her words when the sentence is a plain one, and otherwise quotes it. */
function observed(
  { text, childName = 'A child' }: Cause,
  { highlight = 1, topicIds }: Subject,
  time: string,
): string {
  const all = wordsOf(text);
  const ends = all.filter(({ typed }) => SENTENCE_ENDS.test(typed));
  const from = ends.findLast(({ end }) => end < highlight)?.end ?? 0;
  const to = ends.find(({ start }) => start >= highlight)?.end ?? text.length;
  const words = all.filter(
    ({ start, end, typed }) => start >= from && end <= to && !SENTENCE_ENDS.test(typed),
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
    !/["“”‘(]/.test(deed);
  if (verb && (isPastTense(verb) || PLAIN_PASTS.has(verb.plain)) && isPlain)
    return `${childName} ${deed} ${time}.`;

  const who = words.some(({ plain }) => plain === name?.plain) ? '' : ` of ${childName}`;
  return `Noted${who} ${time}: ${quoted(text.slice(words[0]?.start, to))}`;
}

export function sentenceFor(cause: Cause, subject: Subject, today?: Day): string {
  const { kind, childName, text, date } = cause;
  switch (kind) {
    case 'observation':
      return observed(cause, subject, when(date, today));
    case 'interest':
      return `${childName} is interested in ${inSentence(text)}.`;
    case 'goal':
      return `${childName} is ${goalPhrase(text)}.`;
    case 'evaluation':
      return text
        ? `A next step for ${childName}: ${quoted(text)}`
        : `${childName}’s learning was evaluated ${when(date, today)}.`;
    case 'suggestion':
      return `${childName ? `${childName}’s` : 'A'} family suggested: ${quoted(text)}`;
  }
}
