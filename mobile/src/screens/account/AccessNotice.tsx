import type { ReactNode } from 'react';

import { useStanding } from './useStanding';
import { Notice } from '../../components/Notice';
import { useGo } from '../../hooks/useGo';

export function AccessNotice(): ReactNode {
  const go = useGo();
  const { standing, notice } = useStanding();
  if (!notice) return null;
  return (
    <Notice
      kind={standing === 'trial' ? 'info' : 'warning'}
      icon={standing === 'ended' ? 'lock-closed' : 'time'}
      text={notice}
      action={{ label: standing === 'ended' ? 'Subscribe' : 'Details', onPress: () => go.to('Subscription') }}
    />
  );
}
