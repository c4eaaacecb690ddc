/** The version of the record shapes that this release writes. */
export const FORMAT_VERSION = 1;

/** Every collection that an educator owns under `educators/{uid}`. */
export const COLLECTION_NAMES = [
  'profile',
  'children',
  'frameworks',
  'tags',
  'experiences',
  'templates',
  'photos',
  'observations',
  'evaluations',
  'plans',
  'weeks',
  'dailyRecords',
  'reflections',
  'programWebs',
  'creations',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
