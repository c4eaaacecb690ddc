import { useEffect, useState } from 'react';

import { useAppSelector } from './useRecords';
import { useSession } from './useSession';
import type { PhotoSize } from '../services/photos';
import { selectRecord } from '../store/selectors';

/** A photo's address: undefined while it loads, and null when it cannot be had on this device. */
export function usePhotoUri(photoId: string, size: PhotoSize): string | null | undefined {
  const { photoFiles } = useSession();
  const [found, setFound] = useState<{ photoId: string; uri: string | null }>();
  // A missing photo is looked for again when it has been uploaded, or the network is back.
  const source = useAppSelector(
    (state) => state.syncActivity.online !== false && selectRecord(state, 'photos', photoId)?.mediaKey,
  );
  useEffect(() => {
    let wanted = true;
    void photoFiles.uri(photoId, size).then((uri) => wanted && setFound({ photoId, uri }));
    return () => {
      wanted = false;
    };
  }, [photoFiles, photoId, size, source]);
  return found?.photoId === photoId ? found.uri : undefined;
}
