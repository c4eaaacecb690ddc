import type { ReactNode } from 'react';

import { FONT, RADIUS, SPACE } from '../../theme/tokens';
import { makeStyles } from '../../theme/usePalette';
import { Stack } from '../Stack';
import { Text } from '../Text';

export type Labelled = { label: string; hint?: string; error?: string };
export type InputProps<T> = Labelled & { value: T; onChange: (value: T) => void };
export type Option<T> = { value: T; label: string };

/** A label above a control, with its hint, or its error, beneath. */
export function Field({ label, hint, error, children }: Labelled & { children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <Stack gap="s">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {note ? (
        <Text role={error ? 'alert' : undefined} variant="detail" tone={error ? 'red' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useInputStyles = makeStyles((palette) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  padded: { gap: SPACE.s, paddingHorizontal: SPACE.m },
  focused: { borderColor: palette.violet },
  invalid: { borderColor: palette.red },
  input: {
    flex: 1,
    minWidth: 0,
    padding: SPACE.m,
    fontFamily: FONT.regular,
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
