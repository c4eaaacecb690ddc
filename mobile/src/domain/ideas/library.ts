import once from 'lodash/once';
import union from 'lodash/union';

import { exposureOf, type Exposure } from './cautions';
import type { Reader } from './reader';
import { isNamedIn, keywordsOf, subjectOf, type Subject } from './subject';
import { wordsOf, type Word } from './words';
import type { Experience } from '../records/experience';

/** An experience as ranking sees it. Its longer texts are read only if they are asked for, and then once. */
export type Listing = {
  experience: Experience;
  own: boolean;
  topicIds: string[];
  keywords: string[];
  exposure: Exposure;
  mainThings: () => string[];
  allThings: () => string[];
  searchWords: () => Word[];
};

export function listingOf(experience: Experience, own: boolean, read: Reader): Listing {
  const { title, summary, intention, materials, steps, variations, topicIds } = experience;
  const gist = once(() => subjectOf([title, summary, intention].join('\n'), read));
  const detail = once(() =>
    subjectOf([...materials, ...steps, ...Object.values(variations)].join('\n'), read),
  );
  return {
    experience,
    own,
    // She labels no topics on her own experiences, so theirs are read from their words.
    topicIds: own ? union(gist().topicIds, topicIds, detail().topicIds) : topicIds,
    keywords: keywordsOf(own ? `${title}\n${summary}` : title),
    exposure: exposureOf(experience, own),
    mainThings: () => gist().things,
    allThings: () => detail().things,
    searchWords: once(() => wordsOf([title, summary, intention, ...materials].join(' '))),
  };
}

const CLOSENESS = { aboutIt: 1, mainTopic: 0.8, usesIt: 0.6, neighbour: 0.4, sideTopic: 0.35 };

/** From 0 to 1: how closely an experience follows a subject. */
export function closeness(wanted: Subject, { topicIds, keywords, mainThings, allThings }: Listing): number {
  if (wanted.topicIds.length === 0)
    return isNamedIn(wanted, { keywords, things: [] }) ? CLOSENESS.aboutIt : 0;
  if (!topicIds.some((id) => wanted.topicIds.includes(id))) return 0;
  const [mainTopic = ''] = topicIds;
  if (isNamedIn(wanted, { keywords, things: mainThings() })) return CLOSENESS.aboutIt;
  if (wanted.wholeTopicIds.includes(mainTopic)) return CLOSENESS.mainTopic;
  if (wanted.things.some((thing) => allThings().includes(thing))) return CLOSENESS.usesIt;
  if (wanted.openTopicIds.includes(mainTopic)) return CLOSENESS.neighbour;
  return topicIds.some((id) => wanted.wholeTopicIds.includes(id)) ? CLOSENESS.sideTopic : 0;
}

export function hasMatch(subject: Subject, library: readonly Listing[]): boolean {
  return library.some((listing) => closeness(subject, listing) > 0);
}
