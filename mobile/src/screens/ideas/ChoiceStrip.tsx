import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import type { Option } from '../../components/fields/Field';
import { Inline } from '../../components/Stack';
import { Strip } from '../../components/Strip';

type Props<T> = { label: string; options: readonly Option<T>[]; value: T; onChange: (value: T) => void };

/** One of many, on a single line. */
export function ChoiceStrip<T extends string>({ label, options, value, onChange }: Props<T>): ReactNode {
  return (
    <Strip>
      <Inline role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            single
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </Strip>
  );
}
