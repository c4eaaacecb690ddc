import { useState, type ReactNode } from 'react';

import { ChildCard } from './ChildCard';
import { ChildRecords } from './ChildRecords';
import { DeleteChildSheet } from './DeleteChildSheet';
import { useArchiving } from './useArchiving';
import { optionsOf } from '../../components/fields/ChoiceField';
import { Gone } from '../../components/Gone';
import { Header } from '../../components/Header';
import { Segmented } from '../../components/Segmented';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import type { ChildSegment } from '../../navigation/routes/core';
import { DailyRecordView } from '../day/DailyRecordView';

const SEGMENTS = optionsOf<ChildSegment>({
  observations: 'Observations',
  evaluations: 'Evaluations',
  plans: 'Plans',
  dailyRecords: 'Daily Record',
});

export function ChildScreen({ route: { params } }: ScreenProps<'Child'>): ReactNode {
  const { id } = params;
  const go = useGo();
  const toggleArchived = useArchiving();
  const child = useRecord('children', id);
  const [segment, setSegment] = useState(params.segment ?? 'observations');
  const [deleting, setDeleting] = useState(false);
  if (!child) return <Gone collection="children" />;

  const header = (
    <>
      <ChildCard child={child} />
      <Segmented options={SEGMENTS} value={segment} onChange={setSegment} />
    </>
  );
  return (
    <>
      <Header
        title={child.firstName}
        actions={[{ label: 'Edit', icon: 'create-outline', onPress: () => go.edit('ChildEditor', { id }) }]}
        menu={[
          {
            label: 'Export portfolio',
            icon: 'folder-open',
            onPress: () => go.to('Portfolio', { childId: id }),
          },
          {
            label: child.active ? 'Archive' : 'Bring back to Home',
            icon: 'archive',
            onPress: () => toggleArchived(child),
          },
          { label: 'Delete child', icon: 'trash', danger: true, onPress: () => setDeleting(true) },
        ]}
      />
      {segment === 'dailyRecords' ? (
        <DailyRecordView child={child} date={params.date} header={header} />
      ) : (
        <ChildRecords key={segment} child={child} collection={segment} header={header} />
      )}
      {deleting && <DeleteChildSheet child={child} onClose={() => setDeleting(false)} />}
    </>
  );
}
