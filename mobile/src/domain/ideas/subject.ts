import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { sift, type Mention, type Reader } from './reader';
import { wordsOf } from './words';
import type { Reason } from '../records/plan';

/** What a text is about, in the form that texts are compared in. */
export type Subject = {
  /** The most mentioned first. */
  topicIds: string[];
  /** The topics that it names as a whole, as "bugs" does and "snails" does not. */
  wholeTopicIds: string[];
  /** The topics whose other things are worth offering too: ants for snails, but not shoes for pouring. */
  openTopicIds: string[];
  things: string[];
  /** The stems of its telling words, for what the vocabulary does not know. */
  keywords: string[];
  /** Where in the text a topic is first named. */
  highlight?: number;
};

const UNTELLING = new Set(
  wordsOf(`a an the and or of to in on at with for about from by up his her their self own my our is are be it
    all any anything everything thing more really very love like enjoy keen interest obsessed fascinated play
    watch look learn practise work use do go get make try start new how especially , . ! ? ;`).map(
    ({ stem }) => stem,
  ),
);

export function keywordsOf(text: string, names: readonly string[] = []): string[] {
  const { words, unwelcome } = sift(text, names);
  const telling = words.filter((word) => !unwelcome.has(word) && /^\p{L}/u.test(word.stem));
  return uniq(telling.map(({ stem }) => stem)).filter((stem) => !UNTELLING.has(stem));
}

/** The ids mentioned, the most mentioned first and then in the order they come. */
export function byEmphasis(mentions: Mention[]): string[] {
  const counts = countBy(mentions, 'id');
  return uniq(sortBy(mentions, [({ id }) => -(counts[id] ?? 0), 'end']).map(({ id }) => id));
}

export function thingsIn(mentions: Mention[]): string[] {
  return uniq(mentions.flatMap(({ thing }) => thing ?? []));
}

type Options = {
  names?: readonly string[];
  /** "Pouring" is self-help as a goal and water play as an interest. Longer texts have one main topic. */
  readAs?: Reason['kind'];
  /** The child's interests and goals. One that the text mentions becomes its main topic. */
  focuses?: string;
};

function preferred(topics: Mention[], readAs: Options['readAs'], shown: Mention[]): Mention[] {
  const ids = byEmphasis(topics);
  const main = ids.find((id) => shown.some((mention) => mention.id === id)) ?? ids[0];
  const kept = topics.filter(({ id, kind }) => {
    if (readAs === 'goal' || readAs === 'interest') return (kind === 'goal') === (readAs === 'goal');
    return readAs && id === main;
  });
  return kept.length > 0 ? kept : topics;
}

export function subjectOf(text: string, read: Reader, { names, readAs, focuses }: Options = {}): Subject {
  const mentions = preferred(
    read(text, names).filter(({ kind }) => kind !== 'outcome'),
    readAs,
    focuses ? read(focuses, names) : [],
  );
  return {
    topicIds: byEmphasis(mentions),
    wholeTopicIds: byEmphasis(mentions.filter(({ kind, thing }) => kind === 'schema' || !thing)),
    openTopicIds: byEmphasis(mentions.filter(({ kind }) => kind === 'interest')),
    things: thingsIn(mentions),
    keywords: keywordsOf(text, names),
    highlight: mentions[0]?.end,
  };
}

/** Whether a text names the very thing that a subject is, in the vocabulary's words or in the subject's own. */
export function isNamedIn(subject: Subject, text: Pick<Subject, 'things' | 'keywords'>): boolean {
  return (
    subject.things.some((thing) => text.things.includes(thing)) ||
    (subject.keywords.length > 0 && subject.keywords.every((word) => text.keywords.includes(word)))
  );
}
