import { useEffect, useState } from 'react';

import type { EditorControls } from './useEditor';
import { useLatest } from './useLatest';
import { useAppSelector } from './useRecords';
import { useServices, useSession } from './useSession';
import type { PhotoMarks } from '../domain/records/photo';
import { countOf } from '../domain/text';
import type { PhotoSource } from '../services/photos';
import { photoErrandSet } from '../store/device';
import { importPhotos } from '../store/importPhotos';

export type PhotoImportOptions = PhotoMarks & {
  editor: Pick<EditorControls, 'draftKey' | 'stepOut'>;
  /** Tells apart two places for photos in one form. */
  place?: string;
  /** How many more photos fit. */
  room: number;
  onAdd: (photoIds: string[]) => void;
};

type Trouble = { message: string; denied?: boolean };

const DENIED: Trouble = {
  message:
    'Fairywren isn’t allowed to use the camera. You can allow it in Settings, or save without a photo.',
  denied: true,
};

export function usePhotoImport({ editor, place = '', room, onAdd, ...marks }: PhotoImportOptions): {
  pick: (source: PhotoSource) => Promise<void>;
  busy: boolean;
  trouble?: Trouble;
} {
  const { photoPicker, encodePhoto } = useServices();
  const { store, flush, photoFiles } = useSession();
  const [busy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<Trouble>();
  const add = useLatest(onAdd);
  const target = `${editor.draftKey}/${place}`;
  const recoveredIds = useAppSelector(({ device }) =>
    device.photoErrand?.target === target ? device.photoErrand.recoveredIds : undefined,
  );

  useEffect(() => {
    if (!recoveredIds) return;
    store.dispatch(photoErrandSet(null));
    add.current(recoveredIds);
  }, [recoveredIds, store, add]);

  async function fetchFrom(source: PhotoSource): Promise<Trouble | undefined> {
    store.dispatch(photoErrandSet({ target, marks }));
    await flush();
    const uris = await photoPicker.pick(source, room);
    if (uris === 'denied') return DENIED;

    setBusy(true);
    const photoIds = await store.dispatch(importPhotos(uris, marks, { encodePhoto, photoFiles }));
    if (photoIds.length > 0) add.current(photoIds);
    const lost = uris.length - photoIds.length;
    if (lost === 0) return undefined;
    return {
      message: `${countOf(lost, 'photo')} couldn’t be added. The file may be damaged, or this device may be full.`,
    };
  }

  const pick = (source: PhotoSource): Promise<void> =>
    editor.stepOut(async () => {
      const refused = {
        message: `The ${source} wouldn’t open. Check that Fairywren is allowed to use it.`,
        denied: true,
      };
      setTrouble(await fetchFrom(source).catch(() => refused));
      setBusy(false);
      store.dispatch(photoErrandSet(null));
    });

  return { pick, busy, trouble };
}
