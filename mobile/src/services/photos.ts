export type PhotoSource = 'camera' | 'album';
export type PhotoSize = 'full' | 'thumbnail';

export type PhotoPicker = {
  /** The addresses of what she chose, none if she cancelled. */
  pick: (source: PhotoSource, limit: number) => Promise<string[] | 'denied'>;
  /** What she chose just before the system ended the app. It can be had once. */
  recover: () => Promise<string[]>;
  openSettings: () => Promise<void>;
};

export type EncodedPhoto = { width: number; height: number; uris: Record<PhotoSize, string> };

/** Makes upright JPEGs, or small PNGs, with no metadata, as temporary files. */
export type PhotoEncoder = (uri: string, png?: boolean) => Promise<EncodedPhoto>;

/** One account's photos on this device. Reads give null for a photo that is not here. */
export type PhotoFiles = {
  /** Moves a temporary file in, and gives its size in bytes. */
  keep: (photoId: string, size: PhotoSize, temporaryUri: string) => Promise<number>;
  /** Deletes a temporary file, such as the picker's, which still holds where it was taken. */
  discard: (temporaryUri: string) => Promise<void>;
  uri: (photoId: string, size: PhotoSize) => Promise<string | null>;
  bytes: (photoId: string, size: PhotoSize) => Promise<Uint8Array | null>;
  base64: (photoId: string, size: PhotoSize) => Promise<string | null>;
  remove: (photoId: string) => Promise<void>;
  removeAll: () => Promise<void>;
};

export const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];

export const JPEG_QUALITY = 0.75;

/** In pixels. */
export function longestSideOf(size: PhotoSize, png: boolean): number {
  if (size === 'thumbnail') return 400;
  return png ? 600 : 1600;
}
