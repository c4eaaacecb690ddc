import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../mobile/src/services/storage';

const rows = createStore('fairywren-records', 'rows');

/** IndexedDB, because localStorage is full at about 4,400 records. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(rows),
  async multiGet(wanted) {
    const values = await getMany<string | undefined>([...wanted], rows);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs, rows),
  multiRemove: (unwanted) => delMany([...unwanted], rows),
};
