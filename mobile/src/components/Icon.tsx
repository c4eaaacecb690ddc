import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from './Text';
import type { IconName, Look } from '../theme/looks';
import { usePalette } from '../theme/usePalette';

/** Decoration only: whatever holds it carries the name. */
export function Icon({
  name,
  size = 20,
  tone = 'muted',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

export function IconDisc({
  icon,
  hue,
  size = 44,
  square,
}: Look & { size?: number; square?: boolean }): ReactNode {
  const shape = { width: size, height: size, borderRadius: square ? size * 0.27 : size / 2 };
  return (
    <View style={[styles.disc, shape, { backgroundColor: usePalette().tint[hue] }]}>
      <Icon name={icon} tone={hue} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
