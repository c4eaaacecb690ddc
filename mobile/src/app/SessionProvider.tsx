import { useCallback, useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { SessionContext, useServices, type Session } from '../hooks/useSession';
import type { Account } from '../services/auth';
import { recoverPhotos } from '../store/importPhotos';
import { openStore } from '../store/openStore';
import { ReadProblem } from './Problem';
import { useAttempt } from './useAttempt';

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
  const { storage, photoFilesOf, photoPicker, encodePhoto } = useServices();
  const open = useCallback(
    async (): Promise<Session> => ({
      ...(await openStore(storage, uid)),
      account: { uid, email },
      photoFiles: photoFilesOf(uid),
    }),
    [storage, photoFilesOf, uid, email],
  );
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
