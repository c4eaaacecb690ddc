import once from 'lodash/once';
import union from 'lodash/union';

import { exposureOf, type Exposure } from './cautions';
import type { Mention, Reader } from './reader';
import { byEmphasis, isNamedIn, keywordsOf, thingsIn, type Subject } from './subject';
import { wordsOf, type Word } from './words';
import type { Experience } from '../records/experience';
import type { Reason } from '../records/plan';

/** An experience as ranking sees it. Its longer texts are read only if they are asked for, and then once. */
export type Listing = {
  experience: Experience;
  own: boolean;
  topicIds: string[];
  keywords: string[];
  exposure: Exposure;
  /** The things that it is about, and those that its steps use. */
  mainThings: () => string[];
  allThings: () => string[];
  searchWords: () => Word[];
};

export function listingOf(experience: Experience, own: boolean, read: Reader): Listing {
  const { title, summary, intention, materials, steps, topicIds } = experience;
  const topicsIn = (lines: string[]): Mention[] =>
    read(lines.join('\n')).filter(({ kind }) => kind !== 'outcome');
  const gist = once(() => topicsIn([title, summary, intention]));
  const detail = once(() => topicsIn(own ? [...materials, ...steps] : steps));
  return {
    experience,
    own,
    // She labels no topics on her own experiences, so theirs are read from their words.
    topicIds: own ? union(byEmphasis(gist()), topicIds, byEmphasis(detail())) : topicIds,
    keywords: keywordsOf(own ? `${title}\n${summary}` : title),
    exposure: exposureOf(experience, own),
    mainThings: () => thingsIn(gist()),
    allThings: () => thingsIn(detail()),
    searchWords: once(() => wordsOf([title, summary, intention, ...materials].join(' '))),
  };
}

const CLOSENESS = {
  aboutIt: 1,
  mainTopic: 0.8,
  usesIt: 0.6,
  sideTopic: 0.35,
  neighbour: 0.3,
  wholeTitle: 0.6,
};
/** An experience only touches on any topic after its main one and this many more. */
const SIDE_TOPICS = 2;

function closenessOfTopic(wanted: Subject, { topicIds, keywords, mainThings, allThings }: Listing): number {
  if (wanted.topicIds.length === 0)
    return isNamedIn(wanted, { keywords, things: [] }) ? CLOSENESS.aboutIt : 0;
  if (!topicIds.some((id) => wanted.topicIds.includes(id))) return 0;
  const [mainTopic = ''] = topicIds;
  const hasThings = wanted.things.length > 0;
  if (isNamedIn(wanted, { keywords, things: hasThings ? mainThings() : [] })) return CLOSENESS.aboutIt;
  if (wanted.wholeTopicIds.includes(mainTopic)) return CLOSENESS.mainTopic;
  if (wanted.topicIds.includes(mainTopic) && wanted.things.some((thing) => allThings().includes(thing)))
    return CLOSENESS.usesIt;
  const side = topicIds.findIndex((id) => wanted.wholeTopicIds.includes(id));
  if (side > 0 && side <= SIDE_TOPICS) return CLOSENESS.sideTopic;
  return side > 0 || wanted.openTopicIds.includes(mainTopic) ? CLOSENESS.neighbour : 0;
}

/** How closely an experience follows a subject. 0 is not at all, and 1 or more is the very thing. */
export function closeness(wanted: Subject, listing: Listing): number {
  const fit = closenessOfTopic(wanted, listing);
  if (fit < CLOSENESS.usesIt) return fit;
  // Among experiences on one topic, "write the house rules" points to "House rules handball".
  const shared = listing.keywords.filter((word) => wanted.keywords.includes(word));
  return fit + (CLOSENESS.wholeTitle * shared.length) / Math.max(1, listing.keywords.length);
}

/** Whether an experience that close only branches out from a lead. One event needs a closer answer than a liking. */
export function isAside(fit: number, kind: Reason['kind']): boolean {
  return fit < (kind === 'interest' || kind === 'goal' ? CLOSENESS.sideTopic : CLOSENESS.usesIt);
}

export function hasMatch(subject: Subject, library: readonly Listing[]): boolean {
  return library.some((listing) => closeness(subject, listing) > 0);
}
