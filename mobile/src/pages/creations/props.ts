import range from 'lodash/range';

import { inset, WHITE, type Box, type Item } from '../page';
import { centreOf, circle, rectangle, shape } from '../shapes';
import {
  filled,
  mirrored,
  oval,
  placed,
  polar,
  repeated,
  ring,
  stamp,
  star,
  stroked,
  wobble,
  type Art,
} from '../themes/art';
import { swatchAt, type Swatch, type Theme } from '../themes/theme';

/** Within 10 of the origin. */
export function heart(colour: string): Art {
  return filled('M0 9C-14 -1 -9 -11 -3 -8Q-1 -7 0 -4.5Q1 -7 3 -8C9 -11 14 -1 0 9Z', colour);
}

/** Within 60 of the origin. */
export function rosette({ swatches: [main, second] }: Theme): Art {
  const medal = [
    ...mirrored(filled('M2 10L22 4L36 66L22 60L13 73Z', second.bright)),
    ...filled(star(44, 38, 22), main.bright),
    ...filled(oval(0, 0, 33), main.deep),
    ...stroked(oval(0, 0, 28), WHITE, 1),
    ...filled(star(19, 9), WHITE),
  ];
  return placed(medal, { y: -14 });
}

/** Within 20 of the origin. */
export function clock(hours: number, minutes: number, { bright, deep }: Swatch): Art {
  return [
    { path: oval(0, 0, 18), fill: WHITE, stroke: bright, strokeWidth: 3 },
    ...ring(12, 13.5, () => stroked('M0 0L0 0.8', deep, 0.75)),
    ...stroked(`M${polar(7.5, hours * 30 + minutes / 2)}L0 0L${polar(11.5, minutes * 6)}`, deep, 1.7),
  ];
}

/** A cake with one, two or three candles, within 30 of the origin. */
export function cake(theme: Theme, index: number): Art {
  const { bright, deep } = swatchAt(theme, index);
  const candles = (index % 3) + 1;
  const candle = [
    ...stroked('M0 -3L0 -15', deep, 2.5),
    ...filled('M0 -28C5 -22 3 -18 0 -18C-3 -18 -5 -22 0 -28Z', '#F2B135'),
  ];
  return [
    ...repeated(candles, (each) => placed(candle, { x: 12 * each - 6 * (candles - 1) })),
    ...filled('M-24 4L24 4L24 24L-24 24Z', bright),
    ...filled(
      'M-24 6L-24 2Q-24 -4 -18 -4L18 -4Q24 -4 24 2L24 6Q18 15 12 7Q6 17 0 7Q-6 15 -12 7Q-18 17 -24 6Z',
      WHITE,
    ),
    ...stroked('M-29 25L29 25', deep, 2),
  ];
}

/** Coloured pencils standing along the bottom of the box. */
export function pencils({ x, y, width, height }: Box, theme: Theme): Item[] {
  const count = Math.round(width / 19);
  const half = width / count / 2 - 0.8;
  const row = (draw: (colour: string, top: number) => Art): Art =>
    repeated(count, (index) =>
      placed(draw(swatchAt(theme, index).bright, 7 + 7 * wobble(index)), {
        x: ((index + 0.5) * width) / count,
      }),
    );
  const art = [
    ...row((_colour, top) =>
      filled(`M0 ${top}L${half} ${top + 20}L0 ${top + 26}L${-half} ${top + 20}Z`, '#F1DBB5'),
    ),
    ...row((colour, top) => [
      ...filled(`M0 ${top}L${half * 0.38} ${top + 7.5}L${-half * 0.38} ${top + 7.5}Z`, colour),
      ...filled(
        `M${-half} ${top + 20}Q0 ${top + 25} ${half} ${top + 20}L${half} ${height}L${-half} ${height}Z`,
        colour,
      ),
    ]),
    ...row((_colour, top) =>
      filled(`M3 ${top + 22}L${half} ${top + 20}L${half} ${height}L3 ${height}Z`, '#00000016'),
    ),
  ];
  return stamp(art, x, y);
}

