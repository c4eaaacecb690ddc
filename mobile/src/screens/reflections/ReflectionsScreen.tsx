import type { ReactNode } from 'react';

import { RecordListScreen } from '../../components/RecordListScreen';
import { useGo } from '../../hooks/useGo';

export function ReflectionsScreen(): ReactNode {
  const go = useGo();
  return (
    <RecordListScreen
      collection="reflections"
      subtitleOf={({ title, text }) => title && text}
      add={{ label: 'New reflection', onPress: () => go.edit('ReflectionEditor', {}) }}
      emptyTitle="A place for your own thinking"
      emptyText="Reflections belong to you, not to a child’s file. Note why something went as it did, and what you will change."
    />
  );
}
