import type { ReactNode } from 'react';

import { OutcomesField } from './OutcomesField';
import { Part } from './Part';
import { PhotosFields } from './PhotosFields';
import { ROLES, TOO_SMALL } from './roles';
import type { Desk } from './useDesk';
import { WordsField } from './WordsField';
import { IconButton } from '../../../components/Button';
import { ChildChooser } from '../../../components/fields/ChildChooser';
import { shifted } from '../../../domain/creations/blocks';
import { upserted } from '../../../domain/lists';
import type { Block, Creation } from '../../../domain/records/creation';
import { countOf, excerpt } from '../../../domain/text';
import { useRecord } from '../../../hooks/useRecords';
import { hintFor, templateOf } from '../../../pages/creations/catalogue';
import { smallPhotoIds } from '../../../pages/creations/layOutCreation';
import type { Page } from '../../../pages/page';

function summaryOf({ role, text, photos }: Block, creation: Creation): string {
  if (photos.length > 0) return countOf(photos.length, 'photo');
  if (text.trim()) return excerpt(text, 80);
  if (role === 'outcomes' && creation.tagIds.length > 0)
    return `${creation.tagIds.length} tagged, in plain words`;
  return role === 'family' ? 'Ruled lines to write on' : 'Empty, so it won’t print';
}

type Props = { desk: Desk; pages: Page[]; block: Block; index: number };

export function BlockPart({ desk, pages, block, index }: Props): ReactNode {
  const { creation, change, editor } = desk;
  const { blocks } = creation;
  const { id, role, childId, photos } = block;
  const { name, look } = ROLES[role];
  const child = useRecord('children', childId);
  const title = child ? name.replace('Child', () => child.firstName) : name;
  const hasSmallPhoto =
    photos.length > 0 &&
    smallPhotoIds(pages).some((small) => photos.some(({ photoId }) => photoId === small));

  const move = (by: -1 | 1): void => change({ blocks: shifted(blocks, index, by) });
  const tools = (
    <>
      <IconButton label="Move up" icon="arrow-up" disabled={index === 0} onPress={() => move(-1)} />
      <IconButton
        label="Move down"
        icon="arrow-down"
        disabled={block === blocks.at(-1)}
        onPress={() => move(1)}
      />
      <IconButton
        label="Remove this part"
        icon="trash-outline"
        danger
        onPress={() => change({ blocks: blocks.filter((other) => other !== block) })}
      />
    </>
  );

  return (
    <Part
      part={id}
      position={index}
      title={title}
      summary={summaryOf(block, creation)}
      warning={editor.field(`blocks.${index}`).error ?? (hasSmallPhoto ? TOO_SMALL : undefined)}
      look={look}
      tools={tools}
    >
      {role === 'outcomes' && <OutcomesField desk={desk} />}
      {role === 'photos' ? (
        <PhotosFields desk={desk} pages={pages} block={block} />
      ) : (
        <WordsField desk={desk} block={block} hint={hintFor(templateOf(creation), role)} />
      )}
      {(role === 'child' || role === 'voice') && (
        <ChildChooser
          label={role === 'child' ? 'Who is it about?' : 'Who said it?'}
          single
          value={childId ? [childId] : []}
          onChange={([chosen]) =>
            change({
              blocks: upserted(blocks, {
                ...block,
                childId: role === 'voice' && chosen === childId ? undefined : chosen,
              }),
            })
          }
        />
      )}
    </Part>
  );
}
