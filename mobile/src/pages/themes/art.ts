import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';

import type { Box, Paint, Shape } from '../page';
import { turned } from '../shapes';

/** Paths here use only M, L, Q, C and Z, so every pair of numbers in one is a point that can be moved. */
export type Art = (Paint & { path: string })[];

export type Spot = { x?: number; y?: number; turn?: number; scale?: number; mirror?: boolean };

export function filled(path: string, fill: string): Art {
  return [{ path, fill }];
}

export function stroked(path: string, stroke: string, strokeWidth: number): Art {
  return [{ path, stroke, strokeWidth }];
}

function withPoints(path: string, move: (x: number, y: number) => number[]): string {
  return path.replace(/(-?\d[\d.e-]*) (-?\d[\d.e-]*)/g, (_pair, x: string, y: string) =>
    move(Number(x), Number(y))
      .map((value) => Math.round(value * 10) / 10)
      .join(' '),
  );
}

/** Squashes whatever lies outside the box on to its edge. */
export function confined(art: Art, box: Box): Art {
  const move = (x: number, y: number): number[] => [
    clamp(x, box.x, box.x + box.width),
    clamp(y, box.y, box.y + box.height),
  ];
  return art.map((part) => ({ ...part, path: withPoints(part.path, move) }));
}

/** Mirrors left to right, scales, turns clockwise and then moves. */
export function placed(art: Art, { x = 0, y = 0, turn = 0, scale = 1, mirror }: Spot): Art {
  return art.map((part) => ({
    ...part,
    strokeWidth: part.strokeWidth && Math.max(0.5, Math.round(part.strokeWidth * scale * 4) / 4),
    path: withPoints(part.path, (across, down) => {
      const [dx, dy] = turned(across * (mirror ? -scale : scale), down * scale, turn);
      return [x + dx, y + dy];
    }),
  }));
}

/** Joins the paths that share a paint, because a phone draws a few long paths much faster than many short ones. */
export function merged(...arts: Art[]): Art {
  const groups = groupBy(arts.flat(), ({ fill, stroke, strokeWidth }) => `${fill} ${stroke} ${strokeWidth}`);
  return Object.values(groups).map((parts) => ({
    ...parts[0],
    path: parts.map((part) => part.path).join(''),
  }));
}

export function repeated(count: number, draw: (index: number) => Art): Art {
  return merged(...range(count).map(draw));
}

/** The art with its reflection, across a span that starts at the origin. */
export function mirrored(art: Art, span = 0): Art {
  return [...art, ...placed(art, { x: span, mirror: true })];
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

/** Puts finished art on a page without redrawing its paths. */
export function stamp(art: Art, x: number, y: number, scale = 1, tilt = 0): Shape[] {
  return art.map((part) => ({ kind: 'shape', ...part, x, y, scale, tilt }));
}
