import type { ReactNode } from 'react';

import { useArchiving } from './useArchiving';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { ListScreen } from '../../components/Screen';
import { formatAge, fullName } from '../../domain/children';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { selectChildren } from '../../store/people';

export function ArchivedChildrenScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const bringBack = useArchiving();
  const archived = useAppSelector(selectChildren).filter((child) => !child.active);
  return (
    <ListScreen
      items={archived}
      empty={
        <EmptyState
          look={{ icon: 'archive', hue: 'grey' }}
          title="Nobody is archived"
          text="When a child leaves, archive them from their page. Their records wait here, ready to export."
          action={{ label: 'See your children', onPress: () => go.to('Tabs', { screen: 'Home' }) }}
        />
      }
      renderItem={(child) => (
        <RowGroup>
          <Row
            title={fullName(child)}
            subtitle={formatAge(child.dob, today)}
            leading={<Avatar person={child} />}
            onPress={() => go.to('Child', { id: child.id })}
            trailing={
              <Button
                label="Bring back"
                name={`Bring back ${child.firstName}`}
                variant="soft"
                small
                onPress={() => bringBack(child)}
              />
            }
          />
        </RowGroup>
      )}
    />
  );
}
