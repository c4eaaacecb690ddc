import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import { mentionsIn } from '../../content/vocabulary';
import { daysBetween, shiftDay, type Day } from '../../domain/dates';
import { ideasAbout } from '../../domain/ideas/about';
import { attendingOn } from '../../domain/ideas/attendance';
import { fillWeek, type Proposal } from '../../domain/ideas/fillWeek';
import { rankIdeas, type Idea } from '../../domain/ideas/idea';
import { leadsOf, pullsOn } from '../../domain/ideas/leads';
import { settingOf, type Setting } from '../../domain/ideas/rank';
import type { Situation } from '../../domain/ideas/situation';
import type { Child } from '../../domain/records/child';
import { selectActiveChildren, selectProfile } from '../people';
import type { RootState } from '../state';
import { selectRoll, selectSlots } from './attendance';
import { selectFollowUps } from './followUps';
import { selectLearners } from './learning';
import { selectLibrary } from './library';
import { selectNames, subjectOfCause } from './reasons';
import { selectPapers, selectRecentPapers, selectToday } from './recent';

const selectLeads = createSelector(
  [selectActiveChildren, selectFollowUps, selectRecentPapers, selectNames, selectToday],
  (children, followUps, { observations }, names, today) =>
    leadsOf({ children, followUps, observations, today }, (cause) => subjectOfCause(names, cause)),
);

const selectSituation = createSelector(
  [selectLibrary, selectLeads, selectLearners, selectRecentPapers, selectProfile, selectSlots, selectToday],
  (library, leads, learners, { plans }, profile, slots, today): Situation => {
    const plansFrom = groupBy(plans, 'experienceId');
    const candidates = library.map((listing) => ({
      ...listing,
      pulls: pullsOn(listing, leads),
      favourite: profile.favouriteExperienceIds.includes(listing.experience.id),
      plannedIn:
        plansFrom[listing.experience.id]?.flatMap(({ plannedDate }) =>
          plannedDate ? daysBetween(today, plannedDate) : [],
        ) ?? [],
    }));
    return { today, candidates, learners, slots };
  },
);

const settingFor = weakMapMemoize((situation: Situation, day: Day, ...present: Child[]) =>
  settingOf(situation, day, present),
);

/** A day with everyone who attends it, and any other children that a plan is for. */
export function selectSetting(
  state: RootState,
  today: Day,
  day: Day,
  childIds: readonly string[] = [],
): Setting {
  const roll = selectRoll(state, today);
  const attending = attendingOn(day, roll);
  const present = roll.children.filter((child) => attending.includes(child) || childIds.includes(child.id));
  return settingFor(selectSituation(state, today), day, ...present);
}

/** The reading that a day's first suggestions need, in steps that can be taken ahead of time. */
export function readingSteps(state: RootState, today: Day): (() => unknown)[] {
  return [
    () => mentionsIn(''),
    () => selectFollowUps(state, today),
    () => selectLibrary(state),
    () => selectLeads(state, today),
    () => selectSituation(state, today),
    () => selectSetting(state, today, today),
  ];
}

const ranked = weakMapMemoize(rankIdeas);

export function selectIdeas(state: RootState, today: Day, day: Day, slotId?: string): Idea[] {
  return ranked(selectSetting(state, today, day), slotId);
}

const about = weakMapMemoize((setting: Setting, names: string[], text: string, ...childIds: string[]) =>
  ideasAbout(subjectOfCause(names, { kind: 'observation', text }), setting, childIds),
);

/** The library's matches for the words of an observation, an interest or a title. */
export function selectIdeasAbout(
  state: RootState,
  today: Day,
  day: Day,
  text: string,
  childIds: readonly string[],
): Idea[] {
  return about(selectSetting(state, today, day, childIds), selectNames(state), text, ...childIds);
}

/** For the empty places of a week's working days, from `openFrom` on. */
export function selectProposals(state: RootState, today: Day, monday: Day, openFrom = today): Proposal[] {
  const days = selectProfile(state).workingDays.map((weekday) => shiftDay(monday, weekday - 1));
  return fillWeek(
    days.sort().flatMap((day) => (day < openFrom ? [] : selectSetting(state, today, day))),
    selectPapers(state, monday, shiftDay(monday, 6)).plans.filter(({ plannedDate }) => plannedDate),
  );
}
