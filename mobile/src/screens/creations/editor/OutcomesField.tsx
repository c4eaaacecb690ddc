import type { ReactNode } from 'react';

import type { Desk } from './useDesk';
import { TagField } from '../../../components/fields/TagField';
import { frameworkFor } from '../../../domain/tags';
import { useRecord } from '../../../hooks/useRecords';

export function OutcomesField({ desk: { creation, change } }: { desk: Desk }): ReactNode {
  const child = useRecord('children', creation.childIds[0]);
  return (
    <TagField
      label="Outcomes and tags"
      frameworkId={child && frameworkFor(child, creation.date)}
      value={creation.tagIds}
      onChange={(tagIds) => change({ tagIds })}
    />
  );
}
