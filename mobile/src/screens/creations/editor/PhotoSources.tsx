import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { PhotoAdder } from '../../../components/fields/PhotoAdder';
import { Sheet } from '../../../components/Sheet';
import { Inline } from '../../../components/Stack';
import { countOf } from '../../../domain/text';
import type { PhotoImportOptions } from '../../../hooks/usePhotoImport';
import { useAppSelector } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { selectSnapshotsOf } from '../../../store/creationSources';
import { selectChildren } from '../../../store/people';
import { ChildStrip } from '../ChildStrip';
import { SnapshotGrid } from '../SnapshotGrid';

type Props = Omit<PhotoImportOptions, 'childIds'> & {
  label: string;
  /** The one child whom the photos are for, if there is only one. */
  childId?: string;
  /** Already on the page, so not offered again. */
  usedIds?: string[];
  /** Another button, to share the row. */
  beside?: ReactNode;
};

function RecordPhotosSheet({
  childId,
  usedIds,
  room,
  onAdd,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const { store } = useSession();
  const children = useAppSelector(selectChildren).filter(({ id, active }) => active || id === childId);
  const [whose, setWhose] = useState(childId);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const snapshots = useMemo(() => selectSnapshotsOf(store.getState(), whose), [store, whose]);

  function add(chosen: string[]): void {
    onClose();
    onAdd(chosen);
  }

  return (
    <Sheet
      title={room === 1 ? 'Choose a photo' : `Choose up to ${room} photos`}
      onClose={onClose}
      header={<ChildStrip options={children} value={whose} onChange={setWhose} />}
      footer={
        room > 1 && (
          <Button
            label={
              photoIds.length > 0 ? `Add ${countOf(photoIds.length, 'photo')}` : 'Tick the photos to add'
            }
            disabled={photoIds.length === 0}
            onPress={() => add(photoIds)}
          />
        )
      }
    >
      <SnapshotGrid
        key={whose}
        snapshots={snapshots.filter(({ photoId }) => !usedIds?.includes(photoId))}
        value={photoIds}
        onChange={room === 1 ? add : setPhotoIds}
        most={room}
        empty="There are no other photos in these observations and daily records."
      />
    </Sheet>
  );
}

/** A button that adds photos from the camera, the album or the children's records. */
export function PhotoSources(props: Props): ReactNode {
  const { label, childId, editor, place, room, onAdd, beside } = props;
  const [browsing, setBrowsing] = useState(false);
  return (
    <>
      <PhotoAdder
        {...{ editor, place, room, onAdd }}
        childIds={childId ? [childId] : null}
        moreSources={[
          {
            label: 'Children’s records',
            detail: 'Photos you already have here',
            icon: 'albums',
            onPress: () => setBrowsing(true),
          },
        ]}
      >
        {(open, busy) => (
          <Inline>
            {beside}
            <Button label={label} icon="camera" variant="soft" small grow busy={busy} onPress={open} />
          </Inline>
        )}
      </PhotoAdder>
      {browsing && <RecordPhotosSheet {...props} onClose={() => setBrowsing(false)} />}
    </>
  );
}
