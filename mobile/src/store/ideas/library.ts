import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { EXPERIENCES } from '../../content/experiences';
import { mentionsIn } from '../../content/vocabulary';
import type { KindedFocus } from '../../domain/ideas/focuses';
import { hasMatch, listingOf } from '../../domain/ideas/library';
import type { Experience } from '../../domain/records/experience';
import { selectAll, selectRecord } from '../selectors';
import type { RootState } from '../state';
import { selectNames, subjectOfCause } from './reasons';

/** A built-in experience or one of her own. */
export function selectExperience(state: RootState, id: string | undefined): Experience | undefined {
  return selectRecord(state, 'experiences', id) ?? EXPERIENCES.find((experience) => experience.id === id);
}

const matches = weakMapMemoize(hasMatch);
const listing = weakMapMemoize((experience: Experience) =>
  listingOf(experience, !EXPERIENCES.includes(experience), mentionsIn),
);

export const selectLibrary = createSelector([(state: RootState) => selectAll(state, 'experiences')], (own) =>
  [...sortBy(own, 'id'), ...EXPERIENCES].map((experience) => listing(experience)),
);

/** Whether any experience follows an interest or goal. */
export function selectHasMatch(
  state: RootState,
  { kind, label }: Pick<KindedFocus, 'kind' | 'label'>,
): boolean {
  return matches(subjectOfCause(selectNames(state), { kind, text: label }), selectLibrary(state));
}
