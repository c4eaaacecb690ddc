import type { ReactNode } from 'react';

import { useCalendar } from './useCalendar';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { ANY_TIME, slotOf } from '../../domain/planning/calendar';

type Props = { value: string | undefined; onChange: (slotId: string | undefined) => void };

export function SlotField({ value, onChange }: Props): ReactNode {
  const { slots } = useCalendar();
  return (
    <ChoiceField
      label="Part of the day"
      options={[...slots, ANY_TIME].map(({ id, name }) => ({ value: id, label: name }))}
      value={slotOf(value, slots).id}
      onChange={(id) => onChange(id === ANY_TIME.id ? undefined : id)}
    />
  );
}
