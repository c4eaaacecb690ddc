import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';

import { DetailFields } from './DetailFields';
import { EachChild } from './EachChild';
import { HealthNotice } from './HealthNotice';
import { LOG_LOOKS } from './looks';
import { PlannedToday } from './PlannedToday';
import { Card } from '../../components/Card';
import { ChildByline } from '../../components/ChildByline';
import { EditorScreen } from '../../components/EditorScreen';
import { EmptyState } from '../../components/EmptyState';
import { ChildChooser } from '../../components/fields/ChildChooser';
import { PhotoField } from '../../components/fields/PhotoField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { Change } from '../../domain/collections';
import { formatDay, mondayOf, toTime } from '../../domain/dates';
import {
  blankLog,
  chosenFor,
  differencesOf,
  eligibleFor,
  likelyFor,
  logOf,
  logSchema,
  recordsFrom,
  type LogKind,
} from '../../domain/day/log';
import { momentsOf, removalOf } from '../../domain/day/moments';
import { presentAt } from '../../domain/day/presence';
import { doneBy } from '../../domain/planning/evaluate';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { selectChildDays } from '../../store/days';
import { selectPlansOfWeek } from '../../store/planning';

const NOBODY: Partial<Record<LogKind, string>> = {
  arrival: 'Everyone is checked in',
  departure: 'Nobody is checked in',
  waking: 'Nobody is asleep',
};

export function DayLogScreen({ route: { params } }: ScreenProps<'DayLog'>): ReactNode {
  const { kind, date, meal, childId, momentId } = params;
  const { title, noun, ...look } = LOG_LOOKS[kind];
  const go = useGo();
  const save = useSave();
  const { store } = useSession();
  const today = useToday();
  const days = useAppSelector((state) => selectChildDays(state, date, childId));
  // Saving changes who is eligible, and the form should hold still while it slides away.
  const [options] = useState(() => eligibleFor(kind, days).map(({ child }) => child));
  const record = days[0]?.record;
  const moment = record && momentsOf(record).find(({ id }) => id === momentId);

  const editor = useEditor({
    noun: childId ? `${noun} for ${options[0]?.firstName}` : noun,
    schema: logSchema(kind, days),
    saved: record && moment && logOf(record.childId, moment),
    blank: () => {
      const time = toTime(new Date());
      const likely = childId ? days : likelyFor(kind, days, time);
      return blankLog({ time, meal, childIds: likely.map(({ child }) => child.id) });
    },
    onSave: (log) => {
      const records = recordsFrom(kind, log, days);
      const whom =
        records.length > 1 ? `${records.length} children` : chosenFor(kind, log, days)[0]?.child.firstName;
      const plans = kind === 'activity' ? selectPlansOfWeek(store.getState(), mondayOf(date)) : [];
      const done = doneBy(log.detail, date, plans);
      return save(
        [
          ...records.map((each): Change => ({ collection: 'dailyRecords', record: each })),
          ...done.map((plan): Change => ({ collection: 'plans', record: plan })),
        ],
        {
          message: `${upperFirst(noun)} saved${done.length > 0 ? ', and its plan marked done' : ` for ${whom}`}`,
          undo: true,
        },
      );
    },
    onSaved: go.back,
  });
  const { values, field, set } = editor;
  const chosen = chosenFor(kind, values, days);
  const here = kind in NOBODY ? [] : presentAt(days, values.time);
  const hereIds = here.map(({ child }) => child.id);

  function remove(): void {
    if (!record || !moment) return;
    editor.discard();
    go.back();
    void save([removalOf(record, moment.id)], { message: `${upperFirst(noun)} removed`, undo: true });
  }

  if (options.length === 0) {
    return (
      <Screen>
        <Header title={title} />
        <EmptyState
          look={look}
          title={NOBODY[kind] ?? 'There is nobody to choose'}
          text="To add or change a time, open the child’s Daily Record."
          action={{ label: 'Go back', onPress: go.back }}
        />
      </Screen>
    );
  }
  return (
    <EditorScreen editor={editor} secondary={moment && { label: 'Remove', danger: true, onPress: remove }}>
      <Header title={title} />
      <Card>
        {childId ? (
          <ChildByline childId={childId} detail={formatDay(date, 'full')} />
        ) : (
          <ChildChooser
            label={date === today ? 'Who' : `Who, on ${formatDay(date, 'spoken')}`}
            options={options}
            hereIds={hereIds}
            single={kind === 'medication'}
            {...field('childIds')}
          />
        )}
      </Card>
      <Card>
        {kind === 'activity' && (
          // A group's photo need not show them all, so she is asked who is in it before it goes anywhere.
          <PhotoField
            label="Photos"
            editor={editor}
            childIds={childId ? [childId] : null}
            {...field('photoIds')}
          />
        )}
        <DetailFields kind={kind} details={values} errorOf={(name) => field(name).error} onChange={set}>
          {kind === 'meal' && <HealthNotice of={chosen.map(({ child }) => child)} />}
          {kind === 'activity' && values.detail === '' && (
            <PlannedToday date={date} onPick={field('detail').onChange} />
          )}
        </DetailFields>
      </Card>
      {(chosen.length > 1 || chosen.some(({ child }) => differencesOf(values, child.id))) && (
        <EachChild kind={kind} log={values} days={chosen} onChange={field('adjusted').onChange} />
      )}
    </EditorScreen>
  );
}
