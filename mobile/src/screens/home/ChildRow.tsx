import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Icon, IconDisc } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAge, fullName, healthLine } from '../../domain/children';
import type { Child } from '../../domain/records/child';
import { useGo } from '../../hooks/useGo';
import { useToday } from '../../hooks/useToday';
import { LOOKS } from '../../theme/looks';
import { ChildToday } from '../day/ChildToday';

export function ChildRow({ child }: { child: Child }): ReactNode {
  const go = useGo();
  const today = useToday();
  const health = healthLine(child);
  return (
    <Row
      title={fullName(child)}
      subtitle={formatAge(child.dob, today)}
      leading={<Avatar person={child} size={48} />}
      onPress={() => go.to('Child', { id: child.id })}
      trailing={
        <Touchable
          aria-label={`Observe ${child.firstName}`}
          onPress={() => void go.edit('ObservationEditor', { childId: child.id })}
          style={{ padding: 4 }}
        >
          <IconDisc {...LOOKS.observations} square />
        </Touchable>
      }
    >
      {health ? (
        <Inline gap="xs">
          <Icon name="warning" size={14} tone="amber" />
          <Text variant="detail" tone="amber" numberOfLines={1}>
            {health}
          </Text>
        </Inline>
      ) : null}
      <ChildToday childId={child.id} />
    </Row>
  );
}
