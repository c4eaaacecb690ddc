import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { UNDO_MS } from '../domain/stored';
import { useAppSelector } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import { SnackbarContext, SnackbarLiftContext, type Snack } from '../hooks/useSnackbar';

const PLAIN_MS = 2500;
/** Clear of the tab bar or of a pinned Save. */
const BOTTOM = 72;

/** Shows passing messages, and a lasting one for as long as saving to the device fails. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const { flush } = useSession();
  const storageFailing = useAppSelector((state) => state.status.storageFailing);
  const [shown, setShown] = useState<{ snack: Snack; count: number } | null>(null);
  const show = useCallback(
    (snack: Snack) => setShown((last) => ({ snack, count: (last?.count ?? 0) + 1 })),
    [],
  );
  const [bottom, setBottom] = useState(BOTTOM);
  const lift = useCallback((by: number) => {
    setBottom((last) => last + by);
    return () => setBottom((last) => last - by);
  }, []);
  const place = { wrapperStyle: [styles.wrapper, { bottom }], style: styles.bar, visible: true };
  return (
    <SnackbarContext value={show}>
      <SnackbarLiftContext value={lift}>{children}</SnackbarLiftContext>
      {storageFailing && (
        <Snackbar {...place} duration={Infinity} onDismiss={flush} action={{ label: 'Retry' }}>
          Your latest changes aren’t saved on this device yet. It may be full: free some space and keep
          Fairywren open.
        </Snackbar>
      )}
      {shown && !storageFailing && (
        <Snackbar
          key={shown.count}
          {...place}
          action={shown.snack.action}
          duration={shown.snack.action ? UNDO_MS - 1000 : PLAIN_MS}
          onDismiss={() => setShown((last) => (last === shown ? null : last))}
        >
          {shown.snack.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', paddingHorizontal: 16 },
  bar: { width: '100%', maxWidth: 520, borderRadius: 12 },
});
