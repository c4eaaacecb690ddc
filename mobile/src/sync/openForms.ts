import differenceWith from 'lodash/differenceWith';
import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import isObject from 'lodash/isObject';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import some from 'lodash/some';

import { onEntriesPut, stopAll, type Stop } from './jobs';
import { contentOf, isLive } from '../domain/stored';
import { entriesPut } from '../store/records';
import type { AppStore } from '../store/state';
import { progressChanged } from '../store/syncProgress';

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
 * A form, whether open or left unsaved, does not show an edit that arrives from another device. If saving the form
 * writes over that edit, the save is marked as made without knowing of it, so that it is pushed as the conflict it is.
 */
export function guardOpenForms(store: AppStore): Stop {
  let unseen = { ...store.getState().syncProgress.unseenEdits };

  /** Only what an unsaved form could write over is kept once the forms are closed, and through a restart. */
  function prune(): void {
    const { drafts, status, syncProgress } = store.getState();
    const unseenEdits = pickBy(unseen, ({ theirs }) =>
      some(drafts, ({ changes }) => changes.id === theirs.id),
    );
    if (status.openEditors === 0) unseen = { ...unseenEdits };
    if (!isEqual(unseenEdits, syncProgress.unseenEdits)) store.dispatch(progressChanged({ unseenEdits }));
  }

  return stopAll([
    onEntriesPut(store, (puts) => {
      for (const { collection, entry, previous } of puts) {
        if (!isLive(entry) || !isLive(previous) || isEqual(contentOf(entry), contentOf(previous))) continue;
        const key = `${collection}/${entry.id}`;
        const arrival = unseen[key];
        if (entry.syncState === 'synced')
          unseen[key] = { before: arrival?.before ?? previous, theirs: entry };
        else if (arrival && !survives(contentOf(arrival.before), contentOf(arrival.theirs), entry)) {
          Reflect.deleteProperty(unseen, key);
          const ancestors = omit(entry.ancestors, arrival.theirs.deviceId);
          store.dispatch(entriesPut([{ collection, entry: { ...entry, ancestors } }]));
        }
      }
      prune();
    }),
    store.subscribe(prune),
  ]);
}
