import chunk from 'lodash/chunk';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CreationCard } from './CreationCard';
import { GalleryFilters } from './GalleryFilters';
import { KINDS } from './kinds';
import { useThumbnailGrid } from './Thumbnail';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Grid, Stack } from '../../components/Stack';
import { Tile } from '../../components/Tile';
import { filterCreations, NO_FILTER } from '../../domain/creations/gallery';
import { CREATION_KINDS, type CreationKind } from '../../domain/records/creation';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useWide } from '../../hooks/useWide';
import { selectCreations } from '../../store/creations';
import { selectChildren } from '../../store/people';
import { LOOKS } from '../../theme/looks';
import { MAX_WIDTH, SPACE } from '../../theme/tokens';

export function CreationsScreen(): ReactNode {
  const go = useGo();
  const wide = useWide();
  const { columns, width } = useThumbnailGrid(190);
  const creations = useAppSelector(selectCreations);
  const children = useAppSelector(selectChildren);
  const [filter, setFilter] = useState(NO_FILTER);
  const applied = useDeferredValue(filter);
  const shown = useMemo(() => filterCreations(creations, applied, children), [creations, applied, children]);
  const start = (kind: CreationKind): unknown => go.edit('NewCreation', { kind });

  const header = (
    <Stack gap="l" style={styles.header}>
      <Section title="Make something">
        <Stack gap="s">
          {chunk(CREATION_KINDS, wide ? 5 : 3).map((kinds) => (
            <Grid key={kinds[0]} columns={kinds.length} gap="s">
              {kinds.map((kind) => (
                <Tile
                  key={kind}
                  label={KINDS[kind].name}
                  look={KINDS[kind].look}
                  small={!wide}
                  onPress={() => start(kind)}
                />
              ))}
            </Grid>
          ))}
        </Stack>
      </Section>
      {creations.length > 0 && (
        <Section title="Your creations">
          <GalleryFilters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
        </Section>
      )}
    </Stack>
  );
  const empty =
    creations.length > 0 ? (
      <EmptyState
        look={{ icon: 'search', hue: 'grey' }}
        title="Nothing matches"
        text="Try fewer words, or another kind or child."
        action={{ label: 'Show everything', onPress: () => setFilter(NO_FILTER) }}
      />
    ) : (
      <EmptyState
        look={LOOKS.creations}
        title="Pages for the fridge and the wall"
        text="Your observations, plans and photos fill the templates, so there’s nothing to type twice."
        action={{ label: 'Make your first story', onPress: () => start('story') }}
      />
    );

  return (
    <ScreenFrame>
      {/* Every cell lays out a real page, so few are drawn beyond the view. */}
      <FlatList
        key={columns}
        data={shown}
        numColumns={columns}
        renderItem={({ item }) => (
          <View style={[styles.cell, { maxWidth: width }]}>
            <CreationCard creation={item} width={width} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_WIDTH.wide, alignSelf: 'center', padding: SPACE.l },
  header: { paddingBottom: SPACE.l },
  row: { gap: SPACE.m, paddingBottom: SPACE.l },
  cell: { flex: 1 },
});
