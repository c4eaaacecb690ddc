import differenceWith from 'lodash/differenceWith';
import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import isObject from 'lodash/isObject';
import omit from 'lodash/omit';

import { onEntriesPut, stopAll, type Stop } from './jobs';
import { contentOf, isLive, type Stored } from '../domain/stored';
import { entriesPut } from '../store/records';
import type { AppStore } from '../store/state';

/** Whether all that turned `before` into `theirs` is still there in `mine`. */
function survives(before: unknown, theirs: unknown, mine: unknown): boolean {
  if (isEqual(before, theirs) || isEqual(theirs, mine)) return true;
  if (Array.isArray(theirs)) return differenceWith(theirs, [before, mine].flat(), isEqual).length === 0;
  return (
    isObject(theirs) &&
    Object.entries(theirs).every(([name, value]) => survives(get(before, name), value, get(mine, name)))
  );
}

/**
 * An open form does not show an edit that arrives from another device. If saving the form writes over that
 * edit, the save is marked as made without knowing of it, so that it is pushed as the conflict it is.
 */
export function guardOpenForms(store: AppStore): Stop {
  const unseen = new Map<string, { before: Stored; theirs: Stored }>();
  return stopAll([
    onEntriesPut(store, (puts) => {
      if (store.getState().status.openEditors === 0) return;
      for (const { collection, entry, previous } of puts) {
        if (!isLive(entry) || !isLive(previous) || isEqual(contentOf(entry), contentOf(previous))) continue;
        const key = `${collection}/${entry.id}`;
        const arrival = unseen.get(key);
        if (entry.syncState === 'synced')
          unseen.set(key, { before: arrival?.before ?? previous, theirs: entry });
        else if (arrival && !survives(contentOf(arrival.before), contentOf(arrival.theirs), entry)) {
          unseen.delete(key);
          const ancestors = omit(entry.ancestors, arrival.theirs.deviceId);
          store.dispatch(entriesPut([{ collection, entry: { ...entry, ancestors } }]));
        }
      }
    }),
    store.subscribe(() => store.getState().status.openEditors === 0 && unseen.clear()),
  ]);
}
