import type { ReactNode } from 'react';

import { WEEKDAY_NAMES, WEEKDAYS, type Weekday } from '../../domain/dates';
import { toggled } from '../../domain/lists';
import { Chip } from '../Chip';
import { Inline } from '../Stack';
import { Strip } from '../Strip';
import { Field, type InputProps, type Labelled, type Option } from './Field';

/** Options from a table of names. */
export function optionsOf<T extends string>(names: Record<T, string>): Option<T>[] {
  return (Object.entries(names) as [T, string][]).map(([value, label]) => ({ value, label }));
}

type Props<T> = Labelled & {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
};

function Choices<T extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Props<T> & { wrap?: boolean }): ReactNode {
  return (
    <Inline wrap={wrap} role="radiogroup" aria-label={label}>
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
  );
}

/** One of a few. */
export function ChoiceField<T extends string | number>(props: Props<T>): ReactNode {
  return (
    <Field {...props}>
      <Choices {...props} wrap />
    </Field>
  );
}

/** One of many, on a single line. */
export function ChoiceStrip<T extends string>(props: Props<T>): ReactNode {
  return (
    <Strip>
      <Choices {...props} />
    </Strip>
  );
}

/** Any of a few. */
export function MultiChoiceField<T extends string | number>({
  options,
  value,
  onChange,
  ...labelled
}: InputProps<T[]> & Pick<Props<T>, 'options'>): ReactNode {
  return (
    <Field {...labelled}>
      <Inline wrap role="group" aria-label={labelled.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            checked={value.includes(option.value)}
            onPress={() => onChange(toggled(value, option.value))}
          />
        ))}
      </Inline>
    </Field>
  );
}

const DAY_OPTIONS = WEEKDAYS.map((value) => ({ value, label: WEEKDAY_NAMES[value].slice(0, 3) }));

export function WeekdaysField({ onChange, ...props }: InputProps<Weekday[]>): ReactNode {
  return (
    <MultiChoiceField
      {...props}
      options={DAY_OPTIONS}
      onChange={(days) => onChange(WEEKDAYS.filter((day) => days.includes(day)))}
    />
  );
}
