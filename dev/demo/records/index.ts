import type { CollectionName } from '@fairywren/common';

import { demoChildren } from './children';
import { demoCreations } from './creations';
import { demoObservations, demoPlans } from './cycle';
import { demoDailyRecords } from './dailyRecords';
import { demoPhotos } from './photos';
import { demoProgramWeb } from './programWeb';
import { demoEvaluations, demoReflections, demoWeeks } from './thinking';
import type { Content, Filed } from '../../../mobile/src/domain/collections';
import type { Day } from '../../../mobile/src/domain/dates';
import { DEFAULT_PROFILE, type Profile } from '../../../mobile/src/domain/records/profile';
import type { PictureName } from '../pictureList';

export const DEMO_PROFILE: Profile = {
  ...DEFAULT_PROFILE,
  displayName: 'Tess Walker',
  serviceName: 'Wattle Street Family Day Care',
  favouriteExperienceIds: ['mud-kitchen', 'story-pillowcase', 'biggest-slowest-bubble'],
};

/** The demo service as it stands on the morning of a day. The same day always gives the same records. */
export function demoRecords(today: Day, photoBytes: Partial<Record<PictureName, number>> = {}): Filed[] {
  const children = demoChildren(today);
  const collections: { [C in CollectionName]?: Content<C>[] } = {
    profile: [DEMO_PROFILE],
    children,
    photos: demoPhotos(today, photoBytes),
    observations: demoObservations(today),
    evaluations: demoEvaluations(today),
    plans: demoPlans(today, children),
    weeks: demoWeeks(today),
    dailyRecords: demoDailyRecords(today),
    reflections: demoReflections(today),
    programWebs: [demoProgramWeb(today)],
    creations: demoCreations(today),
  };
  return Object.entries(collections).flatMap(([collection, records]) =>
    records.map((record) => ({ collection, record }) as Filed),
  );
}
