import chunk from 'lodash/chunk';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CreationCard } from './CreationCard';
import { CreationMenu } from './CreationMenu';
import { GalleryFilters } from './GalleryFilters';
import { KindButtons } from './KindButtons';
import { useThumbnailGrid } from './Thumbnail';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Inline, Stack } from '../../components/Stack';
import { filterCreations, NO_FILTER } from '../../domain/creations/gallery';
import type { Creation, CreationKind } from '../../domain/records/creation';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { selectCreations } from '../../store/creations';
import { selectChildren } from '../../store/people';
import { LOOKS } from '../../theme/looks';
import { MAX_WIDTH, SPACE } from '../../theme/tokens';

export function CreationsScreen(): ReactNode {
  const go = useGo();
  const { columns, width } = useThumbnailGrid(180);
  const creations = useAppSelector(selectCreations);
  const children = useAppSelector(selectChildren);
  const [filter, setFilter] = useState(NO_FILTER);
  const [menuFor, setMenuFor] = useState<Creation>();
  const applied = useDeferredValue(filter);
  const rows = useMemo(
    () => chunk(filterCreations(creations, applied, children), columns),
    [creations, applied, children, columns],
  );
  const start = (kind: CreationKind): unknown => go.edit('NewCreation', { kind });

  const header = (
    <Stack gap="l" style={styles.row}>
      <Section title="Make something">
        <KindButtons onPress={start} />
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
        data={rows}
        renderItem={({ item }) => (
          <Inline top gap="m" style={styles.row}>
            {item.map((creation) => (
              <CreationCard key={creation.id} creation={creation} width={width} onMenu={setMenuFor} />
            ))}
          </Inline>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <CreationMenu creation={menuFor} onClose={() => setMenuFor(undefined)} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_WIDTH.wide, alignSelf: 'center', padding: SPACE.l },
  row: { paddingBottom: SPACE.l },
});
