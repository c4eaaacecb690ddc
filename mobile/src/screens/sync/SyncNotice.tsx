import { COLLECTION_NAMES } from '@fairywren/common';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { shallowEqual } from 'react-redux';

import { useSyncStatus } from './useSyncStatus';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { countOf } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { selectConflictCopies, selectNewerRecords } from '../../store/queue';
import { selectAll } from '../../store/selectors';

function FirstSync(): ReactNode {
  const { online, pulls } = useAppSelector((state) => state.syncActivity);
  const count = useAppSelector((state) => sumBy(COLLECTION_NAMES, (name) => selectAll(state, name).length));
  if (online === false) {
    return (
      <Notice
        icon="cloud-offline"
        text="Any records from your other devices will arrive when you’re online."
      />
    );
  }
  const done = Object.values(pulls).filter((pull) => pull === 'current').length;
  return (
    <Card title="Getting your records">
      <View style={styles.bar}>
        <ProgressBar
          aria-label="Getting your records"
          animatedValue={done / COLLECTION_NAMES.length}
          style={styles.bar}
        />
      </View>
      <Text variant="detail" tone="muted">
        {count > 0 ? `${countOf(count, 'record')} so far. You can start work meanwhile.` : 'Connecting…'}
      </Text>
    </Card>
  );
}

export function UpdateNotice(): ReactNode {
  const count = useAppSelector((state) => selectNewerRecords(state).length);
  const text = `Update Fairywren to see ${countOf(count, 'record')} saved by a newer version. Nothing is lost.`;
  return count > 0 && <Notice icon="arrow-up-circle" text={text} />;
}

/** Whatever about sync needs her attention on Home. */
export function SyncNotice(): ReactNode {
  const go = useGo();
  const { kind, text, action } = useSyncStatus();
  const filled = useAppSelector((state) => state.syncProgress.filled);
  const [copy, ...more] = useAppSelector(selectConflictCopies, shallowEqual);
  return (
    <>
      {kind === 'failed' && <Notice kind="error" text={text} action={action} />}
      {!filled && kind !== 'failed' && kind !== 'signedOut' && <FirstSync />}
      {copy && (
        <Notice
          kind="warning"
          icon="git-compare"
          text={`${countOf(more.length + 1, 'record was', 'records were')} changed on two devices. Choose what to keep.`}
          action={{
            label: 'Review',
            onPress: () =>
              more.length > 0
                ? go.to('SyncStatus')
                : go.to('Conflict', { collection: copy.collection, id: copy.entry.id }),
          }}
        />
      )}
      <UpdateNotice />
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
