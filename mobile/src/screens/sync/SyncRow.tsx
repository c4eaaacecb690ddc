import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { usePhotoShortfall, useSyncStatus } from './useSyncStatus';
import { Row } from '../../components/Row';
import { useGo } from '../../hooks/useGo';

export function SyncRow(): ReactNode {
  const go = useGo();
  const { kind, title, text, look } = useSyncStatus();
  const shortfall = usePhotoShortfall();
  return (
    <Row
      title={`Sync: ${title.toLowerCase()}`}
      subtitle={compact([text, kind === 'current' && shortfall]).join(' ')}
      look={look}
      onPress={() => go.to('SyncStatus')}
    />
  );
}
