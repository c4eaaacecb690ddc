import { useState, type ReactNode } from 'react';

import { DaySummary } from './DaySummary';
import { LOG_LOOKS } from './looks';
import { Timeline } from './Timeline';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DateBar } from '../../components/DateBar';
import { EmptyState } from '../../components/EmptyState';
import { optionsOf } from '../../components/fields/ChoiceField';
import { Notice } from '../../components/Notice';
import { RecordRow } from '../../components/RecordRow';
import { Screen } from '../../components/Screen';
import { Inline } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { dayName, daysBetween, formatDay, type Day } from '../../domain/dates';
import { MOMENT_NAMES } from '../../domain/day/timeline';
import type { Child } from '../../domain/records/child';
import { dailyRecordId } from '../../domain/records/dailyRecord';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { selectDayCopies, selectNightBefore } from '../../store/days';
import { LOOKS } from '../../theme/looks';

type Props = { child: Child; date?: Day; header: ReactNode };

export function DailyRecordView({ child, date: opening, header }: Props): ReactNode {
  const go = useGo();
  const today = useToday();
  const [date, setDate] = useState(opening ?? today);
  const [adding, setAdding] = useState(false);
  const id = dailyRecordId(child.id, date);
  const record = useRecord('dailyRecords', id);
  const copies = useAppSelector((state) => selectDayCopies(state, id, 'withConflictCopies'));
  const night = useAppSelector((state) => selectNightBefore(state, child.id, date));
  const add = { label: 'New entry', icon: 'add', onPress: () => setAdding(true) } as const;

  return (
    <Screen
      footer={
        record && (
          <Inline>
            <Button
              label="Share"
              icon="share-outline"
              variant="soft"
              onPress={() => go.to('Share', { collection: 'dailyRecords', id })}
            />
            <Button {...add} grow />
          </Inline>
        )
      }
    >
      {header}
      <RowGroup>
        <DateBar
          unit="day"
          title={['Today', 'Yesterday'][daysBetween(date, today)] ?? dayName(date)}
          detail={formatDay(date, 'long')}
          value={date}
          max={today}
          onChange={setDate}
        />
      </RowGroup>
      {night && (
        <Notice
          icon="moon"
          text={`${child.firstName} stayed overnight. The sleep and the stay are under ${dayName(night.date)}.`}
          action={{ label: 'See the night', onPress: () => setDate(night.date) }}
        />
      )}
      {copies.map((copy) => (
        <RecordRow key={copy.id} collection="dailyRecords" record={copy} />
      ))}
      {record ? (
        <>
          <DaySummary record={record} />
          <Timeline child={child} record={record} />
          <Inline>
            <SyncBadge record={record} />
          </Inline>
        </>
      ) : (
        <EmptyState
          look={LOOKS.dailyRecords}
          title="Nothing recorded on this day"
          text="Add an entry here, or use the tiles on Home to log today for several children at once."
          action={add}
        />
      )}
      {adding && (
        <ActionSheet
          title="New entry"
          onClose={() => setAdding(false)}
          actions={optionsOf(MOMENT_NAMES).map(({ value: kind, label }) => ({
            label,
            icon: LOG_LOOKS[kind].icon,
            onPress: () => go.edit('DayLog', { kind, date, childId: child.id }),
          }))}
        />
      )}
    </Screen>
  );
}
