import { useMemo, type ReactNode } from 'react';

import { Part } from './Part';
import { PhotoSources } from './PhotoSources';
import { TOO_SMALL } from './roles';
import type { Desk, Typing } from './useDesk';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { FewAtATime } from '../../../components/FewAtATime';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { fullName } from '../../../domain/children';
import type { Recipient } from '../../../domain/records/creation';
import { LIMITS } from '../../../domain/records/fields';
import { useRecord } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { smallPhotoIds } from '../../../pages/creations/layOutCreation';
import type { Page } from '../../../pages/page';
import { selectAwards } from '../../../store/creations';

function AwardChoices({
  recipient,
  onPick,
}: {
  recipient: Recipient;
  onPick: (line: string) => void;
}): ReactNode {
  const { childId, awardLine } = recipient;
  const { store } = useSession();
  const awards = useMemo(() => selectAwards(store.getState(), childId), [store, childId]);
  return (
    <FewAtATime items={awards} step={8}>
      {(shown) => (
        <RowGroup>
          {shown.map(({ text, matches }) => (
            <Row
              key={text}
              title={text}
              subtitle={matches && `Matches: ${matches}`}
              checked={text === awardLine}
              onPress={() => onPick(text)}
            />
          ))}
        </RowGroup>
      )}
    </FewAtATime>
  );
}

type Props = { desk: Desk; pages: Page[]; recipient: Recipient; index: number };

/** One child's row in a batch of certificates. */
export function RecipientPart({
  desk: { creation, change, editor },
  pages,
  recipient,
  index,
}: Props): ReactNode {
  const { childId, awardLine } = recipient;
  const child = useRecord('children', childId);
  if (!child) return null;

  const photoId = recipient.photoId ?? child.photoId;
  const isSmall = smallPhotoIds(pages).some((id) => id === photoId);
  const line = editor.field(`recipients.${index}.awardLine`);
  const put = (changes: Partial<Recipient>, typing?: Typing): void =>
    change(
      {
        recipients: creation.recipients.map((each) => (each === recipient ? { ...each, ...changes } : each)),
      },
      typing,
    );

  return (
    <Part
      part={childId}
      title={fullName(child)}
      summary={awardLine || 'No award line'}
      warning={line.error ?? (isSmall ? TOO_SMALL : undefined)}
      leading={<Avatar person={{ ...child, photoId }} size={32} />}
    >
      <TextField
        label="Award line"
        hint="Write your own, or choose one below."
        lines={2}
        limit={LIMITS.line}
        {...line}
        onChange={(after) => put({ awardLine: after }, { field: childId, before: awardLine, after })}
      />
      <PhotoSources
        label={photoId ? 'Change photo' : 'Add a photo'}
        editor={editor}
        place={childId}
        childId={childId}
        room={1}
        onAdd={([chosen]) => put({ photoId: chosen })}
      />
      {recipient.photoId ? (
        <Button
          label={child.photoId ? 'Use their profile photo' : 'Remove photo'}
          variant="plain"
          small
          onPress={() => put({ photoId: undefined })}
        />
      ) : null}
      {isSmall && <Notice kind="warning" text={`${TOO_SMALL}.`} />}
      <AwardChoices recipient={recipient} onPick={(chosen) => put({ awardLine: chosen })} />
    </Part>
  );
}
