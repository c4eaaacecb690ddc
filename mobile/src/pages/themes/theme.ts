import memoize from 'lodash/memoize';
import once from 'lodash/once';

import { inset, type Box, type FontName, type Item } from '../page';
import { confined, type Art } from './art';

/** One hue: `soft` lies behind text, `bright` is for ornament only, and `deep` is for text or lies behind white. */
export type Swatch = { soft: string; bright: string; deep: string };

export type Ornaments = {
  /** Hangs from a top right corner at the origin, about 150 across and 120 down. */
  corner: () => Art;
  /** Hangs from a top edge, about 70 down. */
  garland: (width: number) => Art;
  /** Stands on a bottom edge, about 45 high, and is pale in the middle where the footer goes. */
  ground: (width: number) => Art;
  /** A divider, 130 by 40, centred on the origin. */
  sprig: Art;
  /** Surrounds a disc of radius 80 and reaches about 125 from the origin. */
  wreath: () => Art;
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
  /** The flourished face of names and of the words over a title. */
  scriptFont: FontName;
  fonts: { display: FontName; body: FontName; strong: FontName };
  radius: number;
  /** A last pass over everything drawn in this theme. */
  finish?: (items: Item[]) => Item[];
  ornaments: () => Ornaments;
};

/** The swatches in turn, for things that come in a series. */
export function swatchAt({ swatches }: Pick<Theme, 'swatches'>, index: number): Swatch {
  return swatches[index % swatches.length] ?? swatches[0];
}

/** How far art may run off the panel. Any that reached the paper's edge would print a hairline there. */
const BLEED = 26;

/** Ornaments that are drawn once, on first use, so that unused ones cost nothing. */
export function onDemand(draw: () => Ornaments): () => Ornaments {
  return once(() => {
    const { corner, garland, ground, wreath, ...rest } = draw();
    const band = (width: number, y: number): Box => inset({ y, width, height: 100 }, -BLEED);
    return {
      ...rest,
      corner: once(() => confined(corner(), inset({ x: -200, width: 200, height: 200 }, -BLEED))),
      wreath: once(wreath),
      garland: memoize((width) => confined(garland(width), band(width, 0))),
      ground: memoize((width) => confined(ground(width), band(width, -100))),
    };
  });
}
