import { useState, type ReactNode } from 'react';

import type { DateTimeInputProps } from '../../mobile/src/services/dateTimeInput';
import { FONT, RADIUS, SPACE } from '../../mobile/src/theme/tokens';
import { usePalette } from '../../mobile/src/theme/usePalette';

/** An HTML input over the field, seen only while it has the focus, so a date can be typed or picked. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  onChange,
  max,
  dark,
  children,
}: DateTimeInputProps): ReactNode {
  const palette = usePalette();
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <div style={{ position: 'relative' }}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={typed ?? value}
        max={mode === 'date' ? (max ?? '2199-12-31') : undefined}
        onFocus={() => setTyped(value)}
        onBlur={() => setTyped(null)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          const { value: next } = target;
          setTyped((last) => (last === null ? null : next));
          // A year is reported digit by digit, as 0002, 0020 and 0202.
          if (next && (mode === 'time' || next >= '1900')) onChange(next);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          padding: SPACE.m,
          opacity: typed === null ? 0 : 1,
          outline: 'none',
          border: `1.5px solid ${palette.violet}`,
          borderRadius: RADIUS.field,
          background: palette.page,
          color: palette.text,
          colorScheme: dark ? 'dark' : 'light',
          font: `15px ${FONT.regular}`,
        }}
      />
    </div>
  );
}
