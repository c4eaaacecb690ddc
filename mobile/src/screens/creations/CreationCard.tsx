import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { titleOf } from './kinds';
import { MAT_SHAPE, Thumbnail } from './Thumbnail';
import { useReuse } from './useReuse';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/Button';
import { StatusPill } from '../../components/RecordRow';
import { Inline, Stack } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDay } from '../../domain/dates';
import type { Stored } from '../../domain/stored';
import { countOf, excerpt, joinWords } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useAppSelector, useRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { selectCanEdit } from '../../store/access';
import { SPACE } from '../../theme/tokens';

type Props = { creation: Stored<'creations'>; width: number };

export const CreationCard = memo(function CreationCard({ creation, width }: Props): ReactNode {
  const { id, date, status, conflictOf } = creation;
  const go = useGo();
  const save = useSave();
  const openRecord = useOpenRecord();
  const reuse = useReuse(creation);
  const [menuOpen, setMenuOpen] = useState(false);
  const resumes = useAppSelector(selectCanEdit) && status === 'draft' && !conflictOf;
  const names = useRecords('children', creation.childIds).map(({ firstName }) => firstName);
  const who = names.length > 2 ? countOf(names.length, 'child', 'children') : joinWords(names);
  const title = titleOf(creation);

  const edit = (): unknown => go.edit('CreationEditor', { id });
  const remove = (): unknown =>
    save([{ collection: 'creations', deleteId: id }], { message: 'Creation deleted', undo: true });

  return (
    <View>
      <Touchable onPress={resumes ? edit : () => openRecord({ collection: 'creations', id })}>
        <View>
          <Thumbnail creation={creation} width={width} />
          <Inline wrap gap="xs" style={styles.badges}>
            <StatusPill status={status} />
            <SyncBadge record={creation} />
          </Inline>
        </View>
        <Stack gap="none" style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {[who, formatDay(date)].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Touchable>
      {!conflictOf && (
        <View style={[styles.more, { top: width * MAT_SHAPE }]}>
          <IconButton
            label={`Options for ${title}`}
            icon="ellipsis-vertical"
            tone="muted"
            onPress={() => setMenuOpen(true)}
          />
        </View>
      )}
      {menuOpen && (
        <ActionSheet
          title={excerpt(title, 60)}
          onClose={() => setMenuOpen(false)}
          actions={[
            { label: 'Edit', icon: 'create', onPress: edit },
            { label: 'Share', icon: 'share', onPress: () => go.to('Share', { collection: 'creations', id }) },
            reuse.duplicate,
            reuse.asTemplate,
            { label: 'Delete', icon: 'trash', danger: true, onPress: remove },
          ]}
        />
      )}
      {reuse.sheet}
    </View>
  );
});

const styles = StyleSheet.create({
  badges: { position: 'absolute', left: SPACE.xs, right: SPACE.xs, bottom: SPACE.xs },
  words: { paddingTop: SPACE.s, paddingLeft: 2, paddingRight: SPACE.xxl },
  more: { position: 'absolute', right: -SPACE.m },
});
