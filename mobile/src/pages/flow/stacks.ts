import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { isNothing, NOTHING, type Flow, type MaybeFlow, type Piece } from './flow';

type Spacing = {
  /** How much each gap may grow. */
  loose?: number;
  /** Spare height goes above and below, instead of all below. */
  middle?: boolean;
};

export function stack(pieces: Piece[], gap: number, spacing: Spacing = {}): Piece {
  if (pieces.length === 0) return NOTHING;
  const { loose = 0, middle = false } = spacing;
  const height = sumBy(pieces, (piece) => piece.height) + gap * (pieces.length - 1);
  const give = sumBy(pieces, (piece) => piece.give) + loose * (pieces.length - 1);

  const cut = (index: number, parts?: [Piece, Piece]): [Piece, Piece] => [
    stack([...pieces.slice(0, index), ...(parts ? [parts[0]] : [])], gap, spacing),
    stack(parts ? [parts[1], ...pieces.slice(index + 1)] : pieces.slice(index), gap, { loose }),
  ];

  return {
    height,
    give,
    leads: pieces.at(-1)?.leads,
    draw: (x, y, room) => {
      const taken = Math.min(room - height, give);
      const share = give > 0 ? taken / give : 0;
      let top = middle ? y + (room - height - taken) / 2 : y;
      return pieces.flatMap((piece) => {
        const grown = piece.height + piece.give * share;
        const items = piece.draw(x, top, grown);
        top += grown + gap + loose * share;
        return items;
      });
    },
    split: (room, force) => {
      let left = room;
      let lastGoodCut = 0;
      for (const [index, piece] of pieces.entries()) {
        if (piece.height > left) {
          const parts = piece.split?.(left, false);
          if (parts) return cut(index, parts);
          if (lastGoodCut > 0) return cut(lastGoodCut);
          const forced = force ? piece.split?.(left, true) : undefined;
          return forced || (force && index > 0) ? cut(index, forced) : undefined;
        }
        left -= piece.height + gap;
        if (!piece.leads) lastGoodCut = index + 1;
      }
      return undefined;
    },
  };
}

/** One under another. Empty flows take no room and no gap. */
export function column(flows: MaybeFlow[], gap = 0, spacing: Spacing = {}): Flow {
  return (width) => {
    const pieces = compact(flows).map((flow) => flow(width));
    return stack(
      pieces.filter((piece) => !isNothing(piece)),
      gap,
      spacing,
    );
  };
}

type Lane = { piece: Piece; left: number };

function abreast(lanes: Lane[]): Piece {
  const height = Math.max(0, ...lanes.map(({ piece }) => piece.height));
  return {
    height,
    give: Math.max(0, ...lanes.map(({ piece }) => piece.height + piece.give - height)),
    draw: (x, y, room) => lanes.flatMap(({ piece, left }) => piece.draw(x + left, y, room)),
    split: (room, force) => {
      const above: Lane[] = [];
      const below: Lane[] = [];
      for (const { piece, left } of lanes) {
        const parts = piece.height <= room ? ([piece, NOTHING] as const) : piece.split?.(room, force);
        if (!parts) return undefined;
        above.push({ piece: parts[0], left });
        below.push({ piece: parts[1], left });
      }
      return [abreast(above), abreast(below)];
    },
  };
}

/** A cell has a fixed `width`, or a `share` of what is left. A bare flow has a share of 1. */
type Cell = { flow: Flow; width?: number; share?: number };

/** Side by side, each as tall as the tallest. Long cells carry on together on the next page. */
export function row(entries: (Cell | MaybeFlow)[], gap = 0): Flow {
  const cells = compact(entries).map((entry): Cell =>
    typeof entry === 'function' ? { flow: entry } : entry,
  );
  const shares = sumBy(cells, ({ width, share = 1 }) => (width === undefined ? share : 0));
  const fixed = sumBy(cells, ({ width = 0 }) => width) + gap * (cells.length - 1);
  return (whole) => {
    let next = 0;
    return abreast(
      cells.map(({ flow, share = 1, width = ((whole - fixed) * share) / shares }) => {
        const left = next;
        next += width + gap;
        return { piece: flow(width), left };
      }),
    );
  };
}

/** Side by side, unless one is empty or they are so unequal that they read better one under another. */
export function beside(cells: Cell[], gap: number, tolerance = 1.5): Flow {
  return (width) => {
    const present = cells
      .map((cell) => ({ ...cell, whole: cell.flow(width) }))
      .filter(({ whole }) => !isNothing(whole));
    const stacked = stack(
      present.map(({ whole }) => whole),
      gap,
    );
    if (present.length < 2) return stacked;
    const sideBySide = row(present, gap)(width);
    return sideBySide.height <= stacked.height * tolerance ? sideBySide : stacked;
  };
}

/** Runs down the left half and on to the right, as in a newspaper. On its last page the halves end level. */
export function twoColumns(flow: Flow, gap: number): Flow {
  return (width) => {
    const pair = (left: Piece, right: Piece): Piece =>
      abreast([
        { piece: left, left: 0 },
        { piece: right, left: (width + gap) / 2 },
      ]);
    const halved = (piece: Piece): Piece => ({
      ...pair(...(piece.split?.(piece.height / 2 + gap, true) ?? [piece, NOTHING])),
      split: (room, force) => {
        const [left, more] = piece.split?.(room, force) ?? [];
        const [right, rest] = more?.split?.(Math.min(room, more.height - 1), force) ?? [];
        return left && right && rest && [pair(left, right), halved(rest)];
      },
    });
    return halved(flow((width - gap) / 2));
  };
}

/** No wider than the limit, in the middle of the width. */
export function narrowed(flow: Flow, limit: number): Flow {
  return (width) => abreast([{ piece: flow(Math.min(width, limit)), left: Math.max(0, width - limit) / 2 }]);
}

/** Rows of equal cells. A short last row is centred. */
export function grid(flows: Flow[], across: number, gap: number): Flow {
  return (width) => {
    const pitch = (width + gap) / across;
    const rows = chunk(flows, across).map((cells) => narrowed(row(cells, gap), pitch * cells.length - gap));
    return column(rows, gap)(width);
  };
}

/** Cells of known widths, set like words: as many on each line as fit. */
export function wrapped(cells: { flow: Flow; width: number }[], gap: number, centred = false): Flow {
  return (width) => {
    const lines: { cells: Cell[]; used: number }[] = [];
    for (const wanted of cells) {
      const cell = { ...wanted, width: Math.min(wanted.width, width) };
      const line = lines.at(-1);
      if (line && line.used + gap + cell.width <= width) {
        line.cells.push(cell);
        line.used += gap + cell.width;
      } else lines.push({ cells: [cell], used: cell.width });
    }
    return column(
      lines.map((line) => narrowed(row(line.cells, gap), centred ? line.used : width)),
      gap,
    )(width);
  };
}
