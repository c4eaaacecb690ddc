import range from 'lodash/range';

import { at, box, dot, line, oval, PAINT, shadow, shape, type Art } from './shapes';

const { ink, white, red, pink, yellow, orange, green, forest, lime, teal, blue, violet, wood, bark } = PAINT;

export const BRIGHTS = [red, yellow, teal, violet, orange, blue, pink];

export function room(wall: string, floorAt: number): Art {
  return [
    box(0, 0, 400, 400, wall, 0),
    box(0, floorAt, 400, 400, '#EBC99C', 0),
    range(floorAt + 24, 400, 26).map((y) => line(`M0 ${y}H400`, '#E0B987', 1)),
    box(0, floorAt - 8, 400, 9, white, 0),
  ];
}

export function yard(lawnAt: number): Art {
  return [
    box(0, 0, 400, 400, '#CDEBFA', 0),
    at(70, 44, CLOUD),
    at(235, 28, CLOUD, 0.6),
    range(-6, 400, 24).map((x) => box(x, lawnAt - 74, 22, 90, '#F8EBD3', 10)),
    range(0, 430, 42).map((x) => dot(x, lawnAt + 4, 24 + (x % 5) * 3, x % 4 ? '#7DBD7A' : '#69B072')),
    box(0, lawnAt, 400, 400, lime, 0),
    range(22).map((n) =>
      at((n * 97) % 400, lawnAt + 14 + ((n * 53) % 140), line('M-3 0L-5-5M0 0V-7M3 0L5-5', '#86BD62', 1.5)),
    ),
  ];
}

const CLOUD = [box(-34, 0, 72, 16, white, 8), dot(-8, 0, 15, white), dot(13, 3, 11, white)];

export const SUN = [dot(0, 0, 32, '#FFE9A866'), dot(0, 0, 22, yellow)];

export const WINDOW = [
  box(0, 0, 84, 92, white, 6),
  box(6, 6, 72, 80, '#BFE5F8'),
  dot(60, 25, 9, yellow),
  shape('M6 86V68Q24 52 44 70Q62 58 78 68V86Z', lime),
  line('M42 4V88M4 46H80', white, 4),
  box(-6, 88, 96, 7, wood),
];

export const BUNTING = [
  line('M0 0Q88 26 176 0', bark, 1),
  BRIGHTS.map((colour, n) =>
    at(19 + n * 23, 13 - (n - 3) ** 2 * 0.9, shape('M-9 0H9L0 19Z', colour), 1, (3 - n) * 4),
  ),
];

export function leaf(colour: string): Art {
  return [shape('M0 0C-16-14-12-36 0-50C12-36 16-14 0 0Z', colour), line('M0-3V-38', '#FFFFFF55', 1)];
}

export const POT_PLANT = [
  shadow(0, 0, 20),
  [-48, 48, -22, 22, 0].map((angle, n) => at(0, -26, leaf(n % 3 ? forest : green), 0.9 + n * 0.08, angle)),
  shape('M-16-26H16L12 0H-12Z', red),
  box(-18, -30, 36, 8, '#F2836F'),
];

export function flower(colour: string, height: number): Art {
  return [
    line(`M0 0V${-height}`, forest, 2.5),
    at(0, -height * 0.2, leaf(green), 0.4, 50),
    at(0, -height * 0.4, leaf(forest), 0.35, -55),
    range(0, 360, 45).map((angle) => at(0, -height, oval(0, -9, 4.2, 7, colour), 1, angle)),
    dot(0, -height, 5.5, colour === yellow ? bark : yellow),
  ];
}

export function rug(x: number, y: number, across: number, colour: string): Art {
  return [1, 0.88, 0.82].map((size, n) =>
    oval(x, y, across * size, across * size * 0.24, n === 1 ? white : colour),
  );
}

export function block(x: number, y: number, width: number, colour: string): Art {
  return [
    box(x - width / 2, y - 26, width, 26, colour),
    box(x - width / 2 + 4, y - 22, width / 3, 3, '#FFFFFF66'),
  ];
}

export function cup(colour: string): Art {
  return [
    line('M10-17C21-17 20-6 9-6', colour, 3),
    shape('M-12-22H12L10-3Q9 0 6 0H-6Q-9 0-10-3Z', colour),
    dot(0, -11, 3, white),
  ];
}

export function table(width: number, height: number): Art {
  return [
    shadow(width / 2, height, width / 2),
    line(`M16 6L11 ${height - 3}M${width - 16} 6L${width - 11} ${height - 3}`, bark, 8),
    box(0, 0, width, 11, wood, 5),
  ];
}

export const SPOON = [line('M0 6V-26', bark, 3.5), oval(0, -32, 6, 9, bark)];

export const SNAIL = [
  line('M29-28L24-46M36-28L42-45', '#E9CFA4', 2.6),
  shape('M-44 0C-30-8-10-12 12-12C22-14 20-33 33-33C46-33 44-14 38-7Q33 0 22 0Z', '#F3DDB6'),
  [24, 42].map((x) => [dot(x, -46, 4, white), dot(x + 0.8, -46, 2, ink)]),
  line('M31-21Q35-17 39-22', ink, 1.2),
  dot(28, -19, 2.4, pink),
  dot(-6, -29, 24, orange),
  line('M-5-28C-1-31-5-37-10-34C-18-29-12-19-4-20C9-22 8-42-6-44C-26-45-29-16-10-11', '#C4652B', 2.6),
];

export const TEDDY = [
  [-1, 1].map((side) => [
    dot(side * 10, -44, 5.5, bark),
    oval(side * 14, -18, 5, 8, bark),
    dot(side * 11, -5, 6.5, bark),
  ]),
  oval(0, -15, 13, 14, bark),
  oval(0, -13, 7, 8, wood),
  dot(0, -35, 13, bark),
  oval(0, -31, 5.5, 4.5, wood),
  [-5, 5].map((x) => dot(x, -38, 1.4, ink)),
  dot(0, -32.5, 1.8, ink),
];

export const LADYBIRD = [
  dot(9, -3, 4, ink),
  shape('M-10 0A10 10 0 0 1 10 0Z', red),
  [dot(-5, -3, 1.6, ink), dot(0, -7, 1.6, ink), dot(4, -3, 1.6, ink)],
];

export const BUTTERFLY = [
  [-1, 1].map((side) => [
    oval(side * 7, -4, 7, 8, violet),
    dot(side * 5, 6, 5, pink),
    dot(side * 8, -5, 2.4, white),
  ]),
  line('M0-7V9', ink, 2.4),
];
