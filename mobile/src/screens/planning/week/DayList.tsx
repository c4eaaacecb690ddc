import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { dayName, formatDay } from '../../../domain/dates';
import type { Placed } from '../../../domain/planning/board';
import { namesOf } from '../../../domain/planning/calendar';
import { SPACE } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { Faces } from '../Faces';
import { useCalendar } from '../useCalendar';
import { PlanMarks } from './PlanMarks';
import { slotHue } from './slotHue';
import type { WeekProps } from './weekProps';

function PlanRow({
  placed,
  onOpen,
  onMenu,
}: Pick<WeekProps, 'onOpen' | 'onMenu'> & { placed: Placed }): ReactNode {
  const { plan, slot, children } = placed;
  const calendar = useCalendar();
  const hue = slotHue(slot, calendar.slots);
  return (
    <Inline gap="none">
      <Touchable onPress={() => onOpen(plan)} onLongPress={() => onMenu(plan)} style={styles.plan}>
        <View style={[styles.bar, { backgroundColor: usePalette()[hue] }]} />
        <Stack grow style={styles.words}>
          <Text variant="subheading" numberOfLines={2}>
            {plan.title}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            <Text variant="detail" tone={hue}>
              {slot.name}
            </Text>
            {children.length > 0 && ` · ${namesOf(children, calendar)}`}
          </Text>
          <PlanMarks placed={placed} />
        </Stack>
      </Touchable>
      <IconButton
        label={`Options for ${plan.title}`}
        icon="ellipsis-vertical"
        tone="muted"
        onPress={() => onMenu(plan)}
      />
    </Inline>
  );
}

/** More past plans than this would push today off the screen, so they are folded away. */
const MOST_PAST = 5;

/** The week on a phone: a card for each day. */
export function DayList({ board, onAdd, ...handlers }: WeekProps): ReactNode {
  const { today } = useCalendar();
  const palette = usePalette();
  const [unfolded, setUnfolded] = useState(false);
  const [past, toCome] = partition(board.days, ({ day }) => day < today);
  const pastPlans = sumBy(past, ({ placed }) => placed.length);
  const folded = !unfolded && toCome.length > 0 && pastPlans > MOST_PAST;
  const cards = (folded ? toCome : board.days).map(({ day, present, placed }) => (
    <View key={day} role="group" aria-label={dayName(day)}>
      <RowGroup style={day === today && { borderColor: palette.violet }}>
        <Inline style={styles.day}>
          <Stack gap="none" style={styles.date}>
            <Text role="heading" variant="heading">
              {dayName(day)}
            </Text>
            <Text variant="detail" tone={day === today ? 'violet' : 'muted'}>
              {day === today ? 'Today' : formatDay(day, 'short')}
            </Text>
          </Stack>
          <Faces of={present} size={22} />
          <Touchable
            aria-label={`Add to ${dayName(day)}`}
            onPress={() => onAdd({ date: day })}
            style={styles.add}
          >
            <Icon name="add-circle" size={30} tone="violet" />
          </Touchable>
        </Inline>
        {placed.map((each) => (
          <PlanRow key={each.plan.id} placed={each} {...handlers} />
        ))}
      </RowGroup>
    </View>
  ));
  return (
    <>
      {folded && (
        <Button
          label={`Show ${pastPlans} plans from earlier this week`}
          icon="chevron-down"
          variant="plain"
          small
          onPress={() => setUnfolded(true)}
        />
      )}
      {cards}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingLeft: 14, paddingRight: 2, paddingVertical: 10, gap: SPACE.xs },
  date: { flexGrow: 1 },
  add: { alignItems: 'center', justifyContent: 'center' },
  plan: { flex: 1, flexDirection: 'row', gap: 10, paddingLeft: 14, paddingVertical: 10 },
  bar: { width: 4, borderRadius: 2 },
  words: { gap: 2 },
});
