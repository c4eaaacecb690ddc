import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay } from '../../domain/dates';
import type { Coverage } from '../../domain/ideas/coverage';
import { countsAlong, type Timeline, type Unit } from '../../domain/ideas/timeline';
import { isBuiltIn, tagText } from '../../domain/tags';
import { countOf } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { selectCoverage, selectLearners } from '../../store/ideas/learning';
import type { Hue } from '../../theme/palette';
import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const HUES: Hue[] = ['violet', 'teal', 'orange', 'blue', 'pink'];
/** For no records, one, two, and more. */
const DOT_SIZES = [3, 10, 14, 18];

function OutcomeRow({ tag, dates, timeline, hue }: Coverage & { timeline: Timeline; hue: Hue }): ReactNode {
  const palette = usePalette();
  const latest = dates.at(-1);
  const said = latest
    ? `in ${countOf(dates.length, 'record')}, last on ${formatDay(latest)}`
    : 'not documented';
  return (
    <Stack gap="xs" accessible role="img" aria-label={`${tagText(tag)}: ${said}`}>
      <Text variant="label" tone="secondary">
        {tagText(tag)}
      </Text>
      <Inline gap="none" style={[styles.track, { backgroundColor: palette.tint[hue] }]}>
        {countsAlong(timeline, dates).map((count, column) => {
          const size = DOT_SIZES[count] ?? DOT_SIZES.at(-1);
          return (
            <View key={column} style={styles.cell}>
              <View
                style={[
                  styles.dot,
                  { width: size, height: size, backgroundColor: palette[hue], opacity: count ? 1 : 0.3 },
                ]}
              />
            </View>
          );
        })}
      </Inline>
    </Stack>
  );
}

/** When each outcome was documented for one child. It has no totals, targets or other children, by design. */
export function OutcomesChart({
  childId,
  timeline,
  unit,
}: {
  childId: string;
  timeline: Timeline;
  unit: Unit;
}): ReactNode {
  const go = useGo();
  const today = useToday();
  const { start, end, columns } = timeline;
  const coverage = useAppSelector((state) => selectCoverage(state, childId, start, end));
  const quiet = useAppSelector((state) =>
    selectLearners(state, today)[childId]?.quietOutcomes.find(({ frameworkId }) => isBuiltIn(frameworkId)),
  );
  return (
    <Card title="Outcomes documented">
      <Stack gap="s">
        {coverage.map((row, place) => (
          <OutcomeRow
            key={row.tag.id}
            {...row}
            timeline={timeline}
            hue={HUES[place % HUES.length] ?? 'violet'}
          />
        ))}
        <Inline gap="none" aria-hidden>
          {columns
            .filter((_day, column) => column % 3 === 0)
            .map((day) => (
              <Stack key={day} grow>
                <Text variant="caption" tone="muted">
                  {unit === 'week' ? formatDay(day, 'short') : formatDay(day).replace(/^1 /, '')}
                </Text>
              </Stack>
            ))}
        </Inline>
      </Stack>
      <Text variant="detail" tone="muted">
        A dot is a {unit} when you documented that outcome, and a bigger dot is more records. It shows your
        documentation, not what a child can do.
      </Text>
      {quiet && end >= today && (
        <Notice
          icon="bulb"
          text={`The ${quiet.label} outcome has not come up lately.`}
          action={{ label: 'Find ideas', onPress: () => go.to('Ideas', { childId, outcome: quiet.code }) }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 26, borderRadius: RADIUS.round },
  cell: { flex: 1, alignItems: 'center' },
  dot: { borderRadius: RADIUS.round },
});
