import type { Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK, LIGHT, type Palette } from './palette';
import { FONT } from './tokens';

/** Each weight is a family of its own; asking Android for a weight as well would lose the font. */
function face(fontFamily: string): { fontFamily: string; fontWeight: '400' } {
  return { fontFamily, fontWeight: '400' };
}

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { ...face(FONT.medium), letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.violet,
      onPrimary: palette.onHue,
      primaryContainer: palette.tint.violet,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.tint.grey,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.border,
      error: palette.red,
      inversePrimary: (palette.dark ? LIGHT : DARK).violet,
      inverseSurface: palette.text,
      inverseOnSurface: palette.card,
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  return {
    dark: palette.dark,
    colors: {
      primary: palette.violet,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.divider,
      notification: palette.red,
    },
    fonts: {
      regular: face(FONT.regular),
      medium: face(FONT.medium),
      bold: face(FONT.semibold),
      heavy: face(FONT.bold),
    },
  };
}
