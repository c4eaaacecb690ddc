import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './Button';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { shiftDay, type Day } from '../domain/dates';
import { useServices } from '../hooks/useSession';
import { TARGET } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

const DAYS_IN = { day: 1, week: 7 };

type Props = {
  unit: keyof typeof DAYS_IN;
  title: string;
  detail: string;
  value: Day;
  max?: Day;
  onChange: (day: Day) => void;
};

/** Steps back and forward. Tapping its middle jumps to any date. */
export function DateBar({ unit, title, detail, value, max, onChange }: Props): ReactNode {
  const { DateTimeInput } = useServices();
  const { dark } = usePalette();
  const isAllowed = (day: Day): boolean => max === undefined || day <= max;
  const next = shiftDay(value, DAYS_IN[unit]);
  return (
    <Inline gap="none">
      <IconButton
        label={`Previous ${unit}`}
        icon="chevron-back"
        onPress={() => onChange(shiftDay(value, -DAYS_IN[unit]))}
      />
      <Stack grow>
        <DateTimeInput
          mode="date"
          label={`Go to a ${unit}`}
          value={value}
          max={max}
          dark={dark}
          onChange={(day) => day && isAllowed(day) && onChange(day)}
        >
          <Stack gap="none" style={styles.name}>
            <Text variant="heading" centred>
              {title}
            </Text>
            <Text variant="detail" tone="muted" centred>
              {detail}
            </Text>
          </Stack>
        </DateTimeInput>
      </Stack>
      <IconButton
        label={`Next ${unit}`}
        icon="chevron-forward"
        disabled={!isAllowed(next)}
        onPress={() => onChange(next)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ name: { minHeight: TARGET + 12, justifyContent: 'center' } });
