import { restyled, type Kit } from './kit';
import { backed, card, leading, middle, tappable } from '../flow/boxes';
import { drawing, space, type Flow, type MaybeFlow } from '../flow/flow';
import { column, narrowed, row, wrapped } from '../flow/stacks';
import { headline, oneLine, paragraph, textIn, textWidth, type TextStyle } from '../flow/text';
import { inset, WHITE, type Box, type Item } from '../page';
import { centreOf, circle, rectangle, rule, shape, squareIn } from '../shapes';
import type { Swatch } from '../themes/theme';

/** A sheet's flows from top to bottom, spread out to fill the page. */
export function spread(kit: Kit, flows: MaybeFlow[]): Flow {
  return column(flows, kit.grow(11, 20), { loose: 16, middle: true });
}

export function title(kit: Kit, size = kit.text.title.size, lines = 2): Flow {
  return tappable(
    'title',
    'title',
    headline(kit.title, { ...kit.text.title, size }, size * (0.3 + 0.87 * lines)),
  );
}

/** The title in the theme's script, which is a smaller face than the others. */
export function scriptTitle(kit: Kit, size: number, lines = 2): Flow {
  return title(restyled(kit, { font: kit.theme.scriptFont }), size, lines);
}

export function eyebrow(kit: Kit, words: string): Flow {
  return oneLine(words, kit.text.script);
}

export function dateLine(kit: Kit, style = kit.text.caption): Flow {
  return tappable('date', 'date', paragraph(kit.when, style));
}

export function byline(kit: Kit): Flow {
  const { caption, body } = kit.text;
  const strong = { ...caption, font: kit.theme.fonts.strong, colour: body.colour };
  const who = {
    flow: tappable('children', 'children', paragraph(kit.who, strong)),
    width: textWidth(kit.who, strong) + caption.size,
  };
  const when = { flow: dateLine(kit), width: textWidth(kit.when, caption) };
  return wrapped(kit.who ? [who, when] : [when], 2, caption.align === 'center');
}

export function titleBlock(kit: Kit, label: string): Flow {
  return column([eyebrow(kit, label), title(kit), byline(kit)], 2);
}

/** A title block that keeps clear of the corner frame's ornament. */
export function cornerTitle(kit: Kit, label: string): Flow {
  return leading(row([middle(titleBlock(kit, label)), { flow: space(88), width: 112 }]));
}

/** The panel from its top down to a level, a little oversize so that the frame trims its edges. */
export function panelAbove({ panel }: Kit, level: number): Box {
  return inset({ ...panel, height: level - panel.y - 2 }, -2);
}

/** A number on a disc that fills the box. */
export function badge(kit: Kit, box: Box, number: number, { deep }: Swatch): Item[] {
  const square = squareIn(box);
  const style = {
    font: kit.theme.fonts.strong,
    size: square.width * 0.58,
    colour: WHITE,
    align: 'center',
  } as const;
  const digits = String(number);
  const size = Math.min(style.size, (style.size * square.width * 0.75) / textWidth(digits, style));
  return [
    circle(...centreOf(box), square.width / 2, { fill: deep, front: true }),
    ...textIn(inset(square, 1), digits, { ...style, size }),
  ];
}

/** White words, centred, on a shape that is no wider than they are. */
function plaque(words: string, style: TextStyle, mount: (flow: Flow) => Flow, margin: number): Flow {
  const white = { ...style, colour: WHITE, align: 'center', balanced: true } as const;
  return narrowed(mount(paragraph(words, white)), textWidth(words, white) + 2 * margin);
}

export function pill(words: string, style: TextStyle, { deep }: Swatch): Flow {
  return plaque(
    words,
    style,
    (flow) => card(flow, [style.size * 0.3, style.size], { fill: deep }, style.size),
    style.size,
  );
}

/** Words on a ribbon with forked tails. */
export function ribbon(words: string, style: TextStyle, { deep, bright }: Swatch): Flow {
  const tail = style.size * 1.2;
  const draw = (room: Box): Item[] => {
    const band = { ...inset(room, tail, 0), height: room.height - 6 };
    const fork = Math.min(band.height, tail * 1.8);
    const end = (x: number, reach: number): Item =>
      shape(
        `M${-reach / 2} 0H${reach}l${-reach * 0.45} ${fork / 2}L${reach} ${fork}H${-reach / 2}Z`,
        { fill: bright },
        x,
        room.y + room.height - fork,
      );
    return [end(band.x, -tail), end(band.x + band.width, tail), rectangle(band, { fill: deep }, 2)];
  };
  return plaque(
    words,
    style,
    (flow) => backed(flow, [style.size * 0.35, tail * 1.8, style.size * 0.35 + 6], draw),
    tail * 1.8,
  );
}

/** A line to write on, at the foot of the height. */
export function writeOn(kit: Kit, height: number): Flow {
  return drawing(height, ({ x, y, width }) => [
    rule(x, y + height - 4, width, 0, { stroke: kit.theme.muted, strokeWidth: 0.6 }),
  ]);
}
