import range from 'lodash/range';

import { inset, WHITE, type Box, type Item } from '../page';
import { centreOf, circle, rectangle, shape, tilted } from '../shapes';
import {
  drawn,
  filled,
  mirrored,
  oval,
  placed,
  polar,
  repeated,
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

const HOUR_MARKS = range(0, 360, 30)
  .map((degrees) => `M${polar(13.5, degrees)}L${polar(12.5, degrees)}`)
  .join('');

/** Within 20 of the origin. */
export function clock(hours: number, minutes: number, { bright, deep }: Swatch): Art {
  return [
    ...drawn(oval(0, 0, 18), { fill: WHITE, stroke: bright, strokeWidth: 3 }),
    ...stroked(HOUR_MARKS, deep, 0.75),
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
      filled(`M3 ${top + 22}L${half} ${top + 20}L${half} ${height}L3 ${height}Z`, '#000000', 0.09),
    ),
  ];
  return stamp(art, x, y);
}

const DOLLS = [
  'M-5 19L5 19L30 25L30 32L10 29L10 40L15 60L5 60L0 46L-5 60L-15 60L-10 40L-10 29L-30 32L-30 25Z',
  'M-5 19L5 19L30 25L30 32L8 29L18 49L9 49L9 60L2 60L2 49L-2 49L-2 60L-9 60L-9 49L-18 49L-8 29L-30 32L-30 25Z' +
    oval(-11, 5, 3.5) +
    oval(11, 5, 3.5),
].map((body) => body + oval(0, 10, 9));

/** Paper dolls holding hands right across the box. */
export function paperChain({ x, y, width, height }: Box, theme: Theme): Item[] {
  const count = Math.round(width / height);
  const dolls = repeated(count, (index) => {
    const { bright } = swatchAt(theme, index);
    const doll = drawn(DOLLS[index % 2] ?? '', { fill: bright, stroke: bright, strokeWidth: 2 });
    return placed(doll, { x: 60 * index + 30 });
  });
  return stamp(dolls, x, y, width / count / 60);
}

/** A board that fills the box, with a sheet under its clip. */
export function clipboard(box: Box, { swatches: [main], paper, ornaments }: Theme): Item[] {
  const sheet = { ...inset(box, 15), y: box.y + 32, height: box.height - 47 };
  const [middle] = centreOf(box);
  return [
    rectangle(box, { fill: main.bright }),
    ...tilted([rectangle(sheet, { fill: main.soft }, 2)], sheet, -1),
    rectangle(sheet, { fill: WHITE }, 2),
    shape(
      'M-92 52V32q0 -12 12 -12H-26q8 0 11 -6a17 17 0 0 1 30 0q3 6 11 6H80q12 0 12 12V52Z',
      { fill: paper, stroke: main.deep, strokeWidth: 1.5 },
      middle,
      box.y,
    ),
    circle(middle, box.y + 14, 3.5, { fill: main.deep }),
    ...stamp(ornaments().sprig, middle, box.y + 36, 0.75),
  ];
}

/** A length of film that fills the box. */
export function film(box: Box, { swatches: [main], paper }: Theme): Item[] {
  const holes = range(6, box.width - 8, 18).flatMap((x) =>
    [5, box.height - 12].map((y) => `M${x} ${y}h9v7h-9Z`),
  );
  return [rectangle(box, { fill: main.deep }), shape(holes.join(''), { fill: paper }, box.x, box.y)];
}

/** A slate in a wooden frame, with a stick of chalk on its ledge. */
export function chalkboard(box: Box, { swatches: [main] }: Theme): Item[] {
  const slate = inset(box, 9);
  const chalk = { x: slate.x + slate.width - 64, y: slate.y + slate.height - 6, width: 32, height: 6 };
  return [
    rectangle(box, { fill: '#DDB67F' }, 8),
    rectangle(slate, { fill: main.deep }, 3),
    rectangle(chalk, { fill: WHITE }, 2),
  ];
}

/** Sits on the origin, 130 across and 50 high. */
export function cloud(edge: string): Art {
  return drawn(
    'M-48 0C-70 0 -70 -30 -46 -28C-46 -48 -20 -52 -12 -40C0 -60 32 -54 32 -32C44 -38 56 -30 54 -22C70 -20 68 0 52 0Z',
    { fill: WHITE, stroke: edge, strokeWidth: 1.2 },
  );
}

/** A child's painted handprint, within 10 of the origin. */
export function handprint(colour: string): Art {
  return [
    ...filled('M-4.6 0C-3 -2 3 -2 5 0.5C6.5 5 4.5 9.5 0.5 9.5C-3.5 9.5 -5.8 5 -4.6 0Z', colour),
    ...stroked(
      'M-6.6 4L-9 1.2M-3.8 -3L-5.2 -7.4M-0.4 -3.6L-0.5 -9M2.8 -3.2L4 -7.8M5.8 -1.4L8 -4.4',
      colour,
      2.5,
    ),
  ];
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
  return [...colours, theme.paper].map((fill, index) => {
    const { x, y, width } = inset(box, index * band);
    // Each band reaches a shade lower, so that no hairline of the last shows beneath it.
    const height = box.height - index * (band - 0.5);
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
