import { photoIn } from './photo';

const FRAME = { x: 10, y: 10, width: 100, height: 100 };
const photo = { id: 'wide', width: 400, height: 200 };

test('a photo fills its frame in its own proportions', () => {
  expect(photoIn(FRAME, { photo }).image).toEqual({ x: -50, y: 0, width: 200, height: 100 });
});

test('her chosen point moves to the middle, but no further than the photo’s edge', () => {
  expect(photoIn(FRAME, { photo, crop: { x: 0.25, y: 1, zoom: 2 } }).image).toEqual({
    x: -50,
    y: -100,
    width: 400,
    height: 200,
  });
});

test('the crop of a rotated photo is measured on the photo as she sees it', () => {
  const { image } = photoIn(FRAME, { photo, rotation: 90, crop: { x: 0.5, y: 0, zoom: 1 } });
  expect([image.x + image.width / 2, image.y + image.height / 2]).toEqual([50, 100]);
});
