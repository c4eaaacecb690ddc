import sortBy from 'lodash/sortBy';

import { ideasOf, type Idea } from './idea';
import { closeness } from './library';
import { canSuggest, weigh, type Setting } from './rank';
import type { Subject } from './subject';

/** What is left of the closeness of an experience that is already planned within a week. */
const JUST_PLANNED = 0.4;

/** Experiences on a subject for some of the children, or for all of them, the closest first. */
export function ideasAbout(subject: Subject, setting: Setting, childIds: readonly string[]): Idea[] {
  const invited = setting.attendees.filter(({ id }) => childIds.length === 0 || childIds.includes(id));
  const matches = setting.candidates.flatMap((candidate) => {
    const fit = closeness(subject, candidate);
    const isPlanned = candidate.plannedIn.some((days) => Math.abs(days - setting.daysAhead) < 7);
    return fit === 0
      ? []
      : { ...weigh(candidate, setting, invited), fit: isPlanned ? fit * JUST_PLANNED : fit };
  });
  return ideasOf(sortBy(matches.filter(canSuggest), [({ fit }) => -fit, ({ merit }) => -merit]), setting);
}
