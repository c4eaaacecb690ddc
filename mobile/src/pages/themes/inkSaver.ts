import { WHITE, type Item } from '../page';
import { drawn, filled, mirrored, oval, placed, repeated, ring, stem, stroked, type Art } from './art';
import { onDemand, type Ornaments, type Theme } from './theme';

const INK = '#222222';
const PENCIL = '#777777';

/** A flannel flower. Like all of this theme's art, it becomes a line drawing in `outline`. */
function flower(): Art {
  return [
    ...ring(10, 4, () => filled('M0 0C-5 -6 -4 -13 0 -19C4 -13 5 -6 0 0Z', WHITE)),
    ...drawn(oval(0, 0, 5.5), { fill: WHITE, stroke: INK }),
    ...ring(5, 2.5, () => stroked('M0 0L0.3 0', INK, 1)),
  ];
}

function vine(length: number, droop: number): Art {
  const { path, at } = stem(length, droop);
  const count = Math.round(length / 11);
  const leaf = filled('M0 0C5 -6 14 -5 21 0C14 5 5 6 0 0ZM0 0L13 0', WHITE);
  return [
    ...stroked(path, INK, 0.75),
    ...repeated(count, (index) =>
      placed(leaf, at((index + 1) / count, index === count - 1 ? 0 : index % 2 ? 42 : -42)),
    ),
  ];
}

function ornaments(): Ornaments {
  return {
    corner: () => [
      ...placed(vine(96, 8), { x: -30, y: 26, turn: 4, mirror: true }),
      ...placed(vine(66, -6), { x: -28, y: 30, turn: 92 }),
      ...placed(flower(), { x: -32, y: 32, scale: 1.1 }),
      ...placed(flower(), { x: -70, y: 66, scale: 0.65 }),
    ],
    garland: (width) => [
      ...mirrored(
        [
          ...placed(vine(width * 0.3, 6), { x: width / 2 + 54, y: 36 }),
          ...placed(flower(), { x: width / 2 + 42, y: 37, scale: 0.7 }),
        ],
        width,
      ),
      ...placed(flower(), { x: width / 2, y: 37 }),
    ],
    ground: (width) => mirrored(placed(vine(54, 8), { y: -4, turn: -28 }), width),
    sprig: [...mirrored(placed(vine(52, 0), { x: 12, scale: 0.7 })), ...placed(flower(), { scale: 0.65 })],
    wreath: () => [
      ...ring(8, 101, () => vine(56, 17)),
      ...ring(4, 101, () => placed(flower(), { scale: 0.8 })),
    ],
    emblem: [
      ...mirrored(placed(vine(40, 8), { y: 48, turn: -52, scale: 0.85 })),
      ...stroked('M0 48L0 0', INK, 0.75),
      ...placed(flower(), { y: -18, scale: 1.3 }),
    ],
  };
}

/** Redraws a page with no areas of ink. */
function outline(items: Item[]): Item[] {
  return items.flatMap((item): Item[] => {
    if (item.kind === 'text') return [{ ...item, colour: INK }];
    if (item.kind !== 'shape') return [item];
    if (item.opacity) return [];
    return [{ ...item, fill: item.fill && WHITE, stroke: PENCIL, strokeWidth: 0.7 / (item.scale ?? 1) }];
  });
}

const swatch = { soft: WHITE, bright: WHITE, deep: INK };

export const inkSaver: Theme = {
  name: 'Ink saver',
  paper: WHITE,
  ink: INK,
  muted: INK,
  line: PENCIL,
  swatches: [swatch, swatch, swatch, swatch],
  scriptFont: 'DancingScript_700Bold',
  fonts: { display: 'Lora_400Regular', body: 'Nunito_400Regular', strong: 'Lora_400Regular' },
  radius: 8,
  finish: outline,
  ornaments: onDemand(ornaments),
};
