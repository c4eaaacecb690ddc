import {
  filled,
  merged,
  mirrored,
  oval,
  placed,
  polar,
  repeated,
  ring,
  stem,
  stroked,
  wobble,
  type Art,
} from './art';
import { onDemand, type Ornaments, type Theme } from './theme';
import { WREN } from './wren';

const GREENS = ['#A9C0AE', '#7C9F8A', '#557C69', '#9DB088'] as const;
const BARK = '#9A5B45';

/** A long, sickle-shaped leaf on a red stalk, pointing right, shaded along one side of its midrib. */
function leaf(index: number, bend: number): Art {
  const tip = `100 ${bend}`;
  const lower = `C66 ${5 + bend * 0.2} 26 ${17 - bend * 0.25} 9 0Z`;
  const midrib = `M9 0C34 ${-bend * 0.25} 66 ${-2 + bend * 0.2} ${tip}`;
  return [
    ...stroked('M0 0L11 0', BARK, 1.6),
    ...filled(
      `M9 0C24 ${-17 - bend * 0.25} 68 ${-11 + bend * 0.2} ${tip}${lower}`,
      GREENS[index % 4] ?? GREENS[0],
    ),
    ...filled(midrib + lower, '#1E3A2C', 0.1),
  ];
}

const GUMNUT: Art = [
  ...stroked('M0 0L0 -17', BARK, 1.5),
  ...filled(
    'M0 -15C7 -15 10 -22 8 -28C7 -30 6 -31 6 -34L-6 -34C-6 -31 -7 -30 -8 -28C-10 -22 -7 -15 0 -15Z',
    '#BC9468',
  ),
  ...filled('M0 -15C7 -15 10 -22 8 -28C7 -30 6 -31 6 -34L3 -34C4 -29 7 -21 0 -15Z', '#9A734D'),
  ...filled(oval(0, -34, 6.8, 3), '#DEC39E'),
  ...filled(oval(0, -34, 4.6, 1.7), '#5E402C'),
];

function gumnuts(): Art {
  return repeated(3, (index) => placed(GUMNUT, { turn: (index - 1) * 50, scale: index === 1 ? 1.02 : 0.84 }));
}

/** A flowering gum's fringe of stamens, opening upwards from its cup. */
function blossom(): Art {
  const tip = (index: number): string => polar(21 + 2.5 * wobble(index), (index - 11) * 6.4);
  const fringe = [
    ...filled(`M0 3L${polar(18, -68)}Q-13 -19 0 -19Q13 -19 ${polar(18, 68)}Z`, '#F3B9AC'),
    ...repeated(23, (index) => stroked(`M${(index - 11) * 0.4} 0L${tip(index)}`, '#DB6A5E', 0.8)),
    ...repeated(23, (index) => stroked(`M${tip(index)}L${tip(index)}`, '#E9B949', 2.25)),
    ...filled('M-7 -2Q0 -4 7 -2C7 5 3 8 0 8C-3 8 -7 5 -7 -2Z', '#6F8F63'),
  ];
  return [...stroked('M0 0L0 -9', BARK, 1.5), ...placed(fringe, { y: -15 })];
}

function branch(length: number, droop: number, leaves: number, size: number, seed = 0): Art {
  const { path, at } = stem(length, droop);
  const foliage = Array.from({ length: leaves }, (_, index) => {
    const side = index === leaves - 1 ? 0.1 : index % 2 ? 1 : -1;
    const spot = at(
      (index + 1) / leaves,
      side * (30 + 9 * wobble(index + seed)),
      size * (1 + 0.14 * wobble(index * 3 + seed)),
    );
    return placed(leaf(index + seed, side > 0 ? -13 : 15), spot);
  });
  return merged(stroked(path, BARK, 1), ...foliage);
}

function ornaments(): Ornaments {
  const [nuts, flower] = [gumnuts(), blossom()];
  return {
    corner: () => [
      ...merged(
        placed(branch(98, -6, 6, 0.62, 1), { x: 6, y: 4, turn: 174 }),
        placed(branch(66, -10, 5, 0.58, 3), { x: -4, y: -6, turn: 104 }),
        placed(branch(72, -16, 5, 0.66), { x: 4, y: -4, turn: 150 }),
      ),
      ...placed(nuts, { x: -74, y: 14, turn: 212, scale: 0.8 }),
      ...merged(
        placed(flower, { x: -22, y: 30, turn: 195, scale: 0.95 }),
        placed(flower, { x: -18, y: 18, turn: 262, scale: 0.95 }),
      ),
    ],
    garland: (width) => [
      ...mirrored(
        [
          ...merged(
            placed(branch(width * 0.27, -22, Math.round(width / 58), 0.56, 2), { x: -10, y: 6, turn: 13 }),
            placed(branch(width * 0.22, 10, Math.round(width / 70), 0.56), {
              x: width / 2,
              y: 20,
              turn: 174,
            }),
            placed(branch(34, 6, 3, 0.5, 1), { x: 2, y: 0, turn: 62 }),
          ),
          ...placed(nuts, { x: width * 0.13, y: 22, turn: 175, scale: 0.75 }),
        ],
        width,
      ),
      ...repeated(3, (index) => placed(flower, { x: width / 2, y: 18, turn: 108 + 72 * index })),
    ],
    ground: (width) =>
      mirrored(
        [
          ...placed(branch(56, 10, 5, 0.46, 2), { x: -6, y: -2, turn: -22 }),
          ...placed(nuts, { x: 18, y: -10, turn: 15, scale: 0.7 }),
        ],
        width,
      ),
    sprig: [
      ...mirrored(placed(branch(28, -2, 3, 0.36, 1), { y: 3 })),
      ...placed(flower, { y: 14, scale: 0.75 }),
    ],
    wreath: () => [
      ...stroked(oval(0, 0, 95), BARK, 1.25),
      ...ring(8, 98, (index) => branch(58, 17, 7, 0.44, index)),
      ...ring(3, 88, () => placed(nuts, { scale: 0.72 })),
      ...ring(3, 87, () => placed(flower, { scale: 0.85 }), 60),
    ],
    emblem: [...placed(branch(62, -3, 4, 0.26, 1), { x: -40, y: 37 }), ...WREN],
  };
}

export const gumLeaf: Theme = {
  name: 'Gum leaf',
  paper: '#F9F5EB',
  ink: '#26332C',
  muted: '#536158',
  line: '#C5CEBF',
  swatches: [
    { soft: '#E3EBDF', bright: '#93B19C', deep: '#35604B' },
    { soft: '#F8E5DC', bright: '#E6A08B', deep: '#9A4530' },
    { soft: '#F1E9D0', bright: '#D9BE7C', deep: '#735B1E' },
    { soft: '#DFEAEA', bright: '#94B5B8', deep: '#345F66' },
  ],
  scriptFont: 'DancingScript_700Bold',
  fonts: { display: 'Fraunces_600SemiBold', body: 'Nunito_400Regular', strong: 'Nunito_700Bold' },
  radius: 10,
  ornaments: onDemand(ornaments),
};
