import range from 'lodash/range';

import { WHITE, type Box, type Paint, type Shape } from '../page';
import { rectangle, shape } from '../shapes';

// Each pattern is a path or two, however large. A dot is the round end of a dash that has no length.

function lines({ width, height }: Box, across: number[], down: number[]): string {
  return [...across.map((y) => `M0 ${y}H${width}`), ...down.map((x) => `M${x} 0V${height}`)].join('');
}

function dotted(colour: string, size: number, pitch: number): Paint {
  return { stroke: colour, strokeWidth: size, dash: `0.01 ${pitch - 0.01}` };
}

export function polkaDots(box: Box, colour: string, radius = 0): Shape[] {
  const rows = range(12, box.height - 6, 17).map(
    (y, index) => `M${index % 2 ? 25 : 8} ${y}H${box.width - 4}`,
  );
  return [
    rectangle(box, { fill: colour, opacity: 0.45 }, radius),
    shape(rows.join(''), { ...dotted(WHITE, 5.5, 34), opacity: 0.7 }, box.x, box.y),
  ];
}

export function graphPaper(box: Box, colour: string): Shape[] {
  const path = lines(box, range(11, box.height, 21), range(11, box.width, 21));
  return [shape(path, { stroke: colour, strokeWidth: 0.6, opacity: 0.5 }, box.x, box.y)];
}

/** A checked tablecloth. */
export function gingham({ x, y, width, height }: Box, colour: string): Shape[] {
  const [wide, tall] = [width, height].map((side) => side / (2 * Math.round(side / 29) + 1)) as [
    number,
    number,
  ];
  const warp = range(0, width, 2 * wide).map(
    (left) => `M${left.toFixed(1)} 0h${wide.toFixed(1)}V${height}h-${wide.toFixed(1)}Z`,
  );
  const weft = range(0, height, 2 * tall).map((top) => `M0 ${top.toFixed(1)}H${width}v${tall.toFixed(1)}H0Z`);
  return [warp, weft].map((threads) => shape(threads.join(''), { fill: colour, opacity: 0.5 }, x, y));
}

/** Rays from the middle of the box to its edges. */
export function sunburst({ x, y, width, height }: Box, colour: string): Shape[] {
  const [across, down] = [width / 2, height / 2];
  const rays = [-1, 1].flatMap((side) => [
    ...range(-across, across - 1, width / 3.5).map((left) => `M0 0L${left} ${side * down}h${width / 7}Z`),
    ...range(-down + height / 9, down - 1, height / 4.5).map(
      (top) => `M0 0L${side * across} ${top}v${height / 9}Z`,
    ),
  ]);
  return [shape(rays.join(''), { fill: colour, opacity: 0.2 }, x + across, y + down)];
}

/** Half discs all round the inside of the box. */
export function scallops(box: Box, colour: string): Shape[] {
  const { x, y, width, height } = box;
  const paint = (length: number): Paint => ({
    ...dotted(colour, 31, length / Math.round(length / 30)),
    opacity: 1,
  });
  const beyond = { ...box, width: width + 1, height: height + 1 };
  return [
    shape(lines(beyond, [0, height], []), paint(width), x, y),
    shape(lines(beyond, [], [0, width]), paint(height), x, y),
  ];
}

/** A striped shop awning across the top of the box. */
export function awning({ x, y, width }: Box, colours: string[]): Shape[] {
  const stripe = width / 13;
  return colours.map((fill, first) => {
    const stripes = range(first, 13, colours.length).map(
      (index) => `M${index * stripe} 0v32a${stripe / 2} ${stripe / 2} 0 0 0 ${stripe} 0V0Z`,
    );
    return shape(stripes.join(''), { fill }, x, y);
  });
}

/** The box with a bite out of each corner, as on an old ticket. */
export function notched({ x, y, width, height }: Box, bite: number, paint: Paint): Shape {
  const arc = `A${bite} ${bite} 0 0 0`;
  const path =
    `M${bite} 0H${width - bite}${arc} ${width} ${bite}V${height - bite}${arc} ${width - bite} ${height}` +
    `H${bite}${arc} 0 ${height - bite}V${bite}${arc} ${bite} 0Z`;
  return shape(path, paint, x, y);
}
