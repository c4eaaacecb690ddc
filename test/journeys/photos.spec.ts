import type { Page } from '@playwright/test';

import { button, shown, tap } from '../support/controls';
import { expect, test } from '../support/journey';
import { addChild, openPhotoSources } from '../support/records';

/** Where the stored pixels hold the corner that is top left once upright, by EXIF orientation. */
const RED_CORNERS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 0],
];

/** An EXIF segment with an orientation and a southern GPS latitude. */
function exif(orientation: number) {
  const hex = `457869660000 4d4d002a00000008 0002 0112000300000001000${orientation}0000 882500040000000100000026 00000000 0001 000100020000000253000000 00000000`;
  const body = Buffer.from(hex.replaceAll(' ', ''), 'hex');
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** A photo that, upright, is 1,800 by 90 with a red top left corner. */
async function cameraPhoto(page: Page, corner: number[], orientation: number) {
  const base64 = await page.evaluate(
    ([x, y, width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d');
      pen.fillStyle = 'red';
      pen.fillRect((x * width) / 2, (y * height) / 2, width / 2, height / 2);
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    [...corner, ...(orientation > 4 ? [90, 1800] : [1800, 90])],
  );
  const jpeg = Buffer.from(base64, 'base64');
  return {
    name: `${orientation}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([jpeg.subarray(0, 2), exif(orientation), jpeg.subarray(2)]),
  };
}

function storedPhotos(page: Page, uid: string) {
  return page.evaluate(async (folder) => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('fairywren-photos'));
    const blobs = await answer(
      database
        .transaction('files')
        .objectStore('files')
        .getAll(IDBKeyRange.bound(folder, `${folder}~`)),
    );
    return Promise.all(
      blobs.map(async (blob) => {
        const bitmap = await createImageBitmap(blob);
        const pen = new OffscreenCanvas(1, 1).getContext('2d');
        pen.drawImage(bitmap, 0, 0);
        return {
          size: `${bitmap.width}x${bitmap.height}`,
          upright: pen.getImageData(0, 0, 1, 1).data[0] > 200,
          metadata: (await blob.text()).includes('Exif'),
        };
      }),
    );
  }, uid);
}

test('photos in all eight orientations are stored upright with no metadata, and a damaged one is named', async ({
  emptyPage: page,
  account,
}) => {
  const photos = await Promise.all(RED_CORNERS.map((corner, index) => cameraPhoto(page, corner, index + 1)));
  await addChild(page);
  await tap(page, 'Observe Mia');
  await openPhotoSources(page);
  const [album] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Photo album')]);
  await album.setFiles([
    ...photos,
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no') },
  ]);

  await expect(button(page, 'Photo 8')).toBeVisible();
  await expect(shown(page, /^1 photo couldn’t be added/)).toBeVisible();
  expect(await storedPhotos(page, account.uid)).toEqual(
    photos.flatMap(() => ['1600x80', '400x20'].map((size) => ({ size, upright: true, metadata: false }))),
  );
});
