import { COLLECTION_NAMES } from '@fairywren/common';
import type { ReactNode } from 'react';

import { Pill } from './Chip';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import type { Filed } from '../domain/collections';
import type { Stored } from '../domain/stored';
import { summarise } from '../domain/summary';
import { useAppSelector, useRecords } from '../hooks/useRecords';
import { useServices, useSession } from '../hooks/useSession';
import { selectEntry } from '../store/selectors';
import { isStuck } from '../sync/retries';

/** Whether the server has a record. It says "Synced" alone only when the record's photos are uploaded too. */
export function SyncBadge({ record }: { record: Stored }): ReactNode {
  const { mediaStore } = useServices();
  const { store } = useSession();
  const collection = COLLECTION_NAMES.find((name) => selectEntry(store.getState(), name, record.id));
  const photos = useRecords('photos', collection ? summarise({ collection, record } as Filed).photoIds : []);
  const unsent = photos.filter(({ mediaKey, syncState }) => !mediaKey || syncState === 'local');
  const stuck = useAppSelector(({ syncProgress }) =>
    [record, ...unsent, ...unsent.map(({ id }) => syncProgress.uploads[id])].some(isStuck),
  );

  if (record.conflictOf) return <Pill label="Conflict copy" hue="amber" icon="git-compare" />;
  if (record.syncState === 'local' || (mediaStore && unsent.length > 0)) {
    return (
      <Pill
        label={record.syncState === 'local' ? 'Unsynced' : 'Photos unsynced'}
        hue={stuck ? 'red' : 'grey'}
        icon={stuck ? 'alert-circle' : 'cloud-upload-outline'}
      />
    );
  }
  return (
    <Inline gap="xs">
      <Icon name="cloud-done-outline" size={14} />
      <Text variant="detail" tone="muted">
        {unsent.length > 0 ? 'Synced without photos' : 'Synced'}
      </Text>
    </Inline>
  );
}
