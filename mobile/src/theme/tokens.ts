import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 32 } as const;
export const RADIUS = { field: 12, control: 14, card: 16, sheet: 20, round: 999 } as const;

/** The smallest thing that a thumb must hit. */
export const TARGET = 44;
/** From this width a screen uses columns. */
export const WIDE_FROM = 768;
export const MAX_WIDTH = { column: 720, wide: 1180 } as const;

export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE = {
  display: { fontFamily: FONT.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONT.bold, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 23 },
  subheading: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
