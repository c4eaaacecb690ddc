import { createSelector } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import { selectAll } from './selectors';
import type { RootState } from './state';
import { BUILT_IN_FRAMEWORKS, BUILT_IN_TAGS } from '../content/frameworks';
import type { Framework, Tag } from '../domain/records/tag';

/** The built-in ones, then hers in the order she made them. */
export const selectFrameworks = createSelector(
  [(state: RootState) => selectAll(state, 'frameworks')],
  (own): Framework[] => [...BUILT_IN_FRAMEWORKS, ...sortBy(own, 'createdAt')],
);

export const selectTags = createSelector([(state: RootState) => selectAll(state, 'tags')], (own): Tag[] => [
  ...BUILT_IN_TAGS,
  ...sortBy(own, 'createdAt'),
]);

export const selectTagsById = createSelector([selectTags], (tags): Record<string, Tag> => keyBy(tags, 'id'));
