import type { CollectionName } from '@fairywren/common';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from './Card';
import { Pill } from './Chip';
import { PhotoView } from './PhotoView';
import { Row } from './Row';
import { Inline } from './Stack';
import { SyncBadge } from './SyncBadge';
import { Text } from './Text';
import { COLLECTIONS, type Filed } from '../domain/collections';
import { formatDay } from '../domain/dates';
import type { Stored } from '../domain/stored';
import { summarise } from '../domain/summary';
import { excerpt, joinWords } from '../domain/text';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { useRecords } from '../hooks/useRecords';
import { LOOKS } from '../theme/looks';
import type { Hue } from '../theme/palette';
import { RADIUS } from '../theme/tokens';

const STATUS_HUES = { draft: 'amber', planned: 'violet', done: 'blue', evaluated: 'green' } satisfies Record<
  string,
  Hue
>;

export function StatusPill({ status }: { status: keyof typeof STATUS_HUES | 'final' }): ReactNode {
  return status !== 'final' && <Pill label={upperFirst(status)} hue={STATUS_HUES[status]} />;
}

type Props<C extends CollectionName> = {
  collection: C;
  record: Stored<C>;
  subtitle?: string;
  /** Says whom it is about, for a list of several children's records. */
  named?: boolean;
};

/** Any record as a card in a list. Tapping it opens the record. */
export function RecordRow<C extends CollectionName>({
  collection,
  record,
  subtitle,
  named,
}: Props<C>): ReactNode {
  const openRecord = useOpenRecord();
  const filed = { collection, record } as Filed;
  const { title, date, photoIds, childIds } = summarise(filed);
  const children = useRecords('children', named && collection !== 'children' ? childIds : []);
  const names = joinWords(children.map(({ firstName }) => firstName));
  return (
    <RowGroup>
      <Row
        title={excerpt(title) || upperFirst(COLLECTIONS[collection].noun)}
        subtitle={excerpt(compact([names, subtitle]).join(': '))}
        look={LOOKS[collection]}
        leading={photoIds[0] ? <PhotoView photoId={photoIds[0]} style={styles.photo} /> : undefined}
        onPress={() => openRecord({ collection, id: record.id })}
      >
        <Inline wrap>
          {date ? (
            <Text variant="detail" tone="muted">
              {formatDay(date)}
            </Text>
          ) : null}
          {'status' in filed.record && <StatusPill status={filed.record.status} />}
          <SyncBadge record={record as Stored} />
        </Inline>
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ photo: { width: 44, height: 44, borderRadius: RADIUS.field } });
