import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { Paywall } from './Paywall';
import { AccessContext } from '../../hooks/useEnsureAccess';
import { useAppSelector } from '../../hooks/useRecords';
import { useServices, useSession } from '../../hooks/useSession';
import { selectCanEdit } from '../../store/access';
import { watchAccess, type AccessWatch } from '../../sync/watchAccess';

type Request = { answer: (mayEdit: boolean) => void };

/** Holds an edit behind the Paywall, and lets it carry on as soon as the entitlement allows. */
export function AccessProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { store, account } = useSession();
  const canEdit = useAppSelector(selectCanEdit);
  const watch = useRef<AccessWatch>(undefined);
  const asking = useRef(false);
  const [request, setRequest] = useState<Request>();

  useEffect(() => {
    const started = watchAccess(store, account.uid, services);
    const waking = AppState.addEventListener('change', (state) => state === 'active' && started.refresh());
    watch.current = started;
    return () => {
      waking.remove();
      started.stop();
    };
  }, [store, account.uid, services]);

  useEffect(() => {
    if (canEdit) request?.answer(true);
  }, [canEdit, request]);

  const ensureAccess = useCallback(async () => {
    watch.current?.refresh();
    if (selectCanEdit(store.getState())) return true;
    // After a double tap, the edit carries on once.
    if (asking.current) return false;
    asking.current = true;
    const mayEdit = await new Promise<boolean>((answer) => setRequest({ answer }));
    asking.current = false;
    setRequest(undefined);
    return mayEdit;
  }, [store]);

  return (
    <AccessContext value={ensureAccess}>
      {children}
      {request && !canEdit && <Paywall onClose={() => request.answer(false)} />}
    </AccessContext>
  );
}
