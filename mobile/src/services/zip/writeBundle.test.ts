import range from 'lodash/range';

import { photoOf } from '../../../../test/sharing/service';
import { DISK_FULL, explainFailure, TOO_LARGE } from '../../domain/export/failures';

// As on a phone: jszip's browser build, the npm "buffer" package, and no global Buffer.
jest.mock('jszip', () => jest.requireActual('jszip/dist/jszip.min.js'));
jest.mock('buffer', () => jest.requireActual('buffer/index.js'));
const NodeBuffer = Buffer;
Reflect.deleteProperty(globalThis, 'Buffer');
const { writeBundle } = jest.requireActual('./writeBundle');

const PHOTOS = range(20).map((index) => ({ path: `Photos/${index}.jpg`, photo: photoOf(`mia#${index}`) }));
const PHOTO_BYTES = 1000;

function setUp({ files = PHOTOS, diskBytes = Infinity, ...changes } = {}) {
  const disk = { chunks: [], bytes: 0, state: 'untouched' };
  const stop = new AbortController();
  const isHere = (id) => id !== 'lost';
  const writer = {
    async write(chunk) {
      if ((disk.bytes += chunk.length) > diskBytes) throw new Error('write failed: ENOSPC');
      disk.chunks.push(chunk);
    },
    finish: async () => (disk.state = 'finished'),
    abandon: async () => (disk.state = 'deleted'),
  };
  const tools = {
    signal: stop.signal,
    onProgress: jest.fn(),
    photoFiles: {
      uri: async (id) => (isHere(id) ? id : null),
      bytes: async () => new Uint8Array(PHOTO_BYTES).fill(7),
    },
    outputs: {
      freeBytes: async () => diskBytes,
      pdfBytes: async ({ name, pages }) => new TextEncoder().encode(`${name} without ${pages}`),
      startZip: async () => ((disk.state = 'open'), writer),
    },
  };
  const write = () => writeBundle({ name: 'Portfolio', files, estimatedBytes: 0, ...changes }, tools);
  return { disk, stop, write, ...tools };
}

it('writes a sound ZIP without Node’s Buffer, reporting a missing photo and going on', async () => {
  const { disk, write } = setUp({
    files: [
      { path: 'Stories/Hương 小明.pdf', pages: (missingIds) => missingIds },
      { path: 'Photos/lost.jpg', photo: photoOf('lost') },
      PHOTOS[0],
    ],
  });
  expect(await write()).toMatchObject({ count: 2, missing: ['Photos/lost.jpg'] });
  expect(Buffer).not.toBe(NodeBuffer);

  const bytes = Uint8Array.from(NodeBuffer.concat(disk.chunks));
  const zip = await jest.requireMock('jszip').loadAsync(bytes, { checkCRC32: true });
  const [pdf, photo, ...others] = zip.file(/./);
  expect([pdf.name, await pdf.async('string')]).toEqual([
    'Stories/Hương 小明.pdf',
    'Hương 小明 without lost',
  ]);
  expect([photo.name, (await photo.async('uint8array')).length, others]).toEqual([
    'Photos/0.jpg',
    PHOTO_BYTES,
    [],
  ]);
});

it('reads no file until the one before it is on the disk', async () => {
  const { disk, write, onProgress } = setUp();
  const photosOnDisk = [];
  onProgress.mockImplementation((done) => photosOnDisk.push(Math.min(done, disk.bytes / PHOTO_BYTES)));
  await write();
  expect(photosOnDisk).toEqual(range(20));
});

it('stops at once when cancelled, and leaves no file', async () => {
  const { disk, write, stop, onProgress } = setUp();
  onProgress.mockImplementation((done) => done === 3 && stop.abort());
  await expect(write()).rejects.toThrow('cancelled');
  expect([disk.state, onProgress.mock.calls.length]).toEqual(['deleted', 4]);
});

it.each([
  ['it is sure to be too large', { limit: 5000, estimatedBytes: 5001 }, TOO_LARGE, 'untouched'],
  ['it turns out too large', { limit: 5000 }, TOO_LARGE, 'deleted'],
  ['the disk has no room', { diskBytes: 5000, estimatedBytes: 5001 }, DISK_FULL, 'untouched'],
  ['the disk fills', { diskBytes: 5000 }, DISK_FULL, 'deleted'],
])('says why and leaves no file when %s', async (_, options, message, state) => {
  const { disk, write } = setUp(options);
  const said = await write().catch((error) => explainFailure(error.message));
  expect([said, disk.state]).toEqual([message, state]);
});
