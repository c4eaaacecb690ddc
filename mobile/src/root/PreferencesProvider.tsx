import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Crash, ReadProblem } from './Problem';
import { Shell } from './Shell';
import { useAttempt } from './useAttempt';
import { PreferencesContext } from '../hooks/usePreferences';
import { useServices } from '../hooks/useSession';
import { readPreferences, writePreferences, type Preferences } from '../store/preferences';

export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const {
    result: stored,
    failed,
    retry,
  } = useAttempt(useCallback(() => readPreferences(storage), [storage]));
  const [changes, setChanges] = useState<Partial<Preferences>>();

  const value = useMemo(
    () =>
      stored && {
        preferences: { ...stored, ...changes },
        prefer: (more: Partial<Preferences>) => setChanges((earlier) => ({ ...earlier, ...more })),
      },
    [stored, changes],
  );

  useEffect(() => {
    if (value && changes) void writePreferences(storage, value.preferences);
  }, [storage, value, changes]);

  return (
    <Shell theme={value?.preferences.theme ?? 'system'}>
      {failed && <ReadProblem onRetry={retry} />}
      {value && (
        <PreferencesContext value={value}>
          <ErrorBoundary FallbackComponent={Crash}>{children}</ErrorBoundary>
        </PreferencesContext>
      )}
    </Shell>
  );
}
