import type { FontName, Item } from '../page';
import type { Art } from './art';

/** One hue: `soft` lies behind text, `bright` is for ornament only, and `deep` is for text or lies behind white. */
export type Swatch = { soft: string; bright: string; deep: string };

export type Ornaments = {
  /** Hangs from a top right corner at the origin, about 150 across and 120 down. */
  corner: Art;
  /** Hangs from a top edge, about 70 down. */
  garland: (width: number) => Art;
  /** Stands on a bottom edge, about 45 high, and is pale in the middle where the footer goes. */
  ground: (width: number) => Art;
  /** A divider, 130 by 40, centred on the origin. */
  sprig: Art;
  /** Surrounds a disc of radius 80 and reaches about 125 from the origin. */
  wreath: Art;
  /** Stands in for a photo, within 50 of the origin. */
  emblem: Art;
};

export type Theme = {
  name: string;
  paper: string;
  ink: string;
  muted: string;
  line: string;
  swatches: [main: Swatch, second: Swatch, Swatch, Swatch];
  fonts: { display: FontName; body: FontName; strong: FontName };
  radius: number;
  /** A last pass over everything drawn in this theme. */
  finish?: (items: Item[]) => Item[];
  /** Drawn on first use, so that unused themes cost nothing. */
  ornaments: () => Ornaments;
};

/** The swatches in turn, for things that come in a series. */
export function swatchAt({ swatches }: Pick<Theme, 'swatches'>, index: number): Swatch {
  return swatches[index % swatches.length] ?? swatches[0];
}
