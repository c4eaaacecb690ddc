import { TRIAL_DAYS } from '@fairywren/common';
import type { ReactNode } from 'react';

import type { Purchasing } from './usePurchasing';
import { useStanding } from './useStanding';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Chip';
import { Logo } from '../../components/Logo';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

/** The monthly plan, its price, and where she stands with it. */
export function PlanCard({
  purchasing,
  children,
}: {
  purchasing: Purchasing | null;
  children?: ReactNode;
}): ReactNode {
  const { standing, status, hue } = useStanding();
  return (
    <Card>
      <Inline gap="m">
        <Logo size={64} />
        <Stack grow gap="xs">
          <Text variant="subheading">Monthly plan</Text>
          {purchasing?.price ? (
            <Text variant="detail" tone="secondary">
              {purchasing.price} a month
            </Text>
          ) : null}
          <Inline>
            {purchasing?.trialOffered ? (
              <Pill label={`First ${TRIAL_DAYS} days free`} hue="green" />
            ) : (
              <Pill
                label={purchasing && standing === 'none' ? 'Free trial already used' : status}
                hue={hue}
              />
            )}
          </Inline>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}
