import compact from 'lodash/compact';

import type { Day } from '../../domain/dates';
import type { Caution } from '../../domain/ideas/cautions';
import { stepsOf } from '../../domain/planning/steps';
import { AGE_NAMES, type Experience } from '../../domain/records/experience';
import type { Plan } from '../../domain/records/plan';
import { DOCUMENT_COLOURS, DOCUMENT_TEXT } from '../document/style';
import { card, together } from '../flow/boxes';
import { drawing, type Flow } from '../flow/flow';
import { column, row } from '../flow/stacks';
import { lineHeight, paragraph, type TextStyle } from '../flow/text';
import type { PageContext } from '../job';
import { rectangle } from '../shapes';
import { programOf, type ShownPlan } from './program';
import { outcomeKey, programGrid, type GridLook } from './programGrid';

const { accent, tint, muted } = DOCUMENT_COLOURS;
const CAUTION_INK = '#7A3E00';

/** For papers that she reads at arm's length and wants few pages of. */
export const COMPACT: TextStyle = { ...DOCUMENT_TEXT.cell, size: 10, spacing: 1.3 };

const DOCUMENT_GRID: GridLook = {
  scale: 0.8,
  summaries: false,
  mostInPlace: Infinity,
  titleLength: 200,
  theme: {
    ...DOCUMENT_COLOURS,
    radius: 8,
    fonts: { display: 'Nunito_700Bold', body: 'Nunito_400Regular', strong: 'Nunito_700Bold' },
    swatches: [
      { soft: tint, bright: tint, deep: accent },
      { soft: '#E7F5F1', bright: tint, deep: '#0B7269' },
      { soft: '#FDF1E4', bright: tint, deep: '#A04410' },
      { soft: '#E9F0FD', bright: tint, deep: '#1D56D6' },
    ],
  },
};

/** A week's program, at the size of a report's page. */
export function programFlow(monday: Day, plans: readonly ShownPlan[], context: PageContext): Flow {
  const program = programOf(monday, plans, context);
  return together(
    column([programGrid(program, DOCUMENT_GRID), outcomeKey(program, { ...DOCUMENT_GRID, scale: 0.9 })], 6),
  );
}

/** Numbered steps, then what changes for each age, and the hazards of the experience it was made from. */
export function stepsFlow(plan: Plan, experience: Experience | undefined, style: TextStyle): Flow {
  const { steps, variations } = stepsOf(plan);
  const labelled = (label: string, text: string, ems: number, colour: string = accent): Flow =>
    row([
      {
        flow: paragraph(label, { ...style, font: DOCUMENT_TEXT.strong.font, colour }),
        width: style.size * ems,
      },
      paragraph(text, style),
    ]);
  const care = experience?.hazards
    .map(({ note }) => note)
    .join(' ')
    .trim();
  return column(
    [
      ...steps.map((step, index) => labelled(String(index + 1), step, 1.6)),
      ...variations.map(({ age, text }) => labelled(AGE_NAMES[age], text, 7.6)),
      care ? labelled('Take care', care, 7.6, CAUTION_INK) : false,
    ],
    style.size * 0.25,
  );
}

export function tickList(items: readonly string[], style: TextStyle): Flow {
  const box = drawing(lineHeight(style), ({ x, y, height }) => [
    rectangle({ x, y: y + height / 2 - 4, width: 8, height: 8 }, { stroke: muted, strokeWidth: 0.7 }, 2),
  ]);
  return column(
    items.map((item) => together(row([{ flow: box, width: 14 }, paragraph(item, style)]))),
    3,
  );
}

export function cautionsFlow(cautions: readonly Caution[]): Flow {
  const lines = cautions.map(({ text, substitute }) => compact([text, substitute]).join(' '));
  return card(
    paragraph(lines.join('\n'), { ...COMPACT, font: DOCUMENT_TEXT.strong.font, colour: CAUTION_INK }),
    [5, 8],
    { fill: '#FDF2D8' },
    6,
  );
}
