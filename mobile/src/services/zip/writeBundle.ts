import { breathe } from '../../domain/export/breathe';
import type { Bundle, BundleFile } from '../../domain/export/bundle';
import { DISK_FULL, TOO_LARGE } from '../../domain/export/failures';
import type { Page } from '../../pages/page';
import type { OutFile, Outputs } from '../outputs';
import type { PhotoFiles } from '../photos';
import { streamZip } from './streamZip';

type Tools = {
  outputs: Pick<Outputs, 'pdfBytes' | 'startZip' | 'freeBytes'>;
  photoFiles: PhotoFiles;
  signal: AbortSignal;
  onProgress: (done: number, total: number) => void;
};

/** `missing` has the path of each photo that could not be read. */
export type Written = { file: OutFile; count: number; bytes: number; missing: string[] };

/** Makes the ZIP. If it is cancelled or fails, it rejects and leaves no file behind. */
export async function writeBundle(bundle: Bundle<Page[]>, tools: Tools): Promise<Written> {
  const { outputs, photoFiles, signal, onProgress } = tools;
  const { limit = Infinity } = bundle;
  if (bundle.estimatedBytes > limit) throw new Error(TOO_LARGE);
  if (bundle.estimatedBytes > (await outputs.freeBytes())) throw new Error(DISK_FULL);

  const missing = new Map<string, string>();
  for (const [index, file] of bundle.files.entries()) {
    if (index % 50 === 0) await pause();
    const isAbsent = 'photo' in file && !(await photoFiles.uri(file.photo.id, 'full').catch(() => null));
    if (isAbsent) missing.set(file.photo.id, file.path);
  }
  const files = bundle.files.filter((file) => !('photo' in file && missing.has(file.photo.id)));

  async function pause(): Promise<void> {
    await breathe();
    if (signal.aborted) throw new Error('The export was cancelled.');
  }

  async function read(file: BundleFile<Page[]>, index: number): Promise<Uint8Array> {
    await pause();
    onProgress(index, files.length);
    if ('text' in file) return new TextEncoder().encode(file.text([...missing.keys()]));
    if ('pages' in file) {
      const name = file.path.replace(/^.*\/|\.pdf$/g, '');
      return outputs.pdfBytes({ name, pages: file.pages([...missing.keys()]), photoFiles });
    }
    // She is still using the app, so the photo may have been deleted since it was looked for.
    const photo = await photoFiles.bytes(file.photo.id, 'full').catch(() => null);
    if (!photo) missing.set(file.photo.id, file.path);
    return photo ?? new Uint8Array();
  }

  const writer = await outputs.startZip(bundle.name);
  let bytes = 0;
  try {
    await streamZip(
      files.map((file, index) => ({ path: file.path, read: () => read(file, index) })),
      (chunk) =>
        (bytes += chunk.length) > limit ? Promise.reject(new Error(TOO_LARGE)) : writer.write(chunk),
    );
    await pause();
    return { file: await writer.finish(), count: files.length, bytes, missing: [...missing.values()] };
  } catch (error) {
    await writer.abandon();
    throw error;
  }
}
