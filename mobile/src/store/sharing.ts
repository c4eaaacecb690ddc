import { createSelector } from '@reduxjs/toolkit';

import { selectChildren, selectProfile } from './people';
import { selectBuckets, selectRecord } from './selectors';
import type { RootState } from './state';
import { selectTagsById } from './tags';
import { bucketOf } from '../domain/collections';
import type { Known } from '../domain/privacy/cleared';
import { familiesOf } from '../domain/privacy/families';
import { isLive } from '../domain/stored';
import type { PageContext } from '../pages/job';

/** What the privacy gate goes by. */
export const selectKnown = createSelector(
  [selectChildren, (state: RootState) => selectBuckets(state, 'photos')],
  (children, photos): Known => ({
    children,
    photoOf(photoId) {
      const entry = photos[bucketOf('photos', photoId)]?.[photoId];
      return isLive<'photos'>(entry) ? entry : undefined;
    },
  }),
);

export const selectPageContext = createSelector(
  [
    selectProfile,
    selectTagsById,
    (state: RootState) => selectRecord(state, 'photos', selectProfile(state).logoPhotoId),
  ],
  (profile, tags, logo): PageContext => ({
    serviceName: profile.serviceName,
    educatorName: profile.displayName,
    logo,
    tagOf: (tagId) => tags[tagId],
    profile,
  }),
);

export const selectFamilies = createSelector([selectChildren], familiesOf);
