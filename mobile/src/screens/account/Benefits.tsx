import type { ReactNode } from 'react';

import { IconDisc } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { LOOKS } from '../../theme/looks';

const BENEFITS = [
  { look: LOOKS.observations, text: 'Observations linked to the EYLF and MTOP' },
  { look: LOOKS.plans, text: 'A week planned from what you noticed' },
  { look: LOOKS.dailyRecords, text: 'Daily records in a tap, even offline' },
  { look: LOOKS.creations, text: 'Stories, posters and certificates to print' },
];

export function Benefits(): ReactNode {
  return (
    <Stack gap="s">
      {BENEFITS.map(({ look, text }) => (
        <Inline key={text} gap="m">
          <IconDisc {...look} size={32} square />
          <Text variant="detail" tone="secondary">
            {text}
          </Text>
        </Inline>
      ))}
    </Stack>
  );
}
