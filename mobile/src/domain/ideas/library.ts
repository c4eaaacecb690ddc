import once from 'lodash/once';
import union from 'lodash/union';

import { exposureOf, type Exposure } from './cautions';
import type { Reader } from './reader';
import { isNamedIn, subjectOf, type Subject } from './subject';
import { wordsOf, type Word } from './words';
import type { Experience } from '../records/experience';

/** An experience, read once for everything that ranking asks of it. */
export type Listing = {
  experience: Experience;
  own: boolean;
  subject: Subject;
  exposure: Exposure;
  searchWords: () => Word[];
};

export function listingOf(experience: Experience, own: boolean, read: Reader): Listing {
  const { title, summary, intention, topicIds } = experience;
  const subject = subjectOf([title, summary, intention].join('\n'), read);
  return {
    experience,
    own,
    // She labels no topics on her own experiences, so theirs are read from their words.
    subject: {
      ...subject,
      topicIds: own
        ? union(subject.topicIds, topicIds, subjectOf(experience.steps.join('\n'), read).topicIds)
        : topicIds,
    },
    exposure: exposureOf(experience),
    searchWords: once(() => wordsOf([title, summary, intention, ...experience.materials].join(' '))),
  };
}

const CLOSENESS = { sameThing: 1, mainTopic: 0.8, sideTopic: 0.35, neighbour: 0.6, passing: 0.5 };

/** From 0 to 1: how closely an experience follows a subject. */
export function closeness(wanted: Subject, { subject }: Listing): number {
  const shared = subject.topicIds.find((id) => wanted.topicIds.includes(id));
  if (!shared) return wanted.topicIds.length === 0 && isNamedIn(wanted, subject) ? CLOSENESS.sameThing : 0;
  const emphasis = subject.topicIds.includes(wanted.topicIds[0] ?? '') ? 1 : CLOSENESS.passing;
  if (isNamedIn(wanted, subject)) return emphasis * CLOSENESS.sameThing;
  const fit = shared === subject.topicIds[0] ? CLOSENESS.mainTopic : CLOSENESS.sideTopic;
  // Ants are only the neighbours of an interest in snails.
  return emphasis * fit * (wanted.wholeTopicIds.includes(shared) ? 1 : CLOSENESS.neighbour);
}

/** Anything less close is no honest reason for an experience. */
export const CLOSE_ENOUGH = 0.3;

export function matchesFor(subject: Subject, library: readonly Listing[]): Listing[] {
  return library.filter((listing) => closeness(subject, listing) >= CLOSE_ENOUGH);
}
