import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { newId } from './ids';
import { upserted } from './lists';
import type { Child } from './records/child';
import type { Experience } from './records/experience';
import { LIMITS } from './records/fields';
import type { Reason } from './records/plan';
import { NODE_COLOURS, type ProgramWeb, type WebNode } from './records/programWeb';
import { excerpt, fold } from './text';

export type Point = { x: number; y: number };

export const CENTRE: Point = { x: 0, y: 0 };
export const NODE_SIZE = { width: 148, height: 72 };
export const THEME_SIZE = { width: 176, height: 88 };

const GAP = 28;
const FIRST_RING = 130;
const RING_STEP = 45;
/** Turns away from straight outwards, smallest first. */
const TURNS = sortBy(range(-8, 8), Math.abs).map((step) => (step * Math.PI) / 8);

export function nodeOf(web: ProgramWeb, nodeId: string | undefined): WebNode | undefined {
  return web.nodes.find(({ id }) => id === nodeId);
}

/** The nearest clear place to a point, on the side away from the theme where it can be. */
function placeBeside(from: Point, taken: readonly Point[]): Point {
  const outwards =
    from.x === 0 && from.y === 0 ? -Math.PI / 2 + taken.length * 2.4 : Math.atan2(from.y, from.x);
  const isClear = (place: Point): boolean =>
    [CENTRE, ...taken].every(
      ({ x, y }) =>
        Math.abs(x - place.x) >= NODE_SIZE.width + GAP || Math.abs(y - place.y) >= NODE_SIZE.height + GAP,
    );
  for (let radius = FIRST_RING; ; radius += RING_STEP) {
    const place = TURNS.map((turn) => ({
      x: Math.round(from.x + radius * Math.cos(outwards + turn)),
      y: Math.round(from.y + radius * Math.sin(outwards + turn)),
    })).find(isClear);
    if (place) return place;
  }
}

/** A node beside its parent and in its colour. A branch from the theme takes the least used colour. */
export function sprout(web: ProgramWeb, parentId?: string): WebNode {
  const parent = nodeOf(web, parentId);
  const spare = minBy(NODE_COLOURS, (colour) => web.nodes.filter(({ color }) => color === colour).length);
  return {
    id: newId(),
    kind: parent ? 'experience' : 'idea',
    label: '',
    color: parent?.color ?? spare ?? 'green',
    parentId: parent?.id,
    ...placeBeside(parent ?? CENTRE, web.nodes),
  };
}

export function withNode(web: ProgramWeb, node: WebNode): ProgramWeb {
  return { ...web, nodes: upserted(web.nodes, node) };
}

/** Its branches stay, joined to its parent. */
export function withoutNode(web: ProgramWeb, { id, parentId }: WebNode): ProgramWeb {
  const others = web.nodes.filter((node) => node.id !== id);
  return { ...web, nodes: others.map((node) => (node.parentId === id ? { ...node, parentId } : node)) };
}

export function withExperiences(web: ProgramWeb, experiences: readonly Experience[]): ProgramWeb {
  return experiences.reduce(
    (grown, { id, title }) =>
      withNode(grown, {
        ...sprout(grown),
        kind: 'experience',
        label: excerpt(title, LIMITS.name),
        experienceId: id,
      }),
    web,
  );
}

/** The box that holds the theme and every node. */
function boundsOf({ nodes }: ProgramWeb): Point & typeof NODE_SIZE {
  const boxes = [{ ...CENTRE, ...THEME_SIZE }, ...nodes.map((node) => ({ ...node, ...NODE_SIZE }))];
  const across = boxes.flatMap(({ x, width }) => [x - width / 2, x + width / 2]);
  const down = boxes.flatMap(({ y, height }) => [y - height / 2, y + height / 2]);
  const [x, y] = [Math.min(...across), Math.min(...down)];
  return { x, y, width: Math.max(...across) - x, height: Math.max(...down) - y };
}

/** Where the theme's centre is drawn, and how large. */
export type Framing = Point & { scale: number };

/** The whole web in the middle of a room of the given size. */
export function frameWhole(web: ProgramWeb, room: typeof NODE_SIZE, largest: number): Framing {
  const { x, y, width, height } = boundsOf(web);
  const scale = Math.min(room.width / width, room.height / height, largest);
  return {
    x: room.width / 2 - (x + width / 2) * scale,
    y: room.height / 2 - (y + height / 2) * scale,
    scale,
  };
}

/** The current interests that a theme names. */
export function interestsIn(theme: string, children: readonly Child[]): Required<Reason>[] {
  return children.flatMap((child) =>
    child.interests
      .filter(({ label, restingSince }) => !restingSince && fold(label) === fold(theme))
      .map(({ id }) => ({ kind: 'interest', sourceId: id, childId: child.id })),
  );
}

/** The outcomes on a node and on those joined to it. */
export function tagIdsAround(web: ProgramWeb, { id, parentId }: WebNode): string[] {
  return web.nodes.flatMap((node) =>
    [node.id, node.parentId].includes(id) || node.id === parentId ? (node.tagId ?? []) : [],
  );
}
