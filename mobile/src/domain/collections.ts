import type { CollectionName } from '@fairywren/common';
import type { z } from 'zod';

import { childSchema } from './records/child';
import { creationSchema, ownTemplateSchema } from './records/creation';
import { dailyRecordSchema } from './records/dailyRecord';
import { evaluationSchema } from './records/evaluation';
import { experienceSchema } from './records/experience';
import { observationSchema } from './records/observation';
import { photoSchema } from './records/photo';
import { planSchema } from './records/plan';
import { profileSchema } from './records/profile';
import { programWebSchema } from './records/programWeb';
import { reflectionSchema } from './records/reflection';
import { frameworkSchema, tagSchema } from './records/tag';
import { weekSchema } from './records/week';

type Description = {
  schema: z.ZodType<{ id: string }>;
  /** What she calls one of them. */
  noun: string;
  /** Collections that grow for ever are stored a month at a time. */
  monthly: boolean;
};

/** Types, validation, storage, sync and export all follow from this table. */
export const COLLECTIONS = {
  profile: { schema: profileSchema, noun: 'profile', monthly: false },
  children: { schema: childSchema, noun: 'child profile', monthly: false },
  frameworks: { schema: frameworkSchema, noun: 'framework', monthly: false },
  tags: { schema: tagSchema, noun: 'tag', monthly: false },
  experiences: { schema: experienceSchema, noun: 'experience', monthly: false },
  templates: { schema: ownTemplateSchema, noun: 'template', monthly: false },
  photos: { schema: photoSchema, noun: 'photo', monthly: true },
  observations: { schema: observationSchema, noun: 'observation', monthly: true },
  evaluations: { schema: evaluationSchema, noun: 'evaluation', monthly: true },
  plans: { schema: planSchema, noun: 'plan', monthly: true },
  weeks: { schema: weekSchema, noun: 'weekly program', monthly: true },
  dailyRecords: { schema: dailyRecordSchema, noun: 'daily record', monthly: true },
  reflections: { schema: reflectionSchema, noun: 'reflection', monthly: true },
  programWebs: { schema: programWebSchema, noun: 'program web', monthly: true },
  creations: { schema: creationSchema, noun: 'creation', monthly: true },
} as const satisfies Record<CollectionName, Description>;

export type Contents = { [C in CollectionName]: z.infer<(typeof COLLECTIONS)[C]['schema']> };

/** What she wrote, without the bookkeeping. */
export type Content<C extends CollectionName = CollectionName> = Contents[C];

/** A record with the name of its collection, which narrows its type. */
export type Filed<C extends CollectionName = CollectionName> = {
  [K in C]: { collection: K; record: Contents[K] };
}[C];

export type RecordRef<C extends CollectionName = CollectionName> = { collection: C; id: string };

/** A record to save, or the id of one to delete. */
export type Change = Filed | { collection: CollectionName; deleteId: string };

export const UNDATED_BUCKET = 'all';

/** The month, read from the id, that a record is stored under. It never changes. */
export function bucketOf(collection: CollectionName, id: string): string {
  return COLLECTIONS[collection].monthly ? id.slice(0, 7) : UNDATED_BUCKET;
}
