import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KINDS, titleOf } from './kinds';
import { MAT_SHAPE, Thumbnail } from './Thumbnail';
import { IconButton } from '../../components/Button';
import { StatusPill } from '../../components/RecordRow';
import { Inline, Stack } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDay } from '../../domain/dates';
import type { Creation } from '../../domain/records/creation';
import type { Stored } from '../../domain/stored';
import { countOf, joinWords } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useAppSelector, useRecords } from '../../hooks/useRecords';
import { selectCanEdit } from '../../store/access';
import { SPACE } from '../../theme/tokens';

type Props = { creation: Stored<'creations'>; width: number; onMenu: (creation: Creation) => void };

export const CreationCard = memo(function CreationCard({ creation, width, onMenu }: Props): ReactNode {
  const { id, date, status, conflictOf } = creation;
  const go = useGo();
  const openRecord = useOpenRecord();
  const resumes = useAppSelector(selectCanEdit) && status === 'draft' && !conflictOf;
  const names = useRecords('children', creation.childIds).map(({ firstName }) => firstName);
  const who = names.length > 2 ? countOf(names.length, 'child', 'children') : joinWords(names);
  const title = titleOf(creation);

  return (
    <View style={{ width }}>
      <Touchable
        onPress={() =>
          resumes ? go.edit('CreationEditor', { id }) : openRecord({ collection: 'creations', id })
        }
      >
        <Thumbnail creation={creation} width={width} />
        <Stack gap="none" style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {who || KINDS[creation.kind].name}
          </Text>
        </Stack>
        <Inline wrap style={styles.status}>
          <Text variant="detail" tone="muted">
            {formatDay(date)}
          </Text>
          <SyncBadge record={creation} />
        </Inline>
        <View style={styles.draft}>
          <StatusPill status={status} />
        </View>
      </Touchable>
      {!conflictOf && (
        <View style={[styles.more, { top: width * MAT_SHAPE }]}>
          <IconButton
            label={`Options for ${title}`}
            icon="ellipsis-vertical"
            tone="muted"
            onPress={() => onMenu(creation)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  words: { paddingTop: SPACE.s, paddingRight: SPACE.xxl },
  status: { columnGap: 6, rowGap: 0 },
  draft: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
  more: { position: 'absolute', right: -SPACE.m },
});
