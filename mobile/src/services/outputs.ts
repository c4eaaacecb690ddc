import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { PhotoFiles } from './photos';
import { assetsOf, type FontName, type Page } from '../pages/page';
import type { PageAssets } from '../pages/svg';

/** A temporary file, under the name that its reader will see. */
export type OutFile = { name: string; uri: string; mimeType: string };

/** Pages, the photos to draw them with, and a file name without its extension. */
export type Printable = { name: string; pages: Page[]; photoFiles: PhotoFiles };

export type Message = { to: string[]; subject: string; body: string; file: OutFile };

export type ZipWriter = {
  write: (bytes: Uint8Array) => Promise<void>;
  finish: () => Promise<OutFile>;
  /** Deletes what has been written. */
  abandon: () => Promise<void>;
};

/** Every way out of the app. None can tell whether she went on to send, so none says so. */
export type Outputs = {
  pdf: (printable: Printable) => Promise<OutFile>;
  /** A PDF that leaves no file behind. */
  pdfBytes: (printable: Printable) => Promise<Uint8Array>;
  /** One JPEG of the pages, which `view` must be showing one above the other. */
  image: (printable: Printable, view: RefObject<View | null>) => Promise<OutFile>;
  print: (printable: Printable) => Promise<void>;
  share: (file: OutFile) => Promise<void>;
  /** These two open a composer, or give false when the device has none. */
  mail: (message: Message) => Promise<boolean>;
  sms: (message: Message) => Promise<boolean>;
  startZip: (name: string) => Promise<ZipWriter>;
  freeBytes: () => Promise<number>;
  discard: (file: OutFile) => Promise<void>;
  /** Deletes every temporary file. Another app may read one long after it was shared, so they wait for this. */
  tidy: () => Promise<void>;
};

/** Reads the fonts and photos that the pages are drawn with. */
export async function loadAssets(
  { pages, photoFiles }: Printable,
  readFont: (font: FontName) => Promise<string>,
): Promise<PageAssets> {
  const { fonts, photoIds } = assetsOf(pages);
  const assets: PageAssets = { fonts: {}, photos: {} };
  for (const font of fonts) assets.fonts[font] = await readFont(font);
  for (const id of photoIds) assets.photos[id] = (await photoFiles.base64(id, 'full')) ?? undefined;
  return assets;
}
