import memoize from 'lodash/memoize';

import { fullName } from '../children';
import { wordSet } from '../text';
import { unwelcomeWords } from './attitude';
import { listed, phraseFinder } from './phrases';
import { typedBetween, wordsOf, type Word } from './words';
import type { Child } from '../records/child';

export type MentionKind = 'interest' | 'schema' | 'goal' | 'outcome';

type Vocabulary = {
  /**
   * The words for each topic, or each EYLF outcome. Commas separate things, and slashes separate the ways
   * of saying one thing. The first thing is the topic as a whole.
   */
  words: Record<MentionKind, Record<string, string>>;
  topicNames: Record<string, string>;
  /** Phrases that hold a listed word and mean something else. */
  decoys: string;
  /** Listed words that are also given names. */
  givenNames: string;
};

export type Mention = {
  kind: MentionKind;
  /** A topic's id, or an outcome's tag id. */
  id: string;
  /** The thing that was named, however it was said. Absent when the words name the whole topic. */
  thing?: string;
  typed: string;
  /** Where in the text it ends. */
  end: number;
};

/** Finds what a text is about, given the full names of the people who may be in it. */
export type Reader = (text: string, names?: readonly string[]) => Mention[];

const ARTICLES = wordSet('a an the some her his their our my');
const RELATIONS = wordSet(
  'friend mate sister brother cousin aunty auntie baby neighbour dog cat and with to ,',
);

/** A dinosaur T-shirt is no interest in dinosaurs. */
const BELONGINGS = wordSet(`t tshirt shirt jumper hoodie pyjamas pjs undies gumboots backpack lunchbox bib
  bandaid`);

const LONGEST_LABEL = 3;

const partsOfName = memoize((name: string) => wordsOf(name).map(({ plain }) => plain));

/**
 * "Rose picked a rose" has one name in it, and so has "Mia Stone threw a stone". A word that is only a `possible`
 * name, since nobody here has it, needs a capital letter.
 */
function namesAmong(words: Word[], fullNames: readonly string[], possible?: Set<string>): Set<Word> {
  const parts = fullNames.map((name) => partsOfName(name));
  const given = new Set(parts.map(([first]) => first));
  const family = new Set(parts.flatMap((name) => name.slice(1)));
  const names = new Set<Word>();
  words.forEach((word, at) => {
    if (!given.has(word.plain) && !family.has(word.plain) && !possible?.has(word.plain)) return;
    const before = words.slice(Math.max(0, at - 2), at);
    const isName = given.has(word.plain)
      ? !before.some(({ plain }) => ARTICLES.has(plain)) || RELATIONS.has(before.at(-1)?.plain ?? '')
      : before.slice(-1).some((previous) => names.has(previous));
    // The capital that starts a label, such as "Ocean life" or "Ball games", says nothing.
    const hasCapital = /^\p{Lu}/u.test(word.typed) && (at > 0 || words.length > LONGEST_LABEL);
    if (isName || hasCapital) names.add(word);
  });
  return names;
}

/** A text's words with names blanked out, and those of them that tell of dislikes, fears and refusals. */
export function sift(
  text: string,
  fullNames: readonly string[],
  possibleNames?: Set<string>,
): { words: Word[]; unwelcome: Set<Word> } {
  const typed = wordsOf(text);
  const names = namesAmong(typed, fullNames, possibleNames);
  const words = typed.map((word) => (names.has(word) ? { ...word, stem: '#name' } : word));
  return { words, unwelcome: unwelcomeWords(words, ({ stem }) => stem === '#name') };
}

export function createReader(vocabulary: Vocabulary): Reader {
  const finders = Object.entries(vocabulary.words).map(([kind, topics]) =>
    phraseFinder(
      Object.entries(topics).flatMap(([id, things]) =>
        listed(things).flatMap((ways, place) => {
          const phrases = ways.split('/').concat((place === 0 && vocabulary.topicNames[id]) || []);
          const meaning = { kind: kind as MentionKind, id, thing: place > 0 ? phrases[0] : undefined };
          return phrases.map((phrase) => [phrase, meaning] as const);
        }),
      ),
      listed(vocabulary.decoys),
    ),
  );
  const givenNames = new Set(listed(vocabulary.givenNames.toLowerCase()));

  return (text, names = []) => {
    const { words, unwelcome } = sift(text, names, givenNames);
    return finders
      .flatMap((find) => find(words))
      .flatMap((found) => {
        const word = words[found.first];
        // A struggle shows a goal as much as a success does: "didn't want to share".
        if (!word || (found.meaning.kind !== 'goal' && unwelcome.has(word))) return [];
        if (found.meaning.kind === 'interest' && BELONGINGS.has(words[found.last + 1]?.plain ?? ''))
          return [];
        return {
          ...found.meaning,
          typed: typedBetween(text, words, found),
          end: (words[found.last] ?? word).end,
        };
      });
  };
}

/** Everyone whose name may turn up in what she writes. */
export function namesAround(children: readonly Child[]): string[] {
  return children.flatMap((child) => [fullName(child), ...child.contacts.map(({ name }) => name)]);
}
