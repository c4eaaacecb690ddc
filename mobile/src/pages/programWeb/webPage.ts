import { formatDay } from '../../domain/dates';
import { CENTRE, frameWhole, NODE_SIZE, nodeOf, THEME_SIZE, type Point } from '../../domain/programWeb';
import { NODE_KIND_NAMES, type ProgramWeb, type WebNode } from '../../domain/records/programWeb';
import { DOCUMENT_COLOURS, DOCUMENT_TEXT } from '../document/style';
import { textIn } from '../flow/text';
import {
  A4,
  CLEAR_EDGE,
  inset,
  WHITE,
  type Box,
  type Item,
  type Letterhead,
  type Page,
  type Size,
} from '../page';
import { rectangle, rule } from '../shapes';

const INKS: Record<WebNode['color'], { deep: string; pale: string }> = {
  green: { deep: '#157236', pale: '#E2F6E8' },
  blue: { deep: '#1D56D6', pale: '#E4EDFE' },
  amber: { deep: '#8F5606', pale: '#FDF2D8' },
  pink: { deep: '#BB1A62', pale: '#FDE7F1' },
  teal: { deep: '#0B7269', pale: '#DFF5F2' },
  orange: { deep: '#B5410B', pale: '#FEEDE0' },
};

const STRIP = 18;
const LARGEST = 1.5;

function drawWeb(web: ProgramWeb, room: Box): Item[] {
  const { scale, ...origin } = frameWhole(web, room, LARGEST);
  const boxAt = ({ x, y }: Point, { width, height }: Size): Box => ({
    x: room.x + origin.x + (x - width / 2) * scale,
    y: room.y + origin.y + (y - height / 2) * scale,
    width: width * scale,
    height: height * scale,
  });

  const links = web.nodes.map((node) => {
    const from = nodeOf(web, node.parentId) ?? CENTRE;
    const { x, y } = boxAt(from, { width: 0, height: 0 });
    return rule(x, y, (node.x - from.x) * scale, (node.y - from.y) * scale, {
      stroke: INKS[node.color].deep,
      strokeWidth: 2 * scale,
    });
  });
  const nodes = web.nodes.flatMap((node) => {
    const { deep, pale } = INKS[node.color];
    const box = boxAt(node, NODE_SIZE);
    const words = inset(box, 8 * scale, 6 * scale);
    const style = { font: 'Nunito_700Bold', align: 'center' } as const;
    return [
      rectangle(
        box,
        { fill: node.kind === 'outcome' ? WHITE : pale, stroke: deep, strokeWidth: 1.5 * scale },
        16 * scale,
      ),
      ...textIn({ ...words, height: 11 * scale }, NODE_KIND_NAMES[node.kind].toUpperCase(), {
        ...style,
        size: 8 * scale,
        colour: deep,
      }),
      ...textIn({ ...words, y: words.y + 11 * scale, height: words.height - 13 * scale }, node.label, {
        ...style,
        size: 14 * scale,
        colour: DOCUMENT_COLOURS.ink,
      }),
    ];
  });
  const theme = boxAt(CENTRE, THEME_SIZE);
  return [
    ...links,
    ...nodes,
    rectangle(theme, { fill: DOCUMENT_COLOURS.accent }, 28 * scale),
    ...textIn(inset(theme, 12 * scale, 8 * scale), web.theme, {
      ...DOCUMENT_TEXT.title,
      size: 21 * scale,
      colour: WHITE,
      align: 'center',
    }),
  ];
}

/** The whole web on one page, turned whichever way shows it larger. */
export function webPage(web: ProgramWeb, { serviceName }: Letterhead): Page {
  const roomOn = (paper: Size): Box => inset(paper, CLEAR_EDGE + 4, CLEAR_EDGE + STRIP + 10);
  const scaleOn = (paper: Size): number => frameWhole(web, roomOn(paper), LARGEST).scale;
  const paper = scaleOn(A4.portrait) > scaleOn(A4.landscape) ? A4.portrait : A4.landscape;
  const head = { ...inset(paper, CLEAR_EDGE), height: STRIP };
  const foot = { ...head, y: paper.height - CLEAR_EDGE - STRIP };
  return {
    ...paper,
    items: [
      ...textIn(head, `PROGRAM WEB · ${formatDay(web.date, 'month').toUpperCase()}`, {
        ...DOCUMENT_TEXT.label,
        size: 12,
        align: 'center',
      }),
      ...drawWeb(web, roomOn(paper)),
      ...textIn(foot, serviceName, { ...DOCUMENT_TEXT.small, size: 11, align: 'center' }),
    ],
  };
}
