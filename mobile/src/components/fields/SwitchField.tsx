import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { TARGET } from '../../theme/tokens';
import { Inline, Stack } from '../Stack';
import { Text } from '../Text';
import type { InputProps } from './Field';

export function SwitchField({ label, hint, value, onChange }: InputProps<boolean>): ReactNode {
  return (
    <Inline gap="m" style={{ minHeight: TARGET }}>
      <Stack grow gap="none">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        {hint ? (
          <Text variant="detail" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Inline>
  );
}
