import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import type { Recipient } from '../records/creation';
import { AGE_BANDS, type AgeBand } from '../records/experience';
import type { Tag } from '../records/tag';

/** Its outcomes are codes that the two learning frameworks share, such as "4.2". */
export type AwardLine = { text: string; youngest: AgeBand; outcomes: string[]; topicIds: string[] };

type Strengths = {
  age: AgeBand;
  interests: { label: string; topicIds: readonly string[] }[];
  /** An outcome appears once for each time it was observed. */
  outcomes: Pick<Tag, 'code' | 'label'>[];
};

/** A line, and the interest or outcome of the child's that it matches. */
export type Award = { text: string; matches?: string };

/**
 * Lines about the child's interests, then their most observed outcomes, then those that suit anyone. A line
 * about an interest that the child has not shown, or written for older children, goes to the end.
 */
export function rankAwards(lines: readonly AwardLine[], { age, interests, outcomes }: Strengths): Award[] {
  const seen = countBy(outcomes, 'code');
  const rated = lines.map(({ text, youngest, topicIds, outcomes: codes }) => {
    const interest = interests.find((each) => each.topicIds.some((id) => topicIds.includes(id)));
    const isUnfounded = !interest && topicIds.length > 0;
    const outcome = maxBy(
      outcomes.filter(({ code }) => codes.includes(code)),
      ({ code }) => seen[code],
    );
    return {
      award: { text, matches: isUnfounded ? undefined : (interest ?? outcome)?.label },
      isTooOld: AGE_BANDS.indexOf(youngest) > AGE_BANDS.indexOf(age),
      isUnfounded,
      lacksInterest: !interest,
      rarity: -(seen[outcome?.code ?? ''] ?? 0),
    };
  });
  return sortBy(rated, ['isTooOld', 'isUnfounded', 'lacksInterest', 'rarity']).map(({ award }) => award);
}

/** The best line after this one that nobody in the batch has. After the last, or her own, it starts again. */
export function nextLine(awards: Award[], line: string, batch: Recipient[]): string {
  const lines = awards.map(({ text }) => text);
  const inTurn = [...lines.slice(lines.indexOf(line) + 1), ...lines];
  return inTurn.find((text) => batch.every(({ awardLine }) => awardLine !== text)) ?? line;
}

/** A row for each child. A newcomer gets the best of their lines that nobody else in the batch has. */
export function recipientsFor(
  childIds: string[],
  current: Recipient[],
  awardsOf: (childId: string) => Award[],
): Recipient[] {
  const batch = [...current];
  return childIds.map((childId) => {
    const existing = current.find((recipient) => recipient.childId === childId);
    if (existing) return existing;
    const newcomer = { childId, awardLine: nextLine(awardsOf(childId), '', batch) };
    batch.push(newcomer);
    return newcomer;
  });
}
