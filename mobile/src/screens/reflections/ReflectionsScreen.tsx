import { useMemo, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RecordRow } from '../../components/RecordRow';
import { ListScreen } from '../../components/Screen';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { newestFirst, selectAll } from '../../store/selectors';
import { LOOKS } from '../../theme/looks';

export function ReflectionsScreen(): ReactNode {
  const go = useGo();
  const all = useAppSelector((state) => selectAll(state, 'reflections', 'withConflictCopies'));
  const reflections = useMemo(() => newestFirst(all, ({ date }) => date), [all]);
  const add = {
    label: 'New reflection',
    icon: 'add',
    onPress: () => go.edit('ReflectionEditor', {}),
  } as const;
  return (
    <ListScreen
      items={reflections}
      renderItem={(record) => (
        <RecordRow collection="reflections" record={record} subtitle={record.title && record.text} />
      )}
      empty={
        <EmptyState
          look={LOOKS.reflections}
          title="A place for your own thinking"
          text="Reflections belong to you, not to a child’s file. Note why something went as it did, and what you will change."
          action={add}
        />
      }
      footer={reflections.length > 0 && <Button {...add} />}
    />
  );
}
