import mapValues from 'lodash/mapValues';

import type { Waiting } from '../domain/stored';
import { selectQueue } from '../store/queue';
import { entriesPut } from '../store/records';
import type { AppThunk } from '../store/state';
import { pullsRetried } from '../store/syncActivity';
import { progressChanged } from '../store/syncProgress';

export const MINUTE = 60_000;
const RETRY_AFTER = [MINUTE, 5 * MINUTE, 30 * MINUTE];
const UNTIL_ASKED = Number.MAX_SAFE_INTEGER;

export function afterFailure({ attempts = 0 }: Waiting = {}): Waiting {
  const wait = RETRY_AFTER[attempts];
  return { attempts: attempts + 1, notBefore: wait === undefined ? UNTIL_ASKED : Date.now() + wait };
}

/** Whether its retries are used up. */
export function isStuck(waiting: Waiting | undefined): boolean {
  return waiting?.notBefore === UNTIL_ASKED;
}

/** Milliseconds until it may be sent. A wait longer than any we set means that the clock went back. */
export function waitOf(waiting: Waiting | undefined): number {
  if (isStuck(waiting)) return Infinity;
  const wait = (waiting?.notBefore ?? 0) - Date.now();
  return wait > Math.max(...RETRY_AFTER) ? 0 : Math.max(0, wait);
}

/** Gives everything that has failed another go, at once. */
export function retryNow(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const failed = selectQueue(state).filter(({ entry }) => entry.attempts);
    if (failed.length > 0) {
      dispatch(entriesPut(failed.map((filed) => ({ ...filed, entry: { ...filed.entry, notBefore: 0 } }))));
    }
    const { uploads } = state.syncProgress;
    if (Object.keys(uploads).length > 0) {
      dispatch(progressChanged({ uploads: mapValues(uploads, (upload) => ({ ...upload, notBefore: 0 })) }));
    }
    dispatch(pullsRetried());
  };
}
