import { createSelector } from '@reduxjs/toolkit';

import { followUpsIn } from '../../domain/ideas/followUps';
import { selectActiveChildren } from '../people';
import { selectRecentPapers, selectToday } from './recent';

export const selectFollowUps = createSelector(
  [selectRecentPapers, selectActiveChildren, selectToday],
  followUpsIn,
);
