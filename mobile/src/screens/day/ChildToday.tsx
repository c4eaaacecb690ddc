import type { ReactNode } from 'react';

import { Pill } from '../../components/Chip';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { presenceOf, type ChildDay } from '../../domain/day/presence';
import { countsOf } from '../../domain/day/timeline';

const PILLS = {
  here: { label: 'Here', hue: 'green' },
  asleep: { label: 'Asleep', hue: 'violet', icon: 'moon' },
  left: { label: 'Checked out', hue: 'grey' },
} as const;

/** Where a child is, and today's counts. */
export function ChildToday({ day }: { day: ChildDay }): ReactNode {
  const presence = presenceOf(day);
  return (
    <Inline>
      {presence !== 'away' && <Pill {...PILLS[presence]} />}
      <Text variant="detail" tone="muted">
        {countsOf(day.record).replace(/(\d) /g, '$1\u00a0') || 'No entries today'}
      </Text>
    </Inline>
  );
}
