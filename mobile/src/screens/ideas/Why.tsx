import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';

/** The reason for a suggestion. */
export function Why({ text }: { text: string }): ReactNode {
  if (!text) return null;
  return (
    <Inline top>
      <Icon name="sparkles" size={16} tone="violet" />
      <Text variant="detail" tone="violet">
        {text}
      </Text>
    </Inline>
  );
}
