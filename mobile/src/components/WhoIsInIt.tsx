import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { ChildChooser } from './fields/ChildChooser';
import { Inline, Stack } from './Stack';
import type { Photo } from '../domain/records/photo';
import { useSave } from '../hooks/useSave';

/** Marks the children in a photo, which is what the privacy gate goes by. */
export function WhoIsInIt({ photo }: { photo: Photo }): ReactNode {
  const save = useSave();
  const nobody = photo.childIds?.length === 0;
  const mark = (childIds: string[] | null): unknown =>
    save([{ collection: 'photos', record: { ...photo, childIds } }], { evenIfReadOnly: true });
  return (
    <Stack gap="s">
      <ChildChooser
        label="Who is in it?"
        value={photo.childIds ?? []}
        onChange={(childIds) => mark(childIds.length > 0 ? childIds : null)}
      />
      <Inline>
        <Chip label="No children" checked={nobody} onPress={() => mark(nobody ? null : [])} />
      </Inline>
    </Stack>
  );
}
