import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { SwitchField } from '../../../components/fields/SwitchField';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatDay, type Day } from '../../../domain/dates';
import { toggled } from '../../../domain/lists';
import { asDone } from '../../../domain/planning/evaluate';
import { carriedOver } from '../../../domain/planning/rearrange';
import type { Plan } from '../../../domain/records/plan';
import { countOf } from '../../../domain/text';
import { useCalendar } from '../useCalendar';
import { useSavePlans } from '../useSavePlans';

type Props = { plans: Plan[]; monday: Day; onClose: () => void };

/** Settles the week before in one go: what did not happen moves on, and the rest is done. */
export function CarryOverSheet({ plans, monday, onClose }: Props): ReactNode {
  const calendar = useCalendar();
  const savePlans = useSavePlans();
  const [missedIds, setMissedIds] = useState<string[]>([]);
  const [restIsDone, setRestIsDone] = useState(true);
  const [missed, rest] = partition(plans, ({ id }) => missedIds.includes(id));
  const carried = carriedOver(missed, monday, calendar);
  const done = restIsDone ? rest.map((plan) => asDone(plan, calendar.today)) : [];
  const deeds = [
    ...(carried.length > 0 ? [`carry over ${carried.length}`] : []),
    ...(done.length > 0 ? [`mark ${done.length} done`] : []),
  ];

  function settle(): Promise<boolean> {
    onClose();
    return savePlans([...carried, ...done], `${countOf(carried.length + done.length, 'plan')} updated`);
  }

  return (
    <Sheet
      title="Which didn’t happen?"
      onClose={onClose}
      footer={
        <>
          {missed.length > 0 && rest.length > 0 && (
            <SwitchField label="Mark the others done" value={restIsDone} onChange={setRestIsDone} />
          )}
          <Button
            label={upperFirst(deeds.join(', ')) || 'Tick a plan'}
            disabled={deeds.length === 0}
            onPress={settle}
          />
        </>
      }
    >
      <Text tone="muted">Tick the plans to carry over.</Text>
      <RowGroup>
        {sortBy(plans, 'plannedDate').map(({ id, title, plannedDate = monday }) => {
          const movesTo = carried.find((plan) => plan.id === id)?.plannedDate;
          return (
            <Row
              key={id}
              title={title}
              subtitle={`${movesTo ? 'Moves to' : 'Was planned for'} ${formatDay(movesTo ?? plannedDate, 'weekday')}`}
              checked={missedIds.includes(id)}
              onPress={() => setMissedIds(toggled(missedIds, id))}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
