import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/Button';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { dayName, formatDay, type Day } from '../../domain/dates';
import type { Setting } from '../../domain/ideas/rank';
import { firstOpenDay } from '../../domain/planning/calendar';
import { joinWords } from '../../domain/text';
import { useAppSelector } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { selectDaysAhead } from '../../store/ideas/attendance';
import { selectSetting } from '../../store/ideas/suggestions';

type DayChoice = { setting: Setting; days: Day[]; choose: (day: Day | undefined) => void };

/** The day that ideas are weighed and checked for: at first the given one, or the next that anyone comes. */
export function useSetting({ childId, date }: { childId?: string; date?: Day }): DayChoice {
  const today = useToday();
  const [chosen, choose] = useState(date);
  const days = useAppSelector((state) => selectDaysAhead(state, today, childId));
  const day =
    (chosen === date && date) || days.find((one) => one >= (chosen ?? firstOpenDay())) || days[0] || today;
  return { setting: useAppSelector((state) => selectSetting(state, today, day)), days, choose };
}

export function DayChooser({ setting: { day, today, attendees }, days, choose }: DayChoice): ReactNode {
  if (attendees.length === 0) return null;
  const earlier = days.findLast((one) => one < day);
  const later = days.find((one) => one > day);
  return (
    <Inline gap="none">
      <Stack grow gap="none" aria-live="polite">
        <Text role="heading" variant="heading">
          For {day === today ? 'today' : `${dayName(day)} ${formatDay(day, 'short')}`}
        </Text>
        <Text variant="detail" tone="muted">
          With {joinWords(attendees.map(({ name }) => name))}
        </Text>
      </Stack>
      <IconButton
        label="Day before"
        icon="chevron-back"
        disabled={!earlier}
        onPress={() => choose(earlier)}
      />
      <IconButton label="Day after" icon="chevron-forward" disabled={!later} onPress={() => choose(later)} />
    </Inline>
  );
}
