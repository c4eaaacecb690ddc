import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName, Look } from '../theme/looks';
import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

const KINDS = {
  info: { icon: 'information-circle', hue: 'violet' },
  success: { icon: 'checkmark-circle', hue: 'green' },
  warning: { icon: 'warning', hue: 'amber' },
  error: { icon: 'alert-circle', hue: 'red' },
} satisfies Record<string, Look>;

type Props = { text: string; kind?: keyof typeof KINDS; icon?: IconName; action?: Action };

/** A message in the page. */
export function Notice({ text, kind = 'info', icon, action }: Props): ReactNode {
  const look = KINDS[kind];
  return (
    <Inline
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: usePalette().tint[look.hue] }]}
    >
      <Icon name={icon ?? look.icon} tone={look.hue} />
      <Stack grow style={styles.words}>
        <Text variant="detail">{text}</Text>
      </Stack>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" tone={look.hue} centred>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.m, borderRadius: RADIUS.field },
  words: { paddingVertical: SPACE.m },
  action: { justifyContent: 'center', maxWidth: '40%' },
});
