import { newId } from '../ids';
import { isEmpty, newBlock } from './blocks';
import { withNamesCleared, type Named } from '../privacy/names';
import type { Block, BlockRole, Creation, OwnTemplate } from '../records/creation';

const QUOTATION = /["“”«»]|(?:^|\s)['‘]\S/;

/** A word that only might be a child's name counts as one. */
export function namesAChild(text: string, children: readonly Named[]): boolean {
  const cleared = withNamesCleared(text, {
    children,
    likeliest: (namesakes) => namesakes,
    showsFirstName: () => false,
    showsSurname: () => false,
    isName: () => true,
  });
  return cleared !== text;
}

/** Such a template, a recipe say, is filled from her records only when she asks. */
export function hasOwnWords({ blocks }: OwnTemplate): boolean {
  return blocks.some((block) => block.role !== 'heading' && !isEmpty(block));
}

/** The roles whose wording could serve again. The rest tell of a child, even where they name nobody. */
function generalRoles({ kind, childIds, sources }: Creation): BlockRole[] {
  if (kind === 'story') return ['heading'];
  const isNotice = kind === 'poster' && sources.length === 0;
  return ['heading', 'list', 'steps', ...(isNotice || childIds.length === 0 ? (['text'] as const) : [])];
}

/** A creation's design and general wording, with no child's name, words or photo. */
export function ownTemplateFrom(creation: Creation, children: readonly Named[]): OwnTemplate {
  const { kind, templateId, themeId, paper } = creation;
  const general = (text: string): string =>
    text
      .split('\n')
      .filter((line) => !QUOTATION.test(line) && !namesAChild(line, children))
      .join('\n')
      .trim();
  const roles = generalRoles(creation);
  const blocks = creation.blocks.map(({ role, text, childId }) =>
    newBlock(role, { text: roles.includes(role) && !childId ? general(text) : '' }),
  );
  // One empty block stands for any number: a paragraph for each child, or photos by the half dozen.
  const repeats = (block: Block, before?: Block): boolean =>
    before?.role === block.role && isEmpty(before) && isEmpty(block);
  // A story's title tells of one child's day, even where it names nobody.
  const title = kind === 'story' ? '' : general(creation.title);
  return {
    id: newId(),
    name: title,
    kind,
    templateId,
    themeId,
    paper,
    title,
    blocks: blocks.filter((block, index) => !repeats(block, blocks[index - 1])),
  };
}
