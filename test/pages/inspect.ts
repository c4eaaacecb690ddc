import { CLEAR_EDGE, layersOf, type Box, type Page } from '../../mobile/src/pages/page';
import { turned } from '../../mobile/src/pages/shapes';

type Tilted = Box & { tilt?: number };

const TOLERANCE = 0.5;

export function linesOf(pages: Page[]) {
  return pages.flatMap((page) => layersOf(page).lines);
}

export function textOf(pages: Page[]) {
  return linesOf(pages)
    .map((line) => line.text)
    .join(' ');
}

/** The upright box around an item, as seen by someone whose head is tilted by the given angle. */
function boundsOf({ x, y, width, height, tilt = 0 }: Tilted, view = 0) {
  const corners = [0, width].flatMap((across) =>
    [0, height].map((down) => {
      const [dx, dy] = turned(across, down, tilt);
      return turned(x + dx, y + dy, -view);
    }),
  );
  const [xs, ys] = [corners.map(([each]) => each), corners.map(([, each]) => each)];
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

function overlap(first: Tilted, second: Tilted) {
  if (Math.abs(first.y - second.y) > first.height + second.height + 20) return false;
  return [first.tilt, second.tilt].every((view) => {
    const [a, b] = [boundsOf(first, view), boundsOf(second, view)];
    return Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > TOLERANCE;
  });
}

/** Text or photos that stray into the margin or lie on one another, and photos that leave their frames bare. */
export function faultsOf(pages: Page[], margin = CLEAR_EDGE) {
  return pages.flatMap((page, index) => {
    const { lines, photos } = layersOf(page);
    const things = [...lines, ...photos.map((photo) => ({ ...photo, text: `photo ${photo.photoId}` }))];
    const faults = things.flatMap((thing, position) => {
      const { left, right, top, bottom } = boundsOf(thing);
      const isInside = Math.min(left, top, page.width - right, page.height - bottom) >= margin - TOLERANCE;
      const isStepNumber = /^\d+$/.test(thing.text);
      const under = things
        .slice(position + 1)
        .filter((other) => !(isStepNumber && other.kind === 'photo') && overlap(thing, other));
      return [
        ...(isInside ? [] : [`"${thing.text}" is in the margin`]),
        ...under.map((other) => `"${thing.text}" overlaps "${other.text}"`),
      ];
    });
    for (const { image, rotation, width, height, photoId } of photos) {
      const [across, down] = rotation % 180 ? [image.height, image.width] : [image.width, image.height];
      const [x, y] = [image.x + image.width / 2, image.y + image.height / 2];
      const overhang = Math.min(across / 2 - x, x + across / 2 - width, down / 2 - y, y + down / 2 - height);
      if (!(overhang > -TOLERANCE && Math.min(width, height) > 4))
        faults.push(`photo ${photoId} does not fill a frame`);
    }
    return faults.map((fault) => `page ${index + 1}: ${fault}`);
  });
}

const squash = (text: string) =>
  text
    .toUpperCase()
    .normalize('NFC')
    .replace(/[\s“”]/g, '');

/** The typed lines that cannot be read, letter for letter and in order, from the printed ones. */
export function lostFrom(pages: Page[], texts: string[]) {
  const printed = linesOf(pages).map((line) => squash(line.text));
  return texts
    .flatMap((text) => text.split('\n'))
    .filter((typed) => {
      const remainders = new Set([squash(typed)]);
      for (const line of printed) {
        for (const rest of [...remainders]) {
          if (line.includes(rest)) return false;
          if (rest.startsWith(line)) remainders.add(rest.slice(line.length));
        }
      }
      return true;
    });
}
