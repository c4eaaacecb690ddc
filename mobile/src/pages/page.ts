import uniq from 'lodash/uniq';

import type { Photo } from '../domain/records/photo';

export const FONT_NAMES = [
  'Calistoga_400Regular',
  'DancingScript_700Bold',
  'Fraunces_600SemiBold',
  'Grandstander_700Bold',
  'Inter_400Regular',
  'Inter_700Bold',
  'Lora_400Regular',
  'Nunito_400Regular',
  'Nunito_700Bold',
  'PatrickHand_400Regular',
  'Quicksand_700Bold',
] as const;

export type FontName = (typeof FONT_NAMES)[number];
export type Size = { width: number; height: number };
export type Box = Size & { x: number; y: number };
export type Orientation = 'portrait' | 'landscape';

/** `tilt` turns an item clockwise, in degrees, about its own x and y. */
type Placed = { x: number; y: number; tilt?: number };

export type Paint = {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  /** Lengths of dash and gap, such as "4 3". */
  dash?: string;
  /** A see-through shape is only shading or pattern, and ink saver leaves it out. */
  opacity?: number;
  /** Drawn over the photos instead of under them. */
  front?: boolean;
};

/** An SVG path whose origin is at x and y. */
export type Shape = Placed & Paint & { kind: 'shape'; path: string; scale?: number };

export type PagePhoto = Placed &
  Size & {
    kind: 'photo';
    photoId: string;
    /** Where the whole photo lies, measured from the frame's corner, before it turns about its centre. */
    image: Box;
    rotation: number;
    corners: [top: number, bottom: number];
    pixelsPerPoint: number;
  };

/** One line of text. Its box is as wide as the text was measured to be. */
export type TextLine = Placed &
  Size & {
    kind: 'text';
    text: string;
    font: FontName;
    size: number;
    colour: string;
    /** The side of the box that holds still if the real text is narrower. */
    align: 'left' | 'center' | 'right';
    rtl: boolean;
  };

/** Where a tap edits a part: a block's id, a recipient's child id, 'title', 'date', 'children' or 'tags'. */
export type Region = Placed & Size & { kind: 'region'; part: string; name: string };

export type Item = Shape | PagePhoto | TextLine | Region;

/** Measured in points. A3 is an A4 layout with an `enlargement`. */
export type Page = Size & { items: Item[]; enlargement?: number };

/** Whose pages these are. */
export type Letterhead = { serviceName: string; educatorName: string; logo?: Photo };

export const A4: Record<Orientation, Size> = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};

/** Just over 12 mm, which home printers may not reach. */
export const CLEAR_EDGE = 35;

/** How far along a line's box its fixed point is. */
export const ALIGNMENT = { left: 0, center: 0.5, right: 1 };

export const WHITE = '#FFFFFF';

/** The paper to ask a printer for, in whole points. */
export function paperSize({ width, height, enlargement = 1 }: Page): Size {
  return { width: Math.ceil(width * enlargement), height: Math.ceil(height * enlargement) };
}

export function inset(box: Size & Partial<Box>, across: number, down = across): Box {
  const { x = 0, y = 0, width, height } = box;
  return { x: x + across, y: y + down, width: width - 2 * across, height: height - 2 * down };
}

/** The distance from the top of a line's box to its baseline, which centres capitals in the box. */
export function baselineOf(line: TextLine): number {
  return line.height / 2 + line.size * 0.34;
}

type Layers = { back: Shape[]; photos: PagePhoto[]; front: Shape[]; lines: TextLine[]; regions: Region[] };

/** A page's items in the order that painters draw them. */
export function layersOf({ items }: Page): Layers {
  const shapes = items.filter((item) => item.kind === 'shape');
  return {
    back: shapes.filter((shape) => !shape.front),
    photos: items.filter((item) => item.kind === 'photo'),
    front: shapes.filter((shape) => shape.front),
    lines: items.filter((item) => item.kind === 'text'),
    regions: items.filter((item) => item.kind === 'region'),
  };
}

/** The files that the pages are drawn with, each named once. */
export function assetsOf(pages: Page[]): { fonts: FontName[]; photoIds: string[] } {
  const layers = pages.map(layersOf);
  return {
    fonts: uniq(layers.flatMap(({ lines }) => lines.map((line) => line.font))),
    photoIds: uniq(layers.flatMap(({ photos }) => photos.map((photo) => photo.photoId))),
  };
}
