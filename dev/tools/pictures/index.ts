import { portrait } from './figures';
import { INSIDE } from './inside';
import { OUTSIDE } from './outside';
import { markup, type Art } from './shapes';
import { PICTURE_NAMES, PICTURES, type ChildKey, type PictureName } from '../../demo/pictureList';
import type { Drawing } from '../rasterise';

const SCENES: Partial<Record<PictureName, Art>> = { ...INSIDE, ...OUTSIDE };

/** Scenes are drawn at the size of their thumbnails. */
const ENLARGEMENT = 4;

export const DEMO_PICTURES = PICTURE_NAMES.flatMap((name): Drawing[] => {
  const { width, height } = PICTURES[name];
  const small = { width: width / ENLARGEMENT, height: height / ENLARGEMENT };
  const drawing = {
    viewBox: `0 0 ${small.width} ${small.height}`,
    shapes: markup(SCENES[name] ?? portrait(name as ChildKey)),
  };
  return [
    { ...drawing, width, height, path: `dev/demo/pictures/${name}.jpg` },
    { ...drawing, ...small, path: `dev/demo/pictures/thumbnails/${name}.jpg` },
  ];
});
