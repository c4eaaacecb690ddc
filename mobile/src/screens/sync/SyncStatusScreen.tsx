import size from 'lodash/size';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { UpdateNotice } from './SyncNotice';
import { useKind } from './useNames';
import { usePhotoShortfall, useSyncStatus } from './useSyncStatus';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PhotoView } from '../../components/PhotoView';
import { RecordRow } from '../../components/RecordRow';
import { Row } from '../../components/Row';
import { ListScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { COLLECTIONS } from '../../domain/collections';
import { formatDay } from '../../domain/dates';
import { isLive, type Stored } from '../../domain/stored';
import { countOf } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useSession';
import { selectConflictCopies, selectQueue } from '../../store/queue';
import type { FiledEntry } from '../../store/records';
import { LOOKS } from '../../theme/looks';
import { RADIUS, TARGET } from '../../theme/tokens';

function PhotosRow(): ReactNode {
  const go = useGo();
  const { mediaStore } = useServices();
  const shortfall = usePhotoShortfall();
  const advice = mediaStore
    ? 'Each goes up from the device that added it.'
    : 'Export them now and then to keep a copy.';
  return (
    <RowGroup>
      <Row
        title="Photos"
        subtitle={shortfall ? `${shortfall} ${advice}` : 'No photos are waiting to upload.'}
        look={LOOKS.photos}
        trailing={
          !mediaStore && (
            <Button label="Export" variant="plain" small onPress={() => go.to('ExportEverything')} />
          )
        }
      />
    </RowGroup>
  );
}

function EntryRow({ collection, entry }: FiledEntry): ReactNode {
  const kind = useKind(collection, entry);
  if (isLive(entry) && collection !== 'photos')
    return <RecordRow collection={collection} record={entry} subtitle={kind} />;
  return (
    <RowGroup>
      {isLive(entry) ? (
        <Row
          title="Photo"
          subtitle={formatDay((entry as Stored<'photos'>).date)}
          leading={<PhotoView photoId={entry.id} style={styles.photo} />}
        />
      ) : (
        <Row
          title={`${upperFirst(COLLECTIONS[collection].noun)} deleted`}
          look={{ icon: 'trash', hue: 'grey' }}
        />
      )}
    </RowGroup>
  );
}

function under(heading: string, entries: FiledEntry[]): (FiledEntry & { id: string; heading?: string })[] {
  return entries.map((filed, index) => ({
    ...filed,
    id: `${heading}/${filed.collection}/${filed.entry.id}`,
    heading: index === 0 ? heading : undefined,
  }));
}

export function SyncStatusScreen(): ReactNode {
  const status = useSyncStatus();
  const copies = useAppSelector(selectConflictCopies);
  const queue = useAppSelector(selectQueue);
  const { uploads, unreadable } = useAppSelector((state) => state.syncProgress);
  const photos = useRecords('photos', Object.keys(uploads)).map((entry): FiledEntry => ({
    collection: 'photos',
    entry,
  }));
  const damaged = sumBy(Object.values(unreadable), size);
  return (
    <ListScreen
      items={[
        ...under('Changed on two devices', copies),
        ...under('Waiting to sync', uniqBy([...queue, ...photos], 'entry')),
      ]}
      header={
        <>
          {(status.kind !== 'current' || copies.length === 0) && <EmptyState {...status} />}
          <UpdateNotice />
          {damaged > 0 && (
            <Notice
              kind="warning"
              text={`${countOf(damaged, 'record')} from another device can’t be opened here. Check this device’s date, and that Fairywren is up to date.`}
            />
          )}
          <PhotosRow />
        </>
      }
      renderItem={({ heading, ...filed }) =>
        heading ? (
          <Section title={heading}>
            <EntryRow {...filed} />
          </Section>
        ) : (
          <EntryRow {...filed} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ photo: { width: TARGET, height: TARGET, borderRadius: RADIUS.field } });
