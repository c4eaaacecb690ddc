import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Gone } from '../../components/Gone';
import { RecordHeader } from '../../components/RecordHeader';
import { Screen } from '../../components/Screen';
import { Inline } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { TagPills } from '../../components/TagPills';
import { Text } from '../../components/Text';
import { formatDay } from '../../domain/dates';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function ReflectionScreen({ route: { params } }: ScreenProps<'Reflection'>): ReactNode {
  const go = useGo();
  const reflection = useRecord('reflections', params.id);
  if (!reflection) return <Gone collection="reflections" />;
  return (
    <Screen>
      <RecordHeader
        collection="reflections"
        id={params.id}
        onEdit={() => go.edit('ReflectionEditor', params)}
      />
      <Card title={reflection.title}>
        <Inline wrap>
          <Text variant="detail" tone="muted">
            {formatDay(reflection.date, 'full')}
          </Text>
          <SyncBadge record={reflection} />
        </Inline>
        {reflection.text ? <Text selectable>{reflection.text}</Text> : null}
        <TagPills tagIds={reflection.tagIds} />
      </Card>
    </Screen>
  );
}
