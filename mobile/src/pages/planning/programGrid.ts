import sumBy from 'lodash/sumBy';

import { distinctOutcomes, type Offering, type Program } from './program';
import { dayName, formatDay, type Day } from '../../domain/dates';
import type { Slot } from '../../domain/ideas/slots';
import type { Tag } from '../../domain/records/tag';
import { excerpt } from '../../domain/text';
import { card, middle, together } from '../flow/boxes';
import { drawing, space, type Flow } from '../flow/flow';
import { column, row, wrapped } from '../flow/stacks';
import { paragraph, textIn, textWidth, type TextStyle } from '../flow/text';
import { inset, WHITE } from '../page';
import { rectangle, tilted } from '../shapes';
import { swatchAt, type Swatch, type Theme } from '../themes/theme';

/** How much is said of each experience, and how large. */
export type Density = { scale: number; summaries: boolean; mostInPlace: number; titleLength: number };

export type GridLook = Density & {
  theme: Pick<Theme, 'ink' | 'muted' | 'line' | 'swatches' | 'fonts' | 'radius'>;
};

const GAP = 4;
const TAB_WIDTH = 20;
const MOST_OUTCOMES = 5;
const KEY_TITLE = 'Learning outcomes:';
/** Spare height is shared out in these proportions. */
const GIVE = { filled: 400, empty: 90 };

function strong({ theme, scale }: GridLook, size: number, colour: string): TextStyle {
  return { font: theme.fonts.strong, size: size * scale, colour, spacing: 1.15 };
}

function badge({ code }: Tag, colour: string, look: GridLook): { flow: Flow; width: number } {
  const style: TextStyle = { ...strong(look, 7.5, WHITE), align: 'center' };
  const height = 11 * look.scale;
  const text = excerpt(code, 5);
  return {
    width: Math.max(height, textWidth(text, style) + height / 2),
    flow: drawing(height, (box) => [rectangle(box, { fill: colour }, height), ...textIn(box, text, style)]),
  };
}

function offeringCard({ title, summary, origin, outcomes }: Offering, swatch: Swatch, look: GridLook): Flow {
  const { theme, scale } = look;
  const badges = outcomes.slice(0, MOST_OUTCOMES).map((outcome) => badge(outcome, swatch.deep, look));
  const gap = 1.5 * scale;
  const foot: Flow = (width) =>
    row(
      [
        middle(paragraph(excerpt(origin, look.titleLength), strong(look, 8, swatch.deep))),
        {
          flow: middle(wrapped(badges, gap)),
          width: Math.min(width * 0.6, sumBy(badges, 'width') + gap * (badges.length - 0.9)),
        },
      ],
      2,
    )(width);
  const words = column(
    [
      paragraph(excerpt(title, look.titleLength), {
        font: theme.fonts.display,
        size: 11.5 * scale,
        colour: theme.ink,
        spacing: 1.12,
      }),
      look.summaries &&
        paragraph(summary, { font: theme.fonts.body, size: 8.5 * scale, colour: theme.muted, spacing: 1.2 }),
    ],
    2.5 * scale,
  );
  return card(
    column([words, space(2.5 * scale, GIVE.filled), foot]),
    [5.5 * scale, 7 * scale],
    { fill: swatch.soft },
    theme.radius * 0.7,
  );
}

function placeFlow(offerings: Offering[], swatch: Swatch, look: GridLook): Flow {
  const { theme, scale, mostInPlace } = look;
  if (offerings.length === 0) {
    // Left open for play that she writes in by hand.
    const paint = { stroke: theme.line, strokeWidth: 0.8, dash: '2 3' };
    return (width) => ({
      height: 24 * scale,
      give: GIVE.empty,
      draw: (x, y, height) => [rectangle(inset({ x, y, width, height }, 0.4), paint, theme.radius * 0.7)],
    });
  }
  const more = offerings.length - mostInPlace;
  return column(
    [
      ...offerings.slice(0, mostInPlace).map((offering) => offeringCard(offering, swatch, look)),
      more > 0 && paragraph(`and ${more} more`, { ...strong(look, 8.5, swatch.deep), align: 'center' }),
    ],
    2 * scale,
  );
}

/** The slot's name, reading upwards. */
function tab({ name }: Slot, swatch: Swatch, { theme }: GridLook): Flow {
  return (width) => ({
    height: 1,
    give: 0,
    draw: (x, y, height) => {
      const box = { x, y, width, height };
      const lying = inset(box, (width - height) / 2 + 2, (height - width) / 2 + 1);
      const style: TextStyle = { font: theme.fonts.strong, size: 10.5, colour: WHITE, align: 'center' };
      const size = Math.min(
        style.size,
        (style.size * lying.width) / textWidth(name.replace(/\s.*/, ''), style),
      );
      return [
        rectangle(box, { fill: swatch.deep }, theme.radius * 0.7),
        ...tilted(textIn(lying, name, { ...style, size }), box, -90),
      ];
    },
  });
}

function dayHeading(day: Day, { theme }: GridLook): Flow {
  return drawing(21, (box) => [
    rectangle(box, { fill: WHITE, stroke: theme.line, strokeWidth: 0.7 }, theme.radius * 0.7),
    ...textIn(
      inset(box, 4, 2),
      box.width > 120 ? `${dayName(day)} ${formatDay(day, 'short')}` : formatDay(day, 'weekday'),
      {
        font: theme.fonts.display,
        size: 11.5,
        colour: theme.swatches[0].deep,
        align: 'center',
      },
    ),
  ]);
}

/** Days across and parts of the day down. It grows to fill whatever height it is given. */
export function programGrid({ days, slots, offerings }: Program, look: GridLook): Flow {
  const across = (first: Flow, cells: Flow[]): Flow =>
    together(row([{ flow: first, width: TAB_WIDTH }, ...cells], GAP));
  return column(
    [
      across(
        space(0),
        days.map((day) => dayHeading(day, look)),
      ),
      ...slots.map((slot, index) => {
        const swatch = swatchAt(look.theme, index);
        const on = (day: Day): Offering[] =>
          offerings.filter((each) => each.slot === slot && each.day === day);
        return across(
          tab(slot, swatch, look),
          days.map((day) => placeFlow(on(day), swatch, look)),
        );
      }),
    ],
    GAP,
  );
}

/** What the numbers on the cards stand for. */
export function outcomeKey({ offerings }: Program, look: GridLook): Flow {
  const style = strong(look, 8.5, look.theme.ink);
  const cells = distinctOutcomes(offerings.flatMap(({ outcomes }) => outcomes.slice(0, MOST_OUTCOMES))).map(
    (outcome) => {
      const mark = badge(outcome, look.theme.swatches[0].deep, look);
      const label = excerpt(outcome.label, 30);
      return {
        flow: row([mark, middle(paragraph(label, style))], 3),
        width: mark.width + textWidth(label, style) + 10,
      };
    },
  );
  const quiet = { ...style, colour: look.theme.muted };
  const title = { flow: middle(paragraph(KEY_TITLE, quiet)), width: textWidth(KEY_TITLE, quiet) + 6 };
  return wrapped(cells.length > 0 ? [title, ...cells] : [], 3 * look.scale, true);
}
