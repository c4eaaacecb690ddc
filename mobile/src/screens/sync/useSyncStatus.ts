import { shallowEqual } from 'react-redux';

import type { Action } from '../../components/Button';
import { countOf } from '../../domain/text';
import { useEnsureAccess } from '../../hooks/useEnsureAccess';
import { useGo } from '../../hooks/useGo';
import { useAppDispatch, useAppSelector } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useSession';
import { countPhotosNotBackedUp } from '../../sync/media';
import { retryNow } from '../../sync/retries';
import { selectSyncStatus, type SyncStatus } from '../../sync/status';
import type { Look } from '../../theme/looks';

type Shown = { title: string; look: Look; action?: Action };

/** How sync stands, with what she can do about it. */
export function useSyncStatus(): SyncStatus & Shown {
  const go = useGo();
  const dispatch = useAppDispatch();
  const ensureAccess = useEnsureAccess();
  const status = useAppSelector(selectSyncStatus, shallowEqual);
  const retry = { label: 'Retry', onPress: () => dispatch(retryNow()) };
  const signIn = { label: 'Sign in', onPress: () => go.to('SignInAgain') };
  const renew = { label: 'Renew', onPress: ensureAccess };
  const paused = { title: 'Paused', look: { icon: 'pause', hue: 'amber' } } as const;
  const shown: Record<SyncStatus['kind'], Shown> = {
    signedOut: { ...paused, action: signIn },
    unsubscribed: { ...paused, action: renew },
    offline: { title: 'Offline', look: { icon: 'cloud-offline', hue: 'grey' } },
    failed: { title: 'Needs attention', look: { icon: 'alert-circle', hue: 'red' }, action: retry },
    retrying: { title: 'Delayed', look: { icon: 'time', hue: 'amber' }, action: retry },
    working: { title: 'Under way', look: { icon: 'sync', hue: 'blue' } },
    current: { title: 'Up to date', look: { icon: 'cloud-done', hue: 'green' } },
  };
  return { ...status, ...shown[status.kind] };
}

/** What is not backed up among her photos; undefined when they all are. */
export function usePhotoShortfall(): string | undefined {
  const { mediaStore } = useServices();
  const count = useAppSelector((state) => (mediaStore ? countPhotosNotBackedUp(state) : 0));
  if (!mediaStore) return 'Photos are on this device only.';
  return count > 0 ? `${countOf(count, 'photo is', 'photos are')} not backed up yet.` : undefined;
}
