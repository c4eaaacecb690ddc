import type { ReactNode } from 'react';

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  /** The control's accessible name. */
  label: string;
  /** A day or a time, or empty for none. */
  value: string;
  onChange: (value: string) => void;
  /** The latest day that can be chosen. */
  max?: string;
  dark: boolean;
  /** The field as it looks at rest. The input makes it open the platform's picker. */
  children: ReactNode;
};
