import compact from 'lodash/compact';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';

import { formatDay, mondayOf, shiftDay, type Day } from '../dates';
import type { Block, BlockRole, Creation } from '../records/creation';
import type { DailyRecord } from '../records/dailyRecord';
import type { Observation } from '../records/observation';
import type { Plan } from '../records/plan';
import { excerpt } from '../text';
import { newBlock, photoBlocks } from './blocks';
import { placed } from './crop';

export const MOST_OBSERVATIONS = 10;
export const MOST_SNAPSHOTS = 24;
const SUGGESTED_SNAPSHOTS = 6;

/** Without `ids`, a few photos from across the period. */
export type PhotosSource = { kind: 'photos'; from: Day; to: Day; ids?: string[] };
export type CreationSource =
  { kind: 'observations'; ids: string[] } | { kind: 'plan'; id: string } | PhotosSource;

/** Her own words and photos, sorted by the role of the template block that each can fill. */
export type Material = Pick<Creation, 'title' | 'childIds' | 'tagIds' | 'sources'> & {
  date?: Day;
  blocks: Partial<Record<BlockRole, Block[]>>;
};

/** A photo in a child's records. */
export type Snapshot = { photoId: string; childId: string; date: Day; caption: string };

export const NO_MATERIAL: Material = { title: '', childIds: [], tagIds: [], sources: [], blocks: {} };

function written(role: BlockRole, text: string, childId?: string): Block[] {
  return text ? [newBlock(role, { text, childId })] : [];
}

/** Words that are not about every child become that child's own paragraph, which no other family gets. */
export function fromObservations(
  chosen: readonly Observation[],
  { title, plannedNext = [] }: { title?: string; plannedNext?: string[] } = {},
): Material {
  const observations = sortBy(chosen, 'date');
  const childIds = uniq(observations.map(({ childId }) => childId));
  const [common, own] = partition(
    observations.filter(({ narrative }) => narrative),
    ({ narrative }) =>
      childIds.every((id) =>
        observations.some((other) => other.childId === id && other.narrative === narrative),
      ),
  );
  const story = uniqBy(common, 'narrative');
  const spansDays = story[0]?.date !== story.at(-1)?.date;
  return {
    title: upperFirst(title),
    date: observations.at(-1)?.date,
    childIds,
    tagIds: uniq(observations.flatMap(({ tagIds }) => tagIds)),
    sources: observations.map(({ id }) => ({ collection: 'observations', id })),
    blocks: {
      text: story.flatMap(({ date, narrative }, index) => [
        ...written('heading', spansDays && date !== story[index - 1]?.date ? formatDay(date, 'long') : ''),
        ...written('text', narrative),
      ]),
      next: written('next', plannedNext.join('\n')),
      child: own.flatMap(({ narrative, childId }) => written('child', narrative, childId)),
      photos: photoBlocks(uniq(observations.flatMap(({ photoIds }) => photoIds)).map((id) => placed(id))),
    },
  };
}

/** A plan and what was observed during it. Its rationale and follow-up are her working notes, and stay out. */
export function fromPlan(plan: Plan, observations: readonly Observation[], summary = ''): Material {
  const seen = fromObservations(observations);
  const { text = [], child = [], photos } = seen.blocks;
  const tookPart = plan.participants.map(({ childId }) => childId);
  const childIds = union(tookPart.length > 0 ? tookPart : plan.childIds, seen.childIds);
  const isAboutAll = childIds.length === seen.childIds.length;
  const paragraphs = isAboutAll
    ? child
    : observations.flatMap(({ narrative, childId }) => written('child', narrative, childId));
  // An observation written from a plan starts as her note on that child.
  const notes = plan.participants.filter(
    ({ childId, note }) =>
      !observations.some((each) => each.childId === childId && each.narrative.includes(note)),
  );
  const resources = plan.resources.split(plan.resources.includes('\n') ? '\n' : /[,;](?![^(]*\))/);
  return {
    title: plan.title,
    date: plan.plannedDate,
    childIds,
    tagIds: union(plan.tagIds, seen.tagIds),
    sources: [{ collection: 'plans', id: plan.id }, ...seen.sources],
    blocks: {
      photos,
      text: isAboutAll && text.length > 0 ? text : written('text', summary),
      child: [...paragraphs, ...notes.flatMap(({ note, childId }) => written('child', note, childId))],
      list: written('list', compact(resources.map((item) => upperFirst(item.trim()))).join('\n')),
      steps: written('steps', compact(plan.experiences.filter((step) => step !== summary)).join('\n')),
    },
  };
}

export function weekOfPhotos(day: Day): PhotosSource {
  return { kind: 'photos', from: mondayOf(day), to: shiftDay(mondayOf(day), 6) };
}

/** Oldest first, each once. Photos of care, such as a rash or a medicine label, are not for a page. */
export function snapshotsIn(observations: readonly Observation[], days: readonly DailyRecord[]): Snapshot[] {
  const activities = days.flatMap(({ childId, date, entries }) =>
    entries
      .filter(({ type }) => type === 'activity')
      .map(({ photoIds, detail }) => ({ childId, date, photoIds, setting: detail })),
  );
  const all = [...observations, ...activities].flatMap(({ childId, date, photoIds, setting }) =>
    photoIds.map((photoId, index) => ({
      photoId,
      childId,
      date,
      caption: index === 0 ? excerpt(setting, 80) : '',
    })),
  );
  return sortBy(uniqBy(all, 'photoId'), 'date');
}

/** A page's worth, taking one from each child in turn so that nobody is left out. */
export function suggestedSnapshots(snapshots: readonly Snapshot[]): Snapshot[] {
  const turnOf = (snapshot: Snapshot): number =>
    snapshots.filter(({ childId }) => childId === snapshot.childId).indexOf(snapshot);
  const count = Math.max(SUGGESTED_SNAPSHOTS, uniqBy(snapshots, 'childId').length);
  const chosen = sortBy(snapshots, turnOf).slice(0, count);
  return snapshots.filter((snapshot) => chosen.includes(snapshot));
}

export function fromSnapshots(snapshots: readonly Snapshot[], from: Day, to: Day): Material {
  return {
    ...NO_MATERIAL,
    title: from === to ? 'Our day' : 'Our week',
    date: snapshots.at(-1)?.date ?? from,
    childIds: uniq(snapshots.map(({ childId }) => childId)),
    blocks: { photos: photoBlocks(snapshots.map(({ photoId, caption }) => placed(photoId, caption))) },
  };
}
