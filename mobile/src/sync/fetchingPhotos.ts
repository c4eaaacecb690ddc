import { PHOTO_SIZES, type PhotoFiles, type PhotoSize } from '../services/photos';
import type { Services } from '../services/services';
import { selectRecord } from '../store/selectors';
import type { AppStore } from '../store/state';

type Read<T> = (photoId: string, size: PhotoSize) => Promise<T | null>;

/** The same files, except that reading a photo that is missing first brings it back from `MediaStore`. */
export function fetchingPhotos(
  files: PhotoFiles,
  store: AppStore,
  { mediaStore, encodePhoto }: Pick<Services, 'mediaStore' | 'encodePhoto'>,
): PhotoFiles {
  const keyOf = (photoId: string): string | undefined =>
    selectRecord(store.getState(), 'photos', photoId)?.mediaKey;
  let lastFetch = Promise.resolve();

  async function bringBack(photoId: string, size: PhotoSize): Promise<void> {
    const { mediaKey, png } = selectRecord(store.getState(), 'photos', photoId) ?? {};
    const offline = store.getState().syncActivity.online === false;
    if (!mediaStore || !mediaKey || offline || (await files.uri(photoId, size))) return;
    const { uris } = await encodePhoto(await mediaStore.get(mediaKey), png);
    for (const each of PHOTO_SIZES) await files.keep(photoId, each, uris[each]);
    if (!keyOf(photoId)) await files.remove(photoId);
  }

  function fetching<T>(read: Read<T>): Read<T> {
    return async (photoId, size) => {
      const here = await read(photoId, size);
      if (here !== null || !keyOf(photoId)) return here;
      // One at a time, to spare memory and so that no photo is fetched twice.
      lastFetch = lastFetch.then(() => bringBack(photoId, size)).catch(() => undefined);
      return lastFetch.then(() => read(photoId, size));
    };
  }

  return { ...files, uri: fetching(files.uri), bytes: fetching(files.bytes), base64: fetching(files.base64) };
}
