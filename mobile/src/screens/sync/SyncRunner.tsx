import { useEffect, type ReactNode } from 'react';

import { useServices, useSession } from '../../hooks/useSession';
import { startSync } from '../../sync/startSync';

/** Syncs the open account for as long as it is mounted. */
export function SyncRunner(): ReactNode {
  const services = useServices();
  const { store, flush, account } = useSession();
  const { uid } = account;
  useEffect(
    () => startSync({ ...services, store, flush, uid, photoFiles: services.photoFilesOf(uid) }),
    [services, store, flush, uid],
  );
  return null;
}
