import { FORMAT_VERSION } from '@fairywren/common';
import type { ReactNode } from 'react';

import { Comparison } from './Comparison';
import { useKind } from './useNames';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Passage } from '../../components/Section';
import { Grid, Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Filed } from '../../domain/collections';
import { choose, COMBINED, type Choice, type Conflict } from '../../domain/conflicts/choices';
import { BOTH_DEVICES } from '../../domain/conflicts/reconcile';
import { formatDay, toDay, toTime } from '../../domain/dates';
import type { Entry } from '../../domain/stored';
import { summarise } from '../../domain/summary';
import { excerpt } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { selectEntry } from '../../store/selectors';
import { LOOKS } from '../../theme/looks';

const TOO_BIG =
  'Together they are more than one record can hold. Shorten the record first, or keep one version.';

function whenAndWhere({ updatedAt, deviceId, deletedAt }: Entry, ownDeviceId: string): string {
  const at = new Date(updatedAt);
  const where = { [ownDeviceId]: '\non this device', [BOTH_DEVICES]: '' }[deviceId] ?? '\non another device';
  return `${deletedAt ? 'Deleted' : 'Saved'} ${formatDay(toDay(at), 'short')}, ${toTime(at)}${where}`;
}

function ConflictView(conflict: Conflict): ReactNode {
  const { collection, copy, original } = conflict;
  const go = useGo();
  const save = useSave();
  const { run, failure } = useTask();
  const kind = useKind(collection, copy);
  const ownDeviceId = useAppSelector((state) => state.device.id);
  const later = useAppSelector((state) => selectEntry(state, collection, copy.conflictOf ?? ''));
  const tooNew = later !== undefined && later.format > FORMAT_VERSION;
  const { title, date } = summarise({ collection, record: original ?? copy } as Filed);

  function keep(choice: Choice, message: string): () => Promise<void> {
    return () =>
      run(async () => {
        const changes = choose(choice, conflict);
        if (!changes) throw new Error(TOO_BIG);
        if (await save(changes, { message, undo: true })) go.back();
      });
  }

  const keepBoth = COMBINED.includes(collection) ? (
    <Button
      label={collection === 'dailyRecords' ? 'Combine the entries' : 'Combine them'}
      icon="git-merge"
      onPress={keep('both', 'Versions combined')}
    />
  ) : (
    <Button label="Keep both" icon="copy" onPress={keep('both', 'Both versions kept')} />
  );
  const footer = (
    <>
      {failure ? <Notice kind="error" text={failure} /> : null}
      {original ? (
        keepBoth
      ) : (
        <Grid columns={2} gap="s">
          <Button label="Delete it" variant="soft" danger onPress={keep('original', 'Deleted')} />
          <Button label="Keep it" onPress={keep('copy', 'Restored')} />
        </Grid>
      )}
    </>
  );

  return (
    <Screen footer={!tooNew && footer}>
      <Card>
        <Inline gap="m">
          <IconDisc {...LOOKS[collection]} square />
          <Stack gap="none" grow>
            <Text role="heading" variant="heading">
              {kind}
            </Text>
            <Text variant="detail" tone="muted">
              {date && 'childId' in copy ? formatDay(date, 'full') : excerpt(title, 80)}
            </Text>
          </Stack>
        </Inline>
        <Grid columns={2} gap="s">
          {later && <Passage label="Later" text={whenAndWhere(later, ownDeviceId)} />}
          <Passage label="Earlier" text={whenAndWhere(copy, ownDeviceId)} />
        </Grid>
        {original && (
          <Grid columns={2} gap="s">
            <Button
              label="Keep later"
              variant="soft"
              small
              onPress={keep('original', 'Later version kept')}
            />
            <Button
              label="Keep earlier"
              variant="soft"
              small
              onPress={keep('copy', 'Earlier version kept')}
            />
          </Grid>
        )}
      </Card>
      {!original && (
        <Notice
          text={
            tooNew
              ? 'Update Fairywren to see the other version and choose. This one is safe meanwhile.'
              : 'This was edited on one device and deleted on another. Here is the edited version.'
          }
        />
      )}
      {collection === 'children' && (
        <Notice
          icon="shield-checkmark"
          text="Ticked allergens, “do not send” and a family’s latest “no” stay, whichever you keep."
        />
      )}
      <Comparison {...conflict} />
    </Screen>
  );
}

export function ConflictScreen({ route: { params } }: ScreenProps<'Conflict'>): ReactNode {
  const copy = useRecord(params.collection, params.id);
  const original = useRecord(params.collection, copy?.conflictOf);
  const go = useGo();
  if (copy) return <ConflictView collection={params.collection} copy={copy} original={original} />;
  return (
    <Screen>
      <EmptyState
        look={{ icon: 'checkmark', hue: 'green' }}
        title="All settled"
        text="There is nothing more to choose for this record."
        action={{ label: 'Go back', onPress: go.back }}
      />
    </Screen>
  );
}
