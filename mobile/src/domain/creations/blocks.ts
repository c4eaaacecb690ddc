import chunk from 'lodash/chunk';
import findLastIndex from 'lodash/findLastIndex';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { newId } from '../ids';
import { placed } from './crop';
import {
  MAX_BLOCKS,
  PHOTOS_PER_BLOCK,
  type Block,
  type BlockRole,
  type PlacedPhoto,
} from '../records/creation';

/** What follows the telling of a story, in its usual order. */
const CLOSING_ROLES: BlockRole[] = ['learning', 'next', 'outcomes', 'family', 'private'];

function placeFor(role: BlockRole, blocks: Block[]): number {
  return (
    findLastIndex(blocks, (block) => CLOSING_ROLES.indexOf(block.role) <= CLOSING_ROLES.indexOf(role)) + 1
  );
}

export function newBlock(role: BlockRole, content: Partial<Omit<Block, 'id' | 'role'>> = {}): Block {
  return { id: newId(), role, text: '', photos: [], ...content };
}

export function isEmpty(block: Block): boolean {
  return block.text.trim() === '' && block.photos.length === 0;
}

/** The photos shared evenly among as few blocks as will hold them. */
export function photoBlocks(photos: PlacedPhoto[]): Block[] {
  const each = Math.ceil(photos.length / Math.ceil(photos.length / PHOTOS_PER_BLOCK));
  return chunk(photos, each).map((group) => newBlock('photos', { photos: group }));
}

export function withPhotos(block: Block, photoIds: string[]): Block {
  const photos = uniqBy([...block.photos, ...photoIds.map((id) => placed(id))], 'photoId');
  return { ...block, photos: photos.slice(0, PHOTOS_PER_BLOCK) };
}

/** The list with one item moved a place earlier or later, unless it is already at that end. */
export function shifted<T>(list: readonly T[], index: number, by: -1 | 1): T[] {
  const result = [...list];
  result.splice(Math.max(0, index + by), 0, ...result.splice(index, 1));
  return result;
}

/** Gives each of the children a paragraph. Anyone else's goes only if nothing is written in it. */
export function withParagraphsFor(blocks: Block[], childIds: string[]): Block[] {
  const isParagraph = (block: Block): boolean => block.role === 'child';
  const added = childIds
    .filter((childId) => !blocks.some((block) => isParagraph(block) && block.childId === childId))
    .slice(0, MAX_BLOCKS - blocks.length)
    .map((childId) => newBlock('child', { childId }));
  const at = findLastIndex(blocks, isParagraph) + 1 || placeFor('child', blocks);
  const isWanted = ({ childId }: Block): boolean =>
    childId ? childIds.includes(childId) : childIds.length === 0;
  return [...blocks.slice(0, at), ...added, ...blocks.slice(at)].filter(
    (block) => !isParagraph(block) || !isEmpty(block) || isWanted(block),
  );
}

/** For a change of template: the old one's unused blocks give way to the new one's. All her content stays. */
export function withStarters(
  blocks: Block[],
  from: BlockRole[],
  to: BlockRole[],
  childIds: string[],
): Block[] {
  const kept = blocks.filter(
    (block) => !isEmpty(block) || !from.includes(block.role) || to.includes(block.role),
  );
  const added = to.filter((role) => kept.every((block) => block.role !== role)).map((role) => newBlock(role));
  const all = [...kept, ...added].slice(0, MAX_BLOCKS);
  return to.includes('child') ? withParagraphsFor(all, childIds) : all;
}

/** What she has put in quotation marks in the story and not yet used. Only she knows who said it. */
export function quotationsIn(blocks: Block[]): string[] {
  const quotations = blocks
    .filter(({ role }) => role === 'text' || role === 'child')
    .flatMap(({ text }) => [...text.matchAll(/["“]([^"“”\n]+)["”]|(?:^|\s)['‘](\S.*?)['’](?![\p{L}\d])/gu)])
    .map(([, double, single]) => (double ?? single ?? '').trim().replace(/,$/, ''));
  return uniq(quotations).filter((words) =>
    blocks.every(({ role, text }) => role !== 'voice' || !text.includes(words)),
  );
}

/** Adds a block where its role usually goes. Asking for a child's paragraph gives one to each who has none. */
export function withBlock(blocks: Block[], role: BlockRole, childIds: string[]): Block[] {
  const paragraphs = role === 'child' ? withParagraphsFor(blocks, childIds) : [];
  if (paragraphs.length > blocks.length) return paragraphs;
  const at = placeFor(role, blocks);
  return [...blocks.slice(0, at), newBlock(role), ...blocks.slice(at)];
}
