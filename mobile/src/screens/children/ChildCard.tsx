import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { ChildByline } from '../../components/ChildByline';
import { Pill } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { formatAge, healthLine } from '../../domain/children';
import type { Stored } from '../../domain/stored';
import { useGo } from '../../hooks/useGo';
import { useToday } from '../../hooks/useToday';

export function ChildCard({ child }: { child: Stored<'children'> }): ReactNode {
  const go = useGo();
  const today = useToday();
  const health = healthLine(child);
  const current = [...child.interests, ...child.goals].filter((focus) => !focus.restingSince);
  return (
    <RowGroup>
      <Stack style={{ padding: 14 }}>
        <ChildByline childId={child.id} detail={formatAge(child.dob, today)}>
          {!child.active && <Pill label="Archived" />}
          <SyncBadge record={child} />
        </ChildByline>
        {health ? <Notice kind="warning" text={health} /> : null}
      </Stack>
      <Row
        title="Interests and learning"
        subtitle={current.map((focus) => focus.label).join(' · ') || 'None noted yet'}
        look={{ icon: 'sparkles', hue: 'violet' }}
        onPress={() => go.to('Learning', { childId: child.id })}
      />
    </RowGroup>
  );
}
