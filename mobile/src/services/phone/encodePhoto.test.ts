import { ImageManipulator } from 'expo-image-manipulator';

import { encodePhoto } from './encodePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Decodes any file as a picture of this size. It returns the native objects that are still held. */
function decodingAs(size) {
  const held = new Set();
  const hold = (shared) => held.add(shared) && Object.assign(shared, { release: () => held.delete(shared) });
  ImageManipulator.manipulate.mockImplementation((source) => {
    let { width, height } = typeof source === 'string' ? size : source;
    return hold({
      resize(to) {
        [width, height] = [
          to.width ?? (width * to.height) / height,
          to.height ?? (height * to.width) / width,
        ];
      },
      renderAsync: async () =>
        hold({
          width,
          height,
          saveAsync: async ({ format }) => ({ width, height, uri: `${width}x${height}.${format}` }),
        }),
    });
  });
  return held;
}

test.each([
  [{ width: 3000, height: 4000 }, false, '1200x1600.jpeg', '300x400.jpeg'],
  [{ width: 800, height: 600 }, false, '800x600.jpeg', '400x300.jpeg'],
  [{ width: 1200, height: 600 }, true, '600x300.png', '400x200.png'],
])('a picture of %j is written afresh, never enlarged, and let go of', async (size, png, full, thumbnail) => {
  const held = decodingAs(size);
  expect((await encodePhoto('file:///picked.heic', png)).uris).toEqual({ full, thumbnail });
  expect(held.size).toBe(0);
});
