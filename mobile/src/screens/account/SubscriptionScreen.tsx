import type { ReactNode } from 'react';

import { Benefits } from './Benefits';
import { PlanCard } from './PlanCard';
import { PurchaseButtons } from './PurchaseButtons';
import { usePurchasing } from './usePurchasing';
import { useStanding } from './useStanding';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function SubscriptionScreen(): ReactNode {
  const { standing, title, text } = useStanding();
  const purchasing = usePurchasing();
  return (
    <Screen footer={standing !== 'unknown' && <PurchaseButtons purchasing={purchasing} />}>
      <PlanCard purchasing={purchasing}>
        <Stack gap="xs">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="secondary">{text}</Text>
        </Stack>
      </PlanCard>
      <Card title="What’s included">
        <Benefits />
        <Text variant="detail" tone="muted">
          One plan covers every child and all your devices. Reading, printing and exporting stay free.
        </Text>
      </Card>
    </Screen>
  );
}
