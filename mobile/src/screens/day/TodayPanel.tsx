import type { ReactNode } from 'react';

import { LOG_LOOKS } from './looks';
import { Button } from '../../components/Button';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Tile, TileGrid } from '../../components/Tile';
import { formatDay } from '../../domain/dates';
import { mealAt, type LogKind } from '../../domain/day/log';
import { isPresent, presenceOf, type ChildDay } from '../../domain/day/presence';
import { MEAL_NAMES } from '../../domain/day/timeline';
import { joinWords } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useTimeOfDay, useToday } from '../../hooks/useToday';
import { RADIUS, SPACE, TARGET } from '../../theme/tokens';
import { makeStyles, usePalette } from '../../theme/usePalette';

function whoIsHere(days: ChildDay[]): string {
  const namesOf = (some: ChildDay[]): string => joinWords(some.map(({ child }) => child.firstName));
  const present = days.filter(isPresent);
  const coming = days.filter((day) => day.expected && presenceOf(day) === 'away');
  if (present.length > 0) return `${namesOf(present)} ${present.length === 1 ? 'is' : 'are'} here`;
  if (coming.length > 0) return `Expecting ${namesOf(coming)}`;
  return days.some(({ expected }) => expected) ? 'Everyone has gone home' : 'Nobody is booked today';
}

/** Who is here, and one tap to each thing she logs for the group. */
export function TodayPanel({ days }: { days: ChildDay[] }): ReactNode {
  const styles = useStyles();
  const tone = usePalette().dark ? 'text' : 'onHue';
  const go = useGo();
  const date = useToday();
  const meal = mealAt(useTimeOfDay());
  if (days.length === 0) return null;

  const log = (kind: LogKind): Promise<void> =>
    go.edit('DayLog', { kind, date, meal: kind === 'meal' ? meal : undefined });
  const tile = (kind: LogKind, label = LOG_LOOKS[kind].title): ReactNode => (
    <Tile small label={label} look={LOG_LOOKS[kind]} onPress={() => log(kind)} />
  );
  return (
    <Stack gap="s" style={styles.panel}>
      <Inline style={styles.top}>
        <Stack grow gap="none">
          <Text role="heading" variant="heading" tone={tone}>
            {formatDay(date, 'spoken')}
          </Text>
          <Text variant="detail" tone={tone}>
            {whoIsHere(days)}
          </Text>
        </Stack>
        {days.some((day) => presenceOf(day) === 'asleep') && (
          <Button label="Woke up" icon="sunny" variant="soft" small onPress={() => log('waking')} />
        )}
      </Inline>
      <TileGrid columns={4} gap="xs">
        {tile('arrival')}
        {tile('meal', MEAL_NAMES[meal])}
        {tile('sleep')}
        {tile('toilet', 'Toileting')}
        {tile('activity')}
        {tile('medication')}
        {tile('departure')}
        <Tile
          small
          label="Send today home"
          look={{ icon: 'paper-plane', hue: 'violet' }}
          onPress={() => go.to('SendToday')}
        />
      </TileGrid>
    </Stack>
  );
}

const useStyles = makeStyles((palette) => ({
  panel: {
    padding: SPACE.s,
    borderRadius: RADIUS.card + SPACE.s,
    backgroundColor: palette.dark ? palette.tint.violet : palette.violet,
  },
  top: { minHeight: TARGET + SPACE.xs, paddingLeft: SPACE.s, paddingTop: SPACE.xs, paddingRight: SPACE.xs },
}));
