import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { dayName, formatDay } from '../../../domain/dates';
import type { Placed } from '../../../domain/planning/board';
import { ANY_TIME } from '../../../domain/planning/calendar';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { makeStyles, usePalette } from '../../../theme/usePalette';
import { Faces } from '../Faces';
import { useCalendar } from '../useCalendar';
import { PlanMarks } from './PlanMarks';
import { slotHue } from './slotHue';
import type { WeekProps } from './weekProps';

function PlanTile({
  placed,
  onOpen,
  onMenu,
}: Pick<WeekProps, 'onOpen' | 'onMenu'> & { placed: Placed }): ReactNode {
  const styles = useStyles();
  const { plan, slot, children } = placed;
  const hue = slotHue(slot, useCalendar().slots);
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().tint[hue] }]}>
      <Touchable onPress={() => onOpen(plan)} onLongPress={() => onMenu(plan)} style={styles.words}>
        <Text variant="label" numberOfLines={4}>
          {plan.title}
        </Text>
        <PlanMarks placed={placed} />
      </Touchable>
      <Inline gap="none" style={styles.foot}>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {children.map(({ firstName }) => firstName).join(', ')}
        </Text>
        <IconButton
          label={`Options for ${plan.title}`}
          icon="ellipsis-horizontal"
          tone={hue}
          onPress={() => onMenu(plan)}
        />
      </Inline>
    </View>
  );
}

/** The week on a tablet: days across, and parts of the day down. */
export function WeekGrid({ board, onAdd, ...handlers }: WeekProps): ReactNode {
  const styles = useStyles();
  const { today, slots } = useCalendar();
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        {board.days.map(({ day, present }) => (
          <Stack key={day} grow gap="xs" style={[styles.day, day === today && styles.today]}>
            <Text role="heading" variant="heading" tone={day === today ? 'violet' : 'text'}>
              {formatDay(day, 'weekday')}
            </Text>
            <Faces of={present} size={22} />
          </Stack>
        ))}
      </View>
      {board.slots.map((slot) => (
        <Stack key={slot.id} gap="xs" style={styles.slot}>
          <Text variant="overline" tone={slotHue(slot, slots)}>
            {slot.name}
          </Text>
          <View style={styles.row}>
            {board.days.map(({ day, placed }) => {
              const here = placed.filter((each) => each.slot === slot);
              const name = `${dayName(day)}, ${slot.name}`;
              return (
                <Stack key={day} grow gap="xs" role="group" aria-label={name}>
                  {here.map((each) => (
                    <PlanTile key={each.plan.id} placed={each} {...handlers} />
                  ))}
                  {here.length === 0 && (
                    <Touchable
                      aria-label={`Add to ${name}`}
                      onPress={() => onAdd({ date: day, slotId: slot === ANY_TIME ? undefined : slot.id })}
                      style={[styles.add, styles.empty]}
                    >
                      <Icon name="add" />
                    </Touchable>
                  )}
                </Stack>
              );
            })}
          </View>
        </Stack>
      ))}
      <View style={[styles.row, styles.slot]}>
        {board.days.map(({ day }) => (
          <Stack key={day} grow>
            <Button
              label="Add"
              name={`Add to ${dayName(day)}`}
              icon="add"
              variant="plain"
              small
              onPress={() => onAdd({ date: day })}
            />
          </Stack>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  grid: {
    gap: SPACE.s,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  row: { flexDirection: 'row', gap: 6 },
  day: { padding: SPACE.s, borderRadius: RADIUS.field },
  today: { backgroundColor: palette.tint.violet },
  slot: { paddingTop: SPACE.s, borderTopWidth: 1, borderTopColor: palette.divider },
  tile: { flexGrow: 1, borderRadius: RADIUS.field },
  words: { flexGrow: 1, gap: 2, paddingHorizontal: 10, paddingTop: SPACE.s },
  foot: { justifyContent: 'space-between', paddingLeft: 10 },
  add: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  empty: { borderRadius: RADIUS.field, borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.border },
}));
