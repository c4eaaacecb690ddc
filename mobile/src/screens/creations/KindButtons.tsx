import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KINDS } from './kinds';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CREATION_KINDS, type CreationKind } from '../../domain/records/creation';
import { SPACE } from '../../theme/tokens';

/** The five kinds in one row. As separate tiles they would take two on a phone, and hide the gallery. */
export function KindButtons({ onPress }: { onPress: (kind: CreationKind) => unknown }): ReactNode {
  return (
    <Card style={styles.row}>
      {CREATION_KINDS.map((kind) => (
        <Touchable key={kind} onPress={() => onPress(kind)} style={styles.kind}>
          <IconDisc {...KINDS[kind].look} />
          <Text variant="caption" tone="secondary">
            {KINDS[kind].name}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACE.xs },
  kind: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 6, paddingVertical: SPACE.s },
});
