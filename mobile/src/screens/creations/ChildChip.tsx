import { useState, type ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { ChildChooser } from '../../components/fields/ChildChooser';
import { Sheet } from '../../components/Sheet';
import type { Child } from '../../domain/records/child';
import { useRecord } from '../../hooks/useRecords';

type Props = {
  /** Shown until a child is chosen. */
  label: string;
  options?: readonly Child[];
  /** Tapping the chosen child lets them go, instead of offering another. */
  removable: boolean;
  value?: string;
  onChange: (childId?: string) => void;
};

/** The choice of one child, where there is room for only a chip. */
export function ChildChip({ label, options, removable, value, onChange }: Props): ReactNode {
  const child = useRecord('children', value);
  const [choosing, setChoosing] = useState(false);
  if (child && removable)
    return <Chip label={child.firstName} removable onPress={() => onChange(undefined)} />;
  return (
    <>
      <Chip label={child?.firstName ?? label} icon="happy-outline" onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title={label} onClose={() => setChoosing(false)}>
          <ChildChooser
            label="Choose one"
            single
            options={options}
            value={child ? [child.id] : []}
            onChange={([childId]) => {
              setChoosing(false);
              onChange(childId);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
