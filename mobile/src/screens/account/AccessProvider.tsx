import { useCallback, type ReactNode } from 'react';

import { AccessContext } from '../../hooks/useEnsureAccess';
import { useSession } from '../../hooks/useSession';
import { selectCanEdit } from '../../store/access';

export function AccessProvider({ children }: { children: ReactNode }): ReactNode {
  const { store } = useSession();
  const ensureAccess = useCallback(async () => selectCanEdit(store.getState()), [store]);
  return <AccessContext value={ensureAccess}>{children}</AccessContext>;
}
