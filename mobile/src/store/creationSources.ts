import { createSelector } from '@reduxjs/toolkit';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import {
  selectActiveChildren,
  selectAlsoRecorded,
  selectObservationsOf,
  selectObservationsOn,
  selectPlansFrom,
} from './people';
import { selectObservationsDuring } from './planning';
import { createIndex, newestFirst, selectAll, selectRecord } from './selectors';
import type { RootState } from './state';
import { TOPIC_NAMES } from '../content/topicNames';
import { mentionsIn } from '../content/vocabulary';
import {
  fromObservations,
  fromPlan,
  fromSnapshots,
  NO_MATERIAL,
  snapshotsIn,
  suggestedSnapshots,
  weekOfPhotos,
  type CreationSource,
  type Material,
  type Snapshot,
} from '../domain/creations/material';
import { daysBetween, shiftDay, today, type Day } from '../domain/dates';
import { selectExperience } from './ideas/library';
import { selectNames } from './ideas/reasons';
import { notice } from '../domain/ideas/notice';
import type { CreationKind } from '../domain/records/creation';
import type { Observation } from '../domain/records/observation';

const RECENT_OBSERVATIONS = 5;

const selectStoriesFrom = createIndex('creations', ({ kind, sources }) =>
  kind === 'story' ? sources.map(({ id }) => id) : [],
);
const selectDaysWithPhotos = createIndex('dailyRecords', ({ childId, date, entries }) =>
  entries.some(({ photoIds }) => photoIds.length > 0) ? [childId, date] : [],
);

const selectLatestObservations = createSelector(
  [(state: RootState) => selectAll(state, 'observations')],
  (all) => newestFirst(all, ({ date }) => date),
);

export function selectObservationChoices(state: RootState, childId?: string): Observation[] {
  return childId ? selectObservationsOf(state, childId) : selectLatestObservations(state);
}

export const selectPlanChoices = createSelector([(state: RootState) => selectAll(state, 'plans')], (all) =>
  newestFirst(all, ({ plannedDate, id }) => plannedDate ?? id),
);

export function selectSnapshotsBetween(state: RootState, from: Day, to: Day): Snapshot[] {
  const days = range(daysBetween(from, to) + 1).map((offset) => shiftDay(from, offset));
  return snapshotsIn(
    days.flatMap((day) => selectObservationsOn(state, day)),
    days.flatMap((day) => selectDaysWithPhotos(state, day)),
  );
}

/** The photos in one child's records, or in every active child's, latest first. */
export function selectSnapshotsOf(state: RootState, childId?: string): Snapshot[] {
  const childIds = childId ? [childId] : selectActiveChildren(state).map(({ id }) => id);
  return snapshotsIn(
    childIds.flatMap((id) => selectObservationsOf(state, id)),
    childIds.flatMap((id) => selectDaysWithPhotos(state, id)),
  ).reverse();
}

/** The child's interest that she linked to an observation or, failing that, one that its words show. */
function selectInterestIn(state: RootState, observation: Observation): string | undefined {
  const child = selectRecord(state, 'children', observation.childId);
  const linked = child?.interests.find(({ id }) => observation.focusIds.includes(id));
  if (!child || linked) return linked?.label;
  const reading = { read: mentionsIn, names: selectNames(state), topicNames: TOPIC_NAMES };
  return notice(observation, child, reading).offers.find(({ focus }) => focus?.kind === 'interest')?.label;
}

function selectObserved(state: RootState, ids: string[]): Material {
  const observations = ids.flatMap((id) => selectRecord(state, 'observations', id) ?? []);
  const [first] = observations;
  return fromObservations(observations, {
    title: selectRecord(state, 'plans', first?.planId)?.title ?? (first && selectInterestIn(state, first)),
    plannedNext: uniq(ids.flatMap((id) => selectPlansFrom(state, id)).map(({ title }) => title)),
  });
}

export function selectMaterial(state: RootState, source?: CreationSource): Material {
  if (!source) return NO_MATERIAL;
  if (source.kind === 'observations') return selectObserved(state, source.ids);
  if (source.kind === 'photos') {
    const { from, to, ids } = source;
    const all = selectSnapshotsBetween(state, from, to);
    return fromSnapshots(
      ids ? all.filter(({ photoId }) => ids.includes(photoId)) : suggestedSnapshots(all),
      from,
      to,
    );
  }
  const plan = selectRecord(state, 'plans', source.id);
  if (!plan) return NO_MATERIAL;
  return fromPlan(
    plan,
    selectObservationsDuring(state, plan.id),
    selectExperience(state, plan.experienceId)?.summary,
  );
}

/** Among her last few observations, the latest that is in no story yet, and by preference one with a photo. */
function selectUntold(state: RootState): Observation | undefined {
  const recent = selectActiveChildren(state)
    .flatMap(({ id }) => selectObservationsOf(state, id).slice(0, RECENT_OBSERVATIONS))
    .filter(({ status }) => status === 'final');
  const untold = newestFirst(recent, ({ date }) => date)
    .slice(0, RECENT_OBSERVATIONS)
    .filter(({ id }) => selectStoriesFrom(state, id).length === 0);
  return untold.find(({ photoIds }) => photoIds.length > 0) ?? untold[0];
}

/** The latest of what a kind is usually made from, so that its templates open already filled. */
export function selectLikelySource(state: RootState, kind: CreationKind): CreationSource | undefined {
  if (kind === 'story') {
    const observation = selectUntold(state);
    const told = observation && [observation, ...selectAlsoRecorded(state, observation)];
    return told && { kind: 'observations', ids: told.map(({ id }) => id) };
  }
  if (kind === 'experience') {
    const plans = selectPlanChoices(state);
    const plan = plans.find(({ status }) => status !== 'planned') ?? plans[0];
    return plan && { kind: 'plan', id: plan.id };
  }
  const weeks = kind === 'display' ? [today(), shiftDay(today(), -7)].map(weekOfPhotos) : [];
  return weeks.find(({ from, to }) => selectSnapshotsBetween(state, from, to).length > 0);
}
