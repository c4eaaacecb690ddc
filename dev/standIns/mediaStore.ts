import { newId } from '../../mobile/src/domain/ids';
import type { MediaStore } from '../../mobile/src/services/mediaStore';
import type { DeviceServices } from '../../mobile/src/services/services';

export type MediaMode = 'working' | 'slow' | 'failing' | 'refusing';

const SLOW_MS = 10_000;

/** Keeps its copies on this device, apart from any account's photos, so no other device can fetch them. */
export function createLocalMediaStore(
  { photoFilesOf, encodePhoto }: Pick<DeviceServices, 'photoFilesOf' | 'encodePhoto'>,
  mode: () => MediaMode,
): MediaStore {
  const files = photoFilesOf('media-store');

  async function answer(): Promise<void> {
    if (mode() === 'failing') throw new Error('The photo store cannot be reached');
    if (mode() === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  }

  return {
    async put(localUri) {
      await answer();
      if (mode() === 'refusing') throw new Error('The photo store refused the upload');
      const key = newId();
      // Keeping a file moves it, so what is kept is a fresh copy.
      const { uris } = await encodePhoto(localUri);
      await files.keep(key, 'full', uris.full);
      await files.discard(uris.thumbnail);
      return key;
    },
    async get(key) {
      await answer();
      const uri = await files.uri(key, 'full');
      if (!uri) throw new Error('That photo was uploaded from another device');
      return uri;
    },
    remove: (key) => answer().then(() => files.remove(key)),
  };
}
