import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { healthLine } from '../domain/children';
import type { Child } from '../domain/records/child';

/** A child's allergies and needs, on one line of a row. */
export function HealthLine({ child }: { child: Child }): ReactNode {
  const health = healthLine(child);
  if (!health) return null;
  return (
    <Inline gap="xs">
      <Icon name="warning" size={14} tone="amber" />
      <Text variant="detail" tone="amber" numberOfLines={1}>
        {health}
      </Text>
    </Inline>
  );
}
