import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';

import { DetailFields } from './DetailFields';
import { HealthNotice } from './HealthNotice';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Inline } from '../../components/Stack';
import { fullName } from '../../domain/children';
import { differencesOf, momentFor, problemWith, type Log, type LogKind } from '../../domain/day/log';
import type { ChildDay } from '../../domain/day/presence';
import { rowsOf } from '../../domain/day/timeline';
import { upserted } from '../../domain/lists';

type Props = { kind: LogKind; log: Log; onChange: (adjusted: Log['adjusted']) => void };

function ChildLine({ kind, log, day, onChange }: Props & { day: ChildDay }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { child } = day;
  const differences = differencesOf(log, child.id);
  const placed = momentFor(kind, log, day);
  const problem = differences && problemWith(kind, placed);
  const { time, title, note } = rowsOf(placed.moment).at(-1) ?? {};
  return (
    <>
      <Row
        title={child.firstName}
        subtitle={compact([time, title, note]).join(' · ')}
        leading={<Avatar person={child} />}
        trailing={
          <Button
            label={differences ? 'Adjusted' : 'Adjust'}
            name={`Adjust for ${fullName(child)}`}
            variant={differences ? 'soft' : 'plain'}
            small
            onPress={() => setOpen(true)}
          />
        }
      />
      {open && (
        <Sheet
          title={`Just for ${child.firstName}`}
          onClose={close}
          footer={
            <Inline>
              {differences && (
                <Button
                  label="Same as the others"
                  variant="soft"
                  onPress={() => onChange(log.adjusted.filter(({ id }) => id !== child.id))}
                />
              )}
              <Button label="Done" grow onPress={close} />
            </Inline>
          }
        >
          {kind === 'meal' && <HealthNotice of={[child]} />}
          <DetailFields
            kind={kind}
            details={{ ...log, ...differences }}
            errorOf={(name) => (problem?.field === name ? problem.message : undefined)}
            onChange={(name, value) =>
              onChange(
                upserted(log.adjusted, { id: child.id, differences: { ...differences, [name]: value } }),
              )
            }
          />
        </Sheet>
      )}
    </>
  );
}

/** What each child will get, and a way to change it for one. */
export function EachChild({ days, ...props }: Props & { days: ChildDay[] }): ReactNode {
  return (
    <Section title="Different for anyone?">
      <RowGroup>
        {days.map((day) => (
          <ChildLine key={day.child.id} day={day} {...props} />
        ))}
      </RowGroup>
    </Section>
  );
}
