import type { Box, Item } from '../page';

/** Content that has been measured at a width. Nothing is drawn until its place is known. */
export type Piece = {
  height: number;
  /** How much more height it can put to good use. */
  give: number;
  /** It introduces the next piece, so a page never ends with it. */
  leads?: boolean;
  /** The height is at least the piece's own. */
  draw: (x: number, y: number, height: number) => Item[];
  /**
   * Cuts off as much as fits the room, or returns nothing when there is no good place to cut. At the top
   * of a page there is nowhere better to go, so `force` accepts any place.
   */
  split?: (room: number, force: boolean) => [Piece, Piece] | undefined;
};

/** Content that lays itself out at whatever width it is given. */
export type Flow = (width: number) => Piece;

/** Lists of flows may hold gaps, so that optional content reads `hasPhoto && photo(…)`. */
export type MaybeFlow = Flow | false | undefined;

export const NOTHING: Piece = { height: 0, give: 0, draw: () => [] };

export function isNothing(piece: Piece): boolean {
  return piece.height + piece.give === 0;
}

/** Free drawing in a box of the given height. */
export function drawing(height: number, draw: (box: Box) => Item[], give = 0): Flow {
  return (width) => ({
    height,
    give,
    draw: (x, y, room) => draw({ x, y, width, height: Math.min(room, height + give) }),
  });
}

export function space(height: number, give = 0): Flow {
  return drawing(height, () => [], give);
}

export function drawIn(box: Box, flow: Flow): Item[] {
  const piece = flow(box.width);
  return piece.draw(box.x, box.y, Math.max(box.height, piece.height));
}

/** Cuts a piece into one for each page. */
export function paginate(whole: Piece, firstRoom: number, laterRoom = firstRoom): Piece[] {
  const pages: Piece[] = [];
  let rest = whole;
  for (let room = firstRoom; rest.height > room; room = laterRoom) {
    const parts = rest.split?.(room, true);
    if (!parts) break;
    pages.push(parts[0]);
    rest = parts[1];
  }
  return [...pages, rest];
}
