export type Hue = 'violet' | 'teal' | 'orange' | 'green' | 'amber' | 'blue' | 'pink' | 'red' | 'grey';

/** Every hue can be used for text on the page, on a card and on its own tint, at a contrast of 4.5 or more. */
export type Palette = Record<Hue, string> & {
  dark: boolean;
  page: string;
  card: string;
  border: string;
  divider: string;
  text: string;
  secondary: string;
  muted: string;
  /** Text on any filled hue. */
  onHue: string;
  scrim: string;
  tint: Record<Hue, string>;
};

export const LIGHT: Palette = {
  dark: false,
  page: '#F0F2F5',
  card: '#FFFFFF',
  border: '#D1D5DB',
  divider: '#E5E7EB',
  text: '#111827',
  secondary: '#374151',
  muted: '#5B6472',
  onHue: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  violet: '#6547E8',
  teal: '#0B7269',
  orange: '#B5410B',
  green: '#157236',
  amber: '#8F5606',
  blue: '#1D56D6',
  pink: '#BB1A62',
  red: '#BC2323',
  grey: '#4B5563',
  tint: {
    violet: '#EEEAFE',
    teal: '#DFF5F2',
    orange: '#FEEDE0',
    green: '#E2F6E8',
    amber: '#FDF2D8',
    blue: '#E4EDFE',
    pink: '#FDE7F1',
    red: '#FDE8E8',
    grey: '#E9EBEF',
  },
};

export const DARK: Palette = {
  dark: true,
  page: '#111111',
  card: '#1A1A1A',
  border: '#343437',
  divider: '#2A2A2D',
  text: '#F7FAFC',
  secondary: '#E2E8F0',
  muted: '#A0AEC0',
  onHue: '#14101F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  violet: '#A996FF',
  teal: '#4FD1C5',
  orange: '#FBA15E',
  green: '#5FD98B',
  amber: '#F3C155',
  blue: '#7FAEFF',
  pink: '#F78BBD',
  red: '#F98A8A',
  grey: '#B7C0CD',
  tint: {
    violet: '#2C2648',
    teal: '#17332F',
    orange: '#3A2718',
    green: '#1A3323',
    amber: '#372D15',
    blue: '#1C2A45',
    pink: '#3B1F2D',
    red: '#3D1E1E',
    grey: '#2A2C30',
  },
};
