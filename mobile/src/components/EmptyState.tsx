import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconDisc } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import type { Look } from '../theme/looks';
import { SPACE } from '../theme/tokens';

type Props = { look: Look; title: string; text: string; action?: Action };

export function EmptyState({ look, title, text, action }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <IconDisc {...look} size={60} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" centred>
          {title}
        </Text>
        <Text tone="muted" centred>
          {text}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.xl },
  words: { maxWidth: 380, width: '100%' },
});
