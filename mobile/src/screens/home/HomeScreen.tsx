import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { ChildRow } from './ChildRow';
import { HomeNotices } from './HomeNotices';
import { Shortcuts } from './Shortcuts';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Grid, Stack } from '../../components/Stack';
import { isPresent, type ChildDay } from '../../domain/day/presence';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useWide } from '../../hooks/useWide';
import { selectChildDays } from '../../store/days';
import { selectChildren, selectProfile } from '../../store/people';
import { LOOKS } from '../../theme/looks';
import { TodayPanel } from '../day/TodayPanel';

function Children({ days }: { days: ChildDay[] }): ReactNode {
  const go = useGo();
  const everHadAny = useAppSelector((state) => selectChildren(state).length > 0);
  const add = { icon: 'add', onPress: () => go.edit('ChildEditor', {}) } as const;

  if (days.length === 0) {
    return (
      <Section title="Children">
        <EmptyState
          look={LOOKS.children}
          title={everHadAny ? 'Everyone is archived' : 'Welcome to Fairywren'}
          text={
            everHadAny
              ? 'Archived children are in Settings, with all their records.'
              : 'Start with the children in your care. A first name and a date of birth are all it takes.'
          }
          action={{ ...add, label: everHadAny ? 'Add child' : 'Add your first child' }}
        />
      </Section>
    );
  }
  return (
    <Section title="Children" action={{ ...add, label: 'Add child' }}>
      <RowGroup>
        {sortBy(days, [(day) => !isPresent(day), (day) => !day.expected]).map((day) => (
          <ChildRow key={day.child.id} day={day} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function HomeScreen(): ReactNode {
  const wide = useWide();
  const today = useToday();
  const days = useAppSelector((state) => selectChildDays(state, today));
  const serviceName = useAppSelector((state) => selectProfile(state).serviceName);
  const go = useGo();
  return (
    <Screen wide>
      <Header
        title={serviceName || 'Home'}
        actions={[{ label: 'Search', icon: 'search', onPress: () => go.to('Search') }]}
      />
      <HomeNotices />
      {wide ? (
        <Grid columns={2} gap="xl">
          <Children days={days} />
          <Stack gap="l">
            <TodayPanel days={days} />
            <Shortcuts />
          </Stack>
        </Grid>
      ) : (
        <>
          <TodayPanel days={days} />
          <Children days={days} />
          <Shortcuts />
        </>
      )}
    </Screen>
  );
}
