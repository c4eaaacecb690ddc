import type { ReactNode } from 'react';

import { RecordListScreen } from '../../components/RecordListScreen';
import { useGo } from '../../hooks/useGo';

export function ProgramWebsScreen(): ReactNode {
  const go = useGo();
  return (
    <RecordListScreen
      collection="programWebs"
      subtitleOf={({ nodes }) => nodes.map(({ label }) => label).join(' · ')}
      add={{ label: 'New web', onPress: () => go.edit('WebTheme', {}) }}
      emptyTitle="See where an interest could go"
      emptyText="Put a theme in the middle, branch out into ideas, experiences and outcomes, and turn the best into plans."
    />
  );
}
