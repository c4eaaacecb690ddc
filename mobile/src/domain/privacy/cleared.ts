import type { CollectionName } from '@fairywren/common';

import type { Filed } from '../collections';
import type { Day } from '../dates';
import type { Child, ConsentKind } from '../records/child';
import type { Photo } from '../records/photo';

export type Audience =
  | { kind: 'educator' }
  /** One family, and the children who are its own. */
  | { kind: 'family'; childIds: string[] }
  | { kind: 'wall' }
  | { kind: 'social' };

/** What the gate goes by, besides the record. */
export type Known = {
  /** Every child, archived ones too. */
  children: readonly Child[];
  photoOf: (photoId: string) => Photo | undefined;
  /** What she has decided about unclear words, by each question's `passage`. */
  decisions?: Record<string, 'keep' | 'remove'>;
};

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

/** Something she is asked before anything leaves. Until she answers, the safer answer is assumed. */
export type Question =
  | { kind: 'consent'; childId: string; consent: ConsentKind }
  | { kind: 'photo'; photoId: string }
  /** A word that may or may not be a name, or a sentence that may be about a child's health. */
  | { kind: 'name' | 'health'; word: string; passage: string };

/** What the gate lets through. Pages are built from nothing else. */
export type Cleared<C extends CollectionName = CollectionName> = Filed<C> & {
  audience: Audience;
  /** None of it is for this audience, and the record has been emptied. */
  withheld?: boolean;
  /** The record's children whom this audience may see. */
  children: ShownChild[];
  /** Every photo that the cleared record or its children still use. */
  photos: Record<string, Photo>;
  /** What was left out and why, in her words. */
  leftOut: string[];
  questions: Question[];
};

/** The same knowledge, as if these photos were gone. */
export function withoutPhotos(known: Known, photoIds: string[]): Known {
  return { ...known, photoOf: (id) => (photoIds.includes(id) ? undefined : known.photoOf(id)) };
}

/** Those of one collection. */
export function only<C extends CollectionName>(cleared: readonly Cleared[], collection: C): Cleared<C>[] {
  return cleared.filter((each) => each.collection === collection) as Cleared<C>[];
}

/** The same for two questions that ask the same thing. */
export function keyOf(question: Question): string {
  return Object.values(question).join();
}
