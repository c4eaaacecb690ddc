import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { mentionsIn } from '../../content/vocabulary';
import { distinctName } from '../../domain/children';
import type { Day } from '../../domain/dates';
import { focusLabels } from '../../domain/ideas/focuses';
import { namesAround } from '../../domain/ideas/reader';
import { sentenceFor, type Cause } from '../../domain/ideas/sentences';
import { subjectOf, type Subject } from '../../domain/ideas/subject';
import type { Reason } from '../../domain/records/plan';
import { selectActiveChildren, selectChildren } from '../people';
import { createIndex, selectRecord } from '../selectors';
import type { RootState } from '../state';

export const selectNames = createSelector([selectChildren], namesAround);

/** Each text is read once, until the children change. */
const readOnce = weakMapMemoize((names: string[], readAs: Reason['kind'], text: string, focuses?: string) =>
  subjectOf(text, mentionsIn, { names, readAs, focuses }),
);

export function subjectOfCause(
  names: string[],
  { kind, text, focuses }: Pick<Cause, 'kind' | 'text' | 'focuses'>,
): Subject {
  return readOnce(names, kind, text, focuses);
}

const selectWeeksSuggesting = createIndex('weeks', ({ suggestions }) => suggestions.map(({ id }) => id));

function selectSource(
  state: RootState,
  { kind, sourceId, childId }: Reason,
): (Omit<Cause, 'kind'> & { focusIds?: string[] }) | undefined {
  switch (kind) {
    case 'observation': {
      const record = selectRecord(state, 'observations', sourceId);
      return (
        record && {
          childId: record.childId,
          text: record.narrative,
          date: record.date,
          focusIds: record.focusIds,
        }
      );
    }
    case 'evaluation': {
      const record = selectRecord(state, 'evaluations', sourceId);
      return record && { childId: record.childId, text: record.nextSteps, date: record.periodEnd };
    }
    case 'suggestion': {
      const [week] = selectWeeksSuggesting(state, sourceId);
      const suggestion = week?.suggestions.find(({ id }) => id === sourceId);
      return week && suggestion && { childId: suggestion.childId, text: suggestion.text, date: week.id };
    }
    default: {
      const focus = selectRecord(state, 'children', childId)?.[`${kind}s`].find(({ id }) => id === sourceId);
      return focus && { childId, text: focus.label, date: focus.since, source: focus.source };
    }
  }
}

/** What a reason links to, unless that has been deleted. */
export function selectCause(state: RootState, reason: Reason): Cause | undefined {
  const source = selectSource(state, reason);
  const child = selectRecord(state, 'children', source?.childId);
  const childName = child && distinctName(child, selectActiveChildren(state));
  return (
    source && {
      ...source,
      kind: reason.kind,
      childName,
      focuses: child && focusLabels(child, source.focusIds),
    }
  );
}

/** Without today's date, as on paper, the sentence gives dates in full. */
export function selectReasonText(state: RootState, reason: Reason, today?: Day): string | undefined {
  const cause = selectCause(state, reason);
  return cause && sentenceFor(cause, subjectOfCause(selectNames(state), cause), today);
}
