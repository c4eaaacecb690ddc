import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';

import { keepDoing, stopAll, type Stop, type SyncContext } from './jobs';
import { removingMedia, uploading } from './media';
import { guardOpenForms } from './openForms';
import { keepPulling } from './pull';
import { pushing } from './push';
import { retryNow } from './retries';
import { clearingUp, droppingLoosePhotos, noteDepartures } from './tidy';
import { connectionChanged, selectCaughtUp, selectConnected, type Connection } from '../store/syncActivity';

/** Keeps an open account in step with the server until it is stopped. */
export function startSync(context: SyncContext): Stop {
  const { store, auth, network, mediaStore, uid } = context;
  let chance: unknown;
  let caughtUp = false;

  function connect(connection: Connection): void {
    if (!isMatch(store.getState().syncActivity, connection)) store.dispatch(connectionChanged(connection));
  }

  /**
   * What has failed gets another go on each connection, and when the subscription changes. Wi-Fi stays
   * connected while the internet is down, so hearing from the server again counts as a connection too.
   */
  function retryOnNewChance(): void {
    const state = store.getState();
    const before = { chance, caughtUp };
    chance = selectConnected(state) && state.status.history === 'loaded' && [state.access.entitlement];
    caughtUp = selectCaughtUp(state);
    if ((chance && !isEqual(before.chance, chance)) || (caughtUp && !before.caughtUp))
      store.dispatch(retryNow());
  }

  const jobs = compact([
    pushing(context),
    droppingLoosePhotos(store),
    clearingUp(context),
    mediaStore && uploading(context, mediaStore),
    mediaStore && removingMedia(context, mediaStore),
  ]);
  return stopAll([
    noteDepartures(store),
    guardOpenForms(store),
    keepPulling(context),
    ...jobs.map((job) => keepDoing(store, job)),
    store.subscribe(retryOnNewChance),
    network.watch((online) => connect({ online })),
    auth.watch((account) => connect({ signedIn: account?.uid === uid })),
    () => connect({ signedIn: undefined }),
  ]);
}
