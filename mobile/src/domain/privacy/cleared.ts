import type { CollectionName } from '@fairywren/common';

import type { Filed } from '../collections';
import type { Day } from '../dates';
import type { ConsentKind } from '../records/child';
import type { Photo } from '../records/photo';

export type Audience =
  | { kind: 'educator' }
  /** One family, and the children who are its own. */
  | { kind: 'family'; childIds: string[] }
  | { kind: 'wall' }
  | { kind: 'social' };

/** A child as an audience may know them. */
export type ShownChild = {
  id: string;
  /** The full name where the audience may have it, otherwise the first name. */
  name: string;
  firstName: string;
  dob?: Day;
  /** `MM-DD`, for a birthday chart. */
  birthday?: string;
  photoId?: string;
};

/** Something she must answer before anything leaves. Until then the safer answer is assumed. */
export type Question =
  { kind: 'consent'; childId: string; consent: ConsentKind } | { kind: 'photo'; photoId: string };

/** What the gate lets through. Pages are built from nothing else. */
export type Cleared<C extends CollectionName = CollectionName> = Filed<C> & {
  audience: Audience;
  /** The record's children whom this audience may see. */
  children: ShownChild[];
  /** Every photo that the cleared record or its children still use. */
  photos: Record<string, Photo>;
  /** What was left out and why, in her words. */
  leftOut: string[];
  questions: Question[];
};
