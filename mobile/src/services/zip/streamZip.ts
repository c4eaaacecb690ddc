import './provideBuffer';

import JSZip from 'jszip';
import noop from 'lodash/noop';
import once from 'lodash/once';

type ZipEntry = { path: string; read: () => Promise<Uint8Array> };

/**
 * jszip holds every input in memory unless it looks like a Node stream. This one is read only when jszip
 * reaches it.
 */
function lazyStream(read: ZipEntry['read'], fail: (error: unknown) => void): NodeJS.ReadableStream {
  const listeners: Record<string, (bytes?: Uint8Array) => void> = {};
  async function emit(): Promise<void> {
    const bytes = await read();
    listeners.data?.(bytes);
    listeners.end?.();
  }
  const stream = {
    on(event: string, listener: (bytes?: Uint8Array) => void): unknown {
      listeners[event] = listener;
      return stream;
    },
    pause: noop,
    resume: once(() => emit().catch(fail)),
  };
  return stream as unknown as NodeJS.ReadableStream;
}

/** Writes a ZIP with one file in memory at a time. Photos and PDFs are already compressed, so it only stores. */
export async function streamZip(
  entries: ZipEntry[],
  write: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const unwritten: Uint8Array[] = [];
  async function flush(): Promise<void> {
    for (const bytes of unwritten.splice(0)) await write(bytes);
  }
  // A ZIP's times are wall-clock times, but jszip writes them in UTC.
  const date = new Date(Date.now() - new Date().getTimezoneOffset() * 60_000);

  await new Promise<void>((resolve, reject) => {
    const zip = new JSZip();
    for (const { path, read } of entries)
      zip.file(
        path,
        lazyStream(() => flush().then(read), reject),
        { date },
      );
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE' })
      .on('data', (bytes) => unwritten.push(bytes))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  await flush();
}
