import compact from 'lodash/compact';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { programOf } from './program';
import { outcomeKey, programGrid, type Density, type GridLook } from './programGrid';
import { formatPeriod } from '../../domain/dates';
import { only, type Cleared } from '../../domain/privacy/cleared';
import { joinWords } from '../../domain/text';
import { framed } from '../creations/frames';
import { middle } from '../flow/boxes';
import { drawIn, type Flow } from '../flow/flow';
import { logoSize, photoIn } from '../flow/photo';
import { textIn } from '../flow/text';
import type { PageContext } from '../job';
import { A4, CLEAR_EDGE, inset, WHITE, type Box, type Item, type Page } from '../page';
import { rectangle } from '../shapes';
import { stamp } from '../themes/art';
import type { Theme } from '../themes/theme';

const PAPER = A4.landscape;
const INSIDE = inset(PAPER, CLEAR_EDGE + 14, CLEAR_EDGE + 10);
const HEAD = { ...INSIDE, height: 62 };
const GRID = { ...INSIDE, y: INSIDE.y + 68, height: INSIDE.height - 68 - 34 };
/** Between the ornaments in the two bottom corners. */
const FOOT = { ...inset(INSIDE, 90), y: GRID.y + GRID.height + 5, height: 16 };

const steps = (from: number, to: number, density: Omit<Density, 'scale'>): Density[] =>
  range(from, to, -0.04).map((scale) => ({ ...density, scale }));

/** From the most generous to the tightest: a busy week loses its summaries, then size, then counts the overflow. */
const DENSITIES: Density[] = [
  ...steps(1.2, 0.86, { summaries: true, mostInPlace: 3, titleLength: 200 }),
  ...steps(1.12, 0.7, { summaries: false, mostInPlace: 12, titleLength: 90 }),
  ...[6, 4, 3, 2].map((mostInPlace) => ({ scale: 0.72, summaries: false, mostInPlace, titleLength: 48 })),
  ...steps(0.72, 0.1, { summaries: false, mostInPlace: 1, titleLength: 32 }),
];

function fittedIn(box: Box, theme: Theme, densities: Density[], flowAt: (look: GridLook) => Flow): Item[] {
  const density = densities.find((each) => flowAt({ ...each, theme })(box.width).height <= box.height);
  return density ? drawIn(box, flowAt({ ...density, theme })) : [];
}

function masthead(period: string, focus: string, { serviceName, logo }: PageContext, theme: Theme): Item[] {
  const {
    fonts,
    muted,
    ink,
    swatches: [main, second],
  } = theme;
  const { y } = HEAD;
  const mark = logo ? logoSize(logo, logo.width > logo.height * 1.5 ? 34 : 54) : { width: 58, height: 54 };
  const title = { x: HEAD.x + mark.width + 10, width: focus ? 196 : 480 };
  const banner = { x: title.x + title.width + 8, y: y + 4, width: 0, height: 54 };
  // It stops short of the ornament in the corner.
  banner.width = HEAD.x + HEAD.width - 128 - banner.x;
  const words = inset(banner, 12, 5);
  return [
    ...(logo
      ? [photoIn({ ...mark, x: HEAD.x, y: y + (HEAD.height - mark.height) / 2 }, { photo: logo }, 6)]
      : stamp(theme.ornaments().emblem, HEAD.x + 29, y + 32, 0.58)),
    ...textIn({ ...title, y, height: 15 }, serviceName, {
      font: fonts.strong,
      size: 10.5,
      colour: second.deep,
      align: 'left',
    }),
    ...textIn({ ...title, y: y + 15, height: 33 }, 'Our week', {
      font: fonts.display,
      size: 30,
      spacing: 1.05,
      colour: main.deep,
    }),
    ...textIn({ ...title, y: y + 48, height: 14 }, period, { font: fonts.strong, size: 11.5, colour: muted }),
    ...(focus
      ? [
          rectangle(banner, { fill: WHITE, stroke: theme.line, strokeWidth: 0.7 }, theme.radius),
          ...textIn({ ...words, height: 12 }, 'OUR FOCUS', {
            font: fonts.strong,
            size: 8,
            colour: second.deep,
            align: 'center',
          }),
          ...textIn({ ...words, y: words.y + 12, height: words.height - 12 }, focus, {
            font: fonts.display,
            size: 17,
            colour: ink,
            align: 'center',
          }),
        ]
      : []),
  ];
}

/** The week on exactly one page, however many plans it has. */
export function wallProgram(cleared: Cleared[], context: PageContext, theme: Theme): Page[] {
  const plans = only(cleared, 'plans');
  const names = uniqBy(
    plans.flatMap(({ children }) => children),
    'id',
  )
    .map(({ firstName }) => firstName)
    .sort();
  const credit = compact([
    'Planned',
    context.educatorName && `by ${context.educatorName}`,
    names.length > 0 ? `for ${joinWords(names)}.` : 'for play.',
    'Plans bend to follow the children, and ideas from home are always welcome.',
  ]).join(' ');

  return only(cleared, 'weeks').map(({ record: { id: monday, focus } }) => {
    const program = programOf(monday, plans, context);
    const content = [
      ...masthead(
        formatPeriod(program.days[0] ?? monday, program.days.at(-1) ?? monday),
        focus,
        context,
        theme,
      ),
      ...fittedIn(GRID, theme, DENSITIES, (look) => programGrid(program, look)),
      ...fittedIn(
        FOOT,
        theme,
        DENSITIES.filter(({ scale }) => scale < 1.1),
        (look) => middle(outcomeKey(program, look)),
      ),
      ...textIn({ ...FOOT, y: FOOT.y + FOOT.height }, credit, {
        font: theme.fonts.body,
        size: 9,
        colour: theme.muted,
        align: 'center',
      }),
    ];
    return {
      ...PAPER,
      items: framed('corner', content, { paper: PAPER, theme, footer: '', logo: undefined }),
    };
  });
}
