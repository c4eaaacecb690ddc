import type { Block, BlockRole, Creation } from '../../../domain/records/creation';
import { hintFor, templateOf } from '../../../pages/creations/catalogue';
import type { Look } from '../../../theme/looks';

export const ROLES: Record<BlockRole, { name: string; look: Look }> = {
  heading: { name: 'Heading', look: { icon: 'text', hue: 'violet' } },
  text: { name: 'Text', look: { icon: 'document-text', hue: 'violet' } },
  photos: { name: 'Photos', look: { icon: 'images', hue: 'pink' } },
  voice: { name: 'Child’s words', look: { icon: 'chatbubble-ellipses', hue: 'orange' } },
  learning: { name: 'Learning noticed', look: { icon: 'sparkles', hue: 'teal' } },
  outcomes: { name: 'Outcomes', look: { icon: 'pricetags', hue: 'teal' } },
  next: { name: 'What’s next', look: { icon: 'footsteps', hue: 'green' } },
  family: { name: 'Family comment', look: { icon: 'heart', hue: 'pink' } },
  list: { name: 'List', look: { icon: 'list', hue: 'blue' } },
  steps: { name: 'Steps', look: { icon: 'trail-sign', hue: 'blue' } },
  child: { name: 'Child’s paragraph', look: { icon: 'happy', hue: 'amber' } },
  private: { name: 'Private note', look: { icon: 'lock-closed', hue: 'grey' } },
};

export const TOO_SMALL = 'Photo too small to print sharply';

export function isWritten({ role }: Block): boolean {
  return role !== 'photos' && role !== 'outcomes';
}

/** What to put in a block. A template may ask something different of each block that shares a role. */
export function promptFor(block: Block, creation: Creation): string {
  const template = templateOf(creation);
  const isAlike = ({ role }: Pick<Block, 'role'>): boolean => role === block.role;
  const place = creation.blocks.filter(isAlike).indexOf(block);
  return template.starters.filter(isAlike)[place]?.hint ?? hintFor(template, block.role);
}
