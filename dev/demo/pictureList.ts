const LANDSCAPE = { width: 1600, height: 1200 };
const PORTRAIT = { width: 1200, height: 1600 };
const SQUARE = { width: 1200, height: 1200 };

export type ChildKey = 'noah' | 'isla' | 'arjun' | 'mia' | 'jack' | 'ruby' | 'max';

/** The files in pictures/, which `npm run draw` makes, and who is in each. */
export const PICTURES = {
  tower: { ...PORTRAIT, shows: ['mia'] },
  bridge: { ...LANDSCAPE, shows: ['mia', 'arjun'] },
  painting: { ...PORTRAIT, shows: ['isla'] },
  story: { ...LANDSCAPE, shows: ['mia', 'isla'] },
  music: { ...SQUARE, shows: ['noah'] },
  basket: { ...SQUARE, shows: ['noah'] },
  dinosaur: { ...SQUARE, shows: ['max'] },
  comic: { ...LANDSCAPE, shows: ['ruby'] },
  snail: { ...LANDSCAPE, shows: [] },
  magnifier: { ...PORTRAIT, shows: ['arjun'] },
  pouring: { ...PORTRAIT, shows: ['isla'] },
  football: { ...LANDSCAPE, shows: ['jack'] },
  garden: { ...LANDSCAPE, shows: [] },
  digger: { ...LANDSCAPE, shows: ['arjun'] },
  mudKitchen: { ...LANDSCAPE, shows: ['isla', 'mia'] },
  bubbles: { ...PORTRAIT, shows: ['mia'] },
  birds: { ...LANDSCAPE, shows: ['ruby'] },
  noah: { ...SQUARE, shows: ['noah'] },
  isla: { ...SQUARE, shows: ['isla'] },
  arjun: { ...SQUARE, shows: ['arjun'] },
  mia: { ...SQUARE, shows: ['mia'] },
  jack: { ...SQUARE, shows: ['jack'] },
  ruby: { ...SQUARE, shows: ['ruby'] },
  max: { ...SQUARE, shows: ['max'] },
} satisfies Record<string, { width: number; height: number; shows: ChildKey[] }>;

export type PictureName = keyof typeof PICTURES;

export const PICTURE_NAMES = Object.keys(PICTURES) as PictureName[];
