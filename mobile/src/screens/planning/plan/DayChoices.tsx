import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { formatDay, type Day } from '../../../domain/dates';
import { namesOf, workedDays } from '../../../domain/planning/calendar';
import { useCalendar } from '../useCalendar';
import { WeekBar } from '../WeekBar';

type Props = { firstMonday: Day; chosen: Day[]; onPress: (day: Day) => void };

/** Her working days, a week at a time, each with who comes. */
export function DayChoices({ firstMonday, chosen, onPress }: Props): ReactNode {
  const calendar = useCalendar();
  const [monday, setMonday] = useState(firstMonday);
  return (
    <>
      <WeekBar monday={monday} onChange={setMonday} />
      <RowGroup>
        {workedDays(monday, [], calendar).map((day) => (
          <Row
            key={day}
            title={formatDay(day, 'weekday')}
            subtitle={namesOf(calendar.presentOn(day), calendar) || 'Nobody is booked'}
            checked={chosen.includes(day)}
            onPress={() => onPress(day)}
          />
        ))}
      </RowGroup>
    </>
  );
}
