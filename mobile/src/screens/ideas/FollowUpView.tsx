import { useState, type ReactNode } from 'react';

import { CardList } from './CardList';
import { FollowUpCard } from './FollowUpCard';
import { STEP_LOOKS } from './looks';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ChoiceStrip } from '../../components/fields/ChoiceField';
import { Notice } from '../../components/Notice';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { shiftDay } from '../../domain/dates';
import { letGo, type FollowUp } from '../../domain/ideas/followUps';
import { DAYS } from '../../domain/ideas/weights';
import { asDone } from '../../domain/planning/evaluate';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { selectFollowUps } from '../../store/ideas/followUps';
import { useSavePlans } from '../planning/useSavePlans';

const GROUPS: [name: string, kinds: FollowUp['kind'][]][] = [
  ['Observations', ['observation']],
  ['Plans', ['overdue', 'done']],
  ['Next steps', ['evaluation']],
  ['Families', ['suggestion']],
];

/** Fewer old items than this are quicker to read than to clear. */
const BACKLOG = 3;

export function FollowUpView({ header }: { header: ReactNode }): ReactNode {
  const go = useGo();
  const save = useSave();
  const savePlans = useSavePlans();
  const today = useToday();
  const [wholeYear, setWholeYear] = useState(false);
  const [chosen, setChosen] = useState('All');
  const followUps = useAppSelector((state) =>
    selectFollowUps(state, today, wholeYear ? DAYS.year : DAYS.recent),
  );

  const all = { name: 'All', items: followUps };
  const groups = GROUPS.map(([name, kinds]) => ({
    name,
    items: followUps.filter(({ kind }) => kinds.includes(kind)),
  })).filter(({ items }) => items.length > 0);
  const shown = groups.find(({ name }) => name === chosen || groups.length === 1) ?? all;
  const monthAgo = shiftDay(today, -28);
  // Letting go of a plan that is not marked done would take it off her program.
  const old = shown.items.filter(({ kind, date }) =>
    kind === 'done' ? shown.name === 'Plans' || date < monthAgo : kind !== 'overdue' && date < monthAgo,
  );
  const unmarked = shown.items.flatMap(({ kind, filed }) =>
    kind === 'overdue' && filed.collection === 'plans' ? asDone(filed.record, today) : [],
  );

  return (
    <CardList
      items={shown.items}
      idOf={({ id }) => id}
      renderItem={(followUp) => <FollowUpCard followUp={followUp} />}
      header={
        <>
          {header}
          <Stack gap="xs">
            {groups.length > 1 && (
              <ChoiceStrip
                label="Show"
                options={[all, ...groups].map(({ name, items }) => ({
                  value: name,
                  label: `${name} ${items.length}`,
                }))}
                value={shown.name}
                onChange={setChosen}
              />
            )}
            <Inline>
              <Stack grow>
                <Text variant="detail" tone="muted">
                  From the last {wholeYear ? 'year' : 'eight weeks'}
                </Text>
              </Stack>
              <Button
                label={wholeYear ? 'Recent only' : 'Look further back'}
                variant="plain"
                small
                onPress={() => setWholeYear(!wholeYear)}
              />
            </Inline>
            {shown.name === 'Plans' && unmarked.length >= BACKLOG && (
              <Notice
                icon="checkmark-done"
                text={`${unmarked.length} are not marked done. First move or let go of any that didn’t happen.`}
                action={{
                  label: 'Mark all done',
                  onPress: () => savePlans(unmarked, `${unmarked.length} marked done`),
                }}
              />
            )}
            {old.length >= BACKLOG && (
              <Notice
                icon="leaf"
                text={
                  shown.name === 'Plans'
                    ? `${old.length} are done. Evaluate the ones that taught you something.`
                    : `${old.length} are more than four weeks old. Not everything needs a plan.`
                }
                action={{
                  label: 'Let them go',
                  onPress: () =>
                    save(letGo(old, today), { message: `${old.length} taken off the list`, undo: true }),
                }}
              />
            )}
          </Stack>
        </>
      }
      empty={
        <EmptyState
          look={STEP_LOOKS.review}
          title="Nothing is waiting"
          text="Observations, next steps, family suggestions and plans to evaluate wait here until you act on them or let them go."
          action={{
            label: 'Write an observation',
            icon: 'eye',
            onPress: () => go.edit('ObservationEditor', {}),
          }}
        />
      }
    />
  );
}
