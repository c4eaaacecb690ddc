import findKey from 'lodash/findKey';
import type { ReactNode } from 'react';

import { ChoiceField } from '../../../components/fields/ChoiceField';
import { DateField } from '../../../components/fields/DateField';
import { Grid } from '../../../components/Stack';
import { shiftDay, type Day } from '../../../domain/dates';

export type Range = { from: Day; to: Day };

type Props = {
  value: Range;
  /** From the first record to today. */
  whole: Range;
  onChange: (range: Range) => void;
};

function monthTo(to: Day): Range {
  return { from: `${to.slice(0, 7)}-01`, to };
}

export function RangeField({ value: { from, to }, whole, onChange }: Props): ReactNode {
  const presets: Record<string, Range> = {
    'All so far': whole,
    'This year': { from: `${whole.to.slice(0, 4)}-01-01`, to: whole.to },
    'Last month': monthTo(shiftDay(monthTo(whole.to).from, -1)),
  };
  return (
    <>
      <ChoiceField
        label="Dates"
        options={Object.keys(presets).map((label) => ({ value: label, label }))}
        value={findKey(presets, { from, to })}
        onChange={(label) => onChange(presets[label] ?? whole)}
      />
      <Grid columns={2} gap="s">
        <DateField label="From" value={from} onChange={(day) => onChange({ from: day, to })} />
        <DateField
          label="To"
          value={to}
          error={to < from ? 'This can’t be before the start' : undefined}
          onChange={(day) => onChange({ from, to: day })}
        />
      </Grid>
    </>
  );
}
