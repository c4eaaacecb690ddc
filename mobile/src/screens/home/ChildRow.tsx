import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { HealthLine } from '../../components/HealthLine';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { formatAge, fullName } from '../../domain/children';
import type { ChildDay } from '../../domain/day/presence';
import { useGo } from '../../hooks/useGo';
import { useToday } from '../../hooks/useToday';
import { LOOKS } from '../../theme/looks';
import { ChildToday } from '../day/ChildToday';

export function ChildRow({ day }: { day: ChildDay }): ReactNode {
  const go = useGo();
  const today = useToday();
  const { child } = day;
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
      <HealthLine child={child} />
      <ChildToday day={day} />
    </Row>
  );
}
