import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from '../theme/looks';
import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type Action = {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
};

type Props = Action & {
  variant?: 'filled' | 'soft' | 'plain';
  small?: boolean;
  /** Takes the spare width of its row. */
  grow?: boolean;
  busy?: boolean;
  /** What a screen reader says, where the label alone would be unclear. */
  name?: string;
};

/** Its label wraps, so large text is never cut short. */
export function Button({
  label,
  onPress,
  icon,
  danger,
  disabled,
  variant = 'filled',
  small,
  grow,
  busy,
  name,
}: Props): ReactNode {
  const palette = usePalette();
  const hue = danger ? 'red' : 'violet';
  const tone = variant === 'filled' ? 'onHue' : hue;
  const backgroundColor = { filled: palette[hue], soft: palette.tint[hue], plain: 'transparent' }[variant];
  return (
    <Touchable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, !small && styles.large, grow && styles.grow, { backgroundColor }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={small ? 18 : 20} />
      )}
      <Text variant={small ? 'label' : 'subheading'} tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  danger,
  disabled,
  tone = 'violet',
}: Action & { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.icon}>
      <Icon name={icon} size={22} tone={danger ? 'red' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: 50, gap: SPACE.s, paddingHorizontal: SPACE.l },
  grow: { flexGrow: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
