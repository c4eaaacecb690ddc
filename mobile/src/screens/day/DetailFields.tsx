import type { ReactNode } from 'react';

import { ChoiceField, optionsOf } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/DateField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { Grid } from '../../components/Stack';
import type { LogKind } from '../../domain/day/log';
import { AMOUNT_NAMES, MEAL_NAMES, TOILET_NAMES } from '../../domain/day/timeline';
import type { Details } from '../../domain/records/dailyRecord';
import { LIMITS } from '../../domain/records/fields';

type Props = {
  kind: LogKind;
  details: Details;
  errorOf: (name: keyof Details) => string | undefined;
  onChange: (name: keyof Details, value: Details[keyof Details]) => void;
  /** Goes under the words of a meal or an activity. */
  children?: ReactNode;
};

/** The fields of each kind of log, for the group or for one child. */
export function DetailFields({ kind, details, errorOf, onChange, children }: Props): ReactNode {
  function field<Name extends keyof Details>(
    name: Name,
  ): { value: Details[Name]; error?: string; onChange: (value: Details[Name]) => void } {
    return { value: details[name], error: errorOf(name), onChange: (value) => onChange(name, value) };
  }
  const time = (label: string): ReactNode => <DateField mode="time" label={label} {...field('time')} />;
  const span = (from: string, to: string): ReactNode => (
    <Grid columns={2}>
      {time(from)}
      <DateField
        mode="time"
        label={to}
        {...field('endTime')}
        onClear={() => onChange('endTime', undefined)}
      />
    </Grid>
  );
  const words = { ...field('detail'), limit: LIMITS.note };

  switch (kind) {
    case 'arrival':
      return (
        <>
          {time('Arrived')}
          <SwitchField label="Staying overnight" {...field('nextDay')} />
        </>
      );
    case 'departure':
      return time('Left');
    case 'waking':
      return time('Woke');
    case 'attendance':
      return (
        <>
          {span('Arrived', 'Left')}
          <SwitchField label="Leaves the next day" {...field('nextDay')} />
        </>
      );
    case 'sleep':
      return (
        <>
          {span('Fell asleep', 'Woke')}
          <SwitchField label="Wakes the next day" {...field('nextDay')} />
          <TextField label="Note" {...words} />
        </>
      );
    case 'meal':
      return (
        <>
          <ChoiceField label="How much" options={optionsOf(AMOUNT_NAMES)} {...field('amount')} />
          <TextField label="What was served" {...words} />
          {children}
          <ChoiceField label="Which meal" options={optionsOf(MEAL_NAMES)} {...field('meal')} />
          {time('Time')}
        </>
      );
    case 'toilet':
      return (
        <>
          <ChoiceField label="What it was" options={optionsOf(TOILET_NAMES)} {...field('toilet')} />
          {time('Time')}
          <TextField label="Note" {...words} />
        </>
      );
    case 'medication':
      return (
        <>
          <TextField
            label="What was given"
            lines={3}
            hint="A note for the family. You still need the signed medication record."
            {...words}
          />
          {time('Time')}
        </>
      );
    case 'activity':
      return (
        <>
          <TextField label="What you did" lines={2} {...words} />
          {children}
          {time('Time')}
        </>
      );
  }
}
