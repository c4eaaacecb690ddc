import { useState, type ReactNode } from 'react';

import { KINDS } from './kinds';
import { Strip } from './Strip';
import { Chip } from '../../components/Chip';
import { ChildChooser } from '../../components/fields/ChildChooser';
import { SearchField } from '../../components/fields/TextField';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import type { GalleryFilter } from '../../domain/creations/gallery';
import { CREATION_KINDS } from '../../domain/records/creation';
import { useAppSelector } from '../../hooks/useRecords';
import { selectChildren } from '../../store/people';

type Props = { filter: GalleryFilter; onChange: (changes: Partial<GalleryFilter>) => void };

export function GalleryFilters({ filter, onChange }: Props): ReactNode {
  const children = useAppSelector(selectChildren);
  const child = children.find(({ id }) => id === filter.childId);
  const [choosing, setChoosing] = useState(false);
  return (
    <Stack gap="s">
      <SearchField label="Search creations" value={filter.query} onChange={(query) => onChange({ query })} />
      <Strip>
        {child ? (
          <Chip label={child.firstName} removable onPress={() => onChange({ childId: undefined })} />
        ) : (
          <Chip label="Child" name="Filter by child" icon="happy-outline" onPress={() => setChoosing(true)} />
        )}
        <Chip label="Drafts" checked={filter.drafts} onPress={() => onChange({ drafts: !filter.drafts })} />
        {CREATION_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={KINDS[kind].plural}
            checked={filter.kind === kind}
            onPress={() => onChange({ kind: filter.kind === kind ? undefined : kind })}
          />
        ))}
      </Strip>
      {choosing && (
        <Sheet title="Filter by child" onClose={() => setChoosing(false)}>
          <ChildChooser
            label="Whose creations?"
            single
            options={children}
            value={[]}
            onChange={([childId]) => {
              setChoosing(false);
              onChange({ childId });
            }}
          />
        </Sheet>
      )}
    </Stack>
  );
}
