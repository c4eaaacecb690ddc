import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { PHOTO_SIZES, type PhotoFiles, type PhotoSize } from '../../mobile/src/services/photos';

const files = createStore('fairywren-photos', 'files');
const addresses = new Map<string, string>();

function base64Of(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function forget(unwanted: string[]): Promise<void> {
  for (const key of unwanted) {
    URL.revokeObjectURL(addresses.get(key) ?? '');
    addresses.delete(key);
  }
  return delMany(unwanted, files);
}

export function browserPhotoFiles(uid: string): PhotoFiles {
  const keyOf = (photoId: string, size: PhotoSize): string => `${uid}/${photoId}/${size}`;

  async function read<T>(key: string, convert: (blob: Blob) => T | Promise<T>): Promise<T | null> {
    const blob = await get<Blob>(key, files);
    return blob ? convert(blob) : null;
  }

  return {
    async keep(photoId, size, temporaryUri) {
      const blob = await (await fetch(temporaryUri)).blob();
      await set(keyOf(photoId, size), blob, files);
      URL.revokeObjectURL(temporaryUri);
      return blob.size;
    },
    discard: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
    async uri(photoId, size) {
      const key = keyOf(photoId, size);
      if (!addresses.has(key))
        await read(key, (blob) => addresses.set(key, addresses.get(key) ?? URL.createObjectURL(blob)));
      return addresses.get(key) ?? null;
    },
    bytes: (photoId, size) =>
      read(keyOf(photoId, size), async (blob) => new Uint8Array(await blob.arrayBuffer())),
    base64: (photoId, size) => read(keyOf(photoId, size), base64Of),
    remove: (photoId) => forget(PHOTO_SIZES.map((size) => keyOf(photoId, size))),
    removeAll: async () => forget((await keys<string>(files)).filter((key) => key.startsWith(`${uid}/`))),
  };
}
