import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { Strip } from '../../components/Strip';
import { distinctName } from '../../domain/children';
import type { Child } from '../../domain/records/child';

type Props = { options: readonly Child[]; value?: string; onChange: (childId?: string) => void };

/** Narrows a list to one child's records. */
export function ChildStrip({ options, value, onChange }: Props): ReactNode {
  return (
    <Strip>
      <Chip label="All children" single checked={!value} onPress={() => onChange(undefined)} />
      {options.map((child) => (
        <Chip
          key={child.id}
          label={distinctName(child, options)}
          single
          checked={child.id === value}
          onPress={() => onChange(child.id)}
        />
      ))}
    </Strip>
  );
}
