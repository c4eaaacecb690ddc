import type { ReactNode } from 'react';

import { useStanding } from './useStanding';
import { Row } from '../../components/Row';
import { useGo } from '../../hooks/useGo';

export function SubscriptionRow(): ReactNode {
  const go = useGo();
  const { status } = useStanding();
  return (
    <Row
      title="Subscription"
      subtitle={status}
      look={{ icon: 'card', hue: 'violet' }}
      onPress={() => go.to('Subscription')}
    />
  );
}
