import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { Box, Paint, Shape } from '../page';
import { turned } from '../shapes';

/** A path taken apart so that it can be moved: its commands, and the x and y of each of their points. */
type Part = { paint: Paint; commands: string; points: number[] };

export type Art = Part[];

type Spot = { x?: number; y?: number; turn?: number; scale?: number; mirror?: boolean };

const NUMBERS_AFTER: Record<string, number> = { M: 2, L: 2, Q: 4, C: 6 };

/** The path may use only M, L, Q, C and Z. */
export function drawn(path: string, paint: Paint): Art {
  const points = path.match(/-?\d[\d.e-]*/g) ?? [];
  return [{ paint, commands: path.replace(/[^MLQCZ]/g, ''), points: points.map(Number) }];
}

export function filled(path: string, fill: string, opacity?: number): Art {
  return drawn(path, { fill, opacity });
}

export function stroked(path: string, stroke: string, strokeWidth: number): Art {
  return drawn(path, { stroke, strokeWidth });
}

/** Squashes whatever lies outside the box on to its edge. */
export function confined(art: Art, { x, y, width, height }: Box): Art {
  return art.map((part) => ({
    ...part,
    points: part.points.map((value, index) =>
      index % 2 ? clamp(value, y, y + height) : clamp(value, x, x + width),
    ),
  }));
}

/** Mirrors left to right, scales, turns clockwise and then moves. */
export function placed(art: Art, { x = 0, y = 0, turn = 0, scale = 1, mirror }: Spot): Art {
  const [cos, sin] = turned(scale, 0, turn);
  return art.map(({ paint, commands, points }) => {
    const moved: number[] = [];
    for (let index = 0; index < points.length; index += 2) {
      const across = (points[index] ?? 0) * (mirror ? -1 : 1);
      const down = points[index + 1] ?? 0;
      moved.push(x + across * cos - down * sin, y + across * sin + down * cos);
    }
    // Widths are rounded so that more strokes can be merged.
    const strokeWidth = paint.strokeWidth && Math.max(0.5, Math.round(paint.strokeWidth * scale * 2) / 2);
    return { paint: { ...paint, strokeWidth }, commands, points: moved };
  });
}

/**
 * Joins the paths that share a paint, because a phone draws a few long paths much faster than many short
 * ones. Shading goes on last. Where a shape overlaps a mirrored one of its colour, they leave a hole.
 */
export function merged(...arts: Art[]): Art {
  const groups = groupBy(arts.flat(), ({ paint }) => `${paint.fill} ${paint.stroke} ${paint.strokeWidth}`);
  const joined = Object.values(groups).map((parts) => ({
    paint: parts[0]?.paint ?? {},
    commands: parts.map((part) => part.commands).join(''),
    points: ([] as number[]).concat(...parts.map((part) => part.points)),
  }));
  return sortBy(joined, ({ paint }) => paint.opacity !== undefined);
}

export function repeated(count: number, draw: (index: number) => Art): Art {
  return merged(...range(count).map(draw));
}

/** The art with its reflection, across a span that starts at the origin. */
export function mirrored(art: Art, span = 0): Art {
  return art.flatMap((part) => merged(placed([part], {}), placed([part], { x: span, mirror: true })));
}

export function oval(x: number, y: number, across: number, down = across): string {
  const [left, right, top, bottom] = [x - across, x + across, y - down, y + down];
  const [dx, dy] = [across * 0.552, down * 0.552];
  return (
    `M${left} ${y}C${left} ${y - dy} ${x - dx} ${top} ${x} ${top}C${x + dx} ${top} ${right} ${y - dy} ${right} ${y}` +
    `C${right} ${y + dy} ${x + dx} ${bottom} ${x} ${bottom}C${x - dx} ${bottom} ${left} ${y + dy} ${left} ${y}Z`
  );
}

/** The point at a distance from the origin, clockwise from straight up, as it is written in a path. */
export function polar(distance: number, degrees: number): string {
  return turned(0, -distance, degrees)
    .map((value) => value.toFixed(2))
    .join(' ');
}

export function star(outer: number, inner = outer * 0.5, points = 5): string {
  return `M${range(2 * points)
    .map((index) => polar(index % 2 ? inner : outer, (index * 180) / points))
    .join('L')}Z`;
}

/** A number from -1 to 1 that looks random but is the same every time. */
export function wobble(seed: number): number {
  return ((((seed + 3) ** 2 * 7919 + seed * 104729) % 211) - 105) / 105;
}

type Stem = { path: string; at: (along: number, turn?: number, scale?: number) => Spot };

/** A stem that sets off to the right and droops. `at` gives a spot on it, from 0 to 1, facing along it. */
export function stem(length: number, droop: number): Stem {
  return {
    path: `M0 0Q${length / 2} 0 ${length} ${droop}`,
    at: (along, turn = 0, scale = 1) => ({
      x: length * along,
      y: droop * along ** 2,
      turn: (Math.atan2(2 * droop * along, length) * 180) / Math.PI + turn,
      scale,
    }),
  };
}

/** Copies around a circle, each facing clockwise along it. */
export function ring(count: number, radius: number, draw: (index: number) => Art, start = 0): Art {
  return repeated(count, (index) =>
    placed(placed(draw(index), { y: -radius }), { turn: start + (index * 360) / count }),
  );
}

const paths = new WeakMap<Part, string>();

function pathOf(part: Part): string {
  let next = 0;
  const written = (command: string): string => {
    const numbers = part.points.slice(next, (next += NUMBERS_AFTER[command] ?? 0));
    return command + numbers.map((value) => Math.round(value * 10) / 10).join(' ');
  };
  const path = paths.get(part) ?? part.commands.replace(/./g, written);
  paths.set(part, path);
  return path;
}

/** Puts finished art on a page. Its paths are written out once, however often it is used. */
export function stamp(art: Art, x: number, y: number, scale = 1, tilt = 0): Shape[] {
  return art.map((part) => ({ kind: 'shape', ...part.paint, path: pathOf(part), x, y, scale, tilt }));
}
