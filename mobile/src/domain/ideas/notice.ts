import uniqBy from 'lodash/uniqBy';

import type { Child } from '../records/child';
import type { Observation } from '../records/observation';
import { tagIdsFor } from '../tags';
import { enthusiasmsIn } from './enthusiasms';
import { focusesOf, type KindedFocus } from './focuses';
import type { MentionKind, Reader } from './reader';
import { byEmphasis, isNamedIn, subjectOf } from './subject';

export type Offer = {
  kind: Exclude<MentionKind, 'outcome'>;
  label: string;
  /** Present when the child already has it. */
  focus?: KindedFocus;
};

/** How many of each are offered, beyond those the child already has. */
const MOST: Record<MentionKind, number> = { interest: 3, schema: 2, goal: 2, outcome: 4 };

type Knowledge = { read: Reader; names: readonly string[]; topicNames: Record<string, string> };

/** What an observation seems to show. These are only offers: nothing is applied until she chooses. */
export function notice(
  { narrative, date }: Pick<Observation, 'narrative' | 'date'>,
  child: Child,
  { read, names, topicNames }: Knowledge,
): { offers: Offer[]; tagIds: string[] } {
  const mentions = read(narrative, names);
  const story = subjectOf(narrative, () => mentions, { names });
  const idsOf = (kind: MentionKind): string[] =>
    byEmphasis(mentions.filter((mention) => mention.kind === kind));

  const shown = focusesOf(child).flatMap((focus) => {
    const subject = subjectOf(focus.label, read, { names, readAs: focus.kind });
    const isShown =
      isNamedIn(subject, story) || subject.wholeTopicIds.some((id) => story.topicIds.includes(id));
    return isShown ? { focus, subject, topicId: subject.topicIds[0] } : [];
  });

  const byTopic = (['interest', 'schema', 'goal'] as const).flatMap((kind) =>
    idsOf(kind).flatMap((id, place): Offer[] => {
      const own = shown.filter(({ topicId }) => topicId === id);
      if (own.length > 0) return own.map(({ focus }) => ({ kind, label: focus.label, focus }));
      return place < MOST[kind] ? [{ kind, label: topicNames[id] ?? id }] : [];
    }),
  );
  const inOwnWords = shown.map(({ focus }) => ({ kind: focus.kind, label: focus.label, focus }));
  const unlisted = enthusiasmsIn(narrative, names).flatMap((label): Offer[] => {
    const named = subjectOf(label, read, { names });
    const isCovered = named.topicIds.length > 0 || shown.some(({ subject }) => isNamedIn(subject, named));
    return isCovered ? [] : [{ kind: 'interest', label }];
  });

  return {
    offers: uniqBy([...byTopic, ...inOwnWords, ...unlisted], ({ focus, label }) => focus?.id ?? label),
    tagIds: tagIdsFor(child, date, idsOf('outcome')).slice(0, MOST.outcome),
  };
}
