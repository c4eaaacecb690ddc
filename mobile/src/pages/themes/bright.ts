import {
  drawn,
  filled,
  merged,
  mirrored,
  oval,
  placed,
  repeated,
  ring,
  star,
  stroked,
  wobble,
  type Art,
} from './art';
import { onDemand, swatchAt, type Ornaments, type Theme } from './theme';

const swatches: Theme['swatches'] = [
  { soft: '#ECE6FF', bright: '#9A80F7', deep: '#5536D0' },
  { soft: '#FFE3EA', bright: '#FF7A99', deep: '#B81A4B' },
  { soft: '#FFF2C6', bright: '#FFC93C', deep: '#805600' },
  { soft: '#D8F5EF', bright: '#3CCBB4', deep: '#08695C' },
];
const STRING = '#6B6490';

function colour(index: number): string {
  return swatchAt({ swatches }, index).bright;
}

function softStar(radius: number, fill: string): Art {
  return drawn(star(radius), { fill, stroke: fill, strokeWidth: 2 });
}

function confetto(index: number, x = 0, y = 0): Art {
  const paint = colour(index);
  const kinds = [
    filled(oval(0, 0, 2.8), paint),
    stroked('M-4 0L4 0', paint, 2),
    filled(star(5.5), paint),
    stroked('M-7 0Q-4 -6 0 0Q4 6 7 0', paint, 2),
    stroked(oval(0, 0, 3), paint, 2),
  ];
  return placed(kinds[index % kinds.length] ?? [], { x, y, turn: 90 * wobble(index) });
}

/** Flags on a string that sags between the origin and a point to its right. */
function bunting(span: number, sag: number, first = 0): Art {
  const count = Math.round(span / 33);
  const flags = (draw: (index: number) => Art): Art =>
    repeated(count, (index) => {
      const along = (index + 0.5) / count;
      const turn = (Math.atan2(4 * sag * (1 - 2 * along), span) * 180) / Math.PI;
      return placed(draw(index + first), { x: span * along, y: 4 * sag * along * (1 - along), turn });
    });
  const patterns = [
    filled(oval(-6, 6, 2) + oval(5, 6, 2) + oval(0, 13, 2) + oval(0, 22, 1.6), '#FFFFFF'),
    [],
    stroked('M-9 7L9 7M-6 14L6 14M-3 21L3 21', '#FFFFFF', 1.75),
  ];
  return [
    ...flags((index) => filled('M-14 0L14 0L1.5 31Q0 33 -1.5 31Z', colour(index))),
    ...flags((index) => patterns[index % 3] ?? []),
    ...stroked(`M0 0Q${span / 2} ${2 * sag} ${span} 0`, STRING, 1),
  ];
}

function balloon(index: number): Art {
  return [
    ...stroked('M0 0C4 -14 -4 -26 0 -42', STRING, 0.75),
    ...filled(
      'M0 -44C-10 -47 -18 -58 -18 -68C-18 -80 -10 -87 0 -87C10 -87 18 -80 18 -68C18 -58 10 -47 0 -44L4 -39L-4 -39Z',
      colour(index),
    ),
    ...stroked('M-12 -69Q-11 -78 -4 -81', '#FFFFFF', 2),
  ];
}

function ornaments(): Ornaments {
  const scatter = (spots: [number, number][]): Art =>
    merged(...spots.map(([x, y], index) => confetto(index, x, y)));
  return {
    corner: () => [
      ...placed(bunting(178, 14), { x: -146, y: -6, turn: 30 }),
      ...scatter([
        [-78, 12],
        [-52, 28],
        [-24, 18],
        [-20, 46],
        [-50, 7],
        [-112, 76],
        [-78, 100],
        [-40, 116],
      ]),
    ],
    garland: (width) => {
      const swags = Math.round(width / 260);
      const span = width / swags;
      return [
        ...repeated(swags, (index) => placed(bunting(span, 24, index), { x: index * span, y: 4 })),
        ...repeated(swags * 3, (index) =>
          confetto(index, span * (Math.floor(index / 3) + 0.35 + (index % 3) * 0.15), 12),
        ),
        ...repeated(swags * 2 + 2, (index) =>
          confetto(index + 2, span * Math.floor(index / 2) + (index % 2 ? 18 : -16), 58 + 5 * wobble(index)),
        ),
      ];
    },
    ground: (width) => [
      ...repeated(24, (index) =>
        filled(oval(((index + 0.5) * width) / 24, 2, width / 48, 10), colour(index)),
      ),
      ...mirrored(
        scatter([
          [14, -20],
          [58, -32],
          [32, -34],
          [78, -19],
          [44, -18],
          [12, -46],
        ]),
        width,
      ),
    ],
    sprig: [
      ...mirrored([...confetto(3, 30, 0), ...confetto(5, 48, -3), ...confetto(4, 61, 2)]),
      ...softStar(14, colour(2)),
    ],
    wreath: () => [
      ...ring(20, 86, (index) => filled('M-11 0Q0 -2 11 0L1 -23Q0 -25 -1 -23Z', colour(index))),
      ...ring(20, 116, (index) => confetto(index + 2), 9),
    ],
    emblem: [
      ...placed(balloon(3), { y: 48, turn: -23 }),
      ...placed(balloon(2), { y: 48, turn: 23 }),
      ...placed(balloon(1), { y: 48, scale: 1.14 }),
    ],
  };
}

export const bright: Theme = {
  name: 'Bright',
  paper: '#FFFAEF',
  ink: '#2A2550',
  muted: '#5A5578',
  line: '#D8D0F0',
  swatches,
  scriptFont: 'PatrickHand_400Regular',
  fonts: { display: 'Grandstander_700Bold', body: 'Nunito_400Regular', strong: 'Nunito_700Bold' },
  radius: 14,
  ornaments: onDemand(ornaments),
};
