import type { CollectionName } from '@fairywren/common';
import sortBy from 'lodash/sortBy';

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
import { layOutCard } from './card';
import { dayDocument } from './dayDocument';
import { evaluationDocument, observationDocument, reflectionDocument } from './documents';
import { momentImage } from './momentImage';

const PHOTOS_IN_AN_EVALUATION = 3;

const CREATION_TITLES: Record<CreationKind, string> = {
  story: 'Learning story',
  experience: 'Experience',
  poster: 'Poster',
  display: 'Display',
  certificate: 'Certificate',
};

type Describe<C extends CollectionName> = (
  cleared: Cleared<C>,
  context: PageContext,
  all: Cleared[],
) => PlainDocument;

/** Lays out a plain document for each record of the collection. */
export function documentsOf<C extends CollectionName>(
  collection: C,
  describe: Describe<C>,
): ShareJob['layOut'] {
  return (all, context) =>
    only(all, collection).flatMap((each) => layOutDocument(describe(each, context, all), context));
}

function cardOf<C extends CollectionName>(collection: C, describe: Describe<C>): ShareJob['card'] {
  return (all, context) =>
    layOutCard(
      only(all, collection).map((each) => describe(each, context, all)),
      context,
    );
}

function feedImageOf<C extends CollectionName>(
  collection: C,
  draw: (cleared: Cleared<C>, context: PageContext) => Page,
): ShareJob['image'] {
  return (all, context) => only(all, collection).map((each) => draw(each, context))[0];
}

export const planImage = feedImageOf('plans', (cleared, context) =>
  momentImage(cleared, cleared.record.title, cleared.record.experiences[0] ?? '', context),
);

export function observationJob(record: Observation): ShareJob {
  return {
    title: 'Observation',
    date: record.date,
    audiences: ['family', 'wall', 'educator', 'social'],
    records: [{ collection: 'observations', record }],
    layOut: documentsOf('observations', observationDocument),
    card: cardOf('observations', observationDocument),
    image: feedImageOf('observations', (cleared, context) =>
      momentImage(cleared, 'A moment to keep', cleared.record.narrative, context),
    ),
  };
}

export function evaluationJob(record: Evaluation, observations: Observation[]): ShareJob {
  const pictured = sortBy(observations, 'date')
    .filter(({ photoIds }) => photoIds.length > 0)
    .slice(-PHOTOS_IN_AN_EVALUATION);
  // The gate asks about all that it is given, so it is given only what is printed.
  const printed = (each: Observation): Observation => ({
    ...each,
    setting: '',
    photoIds: pictured.includes(each) ? each.photoIds.slice(0, 1) : [],
  });
  return {
    title: 'Evaluation',
    date: record.periodEnd,
    audiences: ['family', 'educator'],
    records: [
      { collection: 'evaluations', record },
      ...observations.map((each): Filed => ({ collection: 'observations', record: printed(each) })),
    ],
    layOut: documentsOf('evaluations', evaluationDocument),
    card: cardOf('evaluations', evaluationDocument),
  };
}

/** One day or one overnight stay, for a child or for siblings together. */
export function dayJob(first: DailyRecord, ...siblings: DailyRecord[]): ShareJob {
  return {
    title: 'Daily record',
    date: siblings.reduce((latest, { date }) => (date > latest ? date : latest), first.date),
    audiences: ['family', 'educator', 'social'],
    records: [first, ...siblings].map((record) => ({ collection: 'dailyRecords', record })),
    layOut: documentsOf('dailyRecords', dayDocument),
    card: cardOf('dailyRecords', dayDocument),
    image: feedImageOf('dailyRecords', (cleared, context) =>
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
    card: cardOf('reflections', reflectionDocument),
  };
}

export function creationJob(record: Creation): ShareJob {
  const filed: Filed = { collection: 'creations', record };
  const { length: children } = summarise(filed).childIds;
  const goesHome = record.kind === 'certificate' ? children > 0 : children === 1;
  return {
    title: CREATION_TITLES[record.kind],
    date: record.date,
    audiences: [
      ...(goesHome ? (['family', 'wall'] as const) : (['wall', 'family'] as const)),
      'educator',
      'social',
    ],
    records: [filed],
    layOut: (all, context) => only(all, 'creations').flatMap((each) => layOutCreation(each, context)),
    image: feedImageOf('creations', layOutFeedImage),
  };
}
