import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import type { Box, Item } from '../page';
import { remembering } from '../remembering';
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

/** A way to set some photos, measured when it is one unit wide and uncropped. */
type Arrangement = {
  height: number;
  areas: number[];
  build: (pictures: Picture[], style: GalleryStyle, unit: number, give: number) => Flow;
};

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
function cuts(all: number[]): number[][][] {
  if (all.length === 0) return [[]];
  return all
    .slice(0, 5)
    .flatMap((_, last) => cuts(all.slice(last + 1)).map((rest) => [all.slice(0, last + 1), ...rest]));
}

function inRows(rows: number[][]): Arrangement {
  return {
    height: sumBy(rows, (aspects) => 1 / sum(aspects)),
    areas: rows.flatMap((aspects) => aspects.map((aspect) => aspect / sum(aspects) ** 2)),
    build: (pictures, style, unit, give) => {
      const waiting = [...pictures];
      const strips = rows.map((aspects) => {
        const some = waiting.splice(0, aspects.length);
        const across = (flowOf: (picture: Picture) => Flow): Flow =>
          row(
            some.map((picture) => ({ flow: flowOf(picture), share: frameAspect(picture) })),
            GAP,
          );
        const frames = across((picture) => frame(picture, unit / sum(aspects), give, style));
        return together(column([frames, across((picture) => captionOf(picture, style))], CAPTION_GAP));
      });
      return column(strips, GAP);
    },
  };
}

/** One large photo with the others stacked beside it. */
function featuring([largeAspect = 1, ...aspects]: number[]): Arrangement {
  const sideAspect = 1 / sumBy(aspects, (aspect) => 1 / aspect);
  const height = 1 / (largeAspect + sideAspect);
  const side = sideAspect * height;
  return {
    height,
    areas: [largeAspect * height ** 2, ...aspects.map((aspect) => side ** 2 / aspect)],
    build:
      ([first, ...others], style, unit, give) =>
      (width) => {
        const cell = (picture: Picture, tall: number, extra: number): Flow =>
          together(column([frame(picture, tall, extra, style), captionOf(picture, style)], CAPTION_GAP));
        const stacked = column(
          others.map((picture) => cell(picture, (side / frameAspect(picture)) * unit, give)),
          GAP,
        );
        const beside = stacked((width - GAP) * side);
        // The large photo stretches to end level with the stack, whose captions add to its height.
        const stretch = (beside.height + beside.give) / (height * unit) - 1;
        const large = first && { flow: cell(first, height * unit, stretch), share: 1 - side };
        return together(row([large, { flow: () => beside, share: side }], GAP))(width);
      },
  };
}

/** The ways to set photos of the listed shapes. */
const choicesFor = remembering(200, (shapes) => {
  const aspects = shapes.split(',').map(Number);
  const ways = aspects.length > 6 ? range(2, 6).map((count) => evenRows(aspects, count)) : cuts(aspects);
  const choices = ways.map(inRows);
  if (aspects.length === 3 || aspects.length === 4) choices.push(featuring(aspects));
  return choices.map(({ areas, ...choice }) => ({
    ...choice,
    smallestSide: Math.sqrt(Math.min(...areas)),
    unevenness: Math.log(sum(areas) / areas.length / Math.min(...areas)),
  }));
});

function arranged(pictures: Picture[], style: GalleryStyle): Flow {
  return (width) => {
    const best = minBy(
      choicesFor(pictures.map(frameAspect).join()),
      ({ height, smallestSide, unevenness }) => {
        const excess = (height * width) / style.height;
        // One that is too tall has to be narrowed, which looks worse than being short.
        const misfit = Math.abs(Math.log(excess)) * (excess > 1.45 ? 2 : 1);
        const smallest = smallestSide * width * Math.min(1, TOP_CROP / excess);
        return misfit + 0.35 * unevenness + 3 * Math.max(0, 1 - smallest / SMALLEST_SIDE);
      },
    );
    if (!best) return NOTHING;
    const used = Math.min(width, (style.height * TOP_CROP) / best.height);
    const squeeze = Math.min(SIDE_CROP, style.height / (best.height * used));
    // A gallery just short of the margins looks like a mistake, so it is cropped a little more to reach them.
    // An upright one has no more to lose without losing heads.
    const flush = used > width * 0.85 && best.height < 1.2 ? width : used;
    return narrowed(best.build(pictures, style, used * squeeze, SIDE_CROP / squeeze - 1), flush)(width);
  };
}

/** Photos in the arrangement that best suits their number and shapes, each with its caption under it. */
export function gallery(pictures: Picture[], style: GalleryStyle): Flow {
  return column(
    evenRows(pictures, Math.ceil(pictures.length / 12)).map((group) => arranged(group, style)),
    GAP,
  );
}
