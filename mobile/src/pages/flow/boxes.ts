import type { Box, Item, Paint } from '../page';
import { rectangle } from '../shapes';
import { isNothing, type Flow, type Piece } from './flow';
import { column, stack } from './stacks';

/** The same all round, or as in CSS. */
type Padding = number | [top: number, right: number, bottom?: number, left?: number];

/** Pads a flow and redraws it, on every page that it reaches. An empty flow stays empty. */
export function decorated(
  flow: Flow,
  padding: Padding,
  decorate: (box: Box, content: Item[]) => Item[],
): Flow {
  const [top, right, bottom = top, left = right] = typeof padding === 'number' ? [padding, padding] : padding;
  return (width) => {
    const around = (inner: Piece): Piece => ({
      ...inner,
      height: inner.height + top + bottom,
      draw: (x, y, height) =>
        decorate({ x, y, width, height }, inner.draw(x + left, y + top, height - top - bottom)),
      split: (room, force) => {
        const parts = inner.split?.(room - top - bottom, force);
        return parts && [around(parts[0]), around(parts[1])];
      },
    });
    const piece = flow(width - left - right);
    return isNothing(piece) ? piece : around(piece);
  };
}

/** A flow over a backdrop that is drawn to fit it. */
export function backed(flow: Flow, padding: Padding, backdrop: (box: Box) => Item[]): Flow {
  return decorated(flow, padding, (box, content) => [...backdrop(box), ...content]);
}

export function padded(flow: Flow, padding: Padding): Flow {
  return decorated(flow, padding, (_box, content) => content);
}

export function card(flow: Flow, padding: Padding, paint: Paint, radius = 0): Flow {
  return backed(flow, padding, (box) => [rectangle(box, paint, radius)]);
}

/** Tapping the flow in a preview edits the part. The name is what a screen reader calls it. */
export function tappable(part: string, name: string, flow: Flow): Flow {
  return backed(flow, 0, (box) => [{ kind: 'region', part, name, ...box }]);
}

/** Halfway down whatever height it is given. */
export function middle(flow: Flow): Flow {
  return column([flow], 0, { middle: true });
}

/** Moves whole to the next page, unless it is taller than the limit or than a page. */
export function together(flow: Flow, limit = Infinity): Flow {
  return (width) => {
    const piece = flow(width);
    if (piece.height > limit) return piece;
    return { ...piece, split: (room, force) => (force ? piece.split?.(room, true) : undefined) };
  };
}

/** A heading, which stays on the same page as the start of what follows. */
export function leading(flow: Flow): Flow {
  return (width) => ({ ...together(flow)(width), leads: true });
}

/** A body under its heading, or nothing when the body is empty. */
export function headed(heading: Flow, body: Flow, gap: number): Flow {
  return (width) => {
    const piece = body(width);
    return isNothing(piece) ? piece : column([leading(heading), () => piece], gap)(width);
  };
}

/** A body whose heading is repeated on every page, as a table's is. */
export function headedThroughout(heading: Flow, body: Flow): Flow {
  return (width) => {
    const head = heading(width);
    const under = (rest: Piece): Piece => ({
      ...stack([head, rest], 0),
      split: (room, force) => {
        const parts = rest.split?.(room - head.height, force);
        return parts && [under(parts[0]), under(parts[1])];
      },
    });
    const piece = body(width);
    return isNothing(piece) ? piece : under(piece);
  };
}
