import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { Field } from '../../components/fields/Field';
import { Inline } from '../../components/Stack';
import { mondayOf, type Day } from '../../domain/dates';
import { useAppSelector } from '../../hooks/useRecords';
import { selectPlansOfWeek } from '../../store/planning';

/** The day's plans, so that she need not type again what she planned. */
export function PlannedToday({ date, onPick }: { date: Day; onPick: (title: string) => void }): ReactNode {
  const plans = useAppSelector((state) => selectPlansOfWeek(state, mondayOf(date)));
  const titles = uniq(plans.filter(({ plannedDate }) => plannedDate === date).map(({ title }) => title));
  if (titles.length === 0) return null;
  return (
    <Field label="From your plans">
      <Inline wrap role="group" aria-label="From your plans">
        {titles.map((title) => (
          <Chip key={title} label={title} onPress={() => onPick(title)} />
        ))}
      </Inline>
    </Field>
  );
}
