import { useEffect, useState } from 'react';

import { useServices, useSession } from './useSession';

/** Whether the sign-in service knows the open account. A lapse stops sync and erases nothing. */
export function useServerSession(): 'unknown' | 'live' | 'lapsed' {
  const { auth } = useServices();
  const { uid } = useSession().account;
  const [live, setLive] = useState<boolean>();
  useEffect(() => auth.watch((account) => setLive(account?.uid === uid)), [auth, uid]);
  if (live === undefined) return 'unknown';
  return live ? 'live' : 'lapsed';
}
