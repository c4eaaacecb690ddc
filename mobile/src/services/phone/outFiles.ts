import { Directory, File, Paths } from 'expo-file-system';
import once from 'lodash/once';

import { newId } from '../../domain/ids';
import type { OutFile, ZipWriter } from '../outputs';

function outbox(): Directory {
  return new Directory(Paths.cache, 'outbox');
}

/** A folder each, so one family's attachment can never be overwritten by the next one's of the same name. */
function newFile(name: string): File {
  const folder = new Directory(outbox(), newId());
  folder.create({ intermediates: true });
  return new File(folder, name);
}

/** Moves a file that a library made, under a random name, to its proper one. */
export async function adopt(uri: string, name: string, mimeType: string): Promise<OutFile> {
  const file = newFile(name);
  await new File(uri).move(file);
  return { name, uri: file.uri, mimeType };
}

export async function discard({ uri }: Pick<OutFile, 'uri'>): Promise<void> {
  const folder = new File(uri).parentDirectory;
  if (folder.exists) folder.delete();
}

export async function tidy(): Promise<void> {
  // The second is where expo-print leaves a job that finished after it was given up on.
  for (const folder of [outbox(), new Directory(Paths.cache, 'Print')]) if (folder.exists) folder.delete();
}

export async function startZip(name: string): Promise<ZipWriter> {
  const file = newFile(`${name}.zip`);
  file.create();
  const handle = file.open();
  const close = once(() => handle.close());
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    async finish() {
      close();
      return { name: `${name}.zip`, uri: file.uri, mimeType: 'application/zip' };
    },
    async abandon() {
      close();
      await discard(file);
    },
  };
}
