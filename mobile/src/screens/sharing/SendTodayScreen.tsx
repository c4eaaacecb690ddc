import { useMemo, type ReactNode } from 'react';

import { Round } from './Round';
import { useGate } from './useGate';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { addresseesOf } from '../../domain/privacy/families';
import { useGo } from '../../hooks/useGo';
import { useAppDispatch, useAppSelector, useRecordsState } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { dayJob } from '../../pages/records/jobs';
import { dayOpened } from '../../store/dayRound';
import { selectDayToSend } from '../../store/days';
import { selectFamilies } from '../../store/sharing';
import { LOOKS } from '../../theme/looks';

export function SendTodayScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const state = useRecordsState();
  const dispatch = useAppDispatch();
  const lastOpened = useAppSelector(({ dayRound }) => dayRound);

  const days = useMemo(
    () =>
      selectFamilies(state).flatMap((household) => {
        const [first, ...siblings] = household.children.flatMap(({ id }) =>
          selectDayToSend(state, id, today),
        );
        if (!first) return [];
        const job = dayJob(first, ...siblings);
        return addresseesOf(job.records, [household]).map((family) => ({ job, family }));
      }),
    [state, today],
  );
  const gate = useGate(days.flatMap(({ job }) => job.records));
  const { copyOf } = gate;
  const deliveries = useMemo(
    () => days.map(({ job, family }) => ({ job, family, copy: copyOf(job, family.audience) })),
    [days, copyOf],
  );

  if (deliveries.length === 0) {
    return (
      <Screen>
        <EmptyState
          look={LOOKS.dailyRecords}
          title="Nothing to send home yet"
          text="Check a child in, or log a meal, sleep or activity, and their day will be ready here."
          action={{ label: 'Back to today', onPress: go.back }}
        />
      </Screen>
    );
  }
  return (
    <>
      <Round
        deliveries={deliveries}
        channels={['sms', 'mail']}
        gate={gate}
        onAddContact={(id) => void go.edit('ChildEditor', { id })}
        wasOpened={(childId) => lastOpened[childId] === today}
        onEachOpened={(childId) => dispatch(dayOpened({ childId, date: today }))}
        onFinished={go.back}
        frame={(content, footer) => <Screen footer={footer}>{content}</Screen>}
      />
      {gate.sheet}
    </>
  );
}
