import { useCallback, useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { ReadProblem } from './Problem';
import { useAttempt } from './useAttempt';
import { SessionContext, useServices, type Session } from '../hooks/useSession';
import type { Account } from '../services/auth';
import { recoverPhotos } from '../store/importPhotos';
import { openStore } from '../store/openStore';
import { fetchingPhotos } from '../sync/fetchingPhotos';

function closeSession(session: Session): Promise<void> {
  return session.close();
}

export function SessionProvider({
  account: { uid, email },
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const { photoPicker, encodePhoto } = services;
  const open = useCallback(async (): Promise<Session> => {
    const opened = await openStore(services.storage, uid);
    const photoFiles = fetchingPhotos(services.photoFilesOf(uid), opened.store, services);
    return { ...opened, account: { uid, email }, photoFiles };
  }, [services, uid, email]);
  const { result: session, failed, retry } = useAttempt(open, closeSession);

  useEffect(() => {
    if (!session) return undefined;
    // The timer lets Home be painted first.
    const afterPaint = setTimeout(() => {
      void session.loadHistory();
      void session.store.dispatch(
        recoverPhotos(photoPicker, { encodePhoto, photoFiles: session.photoFiles }),
      );
    });
    const backgrounding = AppState.addEventListener('change', () => void session.flush());
    return () => {
      clearTimeout(afterPaint);
      backgrounding.remove();
    };
  }, [session, photoPicker, encodePhoto]);

  if (!session) return failed && <ReadProblem onRetry={retry} />;
  return (
    <SessionContext value={session}>
      <Provider store={session.store}>{children}</Provider>
    </SessionContext>
  );
}
