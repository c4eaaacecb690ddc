import { COLLECTION_NAMES } from '@fairywren/common';

export const INDEXES_PATH = 'firebase/firestore.indexes.json';

/** Records are only ever queried in the order that they reached the server, so nothing else is indexed. */
export const INDEXES = {
  indexes: [],
  fieldOverrides: COLLECTION_NAMES.flatMap((collectionGroup) => [
    { collectionGroup, fieldPath: '*', indexes: [] },
    { collectionGroup, fieldPath: 'serverAt', indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }] },
  ]),
};
