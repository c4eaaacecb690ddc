import clamp from 'lodash/clamp';

import { ALIGNMENT, type Box, type FontName, type Item, type Paint, type TextLine } from '../page';
import { rule } from '../shapes';
import { card, middle, together } from './boxes';
import { drawIn, type Flow, type Piece } from './flow';
import { stack, wrapped } from './stacks';
import { measure } from '../text/measure';
import { isRightToLeft, paragraphsOf, widestWord, wrap, type Run } from '../text/wrap';

export type TextStyle = {
  font: FontName;
  size: number;
  colour: string;
  /** By default, the side that the paragraph's script starts from. */
  align?: TextLine['align'];
  /** Line height as a multiple of the size. */
  spacing?: number;
  /** Evens out the lengths of the lines. */
  balanced?: boolean;
  /** The colour of a rule under every line, as on notepaper. */
  ruled?: string;
};

export const MIN_BODY_SIZE = 11;
/** The fewest lines of a paragraph that are left at the foot of a page or carried to the next. */
const MIN_LINES = 2;

export function lineHeight({ size, spacing = 1.42 }: TextStyle): number {
  return size * spacing;
}

/** The width that holds the text on one line. */
export function textWidth(text: string, { font, size }: TextStyle): number {
  return measure(text.normalize('NFC'), font) * size + 0.1;
}

function lines(runs: Run[], style: TextStyle, room: number, rtl: boolean): Piece {
  const { font, size, colour, ruled, align = rtl ? 'right' : 'left' } = style;
  const height = lineHeight(style);
  return {
    height: runs.length * height,
    give: 0,
    draw: (left, top) =>
      runs.flatMap(({ text, width: ems }, index): Item[] => {
        const width = ems * size;
        const x = left + (room - width) * ALIGNMENT[align];
        const y = top + index * height;
        const line: TextLine = { kind: 'text', text, x, y, width, height, font, size, colour, align, rtl };
        return ruled
          ? [rule(left, y + height * 0.86, room, 0, { stroke: ruled, strokeWidth: 0.6 }), line]
          : [line];
      }),
    split: (space, force) => {
      const least = force ? 1 : MIN_LINES;
      const count = Math.min(Math.floor(space / height), runs.length - least);
      if (count < least) return undefined;
      return [lines(runs.slice(0, count), style, room, rtl), lines(runs.slice(count), style, room, rtl)];
    },
  };
}

/** Narrows the lines as far as the given share of the room, so long as that takes no extra line. */
function wrapEvenly(text: string, font: FontName, room: number, share = 0.5): Run[] {
  let best = wrap(text, font, room);
  if (best.length < 2 || best.length > 5) return best;
  const least = Math.max(widestWord([text], font), room * share);
  for (let narrower = room * 0.95; narrower > least; narrower *= 0.95) {
    const runs = wrap(text, font, narrower);
    if (runs.length > best.length) break;
    best = runs;
  }
  return best;
}

/** Fills each line, unless that leaves a stub of a last one. */
function wrapFully(text: string, font: FontName, room: number): Run[] {
  const runs = wrap(text, font, room);
  return (runs.at(-1)?.width ?? room) < room * 0.16 ? wrapEvenly(text, font, room, 0.9) : runs;
}

/** Text that wraps and runs on over pages. Each line that she typed is a paragraph. */
export function paragraph(text: string, style: TextStyle): Flow {
  const breakLines = style.balanced ? wrapEvenly : wrapFully;
  return (width) =>
    stack(
      paragraphsOf(text).map((each) =>
        lines(breakLines(each, style.font, width / style.size), style, width, isRightToLeft(each)),
      ),
      style.size * 0.6,
    );
}

/** A title or name, made smaller until it fits the height with its words whole, but never below `least`. */
export function headline(text: string, style: TextStyle, height: number, least = MIN_BODY_SIZE): Flow {
  return (width) => {
    const at = (size: number, balanced: boolean): Piece =>
      paragraph(text, { spacing: 1.16, ...style, size, balanced })(width);
    const wholeWords = (width - 0.1) / widestWord(paragraphsOf(text), style.font);
    const canKeepWords = wholeWords >= Math.max(least, MIN_BODY_SIZE);
    let size = canKeepWords ? Math.min(style.size, wholeWords) : style.size;
    while (size > least && at(size, false).height > height) size = Math.max(least, size * 0.94);
    // One line looks better than two that are hardly any larger.
    const oneLineSize = (width - 0.1) / measure(text, style.font);
    return at(oneLineSize >= Math.max(least, size * 0.86) ? Math.min(size, oneLineSize) : size, true);
  };
}

/** A few fixed words, made a little smaller sooner than run on to a second line. */
export function oneLine(text: string, style: TextStyle): Flow {
  const ems = measure(text, style.font) + 0.05;
  return (width) => paragraph(text, { ...style, size: clamp(width / ems, MIN_BODY_SIZE, style.size) })(width);
}

/** Text halfway down a box that cannot grow, as small as it must be. */
export function textIn(box: Box, text: string, style: TextStyle): Item[] {
  return drawIn(box, middle(headline(text, style, box.height, 1)));
}

/** Short texts in pills, as many on each line as fit. */
export function chips(texts: string[], style: TextStyle, paint: Paint): Flow {
  const side = style.size * 0.85;
  const cells = texts.map((text) => ({
    flow: together(card(paragraph(text, style), [style.size * 0.28, side], paint, style.size)),
    width: textWidth(text, style) + 2 * side,
  }));
  return wrapped(cells, style.size * 0.45, style.align === 'center');
}
