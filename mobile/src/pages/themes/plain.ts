import { filled, mirrored, oval, placed, repeated, ring, stroked, type Art } from './art';
import { onDemand, type Ornaments, type Theme } from './theme';

const NAVY = '#26385C';
const CLAY = '#D6B98F';
const TONES = [NAVY, '#DDE3EE', CLAY, '#A9B6CC', '#F0E8DB'];
const TILE = 34;

/** Quarter circle, petal, disc and two bowls, each filling a square about the origin. */
const MOTIFS = [
  'M-17 17L-17 -17C2 -17 17 -2 17 17Z',
  'M-17 17C-17 -2 -2 -17 17 -17C17 2 2 17 -17 17Z',
  oval(0, 0, 17),
  'M-17 -17L17 -17C17 5.5 -17 5.5 -17 -17ZM-17 0L17 0C17 22.5 -17 22.5 -17 0Z',
];

function tile(index: number, across: number, down: number): Art {
  const motif = filled(MOTIFS[index % MOTIFS.length] ?? '', TONES[index % TONES.length] ?? NAVY);
  return placed(motif, {
    x: (across + 0.5) * TILE,
    y: (down + 0.5) * TILE,
    turn: 90 * Math.floor(index / 3),
  });
}

function ornaments(): Ornaments {
  return {
    corner: () => [
      ...tile(20, -1, 0),
      ...tile(17, -2, 0),
      ...tile(11, -3, 0),
      ...tile(3, -1, 1),
      ...tile(14, -2, 1),
      ...tile(21, -1, 2),
    ],
    garland: (width) => {
      const count = Math.round(width / 44);
      return placed(
        repeated(count, (index) => tile(index, index, 0)),
        { scale: width / count / TILE },
      );
    },
    ground: (width) => filled(`M0 0L0 -4L${width} -4L${width} 0Z`, NAVY),
    sprig: [
      ...mirrored([...stroked('M26 0L64 0', NAVY, 0.75), ...filled(oval(14, 0, 2.5), CLAY)]),
      ...filled(oval(0, 0, 4.5), NAVY),
    ],
    wreath: () => [
      ...stroked(oval(0, 0, 88), NAVY, 1),
      ...ring(24, 106, (index) =>
        placed(filled(MOTIFS[1] ?? '', index % 2 ? CLAY : '#A9B6CC'), { scale: 0.6 }),
      ),
    ],
    emblem: ring(4, 0, (index) => placed(filled(MOTIFS[1] ?? '', TONES[index] ?? NAVY), { x: 19, y: -19 })),
  };
}

const slate = { soft: '#EEF1F6', bright: '#A9B6CC', deep: NAVY };
const stone = { soft: '#F6F1E9', bright: CLAY, deep: '#6E5637' };

export const plain: Theme = {
  name: 'Plain',
  paper: '#FFFFFF',
  ink: '#1C2230',
  muted: '#555D6E',
  line: '#CFD5E0',
  swatches: [slate, stone, { ...slate, bright: '#CBD4E4' }, { ...stone, bright: '#E8D8BE' }],
  scriptFont: 'Lora_400Regular',
  fonts: { display: 'Inter_700Bold', body: 'Inter_400Regular', strong: 'Inter_700Bold' },
  radius: 2,
  ornaments: onDemand(ornaments),
};
