import type { ReactNode } from 'react';

import { CardList, LEVEL } from './CardList';
import { STEP_LOOKS } from './looks';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { Pill } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { fullName } from '../../domain/children';
import { currentFocuses } from '../../domain/ideas/focuses';
import { overlookedSentence } from '../../domain/ideas/learners';
import { excerpt } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { selectLearners } from '../../store/ideas/learning';
import { selectActiveChildren } from '../../store/people';
import { LOOKS } from '../../theme/looks';
import { SPACE } from '../../theme/tokens';

const MOST_PILLS = 6;

export function LearnersView({ header }: { header: ReactNode }): ReactNode {
  const go = useGo();
  const today = useToday();
  const children = useAppSelector(selectActiveChildren);
  const learners = useAppSelector((state) => selectLearners(state, today));
  return (
    <CardList
      header={header}
      items={children}
      idOf={({ id }) => id}
      renderItem={(child) => {
        const focuses = currentFocuses(child);
        const overlooked = overlookedSentence(child.firstName, learners[child.id]);
        return (
          <RowGroup style={LEVEL}>
            <Row
              title={fullName(child)}
              subtitle={focuses.length === 0 ? 'No interests or goals yet' : undefined}
              leading={<Avatar person={child} size={48} />}
              onPress={() => go.to('Learning', { childId: child.id })}
            >
              <Inline wrap gap="xs" style={{ paddingVertical: SPACE.xs }}>
                {focuses.slice(0, MOST_PILLS).map(({ id, kind, label }) => (
                  <Pill key={id} label={excerpt(label, 40)} {...STEP_LOOKS[kind]} />
                ))}
                {focuses.length > MOST_PILLS && <Pill label={`${focuses.length - MOST_PILLS} more`} />}
              </Inline>
              {overlooked && (
                <Text variant="detail" tone="amber">
                  {overlooked}
                </Text>
              )}
            </Row>
          </RowGroup>
        );
      }}
      empty={
        <EmptyState
          look={LOOKS.children}
          title="No children yet"
          text="Each child’s interests, goals and planning cycles will gather here."
          action={{ label: 'Add a child', icon: 'add', onPress: () => go.edit('ChildEditor', {}) }}
        />
      }
    />
  );
}
