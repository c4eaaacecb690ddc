import type { CollectionName } from '@fairywren/common';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { COLLECTIONS } from '../domain/collections';
import { useGo } from '../hooks/useGo';
import { LOOKS } from '../theme/looks';

/** In place of a screen whose record no longer exists. */
export function Gone({ collection }: { collection: CollectionName }): ReactNode {
  const go = useGo();
  return (
    <Screen>
      <EmptyState
        look={LOOKS[collection]}
        title={`This ${COLLECTIONS[collection].noun} is gone`}
        text="It was deleted, here or on another of your devices."
        action={{ label: 'Go back', onPress: go.back }}
      />
    </Screen>
  );
}
