import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Crash, ReadProblem } from './Problem';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { useAppSelector } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';

/** Holds a screen back until the older months are read, and keeps its crash from taking the app with it. */
export function ScreenGuard({ children, atOnce }: { children: ReactNode; atOnce?: boolean }): ReactNode {
  const history = useAppSelector((state) => (atOnce ? 'loaded' : state.status.history));
  const { loadHistory } = useSession();
  if (history === 'failed') return <ReadProblem onRetry={loadHistory} />;
  if (history === 'loading') {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return <ErrorBoundary FallbackComponent={Crash}>{children}</ErrorBoundary>;
}
