import range from 'lodash/range';

import { at, box, dot, line, oval, PAINT, shadow, shape, type Art } from './shapes';
import type { ChildKey } from '../../demo/pictureList';

type Hairstyle = (colour: string) => { behind?: Art; over: Art };
type Look = { skin: string; hair: string; style: Hairstyle; top: string; pants: string; backdrop: string };
type Point = [x: number, y: number];
type Pose = {
  legs?: keyof typeof LEGS;
  left?: Point;
  right?: Point;
  gaze?: Point;
  tilt?: number;
  laughing?: boolean;
};

const { ink, white, red, pink, yellow, orange, green, teal, blue, navy, violet } = PAINT;

const PARTED = 'M-25-21C-30-58 30-58 25-21C17-24 7-30 3-37C-3-29-15-23-25-21Z';
const SWEPT = 'M-24-21C-32-44-14-54 2-51C20-55 31-38 24-21L19-33C8-29-6-31-14-37C-16-31-20-28-24-21Z';

const wisp: Hairstyle = (colour) => ({
  over: [
    shape('M-17-39C-10-49 10-49 17-39C8-42 5-37 0-37C-5-37-8-42-17-39Z', colour),
    line('M0-45C-3-54 8-55 6-50', colour, 2.5),
  ],
});
const short: Hairstyle = (colour) => ({ over: shape(SWEPT, colour) });
const bunches: Hairstyle = (colour) => ({
  behind: [-1, 1].map((side) => [dot(side * 27, -43, 10, colour), dot(side * 21, -39, 5, teal)]),
  over: shape(PARTED, colour),
});
const curls: Hairstyle = (colour) => ({
  behind: range(-105, 106, 30).map((angle) => at(0, -24, dot(0, -24, 12, colour), 1, angle)),
  over: [
    range(-60, 61, 24).map((angle) => at(0, -22, dot(0, -23, 8, colour), 1, angle)),
    dot(20, -45, 4.5, yellow),
  ],
});
const long: Hairstyle = (colour) => ({
  behind: box(-28, -46, 56, 62, colour, 20),
  over: [shape(PARTED, colour), line('M13-38L20-33', yellow, 3)],
});

const LOOKS: Record<ChildKey, Look> = {
  noah: { skin: '#F3CBA0', hair: ink, style: wisp, top: teal, pants: teal, backdrop: '#FFE9B8' },
  isla: { skin: '#FBD5BC', hair: '#D9773B', style: bunches, top: yellow, pants: teal, backdrop: '#CDEFEA' },
  arjun: { skin: '#C58B5C', hair: ink, style: short, top: orange, pants: navy, backdrop: '#DDF0C8' },
  mia: { skin: '#A86E48', hair: '#3D2823', style: curls, top: red, pants: navy, backdrop: '#E5DDFF' },
  jack: { skin: '#FBD5BC', hair: '#B8602F', style: short, top: blue, pants: navy, backdrop: '#FFE0D3' },
  ruby: { skin: '#EFC09A', hair: '#6B4430', style: long, top: violet, pants: navy, backdrop: '#FFE1E8' },
  max: { skin: '#F3C9A6', hair: '#D9A441', style: short, top: green, pants: navy, backdrop: '#D5EBFF' },
};

const LEGS = {
  standing: {
    path: 'M-9 44L-11 76M9 44L11 76',
    feet: [
      [-14, 82, 0],
      [14, 82, 0],
    ],
    ground: 87,
  },
  sitting: {
    path: 'M-8 46L-34 54M8 46L34 54',
    feet: [
      [-42, 51, 70],
      [42, 51, -70],
    ],
    ground: 60,
  },
  kicking: {
    path: 'M-8 44L-14 76M8 44Q24 62 42 60',
    feet: [
      [-13, 82, 0],
      [50, 57, -60],
    ],
    ground: 87,
  },
} as const;

function head({ skin, hair, style }: Look, { gaze = [0, 0], laughing }: Pose): Art {
  const face = [
    [-1, 1].map((side) => [oval(side * 8.5, -21, 2.2, 2.8, ink), dot(side * 14, -13, 4, '#F2706A55')]),
    laughing
      ? [shape('M-6-13H6C6-4-6-4-6-13Z', '#7A2E35'), oval(0, -8, 3, 1.6, pink)]
      : line('M-4.5-12Q0-7.5 4.5-12', ink, 1.7),
  ];
  return [
    dot(-24, -19, 4.5, skin),
    dot(24, -19, 4.5, skin),
    dot(0, -22, 24, skin),
    style(hair).over,
    at(...gaze, face),
  ];
}

/** A child, with the origin at the neck. `left` and `right` are where the hands go. */
export function child(key: ChildKey, pose: Pose = {}): Art {
  const look = LOOKS[key];
  const { legs = 'standing', left = [-27, 38], right = [27, 38], tilt = 0 } = pose;
  const { path, feet, ground } = LEGS[legs];
  const arm = (shoulder: number, [x, y]: Point): Art => [
    line(`M${shoulder} 10L${x} ${y}`, look.skin, 8.5),
    dot(x, y, 5.5, look.skin),
    line(`M${shoulder} 10l${(x - shoulder) * 0.3} ${(y - 10) * 0.3}`, look.top, 12),
  ];
  return [
    shadow(0, ground, legs === 'sitting' ? 52 : 32),
    at(0, 0, look.style(look.hair).behind ?? [], 1, tilt),
    line(path, look.pants, 15),
    feet.map(([x, y, turn]) => at(x, y, oval(0, 0, 10.5, 6, white), 1, turn)),
    shape('M-18 12Q-18 0 0 0Q18 0 18 12L21 44Q0 51-21 44Z', look.top),
    line('M-17 24Q0 28 17 24M-18 35Q0 39 18 35', '#FFFFFF66', 3),
    at(0, 0, head(look, pose), 1, tilt),
    arm(-15, left),
    arm(15, right),
  ];
}

export function portrait(key: ChildKey): Art {
  const tilt = key.length % 2 === 0 ? -4 : 4;
  return [
    box(0, 0, 300, 300, LOOKS[key].backdrop, 0),
    dot(150, 160, 128, '#FFFFFF66'),
    at(150, 222, child(key, { tilt, laughing: tilt < 0 }), 3.2),
  ];
}
