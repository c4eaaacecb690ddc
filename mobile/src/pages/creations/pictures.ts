import sumBy from 'lodash/sumBy';

import type { Person, Shot } from './content';
import type { Kit } from './kit';
import { decorated, tappable, together } from '../flow/boxes';
import { drawing, type Flow } from '../flow/flow';
import { frameAspect, gallery, SIDE_CROP, TOP_CROP } from '../flow/gallery';
import { photoIn, type Picture } from '../flow/photo';
import { column, grid, narrowed, row } from '../flow/stacks';
import { headline, paragraph, textIn } from '../flow/text';
import { inset, WHITE, type Box, type Item } from '../page';
import { centreOf, circle, rectangle, roundedPath, shape, squareIn, tilted } from '../shapes';
import { graphemesOf } from '../text/measure';
import { stamp, type Art } from '../themes/art';
import { swatchAt } from '../themes/theme';

export const ROUND = 1000;

/** Art that reaches a known distance from its origin, scaled to sit in the middle of the box. */
export function artIn(box: Box, art: Art, reach: number): Item[] {
  return stamp(art, ...centreOf(box), Math.min(box.width, box.height) / 2 / reach);
}

/** A photo in its frame. Without a photo, the frame holds the theme's emblem. */
export function pictureIn(
  kit: Kit,
  box: Box,
  picture?: Picture,
  top = kit.theme.radius,
  bottom = top,
): Item[] {
  const photo = photoIn(box, picture ?? { photo: { id: '', ...box } }, top, bottom);
  const mount = shape(roundedPath(box, ...photo.corners), { fill: kit.main.soft }, box.x, box.y);
  if (photo.photoId) return [mount, photo];
  return [mount, ...artIn(box, kit.ornaments.emblem, 72)];
}

export function photos(kit: Kit, shots: Shot[], height: number): Flow {
  return gallery(shots, {
    height,
    caption: kit.text.caption,
    paint: (box, picture) => pictureIn(kit, box, picture),
  });
}

/** A picture over its caption, which a tap edits. */
export function captioned(kit: Kit, shot: Shot | undefined, picture: Flow): Flow {
  if (!shot) return picture;
  const caption = paragraph(shot.caption ?? '', { ...kit.text.caption, align: 'center', balanced: true });
  return tappable(shot.part, 'photos', together(column([picture, caption], 5)));
}

/** A frame of about the given shape, as large as the width and `tallest` allow. */
export function shapedFrame(aspect: number, tallest: number, draw: (box: Box) => Item[]): Flow {
  return (width) => {
    const height = Math.min(tallest, width / aspect);
    const used = Math.min(width, height * aspect * TOP_CROP);
    return narrowed(drawing(height, draw, (SIDE_CROP * used) / aspect - height), used)(width);
  };
}

/** A round photo, or the emblem, inside the theme's wreath. */
export function wreathed(kit: Kit, box: Box, picture?: Picture): Item[] {
  const square = squareIn(box);
  return [
    ...artIn(square, kit.ornaments.wreath, 125),
    ...pictureIn(kit, inset(square, square.width * 0.17), picture, ROUND),
  ];
}

/** Takes up spare height on a page with no photos: a wreath when there is plenty, otherwise a sprig. */
export function flourish(kit: Kit): Flow | false {
  const draw = (box: Box): Item[] => {
    if (box.height > 105) return wreathed(kit, box);
    return box.height > 26
      ? stamp(kit.ornaments.sprig, ...centreOf(box), Math.min(1.3, box.height / 40))
      : [];
  };
  return kit.sections.every((section) => section.role !== 'photos') && drawing(kit.grow(0, 130), draw, 200);
}

export function sprig(kit: Kit, height: number): Flow {
  return drawing(height, (box) => stamp(kit.ornaments.sprig, ...centreOf(box), height / 40));
}

/** Fills the foot of a tall panel with a sprig, when its words leave room for one. */
export function tailpiece(kit: Kit): Flow {
  const draw = ({ x, y, width, height }: Box): Item[] =>
    height > 44 ? stamp(kit.ornaments.sprig, x + width / 2, y + height - 18, 0.9) : [];
  return drawing(0, draw, 300);
}

