import { logoSize, photoIn } from '../flow/photo';
import { textIn, textWidth, type TextStyle } from '../flow/text';
import { CLEAR_EDGE, inset, WHITE, type Box, type Item, type Letterhead, type Size } from '../page';
import { rectangle, roundedPath, shape } from '../shapes';
import { awning, gingham, graphPaper, notched, polkaDots, scallops, sunburst } from './patterns';
import { clipboard, paperChain, pencils } from './props';
import { stamp } from '../themes/art';
import type { Theme } from '../themes/theme';

type Frame = {
  /** From the edge of the tinted panel to the content. */
  margins: [top: number, sides: number, bottom: number];
  /** How far the footer moves up to clear a border, and right to clear a spine. */
  lift?: number;
  shift?: number;
  /** Its art is an opening, so later pages are quiet. */
  opens?: boolean;
  /** A frame with no art is bare paper, for things that are cut out. */
  art: Layer[];
};

type Layer = (panel: Box, theme: Theme) => Item[];

const ground: Layer = ({ x, y, width, height }, theme) =>
  stamp(theme.ornaments().ground(width), x, y + height);
const garland: Layer = ({ x, y, width }, theme) => stamp(theme.ornaments().garland(width), x, y);
const corner: Layer = ({ x, y, width }, theme) => [
  shape(WASH, { fill: theme.swatches[2].bright, opacity: 0.28 }, x + width, y),
  ...stamp(theme.ornaments().corner(), x + width, y),
];
const WASH = 'M0 0H-196C-204 44 -160 52 -132 74C-104 96 -92 132 -44 128C-24 126 -12 130 0 138Z';

const tablecloth: Layer = (panel, { swatches, radius }) => [
  ...gingham(panel, swatches[1].bright),
  rectangle(inset(panel, 22), { fill: WHITE }, radius * 1.6),
];

const diploma: Layer = (panel, { swatches: [main, , gold], paper, ornaments }) => [
  rectangle(panel, { fill: main.deep }),
  notched(inset(panel, 14), 20, { fill: paper }),
  notched(inset(panel, 21), 20, { stroke: gold.bright, strokeWidth: 1.5 }),
  ...stamp(ornaments().corner(), panel.x + panel.width, panel.y, 1.3),
  ...stamp(ornaments().corner(), panel.x, panel.y + panel.height, 1.3, 180),
];

const hillside: Layer = ({ x, y, width, height }, { swatches: [main], ornaments }) => [
  shape(
    `M0 ${height}V230Q${width / 4} 150 ${width / 2} 230T${width} 210V${height}Z`,
    { fill: main.bright, opacity: 0.45 },
    x,
    y,
  ),
  ...stamp(ornaments().corner(), x + width, y, 0.9),
  ...stamp(ornaments().corner(), x, y, 0.85, -90),
];

const squared: Layer = (panel, { line }) => graphPaper(panel, line);
const brights = ({ swatches }: Theme): string[] => swatches.map(({ bright }) => bright);

const FRAMES = {
  bare: { margins: [1, 1, 1], art: [] },
  quiet: { margins: [28, 28, 64], art: [ground] },
  spine: { margins: [28, 28, 58], shift: 96, art: [ground] },
  corner: { margins: [26, 28, 62], opens: true, art: [ground, corner] },
  garland: { margins: [82, 30, 64], opens: true, art: [ground, garland] },
  sunburst: {
    margins: [82, 30, 68],
    opens: true,
    art: [(panel, { swatches }) => sunburst(panel, swatches[2].bright), ground, garland],
  },
  awning: {
    margins: [68, 28, 64],
    opens: true,
    art: [ground, (panel, theme) => awning(panel, brights(theme))],
  },
  paperChain: {
    margins: [88, 28, 62],
    opens: true,
    art: [ground, (panel, theme) => paperChain({ ...panel, y: panel.y + 18, height: 60 }, theme)],
  },
  dotted: {
    margins: [22, 24, 58],
    art: [(panel, { swatches }) => polkaDots(panel, swatches[1].bright), ground],
  },
  pinboard: {
    margins: [16, 18, 54],
    art: [(panel, { swatches }) => polkaDots(panel, swatches[3].bright), ground],
  },
  hillside: { margins: [16, 24, 58], opens: true, art: [hillside, ground] },
  squared: { margins: [26, 28, 64], art: [squared, ground] },
  tablecloth: { margins: [42, 48, 66], lift: 18, art: [tablecloth] },
  clipboard: { margins: [62, 36, 56], lift: 10, art: [clipboard] },
  diploma: { margins: [40, 120, 66], lift: 16, art: [diploma] },
  scalloped: {
    margins: [40, 40, 62],
    lift: 12,
    art: [(panel, { swatches }) => scallops(panel, swatches[0].bright)],
  },
  pencils: {
    margins: [26, 30, 92],
    lift: 50,
    art: [
      squared,
      (panel, theme) => pencils({ ...panel, y: panel.y + panel.height - 62, height: 62 }, theme),
    ],
  },
} satisfies Record<string, Frame>;

export type FrameName = keyof typeof FRAMES;

export function followingFrame(name: FrameName): FrameName {
  const { opens }: Frame = FRAMES[name];
  return opens ? 'quiet' : name;
}

export function contentBox(name: FrameName, panel: Box): Box {
  const [top, sides, bottom] = FRAMES[name].margins;
  return { ...inset(panel, sides), y: panel.y + top, height: panel.height - top - bottom };
}

export function frameArt(name: FrameName, panel: Box, theme: Theme): Item[] {
  const { art }: Frame = FRAMES[name];
  return art.flatMap((layer) => layer(panel, theme));
}

/** White paper with the panel cut out of it, which trims the art that runs off the panel's edge. */
function mat(paper: Size, panel: Box, radius: number): Item {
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
  const { art, lift = 0, shift = 0 }: Frame = FRAMES[name];
  const { finish = (items: Item[]): Item[] => items } = theme;
  if (art.length === 0) return finish(content);
  const panel = inset(paper, CLEAR_EDGE);
  const foot = {
    ...inset({ ...panel, x: panel.x + shift }, 120 + shift),
    y: panel.y + panel.height - 40 - lift,
    height: 28,
  };
  const edge =
    theme.paper === WHITE ? [rectangle(panel, { stroke: theme.line, strokeWidth: 0.7 }, theme.radius)] : [];
  return [
    rectangle(panel, { fill: theme.paper }, theme.radius),
    ...finish([...frameArt(name, panel, theme), ...content]),
    mat(paper, panel, theme.radius),
    ...edge,
    ...credit(foot, footer, { font: theme.fonts.strong, size: 9.5, colour: theme.ink }, logo),
  ];
}
