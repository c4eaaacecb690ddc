import { today } from '../dates';
import { newId } from '../ids';
import { isEmpty, withParagraphsFor } from './blocks';
import type { Material } from './material';
import { MAX_BLOCKS, type Block, type BlockRole, type Creation, type Design } from '../records/creation';

/** A story keeps all that was observed, whether or not its template has a place for it. */
const STORY_ROLES: BlockRole[] = ['text', 'child', 'photos'];

function filledBlocks({ kind, blocks: slots }: Design, material: Material): Block[] {
  const unused = { ...material.blocks };
  const take = (role: BlockRole): Block[] => {
    const blocks = unused[role] ?? [];
    unused[role] = [];
    return blocks;
  };
  const takeHomeless = (role: BlockRole): Block[] =>
    slots.some((slot) => slot.role === role) ? [] : take(role);

  const filled = slots.flatMap((slot) => {
    const own = take(slot.role);
    if (slot.role === 'text' && (kind === 'story' || own.length === 0)) own.push(...takeHomeless('child'));
    if (slot.role === 'text' && own.length === 0) own.push(...takeHomeless('steps'));
    return own.length > 0 && isEmpty(slot) ? own : [{ ...slot, id: newId() }, ...own];
  });
  const blocks = [...filled, ...(kind === 'story' ? STORY_ROLES.flatMap(take) : [])].slice(0, MAX_BLOCKS);
  return slots.some(({ role }) => role === 'child') ? withParagraphsFor(blocks, material.childIds) : blocks;
}

/** A new draft: the design's blocks, filled with her material wherever she has some. */
export function startCreation(design: Design, material: Material): Creation {
  const { kind, templateId, themeId, paper } = design;
  const isCertificate = kind === 'certificate';
  // Photos bring only a stock title, which gives way to her template's.
  const title = material.sources.length > 0 ? material.title || design.title : design.title || material.title;
  return {
    id: newId(),
    kind,
    templateId,
    themeId,
    paper,
    title: isCertificate ? design.title : title,
    date: (!isCertificate && material.date) || today(),
    status: 'draft',
    childIds: material.childIds,
    tagIds: isCertificate || kind === 'poster' ? [] : material.tagIds,
    sources: material.sources,
    recipients: [],
    blocks: filledBlocks(design, material),
  };
}

/** A copy to change, which starts as today's draft. */
export function duplicateOf(creation: Creation): Creation {
  return { ...creation, id: newId(), date: today(), status: 'draft' };
}
