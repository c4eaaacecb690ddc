import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LOG_LOOKS } from './looks';
import { RowGroup } from '../../components/Card';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { totalOf } from '../../domain/day/moments';
import { formatMinutes } from '../../domain/day/timeline';
import type { DailyRecord } from '../../domain/records/dailyRecord';
import { SPACE } from '../../theme/tokens';

const CELLS = [
  { type: 'attendance', label: 'In care', timed: true },
  { type: 'meal', label: 'Meals', timed: false },
  { type: 'sleep', label: 'Slept', timed: true },
  { type: 'toilet', label: 'Toileting', timed: false },
] as const;

export function DaySummary({ record }: { record: DailyRecord }): ReactNode {
  return (
    <Inline wrap gap="xs">
      {CELLS.map(({ type, label, timed }) => {
        const { count, minutes } = totalOf(record, type);
        const length = minutes > 0 ? formatMinutes(minutes) : '–';
        return (
          <RowGroup key={type} style={styles.cell}>
            <>
              <Text variant="subheading" tone={LOG_LOOKS[type].hue} centred>
                {timed ? length : count}
              </Text>
              <Text variant="caption" tone="muted" centred>
                {type === 'meal' && count === 1 ? 'Meal' : label}
              </Text>
            </>
          </RowGroup>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingVertical: SPACE.m, paddingHorizontal: SPACE.xs },
});
