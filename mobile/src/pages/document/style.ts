import type { TextStyle } from '../flow/text';

export const DOCUMENT_COLOURS = {
  ink: '#24212F',
  muted: '#5E5A70',
  accent: '#5538D1',
  tint: '#F4F1FE',
  line: '#DDD9EA',
} as const;

const { ink, muted, accent } = DOCUMENT_COLOURS;

export const DOCUMENT_TEXT = {
  title: { font: 'Fraunces_600SemiBold', size: 27, colour: ink },
  subtitle: { font: 'Nunito_400Regular', size: 13, colour: muted },
  heading: { font: 'Fraunces_600SemiBold', size: 14.5, colour: accent, spacing: 1.25 },
  body: { font: 'Nunito_400Regular', size: 11.5, colour: ink, spacing: 1.48 },
  cell: { font: 'Nunito_400Regular', size: 11, colour: ink, spacing: 1.32 },
  strong: { font: 'Nunito_700Bold', size: 11, colour: ink, spacing: 1.32 },
  label: { font: 'Nunito_700Bold', size: 9.5, colour: accent },
  small: { font: 'Nunito_400Regular', size: 9.5, colour: muted },
} as const satisfies Record<string, TextStyle>;
