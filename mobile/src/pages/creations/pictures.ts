import { hasPhotos, solePicture, type Person, type Section, type Shot } from './content';
import type { Kit } from './kit';
import { polkaDots } from './patterns';
import { tappable, together } from '../flow/boxes';
import { drawing, type Flow } from '../flow/flow';
import { gallery, SIDE_CROP, TOP_CROP } from '../flow/gallery';
import { photoIn, type Picture } from '../flow/photo';
import { column, grid, narrowed } from '../flow/stacks';
import { headline, paragraph, textIn } from '../flow/text';
import { inset, WHITE, type Box, type Item } from '../page';
import { centreOf, circle, rectangle, roundedPath, shape, squareIn, tilted } from '../shapes';
import { graphemesOf } from '../text/measure';
import { filled, oval, stamp, type Art } from '../themes/art';
import { swatchAt } from '../themes/theme';

export const ROUND = 1000;

/** Art that reaches a known distance from its origin, scaled to sit in the middle of the box. */
export function artIn(box: Box, art: Art, reach: number): Item[] {
  return stamp(art, ...centreOf(box), Math.min(box.width, box.height) / 2 / reach);
}

const HILLS_AND_SUN = `M-46 30L-20 -8Q-16 -13 -12 -8L6 17L17 4Q21 0 25 4L46 30Z${oval(22, -21, 10)}`;

/** A photo in its frame. The frame holds a sign for one that is yet to come, or the theme's emblem for none. */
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
  return [mount, ...artIn(box, picture ? filled(HILLS_AND_SUN, kit.main.bright) : kit.ornaments.emblem, 72)];
}

/** A picture with a white border. */
export function bordered(
  kit: Kit,
  box: Box,
  picture: Picture | undefined,
  top = kit.theme.radius,
  bottom = kit.theme.radius,
): Item[] {
  const border = shape(
    roundedPath(box, Math.min(top + 5, box.width / 2), bottom + 5),
    { fill: WHITE },
    box.x,
    box.y,
  );
  const shadow = { ...border, y: box.y + 2, fill: '#000000', opacity: 0.12 };
  return [shadow, border, ...pictureIn(kit, inset(box, 7), picture, top, bottom)];
}

/** A photo on its own stands off a block of colour or, when it leaves room at the sides, lies on a dotted mat. */
function featured(kit: Kit, box: Box, picture: Picture, width: number): Item[] {
  const slack = (width - box.width) / 2;
  if (slack > 20) {
    return [
      ...polkaDots(inset(box, -slack, 0), kit.main.bright, kit.theme.radius),
      ...tilted(bordered(kit, inset(box, 10), picture, 1, 1), box, -2),
    ];
  }
  const photo = { ...box, width: box.width - 8, height: box.height - 8 };
  return [
    rectangle({ ...photo, x: box.x + 8, y: box.y + 8 }, { fill: kit.second.bright }, kit.theme.radius),
    ...pictureIn(kit, photo, picture),
  ];
}

/** Photos from any number of blocks in one arrangement. A tap on one edits the block that it came from. */
export function photos(kit: Kit, shots: Shot[], height: number): Flow {
  return (width) =>
    gallery(shots, {
      height,
      caption: kit.text.caption,
      paint: (box, picture) => [
        ...(shots.length === 1 && width > 400
          ? featured(kit, box, picture, width)
          : pictureIn(kit, box, picture)),
        ...shots
          .filter((shot) => shot === picture && shot.part !== shots[0]?.part)
          .map(({ part }): Item => ({ kind: 'region', part, name: 'photos', ...box })),
      ],
    })(width);
}

/** All the photos of the sections together, or a flourish when there are none. */
export function illustration(kit: Kit, sections: Section[], height: number): Flow {
  const shots = sections.flatMap((section) => section.shots);
  return shots[0] ? tappable(shots[0].part, 'photos', photos(kit, shots, height)) : column([flourish(kit)]);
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
    ...artIn(square, kit.ornaments.wreath(), 125),
    ...pictureIn(kit, inset(square, square.width * 0.17), picture, ROUND),
  ];
}

/**
 * Takes up spare height on a page with no photos: a wreath when there is plenty, otherwise a sprig. In a
 * story about one child, the wreath holds their portrait.
 */
export function flourish(kit: Kit): Flow | false {
  const picture = kit.template.kind === 'story' ? solePicture(kit) : undefined;
  const draw = (box: Box): Item[] => {
    if (box.height > 105) return wreathed(kit, box, picture);
    return box.height > 26
      ? stamp(kit.ornaments.sprig, ...centreOf(box), Math.min(1.3, box.height / 40))
      : [];
  };
  return !hasPhotos(kit) && drawing(kit.grow(0, 190), draw, 150);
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
