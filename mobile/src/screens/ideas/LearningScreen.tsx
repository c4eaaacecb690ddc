import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';

import { CycleCard } from './CycleCard';
import { FocusSection } from './FocusSection';
import { OutcomesChart } from './OutcomesChart';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChildByline } from '../../components/ChildByline';
import { EmptyState } from '../../components/EmptyState';
import { FewAtATime } from '../../components/FewAtATime';
import { optionsOf } from '../../components/fields/ChoiceField';
import { Gone } from '../../components/Gone';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Grid, Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAge } from '../../domain/children';
import { formatPeriod, shiftDay, type Day } from '../../domain/dates';
import { timelineOf, type Unit } from '../../domain/ideas/timeline';
import { DAYS } from '../../domain/ideas/weights';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useWide } from '../../hooks/useWide';
import type { ScreenProps } from '../../navigation/routes';
import { selectCycles } from '../../store/ideas/learning';

const UNITS = optionsOf<Unit>({ week: '12 weeks', month: '12 months' });

function Cycles({ childId, start, end }: { childId: string; start: Day; end: Day }): ReactNode {
  const go = useGo();
  const cycles = useAppSelector((state) => selectCycles(state, childId, start, end), isEqual);
  return (
    <Section title="Planning cycles">
      <FewAtATime items={cycles} step={4}>
        {(shown) => shown.map((cycle) => <CycleCard key={cycle.id} cycle={cycle} childId={childId} />)}
      </FewAtATime>
      {cycles.length === 0 && (
        <EmptyState
          look={{ icon: 'sync', hue: 'violet' }}
          title="No cycles in this period"
          text="Plan from an observation, interest or goal, and the chain from what you noticed to how it went appears here."
          action={{
            label: 'Write an observation',
            icon: 'eye',
            onPress: () => go.edit('ObservationEditor', { childId }),
          }}
        />
      )}
    </Section>
  );
}

export function LearningScreen({ route: { params } }: ScreenProps<'Learning'>): ReactNode {
  const { childId } = params;
  const go = useGo();
  const wide = useWide();
  const today = useToday();
  const child = useRecord('children', childId);
  const [{ unit, pagesBack }, setView] = useState({ unit: 'week' as Unit, pagesBack: 0 });
  if (!child) return <Gone collection="children" />;

  const timeline = timelineOf(today, unit, pagesBack);
  const ideas = (
    <Button label={`Ideas for ${child.firstName}`} icon="bulb" onPress={() => go.to('Ideas', { childId })} />
  );
  return (
    <Screen wide footer={child.active && ideas}>
      <Grid columns={wide ? 2 : 1} gap="l">
        <Stack gap="s">
          <Card>
            <ChildByline childId={childId} detail={formatAge(child.dob, today)} />
          </Card>
          <FocusSection child={child} kind="interest" />
          <FocusSection child={child} kind="goal" />
        </Stack>
        <Stack>
          <Inline gap="none">
            <Stack grow gap="none">
              <Text role="heading" variant="heading">
                Over time
              </Text>
              <Text variant="detail" tone="muted">
                {formatPeriod(timeline.start, timeline.end)}
              </Text>
            </Stack>
            <IconButton
              label="Earlier"
              icon="chevron-back"
              disabled={timeline.start <= child.dob}
              onPress={() => setView({ unit, pagesBack: pagesBack + 1 })}
            />
            <IconButton
              label="Later"
              icon="chevron-forward"
              disabled={pagesBack === 0}
              onPress={() => setView({ unit, pagesBack: pagesBack - 1 })}
            />
          </Inline>
          <Segmented
            options={UNITS}
            value={unit}
            onChange={(chosen) => setView({ unit: chosen, pagesBack: 0 })}
          />
          <OutcomesChart childId={childId} timeline={timeline} unit={unit} />
          {/* The latest period takes in what is planned ahead. */}
          <Cycles
            childId={childId}
            start={timeline.start}
            end={pagesBack === 0 ? shiftDay(today, DAYS.year) : timeline.end}
          />
        </Stack>
      </Grid>
    </Screen>
  );
}
