import { selectSendable } from './push';
import { isStuck } from './retries';
import { countOf } from '../domain/text';
import { selectQueue } from '../store/queue';
import { selectRecord } from '../store/selectors';
import type { RootState } from '../store/state';
import { selectCaughtUp, selectPullFailed } from '../store/syncActivity';

/** How sync stands, and the sentence that says so. */
export type SyncStatus = {
  kind: 'signedOut' | 'offline' | 'failed' | 'retrying' | 'unsubscribed' | 'working' | 'current';
  text: string;
};

export function selectSyncStatus(state: RootState): SyncStatus {
  const { online, signedIn } = state.syncActivity;
  const queued = selectQueue(state).length;
  const waiting = `${countOf(queued, 'change is', 'changes are')} saved on this device only`;
  if (signedIn === false) return { kind: 'signedOut', text: 'Sign in again to keep syncing.' };
  if (online === false) {
    return {
      kind: 'offline',
      text:
        queued > 0 ? `${waiting}, until you’re back online.` : 'Syncing carries on when you’re back online.',
    };
  }

  const sendable = selectSendable(state).map(({ entry }) => entry);
  const uploads = Object.entries(state.syncProgress.uploads)
    .filter(([id]) => selectRecord(state, 'photos', id))
    .map(([, upload]) => upload);
  const stuck = [...sendable, ...uploads].filter(isStuck).length;
  const failed = [...sendable, ...uploads].filter(({ attempts, notBefore }) => attempts && notBefore).length;
  const noun = sendable.some(({ attempts }) => attempts) ? 'change' : 'photo';
  if (stuck > 0) {
    return {
      kind: 'failed',
      text: `${countOf(stuck, noun)} couldn’t be synced. Nothing is lost from this device.`,
    };
  }
  if (selectPullFailed(state))
    return { kind: 'failed', text: 'Changes from your other devices couldn’t be fetched.' };
  if (failed > 0)
    return {
      kind: 'retrying',
      text: `${countOf(failed, noun)} didn’t get through, and will be tried again soon.`,
    };
  if (sendable.length > 0) return { kind: 'working', text: `Sending ${countOf(sendable.length, 'change')}…` };
  if (!selectCaughtUp(state)) return { kind: 'working', text: 'Checking for changes…' };
  if (queued > 0) return { kind: 'unsubscribed', text: `${waiting}, until your subscription is renewed.` };
  return { kind: 'current', text: 'Your written records are backed up.' };
}
