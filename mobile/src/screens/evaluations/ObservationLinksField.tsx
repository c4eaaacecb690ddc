import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FewAtATime } from '../../components/FewAtATime';
import { Field } from '../../components/fields/Field';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Passage } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Inline } from '../../components/Stack';
import { formatDay } from '../../domain/dates';
import { toggled } from '../../domain/lists';
import type { Observation } from '../../domain/records/observation';
import { excerpt } from '../../domain/text';

type Props = { options: Observation[]; linked: Observation[]; onChange: (observationIds: string[]) => void };

export function ObservationLinksField({ options, linked, onChange }: Props): ReactNode {
  const [picking, setPicking] = useState(false);
  const linkedIds = linked.map(({ id }) => id);
  const close = (): void => setPicking(false);
  return (
    <Field label="Linked observations">
      <FewAtATime items={linked} step={6}>
        {(shown) =>
          shown.map(({ id, date, narrative }) => (
            <Passage
              key={id}
              label={formatDay(date, 'weekday')}
              text={excerpt(narrative, 280) || 'Photos only'}
            />
          ))
        }
      </FewAtATime>
      <Button label="Link observations" icon="link" variant="soft" onPress={() => setPicking(true)} />
      {picking && (
        <Sheet
          title="Observations in this period"
          onClose={close}
          footer={
            <Inline>
              {options.length > 1 && (
                <Button
                  label="Link all"
                  variant="soft"
                  onPress={() => onChange(options.map(({ id }) => id))}
                />
              )}
              <Button label="Done" grow onPress={close} />
            </Inline>
          }
        >
          {options.length === 0 ? (
            <Notice text="There are no observations in this period. Widen the dates to find some." />
          ) : (
            <FewAtATime items={options} step={20}>
              {(shown) => (
                <RowGroup>
                  {shown.map(({ id, date, narrative }) => (
                    <Row
                      key={id}
                      title={excerpt(narrative) || 'Photos only'}
                      subtitle={formatDay(date)}
                      checked={linkedIds.includes(id)}
                      onPress={() => onChange(toggled(linkedIds, id))}
                    />
                  ))}
                </RowGroup>
              )}
            </FewAtATime>
          )}
        </Sheet>
      )}
    </Field>
  );
}
