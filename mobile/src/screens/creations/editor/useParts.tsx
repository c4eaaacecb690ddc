import type { ReactNode } from 'react';

import { BlockTools } from './BlockTools';
import { DesignFields } from './DesignFields';
import { ChildrenField, OutcomesField, TitleFields } from './detailFields';
import { PhotosFields } from './PhotosFields';
import { RecipientFields } from './RecipientFields';
import { isWritten, promptFor, ROLES, TOO_SMALL } from './roles';
import type { Desk } from './useDesk';
import { WordsFields } from './WordsFields';
import { Avatar } from '../../../components/Avatar';
import { IconDisc } from '../../../components/Icon';
import { fullName } from '../../../domain/children';
import { isEmpty } from '../../../domain/creations/blocks';
import { formatDay } from '../../../domain/dates';
import type { Child } from '../../../domain/records/child';
import type { Block, Creation, Recipient } from '../../../domain/records/creation';
import { tagText } from '../../../domain/tags';
import { countOf, excerpt, joinWords } from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useRecords';
import { useTags } from '../../../hooks/useTags';
import { templateOf } from '../../../pages/creations/catalogue';
import { smallPhotoIds } from '../../../pages/creations/layOutCreation';
import type { Page } from '../../../pages/page';
import { THEMES } from '../../../pages/themes/themes';
import { selectChildren } from '../../../store/people';
import { LOOKS, type Look } from '../../../theme/looks';
import { titleOf } from '../kinds';

const BADGE = 34;

/** One thing that she can edit: a row in the list of parts, and the fields behind it. */
export type Part = {
  /** As the page's regions name it. */
  id: string;
  title: string;
  badge: ReactNode;
  summary: string;
  warning?: string;
  /** It has nothing to print yet. */
  isBlank?: boolean;
  tools?: ReactNode;
  fields: ReactNode;
};

function disc(look: Look): ReactNode {
  return <IconDisc {...look} size={BADGE} square />;
}

/** Nothing, if the block would print nothing. */
function contentsOf({ role, text, photos }: Block, { tagIds }: Creation): string | undefined {
  if (photos.length > 0) return countOf(photos.length, 'photo');
  if (text.trim()) return excerpt(text, 80);
  if (role === 'outcomes' && tagIds.length > 0) return `${tagIds.length} tagged, in plain words`;
  return role === 'family' ? 'Ruled lines to write on' : undefined;
}

/** Every part of the creation, in the order that Next goes through them. */
export function useParts(desk: Desk, pages: Page[]): Part[] {
  const { creation, editor } = desk;
  const children = useAppSelector(selectChildren);
  const tags = useTags(creation.tagIds);
  const small = smallPhotoIds(pages);
  const childOf = (childId?: string): Child | undefined => children.find(({ id }) => id === childId);
  const names = joinWords(creation.childIds.flatMap((id) => childOf(id)?.firstName ?? []));

  function recipientPart(recipient: Recipient, index: number): Part | [] {
    const child = childOf(recipient.childId);
    if (!child) return [];
    const photoId = recipient.photoId ?? child.photoId;
    const isSmall = small.some((id) => id === photoId);
    return {
      id: child.id,
      title: fullName(child),
      badge: <Avatar person={{ ...child, photoId }} size={BADGE} />,
      summary: recipient.awardLine || 'Choose an award line',
      warning: editor.field(`recipients.${index}`).error ?? (isSmall ? TOO_SMALL : undefined),
      isBlank: !recipient.awardLine,
      fields: <RecipientFields desk={desk} recipient={recipient} child={child} hasSmallPhoto={isSmall} />,
    };
  }

  function warningFor(block: Block): string | undefined {
    if (block.role === 'child' && !block.childId && !isEmpty(block)) return 'Choose who it is about';
    return block.photos.some(({ photoId }) => small.includes(photoId)) ? TOO_SMALL : undefined;
  }

  function fieldsOf(block: Block): ReactNode {
    if (isWritten(block)) return <WordsFields desk={desk} block={block} />;
    if (block.role === 'outcomes') return <OutcomesField desk={desk} />;
    return <PhotosFields desk={desk} pages={pages} block={block} />;
  }

  function blockPart(block: Block, index: number): Part {
    const { name, look } = ROLES[block.role];
    const contents = contentsOf(block, creation);
    return {
      id: block.id,
      title: name.replace('Child', (word) => childOf(block.childId)?.firstName ?? word),
      badge: disc(look),
      summary: contents ?? excerpt(promptFor(block, creation)),
      warning: editor.field(`blocks.${index}`).error ?? warningFor(block),
      isBlank: !contents,
      tools: <BlockTools desk={desk} index={index} />,
      fields: fieldsOf(block),
    };
  }

  const tagsPart: Part = {
    id: 'tags',
    title: 'Tags',
    badge: disc(LOOKS.tags),
    summary: tags.map(tagText).join(', ') || 'Link outcomes, if you like',
    isBlank: tags.length === 0,
    fields: <OutcomesField desk={desk} />,
  };

  return [
    {
      id: 'design',
      title: 'Design',
      badge: disc(LOOKS.creations),
      summary: `${templateOf(creation).name} · ${THEMES[creation.themeId].name} · ${creation.paper}`,
      fields: <DesignFields desk={desk} />,
    },
    {
      id: 'title',
      title: 'Title and date',
      badge: disc(ROLES.heading.look),
      summary: `${titleOf(creation)} · ${formatDay(creation.date)}`,
      warning: editor.field('title').error,
      fields: <TitleFields desk={desk} />,
    },
    {
      id: 'children',
      title: 'Children',
      badge: disc(LOOKS.children),
      summary: names || 'Nobody is named',
      isBlank: !names,
      fields: <ChildrenField desk={desk} />,
    },
    ...creation.recipients.flatMap(recipientPart),
    ...creation.blocks.map(blockPart),
    ...(creation.blocks.some(({ role }) => role === 'outcomes') ? [] : [tagsPart]),
  ];
}
