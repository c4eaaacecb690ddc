import type { ReactNode } from 'react';

import { ChildChip } from './ChildChip';
import { KINDS } from './kinds';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/fields/TextField';
import { Stack } from '../../components/Stack';
import { Strip } from '../../components/Strip';
import type { GalleryFilter } from '../../domain/creations/gallery';
import { CREATION_KINDS } from '../../domain/records/creation';
import { useAppSelector } from '../../hooks/useRecords';
import { selectChildren } from '../../store/people';

type Props = { filter: GalleryFilter; onChange: (changes: Partial<GalleryFilter>) => void };

export function GalleryFilters({ filter, onChange }: Props): ReactNode {
  const children = useAppSelector(selectChildren);
  return (
    <Stack gap="s">
      <SearchField label="Search creations" value={filter.query} onChange={(query) => onChange({ query })} />
      <Strip>
        <ChildChip
          label="Child"
          options={children}
          removable
          value={filter.childId}
          onChange={(childId) => onChange({ childId })}
        />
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
    </Stack>
  );
}
