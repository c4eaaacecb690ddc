import { z } from 'zod';

import { WEEKDAYS } from '../dates';
import { THEME_IDS } from './creation';
import { id, list, requiredText, text } from './fields';

export const PROFILE_ID = 'me';
export const MAX_SLOTS = 8;

export const profileSchema = z.object({
  id,
  displayName: text('name'),
  serviceName: text('name'),
  country: text('name'),
  logoPhotoId: id.optional(),
  slots: list(
    z.object({ id, name: requiredText('name', 'Give this part of the day a name') }),
    MAX_SLOTS,
  ).min(1),
  workingDays: z.array(z.literal(WEEKDAYS)).min(1, 'Choose at least one day'),
  favouriteExperienceIds: list(id, 500),
  wallThemeId: z.enum(THEME_IDS).optional(),
});

export type Profile = z.infer<typeof profileSchema>;

export const DEFAULT_PROFILE: Profile = {
  id: PROFILE_ID,
  displayName: '',
  serviceName: '',
  country: 'Australia',
  slots: [
    { id: 'inside', name: 'Inside' },
    { id: 'outside', name: 'Outside' },
    { id: 'together', name: 'Together time' },
    { id: 'after-school', name: 'After school' },
  ],
  workingDays: [1, 2, 3, 4, 5],
  favouriteExperienceIds: [],
};
