import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { Hue } from '../theme/palette';
import { TYPE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type Tone = Hue | 'text' | 'secondary' | 'muted' | 'onHue';

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: Tone; centred?: boolean };

export function Text({ variant = 'body', tone = 'text', centred, style, ...rest }: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      {...rest}
      style={[styles.base, styles[variant], { color: palette[tone] }, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, base: { flexShrink: 1 }, centred: { textAlign: 'center' } });
