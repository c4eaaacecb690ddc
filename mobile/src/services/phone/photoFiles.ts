import { Directory, File, Paths } from 'expo-file-system';

import { PHOTO_SIZES, type PhotoFiles, type PhotoSize } from '../photos';

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

/** Paths are worked out on each use, because iOS moves the documents folder when the app updates. */
export function phonePhotoFiles(uid: string): PhotoFiles {
  const folder = (): Directory => new Directory(Paths.document, 'photos', uid);
  const fileOf = (photoId: string, size: PhotoSize): File => new File(folder(), `${photoId}-${size}.jpg`);

  function existing(photoId: string, size: PhotoSize): File | undefined {
    const file = fileOf(photoId, size);
    return file.exists ? file : undefined;
  }

  return {
    async keep(photoId, size, temporaryUri) {
      folder().create({ intermediates: true, idempotent: true });
      await new File(temporaryUri).move(fileOf(photoId, size), { overwrite: true });
      return fileOf(photoId, size).size;
    },
    discard: async (temporaryUri) => deleteIfPresent(new File(temporaryUri)),
    uri: async (photoId, size) => existing(photoId, size)?.uri ?? null,
    bytes: async (photoId, size) => existing(photoId, size)?.bytes() ?? null,
    base64: async (photoId, size) => existing(photoId, size)?.base64() ?? null,
    remove: async (photoId) => PHOTO_SIZES.forEach((size) => deleteIfPresent(fileOf(photoId, size))),
    removeAll: async () => deleteIfPresent(folder()),
  };
}
