import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STEP_LOOKS } from './looks';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDay } from '../../domain/dates';
import type { Cycle, CycleStep } from '../../domain/ideas/cycles';
import { excerpt } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import type { Destination } from '../../navigation/routes';
import { SPACE } from '../../theme/tokens';
import { makeStyles } from '../../theme/usePalette';

function destinationOf({ kind, id, date }: CycleStep, childId: string): Destination {
  switch (kind) {
    case 'observation':
      return ['Observation', { id }];
    case 'evaluation':
      return ['Evaluation', { id }];
    case 'suggestion':
      return ['Tabs', { screen: 'Planning', params: { monday: date } }];
    case 'plan':
    case 'review':
      return ['Plan', { id }];
    default:
      return ['FocusEditor', { childId, kind, id }];
  }
}

/** One chain, top to bottom. Each step opens its record. */
export function CycleCard({ cycle: { steps }, childId }: { cycle: Cycle; childId: string }): ReactNode {
  const go = useGo();
  const styles = useStyles();
  return (
    <Card>
      <View>
        {steps.map((step) => {
          const look = STEP_LOOKS[step.kind];
          const leadsOn = step !== steps.at(-1);
          return (
            <Touchable
              key={step.kind + step.id}
              style={styles.step}
              onPress={() => go.to(...destinationOf(step, childId))}
            >
              <View style={styles.rail}>
                <IconDisc {...look} size={32} />
                {leadsOn && <View style={styles.line} />}
              </View>
              <Stack grow gap="none" style={leadsOn && styles.spaced}>
                <Text variant="caption" tone={look.hue}>
                  {step.date ? `${step.label} · ${formatDay(step.date)}` : step.label}
                </Text>
                <Text variant={step.kind === 'plan' ? 'subheading' : 'body'} numberOfLines={3}>
                  {excerpt(step.text, 280)}
                </Text>
              </Stack>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  step: { flexDirection: 'row', gap: SPACE.m },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.divider },
  spaced: { paddingBottom: SPACE.l },
}));
