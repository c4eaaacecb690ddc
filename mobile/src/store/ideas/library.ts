import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { EXPERIENCES } from '../../content/experiences';
import { mentionsIn } from '../../content/vocabulary';
import { listingOf } from '../../domain/ideas/library';
import type { Experience } from '../../domain/records/experience';
import { selectAll, selectRecord } from '../selectors';
import type { RootState } from '../state';

/** A built-in experience or one of her own. */
export function selectExperience(state: RootState, id: string | undefined): Experience | undefined {
  return selectRecord(state, 'experiences', id) ?? EXPERIENCES.find((experience) => experience.id === id);
}

const listing = weakMapMemoize((experience: Experience) => listingOf(experience, mentionsIn));

export const selectLibrary = createSelector([(state: RootState) => selectAll(state, 'experiences')], (own) =>
  [...sortBy(own, 'id'), ...EXPERIENCES].map((experience) => listing(experience)),
);
