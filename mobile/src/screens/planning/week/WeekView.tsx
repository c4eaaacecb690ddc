import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { LinkedRecords } from '../../../components/LinkedRecords';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Grid, Inline } from '../../../components/Stack';
import { Tile } from '../../../components/Tile';
import type { Day } from '../../../domain/dates';
import { openingFor, openPlaces, type Opening } from '../../../domain/planning/board';
import type { Plan } from '../../../domain/records/plan';
import { useGo } from '../../../hooks/useGo';
import { useAppSelector } from '../../../hooks/useRecords';
import { useSave } from '../../../hooks/useSave';
import { useSnackbarAboveTabFooter } from '../../../hooks/useSnackbar';
import { useWide } from '../../../hooks/useWide';
import { selectBoard, selectUndatedPlans, selectWeek } from '../../../store/planning';
import { LOOKS } from '../../../theme/looks';
import { usePlanActions } from '../plan/usePlanActions';
import { useCalendar } from '../useCalendar';
import { WeekBar } from '../WeekBar';
import { AddSheet } from './AddSheet';
import { DayList } from './DayList';
import { Served } from './Served';
import { useWeekActions } from './useWeekActions';
import { WeekGrid } from './WeekGrid';
import { WeekNotes } from './WeekNotes';

type Props = { header: ReactNode; monday: Day; onTurn: (monday: Day) => void };

export function WeekView({ header, monday, onTurn }: Props): ReactNode {
  const go = useGo();
  const save = useSave();
  const wide = useWide();
  const calendar = useCalendar();
  const board = useAppSelector((state) => selectBoard(state, calendar.today, monday));
  const undated = useAppSelector(selectUndatedPlans);
  const week = useAppSelector((state) => selectWeek(state, monday));
  const planActions = usePlanActions({ overPlan: false });
  const [sheet, setSheet] = useState<ReactNode>(null);
  const onClose = (): void => setSheet(null);
  const { menu, carryOver, printOuts } = useWeekActions(monday, setSheet);
  const open = openPlaces(board, calendar);
  const Days = wide ? WeekGrid : DayList;
  useSnackbarAboveTabFooter();

  function add(opening: Opening): void {
    setSheet(
      <AddSheet opening={opening} onWrite={(start) => go.edit('PlanEditor', start)} onClose={onClose} />,
    );
  }

  function offer(plan: Plan): void {
    const remove = (): unknown =>
      save([{ collection: 'plans', deleteId: plan.id }], { message: 'Plan deleted', undo: true });
    setSheet(
      <ActionSheet
        title={plan.title}
        actions={[
          ...planActions.progress(plan),
          ...planActions.others(plan),
          { label: 'Delete', icon: 'trash', danger: true, onPress: remove },
        ]}
        onClose={onClose}
      />,
    );
  }

  const bar = <WeekBar monday={monday} onChange={onTurn} />;
  const focus = (
    <Row
      title={week.focus || 'Add a focus for the week'}
      tone={week.focus ? 'text' : 'muted'}
      leading={<Icon name="compass" tone="violet" />}
      onPress={() => go.edit('WeekNotes', { monday, note: 'focus' })}
    />
  );
  const served = board.attending.length > 0 && (
    <Served board={board} onPlanFor={(child) => add(openingFor(child, board, calendar))} />
  );

  return (
    <Screen
      wide
      footer={
        calendar.children.length > 0 && (
          <Inline>
            <Button
              label="It just happened"
              variant="soft"
              onPress={() => go.edit('PlanEditor', { spontaneous: true })}
            />
            {open.length > 0 ? (
              <Button
                label="Fill my week"
                icon="sparkles"
                grow
                onPress={() => go.edit('FillWeek', { monday })}
              />
            ) : (
              <Button {...printOuts[0]} grow />
            )}
          </Inline>
        )
      }
    >
      <Header
        actions={[
          {
            label: 'Print',
            icon: 'print-outline',
            onPress: () => setSheet(<ActionSheet title="Print" actions={printOuts} onClose={onClose} />),
          },
        ]}
        menu={menu}
      />
      {header}
      {calendar.children.length === 0 && (
        <EmptyState
          look={LOOKS.weeks}
          title="Your week starts with your children"
          text="Add each child with their days and interests, and Fairywren will propose a week that suits them all."
          action={{ label: 'Add a child', onPress: () => go.edit('ChildEditor', {}) }}
        />
      )}
      {wide ? (
        <Grid columns={served ? 2 : 1}>
          <RowGroup style={styles.level}>
            {bar}
            {focus}
          </RowGroup>
          {served && <RowGroup style={styles.level}>{served}</RowGroup>}
        </Grid>
      ) : (
        <RowGroup>
          {bar}
          {focus}
          {served}
        </RowGroup>
      )}
      {carryOver && (
        <Notice
          icon={carryOver.icon}
          text={carryOver.detail ?? ''}
          action={{ ...carryOver, label: 'Sort out' }}
        />
      )}
      <Days
        board={board}
        onAdd={({ date, slotId }) =>
          add({
            date,
            slotId: slotId ?? open.find((place) => place.date === date)?.slotId,
          })
        }
        onOpen={({ id }) => go.to('Plan', { id })}
        onMenu={offer}
      />
      <LinkedRecords title="No day yet" collection="plans" records={undated} />
      <Grid columns={wide ? 2 : 1} gap="l">
        <WeekNotes week={week} />
        <Section title="Print">
          <Grid columns={3} gap="s">
            {printOuts.map(({ label, icon, onPress }) => (
              <Tile key={label} label={label} look={{ icon, hue: 'violet' }} onPress={onPress} />
            ))}
          </Grid>
        </Section>
      </Grid>
      {sheet}
      {planActions.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ level: { flexGrow: 1, justifyContent: 'center' } });
