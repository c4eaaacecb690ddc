import type { CollectionName } from '@fairywren/common';

import type { Filed } from '../../domain/collections';
import { only, type Cleared } from '../../domain/privacy/cleared';
import type { Creation, CreationKind } from '../../domain/records/creation';
import type { DailyRecord } from '../../domain/records/dailyRecord';
import type { Evaluation } from '../../domain/records/evaluation';
import type { Observation } from '../../domain/records/observation';
import type { Reflection } from '../../domain/records/reflection';
import { summarise } from '../../domain/summary';
import { layOutFeedImage } from '../creations/feedImage';
import { layOutCreation } from '../creations/layOutCreation';
import { layOutDocument, type PlainDocument } from '../document/layOutDocument';
import type { PageContext, ShareJob } from '../job';
import type { Page } from '../page';
import { dayDocument } from './dayDocument';
import { evaluationDocument, observationDocument, reflectionDocument } from './documents';
import { momentImage } from './momentImage';

const CREATION_TITLES: Record<CreationKind, string> = {
  story: 'Learning story',
  experience: 'Experience',
  poster: 'Poster',
  display: 'Display',
  certificate: 'Certificate',
};

/** Lays out a plain document for each record of the collection. */
export function documentsOf<C extends CollectionName>(
  collection: C,
  describe: (cleared: Cleared<C>, context: PageContext, all: Cleared[]) => PlainDocument,
): ShareJob['layOut'] {
  return (all, context) =>
    only(all, collection).flatMap((each) => layOutDocument(describe(each, context, all), context));
}

function imageOf<C extends CollectionName>(
  collection: C,
  draw: (cleared: Cleared<C>, context: PageContext) => Page,
): ShareJob['image'] {
  return (all, context) => only(all, collection).map((each) => draw(each, context))[0];
}

export function observationJob(record: Observation): ShareJob {
  return {
    title: 'Observation',
    date: record.date,
    audiences: ['family', 'wall', 'educator', 'social'],
    records: [{ collection: 'observations', record }],
    layOut: documentsOf('observations', observationDocument),
    image: imageOf('observations', (cleared, context) =>
      momentImage(cleared, 'A moment to keep', cleared.record.narrative, context),
    ),
  };
}

export function evaluationJob(record: Evaluation, observations: Observation[]): ShareJob {
  return {
    title: 'Evaluation',
    date: record.periodEnd,
    audiences: ['family', 'educator'],
    records: [
      { collection: 'evaluations', record },
      ...observations.map((each): Filed => ({ collection: 'observations', record: each })),
    ],
    layOut: documentsOf('evaluations', evaluationDocument),
  };
}

/** One day, for a child or for siblings together. */
export function dayJob(first: DailyRecord, ...siblings: DailyRecord[]): ShareJob {
  return {
    title: 'Daily record',
    date: first.date,
    audiences: ['family', 'educator', 'social'],
    records: [first, ...siblings].map((record) => ({ collection: 'dailyRecords', record })),
    layOut: documentsOf('dailyRecords', dayDocument),
    image: imageOf('dailyRecords', (cleared, context) =>
      momentImage(cleared, 'Our day', cleared.record.entries.map(({ detail }) => detail).join('\n'), context),
    ),
  };
}

export function reflectionJob(record: Reflection): ShareJob {
  return {
    title: 'Reflection',
    date: record.date,
    audiences: ['educator'],
    records: [{ collection: 'reflections', record }],
    layOut: documentsOf('reflections', reflectionDocument),
  };
}

export function creationJob(record: Creation): ShareJob {
  const filed: Filed = { collection: 'creations', record };
  const goesHome = record.kind === 'certificate' || summarise(filed).childIds.length === 1;
  const hasChildren = summarise(filed).childIds.length > 0;
  return {
    title: CREATION_TITLES[record.kind],
    date: record.date,
    audiences: [
      ...(goesHome && hasChildren ? (['family', 'wall'] as const) : (['wall', 'family'] as const)),
      'educator',
      'social',
    ],
    records: [filed],
    layOut: (all, context) => only(all, 'creations').flatMap((each) => layOutCreation(each, context)),
    image: imageOf('creations', layOutFeedImage),
  };
}
