import { logoSize, photoIn } from '../flow/photo';
import { textIn, textWidth, type TextStyle } from '../flow/text';
import {
  CLEAR_EDGE,
  inset,
  WHITE,
  type Box,
  type Item,
  type Letterhead,
  type Shape,
  type Size,
} from '../page';
import { rectangle, roundedPath, shape } from '../shapes';
import { stamp } from '../themes/art';
import type { Ornaments, Theme } from '../themes/theme';

type Frame = {
  /** From the edge of the tinted panel to the content. */
  margins: [top: number, sides: number, bottom: number];
  /** A frame with no art is bare paper, for things that are cut out. */
  art?: (panel: Box, ornaments: Ornaments, theme: Theme) => Shape[];
};

function ground({ x, y, width, height }: Box, ornaments: Ornaments): Shape[] {
  return stamp(ornaments.ground(width), x, y + height);
}

const FRAMES = {
  bare: { margins: [1, 1, 1] },
  empty: { margins: [26, 26, 44], art: () => [] },
  quiet: { margins: [26, 26, 58], art: ground },
  corner: {
    margins: [28, 26, 58],
    art: (panel, ornaments) => [
      ...ground(panel, ornaments),
      ...stamp(ornaments.corner, panel.x + panel.width, panel.y),
    ],
  },
  garland: {
    margins: [82, 30, 58],
    art: (panel, ornaments) => [
      ...ground(panel, ornaments),
      ...stamp(ornaments.garland(panel.width), panel.x, panel.y),
    ],
  },
  opposingCorners: {
    margins: [38, 112, 58],
    art: ({ x, y, width, height }, { corner }, { swatches: [main], radius }) => [
      ...[2.2, 0.6].map((strokeWidth, index) =>
        rectangle(
          inset({ x, y, width, height }, 7 + 5 * index),
          { stroke: main.bright, strokeWidth },
          radius / (2 + index),
        ),
      ),
      ...stamp(corner, x + width, y, 1.2),
      ...stamp(corner, x, y + height, 1.2, 180),
    ],
  },
} satisfies Record<string, Frame>;

export type FrameName = keyof typeof FRAMES;

export function followingFrame(name: FrameName): FrameName {
  return name === 'bare' ? name : 'quiet';
}

export function contentBox(name: FrameName, paper: Size): Box {
  const [top, sides, bottom] = FRAMES[name].margins;
  const panel = inset(paper, CLEAR_EDGE);
  return { ...inset(panel, sides), y: panel.y + top, height: panel.height - top - bottom };
}

/** White paper with the panel cut out of it, which trims the art that runs off the panel's edge. */
function mat(paper: Size, panel: Box, radius: number): Shape {
  const outside = `M-50 -50V${paper.height}H${paper.width}V-50Z`;
  return shape(outside + roundedPath(panel, radius), { fill: WHITE }, panel.x, panel.y);
}

/** Her logo and a line of text, centred together in the box. */
export function credit(box: Box, text: string, style: TextStyle, logo: Letterhead['logo']): Item[] {
  const mark = logo ? logoSize(logo, box.height) : { width: 0, height: 0 };
  const indent = logo && text ? mark.width + 7 : mark.width;
  const width = Math.min(box.width - indent, textWidth(text, style) + 1);
  const x = box.x + (box.width - indent - width) / 2;
  return [
    ...(logo ? [photoIn({ ...mark, x, y: box.y + (box.height - mark.height) / 2 }, { photo: logo }, 3)] : []),
    ...textIn({ ...box, x: x + indent, width }, text, { ...style, align: 'center' }),
  ];
}

type Setting = { paper: Size; theme: Theme; footer: string; logo: Letterhead['logo'] };

/** A page's content on its panel, among the theme's ornaments. */
export function framed(name: FrameName, content: Item[], { paper, theme, footer, logo }: Setting): Item[] {
  const { art }: Frame = FRAMES[name];
  const { finish = (items: Item[]): Item[] => items } = theme;
  if (!art) return finish(content);
  const panel = inset(paper, CLEAR_EDGE);
  const foot = { ...inset(panel, 120), y: panel.y + panel.height - 38, height: 24 };
  const edge =
    theme.paper === WHITE ? [rectangle(panel, { stroke: theme.line, strokeWidth: 0.7 }, theme.radius)] : [];
  return [
    rectangle(panel, { fill: theme.paper }, theme.radius),
    ...finish(art(panel, theme.ornaments(), theme)),
    mat(paper, panel, theme.radius),
    ...edge,
    ...finish(content),
    ...credit(foot, footer, { font: theme.fonts.strong, size: 9.5, colour: theme.muted }, logo),
  ];
}
