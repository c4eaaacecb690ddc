import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { formatDay, mondayOf, type Day } from '../../../domain/dates';
import { nextDayInCare } from '../../../domain/planning/calendar';
import { moved } from '../../../domain/planning/rearrange';
import { isOverdue, type Plan } from '../../../domain/records/plan';
import { SlotField } from '../SlotField';
import { useCalendar } from '../useCalendar';
import { useSavePlans } from '../useSavePlans';
import { DayChoices } from './DayChoices';
import { PlanCautions } from './PlanCautions';

export function MoveSheet({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactNode {
  const calendar = useCalendar();
  const savePlans = useSavePlans();
  const [day, setDay] = useState<Day>(
    () => (!isOverdue(plan, calendar.today) && plan.plannedDate) || nextDayInCare(plan.childIds, calendar),
  );
  const [slotId, setSlotId] = useState(plan.slotId);
  const after = moved(plan, day, slotId, calendar);

  function move(): Promise<boolean> {
    onClose();
    return savePlans([after], `Moved to ${formatDay(day, 'weekday')}`);
  }

  return (
    <Sheet
      title="Move to"
      onClose={onClose}
      footer={
        <>
          <PlanCautions plan={after} />
          <Button label={`Move to ${formatDay(day, 'weekday')}`} onPress={move} />
        </>
      }
    >
      <DayChoices firstMonday={mondayOf(day)} chosen={[day]} onPress={setDay} />
      <SlotField value={slotId} onChange={setSlotId} />
    </Sheet>
  );
}
