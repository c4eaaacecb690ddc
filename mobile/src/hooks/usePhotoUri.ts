import { useEffect, useState } from 'react';

import type { PhotoSize } from '../services/photos';
import { useSession } from './useSession';

/** A photo's address: undefined while it loads, and null when it is not on this device. */
export function usePhotoUri(photoId: string, size: PhotoSize): string | null | undefined {
  const { photoFiles } = useSession();
  const [found, setFound] = useState<{ photoId: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    void photoFiles.uri(photoId, size).then((uri) => wanted && setFound({ photoId, uri }));
    return () => {
      wanted = false;
    };
  }, [photoFiles, photoId, size]);
  return found?.photoId === photoId ? found.uri : undefined;
}
