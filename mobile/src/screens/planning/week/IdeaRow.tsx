import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Idea } from '../../../domain/ideas/idea';
import type { Slot } from '../../../domain/ideas/slots';
import { SPACE } from '../../../theme/tokens';
import { Cautions } from '../../ideas/Cautions';
import { lookOf } from '../../ideas/looks';
import { Why } from '../../ideas/Why';
import { useCalendar } from '../useCalendar';
import { slotHue } from './slotHue';

type Props = { idea: Idea; slot?: Slot; onOpen?: () => void; children: ReactNode };

/** An idea for one place in the week, with its reason and cautions. Its buttons go in as children. */
export function IdeaRow({ idea, slot, onOpen, children }: Props): ReactNode {
  const { slots } = useCalendar();
  const Heading = onOpen ? Touchable : View;
  return (
    <Stack gap="xs" style={styles.row}>
      <Inline gap="none">
        <Heading style={styles.heading} {...(onOpen && { onPress: onOpen })}>
          <IconDisc {...lookOf(idea.experience)} size={40} square />
          <Stack grow gap="none">
            {slot && (
              <Text variant="overline" tone={slotHue(slot, slots)}>
                {slot.name}
              </Text>
            )}
            <Text variant="subheading">{idea.experience.title}</Text>
          </Stack>
        </Heading>
        {children}
      </Inline>
      <Text variant="detail" tone="muted">
        {idea.experience.summary}
      </Text>
      <Why text={idea.why} />
      <Cautions cautions={idea.cautions.filter(({ kind }) => kind !== 'age')} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACE.m },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: SPACE.xs },
});