/** A strip of checked tablecloth. */
export function gingham({ x, y, width, height }: Box, { bright }: Swatch): Item[] {
  const across = 2 * Math.round((1.5 * width) / height) + 1;
  const [wide, tall] = [width / across, height / 3];
  const warp = range(0, across, 2).map((index) => `M${index * wide} 0h${wide}v${height}h${-wide}Z`);
  const weft = [0, 2].map((index) => `M0 ${index * tall}h${width}v${tall}h${-width}Z`);
  return [warp, weft].map((threads) => shape(threads.join(''), { fill: `${bright}77` }, x, y));
}

/** Notepaper with an airmail edge along its top and bottom. */
export function airmail(box: Box, { swatches, line }: Theme): Item[] {
  const count = Math.floor(box.width / 26);
  const stripes = repeated(count, (index) =>
    placed(filled('M6 0L22 0L16 7L0 7Z', swatches[index % 2 ? 1 : 0].bright), {
      x: (index * (box.width - 22)) / (count - 1),
    }),
  );
  return [
    rectangle(box, { fill: WHITE, stroke: line, strokeWidth: 0.6 }),
    ...stamp(stripes, box.x, box.y),
    ...stamp(stripes, box.x, box.y + box.height - 7),
  ];
}

/** A stamp's perforated edge, with a postmark running off its left side. */
export function postage(box: Box, { swatches, muted }: Theme): Item[] {
  const holes = (length: number): number[] => range(0, length + 1, length / Math.round(length / 9));
  const perforations = [
    ...holes(box.width).flatMap((x) => [oval(x, 0, 2.4), oval(x, box.height, 2.4)]),
    ...holes(box.height).flatMap((y) => [oval(0, y, 2.4), oval(box.width, y, 2.4)]),
  ];
  const waves = [0, 7, 14].map((y) => `M0 ${y}q7 -5 14 0t14 0t14 0t14 0`).join('');
  return [
    rectangle(box, { fill: swatches[1].bright }),
    shape(perforations.join(''), { fill: WHITE }, box.x, box.y),
    shape(waves, { stroke: muted, strokeWidth: 0.7, front: true }, box.x - 36, box.y + box.height - 26),
  ];
}

/** A rainbow as wide as the box, with its legs reaching the bottom. */
export function rainbow(box: Box, theme: Theme, band: number): Item[] {
  const colours = [1, 2, 3, 0].map((index) => swatchAt(theme, index).bright);
  return [...colours, WHITE].map((fill, index) => {
    const { x, y, width } = inset(box, index * band);
    const height = box.height - index * band;
    const rise = Math.min(width / 2, height);
    return shape(
      `M0 ${height}V${rise}A${width / 2} ${rise} 0 0 1 ${width} ${rise}V${height}Z`,
      { fill },
      x,
      y,
    );
  });
}

/** An open envelope at the foot of the box, with a card standing in it that fills the rest. */
export function envelope(box: Box, depth: number, { swatches: [main, second], line }: Theme): Item[] {
  const { x, width } = box;
  const top = box.y + box.height - depth;
  const [middle] = centreOf(box);
  const seal = top + depth * 0.52;
  return [
    shape(`M0 0L40 -32H${width - 40}L${width} 0V${depth}H0Z`, { fill: main.deep }, x, top),
    rectangle(
      { ...inset(box, 22, 0), height: box.height - 10 },
      { fill: WHITE, stroke: line, strokeWidth: 0.8 },
      8,
    ),
    shape(`M0 0L${width / 2} ${depth * 0.6}L${width} 0V${depth}H0Z`, { fill: main.bright }, x, top),
    shape(`M0 ${depth}L${width / 2} ${depth * 0.42}L${width} ${depth}Z`, { fill: main.soft }, x, top),
    circle(middle, seal, 25, { fill: second.deep }),
    ...stamp(heart(WHITE), middle, seal, 1.35),
  ];
}
