import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconDisc } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Idea } from '../../../domain/ideas/idea';
import type { Slot } from '../../../domain/planning/calendar';
import { SPACE } from '../../../theme/tokens';
import { Cautions } from '../../ideas/Cautions';
import { lookOf } from '../../ideas/looks';
import { useCalendar } from '../useCalendar';
import { slotHue } from './slotHue';

/** An idea for one place in the week, with its reason and cautions. Its buttons go in as children. */
export function IdeaRow({
  idea,
  slot,
  children,
}: {
  idea: Idea;
  slot?: Slot;
  children: ReactNode;
}): ReactNode {
  const { slots } = useCalendar();
  return (
    <Stack gap="xs" style={styles.row}>
      <Inline gap="xs">
        <IconDisc {...lookOf(idea.experience)} size={40} square />
        <Stack grow gap="none" style={styles.title}>
          {slot && (
            <Text variant="overline" tone={slotHue(slot, slots)}>
              {slot.name}
            </Text>
          )}
          <Text variant="subheading">{idea.experience.title}</Text>
        </Stack>
        {children}
      </Inline>
      <Text variant="detail" tone="muted">
        {idea.experience.summary}
      </Text>
      <Inline top style={styles.why}>
        <Icon name="sparkles" size={15} tone="violet" />
        <Text variant="detail">{idea.why}</Text>
      </Inline>
      <Cautions cautions={idea.cautions.filter(({ kind }) => kind !== 'age')} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACE.m },
  title: { paddingLeft: 6 },
  why: { gap: 6 },
});
