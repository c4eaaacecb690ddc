import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/Button';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { daysBetween, formatPeriod, mondayOf, shiftDay, type Day } from '../../domain/dates';
import { useServices } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

function weekName(weeksAway: number): string {
  const near = ['Last week', 'This week', 'Next week'][weeksAway + 1];
  return near ?? (weeksAway < 0 ? `${-weeksAway} weeks ago` : `In ${weeksAway} weeks`);
}

/** Steps from week to week. Tapping its middle jumps to any date. */
export function WeekBar({ monday, onChange }: { monday: Day; onChange: (monday: Day) => void }): ReactNode {
  const { DateTimeInput } = useServices();
  const { dark } = usePalette();
  const weeksAway = daysBetween(mondayOf(useToday()), monday) / 7;
  return (
    <Inline gap="none">
      <IconButton label="Previous week" icon="chevron-back" onPress={() => onChange(shiftDay(monday, -7))} />
      <Stack grow>
        <DateTimeInput
          mode="date"
          label="Go to a week"
          value={monday}
          dark={dark}
          onChange={(day) => day && onChange(mondayOf(day))}
        >
          <Stack gap="none" style={styles.name}>
            <Text variant="heading" centred>
              {weekName(weeksAway)}
            </Text>
            <Text variant="detail" tone="muted" centred>
              {formatPeriod(monday, shiftDay(monday, 6))}
            </Text>
          </Stack>
        </DateTimeInput>
      </Stack>
      <IconButton label="Next week" icon="chevron-forward" onPress={() => onChange(shiftDay(monday, 7))} />
    </Inline>
  );
}

const styles = StyleSheet.create({ name: { minHeight: TARGET + 12, justifyContent: 'center' } });
