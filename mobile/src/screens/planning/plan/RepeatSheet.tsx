import uniqBy from 'lodash/uniqBy';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { formatDay, mondayOf, type Day } from '../../../domain/dates';
import { toggled } from '../../../domain/lists';
import { nextDayInCare } from '../../../domain/planning/calendar';
import { repeated } from '../../../domain/planning/rearrange';
import type { Plan } from '../../../domain/records/plan';
import { countOf, joinWords } from '../../../domain/text';
import { placeIn } from '../../../store/planning';
import { Cautions } from '../../ideas/Cautions';
import { useCalendar } from '../useCalendar';
import { useSavePlans } from '../useSavePlans';
import { DayChoices } from './DayChoices';

export function RepeatSheet({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactNode {
  const calendar = useCalendar();
  const savePlans = useSavePlans();
  const [days, setDays] = useState<Day[]>([]);
  const copies = days.map((day) => repeated(plan, day, calendar));
  const cautions = copies
    .flatMap((copy) => placeIn(calendar, copy).cautions)
    .filter(({ kind }) => kind === 'allergen');

  function repeat(): Promise<boolean> {
    onClose();
    return savePlans(copies, `Repeated on ${joinWords(days.map((day) => formatDay(day, 'weekday')))}`);
  }

  return (
    <Sheet
      title="Repeat on"
      onClose={onClose}
      footer={
        <>
          <Cautions cautions={uniqBy(cautions, 'text')} />
          <Button
            label={days.length > 0 ? `Repeat on ${countOf(days.length, 'day')}` : 'Choose the days'}
            disabled={days.length === 0}
            onPress={repeat}
          />
        </>
      }
    >
      <DayChoices
        firstMonday={mondayOf(nextDayInCare([], calendar, plan.plannedDate))}
        chosen={days}
        onPress={(day) => setDays(toggled(days, day).sort())}
      />
    </Sheet>
  );
}