/** A child's round photo, or their initial, in a ring of colour. */
export function portrait(kit: Kit, child: Person, index: number, size: number): Flow {
  const { soft, bright, deep } = swatchAt(kit.theme, index);
  return drawing(size, (room) => {
    const box = squareIn(room);
    const initial = graphemesOf(child.firstName)[0] ?? '';
    return [
      circle(...centreOf(box), box.width * 0.48, {
        fill: soft,
        stroke: bright,
        strokeWidth: box.width * 0.04,
      }),
      ...(child.picture
        ? [photoIn(inset(box, box.width * 0.07), child.picture, ROUND)]
        : textIn(inset(box, box.width * 0.15), initial, {
            ...kit.text.title,
            size: size / 2,
            colour: deep,
            align: 'center',
          })),
    ];
  });
}

/** Something for each child over their name, in even rows. */
export function lineUp(
  kit: Kit,
  size: number,
  above = (child: Person, index: number, side: number): Flow => portrait(kit, child, index, side),
): Flow {
  const { children } = kit;
  const across = Math.ceil(children.length / Math.ceil(children.length / (size > 70 ? 4 : 7))) || 1;
  const name = { ...kit.text.heading, size: Math.max(11, size * 0.22), align: 'center' } as const;
  const cells = children.map((child, index) =>
    together(column([above(child, index, size), headline(child.firstName, name, size * 0.4)], 3)),
  );
  return tappable('children', 'children', narrowed(grid(cells, across, 8), across * (size + 24)));
}

const TILTS = [-2.2, 1.6, -1.1, 2.3, 1.2, -1.8];

/** An instant print, taped up a little crooked, with its caption in handwriting. */
export function snapshot(kit: Kit, shot: Shot, index: number, height: number): Flow {
  const caption = paragraph(shot.caption ?? '', {
    ...kit.text.hand,
    size: kit.grow(12, 16),
    align: 'center',
    balanced: true,
  });
  const print = column(
    [drawing(height, (box) => pictureIn(kit, box, shot, 1), height * (SIDE_CROP - 1)), caption],
    4,
  );
  const taped = decorated(print, [11, 8, shot.caption ? 8 : 16], (room, content) => {
    const box = inset(room, 0, 3);
    const tape = { x: box.x + box.width / 2 - 22, y: box.y - 5, width: 44, height: 15 };
    const items = [
      rectangle({ ...box, x: box.x + 1.5, y: box.y + 2 }, { fill: '#0000001C' }, 2),
      rectangle(box, { fill: WHITE, stroke: kit.theme.line, strokeWidth: 0.4 }, 2),
      ...content,
      ...tilted(
        [rectangle(tape, { fill: `${swatchAt(kit.theme, index).bright}CC`, front: true })],
        tape,
        index % 2 ? -5 : 4,
      ),
    ];
    // A large print turns less, so that its corners stay near where they would have been.
    return tilted(
      items,
      box,
      (TILTS[index % TILTS.length] ?? 0) * Math.min(1, 200 / Math.max(box.width, box.height)),
    );
  });
  return tappable(shot.part, 'photos', together(taped));
}

/** Snapshots in a row, all of one height. Anything else among them takes the place of a wide one. */
export function snapshotRow(kit: Kit, entries: (Shot | Flow)[], tallest: number, firstIndex = 0): Flow {
  const shareOf = (entry: Shot | Flow): number => (typeof entry === 'function' ? 1.6 : frameAspect(entry));
  return (width) => {
    const shares = sumBy(entries, shareOf);
    const borders = entries.length * 30 - 14;
    const height = Math.min(tallest, (width - borders) / shares);
    const cells = entries.map((entry, index) => ({
      flow: typeof entry === 'function' ? entry : snapshot(kit, entry, firstIndex + index, height),
      share: shareOf(entry) + 16 / height,
    }));
    return narrowed(row(cells, 14), shares * height * TOP_CROP + borders)(width);
  };
}
