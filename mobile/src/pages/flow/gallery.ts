import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import type { Box, Item } from '../page';
import { together } from './boxes';
import { drawing, NOTHING, type Flow } from './flow';
import { aspectOf, type Picture } from './photo';
import { column, narrowed, row } from './stacks';
import { paragraph, type TextStyle } from './text';

type GalleryStyle = {
  /** The height to aim for, for up to twelve photos. */
  height: number;
  caption: TextStyle;
  paint: (frame: Box, picture: Picture) => Item[];
};

/** A way to set some photos, with its height and each photo's area when it is one unit wide and uncropped. */
type Arrangement = { height: number; areas: number[]; build: (unit: number, give: number) => Flow };

const GAP = 8;
const CAPTION_GAP = 4;
/** How much taller than its photo a frame may be. More would cut off children who stand at the sides. */
export const SIDE_CROP = 1.14;
/** How much wider. There is usually more sky and floor to spare. */
export const TOP_CROP = 1.25;
/** Any smaller and a photo is a postage stamp. */
const SMALLEST_SIDE = 110;
/** Fits a landscape page. */
const MAX_HEIGHT = 400;

/** Panoramas and tall screenshots are cropped to a shape that can sit beside others. */
export function frameAspect(picture: Picture): number {
  return clamp(aspectOf(picture), 0.66, 1.9);
}

function frame(picture: Picture, wanted: number, give: number, style: GalleryStyle): Flow {
  const height = Math.min(wanted, MAX_HEIGHT);
  return drawing(height, (box) => style.paint(box, picture), wanted * (1 + give) - height);
}

function captionOf(picture: Picture, style: GalleryStyle): Flow {
  return paragraph(picture.caption ?? '', style.caption);
}

/** The list cut into rows of as near one length as can be, the longer ones first. */
export function evenRows<T>(all: T[], count: number): T[][] {
  const start = (index: number): number => Math.ceil((index * all.length) / count);
  return range(count).map((index) => all.slice(start(index), start(index + 1)));
}

/** Every way to cut a list into rows, keeping its order. */
function cuts(pictures: Picture[]): Picture[][][] {
  if (pictures.length === 0) return [[]];
  return pictures
    .slice(0, 5)
    .flatMap((_, last) =>
      cuts(pictures.slice(last + 1)).map((rest) => [pictures.slice(0, last + 1), ...rest]),
    );
}

function inRows(rows: Picture[][], style: GalleryStyle): Arrangement {
  const heightOf = (pictures: Picture[]): number => 1 / sumBy(pictures, frameAspect);
  const across = (pictures: Picture[], flowOf: (picture: Picture) => Flow): Flow =>
    row(
      pictures.map((picture) => ({ flow: flowOf(picture), share: frameAspect(picture) })),
      GAP,
    );
  return {
    height: sumBy(rows, heightOf),
    areas: rows.flatMap((each) => each.map((picture) => frameAspect(picture) * heightOf(each) ** 2)),
    build: (unit, give) => {
      const strips = rows.map((each) => {
        const frames = across(each, (picture) => frame(picture, heightOf(each) * unit, give, style));
        return together(column([frames, across(each, (picture) => captionOf(picture, style))], CAPTION_GAP));
      });
      return column(strips, GAP);
    },
  };
}

/** One large photo with the others stacked beside it. */
function featuring(first: Picture, others: Picture[], style: GalleryStyle): Arrangement {
  const sideAspect = 1 / sumBy(others, (picture) => 1 / frameAspect(picture));
  const height = 1 / (frameAspect(first) + sideAspect);
  const side = sideAspect * height;
  const cell = (picture: Picture, tall: number, give: number): Flow =>
    together(column([frame(picture, tall, give, style), captionOf(picture, style)], CAPTION_GAP));
  return {
    height,
    areas: [frameAspect(first) * height ** 2, ...others.map((picture) => side ** 2 / frameAspect(picture))],
    build: (unit, give) => (width) => {
      const stacked = column(
        others.map((picture) => cell(picture, (side / frameAspect(picture)) * unit, give)),
        GAP,
      );
      const beside = stacked((width - GAP) * side);
      // The large photo stretches to end level with the stack, whose captions add to its height.
      const large = cell(first, height * unit, (beside.height + beside.give) / (height * unit) - 1);
      return together(
        row(
          [
            { flow: large, share: 1 - side },
            { flow: () => beside, share: side },
          ],
          GAP,
        ),
      )(width);
    },
  };
}

function arranged(pictures: Picture[], style: GalleryStyle): Flow {
  const [first, ...others] = pictures;
  const ways = pictures.length > 6 ? range(2, 6).map((count) => evenRows(pictures, count)) : cuts(pictures);
  const choices = ways.map((rows) => inRows(rows, style));
  if (first && (others.length === 2 || others.length === 3)) choices.push(featuring(first, others, style));
  return (width) => {
    const best = minBy(choices, ({ height, areas }) => {
      const excess = (height * width) / style.height;
      // One that is too tall has to be narrowed, which looks worse than being short.
      const misfit = Math.abs(Math.log(excess)) * (excess > 1.45 ? 2 : 1);
      const unevenness = Math.log(sum(areas) / areas.length / Math.min(...areas));
      const smallest = Math.sqrt(Math.min(...areas)) * width * Math.min(1, TOP_CROP / excess);
      return misfit + 0.35 * unevenness + 3 * Math.max(0, 1 - smallest / SMALLEST_SIDE);
    });
    if (!best) return NOTHING;
    const used = Math.min(width, (style.height * TOP_CROP) / best.height);
    const squeeze = Math.min(SIDE_CROP, style.height / (best.height * used));
    // A gallery just short of the margins looks like a mistake, so it is cropped a little more to reach them.
    const flush = used > width * 0.85 ? width : used;
    return narrowed(best.build(used * squeeze, SIDE_CROP / squeeze - 1), flush)(width);
  };
}

/** Photos in the arrangement that best suits their number and shapes, each with its caption under it. */
export function gallery(pictures: Picture[], style: GalleryStyle): Flow {
  return column(
    evenRows(pictures, Math.ceil(pictures.length / 12)).map((group) => arranged(group, style)),
    GAP,
  );
}
