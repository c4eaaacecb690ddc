import { useMemo, type ReactNode } from 'react';

import { PhotoSources } from './PhotoSources';
import { TOO_SMALL } from './roles';
import type { Desk, Typing } from './useDesk';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { FewAtATime } from '../../../components/FewAtATime';
import { Field } from '../../../components/fields/Field';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { nextLine } from '../../../domain/creations/awards';
import type { Child } from '../../../domain/records/child';
import type { Recipient } from '../../../domain/records/creation';
import { LIMITS } from '../../../domain/records/fields';
import { useSession } from '../../../hooks/useSession';
import { selectAwards } from '../../../store/creations';

type Props = { desk: Desk; recipient: Recipient; child: Child; hasSmallPhoto: boolean };

/** One child's certificate in a batch. */
export function RecipientFields({ desk, recipient, child, hasSmallPhoto }: Props): ReactNode {
  const { childId, awardLine, photoId } = recipient;
  const { store } = useSession();
  const awards = useMemo(() => selectAwards(store.getState(), childId), [store, childId]);
  const put = (changes: Partial<Recipient>, typing?: Typing): void =>
    desk.change(
      ({ recipients }) => ({
        recipients: recipients.map((each) => (each.childId === childId ? { ...each, ...changes } : each)),
      }),
      typing,
    );

  return (
    <>
      <TextField
        label="Award line"
        lines={2}
        limit={LIMITS.line}
        value={awardLine}
        onChange={(after) => put({ awardLine: after }, { field: childId, before: awardLine, after })}
      />
      <PhotoSources
        label={(photoId ?? child.photoId) ? 'Change photo' : 'Add a photo'}
        editor={desk.editor}
        place={childId}
        childId={childId}
        room={1}
        beside={
          <Button
            label="Another line"
            icon="shuffle"
            variant="soft"
            small
            grow
            onPress={() => put({ awardLine: nextLine(awards, awardLine, desk.creation.recipients) })}
          />
        }
        onAdd={([chosen]) => put({ photoId: chosen })}
      />
      {photoId ? (
        <Button
          label={child.photoId ? 'Use their profile photo' : 'Remove photo'}
          variant="plain"
          small
          onPress={() => put({ photoId: undefined })}
        />
      ) : null}
      {hasSmallPhoto && <Notice kind="warning" text={`${TOO_SMALL}.`} />}
      <Field label={`Lines for ${child.firstName}`}>
        <FewAtATime items={awards} step={8}>
          {(shown) => (
            <RowGroup>
              {shown.map(({ text, matches }) => (
                <Row
                  key={text}
                  title={text}
                  subtitle={matches && `Matches: ${matches}`}
                  checked={text === awardLine}
                  onPress={() => put({ awardLine: text })}
                />
              ))}
            </RowGroup>
          )}
        </FewAtATime>
      </Field>
    </>
  );
}
