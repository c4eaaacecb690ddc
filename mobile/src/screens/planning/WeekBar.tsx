import type { ReactNode } from 'react';

import { DateBar } from '../../components/DateBar';
import { daysBetween, formatPeriod, mondayOf, shiftDay, type Day } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';

function weekName(weeksAway: number): string {
  const near = ['Last week', 'This week', 'Next week'][weeksAway + 1];
  return near ?? (weeksAway < 0 ? `${-weeksAway} weeks ago` : `In ${weeksAway} weeks`);
}

export function WeekBar({ monday, onChange }: { monday: Day; onChange: (monday: Day) => void }): ReactNode {
  const weeksAway = daysBetween(mondayOf(useToday()), monday) / 7;
  return (
    <DateBar
      unit="week"
      title={weekName(weeksAway)}
      detail={formatPeriod(monday, shiftDay(monday, 6))}
      value={monday}
      onChange={(day) => onChange(mondayOf(day))}
    />
  );
}
