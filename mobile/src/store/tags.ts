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

/** The tags that she picks from: an outcome's parts, not the outcome itself. */
export const selectInsertableTags = createSelector([selectTags], (tags) => {
  const parentIds = new Set(tags.map((tag) => tag.parentId));
  return tags.filter((tag) => !parentIds.has(tag.id));
});

const TAGGED = ['observations', 'evaluations', 'plans', 'reflections', 'creations'] as const;

/** The records that carry a tag, the latest written first. */
export const selectTagged = createSelector(
  [
    (_state: RootState, tagId: string) => tagId,
    ...TAGGED.map((collection) => (state: RootState) => selectAll(state, collection)),
  ],
  (tagId, ...lists) =>
    TAGGED.flatMap((collection, index) =>
      (lists[index] ?? [])
        .filter(({ tagIds }) => tagIds.includes(tagId))
        .map((record) => ({ id: record.id, collection, record })),
    ).sort((a, b) => b.record.createdAt - a.record.createdAt),
);
