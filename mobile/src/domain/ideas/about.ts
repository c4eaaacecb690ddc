import sortBy from 'lodash/sortBy';

import { ideasOf, type Idea } from './idea';
import { closeness } from './library';
import { canSuggest, weigh, type Setting } from './rank';
import type { Subject } from './subject';

/** Experiences on a subject for some of the children, or for all of them, the closest first. */
export function ideasAbout(subject: Subject, setting: Setting, childIds: readonly string[]): Idea[] {
  const invited = setting.attendees.filter(({ id }) => childIds.length === 0 || childIds.includes(id));
  const matches = setting.candidates.flatMap((candidate) => {
    const fit = closeness(subject, candidate);
    return fit === 0 ? [] : { ...weigh(candidate, setting, invited), fit };
  });
  return ideasOf(sortBy(matches.filter(canSuggest), [({ fit }) => -fit, ({ merit }) => -merit]), setting);
}
