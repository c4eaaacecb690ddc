import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { formatDay, mondayOf, type Day } from '../../../domain/dates';
import { toggled } from '../../../domain/lists';
import { nextDayInCare } from '../../../domain/planning/calendar';
import { repeated } from '../../../domain/planning/rearrange';
import type { Plan } from '../../../domain/records/plan';
import { countOf, joinWords } from '../../../domain/text';
import { useCalendar } from '../useCalendar';
import { useSavePlans } from '../useSavePlans';
import { DayChoices } from './DayChoices';

export function RepeatSheet({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactNode {
  const calendar = useCalendar();
  const savePlans = useSavePlans();
  const [days, setDays] = useState<Day[]>([]);

  function repeat(): Promise<boolean> {
    onClose();
    return savePlans(
      days.map((day) => repeated(plan, day, calendar)),
      `Repeated on ${joinWords(days.map((day) => formatDay(day, 'weekday')))}`,
    );
  }

  return (
    <Sheet
      title="Repeat on"
      onClose={onClose}
      footer={
        <Button
          label={days.length > 0 ? `Repeat on ${countOf(days.length, 'day')}` : 'Choose the days'}
          disabled={days.length === 0}
          onPress={repeat}
        />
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
