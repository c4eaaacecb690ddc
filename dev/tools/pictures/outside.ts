import range from 'lodash/range';

import { child } from './figures';
import { BUTTERFLY, cup, flower, LADYBIRD, leaf, SNAIL, SPOON, SUN, table, yard } from './props';
import { at, box, dot, line, oval, PAINT, shadow, shape, type Art } from './shapes';
import { WREN } from '../../../mobile/src/content/wren';

const { ink, white, red, pink, yellow, orange, green, forest, teal, blue, violet } = PAINT;
const { wood, bark, mud, sand, steel, water } = PAINT;

const JUG = [
  line('M-14-10C-30-10-30 10-14 10', blue, 4),
  shape('M-15-18H23L15-8V14Q15 19 10 19H-10Q-15 19-15 14Z', blue),
  line('M-8-10V10', '#FFFFFF77', 3),
];

const BALL = [
  dot(0, 0, 18, white),
  shape('M0-7L7-2L4 6H-4L-7-2Z', ink),
  range(0, 360, 72).map((angle) =>
    at(0, 0, [line('M0-7V-13', ink, 1), shape('M0-12L-6-17Q0-19 6-17Z', ink)], 1, angle),
  ),
];

const DIGGER = [
  line('M-14-34L-46-70L-76-42', orange, 9),
  dot(-46, -70, 3, ink),
  shape('M-88-46H-64Q-60-22-78-20L-94-24Q-84-32-88-46Z', ink),
  box(-22, -42, 68, 24, orange, 5),
  box(-10, -74, 40, 42, orange, 7),
  box(-4, -68, 26, 22, '#DDF3FF', 4),
  box(-28, -19, 78, 19, ink, 10),
  range(4).map((n) => dot(-17 + n * 18.5, -9.5, 5, steel)),
];

const WATERING_CAN = [
  line('M20-36C48-40 46-8 22-10M-20-12L-48-40', teal, 6),
  at(-50, -42, oval(0, 0, 10, 5, '#2B8C87'), 1, -45),
  box(-24, -46, 48, 46, teal, 7),
  box(-24, -30, 48, 8, '#FFFFFF66', 0),
];

function bubble(x: number, y: number, radius: number): Art {
  return at(
    x,
    y,
    [
      dot(0, 0, 20, '#FFFFFF77'),
      line('M0-20a20 20 0 1 0 .1 0', '#A996F0', 1.2),
      line('M-13-5Q-11-12-4-14', white, 2.5),
    ],
    radius / 20,
  );
}

