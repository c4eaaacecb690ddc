import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { FewAtATime } from '../../../components/FewAtATime';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { DateField } from '../../../components/fields/DateField';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Grid } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { daysBetween, formatDay, mondayOf, shiftDay, type Day } from '../../../domain/dates';
import { toggled } from '../../../domain/lists';
import { excerpt } from '../../../domain/text';
import { useGo } from '../../../hooks/useGo';
import { useRecordsState } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { reflectionsBetween } from '../../../store/planningPack';

const SPANS = { 'This week': 1, '4 weeks': 4, '3 months': 13, '6 months': 26 };

function problemWith(start: Day, end: Day): string | undefined {
  if (!start || !end) return 'Choose both dates';
  if (end < start) return 'The period must end on or after its start';
  return daysBetween(start, end) <= 366 ? undefined : 'A pack covers up to a year';
}

/** The choices for a pack. The defaults suit a monthly visit, and no reflection goes in until she picks it. */
export function CoordinatorPackScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const state = useRecordsState();
  const weeksBack = (weeks: number): Day => shiftDay(mondayOf(today), 7 - 7 * weeks);
  const [{ start, end }, setPeriod] = useState({ start: weeksBack(SPANS['4 weeks']), end: today });
  const [reflectionIds, setReflectionIds] = useState<string[]>([]);
  const problem = problemWith(start, end);
  const reflections = useMemo(
    () => (problem ? [] : reflectionsBetween(state, start, end).reverse()),
    [state, start, end, problem],
  );
  const allPicked = reflections.every(({ id }) => reflectionIds.includes(id));

  return (
    <Screen
      footer={
        <Button
          label="Preview the pack"
          icon="document-text"
          disabled={problem !== undefined}
          onPress={() => go.to('PackPreview', { start, end, reflectionIds })}
        />
      }
    >
      <Card>
        <Text tone="secondary">
          Each child’s planning cycles and outcomes, your weekly programs and family input, set out under
          elements 1.3.1 to 1.3.3 of the National Quality Standard.
        </Text>
        <ChoiceField
          label="Period"
          options={Object.entries(SPANS).map(([label, weeks]) => ({ label, value: weeksBack(weeks) }))}
          value={end === today ? start : undefined}
          onChange={(from) => setPeriod({ start: from, end: today })}
        />
        <Grid columns={2}>
          <DateField label="From" value={start} onChange={(from) => setPeriod({ start: from, end })} />
          <DateField
            label="To"
            value={end}
            error={problem}
            onChange={(to) => setPeriod({ start, end: to })}
          />
        </Grid>
      </Card>
      <Section
        title="Reflections to include"
        action={
          reflections.length > 0
            ? {
                label: allPicked ? 'Pick none' : 'Pick all',
                onPress: () => setReflectionIds(allPicked ? [] : reflections.map(({ id }) => id)),
              }
            : undefined
        }
      >
        {reflections.length === 0 ? (
          <Notice
            text="You have no reflections in this period."
            action={{ label: 'Write one', onPress: () => go.edit('ReflectionEditor', {}) }}
          />
        ) : (
          <FewAtATime items={reflections} step={12}>
            {(shown) => (
              <RowGroup>
                {shown.map(({ id, date, title, text }) => (
                  <Row
                    key={id}
                    title={title || 'Reflection'}
                    subtitle={`${formatDay(date, 'short')} · ${excerpt(text, 90)}`}
                    checked={reflectionIds.includes(id)}
                    onPress={() => setReflectionIds(toggled(reflectionIds, id))}
                  />
                ))}
              </RowGroup>
            )}
          </FewAtATime>
        )}
      </Section>
    </Screen>
  );
}
