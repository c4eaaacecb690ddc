import range from 'lodash/range';

import {
  drawn,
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

const SAND = '#F6E9CD';
const SHALLOWS = '#D3EEF0';
const SEA = '#93D5DA';
const DEEP = '#4DAFC0';

function scallop(): Art {
  const rib = (index: number): number => (index - 3.5) * 16;
  const lobes = range(7).map((index) => `Q${polar(35, rib(index + 0.5))} ${polar(29, rib(index + 1))}`);
  const shell = [
    ...filled('M-9 -6L-8 2Q0 4 8 2L9 -6Z', '#EE9F88'),
    ...filled(`M0 2L${polar(29, rib(0))}${lobes.join('')}Z`, '#FAC6B3'),
    ...repeated(6, (index) =>
      stroked(`M${polar(4, rib(index + 1))}L${polar(28, rib(index + 1))}`, '#E58D75', 1),
    ),
  ];
  return placed(shell, { y: 15 });
}

function starfish(): Art {
  const arms = range(5).map((arm) => {
    const at = (distance: number, degrees: number): string => polar(distance, arm * 72 + degrees);
    return `Q${at(23, 0)} ${at(18, 7)}Q${at(4, 36)} ${at(18, 65)}`;
  });
  return [
    ...drawn(`M${polar(18, -7)}${arms.join('')}Z`, { fill: '#F08A6B', stroke: '#F08A6B', strokeWidth: 1 }),
    ...ring(5, 0, () => filled(oval(0, -5, 1.2) + oval(0, -10, 1) + oval(0, -15, 0.8), '#FFE9DC')),
  ];
}

const WHELK: Art = [
  ...filled('M0 -20C4 -14 10 -2 10 6C10 13 4 17 -2 20C-4 15 -10 12 -10 5C-9 -3 -4 -14 0 -20Z', '#E2BC80'),
  ...stroked('M-3 -12Q1 -11 3 -14M-6 -5Q1 -3 6 -8M-9 3Q0 5 9 -1', '#FFF6E2', 1.25),
  ...filled('M8 5C8 11 4 15 -1 17C-1 11 2 6 8 5Z', '#B98A4E'),
];

const SAILBOAT: Art = [
  ...filled(oval(28, -28, 11), '#F8D47E'),
  ...stroked('M0 -46L0 22', '#14607A', 1.75),
  ...filled('M-4 -38C-12 -18 -24 0 -34 13L-4 13Z', '#F08A6B'),
  ...filled('M4 -32C18 -20 27 -3 28 13L4 13Z', SEA),
  ...filled('M0 -47L14 -43L0 -38Z', '#F08A6B'),
  ...filled('M-36 19L36 19C32 30 25 35 18 35L-20 35C-27 35 -33 29 -36 19Z', '#14607A'),
  ...stroked('M-36 42Q-30 47 -24 42Q-18 47 -12 42Q-6 47 0 42Q6 47 12 42Q18 47 24 42Q30 47 36 42', DEEP, 2),
];

function seaweed(length: number, droop: number, colour: string): Art {
  const { path, at } = stem(length, droop);
  const blade = filled('M0 0C5 -4 14 -5 17 -1C15 4 6 3 0 0Z', colour);
  return [
    ...stroked(path, colour, 1.25),
    ...repeated(9, (index) => placed(blade, at((index + 1) / 9, index === 8 ? 0 : index % 2 ? 44 : -44))),
  ];
}

/** Water seen from above, from the top edge down to a wandering line. */
function tide(width: number, depth: number, seed: number): string {
  const count = Math.round(width / 62);
  const step = width / count;
  const y = (index: number): number => depth + (index % 2 ? 4.5 : -4.5) + 3 * wobble(index + seed);
  const curves = range(count).map(
    (index) =>
      `C${(index + 0.5) * step} ${y(index)} ${(index + 0.5) * step} ${y(index + 1)} ${(index + 1) * step} ${y(index + 1)}`,
  );
  return `M-4 -40L-4 ${y(0)}${curves.join('')}L${width + 4} ${y(count)}L${width + 4} -40Z`;
}

function shore(width: number): Art {
  return [
    ...filled(tide(width, 60, 1), SAND),
    ...drawn(tide(width, 37, 5), { fill: SHALLOWS, stroke: '#FFFFFF', strokeWidth: 4 }),
    ...filled(tide(width, 24, 9), SEA),
    ...drawn(tide(width, 10, 2), { fill: DEEP, stroke: '#E9F8F8', strokeWidth: 1.25 }),
  ];
}

/** A row of peaked waves standing on the bottom edge. */
function swell(width: number, height: number, shift: number, colour: string): Art {
  const crests = range(-shift, width, 44).map((x) => `Q${x + 22} ${13 - height} ${x + 44} ${-height}`);
  return filled(`M${-shift} 0L${-shift} ${-height}${crests.join('')}L${width + 44} 0Z`, colour);
}

function ornaments(): Ornaments {
  return {
    corner: () => [
      ...placed(placed(shore(300), { x: -150 }), { x: -18, y: 24, turn: 36 }),
      ...placed(starfish(), { x: -92, y: 38, turn: 14 }),
      ...placed(scallop(), { x: -50, y: 76, turn: 24, scale: 0.85 }),
      ...placed(WHELK, { x: -16, y: 100, turn: -50, scale: 0.62 }),
    ],
    garland: (width) => [
      ...shore(width),
      ...merged(
        ...[starfish(), scallop(), WHELK, starfish(), scallop(), WHELK, starfish()].map((find, index) =>
          placed(find, {
            x: (width * (index + 0.5)) / 7,
            y: 54 + 3 * wobble(index),
            turn: 50 * wobble(index + 4),
            scale: 0.68,
          }),
        ),
      ),
    ],
    ground: (width) => [
      ...swell(width, 46, 22, '#E4F4F5'),
      ...mirrored(
        [
          ...placed(seaweed(40, 8, '#6FBFA4'), { x: 16, turn: -92 }),
          ...placed(seaweed(34, 8, '#F3A58E'), { x: 44, y: 4, turn: -80, scale: 0.8 }),
        ],
        width,
      ),
      ...swell(width, 12, 0, SEA),
    ],
    sprig: [
      ...mirrored(stroked('M24 1Q29 -5 34 1Q39 7 44 1Q49 -5 54 1Q59 7 64 1', DEEP, 1.75)),
      ...placed(scallop(), { scale: 0.72 }),
    ],
    wreath: () => [
      ...ring(9, 97, (index) => seaweed(52, 13, index % 2 ? '#6FBFA4' : SEA)),
      ...ring(18, 118, (index) => stroked(oval(0, 3 * wobble(index), 2.4 + wobble(index + 2)), SEA, 1)),
      ...ring(3, 102, () => placed(scallop(), { scale: 0.9 })),
      ...ring(3, 101, starfish, 40),
      ...ring(3, 100, () => placed(WHELK, { turn: 60, scale: 0.85 }), 80),
    ],
    emblem: SAILBOAT,
  };
}

export const coast: Theme = {
  name: 'Coast',
  paper: '#F3FAFA',
  ink: '#1B3543',
  muted: '#48626F',
  line: '#BBD9DE',
  swatches: [
    { soft: '#DCF0F2', bright: '#79C8D1', deep: '#14607A' },
    { soft: '#FDE7DF', bright: '#F5A28A', deep: '#A93F28' },
    { soft: '#F8EFD9', bright: '#EDCF90', deep: '#77571A' },
    { soft: '#DFF2E9', bright: '#8BCFB4', deep: '#1F6652' },
  ],
  scriptFont: 'DancingScript_700Bold',
  fonts: { display: 'Quicksand_700Bold', body: 'Nunito_400Regular', strong: 'Quicksand_700Bold' },
  radius: 16,
  ornaments: onDemand(ornaments),
};