export const OUTSIDE = {
  snail: [
    box(0, 0, 400, 300, '#E4F4D9', 0),
    range(7).map((n) => at(n * 68, 320, leaf(n % 2 ? '#CBE8BB' : '#B9DFAE'), 4.4 + (n % 3), n * 9 - 26)),
    line('M-5 262Q20 236 50 228', forest, 9),
    shape('M30 232C90 150 280 150 388 200C310 292 120 310 30 232Z', green),
    line(
      'M36 231Q220 232 376 202M110 230L160 268M190 227L244 260M270 219L308 238M100 229L140 192M280 217L306 190',
      '#8CCB8F',
      2.5,
    ),
    line('M70 216Q100 208 130 212', '#FFFFFF99', 6),
    at(204, 212, SNAIL, 2.3, -3),
    at(336, 204, LADYBIRD, -1.2, 8),
    [oval(140, 250, 7, 5, '#D9F3FF'), oval(262, 240, 5, 4, '#D9F3FF')],
  ],
  magnifier: [
    yard(230),
    at(250, 84, SUN),
    at(268, 290, flower(pink, 84), 1.3),
    at(106, 244, child('arjun', { legs: 'sitting', right: [42, 30], gaze: [4, 3], tilt: 10 }), 1.55),
    at(150, 366, leaf(forest), 2.8, 84),
    line('M168 288L190 304', ink, 7),
    dot(220, 326, 37, '#E7F7FFDD'),
    at(220, 344, SNAIL, 0.66),
    line('M220 289a37 37 0 1 0 .1 0', red, 6),
    at(44, 130, BUTTERFLY, 1.2, -18),
  ],
  pouring: [
    yard(240),
    at(246, 92, SUN),
    at(88, 214, child('isla', { right: [38, 12], gaze: [4, 3], tilt: 8 }), 1.6),
    at(132, 304, table(156, 66)),
    line('M204 236Q214 252 212 284', water, 5),
    at(174, 238, JUG, 1.15, 36),
    [at(212, 304, cup(red), 1.25), at(258, 304, cup(violet), 1.1), oval(176, 304, 13, 2.5, water)],
    at(24, 388, flower(white, 36)),
  ],
  football: [
    yard(176),
    at(344, 44, SUN),
    range(280, 392, 14).map((x) => line(`M${x} 118V216`, '#FFFFFFCC', 1)),
    range(130, 220, 14).map((y) => line(`M272 ${y}H388`, '#FFFFFFCC', 1)),
    line('M270 222V116H390V222', red, 6),
    at(
      112,
      146,
      child('jack', { legs: 'kicking', left: [-44, 16], right: [42, -2], gaze: [4, 1], laughing: true }),
      1.4,
    ),
    shadow(246, 266, 20),
    line('M200 226L214 220M206 240L220 232', white, 2.5),
    at(246, 214, BALL, 1.25, 14),
  ],
  garden: [
    yard(196),
    at(346, 48, SUN),
    [yellow, red, yellow, violet, pink].map((colour, n) =>
      at(54 + n * 48, 222, flower(colour, 58 + ((n * 13) % 22)), colour === yellow ? 1.75 : 1.2),
    ),
    shadow(150, 272, 136),
    oval(150, 222, 124, 9, mud),
    [box(22, 222, 256, 24, wood), box(22, 248, 256, 24, wood)],
    shadow(344, 278, 30),
    at(344, 278, WATERING_CAN),
    [at(290, 100, BUTTERFLY, 1.2, 20), at(100, 292, SNAIL, 0.45), at(222, 222, LADYBIRD)],
  ],
  digger: [
    yard(160),
    shape('M30 196H370L400 284H0Z', sand),
    line('M30 196H370', wood, 10),
    at(92, 180, child('arjun', { legs: 'sitting', right: [44, 24], gaze: [4, 1], laughing: true }), 1.3),
    shape('M160 268Q200 196 246 268Z', '#E6C17C'),
    shadow(312, 264, 52),
    at(298, 262, DIGGER, 1.2),
    range(16).map((n) => dot(24 + n * 23, 270 + ((n * 5) % 9), 1.2, wood)),
    box(0, 282, 400, 18, wood, 0),
  ],
  mudKitchen: [
    yard(186),
    range(4).map((n) => box(128, 92 + n * 26, 144, 22, bark)),
    [
      at(152, 106, [line('M0 0V22', ink, 4), dot(0, 34, 15, ink)]),
      at(244, 134, cup(yellow)),
      at(204, 134, cup(teal)),
    ],
    at(116, 204, table(168, 70)),
    at(156, 176, SPOON, 0.9, -50),
    [oval(170, 180, 24, 9, mud), shape('M142 180H198Q196 204 180 204H160Q144 204 142 180Z', steel)],
    [oval(240, 196, 22, 13, mud), box(212, 196, 56, 8, red), at(240, 186, flower(white, 20), 0.8)],
    oval(200, 284, 44, 7, mud),
    at(78, 174, child('isla', { right: [46, -10], gaze: [4, 1] }), 1.15),
    at(328, 162, child('mia', { left: [-44, 24], gaze: [-4, 1], laughing: true }), 1.28),
  ],
  bubbles: [
    yard(270),
    line('M160 236L176 208M181 190a10 10 0 1 0 .1 0', violet, 3.5),
    at(
      98,
      244,
      child('mia', { right: [44, -6], left: [-38, 26], gaze: [4, -2], tilt: -8, laughing: true }),
      1.42,
    ),
    [
      bubble(222, 130, 44),
      bubble(140, 96, 22),
      bubble(258, 214, 16),
      bubble(60, 122, 13),
      bubble(190, 48, 12),
    ],
    [at(244, 376, flower(yellow, 46)), at(274, 388, flower(pink, 38))],
  ],
  birds: [
    yard(214),
    line('M396 300V0', '#CDB69B', 36),
    line('M390 190Q320 160 208 168M390 70Q350 40 300 34', '#B99C7C', 8),
    [214, 232, 330, 352].map((x, n) => at(x, 170 + n * 2, leaf(n % 2 ? forest : green), 0.85, 200 - n * 12)),
    range(6).map((n) => at(298 + n * 16, 34 + n * 4, leaf(n % 2 ? forest : green), 0.95, n % 2 ? 200 : -50)),
    dot(276, 116, 50, '#8A6FE833'),
    at(
      330,
      70,
      WREN.paths.map(({ d, fill }) => shape(d, fill)),
      -1.05,
    ),
    at(96, 164, child('ruby', { right: [48, -8], left: [-24, 34], gaze: [4, -2], tilt: -5 }), 1.38),
    at(
      54,
      212,
      [
        box(-16, -20, 32, 42, bark),
        box(-13, -15, 26, 34, white, 1),
        line('M-7-8V2M-2-8V2M3-8V2M8-8V2', ink, 1.3),
      ],
      1,
      -10,
    ),
  ],
} satisfies Record<string, Art>;
