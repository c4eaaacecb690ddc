import { inset, type Box, type Item, type Paint, type Shape, type Size } from './page';

/** Any SVG path, with its origin at x and y. */
export function shape(path: string, paint: Paint, x = 0, y = 0): Shape {
  return { kind: 'shape', path, x, y, ...paint };
}

export function roundedPath({ width, height }: Size, top: number, bottom = top): string {
  const corner = (radius: number, x: number, y: number): string => `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return (
    `M${top} 0H${width - top}${corner(top, width, top)}V${height - bottom}` +
    `${corner(bottom, width - bottom, height)}H${bottom}${corner(bottom, 0, height - bottom)}` +
    `V${top}${corner(top, top, 0)}Z`
  );
}

export function rectangle(box: Box, paint: Paint, radius = 0): Shape {
  return shape(roundedPath(box, Math.min(radius, box.width / 2, box.height / 2)), paint, box.x, box.y);
}

export function circle(x: number, y: number, radius: number, paint: Paint): Shape {
  return rectangle({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }, paint, radius);
}

/** A straight line from x and y, going across and down by the given amounts. */
export function rule(x: number, y: number, across: number, down: number, paint: Paint): Shape {
  return shape(`M0 0L${across} ${down}`, paint, x, y);
}

export function centreOf({ x, y, width, height }: Box): [x: number, y: number] {
  return [x + width / 2, y + height / 2];
}

/** The largest square in the middle of the box. */
export function squareIn(box: Box): Box {
  const side = Math.min(box.width, box.height);
  return inset(box, (box.width - side) / 2, (box.height - side) / 2);
}

/** The point turned clockwise about the origin. */
export function turned(x: number, y: number, degrees: number): [x: number, y: number] {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [x * cos - y * sin, x * sin + y * cos];
}

/** The items turned as one about the centre of the box. */
export function tilted<T extends Item>(items: T[], box: Box, degrees: number): T[] {
  const [centreX, centreY] = centreOf(box);
  return items.map((item) => {
    const [x, y] = turned(item.x - centreX, item.y - centreY, degrees);
    return { ...item, x: centreX + x, y: centreY + y, tilt: (item.tilt ?? 0) + degrees };
  });
}
