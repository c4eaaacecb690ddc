import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AddBlock } from './AddBlock';
import type { Desk } from './useDesk';
import type { Part } from './useParts';
import { RowGroup } from '../../../components/Card';
import { RestoredNotice } from '../../../components/EditorScreen';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useGo } from '../../../hooks/useGo';
import { useAppSelector } from '../../../hooks/useRecords';
import { selectProfile } from '../../../store/people';
import { SPACE } from '../../../theme/tokens';

/** Lower than a `Row`, so that a whole story's parts fit under its page. */
function PartRow({ part, onPress }: { part: Part; onPress: () => void }): ReactNode {
  const { badge, title, summary, warning, isBlank } = part;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {badge}
      <Stack grow gap="none">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" tone={warning ? 'amber' : 'muted'} numberOfLines={warning ? undefined : 1}>
          {warning ?? summary}
        </Text>
      </Stack>
      {isBlank ? <Icon name="add" tone="violet" /> : <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

type Props = {
  desk: Desk;
  parts: Part[];
  /** How far down she had scrolled. The list opens there when she comes back from a part. */
  offsetRef: RefObject<number>;
};

export function PartList({ desk, parts, offsetRef }: Props): ReactNode {
  const go = useGo();
  const { serviceName } = useAppSelector(selectProfile);
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label="Parts"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onContentSizeChange={() => scroller.current?.scrollTo({ y: offsetRef.current, animated: false })}
      contentContainerStyle={styles.content}
    >
      <RestoredNotice editor={desk.editor} />
      {!serviceName && (
        <Notice
          text="Add your service’s name and logo once, and they go on every page."
          action={{ label: 'Add them', onPress: () => go.to('ProfileEditor') }}
        />
      )}
      <RowGroup>
        {parts.map((part) => (
          <PartRow key={part.id} part={part} onPress={() => desk.open({ part: part.id })} />
        ))}
      </RowGroup>
      <AddBlock desk={desk} />
      <Text variant="detail" tone="muted" centred>
        Parts you leave empty stay off the page.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.m },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: 7,
    paddingHorizontal: 14,
  },
});
