import range from 'lodash/range';

import {
  filled,
  merged,
  mirrored,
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

const GOLDS = ['#E9A90F', '#F7C524', '#FCDC5C'] as const;
const TWIG = '#7C7A3A';

const FUZZY_BALL = `M${polar(10, 0)}${range(8)
  .map((tuft) => `Q${polar(13.5, tuft * 45 + 22.5)} ${polar(10, tuft * 45 + 45)}`)
  .join('')}Z`;

function puff(index: number, x: number, radius: number): Art {
  return placed(filled(FUZZY_BALL, GOLDS[index % 3] ?? GOLDS[0]), { x, scale: radius / 10 });
}

/** A stalk of blossoms that grow smaller towards its tip. */
function spray(length: number, droop: number): Art {
  const { path, at } = stem(length, droop);
  const count = Math.round(length / 5.5);
  const blossoms = repeated(count, (index) => {
    const along = 0.2 + (0.8 * index) / (count - 1);
    const reach = 11 - 5 * along + 2.5 * wobble(index);
    const blossom = [...stroked(`M0 0L${reach} 0`, TWIG, 0.5), ...puff(index, reach, 5.8 - 2.8 * along)];
    return placed(blossom, at(along, index === count - 1 ? 0 : index % 2 ? 58 : -58));
  });
  return [...stroked(path, TWIG, 1), ...blossoms];
}

/** The feathery leaf of a silver wattle. */
function frond(length: number, droop: number, green: string): Art {
  const { path, at } = stem(length, droop);
  const count = Math.round(length / 4.6);
  const leaflets = repeated(count, (index) => {
    const along = (index + 1) / count;
    const reach = 3 + 11 * Math.sin(Math.PI * along ** 0.8 * 0.94);
    return placed(
      stroked(`M${reach * 0.7} ${-reach}L0 0L${reach * 0.7} ${reach}`, green, 2),
      at(0.12 + 0.88 * along),
    );
  });
  return [...stroked(path, green, 1), ...leaflets];
}

function bough(length: number): Art {
  return merged(
    placed(frond(length * 0.85, -10, '#A7B77A'), { turn: -13 }),
    placed(frond(length * 0.8, 12, '#71873F'), { turn: 17 }),
    spray(length, 8),
    placed(spray(length * 0.6, 8), { turn: 30 }),
  );
}

function ornaments(): Ornaments {
  const posy = [
    ...placed(frond(56, -4, '#8DA05A'), { scale: 0.8, turn: 8, x: 14 }),
    ...placed(spray(52, -6), { turn: -4 }),
  ];
  return {
    corner: () => [
      ...placed(bough(112), { x: -6, y: -8, turn: 94 }),
      ...placed(merged(bough(148), placed(spray(118, 10), { turn: 29 })), {
        x: 6,
        y: 2,
        turn: -7,
        mirror: true,
      }),
    ],
    garland: (width) => {
      const count = Math.round(width / 170);
      const boughs = repeated(count, (index) =>
        placed(bough(112 - 6 * index), { x: (index * (width / 2 - 96)) / (count - 1) - 8, y: -2, turn: 12 }),
      );
      return mirrored(merged(placed(bough(84), { x: -2, y: -4, turn: 58 }), boughs), width);
    },
    ground: (width) => [
      ...filled(`M0 0L0 -7L${width} -7L${width} 0Z`, '#F9D95B'),
      ...mirrored(placed(bough(110), { x: -6, y: -4, turn: -13, scale: 0.85 }), width),
    ],
    sprig: [...mirrored(posy), ...puff(1, 0, 6)],
    wreath: () => [
      ...ring(16, 96, (index) =>
        placed(frond(56, 4, index % 2 ? '#A7B77A' : '#71873F'), { turn: -12, scale: 0.85 }),
      ),
      ...ring(10, 95, () => spray(64, 20), 14),
    ],
    emblem: [...placed(spray(84, -4), { x: -42, y: 38 }), ...WREN],
  };
}

export const wattle: Theme = {
  name: 'Wattle',
  paper: '#FFFBEC',
  ink: '#33301F',
  muted: '#625D42',
  line: '#DED4A6',
  swatches: [
    { soft: '#FCEFBB', bright: '#F5C838', deep: '#4F5B1C' },
    { soft: '#EBF0D5', bright: '#AEBE72', deep: '#8A5200' },
    { soft: '#FCE6CB', bright: '#F0A955', deep: '#9C4310' },
    { soft: '#E5EEE4', bright: '#9DBBA0', deep: '#3D6144' },
  ],
  scriptFont: 'DancingScript_700Bold',
  fonts: { display: 'Calistoga_400Regular', body: 'Lora_400Regular', strong: 'Nunito_700Bold' },
  radius: 6,
  ornaments: onDemand(ornaments),
};
